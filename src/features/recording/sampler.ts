import { emptySample, type Fix, type Sample } from '@/core/ride/log';
import type { SensorReading } from './recorder';

export const SAMPLE_INTERVAL_MS = 1000;
// Thins a receiver that is faster than 1 Hz, and lets an uneven one through.
const SHORTEST_FIX_INTERVAL_MS = 750;
// After a long sleep, time is made up in longer steps, so that the work stays short.
const MOST_SAMPLES_AT_ONCE = 300;
// A strap that skips a second has not gone, and the watch must not flicker in.
export const STRAP_GAP_MS = 3000;

export interface Reading extends SensorReading {
  watchHr?: number;
  pressureHpa?: number;
}

interface SampleListener {
  onSample(sample: Sample): void;
  /** A fix for a moment that the log has already passed. */
  onLateSample(sample: Sample): void;
}

/** Merges fixes and readings into one sample a second. A fix sets the beat while there are any. */
export function createSampler(startMs: number, { onSample, onLateSample }: SampleListener) {
  const waiting: { tMs: number; reading: Reading }[] = [];
  let reachedMs = startMs;
  let lastSampleMs = -Infinity;
  let lastFixMs = -Infinity;
  let lastStrapMs = -Infinity;

  function emit(tMs: number, fix: Fix | null) {
    const due: Reading[] = [];
    while (waiting[0] && waiting[0].tMs <= tMs) due.push(waiting.shift()!.reading);
    reachedMs = lastSampleMs = tMs;
    onSample({
      kind: 'sample',
      tMs,
      fix,
      pressureHpa: combine(due, 'pressureHpa'),
      hr: combine(due, 'hr') ?? (tMs - lastStrapMs > STRAP_GAP_MS ? combine(due, 'watchHr') : null),
      cadenceRpm: combine(due, 'cadenceRpm'),
      powerW: combine(due, 'powerW'),
      wheelM: combine(due, 'wheelM'),
      wheelSpeedMps: combine(due, 'wheelSpeedMps'),
    });
  }

  /** Gives up on a fix for each second that is over by `untilMs`. */
  function fillUntil(untilMs: number) {
    const intervals = Math.ceil((untilMs - reachedMs) / SAMPLE_INTERVAL_MS / MOST_SAMPLES_AT_ONCE);
    const stepMs = Math.max(1, intervals) * SAMPLE_INTERVAL_MS;
    while (reachedMs + stepMs <= untilMs) emit(reachedMs + stepMs, null);
  }

  return {
    fillUntil,

    nextSampleMs: () => reachedMs + SAMPLE_INTERVAL_MS,

    addReading(tMs: number, reading: Reading) {
      if (reading.hr !== undefined) lastStrapMs = tMs;
      waiting.push({ tMs, reading });
    },

    addFix(tMs: number, fix: Fix) {
      if (tMs < 0 || Math.abs(tMs - lastFixMs) < SHORTEST_FIX_INTERVAL_MS) return;
      if (tMs < reachedMs || tMs === lastSampleMs)
        return onLateSample({ ...emptySample(tMs), fix });
      fillUntil(tMs - SAMPLE_INTERVAL_MS / 2);
      lastFixMs = tMs;
      emit(tMs, fix);
    },

    /** Closes all that came before `tMs`, for an event to follow it in the log. */
    cutAt(tMs: number) {
      if (waiting.length > 0) emit(tMs, null);
      reachedMs = tMs;
    },

    /** One sample for now, with none for the seconds before it. */
    skipTo(tMs: number) {
      if (tMs - reachedMs >= SAMPLE_INTERVAL_MS) emit(tMs, null);
    },
  };
}

/** Distance rolled adds up. All else is averaged. */
function combine(readings: Reading[], key: keyof Reading): number | null {
  let sum = 0;
  let count = 0;
  for (const reading of readings) {
    const value = reading[key];
    if (value === undefined || !Number.isFinite(value)) continue;
    sum += value;
    count++;
  }
  if (count === 0) return null;
  return key === 'wheelM' ? sum : sum / count;
}
