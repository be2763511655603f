import { closesJournal, type JournalHeader, type JournalRecord } from '@/core/watch/protocol';
import type { Knob } from '../memory';
import type { World } from '../world';

export type Owner = 'pending' | 'phone' | 'watch';

export interface Journal extends JournalHeader {
  id: string;
  owner: Owner;
  isOpen: boolean;
  lastSeq: number;
  ackedSeq: number;
  /** Journal time is `world.clock.nowMs()` plus this offset. */
  clockOffsetMs: number;
}

export type NewRecord<Record = JournalRecord> = Record extends unknown
  ? Omit<Record, 'seq' | 't'>
  : never;

// A knob serializes its whole value on each change, so records are stored in chunks.
const RECORDS_PER_CHUNK = 50;

export const isSentInSync = ({ type }: NewRecord) => type === 'hr' || type === 'cmd';

/** Mirrors targets/watch/Core/JournalStore.swift, with remembered knobs in place of files. */
export function createJournalStore({ remember, clock }: World) {
  const journals = remember<Journal[]>('watch.journals', []);
  const knobs = new Map<string, Knob<JournalRecord[]>>();

  function getChunk({ id }: Journal, index: number) {
    const key = `watch.records.${id}.${index}`;
    if (!knobs.has(key)) knobs.set(key, remember<JournalRecord[]>(key, []));
    return knobs.get(key)!;
  }
  const getChunkIndex = (seq: number) => Math.floor(seq / RECORDS_PER_CHUNK);

  function listRecords(journal: Journal, afterSeq = 0) {
    const first = getChunkIndex(afterSeq);
    const length = getChunkIndex(journal.lastSeq) - first + 1;
    const chunks = Array.from({ length }, (_, offset) => getChunk(journal, first + offset).get());
    return chunks.flat().filter(({ seq }) => seq > afterSeq);
  }

  function updateJournal({ id }: Journal, changed: Partial<Journal>) {
    const all = journals.get().map((old) => (old.id === id ? { ...old, ...changed } : old));
    journals.set(all.filter(({ isOpen, ackedSeq, lastSeq }) => isOpen || ackedSeq < lastSeq));
  }

  const getCurrent = () => journals.get().find(({ isOpen }) => isOpen);
  const getTime = (journal: Journal) =>
    new Date(clock.nowMs() + journal.clockOffsetMs).toISOString();

  return {
    listAll: journals.get,
    getCurrent,
    getTime,
    listOutbox: () => journals.get().filter(({ owner, isOpen }) => owner === 'watch' && !isOpen),
    getNextToSend: () => journals.get().find(({ owner }) => owner !== 'watch'),
    listRecords,
    listUnacked: (journal: Journal) => listRecords(journal, journal.ackedSeq).filter(isSentInSync),
    open: (journal: Journal) => journals.set([...journals.get(), journal]),
    setOwner: (owner: Owner) => updateJournal(getCurrent()!, { owner }),

    append(journal: Journal, content: NewRecord, t = getTime(journal)): JournalRecord {
      const record = { ...content, seq: journal.lastSeq + 1, t };
      const knob = getChunk(journal, getChunkIndex(record.seq));
      knob.set([...knob.get(), record]);
      updateJournal(journal, { lastSeq: record.seq, isOpen: !closesJournal(record) });
      return record;
    },

    acknowledge(journal: Journal, ackedSeq = journal.lastSeq): void {
      if (ackedSeq <= journal.ackedSeq) return;
      updateJournal(journal, { ackedSeq });
      if (journal.isOpen || ackedSeq < journal.lastSeq) return;
      for (let index = 0; index <= getChunkIndex(ackedSeq); index++)
        getChunk(journal, index).set([]);
    },
  };
}
