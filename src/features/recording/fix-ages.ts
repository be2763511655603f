import type { Clock } from '@/core/clock';
import type { Fix } from '@/core/ride/log';
import type { StampedFix } from './platform';

export interface AgedFix {
  ageMs: number;
  fix: Fix;
}

// Delivery latency varies by less than this between consecutive on-time batches.
const JITTER_MS = 500;
// An older batch was cached, or was timestamped before a clock change.
const MAX_BATCH_AGE_MS = 900_000;
// How many consecutive batches with equal lag replace the offset estimate.
const BATCH_COUNT_TO_REPLACE = { unconfirmed: 2, confirmed: 10 };

/**
 * Estimates the age of fixes whose timestamps come from another clock than the phone's.
 * Lag (wall clock minus timestamp) is clock offset plus latency. Latency is never negative,
 * so a lower lag lowers the offset at once; a higher lag counts as latency until it persists.
 */
export function createFixAgeEstimator(clock: Pick<Clock, 'nowMs' | 'steadyMs'>) {
  let offsetMs = 0;
  let offsetState: keyof typeof BATCH_COUNT_TO_REPLACE = 'unconfirmed';
  let equalLagCount = 0;
  let previous = { stampMs: -Infinity, lagMs: Infinity, wallOriginMs: 0 };

  function updateOffset(stampMs: number, nowMs: number) {
    const lagMs = nowMs - stampMs;
    const wallOriginMs = nowMs - clock.steadyMs();
    const hasWallClockJumped = Math.abs(wallOriginMs - previous.wallOriginMs) > JITTER_MS;
    const isNewer = stampMs - previous.stampMs > JITTER_MS;
    const hasEqualLag = Math.abs(lagMs - previous.lagMs) < JITTER_MS;
    equalLagCount = isNewer && hasEqualLag ? equalLagCount + 1 : 1;
    previous = { stampMs, lagMs, wallOriginMs };

    if (hasWallClockJumped) offsetState = 'unconfirmed';
    if (Math.abs(lagMs - offsetMs) <= JITTER_MS) {
      offsetMs = Math.min(offsetMs, lagMs);
      offsetState = 'confirmed';
    } else if (lagMs < offsetMs || equalLagCount >= BATCH_COUNT_TO_REPLACE[offsetState]) {
      offsetMs = lagMs;
      offsetState = 'unconfirmed';
    }
  }

  return function estimateFixAges(batch: StampedFix[]): AgedFix[] {
    const nowMs = clock.nowMs();
    updateOffset(batch.at(-1)!.stampMs, nowMs);
    const fixes = batch.map(({ fix, stampMs }) => ({ fix, ageMs: nowMs - stampMs - offsetMs }));
    return fixes.at(-1)!.ageMs <= MAX_BATCH_AGE_MS ? fixes : [];
  };
}
