import * as z from 'zod/mini';
import { readPreference, writePreference } from '@/storage/preferences';
import {
  entitlementSchema,
  receiptSchema,
  type Entitlement,
  type Receipt,
} from '../../../server/subscriptions/src/contract';
import type { Basics } from '../basics';

const KEY = 'pro.entitlement';
const HOUR_MS = 3_600_000;
const LIFETIME_MS = 7 * 24 * HOUR_MS;
/** A clock may be corrected by this much. Set back further, it says nothing of the cache's age. */
const LARGEST_CORRECTION_MS = 2 * HOUR_MS;

const cachedSchema = z.object({
  entitlement: entitlementSchema,
  receipt: receiptSchema,
  /** The age of the server's answer when the phone's clock read `agedAtMs`. It only grows. */
  ageMs: z.number(),
  agedAtMs: z.number(),
});

/** The server's last answer, which stands for seven days. */
export async function openEntitlementCache({
  database,
  clock,
}: Pick<Basics, 'database' | 'clock'>) {
  let cached = await database.read((db) => readPreference(db, KEY, cachedSchema));
  let agedAtSteadyMs = clock.steadyMs();

  function ageMs(): number {
    if (!cached) return LIFETIME_MS;
    const wallMs = clock.nowMs() - cached.agedAtMs;
    const steadyMs = clock.steadyMs() - agedAtSteadyMs;
    if (steadyMs - wallMs > LARGEST_CORRECTION_MS) return LIFETIME_MS;
    return cached.ageMs + Math.max(wallMs, steadyMs);
  }

  function save(entitlement: Entitlement, receipt: Receipt, ageMs: number) {
    cached = { entitlement, receipt, ageMs, agedAtMs: clock.nowMs() };
    agedAtSteadyMs = clock.steadyMs();
    // On a full disk the answer still holds in memory, and the next launch asks again.
    database.write((db) => writePreference(db, KEY, cached)).catch(() => undefined);
  }

  return {
    /** The receipt that last gave Pro, however long ago. */
    receipt: () => (cached?.entitlement.pro ? cached.receipt : undefined),
    remainingMs: () => (cached?.entitlement.pro ? Math.max(0, LIFETIME_MS - ageMs()) : 0),
    replace: (entitlement: Entitlement, receipt: Receipt) => save(entitlement, receipt, 0),
    /** Stores the time used so far, so that no later change of the clock wins it back. */
    saveAge() {
      if (cached?.entitlement.pro) save(cached.entitlement, cached.receipt, ageMs());
    },
  };
}
