import { clamp } from '../math';
import { TrailingRate } from './trailing-rate';

const HYSTERESIS_M = 3;
const GRADE_WINDOW_M = 50;
const STEEPEST_PERCENT = 40;
/** Climbing speed is taken over 30 s, as head units show it. */
const CLIMB_RATE_WINDOW_S = 30;

/** Ascent, descent, grade and climbing speed, from smoothed altitude. */
export class Terrain {
  private direction: 'up' | 'down' | null = null;
  private troughM = Infinity;
  private peakM = -Infinity;
  private readonly overDistance = new TrailingRate(GRADE_WINDOW_M);
  private readonly overTime = new TrailingRate(CLIMB_RATE_WINDOW_S);

  /**
   * Returns the height to count now, negative for descent. Once a climb has passed the hysteresis
   * it counts whole, from its trough to its peak.
   */
  read(tMs: number, distanceM: number, altM: number): number {
    this.overDistance.mark(distanceM, altM);
    this.overTime.mark(tMs / 1000, altM);
    if (altM < this.troughM) this.troughM = altM;
    if (altM > this.peakM) this.peakM = altM;

    const riseM = altM - this.troughM;
    const fallM = this.peakM - altM;
    if (riseM >= HYSTERESIS_M) this.direction = 'up';
    else if (fallM >= HYSTERESIS_M) this.direction = 'down';
    else if (this.direction === null) return 0;

    if (this.direction === 'up') {
      this.troughM = this.peakM;
      return riseM;
    }
    this.peakM = this.troughM;
    return -fallM;
  }

  gradePercent(): number {
    const { overDistance } = this;
    // Until 50 m are ridden the rest counts as level, so the first metres show no wild grade.
    const share = Math.min(1, overDistance.covered() / GRADE_WINDOW_M);
    return clamp((overDistance.rate() ?? 0) * share * 100, -STEEPEST_PERCENT, STEEPEST_PERCENT);
  }

  climbRateMps(): number {
    const share = Math.min(1, this.overTime.covered() / CLIMB_RATE_WINDOW_S);
    return (this.overTime.rate() ?? 0) * share;
  }
}
