import type { Fix } from '../ride/log';
import { GpsAltitudeFilter } from './gps-altitude-filter';
import { LowPassFilter } from './low-pass-filter';
import type { TimedFix } from './outlier-filter';
import { SENSOR_TIMEOUT_MS } from './thresholds';

/** The cutoff period, 25 s, is longer than a gust and shorter than a hill. */
const PRESSURE_TIME_CONSTANT_S = 4;

/** GPS altitude errors are correlated for about this long, so one such span is one measurement. */
const GPS_CORRELATION_TIME_MS = 60_000;

/** Fixes that are closer together have almost the same error, so they add no information. */
const CALIBRATION_INTERVAL_MS = 5000;

/** Weather changes pressure altitude by about 5 m in an hour. */
const WEATHER_VARIANCE_M2_PER_S = 5 ** 2 / 3600;

/** No satellite is below the horizon, so the vertical error is about twice the horizontal error. */
const VERTICAL_TO_HORIZONTAL_ERROR = 2;

/** Altitude from the barometer's changes and the GPS level, or from GPS alone. */
export class Altimeter {
  altM: number | null = null;
  /** The sum of the filtered changes. Calibration and a change of source do not affect it. */
  relativeAltM: number | null = null;
  private pressureFilter: LowPassFilter | null = null;
  private lastPressureMs = -Infinity;
  private gpsFilter: GpsAltitudeFilter | null = null;
  private lastCalibrationMs = -Infinity;
  /** GPS altitude minus pressure altitude, estimated by a scalar Kalman filter. */
  private offset: { valueM: number; varianceM2: number } | null = null;

  /** After a pause the altitude is unknown, but the barometer's calibration is still valid. */
  resetFilters(): void {
    this.altM = this.relativeAltM = null;
    this.pressureFilter = this.gpsFilter = null;
  }

  addPressure(tMs: number, pressureHpa: number): void {
    const altM = getStandardAltitudeM(pressureHpa);
    const intervalS = (tMs - this.lastPressureMs) / 1000;
    this.lastPressureMs = tMs;
    this.relativeAltM ??= 0;
    if (this.pressureFilter) {
      this.relativeAltM += this.pressureFilter.addInput(altM, intervalS, PRESSURE_TIME_CONSTANT_S);
    } else {
      this.pressureFilter = new LowPassFilter(altM);
      this.gpsFilter = null;
    }
    if (this.offset) this.altM = this.pressureFilter.output + this.offset.valueM;
  }

  addFix({ tMs, fix }: TimedFix, isTravelling: boolean): void {
    if (fix.altM === null) return;
    if (tMs - this.lastPressureMs > SENSOR_TIMEOUT_MS) this.pressureFilter = null;
    if (!this.pressureFilter) {
      this.filterGpsAltitude(tMs, fix.altM, getVerticalAccuracyM(fix), isTravelling);
    } else if (tMs - this.lastCalibrationMs >= CALIBRATION_INTERVAL_MS) {
      const { output } = this.pressureFilter;
      this.altM = output + this.updateOffset(tMs, fix.altM - output, getVerticalAccuracyM(fix));
    }
  }

  private filterGpsAltitude(tMs: number, altM: number, accuracyM: number, isTravelling: boolean) {
    this.relativeAltM ??= 0;
    // Convergence after a cold start is not ascent, so a much better fix restarts the filter.
    if (!this.gpsFilter || accuracyM < this.gpsFilter.initialAccuracyM / 2) {
      this.gpsFilter = new GpsAltitudeFilter(tMs, altM, accuracyM);
    } else if (isTravelling) {
      this.relativeAltM += this.gpsFilter.addAltitude(tMs, altM, accuracyM);
    }
    this.altM = this.gpsFilter.outputM;
  }

  /** Returns the new offset. */
  private updateOffset(tMs: number, measuredM: number, accuracyM: number): number {
    const { offset } = this;
    const intervalS = (tMs - this.lastCalibrationMs) / 1000;
    this.lastCalibrationMs = tMs;
    const measuredVarianceM2 = (accuracyM ** 2 * GPS_CORRELATION_TIME_MS) / CALIBRATION_INTERVAL_MS;
    if (!offset) {
      this.offset = { valueM: measuredM, varianceM2: measuredVarianceM2 };
      return measuredM;
    }
    const priorVarianceM2 = offset.varianceM2 + WEATHER_VARIANCE_M2_PER_S * intervalS;
    const gain = priorVarianceM2 / (priorVarianceM2 + measuredVarianceM2);
    offset.valueM += (measuredM - offset.valueM) * gain;
    offset.varianceM2 = measuredVarianceM2 * gain;
    return offset.valueM;
  }
}

function getVerticalAccuracyM({ vAccM, hAccM }: Fix): number {
  return Math.max(1, vAccM ?? VERTICAL_TO_HORIZONTAL_ERROR * hAccM);
}

/** The International Standard Atmosphere. */
function getStandardAltitudeM(pressureHpa: number): number {
  return 44_330.8 * (1 - (pressureHpa / 1013.25) ** 0.190263);
}
