import { clamp } from '../math';
import { AscentHysteresis, HYSTERESIS_M } from './ascent-hysteresis';
import type { TravelState } from './odometer';
import { SlidingWindow } from './sliding-window';

const GRADE_WINDOW_M = 50;
const MAX_GRADE_PERCENT = 40;
/** The window that head units use for vertical speed. */
const CLIMB_RATE_WINDOW_MS = 30_000;

/** A storm front changes pressure altitude by up to 30 m in an hour. Pushing a bike uphill is faster. */
const MAX_DRIFT_M_PER_MS = 30 / 3_600_000;

/** Over a shorter time, drift is smaller than the noise. */
const MIN_DRIFT_DURATION_MS = 60_000;

/** Ascent, descent, grade and climb rate between two pauses. A partial window is padded as level. */
export class ElevationTracker {
  private readonly hysteresis = new AscentHysteresis();
  private altitudeByDistance = new SlidingWindow(GRADE_WINDOW_M);
  private readonly altitudeByTime = new SlidingWindow(CLIMB_RATE_WINDOW_MS);
  /** The time and altitude of the last input to `hysteresis`. */
  private countedMs: number | null = null;
  private countedAltM = 0;
  /** The sum of the altitude changes that were too slow to be travel. */
  private driftM = 0;

  /** Returns the altitude change to count now: positive for ascent, negative for descent. */
  addAltitude(tMs: number, distanceM: number, altM: number, travelState: TravelState): number {
    // Without fixes, a change of altitude is the only evidence of travel.
    const isCountable =
      travelState === 'moving' ||
      this.countedMs === null ||
      (travelState === 'unknown' && Math.abs(altM - this.countedAltM) >= HYSTERESIS_M);
    const changeM = isCountable ? this.countAltitude(tMs, altM) : 0;
    // Rounding to decimetres bounds the size of the window at any speed.
    this.altitudeByDistance.addPoint(Math.round(distanceM * 10) / 10, altM - this.driftM);
    this.altitudeByTime.addPoint(tMs, altM);
    return changeM;
  }

  getGradePercent(): number {
    const gradePercent = (this.altitudeByDistance.getChange(GRADE_WINDOW_M) / GRADE_WINDOW_M) * 100;
    return clamp(gradePercent, -MAX_GRADE_PERCENT, MAX_GRADE_PERCENT);
  }

  getClimbRateMps(): number {
    return (this.altitudeByTime.getChange(CLIMB_RATE_WINDOW_MS) * 1000) / CLIMB_RATE_WINDOW_MS;
  }

  private countAltitude(tMs: number, altM: number): number {
    const durationMs = tMs - (this.countedMs ?? tMs);
    if (durationMs >= MIN_DRIFT_DURATION_MS) this.excludeDrift(altM - this.countedAltM, durationMs);
    this.countedMs = tMs;
    this.countedAltM = altM;
    return this.hysteresis.addAltitude(altM - this.driftM);
  }

  private excludeDrift(changeM: number, durationMs: number): void {
    if (Math.abs(changeM) > MAX_DRIFT_M_PER_MS * durationMs) return;
    this.driftM += changeM;
    // On a trainer the window already contains the drift, so the correction would read as a slope.
    if (Math.abs(changeM) >= HYSTERESIS_M)
      this.altitudeByDistance = new SlidingWindow(GRADE_WINDOW_M);
  }
}
