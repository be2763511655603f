import { formatDuration, formatNumber, type Unit } from '@/core/units';

/** The largest of 1, 2, 5, 10, 20… (or their tenths) that is no more than `value`. */
export function roundStepBelow(value: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(value));
  return magnitude * ([5, 2].find((factor) => factor * magnitude <= value) ?? 1);
}

export interface Axis {
  min: number;
  max: number;
  step: number;
  label(value: number): string;
}

const TIME_STEPS_S = [5, 15, 30, 60, 120, 300, 600, 900, 1800, 3600];
const MOST_TICKS = 5;

/** The smallest round step that divides `span` into no more than `parts`. */
function roundStepFor(span: number, parts: number): number {
  const below = roundStepBelow(span / parts);
  return below * parts >= span ? below : roundStepBelow(below * 2.6);
}

/** Holds the values between round bounds, at least `leastSpan` apart so that noise looks flat. */
export function valueAxis(values: number[], leastSpan: number, fromZero: boolean): Axis {
  const lowest = fromZero ? 0 : Math.min(...values);
  const highest = Math.max(...values, lowest + leastSpan);
  const step = roundStepFor(highest - lowest, 3);
  return {
    min: Math.floor(lowest / step) * step,
    max: Math.ceil(highest / step) * step,
    step,
    label: (value) => formatNumber(value),
  };
}

export function distanceAxis(distanceM: number, unit: Unit): Axis {
  const step = roundStepFor(distanceM / unit.inSi, MOST_TICKS);
  const decimals = Math.max(0, -Math.floor(Math.log10(step)));
  return {
    min: 0,
    max: distanceM,
    step: step * unit.inSi,
    label: (tickM) => `${formatNumber(tickM / unit.inSi, decimals)} ${unit.name}`,
  };
}

export function timeAxis(durationS: number): Axis {
  const step =
    TIME_STEPS_S.find((stepS) => stepS * MOST_TICKS >= durationS) ??
    roundStepFor(durationS / 3600, MOST_TICKS) * 3600;
  return { min: 0, max: durationS, step, label: formatDuration };
}
