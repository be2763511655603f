/**
 * How fast one running total has grown against another over the latest span: height against
 * distance is grade, and work against time is power. It keeps only the marks that the span needs.
 */
export class TrailingRate {
  private readonly xs: number[] = [];
  private readonly ys: number[] = [];

  constructor(private readonly span: number) {}

  /** A mark that does not move `x` on is ignored. */
  mark(x: number, y: number): void {
    const { xs, ys } = this;
    if (xs.length > 0 && x <= xs[xs.length - 1]!) return;
    xs.push(x);
    ys.push(y);
    while (xs.length > 2 && xs[1]! <= x - this.span) {
      xs.shift();
      ys.shift();
    }
  }

  /** How much of `x` the marks cover. */
  covered(): number {
    const { xs } = this;
    return xs.length === 0 ? 0 : xs[xs.length - 1]! - xs[0]!;
  }

  /** Over the span, or over as much of it as there is. */
  rate(span = this.span): number | null {
    const { xs, ys } = this;
    const last = xs.length - 1;
    if (last < 1) return null;
    const fromX = Math.max(xs[0]!, xs[last]! - span);
    let first = 0;
    while (xs[first + 1]! <= fromX) first++;
    const share = (fromX - xs[first]!) / (xs[first + 1]! - xs[first]!);
    const fromY = ys[first]! + share * (ys[first + 1]! - ys[first]!);
    return (ys[last]! - fromY) / (xs[last]! - fromX);
  }

  clear(): void {
    this.xs.length = this.ys.length = 0;
  }
}
