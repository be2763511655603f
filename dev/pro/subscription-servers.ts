import cors from '@fastify/cors';
import Fastify from 'fastify';
import * as z from 'zod/mini';
import { readConfig } from '../../server/subscriptions/src/config';
import { createServer, NOTIFICATIONS_PATH } from '../../server/subscriptions/src/server';
import { addAppStore } from './app-store';
import { sendToStandIns } from './send-to-stand-ins';
import { SUBSCRIPTION_STATES, type SubscriptionServers } from './subscription-state';

const LOOPBACK = '127.0.0.1';
// A phone needs no CORS headers; the workbench's page does.
const WORKBENCH = { origin: /^http:\/\/(localhost|127\.0\.0\.1):\d+$/ };

const changeSchema = z.object({ state: z.enum(SUBSCRIPTION_STATES) });

/** The real subscriptions server, and a stand-in App Store from which the workbench buys. */
export async function startSubscriptionServers(databaseUrl: string, port = 0) {
  const store = Fastify({ forceCloseConnections: true });
  await store.register(cors, WORKBENCH);
  const apple = await addAppStore(store);

  store.post<{ Params: { id: string } }>('/subscriptions/:id', async ({ params: { id }, body }) => {
    const { state } = changeSchema.parse(body);
    const current = apple.find(id);
    if (current?.state === state) return current.receipt;
    const { receipt, notification } = await apple.set(id, state);
    await server.inject().post(NOTIFICATIONS_PATH).body({ signedPayload: notification });
    return receipt;
  });
  const storeUrl = await store.listen({ host: LOOPBACK, port: 0 });

  const config = readConfig({ ...apple.env, DATABASE_URL: databaseUrl, LOG_LEVEL: 'warn' });
  const server = await createServer(config, sendToStandIns(storeUrl));
  await server.register(cors, WORKBENCH);
  const serverUrl = await server.listen({ host: LOOPBACK, port });

  return {
    urls: { serverUrl, storeUrl } satisfies SubscriptionServers,
    async stop() {
      server.server.closeAllConnections();
      await Promise.all([server.close(), store.close()]);
    },
  };
}
