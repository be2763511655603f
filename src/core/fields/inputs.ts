import type { ActivityRings } from '../activity-rings';
import type { LiveRide, SegmentTotals } from '../ride/totals';
import type { Guidance } from '../route/route';
import type { Settings } from '../settings';

/** All that a field can show. What is unknown is null. */
export interface FieldInputs {
  readonly live: LiveRide | null;
  readonly guidance: Guidance | null;
  readonly rings: ActivityRings | null;
  readonly settings: Pick<Settings, 'units' | 'hrMax' | 'weightKg' | 'thresholdPowerW'>;
  readonly uses24HourClock: boolean;
  readonly nowMs: number;
  readonly sunsetMs: number | null;
  readonly batteryPercent: number | null;
}

const NOTHING_YET: SegmentTotals = {
  index: 0,
  trigger: 'start',
  startMs: 0,
  endMs: 0,
  elapsedTimeS: 0,
  timerTimeS: 0,
  movingTimeS: 0,
  distanceM: 0,
  avgSpeedMps: 0,
  maxSpeedMps: 0,
  ascentM: 0,
  descentM: 0,
  maxElevM: null,
  minElevM: null,
  avgHr: null,
  maxHr: null,
  avgCadenceRpm: null,
  maxCadenceRpm: null,
  avgPowerW: null,
  maxPowerW: null,
  normalizedPowerW: null,
  workKj: null,
  energyKcal: 0,
};

/** Before Start, counters stand at zero and nothing has been measured. */
export const UNSTARTED_RIDE: LiveRide = {
  now: {
    position: null,
    speedMps: 0,
    altM: null,
    gradePercent: null,
    climbRateMps: null,
    hr: null,
    cadenceRpm: null,
    powerW: null,
    power3sW: null,
    power10sW: null,
    power30sW: null,
  },
  ride: NOTHING_YET,
  segment: NOTHING_YET,
  previousSegment: null,
};
