import { degreesEast, type Position } from '../geo/position';
import type { Fix } from '../ride/log';
import type { TimedFix } from './outlier-filter';

/** Limits the curvature that one chord omits, and the fixes buffered for it. */
export const CHORD_TIMEOUT_MS = 10_000;

/** A fix with its position on the chord. */
export interface ProjectedFix extends TimedFix, Position {
  /** The distance along the chord. */
  offsetM: number;
}

export type ProjectedFixListener = (projected: ProjectedFix) => void;

/**
 * The straight line along which distance is being measured. When it closes, its fixes are projected
 * onto it, so that the length of the track equals the measured distance.
 */
export class Chord {
  anchor: Fix;
  /** The fix farthest from `anchor`. */
  end: TimedFix;
  lengthM = 0;
  private pending: ProjectedFix[] = [];

  constructor(
    start: TimedFix,
    private readonly onProjectedFix: ProjectedFixListener,
  ) {
    this.anchor = start.fix;
    this.end = start;
    this.addFix(start, 0);
  }

  /** Returns the length added, which is 0 unless `current` is the new farthest fix. */
  addFix(current: TimedFix, anchorDistanceM: number): number {
    const addedM = Math.max(0, anchorDistanceM - this.lengthM);
    if (addedM > 0) {
      this.end = current;
      this.lengthM = anchorDistanceM;
    }
    const { tMs, fix } = current;
    this.pending.push({ tMs, fix, lat: fix.lat, lon: fix.lon, offsetM: this.lengthM });
    if (this.lengthM === 0) this.close();
    return addedM;
  }

  closeIfExpired(nowMs: number): void {
    const oldest = this.pending[0];
    if (oldest && nowMs - oldest.tMs >= CHORD_TIMEOUT_MS) this.close();
  }

  /** Emits the buffered fixes and starts the next chord at `end`. */
  close(): void {
    for (const projected of this.pending) {
      if (projected.tMs !== this.end.tMs) this.moveOntoChord(projected);
      this.onProjectedFix(projected);
    }
    this.pending = [];
    this.anchor = this.end.fix;
    this.lengthM = 0;
  }

  private moveOntoChord(projected: ProjectedFix): void {
    const { anchor } = this;
    const { lat, lon } = this.end.fix;
    const fraction = projected.offsetM === 0 ? 0 : projected.offsetM / this.lengthM;
    projected.lat = anchor.lat + (lat - anchor.lat) * fraction;
    projected.lon = degreesEast(0, anchor.lon + degreesEast(anchor.lon, lon) * fraction);
  }
}
