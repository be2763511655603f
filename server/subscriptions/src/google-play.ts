import { createHash } from 'node:crypto';
import { androidpublisher, auth } from '@googleapis/androidpublisher';
import type { GoogleConfig } from './config';
import { PRO_PRODUCT_ID } from './contract';
import { EARLIEST, type Store, type Subscription, type SubscriptionKey } from './subscription';

/** A cancelled subscription runs to the end of what was paid for. */
const WITH_ACCESS: unknown[] = [
  'SUBSCRIPTION_STATE_ACTIVE',
  'SUBSCRIPTION_STATE_IN_GRACE_PERIOD',
  'SUBSCRIPTION_STATE_CANCELED',
];

/** Google's answers to a token that is malformed, unknown or long expired. */
const BAD_TOKEN_STATUSES = [400, 404, 410];

export function createGooglePlay(
  { packageName, serviceAccount }: GoogleConfig,
  send: typeof fetch,
): Store {
  const { purchases } = androidpublisher({
    version: 'v3',
    retry: false,
    validateStatus: (status) => status === 200 || BAD_TOKEN_STATUSES.includes(status),
    auth: new auth.JWT({
      email: serviceAccount.client_email,
      key: serviceAccount.private_key,
      scopes: 'https://www.googleapis.com/auth/androidpublisher',
      transporterOptions: { fetchImplementation: send },
    }),
  });

  async function askStore(key: SubscriptionKey, token: string): Promise<Subscription | null> {
    const reportedAt = new Date();
    const { status, data } = await purchases.subscriptionsv2.get({ packageName, token });
    if (status !== 200) return null;
    const item = data.lineItems?.find(({ productId }) => productId === PRO_PRODUCT_ID);
    if (!item?.expiryTime) return null;
    return {
      ...key,
      proUntil: WITH_ACCESS.includes(data.subscriptionState) ? new Date(item.expiryTime) : null,
      mayRenew: item.autoRenewingPlan?.autoRenewEnabled ?? false,
      // Google always describes the current period.
      periodStart: EARLIEST,
      reportedAt,
    };
  }

  return {
    async readReceipt(token) {
      const id = createHash('sha256').update(token).digest('hex');
      const key = { store: 'google', id } as const;
      return { key, askStore: () => askStore(key, token) };
    },
  };
}
