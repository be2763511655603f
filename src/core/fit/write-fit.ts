import type { Pause, Ride, RideResult, TrackPoint } from '../ride/ride';
import type { SegmentTotals } from '../ride/totals';
import { createFitEncoder } from './encoder';
import {
  ACTIVITY_FILE,
  activityProfile,
  CYCLING,
  DEVELOPMENT_MANUFACTURER,
  EVENT,
  EVENT_TYPE,
  LAP_TRIGGER,
  MANUAL_ACTIVITY,
} from './profile';

/** A ride as a FIT activity file, in pieces. The work for each piece of `track` is done at once. */
export async function* writeFit(
  {
    ride,
    totals,
    segments,
    pauses,
  }: RideResult & { ride: Pick<Ride, 'startedAt' | 'utcOffsetMin'> },
  track: AsyncIterable<TrackPoint[]>,
): AsyncIterable<Uint8Array> {
  const profile = activityProfile(Date.parse(ride.startedAt));
  const endMs = Math.round(totals.elapsedTimeS * 1000);
  const { write, finish } = createFitEncoder();

  // What stands between records, each after the records up to its `afterMs`. The next is last.
  const marks = [
    ...timerEvents(pauses, endMs).map((event) => ({
      afterMs: event.afterMs,
      write: () => write(profile.event, [event]),
    })),
    ...segments.map((segment, index) => ({
      afterMs: segment.endMs,
      write: () => write(profile.lap, [lapOf(segment, segments[index + 1])]),
    })),
  ]
    .sort((a, b) => a.afterMs - b.afterMs)
    .reverse();

  write(profile.fileId, [
    { type: ACTIVITY_FILE, manufacturer: DEVELOPMENT_MANUFACTURER, product: 1, createdMs: 0 },
  ]);
  for await (const points of track) {
    for (let from = 0, to = 0; from < points.length; from = to) {
      const untilMs = marks.at(-1)?.afterMs ?? Infinity;
      while (to < points.length && points[to]!.tMs <= untilMs) to++;
      if (to > from) write(profile.record, points.slice(from, to));
      else marks.pop()!.write();
    }
  }
  while (marks.length > 0) marks.pop()!.write();

  const whole = { ...totals, startMs: 0, endMs, eventType: EVENT_TYPE.stop, sport: CYCLING };
  write(profile.session, [
    { ...whole, event: EVENT.session, index: 0, firstLap: 0, lapCount: segments.length },
  ]);
  const localEndMs = endMs + ride.utcOffsetMin * 60_000;
  write(profile.activity, [
    { ...whole, event: EVENT.activity, type: MANUAL_ACTIVITY, sessionCount: 1, localEndMs },
  ]);
  yield* finish();
}

/** A start and a stop around each stretch. A ride finished during a pause does not start again. */
function timerEvents(pauses: Pause[], endMs: number) {
  const timer = (eventType: number, tMs: number, afterMs = tMs) => ({
    event: EVENT.timer,
    eventType,
    tMs,
    afterMs,
  });
  const events = [timer(EVENT_TYPE.start, 0, -1)];
  for (const pause of pauses) {
    events.push(timer(EVENT_TYPE.stopAll, pause.startMs));
    if (pause.endMs >= endMs) return events;
    events.push(timer(EVENT_TYPE.start, pause.endMs, Math.max(pause.startMs, pause.endMs - 1)));
  }
  return [...events, timer(EVENT_TYPE.stopAll, endMs)];
}

/** A segment knows what began it, and a FIT lap says what ended it. */
function lapOf(segment: SegmentTotals, next: SegmentTotals | undefined) {
  return {
    ...segment,
    event: EVENT.lap,
    eventType: EVENT_TYPE.stop,
    sport: CYCLING,
    endedBy: LAP_TRIGGER[next && next.trigger !== 'start' ? next.trigger : 'sessionEnd'],
  };
}
