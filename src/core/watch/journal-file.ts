import { decodeJson } from '../decode-json';
import { emptySample, type LogEntry } from '../ride/log';
import {
  journalHeaderSchema,
  journalRecordSchema,
  type JournalHeader,
  type JournalRecord,
} from './protocol';

export interface JournalFile {
  header: JournalHeader;
  entries: LogEntry[];
  /** The entries from `routeStartMs` to the finish. */
  routeEntries: LogEntry[];
  /** The phone recorded the route before this journal time. */
  routeStartMs: number;
  /** If the phone's copy of the ride is this long, it needs only the file's heart rates. */
  minPhoneDistanceM: number;
}

export function toLogEntry(record: JournalRecord, startedAtMs: number): LogEntry | null {
  const tMs = Date.parse(record.t) - startedAtMs;
  if (tMs < 0) return null;
  if (record.type === 'hr') return { ...emptySample(tMs), hr: record.bpm };
  if (record.type === 'fix') {
    return { ...emptySample(tMs), fix: { altM: null, vAccM: null, speedMps: null, ...record.fix } };
  }
  if (record.type === 'backupEnd') return null;
  if (record.type !== 'cmd') return { kind: record.paused ? 'pause' : 'resume', tMs };
  const { action } = record;
  if (action === 'discard' || action === 'leave') return null;
  return { kind: action === 'start' ? 'resume' : action, tMs };
}

/** Parses a journal file into log entries, chunk by chunk. */
export function createJournalReader() {
  const entries: LogEntry[] = [];
  let header: JournalHeader | undefined;
  let routeStartMs = 0;
  let minPhoneDistanceM = Infinity;
  let partialLine = '';

  function readLine(line: string) {
    header ??= decodeJson(journalHeaderSchema, line);
    // Repeated headers and lines truncated by a kill do not decode, and are skipped.
    const record = decodeJson(journalRecordSchema, line);
    const entry = header && record && toLogEntry(record, Date.parse(header.startedAt));
    if (!entry) return;
    insertEntry(entries, entry);
    if (record.type === 'backupStart') routeStartMs = entry.tMs;
    if (record.type === 'cmd') minPhoneDistanceM = record.minPhoneDistanceM ?? Infinity;
  }

  return {
    read(chunk: string): void {
      const lines = (partialLine + chunk).split('\n');
      partialLine = lines.pop()!;
      lines.forEach(readLine);
    },
    end(): JournalFile {
      readLine(partialLine);
      // A ride that was not resumed after a kill ends there, before its last readings.
      const finishIndex = entries.findIndex(({ kind }) => kind === 'finish');
      if (!header || finishIndex < 0) throw new Error('Its file arrived incomplete.');
      const routeEntries = entries
        .slice(0, finishIndex + 1)
        .filter(({ tMs }) => tMs >= routeStartMs);
      return { header, entries, routeEntries, routeStartMs, minPhoneDistanceM };
    },
  };
}

/** Makes `originMs` the new time 0. Earlier samples are dropped, and earlier commands move to 0. */
export function rebaseEntries(entries: LogEntry[], originMs: number): LogEntry[] {
  if (originMs === 0) return entries;
  return entries
    .filter(({ kind, tMs }) => kind !== 'sample' || tMs >= originMs)
    .map((entry) => ({ ...entry, tMs: Math.max(0, entry.tMs - originMs) }));
}

/** Keeps `entries` sorted by `tMs`, and merges samples that fall in the same second. */
function insertEntry(entries: LogEntry[], entry: LogEntry): void {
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
