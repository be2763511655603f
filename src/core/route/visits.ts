import type { Lines } from '../geo/position';
import type { Sliced } from '../slices';
import type { RoutePoint, Waypoint, WaypointVisit } from './route';
import { indexRoute } from './route-index';

const VISIT_REACH_M = 200;
const SAME_ROAD_M = 30;
const MAX_VISITS_EACH = 20;
const WAYPOINTS_PER_SLICE = 2;

export function* findVisits(
  lines: Lines<RoutePoint>,
  waypoints: Waypoint[],
): Sliced<WaypointVisit[]> {
  yield;
  const findPasses = indexRoute(lines);
  const visits: WaypointVisit[] = [];
  for (const [index, waypoint] of waypoints.entries()) {
    if (index % WAYPOINTS_PER_SLICE === 0) yield;
    const passes = findPasses(waypoint, VISIT_REACH_M).sort((a, b) => a.offsetM - b.offsetM);
    const alongsM: number[] = [];
    for (const { alongM, offsetM } of passes) {
      // A hairpin lower down comes near a waypoint without going to it.
      if (offsetM > passes[0]!.offsetM + SAME_ROAD_M || alongsM.length === MAX_VISITS_EACH) break;
      if (alongsM.every((otherM) => Math.abs(otherM - alongM) > 2 * VISIT_REACH_M)) {
        alongsM.push(alongM);
      }
    }
    visits.push(...alongsM.map((distanceM) => ({ name: waypoint.name, distanceM })));
  }
  return visits.sort((a, b) => a.distanceM - b.distanceM);
}
