/** A second-order Butterworth filter. Backward Euler integration keeps it stable at any interval. */
export class LowPassFilter {
  private ratePerS = 0;

  constructor(public output: number) {}

  /** Returns the change of `output`. */
  addInput(input: number, intervalS: number, timeConstantS: number): number {
    const step = intervalS / timeConstantS;
    const impulse = ((input - this.output) * step) / timeConstantS;
    this.ratePerS = (this.ratePerS + impulse) / (1 + Math.SQRT2 * step + step * step);
    const change = this.ratePerS * intervalS;
    this.output += change;
    return change;
  }
}
