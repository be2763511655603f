import { createRideEngine } from '@/core/engine/engine';
import { emptySample } from '@/core/ride/log';
import { defaultSettings } from '@/core/settings';
import { logEntryOf } from '@/core/watch/journal-file';
import type { JournalRecord, Setup } from '@/core/watch/protocol';
import type { Journal } from './journal-shelf';

interface Shelf {
  unacked(journal: Journal): JournalRecord[];
  timeOf(journal: Journal): string;
}

/** The watch's own arithmetic. Here the phone's engine does it; test vectors hold the Swift to it. */
export function createOwnRide(shelf: Shelf, setup: () => Setup) {
  let last: ReturnType<typeof replay> | undefined;

  function replay(journal: Journal) {
    const startedAtMs = Date.parse(journal.startedAt);
    const engine = createRideEngine();
    const settings = { ...defaultSettings('metric'), autoSegment: setup().autoSegment };
    engine.apply({ kind: 'settings', tMs: 0, settings });
    const ride = {
      journalId: journal.id,
      isPaused: false,
      live() {
        // A second behind, so that the fix of this second is not too late.
        engine.apply(emptySample(Date.parse(shelf.timeOf(journal)) - startedAtMs - 1000));
        return engine.snapshot();
      },
      apply(record: JournalRecord) {
        const entry = logEntryOf(record, startedAtMs);
        if (entry) engine.apply(entry);
        if (entry?.kind === 'pause') ride.isPaused = true;
        if (entry?.kind === 'resume') ride.isPaused = false;
      },
    };
    shelf.unacked(journal).forEach(ride.apply);
    return ride;
  }

  return {
    of: (journal: Journal) => (last = last?.journalId === journal.id ? last : replay(journal)),
  };
}
