import type { Lines, Position } from '../geo/position';

export interface RoutePoint extends Position {
  altM: number | null;
  /** From the start of the route, measured before decimation. */
  distanceM: number;
}

export interface Waypoint extends Position {
  name: string;
}

export interface Climb {
  /** From the start of the route to the foot. */
  startM: number;
  lengthM: number;
  heightM: number;
  avgGradePercent: number;
}

export interface PlannedRoute {
  id: string;
  name: string;
  distanceM: number;
  importedAt: string;
  lines: Lines<RoutePoint>;
  waypoints: Waypoint[];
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
