import {
  CLOCK_CHANGE_THRESHOLD_MS,
  closesJournal,
  type Batch,
  type JournalRecord,
  type Status,
} from '@/core/watch/protocol';
import { createCommandRunner } from './commands';
import type { WatchContext } from './context';
import { findRideStartMs } from './ride-start';

/** Older readings are stored as late data, at their own timestamps. */
const MAX_LIVE_READING_AGE_MS = 4000;

/** The phone's progress through one of the watch's journals. */
interface Progress {
  commandSeq: number;
  readingSeq: number;
  /** Resolves once the readings up to `readingSeq` are committed. */
  stored: Promise<unknown>;
  /** The journal's clock at ride time 0. */
  zeroMs?: number;
}

/** Returns a function that applies each journal record once, however often it is sent. */
export function createJournalReceiver(
  context: WatchContext,
  acknowledge: (ack: Status['ack']) => void,
) {
  const { store, clock, recorder, pendingReadings } = context;
  const runCommand = createCommandRunner(context);
  const journals = new Map<string, Progress>();

  function getProgress({ id, rideId }: Batch): Progress {
    if (!journals.has(id)) {
      journals.set(id, { commandSeq: 0, readingSeq: 0, stored: Promise.resolve() });
      pendingReadings.markPending(rideId);
    }
    return journals.get(id)!;
  }

  /** Updates `progress.zeroMs`, and returns the current time on the journal's clock. */
  function alignClocks({ rideId, sentAt }: Batch, progress: Progress): number {
    const ride = store.get(recorder.rideAtom);
    const rideTimeMs = recorder.rideTimeMs();
    if (ride?.id !== rideId || rideTimeMs === null) return clock.nowMs();
    const expectedMs = Date.parse(ride.startedAt);
    const observedMs = Date.parse(sentAt) - rideTimeMs;
    progress.zeroMs =
      Math.abs(observedMs - expectedMs) < CLOCK_CHANGE_THRESHOLD_MS ? expectedMs : observedMs;
    return progress.zeroMs + rideTimeMs;
  }

  async function storeReadings(
    rideId: string,
    records: JournalRecord[],
    zeroMs: number | undefined,
    nowMs: number,
  ) {
    const heartRates = records.filter((record) => record.type === 'hr');
    const newest = heartRates.at(-1);
    if (!newest) return;
    const isCurrent =
      store.get(recorder.rideAtom)?.id === rideId &&
      nowMs - Date.parse(newest.t) < MAX_LIVE_READING_AGE_MS;
    if (isCurrent) recorder.addReading('watch', { hr: newest.bpm });
    const late = isCurrent ? heartRates.slice(0, -1) : heartRates;
    if (late.length > 0) {
      const startMs = zeroMs ?? (await findRideStartMs(context, rideId));
      if (startMs === undefined) return;
      const readings = late.map(({ t, bpm }) => ({ tMs: Date.parse(t) - startMs, hr: bpm }));
      await recorder.addLateHeartRate(rideId, readings);
    }
    if (isCurrent) await recorder.stored();
  }

  async function runCommands(batch: Batch, records: JournalRecord[], progress: Progress) {
    const nowMs = alignClocks(batch, progress);
    for (const record of records) {
      if (record.type !== 'cmd' || record.seq <= progress.commandSeq) continue;
      await runCommand(batch.rideId, record.action, nowMs - Date.parse(record.t));
      progress.commandSeq = record.seq;
    }
  }

  /** Resolves to the highest committed `seq`, or to null if the commit fails. */
  async function commitReadings(batch: Batch, progress: Progress): Promise<number | null> {
    const nowMs = alignClocks(batch, progress);
    const newRecords = batch.records.filter(({ seq }) => seq > progress.readingSeq);
    const seq = newRecords.at(-1)?.seq ?? progress.readingSeq;
    progress.readingSeq = seq;
    const storing = storeReadings(batch.rideId, newRecords, progress.zeroMs, nowMs);
    // Discards the results, which would otherwise nest without bound.
    progress.stored = Promise.all([progress.stored, storing]).then(() => undefined);
    try {
      await progress.stored;
      return seq;
    } catch {
      // The watch resends the unacknowledged records, so they must count as new again.
      progress.readingSeq = 0;
      progress.stored = Promise.resolve();
      return null;
    }
  }

  return async (batch: Batch): Promise<void> => {
    const { id: journalId, rideId, records } = batch;
    const progress = getProgress(batch);
    // Readings need a ride, so they are applied after `start` and before `finish`.
    await runCommands(batch, records.filter(isStartCommand), progress);
    const committing = commitReadings(batch, progress);
    await runCommands(batch, records, progress);

    // Not awaited: the recorder's next commit is seconds away and must not delay later commands.
    void committing.then((seq) => {
      if (seq === null) return;
      if (records.some(closesJournal)) pendingReadings.markComplete(rideId);
      acknowledge({ journalId, seq });
    });
  };
}

function isStartCommand(record: JournalRecord): boolean {
  return record.type === 'cmd' && record.action === 'start';
}
