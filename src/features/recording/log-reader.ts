import type { LogEntry } from '@/core/ride/log';
import { logFormat } from '@/storage/rides/formats';
import { readRecording } from '@/storage/rides/recordings';
import {
  readLogChunks,
  readNextLateHeartRates,
  type LogChunk,
  type LogSource,
} from '@/storage/rides/ride-log';
import type { Basics } from '../basics';
import { createHeartRateFiller } from './heart-rate-filler';
import { createLogMerger } from './log-merger';
import { ENTRIES_PER_SLICE } from './log-writer';

type Deps = Pick<Basics, 'database' | 'clock'>;

/**
 * All that is stored of a ride before `beforeMs`, as one log in time order with no finish.
 * It comes in slices, with a break for the screen after each.
 */
export async function* readLog(deps: Deps, rideId: string, beforeMs: number) {
  const recording = await deps.database.read((db) => readRecording(db, rideId));
  const lateHrAt = await readLateHeartRates(deps, rideId);
  const slice: LogEntry[] = [];
  const filler = createHeartRateFiller(lateHrAt, (entry) => slice.push(entry));
  const merger = createLogMerger(recording?.importedUntilMs ?? -1, filler.addEntry);

  const waiting: { source: LogSource; entry: LogEntry }[] = [];
  function mergeBefore(tMs: number) {
    const kept = waiting.findIndex(({ entry }) => entry.tMs >= tMs);
    for (const { source, entry } of waiting.splice(0, kept < 0 ? waiting.length : kept)) {
      merger.add(source, entry);
    }
  }

  for await (const chunks of readChunkPages(deps, rideId)) {
    for (const { firstMs, source, entries } of chunks) {
      if (firstMs >= beforeMs) break;
      // No later chunk starts before this one, so all that is earlier is complete.
      mergeBefore(firstMs);
      const overlaps = waiting.length > 0;
      for (const entry of logFormat.unpack(entries)) waiting.push({ source, entry });
      if (overlaps) waiting.sort((a, b) => a.entry.tMs - b.entry.tMs || rank(a) - rank(b));
      if (slice.length >= ENTRIES_PER_SLICE / 2) {
        yield slice.splice(0);
        await deps.clock.breathe();
      }
    }
  }
  mergeBefore(beforeMs);
  merger.flush();
  filler.fillAndFlush();
  yield slice;
}

// Had it been on time, a fix would stand before a button pressed at the same moment.
const rank = ({ source }: { source: LogSource }) => (source === 'late' ? 0 : 1);

async function* readChunkPages({ database }: Deps, rideId: string) {
  const read = (after?: LogChunk) => database.read((db) => readLogChunks(db, rideId, after));
  for (let page = await read(); page.length > 0; page = await read(page.at(-1))) yield page;
}

async function readLateHeartRates({ database, clock }: Deps, rideId: string) {
  const read = (afterId: number) =>
    database.read((db) => readNextLateHeartRates(db, rideId, afterId));
  const secondOf = (tMs: number) => Math.round(tMs / 1000);
  const hourOf = (second: number) => Math.floor(second / 3600);

  // A byte for each second needs no sorting, and a repeated reading changes nothing.
  const hours = new Map<number, Uint8Array>();
  for (let row = await read(0); row; row = await read(row.id)) {
    for (const { tMs, hr } of row.readings) {
      const second = secondOf(tMs);
      if (!hours.has(hourOf(second))) hours.set(hourOf(second), new Uint8Array(3600));
      hours.get(hourOf(second))![second % 3600] = hr ?? 0;
    }
    await clock.breathe();
  }
  const at = (second: number) => hours.get(hourOf(second))?.[second % 3600];
  // Uneven samples can step over a second.
  return (tMs: number) => at(secondOf(tMs)) || at(secondOf(tMs) - 1) || null;
}
