import {
  AutoRenewStatus,
  Environment,
  NotificationTypeV2 as Notification,
  Status,
  type JWSRenewalInfoDecodedPayload,
  type JWSTransactionDecodedPayload,
  type LastTransactionsItem,
  type ResponseBodyV2DecodedPayload,
} from '@apple/app-store-server-library';
import { PRO_PRODUCT_ID } from '../../server/subscriptions/src/contract';
import type { SigningChain } from './signing-chain';
import type { SubscriptionState } from './subscription-state';

export const APPLE_APP = { bundleId: 'com.example.bikecomputer', appAppleId: 1_234_567_890 };

export type AppleRecord = Awaited<ReturnType<typeof signRecord>>;

const DAY_MS = 86_400_000;
const PERIOD_MS = 30 * DAY_MS;
const GRACE_MS = 16 * DAY_MS;

const STATES: Record<SubscriptionState, { status: Status; notificationType: Notification }> = {
  active: { status: Status.ACTIVE, notificationType: Notification.DID_RENEW },
  grace: { status: Status.BILLING_GRACE_PERIOD, notificationType: Notification.DID_FAIL_TO_RENEW },
  retrying: { status: Status.BILLING_RETRY, notificationType: Notification.GRACE_PERIOD_EXPIRED },
  expired: { status: Status.EXPIRED, notificationType: Notification.EXPIRED },
  refunded: { status: Status.REVOKED, notificationType: Notification.REFUND },
};

/** All that the App Store signs when a subscription enters `state`. `fields` have the last word. */
export async function signRecord(
  { sign }: SigningChain,
  state: SubscriptionState,
  fields: JWSTransactionDecodedPayload & { purchaseDate: number; signedDate: number },
) {
  const { originalTransactionId, purchaseDate, signedDate } = fields;
  const { status, notificationType } = STATES[state];
  const transaction: JWSTransactionDecodedPayload = {
    bundleId: APPLE_APP.bundleId,
    environment: Environment.PRODUCTION,
    productId: PRO_PRODUCT_ID,
    transactionId: String(purchaseDate),
    expiresDate: ['active', 'refunded'].includes(state) ? purchaseDate + PERIOD_MS : Date.now(),
    revocationDate: state === 'refunded' ? signedDate : undefined,
    ...fields,
  };
  const { environment, bundleId } = transaction;
  const renewal: JWSRenewalInfoDecodedPayload = {
    originalTransactionId,
    environment,
    signedDate,
    autoRenewStatus: state === 'expired' ? AutoRenewStatus.OFF : AutoRenewStatus.ON,
    gracePeriodExpiresDate: state === 'grace' ? signedDate + GRACE_MS : undefined,
  };
  const receipt = await sign(transaction);
  const signed = { status, signedTransactionInfo: receipt, signedRenewalInfo: await sign(renewal) };
  const appAppleId = environment === Environment.PRODUCTION ? APPLE_APP.appAppleId : undefined;
  const notification = await sign({
    notificationType,
    notificationUUID: crypto.randomUUID(),
    version: '2.0',
    signedDate,
    data: { ...signed, environment, bundleId, appAppleId },
  } satisfies ResponseBodyV2DecodedPayload);
  const statusItem: LastTransactionsItem = { ...signed, originalTransactionId };
  return { state, transaction, receipt, notification, statusItem };
}
