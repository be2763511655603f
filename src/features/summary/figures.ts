import { distanceBetweenM, type Lines } from '@/core/geo/position';
import type { RideResult } from '@/core/ride/ride';
import type { Totals } from '@/core/ride/totals';
import { intensityFactor, trainingStress } from '@/core/ride/training';
import { MIN_TRAVEL_M } from '@/core/ride/travel';
import {
  formatDistance,
  formatDuration,
  formatHeight,
  formatNumber,
  formatSpeed,
  NO_VALUE,
  type Measure,
  type Units,
} from '@/core/units';

export interface Figure extends Measure {
  label: string;
}

export const counted = (value: number | null, unit: string): Measure => ({
  text: formatNumber(value),
  unit,
});
export const timed = (durationS: number): Measure => ({
  text: formatDuration(durationS),
  unit: '',
});

export const known = (figures: Figure[]) => figures.filter(({ text }) => text !== NO_VALUE);

/** False on a trainer with no wheel sensor, where time is the measure of the ride. */
export const hasDistance = ({ distanceM }: Pick<Totals, 'distanceM'>) => distanceM >= MIN_TRAVEL_M;

/** False on a trainer, where GPS is absent or stands still. */
export function hasShape(lines: Lines): boolean {
  return lines.some((line) =>
    line.some((position) => distanceBetweenM(line[0]!, position) >= MIN_TRAVEL_M),
  );
}

/** The totals that this ride has, most telling first. */
export function rideFigures({ totals, settings }: RideResult, units: Units): Figure[] {
  const energy = { label: 'Energy', ...counted(totals.energyKcal || null, 'kcal') };
  const elapsed = { label: 'Elapsed time', ...timed(totals.elapsedTimeS) };
  const intensity = intensityFactor(totals, settings.thresholdPowerW);
  const training = [
    { label: 'Work', ...counted(totals.workKj, 'kJ') },
    { label: 'Intensity', text: formatNumber(intensity, 2), unit: '' },
    { label: 'Stress score', ...counted(trainingStress(totals, settings.thresholdPowerW), '') },
  ];
  if (!hasDistance(totals)) {
    return known([
      { label: 'Time', ...timed(totals.timerTimeS) },
      { label: 'Avg power', ...counted(totals.avgPowerW, 'W') },
      { label: 'Avg HR', ...counted(totals.avgHr, 'bpm') },
      energy,
      elapsed,
      { label: 'Distance', ...formatDistance(totals.distanceM || null, units) },
      ...training,
    ]);
  }
  return known([
    { label: 'Distance', ...formatDistance(totals.distanceM, units) },
    { label: 'Moving time', ...timed(totals.movingTimeS) },
    { label: 'Avg speed', ...formatSpeed(totals.avgSpeedMps, units) },
    { label: 'Ascent', ...formatHeight(totals.maxElevM === null ? null : totals.ascentM, units) },
    elapsed,
    { label: 'Max speed', ...formatSpeed(totals.maxSpeedMps, units) },
    energy,
    ...training,
  ]);
}
