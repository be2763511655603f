import { messageOf } from '@/core/errors';
import type { LogEntry, Sample } from '@/core/ride/log';
import type { SegmentTotals } from '@/core/ride/totals';
import { inStoredForm } from '@/storage/rides/formats';
import type { Basics } from '../basics';
import { createLiveTotals, type LiveView } from './live-totals';
import { readLog } from './log-reader';
import { createLogWriter } from './log-writer';

const COMMIT_INTERVAL_MS = 3000;
// Work that takes longer as the ride goes on is repeated after this share of its span,
// which keeps its cost per sample constant.
const REPEAT_SHARE = 0.05;

export interface JournalListener {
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
  const writer = createLogWriter(deps, rideId);
  const totals = createLiveTotals({
    storedUntilMs,
    readLog: (beforeMs) => writer.commit().then(() => readLog(deps, rideId, beforeMs)),
    onView,
    onSplit,
  });
  let latestMs = storedUntilMs ?? 0;
  let nextCommitMs = 0;
  let failingSinceMs: number | null = null;
  let hasNews = false;
  let hasLateSamples = false;
  let nextReplayMs = 0;

  function reportFailure(error: unknown) {
    failingSinceMs ??= latestMs;
    nextCommitMs = Math.max(nextCommitMs, latestMs + (latestMs - failingSinceMs) * REPEAT_SHARE);
    onStorage(messageOf(error));
  }

  /** Never fails: what was not stored waits for the next commit. */
  function commit(): Promise<void> {
    nextCommitMs = (Math.floor(latestMs / COMMIT_INTERVAL_MS) + 1) * COMMIT_INTERVAL_MS;
    return writer.commit().then(() => {
      failingSinceMs = null;
      onStorage(null);
    }, reportFailure);
  }

  /** Brings the live totals up to date with what was stored out of turn. */
  function replay(): Promise<void> {
    hasLateSamples = false;
    nextReplayMs = latestMs * (1 + REPEAT_SHARE);
    return totals.replay().catch((error) => {
      hasLateSamples = true;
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
      hasLateSamples = true;
      writer.addLate(sample);
    },

    /** Follows a run of `add`: stores them if it is time, and shows them. */
    settle() {
      if (latestMs >= nextCommitMs) {
        void commit();
        if (hasLateSamples && latestMs >= nextReplayMs) void replay();
      }
      if (!hasNews) return;
      hasNews = false;
      totals.publish();
    },
  };
}
