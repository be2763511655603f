import type { ProfilePoint, TrackPoint } from '../ride/ride';

/** Slices merge in pairs at this count, so a profile has between half as many and this many. */
const MOST_SLICES = 400;

const SERIES = ['altM', 'speedMps', 'hr', 'cadenceRpm', 'powerW'] as const;

interface Slice {
  points: number;
  timerTimeS: number;
  distanceM: number;
  sums: number[];
  counts: number[];
}

/** Averages a track of any length into a few hundred slices, each placed at its end. */
export function createProfileBuilder() {
  let slices: Slice[] = [];
  let pointsPerSlice = 1;

  function openSlice(): Slice {
    const last = slices[slices.length - 1];
    if (last && last.points < pointsPerSlice) return last;
    if (slices.length === MOST_SLICES) {
      slices = slices.flatMap((slice, i) => (i % 2 === 1 ? [merge(slices[i - 1]!, slice)] : []));
      pointsPerSlice *= 2;
    }
    const zeros = SERIES.map(() => 0);
    const slice = { points: 0, timerTimeS: 0, distanceM: 0, sums: zeros, counts: [...zeros] };
    slices.push(slice);
    return slice;
  }

  return {
    add(point: TrackPoint, timerTimeS: number): void {
      const slice = openSlice();
      slice.points++;
      slice.timerTimeS = timerTimeS;
      slice.distanceM = point.distanceM;
      for (let series = 0; series < SERIES.length; series++) {
        const value = point[SERIES[series]!];
        if (value === null) continue;
        slice.sums[series]! += value;
        slice.counts[series]!++;
      }
    },
    profile: (): ProfilePoint[] => slices.map(meansOf),
  };
}

function merge(first: Slice, second: Slice): Slice {
  return {
    ...second,
    points: first.points + second.points,
    sums: first.sums.map((sum, series) => sum + second.sums[series]!),
    counts: first.counts.map((count, series) => count + second.counts[series]!),
  };
}

function meansOf({ timerTimeS, distanceM, sums, counts }: Slice): ProfilePoint {
  function mean(name: (typeof SERIES)[number]) {
    const series = SERIES.indexOf(name);
    return counts[series] ? sums[series]! / counts[series] : null;
  }
  return {
    timerTimeS,
    distanceM,
    altM: mean('altM'),
    speedMps: mean('speedMps'),
    hr: mean('hr'),
    cadenceRpm: mean('cadenceRpm'),
    powerW: mean('powerW'),
  };
}
