import type { Climb, ListedRoute } from '@/core/route/route';
import { formatDistance, formatGrade, formatHeight, withUnit, type Units } from '@/core/units';

/** "48.3 km · 1,020 m up". */
export function describeRoute({ distanceM, ascentM }: ListedRoute, units: Units): string {
  const distance = withUnit(formatDistance(distanceM, units));
  return ascentM === null ? distance : `${distance} · ${withUnit(formatHeight(ascentM, units))} up`;
}

/** "2.40 km at 6.5%". */
export function describeClimb({ lengthM, avgGradePercent }: Climb, units: Units): string {
  return `${withUnit(formatDistance(lengthM, units))} at ${withUnit(formatGrade(avgGradePercent))}`;
}
