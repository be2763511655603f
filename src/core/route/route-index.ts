import Flatbush from 'flatbush';
import { degreesEast, METRES_PER_DEGREE, type Lines, type Position } from '../geo/position';
import type { RoutePoint } from './route';

// Boxing several legs together makes the index quick enough to build between two frames.
const LEGS_PER_BOX = 8;

/** A point at which the route comes closest to a position, each time that it goes by. */
export interface Pass {
  alongM: number;
  offsetM: number;
}

export type FindPasses = (position: Position, withinM: number) => Pass[];

interface Run {
  line: readonly RoutePoint[];
  first: number;
  last: number;
}

export function indexRoute(lines: Lines<RoutePoint>): FindPasses {
  const runs: Run[] = [];
  for (const line of lines) {
    for (let first = 0; first < line.length - 1; first += LEGS_PER_BOX) {
      runs.push({ line, first, last: Math.min(first + LEGS_PER_BOX, line.length - 1) });
    }
  }
  const boxes = new Flatbush(runs.length);
  for (const run of runs) boxes.add(...boxAround(run));
  boxes.finish();

  return (position, withinM) => {
    const { lat, lon } = position;
    const lonScale = Math.cos((lat * Math.PI) / 180);
    const latReach = withinM / METRES_PER_DEGREE;
    const lonReach = latReach / lonScale;
    const passes: Pass[] = [];
    const near = boxes.search(lon - lonReach, lat - latReach, lon + lonReach, lat + latReach);
    for (const index of near) {
      const { line, first, last } = runs[index]!;
      for (let leg = first; leg < last; leg++) {
        const pass = passOnLeg(line, leg, position, lonScale);
        if (pass && pass.offsetM <= withinM) passes.push(pass);
      }
    }
    return passes;
  };
}

function boxAround({ line, first, last }: Run): [number, number, number, number] {
  let { lon: west, lon: east, lat: south, lat: north } = line[first]!;
  for (let index = first + 1; index <= last; index++) {
    const { lat, lon } = line[index]!;
    if (lon < west) west = lon;
    if (lon > east) east = lon;
    if (lat < south) south = lat;
    if (lat > north) north = lat;
  }
  const crossesDateLine = east - west > 180;
  return crossesDateLine ? [-180, south, 180, north] : [west, south, east, north];
}

/** Null where the leg before or the leg after comes closer. */
function passOnLeg(line: Run['line'], leg: number, at: Position, lonScale: number): Pass | null {
  const from = line[leg]!;
  const to = line[leg + 1]!;
  let share = shareAlong(from, to, at, lonScale);
  if (share <= 0) {
    if (leg > 0) return null;
    share = 0;
  } else if (share >= 1) {
    const next = line[leg + 2];
    if (next && shareAlong(to, next, at, lonScale) > 0) return null;
    share = 1;
  }
  const east = (degreesEast(at.lon, from.lon) + share * degreesEast(from.lon, to.lon)) * lonScale;
  const north = from.lat - at.lat + share * (to.lat - from.lat);
  return {
    alongM: from.distanceM + share * (to.distanceM - from.distanceM),
    offsetM: Math.hypot(east, north) * METRES_PER_DEGREE,
  };
}

/** Where a position lies beside a leg: 0 at its start, 1 at its end. */
function shareAlong(from: Position, to: Position, at: Position, lonScale: number): number {
  const east = degreesEast(from.lon, to.lon) * lonScale;
  const north = to.lat - from.lat;
  const lengthSquared = east * east + north * north;
  if (lengthSquared === 0) return 1;
  const along = degreesEast(from.lon, at.lon) * lonScale * east + (at.lat - from.lat) * north;
  return along / lengthSquared;
}
