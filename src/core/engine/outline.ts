import type { Lines, Position } from '../geo/position';
import { simplify } from '../geo/simplify';
import type { TrackPoint } from '../ride/ride';

const OUTLINE_POINTS = 1500;

/** Simplifies a track for a map as it arrives, so that no step works on a whole long ride. */
export function createOutlineBuilder() {
  let lines: Position[][] = [];
  let stretch = -1;
  let added = 0;

  return {
    add(point: TrackPoint): void {
      const { lat, lon } = point;
      if (lat === null || lon === null) return;
      if (point.stretch !== stretch) lines.push([]);
      stretch = point.stretch;
      const line = lines[lines.length - 1]!;
      const last = line[line.length - 1];
      if (last?.lat === lat && last.lon === lon) return;
      line.push({ lat, lon });
      if (++added % OUTLINE_POINTS === 0) {
        lines = simplify(lines, OUTLINE_POINTS).map((kept) => [...kept]);
      }
    },
    lines: (): Lines => simplify(lines, OUTLINE_POINTS),
  };
}
