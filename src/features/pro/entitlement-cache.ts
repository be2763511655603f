import * as z from 'zod/mini';
import { readPreference, writePreference } from '@/storage/preferences';
import {
  entitlementSchema,
  receiptSchema,
  type Entitlement,
  type Receipt,
} from '../../../server/subscriptions/src/contract';
import type { Basics } from '../basics';
import type { ProPlatform } from './platform';

const KEY = 'pro.entitlement';
const HOUR_MS = 3_600_000;
const LIFETIME_MS = 7 * 24 * HOUR_MS;
const MAX_CLOCK_CORRECTION_MS = 2 * HOUR_MS;

const entrySchema = z.object({
  entitlement: entitlementSchema,
  receipt: receiptSchema,
  /** The phone's wall clock when the server's response arrived. */
  receivedAtMs: z.number(),
  /** The entry's age when the phone's uptime was `uptimeMs`. It never decreases. */
  ageMs: z.number(),
  uptimeMs: z.number(),
});

type Entry = z.infer<typeof entrySchema>;
type Dependencies = Pick<Basics, 'database' | 'clock'> & Pick<ProPlatform, 'getUptimeMs'>;

/** The server's last response, which is valid for seven days. */
export async function openEntitlementCache({ database, clock, getUptimeMs }: Dependencies) {
  let cached = await database.read((db) => readPreference(db, KEY, entrySchema));

  /** The wall clock can be set back and uptime resets at a reboot, so the greater age applies. */
  function getAgeMs(entry: Entry): number {
    const uptimeMs = getUptimeMs();
    const hasRebooted = uptimeMs < entry.uptimeMs;
    const uptimeAgeMs = entry.ageMs + (hasRebooted ? uptimeMs : uptimeMs - entry.uptimeMs);
    const wallAgeMs = clock.nowMs() - entry.receivedAtMs;
    const isClockSetBack = wallAgeMs < uptimeAgeMs - MAX_CLOCK_CORRECTION_MS;
    // Neither clock has measured the time before the reboot.
    if (hasRebooted && isClockSetBack) return LIFETIME_MS;
    return Math.max(wallAgeMs, uptimeAgeMs);
  }

  function saveEntry(entry: Omit<Entry, 'uptimeMs'>) {
    cached = { ...entry, uptimeMs: getUptimeMs() };
    // On a full disk the entry remains in memory, and the next launch queries the server again.
    database.write((db) => writePreference(db, KEY, cached)).catch(() => undefined);
  }

  return {
    /** The receipt that last granted Pro, even if the entry has expired. */
    getReceipt: () => (cached?.entitlement.pro ? cached.receipt : undefined),
    getRemainingMs: () =>
      cached?.entitlement.pro ? Math.max(0, LIFETIME_MS - getAgeMs(cached)) : 0,
    replaceEntry: (entitlement: Entitlement, receipt: Receipt) =>
      saveEntry({ entitlement, receipt, receivedAtMs: clock.nowMs(), ageMs: 0 }),
    /** Persists the current age, so that a later reboot or clock change cannot reduce it. */
    saveAge() {
      if (cached?.entitlement.pro) saveEntry({ ...cached, ageMs: getAgeMs(cached) });
    },
  };
}
