import { closesJournal, type JournalHead, type JournalRecord } from '@/core/watch/protocol';
import type { Knob } from '../memory';
import type { World } from '../world';

export type Owner = 'undecided' | 'phone' | 'watch';

export interface Journal extends JournalHead {
  id: string;
  owner: Owner;
  isOpen: boolean;
  lastSeq: number;
  ackedSeq: number;
  /** The journal's clock is the true time plus this. */
  clockOffsetMs: number;
}

export type NewRecord<Record = JournalRecord> = Record extends unknown
  ? Omit<Record, 'seq' | 't'>
  : never;

// A knob stores its whole value at each change, so a long ride is spread over many.
const RECORDS_PER_KNOB = 50;

/** The watch's files, in the world's memory. */
export function createJournalShelf({ remember, clock }: World) {
  const journals = remember<Journal[]>('watch.journals', []);
  const knobs = new Map<string, Knob<JournalRecord[]>>();

  function knobOf({ id }: Journal, index: number) {
    const key = `watch.records.${id}.${index}`;
    if (!knobs.has(key)) knobs.set(key, remember<JournalRecord[]>(key, []));
    return knobs.get(key)!;
  }
  const knobIndex = (seq: number) => Math.floor(seq / RECORDS_PER_KNOB);

  function unackedKnobs(journal: Journal) {
    const first = knobIndex(journal.ackedSeq);
    const length = knobIndex(journal.lastSeq) - first + 1;
    return Array.from({ length }, (_, offset) => knobOf(journal, first + offset));
  }

  function change({ id }: Journal, changed: Partial<Journal>) {
    const all = journals.get().map((old) => (old.id === id ? { ...old, ...changed } : old));
    journals.set(all.filter(({ isOpen, ackedSeq, lastSeq }) => isOpen || ackedSeq < lastSeq));
  }

  const current = () => journals.get().find(({ isOpen }) => isOpen);
  const timeOf = (journal: Journal) =>
    new Date(clock.nowMs() + journal.clockOffsetMs).toISOString();

  return {
    all: journals.get,
    current,
    timeOf,
    outbox: () => journals.get().filter(({ owner, isOpen }) => owner === 'watch' && !isOpen),
    nextToSend: () => journals.get().find(({ owner }) => owner !== 'watch'),
    unacked: (journal: Journal) => unackedKnobs(journal).flatMap((knob) => knob.get()),
    open: (journal: Journal) => journals.set([...journals.get(), journal]),
    giveCurrentTo: (owner: Owner) => change(current()!, { owner }),

    append(journal: Journal, content: NewRecord, t = timeOf(journal)): JournalRecord {
      const record = { ...content, seq: journal.lastSeq + 1, t };
      const knob = knobOf(journal, knobIndex(record.seq));
      knob.set([...knob.get(), record]);
      change(journal, { lastSeq: record.seq, isOpen: !closesJournal(record) });
      return record;
    },

    acknowledge(journal: Journal, ackedSeq = journal.lastSeq): void {
      if (ackedSeq <= journal.ackedSeq) return;
      for (const knob of unackedKnobs(journal)) {
        knob.set(knob.get().filter(({ seq }) => seq > ackedSeq));
      }
      change(journal, { ackedSeq });
    },
  };
}
