import { SENSOR_METRICS, type Measurement, type SensorMetric } from './profiles';

/**
 * A source is active for a metric for this long after its last non-zero value. At walking pace, a
 * 1 Hz sensor's values are up to 3 s apart.
 */
const ACTIVE_TIMEOUT_MS = 4000;

/**
 * Selects one source per metric, so that two wheel sensors do not double the distance and an idle
 * power meter does not halve the power. The first active source in `sourceIdsByPriority` wins.
 */
export function createSourceSelector() {
  const lastActiveMs = new Map<`${string}/${SensorMetric}`, number>();
  let distanceSourceId: string | null = null;

  /** After a change of source, the first `wheelM` overlaps what the previous source reported. */
  function getUncountedDistanceM(sourceId: string, wheelM: number): number {
    if (wheelM === 0) return 0;
    const isSourceChange = distanceSourceId !== null && distanceSourceId !== sourceId;
    distanceSourceId = sourceId;
    return isSourceChange ? 0 : wheelM;
  }

  return function selectValues(
    sourceId: string,
    measurement: Measurement,
    nowMs: number,
    sourceIdsByPriority: readonly string[],
  ): Measurement {
    const selected: Measurement = {};
    for (const metric of SENSOR_METRICS) {
      const value = measurement[metric];
      const wheelM = metric === 'wheelSpeedMps' ? measurement.wheelM : undefined;
      if (value === undefined && wheelM === undefined) continue;

      if (value || wheelM) lastActiveMs.set(`${sourceId}/${metric}`, nowMs);
      const activeSourceId = sourceIdsByPriority.find(
        (id) => nowMs - (lastActiveMs.get(`${id}/${metric}`) ?? -Infinity) < ACTIVE_TIMEOUT_MS,
      );
      if (activeSourceId !== undefined && activeSourceId !== sourceId) continue;

      if (value !== undefined) selected[metric] = value;
      if (wheelM !== undefined) selected.wheelM = getUncountedDistanceM(sourceId, wheelM);
    }
    return selected;
  };
}
