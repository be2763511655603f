import { atom } from 'jotai/vanilla';
import type { Cancel, Clock } from '@/core/clock';
import { SENSOR_METRICS, type MetricValues, type SensorMetric } from '@/core/sensors/profiles';

const VALUE_TIMEOUT_MS = 5000;
const REFRESH_INTERVAL_MS = 1000;

/**
 * The latest value of each metric, for display. `valuesAtom` refreshes once a second whatever the
 * packet rate, and only while it has a subscriber and an unexpired value.
 */
export function createLatestValues(clock: Clock) {
  const entries = new Map<SensorMetric, { value: number; receivedMs: number }>();
  const valuesAtom = atom<MetricValues>({});
  let publishValues: ((values: MetricValues) => void) | null = null;
  let cancelRefresh: Cancel | null = null;

  function refreshValues() {
    const values: MetricValues = {};
    for (const [metric, { value, receivedMs }] of entries) {
      if (clock.steadyMs() - receivedMs < VALUE_TIMEOUT_MS) values[metric] = value;
      else entries.delete(metric);
    }
    cancelRefresh = entries.size > 0 ? clock.after(REFRESH_INTERVAL_MS, refreshValues) : null;
    publishValues?.(values);
  }

  valuesAtom.onMount = (setValues) => {
    publishValues = setValues;
    refreshValues();
    return () => {
      cancelRefresh?.();
      publishValues = cancelRefresh = null;
      setValues({});
    };
  };

  return {
    valuesAtom,
    addValues(values: MetricValues) {
      for (const metric of SENSOR_METRICS) {
        const value = values[metric];
        if (value !== undefined) entries.set(metric, { value, receivedMs: clock.steadyMs() });
      }
      if (publishValues && !cancelRefresh && entries.size > 0) refreshValues();
    },
  };
}
