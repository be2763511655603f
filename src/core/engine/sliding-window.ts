/** The last `maxSpan` of a piecewise linear function y(x), such as altitude by distance. */
export class SlidingWindow {
  private readonly points: { x: number; y: number }[] = [];

  constructor(private readonly maxSpan: number) {}

  /** Ignores a point whose `x` does not increase. */
  addPoint(x: number, y: number): void {
    const { points } = this;
    if (points.length > 0 && x <= points[points.length - 1]!.x) return;
    points.push({ x, y });
    while (points.length > 2 && points[1]!.x <= x - this.maxSpan) points.shift();
  }

  /** The change of y over the last `span` of x, or over all points if they cover less. */
  getChange(span: number): number {
    const { points } = this;
    if (points.length < 2) return 0;
    const last = points[points.length - 1]!;
    const startX = Math.max(points[0]!.x, last.x - span);
    let index = 1;
    while (points[index]!.x < startX) index++;
    const before = points[index - 1]!;
    const after = points[index]!;
    const startY = before.y + ((after.y - before.y) * (startX - before.x)) / (after.x - before.x);
    return last.y - startY;
  }
}
