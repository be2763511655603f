import type { LogEntry, Sample } from '@/core/ride/log';
import { createSerialQueue } from '@/core/serial-queue';
import type { Database, Queries } from '@/storage/database';
import { appendToLog, type LogSource } from '@/storage/rides/ride-log';

/** As many as are packed or replayed between two frames. */
export const ENTRIES_PER_SLICE = 200;

type Change = (db: Queries) => Promise<void>;

/** Holds a running ride's entries and changes in memory until a commit has stored them. */
export function createLogWriter(database: Database, rideId: string) {
  const changes: Change[] = [];
  const live: LogEntry[] = [];
  const late: Sample[] = [];
  const enqueue = createSerialQueue();
  let isClosed = false;

  // No timer may be awaited here: Android suspends timers in the background, which would leave
  // the transaction open. Each insert is an asynchronous native call, so it already yields.
  async function append(db: Queries, source: LogSource, entries: LogEntry[]) {
    for (let from = 0; from < entries.length; from += ENTRIES_PER_SLICE) {
      await appendToLog(db, rideId, source, entries.slice(from, from + ENTRIES_PER_SLICE));
    }
  }

  return {
    add: (entry: LogEntry) => void live.push(entry),
    addLate: (sample: Sample) => void late.push(sample),
    change: (change: Change) => void changes.push(change),

    /** Stores all that waits, with `last`. After a failure the rest still waits, and `last` does not. */
    commit: (last?: Change) =>
      enqueue(async () => {
        const batch = { changes: [...changes], live: [...live], late: [...late] };
        if (isClosed || (!last && changes.length + live.length + late.length === 0)) return;
        batch.late.sort((a, b) => a.tMs - b.tMs);
        await database.write(async (db) => {
          for (const change of batch.changes) await change(db);
          await append(db, 'live', batch.live);
          await append(db, 'late', batch.late);
          await last?.(db);
        });
        changes.splice(0, batch.changes.length);
        live.splice(0, batch.live.length);
        late.splice(0, batch.late.length);
      }),

    /** Stores `last` in place of what waits, and nothing afterwards. */
    closeWith: (last: Change) =>
      enqueue(async () => {
        await database.write(last);
        isClosed = true;
      }),
  };
}
