import { distanceBetweenM } from '../geo/position';
import type { Fix } from '../ride/log';
import type { Movement } from './accumulator';
import { Chord, type ProjectedFixListener } from './chord';
import { GpsSpeedometer } from './gps-speedometer';
import { NoiseEstimator } from './noise-estimator';
import type { AcceptedFix, TimedFix } from './outlier-filter';
import { MAX_ACCURACY_M, MAX_SPEED_MPS, MIN_MOVING_SPEED_MPS, SPEED_WINDOW_MS } from './thresholds';

/** At this length, the gain from noise and the loss from cut corners are both about 0.2%. */
const CHORD_LENGTH_TO_NOISE_RATIO = 3;

/** A step that matches the speed within this tolerance is noise-free, and is a chord by itself. */
const NOISE_FREE_TOLERANCE_MPS = 0.05;

/** Without a reported speed, a start needs a displacement that lasts this long. Noise does not. */
const START_DEBOUNCE_MS = 3000;

/**
 * Distance and moving time from accepted fixes. Position noise lengthens every step, so distance is
 * a sum of chords: each runs from an anchor to the first fix well outside the position error.
 * The anchor does not move while the rider is stopped.
 */
export class GpsOdometer {
  speedometer: GpsSpeedometer;
  latest: TimedFix;
  isMoving = false;
  chord: Chord;
  private readonly noise = new NoiseEstimator();
  private lastStopped: TimedFix;
  /** The time of the last fix within the uncertainty of `lastStopped`. */
  private lastNearStopMs: number;

  constructor(
    first: AcceptedFix,
    private readonly onProjectedFix: ProjectedFixListener,
  ) {
    this.speedometer = new GpsSpeedometer(first);
    this.latest = this.lastStopped = first;
    this.lastNearStopMs = first.tMs;
    this.chord = new Chord(first, onProjectedFix);
  }

  getCurrentFix(): Fix {
    return this.isMoving ? this.latest.fix : this.chord.anchor;
  }

  /** Drift produces a position-derived speed, so that speed is 0 until a start is detected. */
  getSpeedMps(): number {
    return this.isMoving || this.speedometer.isReported ? this.speedometer.speedMps : 0;
  }

  addFix(current: AcceptedFix): Movement | null {
    const { speedometer } = this;
    const previousMs = this.latest.tMs;
    const endMs = current.tMs;
    this.latest = current;
    if (this.isMoving) this.noise.addResidual(current.lateralOffsetM, current.fix.hAccM);
    speedometer.addFix(current, this.isMoving ? this.noise.noiseFraction : 1);
    const anchorDistanceM = distanceBetweenM(this.chord.anchor, current.fix);

    if (this.isJump(previousMs, anchorDistanceM)) {
      this.markStopped();
      this.chord = new Chord(current, this.onProjectedFix);
      this.speedometer = new GpsSpeedometer(current);
      return null;
    }

    // The speed at the end of a gap does not describe the gap.
    const isGap = endMs - previousMs >= SPEED_WINDOW_MS;
    if ((isGap ? speedometer.stepSpeedMps : speedometer.speedMps) < MIN_MOVING_SPEED_MPS) {
      this.markStopped();
      return this.measureSlowMovement(previousMs);
    }
    if (!this.isMoving && !this.detectStart()) return this.holdPosition();

    const startMs = this.isMoving ? previousMs : this.lastStopped.tMs;
    this.isMoving = true;
    const distanceM = this.extendChord(anchorDistanceM);
    return { startMs, endMs, distanceM, movingMs: endMs - startMs };
  }

  private isJump(previousMs: number, anchorDistanceM: number): boolean {
    const { speedMps, stepSpeedMps } = this.speedometer;
    if (stepSpeedMps <= MAX_SPEED_MPS) return false;
    if (speedMps < MIN_MOVING_SPEED_MPS) return true;
    // A receiver that repeated a stale position covers several seconds of travel in one step.
    const travelMs = this.latest.tMs - Math.max(this.chord.end.tMs, previousMs - SPEED_WINDOW_MS);
    return anchorDistanceM - this.chord.lengthM > (MAX_SPEED_MPS * travelMs) / 1000;
  }

  private markStopped(): void {
    this.chord.close();
    this.isMoving = false;
    this.lastStopped = this.latest;
    this.lastNearStopMs = this.latest.tMs;
  }

  private detectStart(): boolean {
    const { tMs, fix } = this.latest;
    const displacementM = distanceBetweenM(this.lastStopped.fix, fix);
    const { isReported, corroboratedSpeedMps } = this.speedometer;
    if (isReported) return displacementM >= fix.hAccM || corroboratedSpeedMps > 0;
    if (displacementM < getUncertaintyM(this.lastStopped.fix, fix)) this.lastNearStopMs = tMs;
    return tMs - this.lastNearStopMs >= START_DEBOUNCE_MS;
  }

  /** Returns the distance that the latest fix adds to the open chord. */
  private extendChord(anchorDistanceM: number): number {
    const { latest, speedometer, chord } = this;
    const addedM = chord.addFix(latest, anchorDistanceM);
    const speedErrorMps = Math.abs(speedometer.stepSpeedMps - speedometer.speedMps);
    const isNoiseFree = speedErrorMps < NOISE_FREE_TOLERANCE_MPS;
    const noiseM = Math.max(chord.anchor.hAccM, latest.fix.hAccM) * this.noise.noiseFraction;
    if (isNoiseFree || anchorDistanceM >= CHORD_LENGTH_TO_NOISE_RATIO * noiseM) chord.close();
    return addedM;
  }

  private holdPosition(): null {
    this.chord.addFix(this.latest, 0);
    return null;
  }

  /** A displacement too large for drift: a pushed bike, or a gap with both a stop and riding. */
  private measureSlowMovement(startMs: number): Movement | null {
    const { tMs: endMs, fix } = this.latest;
    const distanceM = distanceBetweenM(this.chord.anchor, fix);
    if (distanceM <= getUncertaintyM(this.chord.anchor, fix) + MAX_ACCURACY_M)
      return this.holdPosition();

    this.chord = new Chord(this.latest, this.onProjectedFix);
    const { speedMps } = this.speedometer;
    const travelMs = speedMps < MIN_MOVING_SPEED_MPS ? 0 : (distanceM / speedMps) * 1000;
    return { startMs, endMs, distanceM, movingMs: Math.min(endMs - startMs, travelMs) };
  }
}

/** The distance below which two fixes can be the same position: the larger error's diameter. */
function getUncertaintyM(first: Fix, second: Fix): number {
  return 2 * Math.max(first.hAccM, second.hAccM);
}
