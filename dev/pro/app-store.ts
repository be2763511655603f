import { generateKeyPairSync } from 'node:crypto';
import {
  APIError,
  type JWSTransactionDecodedPayload,
  type StatusResponse,
} from '@apple/app-store-server-library';
import type { FastifyInstance } from 'fastify';
import { jwtVerify } from 'jose';
import { APPLE_APP, signRecord, type AppleRecord } from './apple-records';
import { createSigningChain } from './signing-chain';
import type { SubscriptionState } from './subscription-state';

const HOSTS = { Production: 'api.storekit.apple.com', Sandbox: 'api.storekit-sandbox.apple.com' };
const TOKEN_RULES = { issuer: 'stand-in-issuer', audience: 'appstoreconnect-v1' };

/** Adds the App Store Server API to the stand-in stores' server. */
export async function addAppStore(stores: FastifyInstance) {
  const chain = await createSigningChain();
  const apiKey = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const records = new Map<string, AppleRecord>();
  let lastSignedMs = 0;

  for (const [environment, host] of Object.entries(HOSTS)) {
    const path = `/${host}/inApps/v1/subscriptions/:id`;
    stores.get<{ Params: { id: string } }>(path, async ({ headers, params }, reply) => {
      const token = headers.authorization?.replace('Bearer ', '') ?? '';
      const caller = await jwtVerify(token, apiKey.publicKey, TOKEN_RULES).catch(() => null);
      if (caller?.payload.bid !== APPLE_APP.bundleId) return reply.code(401).send();
      const record = records.get(params.id);
      if (record?.transaction.environment !== environment) {
        return reply.code(404).send({ errorCode: APIError.TRANSACTION_ID_NOT_FOUND });
      }
      const data = [{ lastTransactions: [record.statusItem] }];
      return { ...APPLE_APP, environment, data } satisfies StatusResponse;
    });
  }

  return {
    /** The settings with which the subscriptions server trusts this store. */
    env: {
      APPLE_BUNDLE_ID: APPLE_APP.bundleId,
      APPLE_APP_ID: String(APPLE_APP.appAppleId),
      APPLE_ISSUER_ID: TOKEN_RULES.issuer,
      APPLE_KEY_ID: 'stand-in-key',
      APPLE_PRIVATE_KEY: apiKey.privateKey.export({ type: 'pkcs8', format: 'pem' }).toString(),
      APPLE_ROOT_CERTIFICATES: chain.rootBase64,
    },
    find: (id: string) => records.get(id),
    deleteRecord: (id: string) => records.delete(id),

    /** Each `active` begins a new billing period. The notification is signed, and not yet sent. */
    async set(id: string, state: SubscriptionState, fields: JWSTransactionDecodedPayload = {}) {
      const signedDate = (lastSignedMs = Math.max(Date.now(), lastSignedMs + 1));
      const current = state === 'active' ? undefined : records.get(id)?.transaction;
      const record = await signRecord(chain, state, {
        originalTransactionId: id,
        purchaseDate: current?.purchaseDate ?? signedDate,
        signedDate,
        ...fields,
      });
      records.set(id, record);
      return record;
    },
  };
}
