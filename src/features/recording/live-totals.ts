import { createRideEngine } from '@/core/engine/engine';
import type { LogEntry } from '@/core/ride/log';
import type { LiveRide, SegmentTotals } from '@/core/ride/totals';
import { createSerialQueue } from '@/core/serial-queue';
import type { Trace } from './recorder';
import { createTraceBuilder } from './trace';

export interface LiveView {
  live: LiveRide;
  trace: Trace;
}

interface LiveTotalsOptions {
  /** Of a recovered ride: the ride time that its stored log reaches. */
  storedUntilMs: number | null;
  commit(): Promise<void>;
  readLog(beforeMs: number): AsyncIterable<LogEntry[]>;
  onView(view: LiveView): void;
  onSplit(finished: SegmentTotals): void;
}

/** Keeps an engine abreast of a running ride, and swaps it for a replayed one when asked. */
export function createLiveTotals(options: LiveTotalsOptions) {
  const { storedUntilMs, commit, readLog, onView, onSplit } = options;
  let current = storedUntilMs === null ? createFold() : null;
  /** What a replay takes from memory: the entries of the latest moment, and all since it began. */
  let recent: LogEntry[] = [];
  let isReplaying = false;
  let nextReplay: Promise<void> | null = null;
  let announcedIndex = -1;
  const enqueue = createSerialQueue();

  function publish() {
    if (!current) return;
    const { engine, traceBuilder, splits } = current;
    onView({ live: engine.snapshot(), trace: traceBuilder.trace() });
    for (const split of splits.splice(0)) {
      if (split.index <= announcedIndex) continue;
      announcedIndex = split.index;
      onSplit(split);
    }
  }

  async function replay() {
    nextReplay = null;
    isReplaying = true;
    try {
      const fold = createFold();
      const beforeMs = Math.max(recent[0]?.tMs ?? 0, (storedUntilMs ?? -1) + 1);
      // A recovery has all that is unstored in `recent`, so it works on a full disk too.
      if (current) await commit();
      for await (const slice of readLog(beforeMs)) {
        for (const entry of slice) fold.engine.apply(entry);
      }
      for (const entry of recent) fold.engine.apply(entry);
      fold.splits.length = 0;
      current = fold;
    } finally {
      isReplaying = false;
    }
    publish();
  }

  return {
    publish,
    apply(entry: LogEntry) {
      if (current && !isReplaying && entry.tMs !== recent[0]?.tMs) {
        recent = recent.filter(({ tMs }) => tMs === entry.tMs);
      }
      recent.push(entry);
      current?.engine.apply(entry);
    },
    /** Requests made while one waits its turn share that one. */
    replay: () => (nextReplay ??= enqueue(replay)),
  };
}

function createFold() {
  const traceBuilder = createTraceBuilder();
  const splits: SegmentTotals[] = [];
  const engine = createRideEngine({
    onPoint: traceBuilder.add,
    onSplit: (finished) => splits.push(finished),
  });
  return { engine, traceBuilder, splits };
}
