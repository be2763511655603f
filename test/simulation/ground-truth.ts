import { HOME } from '@dev/recording/course';
import { clamp } from '@/core/math';
import type { Scenario } from './scenario';

const ACCELERATION_MPS2 = 1.5;
const HILL_WAVELENGTH_M = 1200;
const STOPPED_BELOW_MPS = 0.8;

export interface RiderState {
  timeS: number;
  distanceM: number;
  speedMps: number;
  altM: number;
}

export const INITIAL_RIDER_STATE: RiderState = {
  timeS: 0,
  distanceM: 0,
  speedMps: 0,
  altM: HOME.altM,
};

/** One second further along a straight road over sinusoidal hills. */
export function advanceRider(previous: RiderState, scenario: Scenario): RiderState {
  const timeS = previous.timeS + 1;
  const isStopping =
    timeS >= scenario.stopStartS && timeS < scenario.stopStartS + scenario.stopDurationS;
  const targetMps = isStopping ? 0 : scenario.meanSpeedMps + 2 * Math.sin(timeS / 25);
  const speedMps = clamp(
    targetMps,
    previous.speedMps - ACCELERATION_MPS2,
    previous.speedMps + ACCELERATION_MPS2,
  );
  const distanceM = previous.distanceM + speedMps;
  const altM =
    HOME.altM + scenario.hillHeightM * Math.sin((Math.PI * distanceM) / HILL_WAVELENGTH_M) ** 2;
  return { timeS, distanceM, speedMps, altM };
}

/** The rider's state at each second from Start or Resume to the next Pause, kill or Finish. */
export type RecordedInterval = (RiderState & { hasFix: boolean })[];

/**
 * The totals of the generated ride, computed without the app's code. Without a fix the app cannot
 * know whether the rider moved, so moving time and ascent are ranges.
 */
export function computeExpectedTotals(intervals: RecordedInterval[]) {
  const seconds = intervals.flatMap((interval) => interval.slice(1));
  const locatedIntervals = intervals.map(trimToFixes);
  return {
    timerTimeS: seconds.length,
    distanceM: sumIncreases(locatedIntervals, 'distanceM'),
    minAscentM: sumIncreases(locatedIntervals, 'altM'),
    maxAscentM: sumIncreases(intervals, 'altM'),
    minMovingTimeS: seconds.filter((state) => isMoving(state) && state.hasFix).length,
    maxMovingTimeS: seconds.filter((state) => isMoving(state) || !state.hasFix).length,
    maxSpeedMps: Math.max(...intervals.flat().map(({ speedMps }) => speedMps)),
  };
}

function isMoving({ speedMps }: RiderState) {
  return speedMps >= STOPPED_BELOW_MPS;
}

/** From the first fix to the last. */
function trimToFixes(interval: RecordedInterval) {
  const firstIndex = interval.findIndex(({ hasFix }) => hasFix);
  const lastIndex = interval.findLastIndex(({ hasFix }) => hasFix);
  return interval.slice(firstIndex, lastIndex + 1);
}

function sumIncreases(intervals: RecordedInterval[], key: 'distanceM' | 'altM') {
  let sumM = 0;
  for (const interval of intervals) {
    for (let index = 1; index < interval.length; index++) {
      sumM += Math.max(0, interval[index]![key] - interval[index - 1]![key]);
    }
  }
  return sumM;
}
