import FlatQueue from 'flatqueue';
import { degreesEast, type Lines, type Position } from './position';

interface Span {
  line: readonly Position[];
  kept: Uint8Array;
  first: number;
  last: number;
  farthest: number;
}

/**
 * Keeps at most `maxPoints` by shape: Douglas–Peucker, always splitting at the largest error left.
 * Both ends of every line are kept, whatever the limit.
 */
export function simplify<P extends Position>(lines: Lines<P>, maxPoints: number): Lines<P> {
  if (lines.reduce((count, line) => count + line.length, 0) <= maxPoints) return lines;

  const spans = new FlatQueue<Span>();
  function addSpan(line: readonly Position[], kept: Uint8Array, first: number, last: number) {
    if (last - first < 2) return;
    const { farthest, errorSquared } = findFarthest(line, first, last);
    spans.push({ line, kept, first, last, farthest }, -errorSquared);
  }

  let budget = maxPoints;
  const marked = lines.map((line) => {
    const kept = new Uint8Array(line.length);
    kept[0] = kept[line.length - 1] = 1;
    budget -= Math.min(line.length, 2);
    addSpan(line, kept, 0, line.length - 1);
    return { line, kept };
  });
  for (let span = spans.pop(); span && budget > 0; span = spans.pop(), budget--) {
    span.kept[span.farthest] = 1;
    addSpan(span.line, span.kept, span.first, span.farthest);
    addSpan(span.line, span.kept, span.farthest, span.last);
  }
  return marked.map(({ line, kept }) => line.filter((_, index) => kept[index]));
}

function findFarthest(line: readonly Position[], first: number, last: number) {
  const start = line[first]!;
  const end = line[last]!;
  const lonScale = Math.cos(((start.lat + end.lat) * Math.PI) / 360);
  const endX = degreesEast(start.lon, end.lon) * lonScale;
  const endY = end.lat - start.lat;
  const lengthSquared = endX * endX + endY * endY || 1;

  let farthest = (first + last) >> 1;
  let errorSquared = 0;
  for (let index = first + 1; index < last; index++) {
    const point = line[index]!;
    const x = degreesEast(start.lon, point.lon) * lonScale;
    const y = point.lat - start.lat;
    const along = (x * endX + y * endY) / lengthSquared;
    const share = along < 0 ? 0 : along > 1 ? 1 : along;
    const dx = x - share * endX;
    const dy = y - share * endY;
    if (dx * dx + dy * dy > errorSquared) {
      errorSquared = dx * dx + dy * dy;
      farthest = index;
    }
  }
  return { farthest, errorSquared };
}
