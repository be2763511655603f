import type { FinishedRide, TrackPoint } from '../ride/ride';
import {
  QUANTITIES,
  type Interval,
  type Quantity,
  type SyncMetadata,
  type Workout,
  type WorkoutBatch,
  type WorkoutEvent,
  type WorkoutLocation,
  type WorkoutPart,
  type WorkoutSample,
} from './workout';

// About as often as Apple's own workouts store a sample.
const SLICE_MS = 10_000;
// Health hides an altitude that has no accuracy. This is a typical one for GPS.
const ALTITUDE_ACCURACY_M = 5;
const UNKNOWN = -1;

/** One try at saving a ride. A later try has a higher `version`, and replaces what this one saved. */
export interface WorkoutSource {
  finished: FinishedRide;
  version: number;
  allowed: ReadonlySet<WorkoutPart>;
}

export function buildWorkout(source: WorkoutSource): Workout {
  const { totals, pauses, segments, lines } = source.finished;
  const endMs = durationMsOf(source.finished);
  const events: WorkoutEvent[] = [];
  for (const pause of pauses) {
    events.push({ type: 'pause', startMs: pause.startMs, endMs: pause.startMs });
    events.push({ type: 'resume', startMs: pause.endMs, endMs: pause.endMs });
  }
  if (segments.length > 1) {
    for (const { startMs, endMs } of segments) {
      // HealthKit rejects an invalid event with an Objective-C exception, which Swift cannot catch.
      if (endMs > startMs) events.push({ type: 'segment', startMs, endMs });
    }
  }
  return {
    ...dated(source, { startMs: 0, endMs }),
    indoor: lines.every((line) => line.length < 2),
    ascentM: totals.ascentM,
    events: events
      .filter(({ startMs }) => startMs < endMs)
      .sort((a, b) => a.startMs - b.startMs)
      .map((event) => ({ type: event.type, ...dated(source, event) })),
    metadata: syncMetadata(source, 'workout'),
    routeMetadata: syncMetadata(source, 'route'),
  };
}

/** The samples and route, a batch for each piece of the track. Samples add up to the totals. */
export async function* buildBatches(
  source: WorkoutSource,
  track: AsyncIterable<TrackPoint[]>,
): AsyncGenerator<WorkoutBatch> {
  const { totals } = source.finished;
  const slices = timerSlices(source.finished);
  let sliceIndex = 0;
  let countedM = 0;
  let reachedM = 0;
  let heartRates: number[] = [];
  let samples: WorkoutSample[] = [];

  function add(quantity: Quantity, value: number, slice: Interval) {
    if (!(value > 0) || !source.allowed.has(quantity)) return;
    const metadata = syncMetadata(source, `${quantity}/${sliceIndex}`);
    samples.push({ ...QUANTITIES[quantity], ...dated(source, slice), value, metadata });
  }

  function closeSlice() {
    const slice = slices[sliceIndex]!;
    const shareOfRide = (slice.endMs - slice.startMs) / (totals.timerTimeS * 1000);
    add('distance', reachedM - countedM, slice);
    add('energy', totals.energyKcal * shareOfRide, slice);
    add('heartRate', Math.round(heartRates.reduce((a, b) => a + b, 0) / heartRates.length), slice);
    countedM = reachedM;
    heartRates = [];
    sliceIndex++;
  }

  for await (const points of track) {
    for (const { tMs, distanceM, hr } of points) {
      while (sliceIndex < slices.length - 1 && tMs > slices[sliceIndex]!.endMs) closeSlice();
      reachedM = distanceM;
      if (hr !== null) heartRates.push(hr);
    }
    yield { samples, locations: source.allowed.has('route') ? locationsOf(source, points) : [] };
    samples = [];
  }
  reachedM = totals.distanceM;
  while (sliceIndex < slices.length) closeSlice();
  yield { samples, locations: [] };
}

/** Cuts the time between pauses into slices: Health leaves out what a sample spans of a pause. */
function timerSlices(finished: FinishedRide): Interval[] {
  const rideEndMs = durationMsOf(finished);
  const slices: Interval[] = [];
  let startMs = 0;
  for (const pause of [...finished.pauses, { startMs: rideEndMs, endMs: rideEndMs }]) {
    for (; startMs < pause.startMs; startMs += SLICE_MS) {
      slices.push({ startMs, endMs: Math.min(startMs + SLICE_MS, pause.startMs) });
    }
    startMs = pause.endMs;
  }
  return slices;
}

function locationsOf({ finished }: WorkoutSource, points: TrackPoint[]): WorkoutLocation[] {
  const startedAtMs = Date.parse(finished.ride.startedAt);
  return points.flatMap(({ tMs, lat, lon, altM, speedMps, hAccM }) =>
    lat === null || lon === null || hAccM === null
      ? []
      : {
          timeMs: startedAtMs + tMs,
          lat,
          lon,
          hAccM,
          altM: altM ?? 0,
          vAccM: altM === null ? UNKNOWN : ALTITUDE_ACCURACY_M,
          speedMps: speedMps ?? UNKNOWN,
        },
  );
}

function durationMsOf({ totals }: FinishedRide): number {
  return Math.round(totals.elapsedTimeS * 1000);
}

function dated({ finished }: WorkoutSource, { startMs, endMs }: Interval): Interval {
  const startedAtMs = Date.parse(finished.ride.startedAt);
  return { startMs: startedAtMs + startMs, endMs: startedAtMs + endMs };
}

function syncMetadata({ finished, version }: WorkoutSource, part: string): SyncMetadata {
  return { HKSyncIdentifier: `${finished.ride.id}/${part}`, HKSyncVersion: version };
}
