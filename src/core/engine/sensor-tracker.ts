import type { RideSettings, Sample, SensorValues } from '../ride/log';
import {
  HR_ZONE_STARTS_PERCENT,
  hrZone,
  POWER_ZONE_STARTS_PERCENT,
  powerZone,
} from '../ride/zones';
import type { Accumulator } from './accumulator';
import { SlidingWindow } from './sliding-window';
import { SENSOR_TIMEOUT_MS } from './thresholds';

/** Normalized power is defined on a 30-second rolling mean. */
const POWER_WINDOW_MS = 30_000;

/** Heart rate, cadence and power. Each value is held until the next reading or its expiry. */
export class SensorTracker implements SensorValues {
  hr: number | null = null;
  cadenceRpm: number | null = null;
  powerW: number | null = null;
  readonly hrZoneTimesMs = [0, ...HR_ZONE_STARTS_PERCENT.map(() => 0)];
  readonly powerZoneTimesMs = [0, ...POWER_ZONE_STARTS_PERCENT.map(() => 0)];
  private hrExpiryMs = Infinity;
  private cadenceExpiryMs = Infinity;
  private powerExpiryMs = Infinity;
  /** Timer time with a power value. */
  private powerTimeMs = 0;
  /** The part of `powerTimeMs` since the last pause or dropout. */
  private contiguousPowerTimeMs = 0;
  private workMillijoules = 0;
  private readonly workByPowerTime = new SlidingWindow(POWER_WINDOW_MS);

  constructor() {
    this.workByPowerTime.addPoint(0, 0);
  }

  addSample({ tMs, hr, cadenceRpm, powerW }: Sample): void {
    if (hr !== null && hr > 0) {
      this.hr = hr;
      this.hrExpiryMs = tMs + SENSOR_TIMEOUT_MS;
    }
    if (cadenceRpm !== null) {
      this.cadenceRpm = cadenceRpm;
      this.cadenceExpiryMs = tMs + SENSOR_TIMEOUT_MS;
    }
    if (powerW !== null) {
      // A power meter reports back-pedalling as negative power.
      this.powerW = powerW < 0 ? 0 : powerW;
      this.powerExpiryMs = tMs + SENSOR_TIMEOUT_MS;
    }
  }

  getNextExpiryMs(): number {
    return Math.min(this.hrExpiryMs, this.cadenceExpiryMs, this.powerExpiryMs);
  }

  expireValues(nowMs: number): void {
    if (nowMs >= this.hrExpiryMs) {
      this.hr = null;
      this.hrExpiryMs = Infinity;
    }
    if (nowMs >= this.cadenceExpiryMs) {
      this.cadenceRpm = null;
      this.cadenceExpiryMs = Infinity;
    }
    if (nowMs >= this.powerExpiryMs) {
      this.powerW = null;
      this.powerExpiryMs = Infinity;
      this.resetMeanPower();
    }
  }

  resetMeanPower(): void {
    this.contiguousPowerTimeMs = 0;
  }

  /** Integrates the current values over `durationMs` of timer time. */
  integrateValues(
    durationMs: number,
    settings: RideSettings,
    ride: Accumulator,
    segment: Accumulator,
  ): void {
    const { hr, powerW } = this;
    const rollingPowerW = powerW === null ? null : this.addWork(powerW, durationMs);
    ride.integrateSensorValues(this, rollingPowerW, durationMs);
    segment.integrateSensorValues(this, rollingPowerW, durationMs);
    if (hr !== null) this.hrZoneTimesMs[hrZone(hr, settings.hrMax) - 1]! += durationMs;
    if (powerW === null) return;
    this.powerZoneTimesMs[powerZone(powerW, settings.thresholdPowerW) - 1]! += durationMs;
  }

  /** The mean over `windowS`, at most 30, with the current value as its last second. */
  getMeanPowerW(windowS: number): number | null {
    if (this.powerW === null) return null;
    const earlierMs = Math.min((windowS - 1) * 1000, this.contiguousPowerTimeMs);
    return (this.workByPowerTime.getChange(earlierMs) + this.powerW * 1000) / (earlierMs + 1000);
  }

  /** Returns the mean power over `POWER_WINDOW_MS`, or null until that window is full. */
  private addWork(powerW: number, durationMs: number): number | null {
    this.powerTimeMs += durationMs;
    this.contiguousPowerTimeMs += durationMs;
    this.workMillijoules += powerW * durationMs;
    this.workByPowerTime.addPoint(this.powerTimeMs, this.workMillijoules);
    if (this.powerTimeMs < POWER_WINDOW_MS) return null;
    return this.workByPowerTime.getChange(POWER_WINDOW_MS) / POWER_WINDOW_MS;
  }
}
