import type { ProductSubscription, Purchase, SubscriptionOffer } from 'expo-iap';
import { describe, expect, test, vi } from 'vitest';
import { PRO_PRODUCT_ID as sku } from '../../../server/subscriptions/src/contract';
import { createBilling, type IapLibrary } from './billing';

function playOffer(token: string, phases: [price: string, period: string][]) {
  const pricingPhaseList = phases.map(([formattedPrice, billingPeriod]) => ({
    formattedPrice,
    billingPeriod,
  }));
  return { offerTokenAndroid: token, pricingPhasesAndroid: { pricingPhaseList } };
}

const PRODUCT = {
  platform: 'android',
  type: 'subs',
  subscriptionOffers: [
    playOffer('trial', [
      ['Free', 'P1W'],
      ['€5,99', 'P3M'],
    ]),
    playOffer('base', [['€5,99', 'P3M']]),
  ] as SubscriptionOffer[],
} as ProductSubscription;

/** Google Play, whose payments end in a purchase with these fields. */
function googlePlay(fields: Partial<Purchase> = {}) {
  const purchase = {
    id: 'GPA.1',
    productId: sku,
    store: 'google',
    purchaseState: 'purchased',
    purchaseToken: 'token',
    isAcknowledgedAndroid: false,
    ...fields,
  } as Purchase;
  let deliver: (purchase: Purchase) => void;
  const iap = {
    initConnection: async () => true,
    fetchProducts: vi.fn(async () => [PRODUCT]),
    requestPurchase: vi.fn(async () => (setTimeout(deliver, 0, purchase), [])),
    restorePurchases: vi.fn(),
    getAvailablePurchases: async () => [purchase],
    finishTransaction: vi.fn(),
    purchaseUpdatedListener: (listener) => ((deliver = listener), { remove: vi.fn() }),
    purchaseErrorListener: vi.fn(),
    deepLinkToSubscriptions: vi.fn(),
  } satisfies IapLibrary;
  return { iap, billing: createBilling(iap, 'com.example.bikecomputer') };
}

describe('on Google Play', () => {
  test('shows and sells the base plan', async () => {
    const { iap, billing } = googlePlay();
    const period = { count: 3, unit: 'month' };
    expect(await billing.offer()).toMatchObject({ price: '€5,99', period });
    expect(await billing.buy()).toBe('paid');
    const google = { skus: [sku], subscriptionOffers: [{ sku, offerToken: 'base' }] };
    expect(iap.requestPurchase.mock.lastCall).toMatchObject([{ request: { google } }]);
  });

  test('a pending purchase is no receipt', async () => {
    const { billing } = googlePlay({ purchaseState: 'pending' });
    expect(await billing.buy()).toBe('pending');
    expect(await billing.purchases()).toEqual([]);
  });

  test.for([
    { valid: true, isAcknowledgedAndroid: false, calls: 1 },
    { valid: true, isAcknowledgedAndroid: true, calls: 0 },
    { valid: false, isAcknowledgedAndroid: false, calls: 0 },
  ])('acknowledges only a valid purchase, once: %o', async ({ valid, calls, ...fields }) => {
    const { iap, billing } = googlePlay(fields);
    const [purchase] = await billing.purchases();
    await purchase!.finish(valid);
    expect(iap.finishTransaction).toHaveBeenCalledTimes(calls);
  });

  test('says so when the product is not on sale', async () => {
    const { iap, billing } = googlePlay();
    iap.fetchProducts.mockResolvedValue([]);
    await expect(billing.buy()).rejects.toThrow('The store does not offer Pro');
  });

  test('reads the outcome from a rejected call too', async () => {
    const { iap, billing } = googlePlay();
    iap.requestPurchase.mockRejectedValue({ code: 'already-owned' });
    expect(await billing.buy()).toBe('paid');
  });
});
