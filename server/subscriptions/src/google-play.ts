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

interface ErrorResponse {
  error?: { errors?: { reason?: string }[] };
}

/** This 404 is a configuration error, and says nothing about the token. */
function isApplicationNotFound({ error }: ErrorResponse): boolean {
  return error?.errors?.[0]?.reason === 'applicationNotFound';
}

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
    if (isApplicationNotFound(data as ErrorResponse)) {
      throw new Error(`Google Play has no app with GOOGLE_PACKAGE_NAME ${packageName}.`);
    }
    if (status !== 200) return null;
    const item = data.lineItems?.find(({ productId }) => productId === PRO_PRODUCT_ID);
    if (!item?.expiryTime) return null;
    return {
      ...key,
      proUntil: WITH_ACCESS.includes(data.subscriptionState) ? new Date(item.expiryTime) : null,
      // A cancelled subscription can be resumed with the same token, and no notification arrives.
      mayRenew: true,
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
