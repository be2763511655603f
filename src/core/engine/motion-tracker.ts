import type { Sample } from '../ride/log';
import type { CurrentValues } from '../ride/totals';
import type { Movement } from './accumulator';
import type { Altimeter } from './altimeter';
import type { ProjectedFixListener } from './chord';
import { ElevationTracker } from './elevation-tracker';
import { Odometer } from './odometer';
import { isValidFix, OutlierFilter } from './outlier-filter';

/** What one sample contributes to the totals and the track. */
export interface Motion {
  movement: Movement | null;
  speedMps: number | null;
  corroboratedSpeedMps: number;
  altM: number | null;
  /** Positive for ascent, negative for descent. */
  altitudeChangeM: number;
  hasValidFix: boolean;
}

type MotionValues = Pick<
  CurrentValues,
  'position' | 'speedMps' | 'altM' | 'gradePercent' | 'climbRateMps'
>;

/** The position and altitude pipeline between two pauses. */
export class MotionTracker {
  private readonly outlierFilter: OutlierFilter;
  private readonly elevation = new ElevationTracker();
  private readonly odometer: Odometer;
  private lastFixMs = -Infinity;
  private distanceM = 0;

  constructor(
    startMs: number,
    private readonly altimeter: Altimeter,
    onProjectedFix: ProjectedFixListener,
  ) {
    this.odometer = new Odometer(startMs, onProjectedFix);
    this.outlierFilter = new OutlierFilter((accepted) => {
      const hasMoved = this.odometer.addFix(accepted);
      altimeter.addFix(accepted, hasMoved);
    });
  }

  addSample(sample: Sample): Motion {
    const { odometer, altimeter, elevation } = this;
    const { tMs, fix, pressureHpa } = sample;
    if (pressureHpa !== null && pressureHpa > 0) altimeter.addPressure(tMs, pressureHpa);
    const hasValidFix = fix !== null && tMs > this.lastFixMs && isValidFix(fix);
    if (hasValidFix) {
      this.lastFixMs = tMs;
      this.outlierFilter.addFix(tMs, fix);
    }

    const movement = odometer.addSample(sample);
    if (movement) this.distanceM += movement.distanceM;
    const { altM, relativeAltM } = altimeter;
    const altitudeChangeM =
      relativeAltM === null
        ? 0
        : elevation.addAltitude(tMs, this.distanceM, relativeAltM, odometer.travelState);

    return {
      movement,
      speedMps: odometer.getSpeedMps(tMs),
      corroboratedSpeedMps: odometer.getCorroboratedSpeedMps(tMs),
      altM,
      altitudeChangeM,
      hasValidFix,
    };
  }

  closeChord(): void {
    this.odometer.gps?.chord.close();
  }

  getGradePercent(): number | null {
    return this.altimeter.relativeAltM === null ? null : this.elevation.getGradePercent();
  }

  getCurrentValues(nowMs: number): MotionValues {
    const { altM, relativeAltM } = this.altimeter;
    const position = this.odometer.gps?.getCurrentFix();
    return {
      position: position ? { lat: position.lat, lon: position.lon } : null,
      speedMps: this.odometer.getSpeedMps(nowMs),
      altM,
      gradePercent: this.getGradePercent(),
      climbRateMps: relativeAltM === null ? null : this.elevation.getClimbRateMps(),
    };
  }
}
