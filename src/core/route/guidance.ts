import type { Totals } from '../ride/totals';
import { climbAhead, topOfM } from './climbs';
import type { Place } from './follower';
import { altitudeAtM, ascentAfterM } from './profile';
import type { Guidance, PlannedRoute } from './route';

const PACE_AFTER_S = 30;
/** A metre of ascent takes a cyclist about as long as this many on the flat. */
const FLAT_M_PER_ASCENT_M = 20;

type Ridden = Pick<Totals, 'distanceM' | 'ascentM' | 'movingTimeS'>;

export function guidanceAt(route: PlannedRoute, place: Place, ridden: Ridden | null): Guidance {
  const { alongM } = place;
  const remainingM = route.distanceM - alongM;
  const remainingAscentM = route.profile && ascentAfterM(route.profile, alongM);
  const visit = route.visits.find(({ distanceM }) => distanceM > alongM);
  return {
    offRoute: place.status === 'off',
    remainingM,
    remainingAscentM,
    remainingTimeS: ridden && timeToRideS(remainingM, remainingAscentM, ridden),
    nextWaypoint: visit ? { name: visit.name, distanceM: visit.distanceM - alongM } : null,
    climb: restOfClimb(route, alongM),
  };
}

function timeToRideS(distanceM: number, ascentM: number | null, ridden: Ridden): number | null {
  if (ridden.movingTimeS < PACE_AFTER_S || ridden.distanceM === 0) return null;
  const hillWeight = ascentM === null ? 0 : FLAT_M_PER_ASCENT_M;
  const aheadM = distanceM + hillWeight * (ascentM ?? 0);
  return (ridden.movingTimeS * aheadM) / (ridden.distanceM + hillWeight * ridden.ascentM);
}

export function restOfClimb({ climbs, profile }: PlannedRoute, alongM: number): Guidance['climb'] {
  const climb = climbAhead(climbs, alongM);
  if (!profile || !climb || climb.startM > alongM) return null;
  const topM = topOfM(climb);
  return {
    distanceToTopM: topM - alongM,
    heightToTopM: altitudeAtM(profile, topM) - altitudeAtM(profile, alongM),
  };
}
