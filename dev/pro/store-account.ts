import { createSerialQueue } from '@/core/serial-queue';
import type { World } from '../world';
import type { SubscriptionState } from './subscription-state';

export type StoreAccount = ReturnType<typeof createStoreAccount>;

/** The rider's account with the App Store. With `storeUrl`, its receipts are signed there. */
export function createStoreAccount(world: World, storeUrl: string | undefined) {
  const subscription = world.remember<SubscriptionState | 'none'>('subscription', 'none');
  const transactionId = world.remember('store.transactionId', '');
  const lastReceipt = world.remember('store.receipt', storeUrl ? null : 'unsigned-receipt');
  const enqueue = createSerialQueue();
  if (!transactionId.get()) transactionId.set(crypto.getRandomValues(new Uint32Array(2)).join(''));

  /** Sends the whole state each time, so a restarted stand-in store catches up. */
  async function tellStore() {
    const state = subscription.get();
    if (!storeUrl || state === 'none') return;
    const response = await world.fetch(`${storeUrl}/subscriptions/${transactionId.get()}`, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({ state }),
    });
    if (response.ok) lastReceipt.set(await response.text());
  }

  // Offline, StoreKit gives the receipt that it last had.
  const receipt = () => enqueue(tellStore).then(lastReceipt.get, lastReceipt.get);
  subscription.subscribe(() => void receipt());

  return {
    subscription,
    transactionId: transactionId.get(),
    receipt,
    entitled: () => ['active', 'grace'].includes(subscription.get()),
  };
}
