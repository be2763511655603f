import type { Fix } from '@/core/ride/log';
import type { StampedFix } from './platform';

export interface AgedFix {
  ageMs: number;
  fix: Fix;
}

// Delivery takes about equally long from one fix to the next.
const JITTER_MS = 500;
// No system holds a fix back for longer. It was cached, or stamped before the clock changed.
const OLDEST_MS = 900_000;

/**
 * Tells how old fixes are, though the receiver's clock may differ from the phone's.
 * One batch that looks old is old. Two in a row that look equally old show the clocks' difference,
 * and so does one from the future.
 */
export function createFixAger(): (batch: StampedFix[], nowMs: number) => AgedFix[] {
  let skewMs = 0;
  let last = { stampMs: -Infinity, lagMs: 0 };

  return (batch, nowMs) => {
    const { stampMs } = batch.at(-1)!;
    const lagMs = nowMs - stampMs;
    const isSteady = stampMs - last.stampMs > JITTER_MS && Math.abs(lagMs - last.lagMs) < JITTER_MS;
    if (lagMs < skewMs || (isSteady && lagMs - skewMs > JITTER_MS)) skewMs = lagMs;
    last = { stampMs, lagMs };
    return batch
      .map(({ fix, stampMs }) => ({ fix, ageMs: nowMs - stampMs - skewMs }))
      .filter(({ ageMs }) => ageMs <= OLDEST_MS);
  };
}
