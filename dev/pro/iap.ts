import type { ErrorCode, ProductSubscription, Purchase } from 'expo-iap';
import mitt from 'mitt';
import type { IapLibrary } from '@/platform/pro/billing';
import { PRO_PRODUCT_ID } from '../../server/subscriptions/src/contract';
import { createKnob } from '../memory';
import type { World } from '../world';
import type { StoreAccount } from './store-account';

const PRODUCT: ProductSubscription = {
  platform: 'ios',
  type: 'subs',
  typeIOS: 'auto-renewable-subscription',
  id: PRO_PRODUCT_ID,
  title: 'Pro',
  displayNameIOS: 'Pro',
  description: 'Bike Computer Pro',
  currency: 'USD',
  displayPrice: '$19.99',
  subscriptionPeriodNumberIOS: '1',
  subscriptionPeriodUnitIOS: 'year',
  introductoryPricePaymentModeIOS: 'empty',
  isFamilyShareableIOS: false,
  jsonRepresentationIOS: '{}',
};

const PAYMENT_ERRORS = {
  cancelled: 'user-cancelled',
  refused: 'purchase-error',
  pending: 'deferred-payment',
} as const;

const storeError = (code: `${ErrorCode}`) =>
  Object.assign(new Error(code), { code: code as ErrorCode });

/** expo-iap as it behaves on iOS. */
export function createStandInIap(world: World, account: StoreAccount) {
  const nextPayment = world.remember<'paid' | keyof typeof PAYMENT_ERRORS>('store.payment', 'paid');
  /** False on a new phone, until purchases are restored. */
  const knownToPhone = world.remember('store.knownToPhone', true);
  const unfinished = world.remember('store.unfinished', false);
  const managementOpened = createKnob(false);
  const events = mitt<{ purchase: Purchase; error: ReturnType<typeof storeError> }>();
  let connected = false;

  const currentPurchase = async (): Promise<Purchase> => ({
    id: account.transactionId,
    transactionId: account.transactionId,
    productId: PRO_PRODUCT_ID,
    store: 'apple',
    purchaseState: 'purchased',
    purchaseToken: await account.receipt(),
    isAutoRenewing: true,
    quantity: 1,
    transactionDate: world.clock.nowMs(),
  });

  /** Also what happens when a parent or a bank approves a pending payment. */
  async function completePayment() {
    account.subscription.set('active');
    knownToPhone.set(true);
    unfinished.set(true);
    events.emit('purchase', await currentPurchase());
  }

  function requireNetwork() {
    if (!world.online.get()) throw storeError('network-error');
  }

  const library: IapLibrary = {
    async initConnection() {
      const replay = !connected && unfinished.get();
      connected = true;
      if (replay) events.emit('purchase', await currentPurchase());
      return true;
    },
    async fetchProducts({ skus }) {
      requireNetwork();
      return skus.includes(PRODUCT.id) ? [PRODUCT] : [];
    },
    async requestPurchase() {
      requireNetwork();
      const payment = nextPayment.get();
      if (payment === 'paid') void completePayment();
      else events.emit('error', storeError(PAYMENT_ERRORS[payment]));
      return [];
    },
    async restorePurchases() {
      // The native module does not map the errors of this call to an ErrorCode.
      if (!world.online.get()) {
        throw Object.assign(new Error('UnexpectedException'), { code: 'ERR_UNEXPECTED' });
      }
      knownToPhone.set(true);
    },
    async getAvailablePurchases() {
      const purchase = await currentPurchase();
      return knownToPhone.get() && account.entitled() ? [purchase] : [];
    },
    finishTransaction: async () => unfinished.set(false),
    deepLinkToSubscriptions: async () => managementOpened.set(true),
    purchaseUpdatedListener(listener) {
      events.on('purchase', listener);
      return { remove: () => events.off('purchase', listener) };
    },
    purchaseErrorListener(listener) {
      events.on('error', listener);
      return { remove: () => events.off('error', listener) };
    },
  };
  return { library, nextPayment, knownToPhone, unfinished, managementOpened, completePayment };
}
