import { atom, type Atom } from 'jotai/vanilla';
import type { Cancel } from '@/core/clock';
import { createSerialQueue } from '@/core/serial-queue';
import type { Basics } from '../basics';
import { openEntitlementCache } from './entitlement-cache';
import type { ProPlatform, StorePurchase } from './platform';

/**
 * A receipt without a valid cache entry is `checking` until a request to the server has failed,
 * and `unconfirmed` after that.
 */
export type ProStatus = 'free' | 'pro' | 'checking' | 'unconfirmed';

export type CheckResult = 'pro' | 'free' | 'unreachable';

export type EntitlementNeeds = Pick<Basics, 'store' | 'database' | 'clock' | 'appActiveAtom'> &
  Pick<ProPlatform, 'billing' | 'verifyReceipt' | 'getUptimeMs'>;

const FIRST_RETRY_MS = 5000;
const MAX_RETRY_MS = 300_000;

/** Keeps the rider's status in step with the store and the server. */
export async function trackEntitlement(needs: EntitlementNeeds) {
  const { store, clock, appActiveAtom, billing, verifyReceipt } = needs;
  const cache = await openEntitlementCache(needs);
  const statusAtom = atom<ProStatus>('free');
  const enqueue = createSerialQueue();
  let failureCount = 0;
  let cancelTimer: Cancel | undefined;

  function getStatus(): ProStatus {
    if (cache.getRemainingMs() > 0) return 'pro';
    if (failureCount > 0) return 'unconfirmed';
    return cache.getReceipt() ? 'checking' : 'free';
  }

  function scheduleRefresh(status: ProStatus) {
    cancelTimer?.();
    if (!store.get(appActiveAtom)) return;
    if (status === 'pro') cancelTimer = clock.after(cache.getRemainingMs(), refreshStatus);
    if (status === 'unconfirmed') {
      const delayMs = Math.min(FIRST_RETRY_MS * 2 ** (failureCount - 1), MAX_RETRY_MS);
      cancelTimer = clock.after(delayMs, refreshStatus);
    }
  }

  function publishStatus() {
    const status = getStatus();
    scheduleRefresh(status);
    store.set(statusAtom, status);
  }

  /** A store that fails or has forgotten a purchase takes nothing away: the server decides. */
  async function listPurchases(): Promise<StorePurchase[]> {
    const purchases = await billing.purchases();
    const receipt = cache.getReceipt();
    return purchases.length === 0 && receipt ? [{ receipt, finish: async () => {} }] : purchases;
  }

  async function askServer(): Promise<CheckResult> {
    if (!verifyReceipt) return 'free';
    const answers = await Promise.all(
      (await listPurchases()).map(async ({ receipt, finish }) => {
        const entitlement = await verifyReceipt(receipt).catch(() => null);
        if (!entitlement) return null;
        // The store hands an unfinished purchase over again, so the next check tries once more.
        finish(entitlement.pro).catch(() => undefined);
        return { entitlement, receipt };
      }),
    );
    const granted = answers.find((answer) => answer?.entitlement.pro);
    if (!granted && answers.includes(null)) return 'unreachable';
    const answer = granted ?? answers[0];
    if (answer) cache.replaceEntry(answer.entitlement, answer.receipt);
    return granted ? 'pro' : 'free';
  }

  function check(): Promise<CheckResult> {
    return enqueue(async () => {
      const result = await askServer();
      failureCount = result === 'unreachable' ? failureCount + 1 : 0;
      publishStatus();
      return result;
    });
  }

  function updateCacheAge() {
    cache.saveAge();
    publishStatus();
  }

  function refreshStatus() {
    updateCacheAge();
    void check();
  }

  billing.onPurchase(() => void check());
  store.sub(appActiveAtom, () => (store.get(appActiveAtom) ? refreshStatus() : updateCacheAge()));
  refreshStatus();

  return { statusAtom: statusAtom as Atom<ProStatus>, check };
}
