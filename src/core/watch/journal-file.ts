import { emptySample, type LogEntry } from '../ride/log';
import {
  decode,
  journalHeadSchema,
  journalRecordSchema,
  type JournalHead,
  type JournalRecord,
} from './protocol';

export function logEntryOf(record: JournalRecord, startedAtMs: number): LogEntry | null {
  const tMs = Date.parse(record.t) - startedAtMs;
  if (tMs < 0) return null;
  if (record.type === 'hr') return { ...emptySample(tMs), hr: record.bpm };
  if (record.type === 'fix') {
    return { ...emptySample(tMs), fix: { altM: null, vAccM: null, speedMps: null, ...record.fix } };
  }
  const { action } = record;
  return action === 'start' || action === 'discard' || action === 'leave'
    ? null
    : { kind: action, tMs };
}

/** Turns the file of a ride that the watch recorded alone into a ride log, piece by piece. */
export function createJournalReader() {
  const entries: LogEntry[] = [];
  let head: JournalHead | undefined;
  let unfinishedLine = '';

  function readLine(line: string) {
    head ??= decode(journalHeadSchema, line);
    // Besides records there are later heads, and lines that a kill cut short.
    const record = decode(journalRecordSchema, line);
    const entry = head && record && logEntryOf(record, Date.parse(head.startedAt));
    if (entry) insert(entries, entry);
  }

  return {
    read(piece: string): void {
      const lines = (unfinishedLine + piece).split('\n');
      unfinishedLine = lines.pop()!;
      lines.forEach(readLine);
    },
    end(): { head: JournalHead; entries: LogEntry[] } {
      readLine(unfinishedLine);
      if (head && entries.at(-1)?.kind === 'finish') return { head, entries };
      throw new Error('Its file arrived incomplete.');
    },
  };
}

/** Keeps time order and one sample a second. A fix is written a moment after it was taken. */
function insert(entries: LogEntry[], entry: LogEntry): void {
  let index = entries.length;
  while (index > 0 && entries[index - 1]!.tMs > entry.tMs) index--;
  for (const other of [entries[index - 1], entries[index]]) {
    if (other?.kind !== 'sample' || entry.kind !== 'sample') continue;
    if (Math.floor(other.tMs / 1000) !== Math.floor(entry.tMs / 1000)) continue;
    Object.assign(other, entry.fix ? { tMs: entry.tMs, fix: entry.fix } : { hr: entry.hr });
    return;
  }
  entries.splice(index, 0, entry);
}
