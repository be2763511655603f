import { degreesEast, distanceBetweenM, METRES_PER_DEGREE } from '../geo/position';
import type { Fix } from '../ride/log';
import { MAX_ACCURACY_M, MAX_SPEED_MPS } from './thresholds';

/** Tyre grip limits acceleration to about 1 g, which is this much between fixes at 1 Hz. */
const MAX_VELOCITY_CHANGE_MPS = 10;

/** A multipath error lasts a few seconds. An offset that persists for this long is real. */
export const OUTLIER_TIMEOUT_MS = 10_000;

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

interface Vector {
  east: number;
  north: number;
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
  private readonly velocityMps: Vector = { east: 0, north: 0 };
  /** The previous fix's offset from its predicted position. */
  private residualM: Vector = { east: 0, north: 0 };
  private pending: TimedFix[] = [];

  /** Returns the fixes that are now accepted, oldest first. `tMs` must increase between calls. */
  addFix(current: TimedFix): AcceptedFix[] {
    const { lastAccepted, velocityMps } = this;
    if (!lastAccepted) return this.addInitialFix(current);

    const intervalS = (current.tMs - lastAccepted.tMs) / 1000;
    const displacementM = getDisplacementM(lastAccepted.fix, current.fix);
    const residualM = {
      east: displacementM.east - velocityMps.east * intervalS,
      north: displacementM.north - velocityMps.north * intervalS,
    };
    if (this.pending.length > 0 && !this.continuesPending(current, residualM)) this.pending = [];
    this.residualM = residualM;

    const distanceM = getLength(displacementM);
    const toleranceM = getToleranceM(lastAccepted.fix, current.fix, intervalS);
    // Turning and braking increase the residual, but never the distance.
    const isPlausible =
      distanceM <= MAX_SPEED_MPS * intervalS &&
      (getLength(residualM) <= toleranceM || distanceM <= lastAccepted.stepSpeedMps * intervalS);
    if (isPlausible && this.pending.length === 0) {
      return [this.acceptFix(lastAccepted, current, displacementM)];
    }

    this.pending.push(current);
    const hasTimedOut = current.tMs - this.pending[0]!.tMs >= OUTLIER_TIMEOUT_MS;
    return hasTimedOut ? this.acceptPending(lastAccepted) : [];
  }

  /** The first fix can be a cached one from far away, so it needs a second fix to corroborate it. */
  private addInitialFix(current: TimedFix): AcceptedFix[] {
    const first = this.pending.pop();
    if (first && isReachable(first, current)) {
      return [
        { ...first, stepM: 0, stepSpeedMps: 0, lateralOffsetM: 0 },
        this.acceptFix(first, current),
      ];
    }
    this.pending.push(current);
    return [];
  }

  /** Whether `current` is closer to the track of the pending fixes than to the prediction. */
  private continuesPending(current: TimedFix, residualM: Vector): boolean {
    if (current.tMs - this.pending.at(-1)!.tMs > OUTLIER_TIMEOUT_MS) return false;
    const residualChangeM = {
      east: residualM.east - this.residualM.east,
      north: residualM.north - this.residualM.north,
    };
    return getLength(residualChangeM) < getLength(residualM);
  }

  /** Accepts the oldest pending fix and filters the rest against it. */
  private acceptPending(lastAccepted: TimedFix): AcceptedFix[] {
    const oldest = this.pending.shift()!;
    const successors = this.pending.splice(0);
    const accepted = this.acceptFix(lastAccepted, oldest);
    return [accepted, ...successors.flatMap((successor) => this.addFix(successor))];
  }

  private acceptFix(
    previous: TimedFix,
    { tMs, fix }: TimedFix,
    displacementM = getDisplacementM(previous.fix, fix),
  ): AcceptedFix {
    const intervalS = (tMs - previous.tMs) / 1000;
    const { velocityMps } = this;
    const { east, north } = displacementM;
    const previousSpeedMps = this.lastAccepted?.stepSpeedMps ?? 0;
    const crossProduct = velocityMps.east * north - velocityMps.north * east;
    const lateralOffsetM = previousSpeedMps > 0 ? crossProduct / previousSpeedMps : 0;
    const stepM = getLength(displacementM);
    velocityMps.east = east / intervalS;
    velocityMps.north = north / intervalS;
    this.lastAccepted = { tMs, fix, stepM, stepSpeedMps: stepM / intervalS, lateralOffsetM };
    return this.lastAccepted;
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

function getDisplacementM(from: Fix, to: Fix): Vector {
  const longitudeScale = Math.cos((from.lat * Math.PI) / 180);
  return {
    east: degreesEast(from.lon, to.lon) * METRES_PER_DEGREE * longitudeScale,
    north: (to.lat - from.lat) * METRES_PER_DEGREE,
  };
}

function getLength({ east, north }: Vector): number {
  return Math.sqrt(east * east + north * north);
}
