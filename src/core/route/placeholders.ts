import { distanceBetweenM, type Lines, type Position } from '../geo/position';
import type { Sliced } from '../slices';
import type { RoutePoint } from './route';

// Some devices and planners write 0 for a position or an altitude that they do not have.

/** The nearest land to 0° N 0° E is further away than this. */
const MAX_LEG_FROM_ORIGIN_M = 500_000;
/** No road changes altitude by more than both of these between two points. */
const MAX_ALTITUDE_STEP = { heightM: 30, grade: 0.5 };
const POINTS_PER_SLICE = 20_000;

/** Whether `point` is at 0° N 0° E, too far from the adjacent `neighbor` to be a real position. */
export function isPlaceholderPosition(point: Position, neighbor: Position): boolean {
  return (
    point.lat === 0 && point.lon === 0 && distanceBetweenM(point, neighbor) > MAX_LEG_FROM_ORIGIN_M
  );
}

/** Sets `altM` to null in each run of zeros that begins or ends with an impossible step. */
export function* clearPlaceholderAltitudes(measuredLines: Lines<RoutePoint>): Sliced<void> {
  let pointCount = 0;
  for (const line of measuredLines) {
    let runStart = 0;
    for (let index = 0; index < line.length; index++) {
      if (line[index]!.altM !== 0) runStart = index + 1;
      else if (line[index + 1]?.altM !== 0) {
        const isPlaceholder =
          isImpossibleStep(line[runStart - 1], line[runStart]) ||
          isImpossibleStep(line[index], line[index + 1]);
        if (isPlaceholder) for (const point of line.slice(runStart, index + 1)) point.altM = null;
      }
      if (++pointCount % POINTS_PER_SLICE === 0) yield;
    }
  }
}

function isImpossibleStep(from: RoutePoint | undefined, to: RoutePoint | undefined): boolean {
  if (!from || !to || from.altM === null || to.altM === null) return false;
  const heightM = Math.abs(to.altM - from.altM);
  const lengthM = to.distanceM - from.distanceM;
  return heightM > MAX_ALTITUDE_STEP.heightM && heightM > MAX_ALTITUDE_STEP.grade * lengthM;
}
