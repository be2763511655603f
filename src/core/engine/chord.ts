import { degreesEast } from '../geo/position';
import type { Fix } from '../ride/log';
import type { TimedFix } from './outlier-filter';

/** Limits the curvature that one chord omits, and the fixes buffered for it. */
export const CHORD_TIMEOUT_MS = 10_000;

export type ProjectedFixListener = (projected: TimedFix) => void;

/**
 * The straight line along which distance is being measured. When it closes, its fixes are projected
 * onto it, so that the length of the track equals the measured distance.
 */
export class Chord {
  anchor: Fix;
  /** The fix farthest from `anchor`. */
  end: TimedFix;
  lengthM = 0;
  private pending: { timedFix: TimedFix; offsetM: number }[] = [];

  constructor(
    start: TimedFix,
    private readonly onProjectedFix: ProjectedFixListener,
  ) {
    this.anchor = start.fix;
    this.end = start;
    onProjectedFix(start);
  }

  /** Returns the length added, which is 0 unless `current` is the new farthest fix. */
  addFix(current: TimedFix, anchorDistanceM: number): number {
    const addedM = Math.max(0, anchorDistanceM - this.lengthM);
    if (addedM > 0) {
      this.end = current;
      this.lengthM = anchorDistanceM;
    }
    this.pending.push({ timedFix: current, offsetM: this.lengthM });
    if (this.lengthM === 0) this.close();
    return addedM;
  }

  closeIfExpired(nowMs: number): void {
    const oldest = this.pending[0];
    if (oldest && nowMs - oldest.timedFix.tMs >= CHORD_TIMEOUT_MS) this.close();
  }

  /** Emits the buffered fixes and starts the next chord at `end`. */
  close(): void {
    for (const { timedFix, offsetM } of this.pending) {
      this.onProjectedFix(timedFix === this.end ? timedFix : this.projectFix(timedFix, offsetM));
    }
    this.pending = [];
    this.anchor = this.end.fix;
    this.lengthM = 0;
  }

  private projectFix({ tMs, fix }: TimedFix, offsetM: number): TimedFix {
    const { anchor, end } = this;
    const fraction = offsetM === 0 ? 0 : offsetM / this.lengthM;
    const lat = anchor.lat + (end.fix.lat - anchor.lat) * fraction;
    const unwrappedLon = anchor.lon + degreesEast(anchor.lon, end.fix.lon) * fraction;
    return { tMs, fix: { ...fix, lat, lon: degreesEast(0, unwrappedLon) } };
  }
}
