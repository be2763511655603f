/** Expired points are removed in batches, because each removal copies the arrays. */
const REMOVAL_BATCH_SIZE = 32;

/** The last `maxSpan` of a piecewise linear function y(x), such as altitude by distance. */
export class SlidingWindow {
  private readonly xs: number[] = [];
  private readonly ys: number[] = [];
  /** The last point at or before the start of the window. */
  private startIndex = 0;
  private lastX = -Infinity;

  constructor(private readonly maxSpan: number) {}

  /** Ignores a point whose `x` does not increase. */
  addPoint(x: number, y: number): void {
    if (x <= this.lastX) return;
    const { xs, ys } = this;
    this.lastX = x;
    xs.push(x);
    ys.push(y);
    const startX = x - this.maxSpan;
    while (this.startIndex + 1 < xs.length && xs[this.startIndex + 1]! <= startX) this.startIndex++;
    if (this.startIndex >= REMOVAL_BATCH_SIZE) {
      xs.splice(0, this.startIndex);
      ys.splice(0, this.startIndex);
      this.startIndex = 0;
    }
  }

  /** The change of y over the last `span` of x, or over all points if they cover less. */
  getChange(span: number): number {
    const { xs, ys } = this;
    if (xs.length < 2) return 0;
    const startX = this.lastX - span;
    let index = this.startIndex;
    while (xs[index + 1]! < startX) index++;
    const fraction = Math.max(0, (startX - xs[index]!) / (xs[index + 1]! - xs[index]!));
    const startY = ys[index]! + fraction * (ys[index + 1]! - ys[index]!);
    return ys[ys.length - 1]! - startY;
  }
}
