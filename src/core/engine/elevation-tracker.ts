import { clamp } from '../math';
import { AscentHysteresis } from './ascent-hysteresis';
import { SlidingWindow } from './sliding-window';

const GRADE_WINDOW_M = 50;
const MAX_GRADE_PERCENT = 40;
/** The window that head units use for vertical speed. */
const CLIMB_RATE_WINDOW_S = 30;

/** Ascent, descent, grade and climb rate between two pauses. A partial window is padded as level. */
export class ElevationTracker {
  private readonly hysteresis = new AscentHysteresis();
  private readonly altitudeByDistance = new SlidingWindow(GRADE_WINDOW_M);
  private readonly altitudeByTime = new SlidingWindow(CLIMB_RATE_WINDOW_S);

  /** Returns the altitude change to count now: positive for ascent, negative for descent. */
  addAltitude(tMs: number, distanceM: number, altM: number, isTravelling: boolean): number {
    // Rounding to decimetres bounds the size of the window at any speed.
    this.altitudeByDistance.addPoint(Math.round(distanceM * 10) / 10, altM);
    this.altitudeByTime.addPoint(tMs / 1000, altM);
    return isTravelling ? this.hysteresis.addAltitude(altM) : 0;
  }

  getGradePercent(): number {
    const gradePercent = (this.altitudeByDistance.getChange(GRADE_WINDOW_M) / GRADE_WINDOW_M) * 100;
    return clamp(gradePercent, -MAX_GRADE_PERCENT, MAX_GRADE_PERCENT);
  }

  getClimbRateMps(): number {
    return this.altitudeByTime.getChange(CLIMB_RATE_WINDOW_S) / CLIMB_RATE_WINDOW_S;
  }
}
