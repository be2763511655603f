import { HYSTERESIS_M } from './ascent-hysteresis';
import { NoiseEstimator } from './noise-estimator';

/** The time constant when the noise variance equals the altitude variance. */
const UNIT_RATIO_TIME_CONSTANT_S = 35;

/** Suppresses one-sample spikes and altitudes rounded to whole metres. */
const MIN_TIME_CONSTANT_S = 2;

/** The altitude variance is measured over about the duration of a small hill. */
const VARIANCE_TIME_CONSTANT_S = 100;

/** Noise well below the hysteresis adds no ascent, so level ground does not amplify it. */
const MIN_VARIANCE_M2 = HYSTERESIS_M ** 2;

/**
 * Exponential smoothing with a time constant proportional to noise variance over altitude variance.
 * On level ground most of the variance is drift, which is removed. In hills the peaks are kept.
 */
export class GpsAltitudeFilter {
  private readonly noise = new NoiseEstimator();
  private lastInputM: number;
  private lastRateMps = 0;
  private meanM: number;
  private varianceM2: number;

  constructor(
    private lastInputMs: number,
    public outputM: number,
    readonly initialAccuracyM: number,
  ) {
    this.lastInputM = this.meanM = outputM;
    this.varianceM2 = initialAccuracyM ** 2;
  }

  /** Returns the change of `outputM`. `tMs` must increase between calls. */
  addAltitude(tMs: number, altM: number, accuracyM: number): number {
    const intervalS = (tMs - this.lastInputMs) / 1000;
    this.lastInputMs = tMs;
    this.updateNoise(altM, accuracyM, intervalS);
    this.updateVariance(altM, intervalS);

    const noiseM = accuracyM * this.noise.noiseFraction;
    const varianceRatio = (noiseM * noiseM) / Math.max(MIN_VARIANCE_M2, this.varianceM2);
    const timeConstantS = Math.max(MIN_TIME_CONSTANT_S, UNIT_RATIO_TIME_CONSTANT_S * varianceRatio);
    const changeM = ((altM - this.outputM) * intervalS) / (intervalS + timeConstantS);
    this.outputM += changeM;
    return changeM;
  }

  private updateNoise(altM: number, accuracyM: number, intervalS: number): void {
    const rateMps = (altM - this.lastInputM) / intervalS;
    const residualM = (rateMps - this.lastRateMps) * intervalS;
    // Drift grows with the square root of time, so this is the residual of a 1 s interval.
    this.noise.addResidual(residualM / Math.sqrt(intervalS), accuracyM);
    this.lastInputM = altM;
    this.lastRateMps = rateMps;
  }

  private updateVariance(altM: number, intervalS: number): void {
    const weight = intervalS / (intervalS + VARIANCE_TIME_CONSTANT_S);
    this.meanM += (altM - this.meanM) * weight;
    this.varianceM2 += ((altM - this.meanM) ** 2 - this.varianceM2) * weight;
  }
}
