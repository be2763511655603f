import { countPoints } from '@/core/geo/position';
import { MAX_POINTS } from '@/core/route/import-route';
import type { Climb, ListedRoute, PlannedRoute } from '@/core/route/route';
import { formatDistance, formatGrade, formatHeight, withUnit, type Units } from '@/core/units';

/** A planner's track has a point every 15 to 60 m. Its "GPX route" has one at each turn only. */
const MAX_MEAN_POINT_SPACING_M = 250;

/** "48.3 km · 1,020 m up". */
export function describeRoute({ distanceM, ascentM }: ListedRoute, units: Units): string {
  const distance = withUnit(formatDistance(distanceM, units));
  return ascentM === null ? distance : `${distance} · ${withUnit(formatHeight(ascentM, units))} up`;
}

/** "2.40 km at 6.5%". */
export function describeClimb({ lengthM, avgGradePercent }: Climb, units: Units): string {
  return `${withUnit(formatDistance(lengthM, units))} at ${withUnit(formatGrade(avgGradePercent))}`;
}

/** What the route's file lacks for guidance, if anything. */
export function describeMissingData({
  lines,
  distanceM,
  profile,
}: PlannedRoute): string | undefined {
  const pointCount = countPoints(lines);
  if (pointCount < MAX_POINTS && distanceM / pointCount > MAX_MEAN_POINT_SPACING_M) {
    return 'The file has too few points to follow the road, so expect false off-route alerts. Export it from your planner as a GPX track.';
  }
  return profile ? undefined : 'The file has no altitudes, so there are no climbs to show.';
}
