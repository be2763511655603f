import type { Totals } from './totals';

type Effort = Pick<Totals, 'normalizedPowerW' | 'timerTimeS'>;

/** Normalized power as a share of threshold power. */
export function intensityFactor({ normalizedPowerW }: Effort, thresholdW: number): number | null {
  return normalizedPowerW === null ? null : normalizedPowerW / thresholdW;
}

/** An hour at threshold power scores 100. */
export function trainingStress(effort: Effort, thresholdW: number): number | null {
  const intensity = intensityFactor(effort, thresholdW);
  return intensity === null ? null : (effort.timerTimeS / 3600) * intensity ** 2 * 100;
}
