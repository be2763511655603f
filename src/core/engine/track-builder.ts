import type { TrackPoint } from '../ride/ride';
import { CHORD_TIMEOUT_MS, type ProjectedFix } from './chord';
import { OUTLIER_TIMEOUT_MS } from './outlier-filter';

/** A fix that is not projected within this time was rejected. */
const PROJECTION_TIMEOUT_MS = OUTLIER_TIMEOUT_MS + CHORD_TIMEOUT_MS;

/** Joins each track point with its projected fix, which can arrive some samples later. */
export class TrackBuilder {
  private readonly points: { point: TrackPoint; timerTimeS: number; hasFix: boolean }[] = [];
  private readonly fixes: ProjectedFix[] = [];
  private projectedUntilMs = -Infinity;

  constructor(private readonly onPoint: (point: TrackPoint, timerTimeS: number) => void) {}

  addProjectedFix(projected: ProjectedFix): void {
    this.fixes.push(projected);
    this.projectedUntilMs = projected.tMs;
  }

  /** `point` has no position yet. `hasFix` says whether its sample had a valid fix. */
  addPoint(point: TrackPoint, timerTimeS: number, hasFix: boolean): void {
    this.points.push({ point, timerTimeS, hasFix });
    while (this.points.length > 0 && this.isOldestPointResolved(point.tMs)) this.emitOldestPoint();
  }

  flushPoints(): void {
    while (this.points.length > 0) this.emitOldestPoint();
  }

  private isOldestPointResolved(nowMs: number): boolean {
    const { point, hasFix } = this.points[0]!;
    // Fixes are projected in time order, so a later one resolves all points before it.
    return (
      !hasFix || this.projectedUntilMs >= point.tMs || nowMs - point.tMs > PROJECTION_TIMEOUT_MS
    );
  }

  private emitOldestPoint(): void {
    const { point, timerTimeS } = this.points.shift()!;
    while (this.fixes.length > 0 && this.fixes[0]!.tMs <= point.tMs) {
      const { tMs, fix, lat, lon } = this.fixes.shift()!;
      if (tMs < point.tMs) continue;
      point.lat = lat;
      point.lon = lon;
      point.hAccM = fix.hAccM;
      point.altM ??= fix.altM;
    }
    this.onPoint(point, timerTimeS);
  }
}
