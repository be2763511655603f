import type { LogEntry } from '@/core/ride/log';
import { STRAP_GAP_MS } from './sampler';

/**
 * Fills heart-rate gaps longer than `STRAP_GAP_MS` from `getLateHr`. A shorter gap is a strap that
 * skipped a sample, so entries are buffered until the gap's length is known.
 */
export function createHeartRateFiller(
  getLateHr: (tMs: number) => number | null,
  emit: (entry: LogEntry) => void,
) {
  const buffer: LogEntry[] = [];
  let lastReadingMs = -Infinity;

  function fillAndFlush() {
    for (const entry of buffer.splice(0)) {
      if (entry.kind === 'sample') entry.hr ??= getLateHr(entry.tMs);
      emit(entry);
    }
  }

  function addEntry(entry: LogEntry) {
    const hasReading = entry.kind === 'sample' && entry.hr !== null;
    buffer.push(entry);
    if (entry.tMs - lastReadingMs > STRAP_GAP_MS) fillAndFlush();
    else if (hasReading) buffer.splice(0).forEach(emit);
    if (hasReading) lastReadingMs = entry.tMs;
  }

  return { addEntry, fillAndFlush };
}
