import { atom, type Atom } from 'jotai/vanilla';
import type { Cancel } from '@/core/clock';
import { trackEntitlement, type EntitlementNeeds, type ProStatus } from './entitlement';
import { createPaywallState } from './paywall-state';
import type { Offer, PaymentResult } from './platform';
import { PRO_FEATURES, type ProFeature } from './pro-features';

export type PurchaseOutcome = 'pro' | Exclude<PaymentResult, 'paid'> | 'rejected' | 'unconfirmed';
export type RestoreOutcome = 'pro' | 'nothingToRestore' | 'unconfirmed';

interface PaywallService {
  /** Shows the paywall, and tells whether the rider has Pro when it has closed. */
  present(feature?: ProFeature): Promise<boolean>;
  purchase(): Promise<PurchaseOutcome>;
  restore(): Promise<RestoreOutcome>;
  onStatusChange(listener: (status: ProStatus) => void): Cancel;
}

export interface ProService extends PaywallService {
  statusAtom: Atom<ProStatus>;
  unlockedAtom(feature: ProFeature): Atom<boolean>;
  /** The `pro_feature` gate: true at once for Pro, else the outcome of the paywall. */
  gate(feature: ProFeature): Promise<boolean>;
  offer(): Promise<Offer>;
  paywall: ReturnType<typeof createPaywallState>;
}

const AFTER_PAYMENT = { pro: 'pro', free: 'rejected', unreachable: 'unconfirmed' } as const;
const AFTER_RESTORE = { pro: 'pro', free: 'nothingToRestore', unreachable: 'unconfirmed' } as const;

const alwaysAtom = atom(true);

export async function createProService(needs: EntitlementNeeds): Promise<ProService> {
  const { store, billing, verifyReceipt } = needs;
  const { statusAtom, check } = await trackEntitlement(needs);
  const hasProAtom = atom((get) => get(statusAtom) === 'pro');
  const paywall = createPaywallState(store);

  /** No one is charged for a receipt that nothing can verify. */
  function requireServer() {
    if (!verifyReceipt) {
      throw new Error('This build cannot sell Pro: EXPO_PUBLIC_SUBSCRIPTIONS_URL was not set.');
    }
  }

  const pro: ProService = {
    statusAtom,
    paywall,
    unlockedAtom: (feature) => (PRO_FEATURES[feature].paid ? hasProAtom : alwaysAtom),
    gate: async (feature) => store.get(pro.unlockedAtom(feature)) || pro.present(feature),
    present: async (feature) => (await paywall.open({ feature })) && store.get(hasProAtom),
    onStatusChange: (listener) => store.sub(statusAtom, () => listener(store.get(statusAtom))),
    async offer() {
      requireServer();
      return billing.offer();
    },
    async purchase() {
      requireServer();
      const payment = await billing.buy();
      return payment === 'paid' ? AFTER_PAYMENT[await check()] : payment;
    },
    async restore() {
      requireServer();
      await billing.restore();
      return AFTER_RESTORE[await check()];
    },
  };

  pro.onStatusChange((status) => {
    if (status === 'pro') paywall.close();
  });
  return pro;
}
