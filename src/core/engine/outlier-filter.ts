import { degreesEast, distanceBetweenM, METRES_PER_DEGREE } from '../geo/position';
import type { Fix } from '../ride/log';
import { MAX_ACCURACY_M, MAX_SPEED_MPS } from './thresholds';

/** Tyre grip limits acceleration to about 1 g, which is this much between fixes at 1 Hz. */
const MAX_VELOCITY_CHANGE_MPS = 10;

/** A multipath error lasts a few seconds. An offset that persists for this long is real. */
export const OUTLIER_TIMEOUT_MS = 10_000;

const RADIANS_PER_DEGREE = Math.PI / 180;

export interface TimedFix {
  tMs: number;
  fix: Fix;
}

export interface AcceptedFix extends TimedFix {
  /** The distance from the previous accepted fix, or 0 for the first. */
  stepM: number;
  stepSpeedMps: number;
  /** The offset to the left of the previous step's heading. */
  lateralOffsetM: number;
}

export function isValidFix({ lat, lon, hAccM }: Fix): boolean {
  return hAccM >= 0 && hAccM <= MAX_ACCURACY_M && Math.abs(lat) <= 90 && Math.abs(lon) <= 180;
}

/**
 * Checks each fix against a constant-velocity prediction. An implausible fix and its successors are
 * buffered: they are discarded if the track returns to the prediction, and accepted on timeout.
 */
export class OutlierFilter {
  private lastAccepted: AcceptedFix | null = null;
  private velocityEastMps = 0;
  private velocityNorthMps = 0;
  private pending: TimedFix[] = [];
  /** The last pending fix's offset from its predicted position. */
  private residualEastM = 0;
  private residualNorthM = 0;

  constructor(private readonly onAcceptedFix: (accepted: AcceptedFix) => void) {}

  /** `tMs` must increase between calls. */
  addFix(tMs: number, fix: Fix): void {
    if (this.lastAccepted) this.filterFix(tMs, fix, false);
    else this.addInitialFix({ tMs, fix });
  }

  /** The first fix can be a cached one from far away, so it needs a second fix to corroborate it. */
  private addInitialFix(current: TimedFix): void {
    const first = this.pending.pop();
    if (first && isReachable(first, current)) {
      this.acceptFix({ ...first, stepM: 0, stepSpeedMps: 0, lateralOffsetM: 0 });
      this.filterFix(current.tMs, current.fix, true);
    } else {
      this.pending.push(current);
    }
  }

  private filterFix(tMs: number, fix: Fix, isTrusted: boolean): void {
    const { velocityEastMps, velocityNorthMps } = this;
    const { tMs: lastMs, fix: lastFix, stepSpeedMps: lastSpeedMps } = this.lastAccepted!;
    const intervalS = (tMs - lastMs) / 1000;
    const longitudeScale = Math.cos(lastFix.lat * RADIANS_PER_DEGREE);
    const eastM = degreesEast(lastFix.lon, fix.lon) * METRES_PER_DEGREE * longitudeScale;
    const northM = (fix.lat - lastFix.lat) * METRES_PER_DEGREE;
    const stepM = getLength(eastM, northM);
    const stepSpeedMps = stepM / intervalS;

    const residualEastM = eastM - velocityEastMps * intervalS;
    const residualNorthM = northM - velocityNorthMps * intervalS;
    if (this.pending.length > 0 && !this.continuesPending(tMs, residualEastM, residualNorthM)) {
      this.pending = [];
    }
    // Turning and braking increase the residual, but never the speed.
    const isPlausible =
      stepSpeedMps <= MAX_SPEED_MPS &&
      (stepSpeedMps <= lastSpeedMps ||
        getLength(residualEastM, residualNorthM) <= getToleranceM(lastFix, fix, intervalS));

    if (isTrusted || (isPlausible && this.pending.length === 0)) {
      const crossProduct = velocityEastMps * northM - velocityNorthMps * eastM;
      const lateralOffsetM = lastSpeedMps > 0 ? crossProduct / lastSpeedMps : 0;
      this.velocityEastMps = eastM / intervalS;
      this.velocityNorthMps = northM / intervalS;
      this.acceptFix({ tMs, fix, stepM, stepSpeedMps, lateralOffsetM });
    } else {
      this.residualEastM = residualEastM;
      this.residualNorthM = residualNorthM;
      this.pending.push({ tMs, fix });
      if (tMs - this.pending[0]!.tMs >= OUTLIER_TIMEOUT_MS) this.acceptPending();
    }
  }

  /** Whether a fix is closer to the track of the pending fixes than to the prediction. */
  private continuesPending(tMs: number, residualEastM: number, residualNorthM: number): boolean {
    if (tMs - this.pending.at(-1)!.tMs > OUTLIER_TIMEOUT_MS) return false;
    const changeM = getLength(
      residualEastM - this.residualEastM,
      residualNorthM - this.residualNorthM,
    );
    return changeM < getLength(residualEastM, residualNorthM);
  }

  /** Accepts the oldest pending fix and filters the rest against it. */
  private acceptPending(): void {
    this.pending.splice(0).forEach(({ tMs, fix }, index) => this.filterFix(tMs, fix, index === 0));
  }

  private acceptFix(accepted: AcceptedFix): void {
    this.lastAccepted = accepted;
    this.onAcceptedFix(accepted);
  }
}

function isReachable(from: TimedFix, to: TimedFix): boolean {
  const intervalS = (to.tMs - from.tMs) / 1000;
  const expectedM = (to.fix.speedMps ?? MAX_SPEED_MPS) * intervalS;
  const limitM = expectedM + getToleranceM(from.fix, to.fix, intervalS);
  return distanceBetweenM(from.fix, to.fix) <= Math.min(limitM, MAX_SPEED_MPS * intervalS);
}

function getToleranceM(from: Fix, to: Fix, intervalS: number): number {
  return from.hAccM + to.hAccM + MAX_VELOCITY_CHANGE_MPS * intervalS;
}

function getLength(east: number, north: number): number {
  return Math.sqrt(east * east + north * north);
}
