import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { pipeline } from 'node:stream';
import { Client } from 'pg';
import { describe, expect, onTestFinished } from 'vitest';
import { readConfig } from '../../server/subscriptions/src/config';
import { ENTITLEMENT_PATH } from '../../server/subscriptions/src/contract';
import { test } from './fixtures';

/** A line to the database that a test can cut. */
async function openLine(databaseUrl: string) {
  const { host, port } = new Client(databaseUrl);
  const sockets: Socket[] = [];
  let whole = true;
  const proxy = createServer((near) => {
    if (!whole) return void near.destroy();
    sockets.push(near);
    const far = host.startsWith('/') ? connect(`${host}/.s.PGSQL.${port}`) : connect(port, host);
    pipeline(near, far, near, () => undefined);
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void proxy.close());
  const url = new URL(databaseUrl);
  url.searchParams.set('host', '127.0.0.1');
  url.searchParams.set('port', String((proxy.address() as AddressInfo).port));
  return {
    url: url.href,
    mend: () => (whole = true),
    cut() {
      whole = false;
      for (const socket of sockets) socket.destroy();
    },
  };
}

test('rides out a lost database connection', async ({ start, stores, schema }) => {
  const line = await openLine(schema.url);
  const server = await start({ DATABASE_URL: line.url });
  const { receipt, notification } = await stores.apple.set('1', 'active');
  const answers = () =>
    Promise.all([server.health(), server.check('apple', receipt), server.notify(notification)]);
  expect(await answers()).toEqual([200, true, 200]);
  line.cut();
  expect(await answers()).toEqual([503, 503, 503]);
  await expect(start({ DATABASE_URL: line.url })).rejects.toThrow('DATABASE_URL cannot be used');
  line.mend();
  expect(await answers()).toEqual([200, true, 200]);
});

test('gives up on a store that does not answer', async ({ start, stores }) => {
  const server = await start({ STORE_TIMEOUT_MS: '100' });
  stores.condition.gate = new Promise(() => undefined);
  expect(await server.check('apple', (await stores.apple.set('1', 'active')).receipt)).toBe(true);
  expect(await server.check('google', 'token')).toBe(503);
});

test('gives no verdict for a store that is not set up', async ({ start }) => {
  const server = await start({ GOOGLE_PACKAGE_NAME: '', GOOGLE_SERVICE_ACCOUNT: '' });
  expect(await server.check('google', 'token')).toBe(503);
});

test('names what is wrong with a request', async ({ server }) => {
  for (const [body, status, error] of [
    [null, 400, 'Missing or invalid: body.'],
    [{ store: 'amazon' }, 400, 'Missing or invalid: store, token.'],
    [{ store: 'google', token: '..' }, 400, 'Missing or invalid: token.'],
    [{ store: 'google', token: 'a/b' }, 400, 'Missing or invalid: token.'],
    [{ store: 'apple', token: 'a'.repeat(70_000) }, 413, 'Request body is too large'],
  ]) {
    const response = await server.post(ENTITLEMENT_PATH, body);
    expect([response.status, await response.json()]).toEqual([status, { error }]);
  }
});

test.for([
  ['each rider behind a trusted proxy', '127.0.0.1', [200, 429, 200]],
  ['the connection when no proxy is trusted', '', [200, 429, 429]],
] as const)('limits the rate of %s', async ([, proxies, expected], { start }) => {
  const server = await start({ CHECKS_PER_MINUTE: '1', TRUSTED_PROXIES: proxies });
  const statuses = [];
  for (const rider of ['192.0.2.1', '192.0.2.1', '192.0.2.2']) {
    const receipt = { store: 'apple', token: 'token' };
    const response = await server.post(ENTITLEMENT_PATH, receipt, { 'x-forwarded-for': rider });
    statuses.push(response.status);
  }
  expect(statuses).toEqual(expected);
});

test('entitlement requests do not consume the rate limit of /health', async ({ start }) => {
  const server = await start({ CHECKS_PER_MINUTE: '1' });
  await server.check('apple', 'token');
  expect(await server.health()).toBe(200);
});

describe('configuration', () => {
  test('needs a database and a store', () => {
    expect(() => readConfig({})).toThrow(
      'DATABASE_URL is not set; neither the APPLE_ nor the GOOGLE_ variables are set.',
    );
  });

  test('names every fault, and no value', ({ env }) => {
    const faults = {
      PORT: 'eighty',
      APPLE_KEY_ID: '',
      APPLE_PRIVATE_KEY: 'secret',
      APPLE_ROOT_CERTIFICATES: 'secret',
      GOOGLE_SERVICE_ACCOUNT: '{"client_email": "a", "private_key": "secret"}',
    };
    expect(() => readConfig({ ...env, ...faults })).toThrow(
      new Error(
        'PORT must be a whole number from 0 to 65535; APPLE_KEY_ID is not set; ' +
          'APPLE_PRIVATE_KEY must be the text of a .p8 key file; ' +
          'APPLE_ROOT_CERTIFICATES must be base64 certificates, separated by commas; ' +
          "GOOGLE_SERVICE_ACCOUNT must be the text of a service account's JSON key file.",
      ),
    );
  });
});
