import { messageOf } from '@/core/errors';
import type { LogEntry, Sample } from '@/core/ride/log';
import type { SegmentTotals } from '@/core/ride/totals';
import { inStoredForm } from '@/storage/rides/formats';
import type { Basics } from '../basics';
import { storeHeartRates } from './late-data';
import { createLiveTotals, type LiveView } from './live-totals';
import { readLog } from './log-reader';
import { createLogWriter } from './log-writer';
import type { TimedHeartRate } from './recorder';

const COMMIT_INTERVAL_MS = 3000;
// Work that takes longer as the ride goes on is repeated after this share of its span,
// which keeps its cost per sample constant.
const REPEAT_SHARE = 0.05;

interface Waiter {
  tMs: number;
  resolve(): void;
}

interface JournalListener {
  onView(view: LiveView): void;
  onSplit(finished: SegmentTotals): void;
  /** After each commit: why it failed, or null. */
  onStorage(failure: string | null): void;
}

export type RideJournal = ReturnType<typeof createRideJournal>;

/** Hands each entry of a running ride to both the database and the engine, in the same form. */
export function createRideJournal(
  deps: Pick<Basics, 'database' | 'clock'>,
  rideId: string,
  storedUntilMs: number | null,
  { onView, onSplit, onStorage }: JournalListener,
) {
  const writer = createLogWriter(deps.database, rideId);
  const totals = createLiveTotals({
    storedUntilMs,
    commit: writer.commit,
    readLog: (beforeMs) => readLog(deps, rideId, beforeMs),
    onView,
    onSplit,
  });
  let latestMs = storedUntilMs ?? 0;
  let nextCommitMs = 0;
  let failingSinceMs: number | null = null;
  let hasNews = false;
  let hasLateData = false;
  let nextReplayMs = 0;
  const awaitingCommit = new Set<Waiter>();

  function reportFailure(error: unknown) {
    failingSinceMs ??= latestMs;
    nextCommitMs = Math.max(nextCommitMs, latestMs + (latestMs - failingSinceMs) * REPEAT_SHARE);
    onStorage(messageOf(error));
  }

  function release(waiters: Iterable<Waiter>) {
    for (const waiter of waiters) {
      awaitingCommit.delete(waiter);
      waiter.resolve();
    }
  }

  /** Never fails: what was not stored waits for the next commit. */
  function commit(): Promise<void> {
    nextCommitMs = (Math.floor(latestMs / COMMIT_INTERVAL_MS) + 1) * COMMIT_INTERVAL_MS;
    const served = [...awaitingCommit].filter(({ tMs }) => tMs <= latestMs);
    return writer.commit().then(() => {
      release(served);
      failingSinceMs = null;
      onStorage(null);
    }, reportFailure);
  }

  /** Brings the live totals up to date with what was stored out of turn. */
  function replay(): Promise<void> {
    hasLateData = false;
    nextReplayMs = latestMs * (1 + REPEAT_SHARE);
    return totals.replay().catch((error) => {
      hasLateData = true;
      nextReplayMs = 0;
      reportFailure(error);
    });
  }

  return {
    commit,
    replay,
    change: writer.change,
    /** Fails if `last` cannot be stored with all that waits. */
    commitWith: writer.commit,
    closeWith: writer.closeWith,

    add(entry: LogEntry) {
      const stored = inStoredForm(entry);
      latestMs = stored.tMs;
      hasNews = true;
      writer.add(stored);
      totals.apply(stored);
    },

    addLate(sample: Sample) {
      hasLateData = true;
      writer.addLate(sample);
    },

    addLateHeartRate(readings: TimedHeartRate[]) {
      hasLateData = true;
      writer.change((db) => storeHeartRates(db, deps.clock, rideId, readings));
    },

    /** Resolves once a commit that was due anyway has stored all that waits, and the log up to `tMs`. */
    storedUntil: (tMs: number) =>
      new Promise<void>((resolve) => awaitingCommit.add({ tMs, resolve })),
    releaseAll: () => release(awaitingCommit),

    /** Follows a run of `add`: stores them if it is time, and shows them. */
    settle() {
      if (latestMs >= nextCommitMs) {
        void commit();
        if (hasLateData && latestMs >= nextReplayMs) void replay();
      }
      if (!hasNews) return;
      hasNews = false;
      totals.publish();
    },
  };
}
