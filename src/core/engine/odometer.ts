import type { Sample } from '../ride/log';
import type { Movement } from './accumulator';
import type { ProjectedFixListener } from './chord';
import { GpsOdometer } from './gps-odometer';
import type { AcceptedFix } from './outlier-filter';
import { MIN_MOVING_SPEED_MPS, SPEED_WINDOW_MS } from './thresholds';
import { WheelOdometer } from './wheel-odometer';

/** Few tunnels take longer. A rider without fixes for this long has probably gone indoors. */
const TUNNEL_TIMEOUT_MS = 300_000;

/** Whether the position is changing. It is never `moving` on a trainer, and `unknown` without fixes. */
export type TravelState = 'moving' | 'stopped' | 'unknown';

/**
 * Distance, speed and moving time between two pauses. A rotating wheel has priority over GPS, and
 * each source counts only what the other has not.
 */
export class Odometer {
  /** Null until a fix is accepted. */
  gps: GpsOdometer | null = null;
  travelState: TravelState = 'unknown';
  private readonly wheel: WheelOdometer;
  private countedUntilMs: number;
  private hasNewFix = false;
  private newGpsMovement: Movement | null = null;
  /** Wheel distance that the next GPS movement will also contain. */
  private overlapM = 0;
  /** GPS movement since the last wheel rotation. It is counted if the wheel times out. */
  private fallback: Movement | null = null;

  constructor(
    startMs: number,
    private readonly onProjectedFix: ProjectedFixListener,
  ) {
    this.wheel = new WheelOdometer(startMs);
    this.countedUntilMs = startMs;
  }

  /** Returns whether the position changed. The next `addSample` call counts the movement. */
  addFix(accepted: AcceptedFix): boolean {
    const movement = this.gps?.addFix(accepted);
    this.gps ??= new GpsOdometer(accepted, this.onProjectedFix);
    this.hasNewFix = true;
    if (!movement) return false;
    this.newGpsMovement = joinMovements(this.newGpsMovement, movement);
    return true;
  }

  addSample({ tMs, wheelM, wheelSpeedMps }: Sample): Movement | null {
    const { newGpsMovement: gpsMovement, hasNewFix } = this;
    this.newGpsMovement = null;
    this.hasNewFix = false;
    const wasWheelActive = this.isWheelActive(tMs);
    this.gps?.chord.closeIfExpired(tMs);
    this.travelState = gpsMovement ? 'moving' : this.inferTravelState(tMs);
    if (gpsMovement) {
      gpsMovement.distanceM = Math.max(0, gpsMovement.distanceM - this.overlapM);
      this.fallback = joinMovements(this.fallback, gpsMovement);
    }
    if (hasNewFix) this.overlapM = 0;

    const wheelMovement =
      wheelM === null ? null : this.wheel.addReading(tMs, wheelM, wheelSpeedMps);
    // The interval of the first reading after a dropout is unknown, so GPS measures that sample.
    if (gpsMovement && !wasWheelActive) return this.takeFallback();
    if (!wheelMovement) return null;

    if (!hasNewFix) this.overlapM += wheelMovement.distanceM;
    this.fallback = null;
    this.countedUntilMs = tMs;
    return wheelMovement;
  }

  /** Null when no source has measured a speed within `SPEED_WINDOW_MS`. */
  getSpeedMps(nowMs: number): number | null {
    const { gps, wheel } = this;
    let speedMps: number;
    if (gps && nowMs - gps.latest.tMs <= SPEED_WINDOW_MS && !this.isWheelActive(nowMs)) {
      speedMps = gps.getSpeedMps();
    } else if (nowMs - wheel.lastReadingMs <= SPEED_WINDOW_MS) {
      speedMps = wheel.speedMps;
    } else {
      return null;
    }
    return speedMps < MIN_MOVING_SPEED_MPS ? 0 : speedMps;
  }

  /** The speed measured at `nowMs` that can count as a maximum, or 0. */
  getCorroboratedSpeedMps(nowMs: number): number {
    const { gps, wheel } = this;
    if (this.isWheelActive(nowMs)) {
      return wheel.lastReadingMs === nowMs && wheel.speedMps >= MIN_MOVING_SPEED_MPS
        ? wheel.speedMps
        : 0;
    }
    return gps?.latest.tMs === nowMs && gps.isMoving ? gps.speedometer.corroboratedSpeedMps : 0;
  }

  private inferTravelState(nowMs: number): TravelState {
    const { gps } = this;
    if (!gps) return 'unknown';
    const fixAgeMs = nowMs - gps.latest.tMs;
    if (gps.isMoving) return fixAgeMs <= TUNNEL_TIMEOUT_MS ? 'moving' : 'unknown';
    return fixAgeMs <= SPEED_WINDOW_MS ? 'stopped' : 'unknown';
  }

  private isWheelActive(nowMs: number): boolean {
    return nowMs - this.wheel.lastRotationMs <= SPEED_WINDOW_MS;
  }

  private takeFallback(): Movement {
    const movement = this.fallback!;
    movement.startMs = Math.max(movement.startMs, this.countedUntilMs);
    movement.endMs = Math.max(movement.endMs, this.countedUntilMs);
    movement.movingMs = Math.min(movement.movingMs, movement.endMs - movement.startMs);
    this.wheel.excludeMovement(movement);
    this.fallback = null;
    this.countedUntilMs = movement.endMs;
    return movement;
  }
}

function joinMovements(first: Movement | null, second: Movement): Movement {
  if (!first) return second;
  return {
    startMs: first.startMs,
    endMs: second.endMs,
    distanceM: first.distanceM + second.distanceM,
    movingMs: first.movingMs + second.movingMs,
  };
}
