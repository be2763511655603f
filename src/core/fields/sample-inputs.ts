import type { SegmentTotals } from '../ride/totals';
import type { FieldInputs } from './inputs';

const RIDE: SegmentTotals = {
  index: 0,
  trigger: 'start',
  startMs: 0,
  endMs: 6_130_000,
  elapsedTimeS: 6130,
  timerTimeS: 5768,
  movingTimeS: 5590,
  distanceM: 42_600,
  avgSpeedMps: 7.62,
  maxSpeedMps: 16.2,
  ascentM: 684,
  descentM: 412,
  maxElevM: 521,
  minElevM: 96,
  avgHr: 138,
  maxHr: 174,
  avgCadenceRpm: 86,
  maxCadenceRpm: 118,
  avgPowerW: 164,
  maxPowerW: 742,
  normalizedPowerW: 181,
  workKj: 946,
  energyKcal: 942,
};

const SEGMENT: SegmentTotals = {
  ...RIDE,
  index: 4,
  elapsedTimeS: 372,
  timerTimeS: 372,
  movingTimeS: 360,
  distanceM: 2600,
  avgSpeedMps: 7.22,
  maxSpeedMps: 10.8,
  ascentM: 58,
  descentM: 9,
  maxElevM: 368,
  minElevM: 317,
  avgHr: 146,
  maxHr: 158,
  avgPowerW: 192,
  maxPowerW: 405,
  normalizedPowerW: 198,
  workKj: 71,
  energyKcal: 71,
};

const PREVIOUS_SEGMENT: SegmentTotals = {
  ...RIDE,
  index: 3,
  elapsedTimeS: 1294,
  timerTimeS: 1294,
  movingTimeS: 1268,
  distanceM: 10_000,
  avgSpeedMps: 7.89,
  maxSpeedMps: 14.1,
  ascentM: 143,
  descentM: 121,
  minElevM: 274,
  workKj: 212,
  energyKcal: 211,
};

/** The middle of an evening ride with every sensor and a route, so that each field has a value. */
export function sampleInputs(
  settings: FieldInputs['settings'],
  uses24HourClock: boolean,
): FieldInputs {
  return {
    settings,
    uses24HourClock,
    live: {
      now: {
        position: null,
        speedMps: 7.9,
        altM: 368,
        gradePercent: 2.4,
        climbRateMps: 0.19,
        hr: 148,
        cadenceRpm: 91,
        powerW: 214,
        power3sW: 208,
        power10sW: 201,
        power30sW: 195,
      },
      ride: RIDE,
      segment: SEGMENT,
      previousSegment: PREVIOUS_SEGMENT,
    },
    guidance: {
      offRoute: false,
      remainingM: 23_400,
      remainingAscentM: 315,
      remainingTimeS: 3060,
      nextWaypoint: { name: '', distanceM: 5200 },
      climb: { distanceToTopM: 1800, heightToTopM: 112 },
    },
    rings: {
      moveKcal: { value: 492, goal: 600 },
      exerciseMin: { value: 20, goal: 30 },
      standHours: { value: 6, goal: 12 },
    },
    nowMs: new Date(2027, 4, 3, 18, 42).getTime(),
    sunsetMs: new Date(2027, 4, 3, 20, 27).getTime(),
    batteryPercent: 76,
  };
}
