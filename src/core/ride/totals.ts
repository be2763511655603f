import type { Position } from '../geo/position';
import type { SensorValues } from './log';

/** What the engine adds up, for the whole ride or for one segment. */
export interface Totals {
  elapsedTimeS: number;
  /** Elapsed time less pauses. */
  timerTimeS: number;
  movingTimeS: number;
  distanceM: number;
  /** Distance over moving time. */
  avgSpeedMps: number;
  maxSpeedMps: number;
  ascentM: number;
  descentM: number;
  maxElevM: number | null;
  minElevM: number | null;
  avgHr: number | null;
  maxHr: number | null;
  avgCadenceRpm: number | null;
  maxCadenceRpm: number | null;
  avgPowerW: number | null;
  maxPowerW: number | null;
  normalizedPowerW: number | null;
  workKj: number | null;
  energyKcal: number;
}

export type SegmentTrigger = 'start' | 'manual' | 'distance' | 'time';

export interface SegmentTotals extends Totals {
  /** From 0. */
  index: number;
  /** What began this segment. */
  trigger: SegmentTrigger;
  startMs: number;
  endMs: number;
}

/** The values of this moment. */
export interface CurrentValues extends SensorValues {
  position: Position | null;
  speedMps: number | null;
  altM: number | null;
  gradePercent: number | null;
  climbRateMps: number | null;
  power3sW: number | null;
  power10sW: number | null;
  power30sW: number | null;
}

export interface LiveRide {
  now: CurrentValues;
  ride: Totals;
  segment: SegmentTotals;
  previousSegment: SegmentTotals | null;
}

const SHORT_RIDE_M = 100;
const SHORT_RIDE_S = 60;

/** Whether finishing should ask "Discard short ride?". */
export function isShortRide(totals: Pick<Totals, 'distanceM' | 'timerTimeS'>): boolean {
  return totals.distanceM < SHORT_RIDE_M || totals.timerTimeS < SHORT_RIDE_S;
}
