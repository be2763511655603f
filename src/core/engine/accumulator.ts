import type { SensorValues } from '../ride/log';
import type { Totals } from '../ride/totals';

/** Distance and moving time over an interval of ride time that contains no pause. */
export interface Movement {
  startMs: number;
  endMs: number;
  distanceM: number;
  movingMs: number;
}

/** The time-weighted mean and the maximum of one quantity. */
class TimeWeightedStatistic {
  max: number | null = null;
  weightedSum = 0;
  private durationMs = 0;

  addValue(value: number, durationMs: number): void {
    if (this.max === null || value > this.max) this.max = value;
    this.weightedSum += value * durationMs;
    this.durationMs += durationMs;
  }

  getMean(): number | null {
    return this.durationMs > 0 ? this.weightedSum / this.durationMs : this.max;
  }
}

/** The running totals of the whole ride or of one segment. */
export class Accumulator {
  distanceM = 0;
  movingMs = 0;
  energyKcal = 0;
  private maxSpeedMps = 0;
  private ascentM = 0;
  private descentM = 0;
  private maxElevM: number | null = null;
  private minElevM: number | null = null;
  private readonly hr = new TimeWeightedStatistic();
  private readonly cadence = new TimeWeightedStatistic();
  private readonly power = new TimeWeightedStatistic();
  private readonly rollingPowerToTheFourth = new TimeWeightedStatistic();

  addMovement({ distanceM, movingMs }: Movement, energyKcal: number, fraction: number): void {
    this.distanceM += distanceM * fraction;
    this.movingMs += movingMs * fraction;
    this.energyKcal += energyKcal * fraction;
  }

  addSensorValues({ hr, cadenceRpm, powerW }: SensorValues, durationMs: number): void {
    if (hr !== null) this.hr.addValue(hr, durationMs);
    // Average cadence excludes coasting and average power includes it, as on head units.
    if (cadenceRpm !== null) this.cadence.addValue(cadenceRpm, cadenceRpm > 0 ? durationMs : 0);
    if (powerW !== null) this.power.addValue(powerW, durationMs);
  }

  addRollingPower(powerW: number, durationMs: number): void {
    this.rollingPowerToTheFourth.addValue(powerW * powerW * powerW * powerW, durationMs);
  }

  addSpeed(speedMps: number): void {
    if (speedMps > this.maxSpeedMps) this.maxSpeedMps = speedMps;
  }

  addAltitude(altM: number | null, changeM: number): void {
    if (changeM > 0) this.ascentM += changeM;
    else this.descentM -= changeM;
    if (altM === null) return;
    if (this.maxElevM === null || altM > this.maxElevM) this.maxElevM = altM;
    if (this.minElevM === null || altM < this.minElevM) this.minElevM = altM;
  }

  getTotals(elapsedMs: number, timerMs: number): Totals {
    const meanFourthPower = this.rollingPowerToTheFourth.getMean();
    return {
      elapsedTimeS: elapsedMs / 1000,
      timerTimeS: timerMs / 1000,
      movingTimeS: this.movingMs / 1000,
      distanceM: this.distanceM,
      avgSpeedMps: this.movingMs > 0 ? (this.distanceM * 1000) / this.movingMs : 0,
      maxSpeedMps: this.maxSpeedMps,
      ascentM: this.ascentM,
      descentM: this.descentM,
      maxElevM: this.maxElevM,
      minElevM: this.minElevM,
      avgHr: this.hr.getMean(),
      maxHr: this.hr.max,
      avgCadenceRpm: this.cadence.getMean(),
      maxCadenceRpm: this.cadence.max,
      avgPowerW: this.power.getMean(),
      maxPowerW: this.power.max,
      normalizedPowerW: meanFourthPower === null ? null : meanFourthPower ** 0.25,
      workKj: this.power.max === null ? null : this.power.weightedSum / 1e6,
      energyKcal: this.energyKcal,
    };
  }
}
