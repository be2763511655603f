import {
  AutoRenewStatus,
  Environment,
  SignedDataVerifier,
  Status,
  type JWSTransactionDecodedPayload,
  type LastTransactionsItem,
} from '@apple/app-store-server-library';
import { createAppStoreApi } from './app-store-api';
import type { AppleConfig } from './config';
import { PRO_PRODUCT_ID } from './contract';
import { EARLIEST, type Claim, type Subscription } from './subscription';

// App Review and TestFlight buy in the sandbox. Xcode and LocalTesting must never be listed:
// for those the library skips the signature check.
const ENVIRONMENTS = [
  { environment: Environment.PRODUCTION, store: 'apple' },
  { environment: Environment.SANDBOX, store: 'apple-sandbox' },
] as const;

const WITHOUT_ACCESS: unknown[] = [Status.EXPIRED, Status.BILLING_RETRY, Status.REVOKED];

/** Both readers give null for what Apple did not sign for this app. */
export function createAppStore(
  config: AppleConfig,
  send: typeof fetch,
  onRejected: (error: unknown) => void,
) {
  const readers = ENVIRONMENTS.map((each) => createReader(config, each, send));
  function handleRejection(error: unknown) {
    onRejected(error);
    return null;
  }
  return {
    readReceipt: (token: string) =>
      Promise.any(readers.map((reader) => reader.readReceipt(token))).catch(handleRejection),
    readNotification: (payload: string) =>
      Promise.any(readers.map((reader) => reader.readNotification(payload))).catch(handleRejection),
  };
}

function createReader(
  config: AppleConfig,
  { environment, store }: (typeof ENVIRONMENTS)[number],
  send: typeof fetch,
) {
  const { rootCertificates, bundleId, appId } = config;
  // Online checks would refuse every receipt in an outage, and old ones once their certificate ends.
  const verifier = new SignedDataVerifier(rootCertificates, false, environment, bundleId, appId);
  const api = createAppStoreApi(config, environment, send);

  async function readStatus(item: LastTransactionsItem = {}): Promise<Subscription | null> {
    const { status, signedTransactionInfo, signedRenewalInfo } = item;
    if (!signedTransactionInfo) return null;
    const transaction = await verifier.verifyAndDecodeTransaction(signedTransactionInfo);
    const paid = readTransaction(store, transaction);
    if (!paid) return null;
    const renewal = signedRenewalInfo
      ? await verifier.verifyAndDecodeRenewalInfo(signedRenewalInfo)
      : {};
    const graceEndMs = renewal.gracePeriodExpiresDate ?? 0;
    const paidUntil = WITHOUT_ACCESS.includes(status) ? null : paid.proUntil;
    return {
      ...paid,
      proUntil: paidUntil && new Date(Math.max(paidUntil.getTime(), graceEndMs)),
      mayRenew: renewal.autoRenewStatus === AutoRenewStatus.ON,
      reportedAt: new Date(Math.max(transaction.signedDate ?? 0, renewal.signedDate ?? 0)),
    };
  }

  return {
    async readReceipt(token: string): Promise<Claim | null> {
      const signed = readTransaction(store, await verifier.verifyAndDecodeTransaction(token));
      if (!signed) return null;
      return {
        key: signed,
        signed,
        async askStore() {
          const status = await api.fetchStatus(signed.id);
          // Without a record in the App Store, the signed expiry date decides.
          return status ? readStatus(status) : signed;
        },
      };
    },

    /** Every kind of notification carries the subscription's state, so its kind doesn't matter. */
    async readNotification(payload: string): Promise<{ report: Subscription | null }> {
      const { data } = await verifier.verifyAndDecodeNotification(payload);
      return { report: await readStatus(data) };
    },
  };
}

function readTransaction(
  store: Subscription['store'],
  transaction: JWSTransactionDecodedPayload,
): Subscription | null {
  const { productId, originalTransactionId: id, purchaseDate, expiresDate } = transaction;
  if (productId !== PRO_PRODUCT_ID || !id || !purchaseDate || !expiresDate) return null;
  const revoked = transaction.revocationDate !== undefined;
  return {
    store,
    id,
    proUntil: revoked ? null : new Date(expiresDate),
    mayRenew: true,
    periodStart: new Date(purchaseDate),
    // A bare transaction cannot show a grace period, so only a revoked one outranks a full report.
    reportedAt: revoked ? new Date(transaction.signedDate ?? 0) : EARLIEST,
  };
}
