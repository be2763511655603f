import { distanceBetweenM } from '../geo/position';
import type { AcceptedFix } from './outlier-filter';
import { MAX_ACCURACY_M, MAX_SPEED_MPS, SPEED_WINDOW_MS } from './thresholds';

/** Noise and curvature shorten a step by up to 25%. A speed further above the steps is a spike. */
const MIN_STEP_TO_SPEED_RATIO = 0.75;

/** With a larger `hAccM`, the error of a position-derived speed exceeds the gain of a sprint. */
const OPEN_SKY_ACCURACY_M = 12;

/** Over this time, the worst valid fixes give a speed as precise as open-sky fixes do in 5 s. */
const LONG_WINDOW_MS = (SPEED_WINDOW_MS * MAX_ACCURACY_M) / OPEN_SKY_ACCURACY_M;

/** Below this `noiseFraction`, noise adds less to a sum of steps than a straight line omits. */
const MAX_SMOOTH_NOISE_FRACTION = 0.25;

/** GPS speed: the receiver's reported value, or else the distance over `SPEED_WINDOW_MS`. */
export class GpsSpeedometer {
  speedMps = 0;
  isReported = false;
  /** The speed that can count as a maximum. It is 0 unless the last three steps support it. */
  corroboratedSpeedMps = 0;
  /** Distance over time between the last two fixes. */
  stepSpeedMps = 0;
  private previousStepSpeedMps = 0;
  private readonly window: AcceptedFix[];

  constructor(first: AcceptedFix) {
    this.window = [first];
  }

  addFix(current: AcceptedFix, noiseFraction: number): void {
    const { window } = this;
    const { speedMps } = current.fix;
    const { stepSpeedMps } = current;
    window.push(current);
    while (current.tMs - window[1]!.tMs >= LONG_WINDOW_MS) window.shift();

    const isReported = speedMps !== null && speedMps >= 0 && speedMps <= MAX_SPEED_MPS;
    this.isReported = isReported;
    this.speedMps = isReported ? speedMps : this.measureSpeedMps(SPEED_WINDOW_MS, noiseFraction);

    const sustainedMps = Math.min(stepSpeedMps, this.stepSpeedMps, this.previousStepSpeedMps);
    if (sustainedMps < this.speedMps * MIN_STEP_TO_SPEED_RATIO) this.corroboratedSpeedMps = 0;
    else this.corroboratedSpeedMps = isReported ? speedMps : this.getPreciseSpeedMps(noiseFraction);
    this.previousStepSpeedMps = this.stepSpeedMps;
    this.stepSpeedMps = stepSpeedMps;
  }

  private getPreciseSpeedMps(noiseFraction: number): number {
    const fixes = this.getLatestFixes(SPEED_WINDOW_MS);
    if (fixes.every(({ fix }) => fix.hAccM <= OPEN_SKY_ACCURACY_M)) return this.speedMps;
    return Math.min(this.speedMps, this.measureSpeedMps(LONG_WINDOW_MS, noiseFraction));
  }

  private measureSpeedMps(windowMs: number, noiseFraction: number): number {
    const fixes = this.getLatestFixes(windowMs);
    const first = fixes[0]!;
    const last = fixes.at(-1)!;
    const distanceM =
      noiseFraction < MAX_SMOOTH_NOISE_FRACTION
        ? fixes.slice(1).reduce((sumM, { stepM }) => sumM + stepM, 0)
        : distanceBetweenM(first.fix, last.fix);
    return (distanceM * 1000) / (last.tMs - first.tMs);
  }

  /** The fewest latest fixes that span `windowMs`, or all fixes if they span less. */
  private getLatestFixes(windowMs: number): AcceptedFix[] {
    const { window } = this;
    const startMs = window.at(-1)!.tMs - windowMs;
    return window.slice(Math.max(0, window.findIndex(({ tMs }) => tMs > startMs) - 1));
  }
}
