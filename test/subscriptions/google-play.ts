import { generateKeyPairSync } from 'node:crypto';
import formBody from '@fastify/formbody';
import type { androidpublisher_v3 } from '@googleapis/androidpublisher';
import type { FastifyInstance } from 'fastify';
import { jwtVerify } from 'jose';
import { PRO_PRODUCT_ID } from '../../server/subscriptions/src/contract';

const PACKAGE_NAME = 'com.example.bikecomputer';
const ACCESS_TOKEN = 'stand-in-access-token';
const PURCHASES_PATH =
  '/androidpublisher.googleapis.com/androidpublisher/v3/applications/:packageName/purchases';
const APPLICATION_NOT_FOUND = {
  error: {
    code: 404,
    message: 'No application was found for the given package name.',
    errors: [{ reason: 'applicationNotFound' }],
  },
};

/** Adds Google's sign-in and the Play Developer API to the stand-in stores' server. */
export async function addGooglePlay(stores: FastifyInstance) {
  const key = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const purchases = new Map<string, androidpublisher_v3.Schema$SubscriptionPurchaseV2>();
  await stores.register(formBody);

  stores.post<{ Body: { assertion: string } }>(
    '/oauth2.googleapis.com/token',
    async ({ body }, reply) => {
      const { payload } = await jwtVerify(body.assertion, key.publicKey);
      if (payload.scope !== 'https://www.googleapis.com/auth/androidpublisher') {
        return reply.code(400).send({ error: 'invalid_scope' });
      }
      return { access_token: ACCESS_TOKEN, expires_in: 3600, token_type: 'Bearer' };
    },
  );

  stores.get<{ Params: { packageName: string; token: string } }>(
    `${PURCHASES_PATH}/subscriptionsv2/tokens/:token`,
    async ({ headers, params }, reply) => {
      if (headers.authorization !== `Bearer ${ACCESS_TOKEN}`) return reply.code(401).send();
      if (params.packageName !== PACKAGE_NAME) return reply.code(404).send(APPLICATION_NOT_FOUND);
      const invalid = { error: { code: 400, message: 'Invalid Value' } };
      return purchases.get(params.token) ?? reply.code(400).send(invalid);
    },
  );

  return {
    env: {
      GOOGLE_PACKAGE_NAME: PACKAGE_NAME,
      GOOGLE_SERVICE_ACCOUNT: JSON.stringify({
        client_email: 'verifier@example.com',
        private_key: key.privateKey.export({ type: 'pkcs8', format: 'pem' }),
      }),
    },
    set(token: string, state: string, daysLeft: number, productId = PRO_PRODUCT_ID) {
      const expiryTime = new Date(Date.now() + daysLeft * 86_400_000).toISOString();
      const autoRenewingPlan = { autoRenewEnabled: state !== 'CANCELED' };
      purchases.set(token, {
        subscriptionState: `SUBSCRIPTION_STATE_${state}`,
        lineItems: [{ productId, expiryTime, autoRenewingPlan }],
        subscribeWithGoogleInfo: { emailAddress: 'rider@example.com' },
      });
    },
  };
}
