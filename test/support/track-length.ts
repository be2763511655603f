import { distanceBetweenM, type Position } from '@/core/geo/position';
import type { TrackPoint } from '@/core/ride/ride';

/** The length that another service measures from the track's positions, excluding pauses. */
export function measureTrackLengthM(points: TrackPoint[]): number {
  let lengthM = 0;
  let previous: (Position & { stretch: number }) | null = null;
  for (const { lat, lon, stretch } of points) {
    if (lat === null || lon === null) continue;
    if (previous && previous.stretch === stretch)
      lengthM += distanceBetweenM(previous, { lat, lon });
    previous = { lat, lon, stretch };
  }
  return lengthM;
}
