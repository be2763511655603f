import { atom, type Atom } from 'jotai/vanilla';
import type { Cancel } from '@/core/clock';
import { createSerialQueue } from '@/core/serial-queue';
import type { Basics } from '../basics';
import { openEntitlementCache } from './entitlement-cache';
import type { ProPlatform, StorePurchase } from './platform';

/** `unconfirmed`: there is a receipt, no answer about it in the cache, and no server in reach. */
export type ProStatus = 'free' | 'pro' | 'unconfirmed';

export type CheckResult = 'pro' | 'free' | 'unreachable';

export type EntitlementNeeds = Pick<Basics, 'store' | 'database' | 'clock' | 'appActiveAtom'> &
  Pick<ProPlatform, 'billing' | 'verifyReceipt'>;

const FIRST_RETRY_MS = 5000;
const LONGEST_RETRY_MS = 300_000;

/** Keeps the rider's status in step with the store and the server. */
export async function trackEntitlement(needs: EntitlementNeeds) {
  const { store, clock, appActiveAtom, billing, verifyReceipt } = needs;
  const cache = await openEntitlementCache(needs);
  const statusAtom = atom<ProStatus>('free');
  const enqueue = createSerialQueue();
  let failures = 0;
  let cancelTimer: Cancel | undefined;

  function publish() {
    const remainingMs = cache.remainingMs();
    const waiting = failures > 0 || cache.receipt() !== undefined;
    const status = remainingMs > 0 ? 'pro' : waiting ? 'unconfirmed' : 'free';
    cancelTimer?.();
    if (status !== 'free' && store.get(appActiveAtom)) {
      const retryMs = Math.min(FIRST_RETRY_MS * 2 ** Math.max(0, failures - 1), LONGEST_RETRY_MS);
      cancelTimer = clock.after(status === 'pro' ? remainingMs : retryMs, refresh);
    }
    store.set(statusAtom, status);
  }

  /** A store that fails or has forgotten a purchase takes nothing away: the server decides. */
  async function listPurchases(): Promise<StorePurchase[]> {
    const purchases = await billing.purchases();
    const receipt = cache.receipt();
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
    if (answer) cache.replace(answer.entitlement, answer.receipt);
    return granted ? 'pro' : 'free';
  }

  function check(): Promise<CheckResult> {
    return enqueue(async () => {
      const result = await askServer();
      failures = result === 'unreachable' ? failures + 1 : 0;
      publish();
      return result;
    });
  }

  function age() {
    cache.saveAge();
    publish();
  }

  function refresh() {
    age();
    void check();
  }

  billing.onPurchase(() => void check());
  store.sub(appActiveAtom, () => (store.get(appActiveAtom) ? refresh() : age()));
  refresh();

  return { statusAtom: statusAtom as Atom<ProStatus>, check };
}
