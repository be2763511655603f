/** Drift with a correlation time of a minute has a mean jitter of about 1/15 of its accuracy. */
const ACCURACY_TO_JITTER_RATIO = 15;

/** The mean of this many fixes has an error of about 15%. */
const AVERAGED_FIX_COUNT = 100;

/**
 * Measures how much of the reported accuracy is visible as noise. Noise alternates the sign of the
 * residual from a constant-rate prediction. A turn or a hill keeps its sign for several fixes.
 */
export class NoiseEstimator {
  /** From 0 for noise-free fixes to 1 for fixes that are as noisy as their reported accuracy. */
  noiseFraction = 0;
  private meanRelativeJitter = 0;
  private previousResidualM = 0;
  private fixCount = 0;

  addResidual(residualM: number, accuracyM: number): void {
    const { previousResidualM } = this;
    this.previousResidualM = residualM;
    const relativeJitter =
      residualM * previousResidualM < 0 && accuracyM > 0
        ? Math.min(Math.abs(residualM), Math.abs(previousResidualM), accuracyM) / accuracyM
        : 0;
    if (this.fixCount < AVERAGED_FIX_COUNT) this.fixCount++;
    this.meanRelativeJitter += (relativeJitter - this.meanRelativeJitter) / this.fixCount;
    this.noiseFraction = Math.min(1, this.meanRelativeJitter * ACCURACY_TO_JITTER_RATIO);
  }
}
