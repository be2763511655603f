import { createRideEngine } from '@/core/engine/engine';
import { degreesEast, METRES_PER_DEGREE } from '@/core/geo/position';
import {
  emptySample,
  type ButtonEvent,
  type Fix,
  type LogEntry,
  type RideSettings,
  type Sample,
} from '@/core/ride/log';
import type { TrackPoint } from '@/core/ride/ride';
import type { SegmentTotals } from '@/core/ride/totals';
import { defaultSettings } from '@/core/settings';

interface MeasurementError {
  eastM?: number;
  northM?: number;
  gpsAltM?: number;
  pressureAltM?: number;
}

export interface SampleOptions {
  durationS: number;
  speedMps: number;
  intervalS?: number;
  gradePercent?: number;
  turnDegreesPerS?: number;
  hasGps?: boolean;
  hasBarometer?: boolean;
  hasWheelSensor?: boolean;
  /** Overrides the values of every fix. */
  fix?: Partial<Fix>;
  /** Overrides the values of every sample. */
  readings?: Partial<Sample>;
  /** `elapsedS` counts from the start of this call. */
  getError?(elapsedS: number): MeasurementError;
}

/** Builds the log of a simulated ride that starts on the equator, heading east, at 100 m altitude. */
export class LogBuilder {
  readonly entries: LogEntry[] = [];
  private tMs = 0;
  private eastM = 0;
  private northM = 0;
  private altM = 100;
  private headingRadians = 0;
  private needsInitialSample = true;

  constructor(settings: Partial<RideSettings> = {}) {
    this.addSettings(settings);
  }

  addSettings(settings: Partial<RideSettings>): this {
    const { tMs } = this;
    this.entries.push({
      kind: 'settings',
      tMs,
      settings: { ...defaultSettings('metric'), ...settings },
    });
    return this;
  }

  addEvent(kind: ButtonEvent['kind']): this {
    this.entries.push({ kind, tMs: this.tMs });
    if (kind === 'resume') this.needsInitialSample = true;
    return this;
  }

  /** Adds a sample at the end of each interval, and one at the instant of Start or Resume. */
  addSamples(options: SampleOptions): this {
    const { durationS, intervalS = 1 } = options;
    if (this.needsInitialSample) this.addSample(options, 0);
    this.needsInitialSample = false;
    for (let elapsedS = intervalS; elapsedS <= durationS; elapsedS += intervalS) {
      this.advanceWithoutSamples({ ...options, durationS: intervalS });
      this.addSample(options, elapsedS);
    }
    return this;
  }

  advanceWithoutSamples(options: SampleOptions): this {
    const { durationS, speedMps, gradePercent = 0, turnDegreesPerS = 0 } = options;
    const distanceM = speedMps * durationS;
    this.tMs += durationS * 1000;
    this.headingRadians += (turnDegreesPerS * durationS * Math.PI) / 180;
    this.eastM += distanceM * Math.cos(this.headingRadians);
    this.northM += distanceM * Math.sin(this.headingRadians);
    this.altM += (distanceM * gradePercent) / 100;
    return this;
  }

  private addSample(options: SampleOptions, elapsedS: number): void {
    const { speedMps, intervalS = 1, hasGps = true } = options;
    const {
      eastM = 0,
      northM = 0,
      gpsAltM = 0,
      pressureAltM = 0,
    } = options.getError?.(elapsedS) ?? {};
    const sample = emptySample(this.tMs);
    if (hasGps) {
      const lat = (this.northM + northM) / METRES_PER_DEGREE;
      const lon = degreesEast(0, (this.eastM + eastM) / METRES_PER_DEGREE);
      const altM = this.altM + gpsAltM;
      sample.fix = { lat, lon, altM, speedMps, hAccM: 5, vAccM: 3, ...options.fix };
    }
    if (options.hasBarometer) {
      sample.pressureHpa = getStandardPressureHpa(this.altM + pressureAltM);
    }
    if (options.hasWheelSensor) {
      sample.wheelM = speedMps * intervalS;
      sample.wheelSpeedMps = speedMps;
    }
    this.entries.push({ ...sample, ...options.readings });
  }
}

/** Applies `entries` to a new engine and finishes the ride. `live` is the state before the finish. */
export function runEngine({ entries }: { entries: LogEntry[] }) {
  const points: TrackPoint[] = [];
  const splits: SegmentTotals[] = [];
  const engine = createRideEngine({
    onPoint: (point) => points.push(point),
    onSplit: (segment) => splits.push(segment),
  });
  for (const entry of entries) engine.apply(entry);
  const live = engine.snapshot();
  engine.apply({ kind: 'finish', tMs: entries.at(-1)!.tMs });
  return { ...engine.result(), live, points, splits };
}

export function getStandardPressureHpa(altM: number): number {
  return 1013.25 * (1 - 2.25577e-5 * altM) ** 5.25588;
}

/** Returns a seeded generator of values between 0 and 1. `seed` is a positive integer. */
export function createUniformNoise(seed: number): () => number {
  const modulus = 2 ** 31 - 1;
  let state = seed;
  function nextUniform() {
    state = (state * 48_271) % modulus;
    return state / modulus;
  }
  // The first value of a small seed is close to 0.
  nextUniform();
  return nextUniform;
}

/** Returns a seeded generator of standard normal values. */
export function createGaussianNoise(seed: number): () => number {
  const nextUniform = createUniformNoise(seed);
  return () => Math.sqrt(-2 * Math.log(nextUniform())) * Math.cos(2 * Math.PI * nextUniform());
}

/** Returns a 1 Hz generator of first-order autoregressive noise, the usual model of GPS drift. */
export function createDrift(seed: number, deviationM: number, correlationS: number): () => number {
  const nextNoise = createGaussianNoise(seed);
  const decay = Math.exp(-1 / correlationS);
  let driftM = 0;
  return () => {
    driftM = driftM * decay + nextNoise() * deviationM * Math.sqrt(1 - decay * decay);
    return driftM;
  };
}
