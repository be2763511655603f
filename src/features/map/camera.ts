import type { Point } from '@/core/geo/fit-to-box';
import { degreesEast, type Position } from '@/core/geo/position';
import { clamp } from '@/core/math';
import type { Size } from '@/ui/use-size';

/** Looks straight down, with north up. */
export interface Camera extends Position {
  zoom: number;
}

/** MapLibre's world is this many points wide at zoom 0, and doubles with each level. */
const WORLD_PT = 512;
/** Web Mercator uses the equatorial radius. */
const MERCATOR_METRES_PER_DEGREE = 111_319.49;
const MAX_MERCATOR_LAT = 85.05;
const MAX_FITTED_ZOOM = 16;
const RADIANS_PER_DEGREE = Math.PI / 180;

export const pointsPerDegree = (zoom: number) => (WORLD_PT * 2 ** zoom) / 360;

/** A latitude's height on the Mercator map, in degrees of longitude. */
export function northing(lat: number): number {
  const radians = clamp(lat, -MAX_MERCATOR_LAT, MAX_MERCATOR_LAT) * RADIANS_PER_DEGREE;
  return Math.asinh(Math.tan(radians)) / RADIANS_PER_DEGREE;
}

export function latitudeAt(north: number): number {
  return Math.atan(Math.sinh(north * RADIANS_PER_DEGREE)) / RADIANS_PER_DEGREE;
}

export function metresPerPoint({ lat, zoom }: Camera): number {
  return (MERCATOR_METRES_PER_DEGREE * Math.cos(lat * RADIANS_PER_DEGREE)) / pointsPerDegree(zoom);
}

export function toScreen({ lat, lon }: Position, camera: Camera, size: Size): Point {
  const scale = pointsPerDegree(camera.zoom);
  return {
    x: size.width / 2 + degreesEast(camera.lon, lon) * scale,
    y: size.height / 2 - (northing(lat) - northing(camera.lat)) * scale,
  };
}

/** The closest view of all the positions, or null if there are none. */
export function fitCamera(
  positions: readonly Position[],
  size: Size,
  insetPt: number,
): Camera | null {
  const origin = positions[0];
  if (!origin) return null;
  let [west, east, south, north] = [0, 0, origin.lat, origin.lat];
  for (const { lat, lon } of positions) {
    const eastOfOrigin = degreesEast(origin.lon, lon);
    west = Math.min(west, eastOfOrigin);
    east = Math.max(east, eastOfOrigin);
    south = Math.min(south, lat);
    north = Math.max(north, lat);
  }
  const room = (lengthPt: number) => Math.max(lengthPt - 2 * insetPt, 1);
  const scale = Math.min(
    room(size.width) / (east - west),
    room(size.height) / (northing(north) - northing(south)),
  );
  return {
    lat: latitudeAt((northing(south) + northing(north)) / 2),
    lon: degreesEast(0, origin.lon + (west + east) / 2),
    zoom: clamp(Math.log2(scale / pointsPerDegree(0)), 0, MAX_FITTED_ZOOM),
  };
}
