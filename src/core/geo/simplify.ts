import FlatQueue from 'flatqueue';
import { runAtOnce, type Sliced } from '../slices';
import { countPoints, degreesEast, type Lines, type Position } from './position';

/**
 * Douglas–Peucker is quadratic on a zigzag. Spacing one kept point in this many evenly
 * bounds the work at that many visits to each point.
 */
const KEPT_PER_SPAN = 12;
const VISITS_PER_SLICE = 20_000;
const SPAN_COST_IN_VISITS = 20;

interface Span {
  line: readonly Position[];
  kept: number[];
  first: number;
  last: number;
  farthest: number;
}

/**
 * Keeps at most `maxPoints` by shape: Douglas–Peucker, always splitting at the largest error left.
 * Both ends of every line are kept, whatever the limit.
 */
export function simplify<P extends Position>(lines: Lines<P>, maxPoints: number): Lines<P> {
  return runAtOnce(simplifyInSlices(lines, maxPoints));
}

export function* simplifyInSlices<P extends Position>(
  lines: Lines<P>,
  maxPoints: number,
): Sliced<Lines<P>> {
  const pointCount = countPoints(lines);
  if (pointCount <= maxPoints) return lines;

  const spans = new FlatQueue<Span>();
  let visits = 0;
  function addSpan(line: readonly Position[], kept: number[], first: number, last: number) {
    if (last - first < 2) return;
    const span = { line, kept, first, last, farthest: (first + last) >> 1 };
    spans.push(span, -findFarthest(span));
    visits += last - first + SPAN_COST_IN_VISITS;
  }
  function sliceIsFull() {
    if (visits < VISITS_PER_SLICE) return false;
    visits = 0;
    return true;
  }

  let budget = lines.reduce((left, line) => left - Math.min(line.length, 2), maxPoints);
  const spanLength = Math.ceil((KEPT_PER_SPAN * pointCount) / Math.max(budget, 1));
  const marked = lines.map((line) => ({ line, kept: line.length > 0 ? [0] : [] }));
  for (const { line, kept } of marked) {
    for (let first = 0; first < line.length - 1; first += spanLength) {
      const last = Math.min(first + spanLength, line.length - 1);
      kept.push(last);
      if (first > 0) budget--;
      addSpan(line, kept, first, last);
      if (sliceIsFull()) yield;
    }
  }
  for (let span = spans.pop(); span && budget > 0; span = spans.pop(), budget--) {
    span.kept.push(span.farthest);
    addSpan(span.line, span.kept, span.first, span.farthest);
    addSpan(span.line, span.kept, span.farthest, span.last);
    if (sliceIsFull()) yield;
  }
  return marked.map(({ line, kept }) =>
    Array.from(Uint32Array.from(kept).sort(), (index) => line[index]!),
  );
}

/** Sets the span's `farthest`, and gives that point's squared error. */
function findFarthest(span: Span): number {
  const { line, first, last } = span;
  const { lat: startLat, lon: startLon } = line[first]!;
  const end = line[last]!;
  const lonScale = Math.cos(((startLat + end.lat) * Math.PI) / 360);
  const endX = degreesEast(startLon, end.lon) * lonScale;
  const endY = end.lat - startLat;
  const lengthSquared = endX * endX + endY * endY || 1;

  let errorSquared = 0;
  for (let index = first + 1; index < last; index++) {
    const point = line[index]!;
    const x = degreesEast(startLon, point.lon) * lonScale;
    const y = point.lat - startLat;
    const along = (x * endX + y * endY) / lengthSquared;
    const share = along < 0 ? 0 : along > 1 ? 1 : along;
    const dx = x - share * endX;
    const dy = y - share * endY;
    const offSquared = dx * dx + dy * dy;
    if (offSquared > errorSquared) {
      errorSquared = offSquared;
      span.farthest = index;
    }
  }
  return errorSquared;
}
