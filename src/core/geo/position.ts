import { getDistance } from 'geolib';

export interface Position {
  lat: number;
  lon: number;
}

/** Separate lines: nothing is drawn or counted between one and the next. */
export type Lines<P extends Position = Position> = readonly (readonly P[])[];

const MEAN_EARTH_RADIUS_M = 6_371_000;

/** geolib uses the equatorial radius, which is 0.11% larger than the mean one that planners use. */
const GEOLIB_TO_MEAN_RADIUS = MEAN_EARTH_RADIUS_M / 6_378_137;

export const METRES_PER_DEGREE = (MEAN_EARTH_RADIUS_M * Math.PI) / 180;

// Without an accuracy geolib rounds to whole metres, which loses a tenth of a slow ride.
const UNROUNDED = 0;

export function distanceBetweenM(from: Position, to: Position): number {
  return getDistance(from, to, UNROUNDED) * GEOLIB_TO_MEAN_RADIUS;
}

/** Degrees east from one longitude to another, the short way round the date line. */
export function degreesEast(fromLon: number, toLon: number): number {
  const degrees = toLon - fromLon;
  return degrees > 180 ? degrees - 360 : degrees < -180 ? degrees + 360 : degrees;
}

export function countPoints(lines: Lines): number {
  return lines.reduce((count, line) => count + line.length, 0);
}
