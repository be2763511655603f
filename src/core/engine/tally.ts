import type { SensorValues } from '../ride/log';
import type { Totals } from '../ride/totals';

/** The time-weighted mean and the peak of one quantity. */
class Gauge {
  max: number | null = null;
  sum = 0;
  private durationMs = 0;

  add(value: number, durationMs: number): void {
    if (this.max === null || value > this.max) this.max = value;
    this.sum += value * durationMs;
    this.durationMs += durationMs;
  }

  mean(): number | null {
    return this.durationMs > 0 ? this.sum / this.durationMs : this.max;
  }
}

/** Adds up a stretch of riding. The whole ride has one and so has each segment. */
export class Tally {
  distanceM = 0;
  movingMs = 0;
  energyKcal = 0;
  private maxSpeedMps = 0;
  private ascentM = 0;
  private descentM = 0;
  private maxElevM: number | null = null;
  private minElevM: number | null = null;
  private readonly hr = new Gauge();
  private readonly cadence = new Gauge();
  private readonly power = new Gauge();
  private readonly smoothedPowerToTheFourth = new Gauge();

  addSensors({ hr, cadenceRpm, powerW }: SensorValues, durationMs: number): void {
    if (hr !== null) this.hr.add(hr, durationMs);
    // Average cadence leaves out coasting and average power counts it, as on head units.
    if (cadenceRpm !== null) this.cadence.add(cadenceRpm, cadenceRpm > 0 ? durationMs : 0);
    if (powerW !== null) this.power.add(powerW, durationMs);
  }

  addSmoothedPower(powerW: number, durationMs: number): void {
    this.smoothedPowerToTheFourth.add(powerW * powerW * powerW * powerW, durationMs);
  }

  addSpeed(speedMps: number): void {
    if (speedMps > this.maxSpeedMps) this.maxSpeedMps = speedMps;
  }

  addAltitude(altM: number, climbedM: number): void {
    if (this.maxElevM === null || altM > this.maxElevM) this.maxElevM = altM;
    if (this.minElevM === null || altM < this.minElevM) this.minElevM = altM;
    if (climbedM > 0) this.ascentM += climbedM;
    else this.descentM -= climbedM;
  }

  totals(elapsedMs: number, timerMs: number): Totals {
    const avgSpeedMps = this.movingMs > 0 ? (this.distanceM * 1000) / this.movingMs : 0;
    const meanFourthPower = this.smoothedPowerToTheFourth.mean();
    return {
      elapsedTimeS: elapsedMs / 1000,
      timerTimeS: timerMs / 1000,
      movingTimeS: this.movingMs / 1000,
      distanceM: this.distanceM,
      avgSpeedMps,
      maxSpeedMps: this.maxSpeedMps,
      ascentM: this.ascentM,
      descentM: this.descentM,
      maxElevM: this.maxElevM,
      minElevM: this.minElevM,
      avgHr: this.hr.mean(),
      maxHr: this.hr.max,
      avgCadenceRpm: this.cadence.mean(),
      maxCadenceRpm: this.cadence.max,
      avgPowerW: this.power.mean(),
      maxPowerW: this.power.max,
      normalizedPowerW: meanFourthPower === null ? null : meanFourthPower ** 0.25,
      workKj: this.power.max === null ? null : this.power.sum / 1e6,
      energyKcal: this.energyKcal,
    };
  }
}
