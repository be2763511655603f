import type { Lines, Position } from '../geo/position';

export interface RoutePoint extends Position {
  altM: number | null;
  /** From the start of the route, measured before decimation. */
  distanceM: number;
}

export interface Waypoint extends Position {
  name: string;
}

/** A moment at which the route goes by a waypoint. */
export interface WaypointVisit {
  name: string;
  distanceM: number;
}

export interface Climb {
  /** From the start of the route to the foot. */
  startM: number;
  lengthM: number;
  heightM: number;
  avgGradePercent: number;
}

/** Values at even steps, from the start of the route to its end. */
export interface RouteProfile {
  stepM: number;
  altsM: number[];
  /** Climbed since the start. */
  ascentsM: number[];
}

export interface ListedRoute {
  id: string;
  name: string;
  distanceM: number;
  /** Null on a route without altitudes. */
  ascentM: number | null;
  importedAt: string;
  /** A few dozen points, for a thumbnail. */
  outline: Lines;
}

export interface PlannedRoute extends ListedRoute {
  lines: Lines<RoutePoint>;
  waypoints: Waypoint[];
  /** In order. An out-and-back visits a waypoint twice, and none visits one far from the road. */
  visits: WaypointVisit[];
  profile: RouteProfile | null;
  climbs: Climb[];
}

/** Where the rider is on the active route. */
export interface Guidance {
  offRoute: boolean;
  remainingM: number;
  /** Null on a route without altitudes. */
  remainingAscentM: number | null;
  /** Null until the rider has a pace. */
  remainingTimeS: number | null;
  nextWaypoint: { name: string; distanceM: number } | null;
  /** The climb that the rider is on. */
  climb: { distanceToTopM: number; heightToTopM: number } | null;
}
