import type { Movement } from './accumulator';
import { MAX_SPEED_MPS, MIN_MOVING_SPEED_MPS, SPEED_WINDOW_MS } from './thresholds';

/** Distance, speed and moving time from a wheel sensor. */
export class WheelOdometer {
  speedMps = 0;
  lastReadingMs = -Infinity;
  lastRotationMs = -Infinity;
  /** The end of the time that is already counted, by this sensor or by GPS. */
  private countedUntilMs: number;
  private gpsDistanceSinceReadingM = 0;

  constructor(startMs: number) {
    this.countedUntilMs = startMs;
  }

  /** Excludes a movement counted by GPS from the next reading, which can span a dropout. */
  excludeMovement({ endMs, distanceM }: Movement): void {
    this.countedUntilMs = endMs;
    if (endMs > this.lastReadingMs) this.gpsDistanceSinceReadingM += distanceM;
  }

  /** Returns null for a stationary wheel and for an implausible reading. */
  addReading(endMs: number, wheelM: number, reportedSpeedMps: number | null): Movement | null {
    const startMs = this.countedUntilMs;
    const intervalMs = endMs - startMs;
    let distanceM = Math.max(0, wheelM - this.gpsDistanceSinceReadingM);
    // The first reading can include rotations from before Start or Resume.
    if (this.lastReadingMs === -Infinity) {
      distanceM = Math.min(distanceM, ((reportedSpeedMps ?? 0) * intervalMs) / 1000);
    }
    const speedMps = reportedSpeedMps ?? (intervalMs > 0 ? (distanceM * 1000) / intervalMs : 0);
    this.lastReadingMs = this.countedUntilMs = endMs;
    this.gpsDistanceSinceReadingM = 0;

    // Bluetooth can deliver several seconds of packets at once.
    const maxDistanceM = (MAX_SPEED_MPS * Math.max(intervalMs, SPEED_WINDOW_MS)) / 1000;
    if (speedMps > MAX_SPEED_MPS || distanceM > maxDistanceM) return null;

    this.speedMps = speedMps;
    const isMoving = speedMps >= MIN_MOVING_SPEED_MPS;
    if (distanceM === 0 && !isMoving) return null;

    this.lastRotationMs = endMs;
    if (!isMoving) return { startMs, endMs, distanceM, movingMs: 0 };
    // A sensor sleeps during a stop, so a long interval is not all moving time.
    const travelMs = intervalMs > SPEED_WINDOW_MS ? (distanceM / speedMps) * 1000 : intervalMs;
    return { startMs, endMs, distanceM, movingMs: Math.min(intervalMs, travelMs) };
  }
}
