import Fastify, { type FastifyInstance } from 'fastify';
import { afterEach, test as base, onTestFinished, vi } from 'vitest';
import { addAppStore } from '@dev/pro/app-store';
import { sendToStandIns } from '@dev/pro/send-to-stand-ins';
import { readConfig } from '../../server/subscriptions/src/config';
import {
  ENTITLEMENT_PATH,
  entitlementSchema,
  type Receipt,
} from '../../server/subscriptions/src/contract';
import { createServer, NOTIFICATIONS_PATH } from '../../server/subscriptions/src/server';
import { addGooglePlay } from './google-play';
import { createTestSchema, type TestSchema } from './test-schema';

async function startStores() {
  const server = Fastify({ forceCloseConnections: true });
  const condition = { down: false, gate: Promise.resolve(), requests: 0 };
  server.addHook('onRequest', async (_, reply) => {
    condition.requests++;
    await condition.gate;
    if (condition.down) return reply.code(503).send();
  });
  const apple = await addAppStore(server);
  const google = await addGooglePlay(server);
  return { server, condition, apple, google, url: await listen(server) };
}

const listen = (server: FastifyInstance) => server.listen({ host: '127.0.0.1', port: 0 });

export function clientOf(url: string) {
  const post = (path: string, body: unknown, headers = {}) =>
    fetch(url + path, {
      method: 'POST',
      headers: { 'content-type': 'application/json', ...headers },
      body: JSON.stringify(body),
    });
  return {
    post,
    health: async () => (await fetch(`${url}/health`)).status,
    notify: async (signedPayload: string) =>
      (await post(NOTIFICATIONS_PATH, { signedPayload })).status,
    /** Whether the receipt gives Pro, or the status with which the server declined to say. */
    async check(store: Receipt['store'], token: string) {
      const response = await post(ENTITLEMENT_PATH, { store, token });
      return response.ok ? entitlementSchema.parse(await response.json()).pro : response.status;
    },
  };
}

interface Fixtures {
  schema: TestSchema;
  stores: Awaited<ReturnType<typeof startStores>>;
  env: Record<string, string>;
  start(overrides?: Record<string, string>): Promise<ReturnType<typeof clientOf>>;
  server: ReturnType<typeof clientOf>;
}

/** The real server on a schema of its own, with stand-ins for both stores. */
export const test = base.extend<Fixtures>({
  async schema({ task: _ }, provide) {
    const schema = await createTestSchema();
    await provide(schema);
    await schema.drop();
  },
  async stores({ task: _ }, provide) {
    const stores = await startStores();
    await provide(stores);
    await stores.server.close();
  },
  env: ({ schema, stores }, provide) =>
    provide({
      ...stores.apple.env,
      ...stores.google.env,
      DATABASE_URL: schema.url,
      LOG_LEVEL: 'silent',
    }),
  start: ({ env, stores }, provide) =>
    provide(async (overrides) => {
      const config = readConfig({ ...env, ...overrides });
      const server = await createServer(config, sendToStandIns(stores.url));
      onTestFinished(() => server.close());
      return clientOf(await listen(server));
    }),
  server: async ({ start }, provide) => provide(await start()),
});

export function passHours(hours: number) {
  vi.setSystemTime(Date.now() + hours * 3_600_000);
}

afterEach(() => void vi.useRealTimers());
