import { createRideEngine } from '@/core/engine/engine';
import { emptySample } from '@/core/ride/log';
import { defaultSettings } from '@/core/settings';
import { toLogEntry } from '@/core/watch/journal-file';
import type { JournalRecord, Setup } from '@/core/watch/protocol';
import type { createJournalStore, Journal } from './journal-store';

/** Stands in for targets/watch/Core/LiveRide.swift with the phone's engine. */
export function createLiveRideCache(
  journals: ReturnType<typeof createJournalStore>,
  getSetup: () => Setup,
) {
  let cached: ReturnType<typeof replayJournal> | undefined;

  function replayJournal(journal: Journal) {
    const startedAtMs = Date.parse(journal.startedAt);
    const engine = createRideEngine();
    const settings = { ...defaultSettings('metric'), autoSegment: getSetup().autoSegment };
    engine.apply({ kind: 'settings', tMs: 0, settings });
    let lastEntryMs = 0;

    const ride = {
      journalId: journal.id,
      isPaused: false,
      getSnapshot() {
        // Lags by one second, because the engine drops a fix older than its current time.
        const tMs = Date.parse(journals.getTime(journal)) - startedAtMs - 1000;
        if (tMs > lastEntryMs) engine.apply(emptySample(tMs));
        return engine.snapshot();
      },
      applyRecord(record: JournalRecord) {
        const entry = toLogEntry(record, startedAtMs);
        if (!entry) return;
        // A fix and a heart rate can share a timestamp, and the engine takes one sample for each.
        lastEntryMs = Math.max(entry.tMs, lastEntryMs + 1);
        engine.apply({ ...entry, tMs: lastEntryMs });
        if (entry.kind === 'pause') ride.isPaused = true;
        if (entry.kind === 'resume') ride.isPaused = false;
      },
    };
    journals.listUnacked(journal).forEach(ride.applyRecord);
    return ride;
  }

  return {
    get(journal: Journal) {
      if (cached?.journalId !== journal.id) cached = replayJournal(journal);
      return cached;
    },
  };
}
