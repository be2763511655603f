import type { RideSettings, Sample, SensorValues } from '../ride/log';
import {
  HR_ZONE_STARTS_PERCENT,
  hrZone,
  POWER_ZONE_STARTS_PERCENT,
  powerZone,
} from '../ride/zones';
import { energyOfWorkKcal } from './energy';
import type { Tally } from './tally';
import { TrailingRate } from './trailing-rate';

/** How long a reading stands when no other follows it. */
export const READING_LIFE_MS = 10_000;

/** Normalized power is defined on a 30-second mean. */
const POWER_SMOOTHING_MS = 30_000;

/** Heart rate, cadence and power: each holds its value until the next reading, or it expires. */
export class Effort implements SensorValues {
  hr: number | null = null;
  cadenceRpm: number | null = null;
  powerW: number | null = null;
  readonly hrZoneTimesMs = [0, ...HR_ZONE_STARTS_PERCENT.map(() => 0)];
  readonly powerZoneTimesMs = [0, ...POWER_ZONE_STARTS_PERCENT.map(() => 0)];
  private hrExpiresMs = Infinity;
  private cadenceExpiresMs = Infinity;
  private powerExpiresMs = Infinity;
  private meteredMs = 0;
  private workMilliJ = 0;
  private readonly recentWork = new TrailingRate(POWER_SMOOTHING_MS);

  constructor() {
    this.recentWork.mark(0, 0);
  }

  read({ tMs, hr, cadenceRpm, powerW }: Sample): void {
    if (hr !== null && hr > 0) {
      this.hr = hr;
      this.hrExpiresMs = tMs + READING_LIFE_MS;
    }
    if (cadenceRpm !== null) {
      this.cadenceRpm = cadenceRpm;
      this.cadenceExpiresMs = tMs + READING_LIFE_MS;
    }
    if (powerW !== null) {
      this.powerW = powerW;
      this.powerExpiresMs = tMs + READING_LIFE_MS;
    }
  }

  nextExpiryMs(): number {
    return Math.min(this.hrExpiresMs, this.cadenceExpiresMs, this.powerExpiresMs);
  }

  expire(nowMs: number): void {
    if (nowMs >= this.hrExpiresMs) {
      this.hr = null;
      this.hrExpiresMs = Infinity;
    }
    if (nowMs >= this.cadenceExpiresMs) {
      this.cadenceRpm = null;
      this.cadenceExpiresMs = Infinity;
    }
    if (nowMs >= this.powerExpiresMs) {
      this.powerW = null;
      this.powerExpiresMs = Infinity;
    }
  }

  /** Counts a span of timer time in which no value changed. */
  hold(durationMs: number, settings: RideSettings, ride: Tally, segment: Tally): void {
    const { hr, powerW, recentWork } = this;
    ride.addSensors(this, durationMs);
    segment.addSensors(this, durationMs);
    if (hr !== null) this.hrZoneTimesMs[hrZone(hr, settings.hrMax) - 1]! += durationMs;
    if (powerW === null) return;

    this.powerZoneTimesMs[powerZone(powerW, settings.thresholdPowerW) - 1]! += durationMs;
    const energyKcal = energyOfWorkKcal((powerW * durationMs) / 1000);
    ride.energyKcal += energyKcal;
    segment.energyKcal += energyKcal;
    this.meteredMs += durationMs;
    this.workMilliJ += powerW * durationMs;
    recentWork.mark(this.meteredMs, this.workMilliJ);
    if (this.meteredMs < POWER_SMOOTHING_MS) return;

    const smoothedW = recentWork.rate()!;
    ride.addSmoothedPower(smoothedW, durationMs);
    segment.addSmoothedPower(smoothedW, durationMs);
  }

  /** The mean over the last 30 s or less, counting the latest reading as its last second. */
  recentPowerW(spanS: number): number | null {
    if (this.powerW === null) return null;
    const earlierS = Math.min(spanS - 1, this.meteredMs / 1000);
    const earlierW = this.recentWork.rate(earlierS * 1000) ?? 0;
    return (earlierW * earlierS + this.powerW) / (earlierS + 1);
  }
}
