import {
  APIError,
  APIException,
  AppStoreServerAPIClient,
  Environment,
  type LastTransactionsItem,
} from '@apple/app-store-server-library';
import type { AppleConfig } from './config';

const ORIGINS = {
  [Environment.PRODUCTION]: 'https://api.storekit.apple.com',
  [Environment.SANDBOX]: 'https://api.storekit-sandbox.apple.com',
};

type Transport = AppStoreServerAPIClient['makeFetchRequest'];

export function createAppStoreApi(
  { privateKey, keyId, issuerId, bundleId }: AppleConfig,
  environment: keyof typeof ORIGINS,
  send: typeof fetch,
) {
  /** Apple's client has no time-out, and offers this method for another transport. */
  class Client extends AppStoreServerAPIClient {
    protected override async makeFetchRequest(...request: Parameters<Transport>) {
      const [path, query, method, , headers] = request;
      const response = await send(`${ORIGINS[environment]}${path}?${query}`, { method, headers });
      return response as unknown as ReturnType<Transport>;
    }
  }
  const client = new Client(privateKey, keyId, issuerId, bundleId, environment);

  return {
    /** Resolves to undefined if the App Store has no record of `originalTransactionId`. */
    async fetchStatus(originalTransactionId: string): Promise<LastTransactionsItem | undefined> {
      try {
        const { data = [] } = await client.getAllSubscriptionStatuses(originalTransactionId);
        return data
          .flatMap((group) => group.lastTransactions ?? [])
          .find((item) => item.originalTransactionId === originalTransactionId);
      } catch (error) {
        if (!(error instanceof APIException)) throw error;
        if (error.apiError === APIError.TRANSACTION_ID_NOT_FOUND) return undefined;
        throw new Error(`The App Store returned HTTP ${error.httpStatusCode}.`);
      }
    },
  };
}
