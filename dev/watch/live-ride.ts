import { createRideEngine } from '@/core/engine/engine';
import { emptySample } from '@/core/ride/log';
import type { Totals } from '@/core/ride/totals';
import { defaultSettings } from '@/core/settings';
import { toLogEntry } from '@/core/watch/journal-file';
import type { JournalRecord, PhoneTotals, Setup } from '@/core/watch/protocol';
import type { createJournalStore, Journal } from './journal-store';

/** Stands in for targets/watch/Core/LiveRide.swift with the phone's engine. */
export function createLiveRideCache(
  journals: ReturnType<typeof createJournalStore>,
  getSetup: () => Setup,
) {
  let cached: ReturnType<typeof replayJournal> | undefined;

  function startEngine() {
    const engine = createRideEngine();
    const settings = { ...defaultSettings('metric'), autoSegment: getSetup().autoSegment };
    engine.apply({ kind: 'settings', tMs: 0, settings });
    return engine;
  }

  function replayJournal(journal: Journal) {
    let startedAtMs = Date.parse(journal.startedAt);
    let engine = startEngine();
    let lastEntryMs = 0;
    let phoneTotals: PhoneTotals | undefined;

    const ride = {
      journalId: journal.id,
      isPaused: false,
      interruptedAt: undefined as string | undefined,
      hasGap: false,
      backupStartDistanceM: null as number | null,
      getSnapshot() {
        // Lags by one second, because the engine drops a fix older than its current time.
        const tMs = Date.parse(journals.getTime(journal)) - startedAtMs - 1000;
        if (tMs > lastEntryMs) engine.apply(emptySample(tMs));
        const live = engine.snapshot();
        return phoneTotals ? { ...live, ride: addPhoneTotals(live.ride, phoneTotals) } : live;
      },
      applyRecord(record: JournalRecord) {
        if (record.type === 'cmd' && record.action === 'start') ride.backupStartDistanceM = 0;
        if (record.type === 'backupStart') {
          ride.backupStartDistanceM = record.totals.distanceM;
          phoneTotals = record.totals;
          startedAtMs = Date.parse(record.t);
          engine = startEngine();
          lastEntryMs = 0;
        }
        if (record.type === 'backupEnd') {
          ride.backupStartDistanceM = null;
          ride.interruptedAt = undefined;
        }
        if (record.type === 'interruption') {
          ride.interruptedAt = record.t;
          ride.hasGap = true;
        }
        const entry = toLogEntry(record, startedAtMs);
        if (!entry) return;
        // A fix and a heart rate can share a timestamp, and the engine takes one sample for each.
        lastEntryMs = Math.max(entry.tMs, lastEntryMs + 1);
        engine.apply({ ...entry, tMs: lastEntryMs });
        if (entry.kind === 'pause') ride.isPaused = true;
        if (entry.kind === 'resume') ride.isPaused = false;
        if (!ride.isPaused) ride.interruptedAt = undefined;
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

function addPhoneTotals(totals: Totals, phoneTotals: PhoneTotals): Totals {
  const sum = { ...totals, maxSpeedMps: Math.max(totals.maxSpeedMps, phoneTotals.maxSpeedMps) };
  for (const key of ['timerTimeS', 'movingTimeS', 'distanceM', 'ascentM', 'descentM'] as const) {
    sum[key] += phoneTotals[key];
  }
  return { ...sum, avgSpeedMps: sum.movingTimeS > 0 ? sum.distanceM / sum.movingTimeS : 0 };
}
