import type { SensorValues } from '../ride/log';
import type { Totals } from '../ride/totals';
import { energyOfWorkKcal } from './energy';

/** Distance and moving time over an interval of ride time that contains no pause. */
export interface Movement {
  startMs: number;
  endMs: number;
  distanceM: number;
  movingMs: number;
}

/** The state of one quantity's time-weighted mean and maximum. */
interface Statistic {
  weightedSum: number;
  durationMs: number;
  max: number | null;
}

function createStatistic(): Statistic {
  return { weightedSum: 0, durationMs: 0, max: null };
}

function getMean({ weightedSum, durationMs, max }: Statistic): number | null {
  return durationMs > 0 ? weightedSum / durationMs : max;
}

/** The running totals of the whole ride or of one segment. */
export class Accumulator {
  distanceM = 0;
  private movingMs = 0;
  /** Covers only the time without a power meter. */
  private estimatedEnergyKcal = 0;
  private maxSpeedMps = 0;
  private ascentM = 0;
  private descentM = 0;
  private maxElevM: number | null = null;
  private minElevM: number | null = null;
  private readonly hr = createStatistic();
  private readonly cadence = createStatistic();
  private readonly power = createStatistic();
  private readonly rollingPowerToTheFourth = createStatistic();

  addMovement({ distanceM, movingMs }: Movement, energyKcal: number, fraction: number): void {
    this.distanceM += distanceM * fraction;
    this.movingMs += movingMs * fraction;
    this.estimatedEnergyKcal += energyKcal * fraction;
  }

  /** Adds values that were constant for `durationMs` to the means. */
  integrateSensorValues(
    values: SensorValues,
    rollingPowerW: number | null,
    durationMs: number,
  ): void {
    const { hr, cadenceRpm, powerW } = values;
    if (hr !== null) {
      this.hr.weightedSum += hr * durationMs;
      this.hr.durationMs += durationMs;
    }
    // Average cadence excludes coasting and average power includes it, as on head units.
    if (cadenceRpm !== null && cadenceRpm > 0) {
      this.cadence.weightedSum += cadenceRpm * durationMs;
      this.cadence.durationMs += durationMs;
    }
    if (powerW !== null) {
      this.power.weightedSum += powerW * durationMs;
      this.power.durationMs += durationMs;
    }
    if (rollingPowerW !== null) {
      const squaredPower = rollingPowerW * rollingPowerW;
      this.rollingPowerToTheFourth.weightedSum += squaredPower * squaredPower * durationMs;
      this.rollingPowerToTheFourth.durationMs += durationMs;
    }
  }

  updateSensorMaxima({ hr, cadenceRpm, powerW }: SensorValues): void {
    if (hr !== null && hr >= (this.hr.max ?? 0)) this.hr.max = hr;
    if (cadenceRpm !== null && cadenceRpm >= (this.cadence.max ?? 0)) this.cadence.max = cadenceRpm;
    if (powerW !== null && powerW >= (this.power.max ?? 0)) this.power.max = powerW;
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
    const meanFourthPower = getMean(this.rollingPowerToTheFourth);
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
      avgHr: getMean(this.hr),
      maxHr: this.hr.max,
      avgCadenceRpm: getMean(this.cadence),
      maxCadenceRpm: this.cadence.max,
      avgPowerW: getMean(this.power),
      maxPowerW: this.power.max,
      normalizedPowerW: meanFourthPower === null ? null : meanFourthPower ** 0.25,
      workKj: this.power.max === null ? null : this.power.weightedSum / 1e6,
      energyKcal: this.estimatedEnergyKcal + energyOfWorkKcal(this.power.weightedSum / 1000),
    };
  }
}
