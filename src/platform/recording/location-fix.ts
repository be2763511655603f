import type { LocationObject } from 'expo-location';
import { getGeoidHeightM } from '@/core/geo/geoid';
import type { StampedFix } from '@/features/recording/platform';
import type { PhoneOs } from './gps';

export type FixSource = 'task' | 'preview';

/**
 * Returns null for an invalid fix. For "unknown", iOS reports a negative number and Android 0.
 * The task's altitude is above the ellipsoid, and is converted to sea level. A preview's altitude
 * has a different datum on iOS and is not needed, so it is omitted.
 */
export function toStampedFix(
  { coords, timestamp }: LocationObject,
  os: PhoneOs,
  source: FixSource,
): StampedFix | null {
  const { latitude: lat, longitude: lon, altitude, speed } = coords;
  const hAccM = positive(coords.accuracy);
  const isOnEarth = Math.abs(lat) <= 90 && Math.abs(lon) <= 180;
  if (hAccM === null || !isOnEarth || !Number.isFinite(timestamp)) return null;

  const hasAltitude = os === 'ios' ? (coords.altitudeAccuracy ?? 1) > 0 : altitude !== 0;
  const altM =
    altitude !== null && hasAltitude && source === 'task'
      ? altitude - getGeoidHeightM(lat, lon)
      : null;
  return {
    stampMs: timestamp,
    fix: {
      lat,
      lon,
      altM,
      speedMps: os === 'ios' && speed === 0 ? 0 : positive(speed),
      hAccM,
      vAccM: altM === null ? null : positive(coords.altitudeAccuracy),
    },
  };
}

const positive = (value: number | null) => (value !== null && value > 0 ? value : null);
