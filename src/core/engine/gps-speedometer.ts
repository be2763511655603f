import { distanceBetweenM } from '../geo/position';
import type { AcceptedFix, TimedFix } from './outlier-filter';
import { MAX_SPEED_MPS, SPEED_WINDOW_MS } from './thresholds';

/** Noise and curvature shorten a step by up to 25%. A speed further above the steps is a spike. */
const MIN_STEP_TO_SPEED_RATIO = 0.75;

/** With a larger `hAccM`, the error of a position-derived speed exceeds the gain of a sprint. */
const OPEN_SKY_ACCURACY_M = 12;

/** GPS speed: the receiver's reported value, or else the displacement over `SPEED_WINDOW_MS`. */
export class GpsSpeedometer {
  speedMps = 0;
  isReported = false;
  /** Whether the last three steps support `speedMps`, so that it can count as a maximum. */
  isCorroborated = false;
  /** Distance over time between the last two fixes. */
  stepSpeedMps = 0;
  private previousStepSpeedMps = 0;
  private readonly window: TimedFix[];

  constructor(first: TimedFix) {
    this.window = [first];
  }

  addFix(current: AcceptedFix): void {
    const { window } = this;
    const { speedMps, hAccM } = current.fix;
    const { stepSpeedMps } = current;
    window.push(current);
    while (current.tMs - window[1]!.tMs >= SPEED_WINDOW_MS) window.shift();
    const oldest = window[0]!;

    const isReported = speedMps !== null && speedMps >= 0 && speedMps <= MAX_SPEED_MPS;
    this.isReported = isReported;
    this.speedMps = isReported ? speedMps : getSpeedBetweenMps(oldest, current);

    const isPrecise = isReported || Math.max(oldest.fix.hAccM, hAccM) <= OPEN_SKY_ACCURACY_M;
    const sustainedMps = Math.min(stepSpeedMps, this.stepSpeedMps, this.previousStepSpeedMps);
    this.isCorroborated = isPrecise && sustainedMps >= this.speedMps * MIN_STEP_TO_SPEED_RATIO;
    this.previousStepSpeedMps = this.stepSpeedMps;
    this.stepSpeedMps = stepSpeedMps;
  }
}

function getSpeedBetweenMps(from: TimedFix, to: TimedFix): number {
  return (distanceBetweenM(from.fix, to.fix) * 1000) / (to.tMs - from.tMs);
}
