import {
  CLOCK_CHANGE_MS,
  closesJournal,
  type Batch,
  type JournalRecord,
  type Status,
} from '@/core/watch/protocol';
import { createCommandRunner } from './commands';
import type { WatchContext } from './context';

/** An older reading is not the heart rate of this moment, and goes to its own place in the ride. */
const CURRENT_WITHIN_MS = 4000;

/** How far the phone has come with one of the watch's journals. */
interface Progress {
  commandSeq: number;
  readingSeq: number;
  /** Resolves once the readings up to `readingSeq` would outlast a kill. */
  stored: Promise<unknown>;
  /** The journal's clock at ride time 0. */
  zeroMs?: number;
}

/** Gives a function that takes each record of a journal once, however often it is sent. */
export function createJournalReceiver(
  context: WatchContext,
  acknowledge: (ack: Status['ack']) => void,
) {
  const { store, clock, recorder, rides, debts } = context;
  const runCommand = createCommandRunner(context);
  const journals = new Map<string, Progress>();

  function progressOf({ id, rideId }: Batch): Progress {
    if (!journals.has(id)) {
      journals.set(id, { commandSeq: 0, readingSeq: 0, stored: Promise.resolve() });
      debts.open(rideId);
    }
    return journals.get(id)!;
  }

  /** Gives this moment by the journal's clock, which agrees with the phone's until that is changed. */
  function alignClocks({ rideId, sentAt }: Batch, progress: Progress): number {
    const ride = store.get(recorder.rideAtom);
    const rideTimeMs = recorder.rideTimeMs();
    if (ride?.id !== rideId || rideTimeMs === null) return clock.nowMs();
    const expectedMs = Date.parse(ride.startedAt);
    const observedMs = Date.parse(sentAt) - rideTimeMs;
    progress.zeroMs = Math.abs(observedMs - expectedMs) < CLOCK_CHANGE_MS ? expectedMs : observedMs;
    return progress.zeroMs + rideTimeMs;
  }

  async function storeReadings(
    rideId: string,
    records: JournalRecord[],
    zeroMs: number | undefined,
    nowMs: number,
  ) {
    const beats = records.filter((record) => record.type === 'hr');
    const newest = beats.at(-1);
    if (!newest) return;
    const isCurrent =
      store.get(recorder.rideAtom)?.id === rideId &&
      nowMs - Date.parse(newest.t) < CURRENT_WITHIN_MS;
    if (isCurrent) recorder.addReading('watch', { hr: newest.bpm });
    const late = isCurrent ? beats.slice(0, -1) : beats;
    if (late.length > 0) {
      const startMs = zeroMs ?? (await startOfFinishedRide(rideId));
      if (startMs === undefined) return;
      const readings = late.map(({ t, bpm }) => ({ tMs: Date.parse(t) - startMs, hr: bpm }));
      await recorder.addLateHeartRate(rideId, readings);
    }
    if (isCurrent) await recorder.stored();
  }

  async function startOfFinishedRide(rideId: string) {
    const finished = await rides.get(rideId);
    return finished ? Date.parse(finished.ride.startedAt) : undefined;
  }

  return async (batch: Batch): Promise<void> => {
    const { id: journalId, rideId, records } = batch;
    const progress = progressOf(batch);
    const nowMs = alignClocks(batch, progress);

    const unseen = records.filter(({ seq }) => seq > progress.readingSeq);
    const seq = (progress.readingSeq = unseen.at(-1)?.seq ?? progress.readingSeq);
    const storing = storeReadings(rideId, unseen, progress.zeroMs, nowMs);
    const stored = (progress.stored = Promise.all([progress.stored, storing]).then(() => true));
    const isStored = stored.catch(() => {
      Object.assign(progress, { readingSeq: 0, stored: Promise.resolve() });
      return false;
    });

    for (const record of records) {
      if (record.type !== 'cmd' || record.seq <= progress.commandSeq) continue;
      await runCommand(rideId, record.action, nowMs - Date.parse(record.t));
      progress.commandSeq = record.seq;
    }

    // The recorder's next commit is seconds away, and the next press must not wait for it.
    void isStored.then((succeeded) => {
      if (!succeeded) return;
      if (records.some(closesJournal)) debts.settle(rideId);
      acknowledge({ journalId, seq });
    });
  };
}
