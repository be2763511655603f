import { degreesEast, METRES_PER_DEGREE, type Lines, type Position } from '@/core/geo/position';

export const HIDDEN_RADIUS_M = 300;

/** The cut is worked out on a flat map, which is off by far less than this. */
const CUT_RADIUS_M = HIDDEN_RADIUS_M + 2;

/** A part of the way from one point to the next, as shares of it. */
type Span = [from: number, to: number];

/** The lines less all that lies near their start or their end, however often they pass there. */
export function hideEnds(lines: Lines): Lines {
  const positions = lines.flat();
  return [...positions.slice(0, 1), ...positions.slice(-1)].reduce<Lines>(
    (left, centre) => left.flatMap((line) => cutAround(centre, line)),
    lines,
  );
}

function cutAround(centre: Position, line: readonly Position[]): Position[][] {
  const pieces: Position[][] = [];
  let open: Position[] | null = null;
  for (let index = 1; index < line.length; index++) {
    const [start, end] = [line[index - 1]!, line[index]!];
    const spans = spansOutside(centre, start, end);
    for (const [from, to] of spans) {
      if (!open || from > 0) pieces.push((open = [between(start, end, from)]));
      open.push(between(start, end, to));
    }
    if (spans.at(-1)?.[1] !== 1) open = null;
  }
  return pieces;
}

/** A long straight can cross the circle though both its ends lie outside. */
function spansOutside(centre: Position, start: Position, end: Position): Span[] {
  const a = metresFrom(centre, start);
  const b = metresFrom(centre, end);
  const [dx, dy] = [b.x - a.x, b.y - a.y];
  const lengthM = Math.hypot(dx, dy);
  if (lengthM === 0) return Math.hypot(a.x, a.y) < CUT_RADIUS_M ? [] : [[0, 1]];

  const nearest = -(a.x * dx + a.y * dy) / lengthM ** 2;
  const missM = Math.hypot(a.x + nearest * dx, a.y + nearest * dy);
  if (missM >= CUT_RADIUS_M) return [[0, 1]];

  const halfChord = Math.sqrt(CUT_RADIUS_M ** 2 - missM ** 2) / lengthM;
  const spans: Span[] = [
    [0, Math.min(nearest - halfChord, 1)],
    [Math.max(nearest + halfChord, 0), 1],
  ];
  return spans.filter(([from, to]) => from < to);
}

function metresFrom(centre: Position, { lat, lon }: Position) {
  const lonScale = Math.cos((centre.lat * Math.PI) / 180);
  return {
    x: degreesEast(centre.lon, lon) * lonScale * METRES_PER_DEGREE,
    y: (lat - centre.lat) * METRES_PER_DEGREE,
  };
}

function between(start: Position, end: Position, share: number): Position {
  return {
    lat: start.lat + share * (end.lat - start.lat),
    lon: degreesEast(0, start.lon + share * degreesEast(start.lon, end.lon)),
  };
}
