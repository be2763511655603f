import type * as ExpoIap from 'expo-iap';
import type { Billing, PaymentResult, StorePurchase } from '@/features/pro/platform';
import { PRO_PRODUCT_ID as sku } from '../../../server/subscriptions/src/contract';
import { readPlan } from './plan';

export type IapLibrary = Pick<
  typeof ExpoIap,
  | 'initConnection'
  | 'fetchProducts'
  | 'requestPurchase'
  | 'restorePurchases'
  | 'getAvailablePurchases'
  | 'finishTransaction'
  | 'purchaseUpdatedListener'
  | 'purchaseErrorListener'
  | 'deepLinkToSubscriptions'
>;

type StoreError = { code?: `${ExpoIap.ErrorCode}` };

/** Any other error of a payment is a refusal. */
const MEANINGS: Partial<Record<`${ExpoIap.ErrorCode}`, PaymentResult | 'unreachable'>> = {
  'user-cancelled': 'cancelled',
  'deferred-payment': 'pending',
  pending: 'pending',
  'already-owned': 'paid',
  'duplicate-purchase': 'paid',
  'init-connection': 'unreachable',
  'network-error': 'unreachable',
  'query-product': 'unreachable',
  'service-disconnected': 'unreachable',
  'service-error': 'unreachable',
  'service-timeout': 'unreachable',
};

const meaningOf = ({ code }: StoreError) => (code && MEANINGS[code]) ?? 'refused';
const unreachable = () =>
  new Error('The store cannot be reached. Check your connection and try again.');

export function createBilling(iap: IapLibrary, androidPackage: string | undefined): Billing {
  /** The store's own list can lag behind a payment, and leaves out what has since expired. */
  const unfinished = new Map<string, ExpoIap.Purchase>();
  const listeners: (() => void)[] = [];
  let endPayment: ((result: PaymentResult | 'unreachable') => void) | undefined;

  function receive(purchase: ExpoIap.Purchase) {
    if (purchase.productId !== sku) return;
    if (purchase.purchaseState !== 'purchased') return endPayment?.('pending');
    unfinished.set(purchase.id, purchase);
    if (endPayment) endPayment('paid');
    else for (const listener of listeners) listener();
  }
  iap.purchaseUpdatedListener(receive);
  iap.purchaseErrorListener((error) => endPayment?.(meaningOf(error)));

  /** Connecting again costs nothing, and Google Play drops idle connections. */
  async function withStore<T>(work: () => Promise<T>): Promise<T> {
    try {
      await iap.initConnection();
      return await work();
    } catch (error) {
      throw meaningOf(error as StoreError) === 'unreachable' ? unreachable() : error;
    }
  }

  async function fetchPlan() {
    const products = await withStore(() => iap.fetchProducts({ skus: [sku], type: 'subs' }));
    const product = products?.[0];
    const plan = product?.type === 'subs' && readPlan(product);
    if (!plan) throw new Error('The store does not offer Pro to this account.');
    return plan;
  }

  function toStorePurchase(purchase: ExpoIap.Purchase): StorePurchase | [] {
    const { id, productId, purchaseState, store, purchaseToken: token } = purchase;
    if (productId !== sku || purchaseState !== 'purchased' || !token) return [];
    if (store !== 'apple' && store !== 'google') return [];
    const acknowledged = 'isAcknowledgedAndroid' in purchase && purchase.isAcknowledgedAndroid;
    return {
      receipt: { store, token },
      async finish(valid) {
        // Apple replays a transaction until it is finished. Google refunds one that never is.
        if (store === 'apple' ? unfinished.has(id) : valid && !acknowledged) {
          await iap.finishTransaction({ purchase, isConsumable: false });
        }
        unfinished.delete(id);
      },
    };
  }

  return {
    offer: fetchPlan,

    async buy() {
      const { offerToken } = await fetchPlan();
      const subscriptionOffers = offerToken ? [{ sku, offerToken }] : [];
      const request = { apple: { sku }, google: { skus: [sku], subscriptionOffers } };
      const result = await new Promise<PaymentResult | 'unreachable'>((resolve) => {
        endPayment = resolve;
        iap.requestPurchase({ type: 'subs', request }).then(
          // iOS keeps from the listener a transaction that it has delivered before.
          (bought) => endPayment && [bought ?? []].flat().forEach(receive),
          (error: StoreError) => resolve(meaningOf(error)),
        );
      });
      endPayment = undefined;
      if (result === 'unreachable') throw unreachable();
      return result;
    },

    async restore() {
      try {
        await withStore(iap.restorePurchases);
      } catch (cause) {
        // On iOS a network failure and a cancelled sign-in both reject with ERR_UNEXPECTED.
        throw new Error('Check your connection, sign in to the store and try again.', { cause });
      }
    },

    async purchases() {
      const listed = await withStore(() => iap.getAvailablePurchases()).catch(() => []);
      const byId = new Map([...unfinished, ...listed.map((each) => [each.id, each] as const)]);
      return [...byId.values()].flatMap(toStorePurchase);
    },

    onPurchase: (listener) => void listeners.push(listener),
    openManagement: () =>
      withStore(() =>
        iap.deepLinkToSubscriptions({ skuAndroid: sku, packageNameAndroid: androidPackage }),
      ),
  };
}
