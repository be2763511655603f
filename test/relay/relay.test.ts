import { createDevice } from '@dev/headless/device';
import { CLIENT } from '@dev/strava/controls';
import { listen } from '@dev/strava/server/listen';
import { createStravaServer } from '@dev/strava/server/strava-server';
import { importRide } from '@test/support/logged-ride';
import { uploadOf } from '@test/support/strava';
import { beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { authorize } from '@/features/strava/authorize';
import { buildRelay, startRelay, VERIFY_TOKEN } from './relay-process';

const SOON = { timeout: 20_000 };

beforeAll(buildRelay, 300_000);

function post(url: string, body: unknown, headers: Record<string, string> = {}) {
  return fetch(url, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', ...headers },
    body: typeof body === 'string' ? body : JSON.stringify(body),
  });
}

/** The app, the real relay and the stand-in Strava, each talking to the next over a socket. */
async function start(env?: Record<string, string>, answer?: typeof fetch) {
  const server = createStravaServer(() => device.clock.nowMs());
  const strava = await listen(answer ?? server.fetch);
  onTestFinished(strava.stop);
  const relay = await startRelay(strava.url, env);
  const memory = { subscription: 'active', stravaUrl: strava.url, stravaRelayUrl: relay.url };
  const device: ReturnType<typeof createDevice> = createDevice({ memory });
  return { server, strava, relay, device, app: await device.launch() };
}

describe('the app through the relay', () => {
  test('connects, refreshes, uploads and revokes, and the log shows no secret', async () => {
    const { server, relay, device, app } = await start({ Logging__LogLevel__Default: 'Trace' });
    expect(await app.strava.connect()).toBe(true);
    expect(app.phone.strava.keychain.get().strava?.value).toContain('"9007199254740993"');

    server.control({ action: 'expireTokens' });
    const id = await importRide(app);
    await expect.poll(() => uploadOf(app, id), SOON).toMatchObject({ status: 'processing' });
    await device.clock.advance(2000);
    await expect
      .poll(() => uploadOf(app, id), SOON)
      .toMatchObject({ status: 'done', activityId: server.activities[0]!.id });

    expect([await app.strava.disconnect(), server.control().authorized]).toEqual([true, false]);
    const signInCalls = server.requests
      .map(({ call }) => call)
      .filter((call) => !call.includes('/api/'));
    expect(signInCalls).toEqual([
      'GET /oauth/mobile/authorize',
      'POST /oauth/token',
      'POST /oauth/token',
      'POST /oauth/revoke',
    ]);

    await fetch(`${relay.url}/webhook?hub.challenge=1&hub.verify_token=${VERIFY_TOKEN}`);
    await post(`${relay.url}/refresh`, '{"refresh_token":"refresh-3"');
    server.control({ fault: 'signInDown' });
    await post(`${relay.url}/refresh`, { refresh_token: 'refresh-3' });
    const log = await relay.stop();
    expect(log).toContain('/oauth/token failed: HTTP 503');
    expect(log).not.toMatch(
      new RegExp(`(code|access|refresh)-\\d|${CLIENT.secret}|${VERIFY_TOKEN}`),
    );
  });

  test('learns that the rider revoked its access', async () => {
    const { server, app } = await start();
    await app.strava.connect();
    server.control({ action: 'deauthorize' });
    await importRide(app);
    await expect.poll(() => app.store.get(app.strava.connectedAtom), SOON).toBe(false);
  });
});

test('the stand-in’s relay routes answer as the relay does', async () => {
  const { strava, relay, app } = await start();
  for (const base of [relay.url, `${strava.url}/relay`]) {
    const call = async (route: string, body: object) => {
      const reply = await post(`${base}/${route}`, body);
      return [reply.status, await reply.json().catch(() => null)];
    };
    const tokens = {
      access_token: expect.any(String),
      refresh_token: expect.any(String),
      expires_at: expect.any(Number),
    };
    const invalidGrant = [400, expect.objectContaining({ error: 'invalid_grant' })];

    const code = await authorize(app);
    const exchanged = await call('exchange', { code });
    expect(exchanged).toEqual([200, { ...tokens, athlete: { id: '9007199254740993' } }]);
    expect(await call('exchange', { code })).toEqual(invalidGrant);
    const { refresh_token } = exchanged[1];
    expect(await call('refresh', { refresh_token })).toEqual([200, tokens]);
    expect(await call('refresh', { refresh_token })).toEqual(invalidGrant);
    expect(await call('revoke', { token: refresh_token })).toEqual([204, null]);
  }
});

describe('Strava’s failures are never blamed on the rider’s token', () => {
  const refresh = async (url: string) =>
    (await post(`${url}/refresh`, { refresh_token: 'r' })).status;

  test.each(['STRAVA_CLIENT_ID', 'STRAVA_CLIENT_SECRET'])('a wrong %s', async (name) => {
    expect(await refresh((await start({ [name]: '1' })).relay.url)).toBe(502);
  });

  test('odd replies, a redirect and a dropped connection', async () => {
    const replies = [
      new Response('<html>'),
      Response.json({ access_token: 'alone' }),
      Response.json({ errors: [null] }, { status: 400 }),
      new Response(null, { status: 307, headers: { Location: '/elsewhere' } }),
      new Response(null, { status: 429 }),
    ];
    const { relay } = await start({}, async () => replies.shift() ?? Promise.reject(new Error()));
    for (const status of [502, 502, 502, 502, 429, 502])
      expect(await refresh(relay.url)).toBe(status);
  });
});

describe('limits', () => {
  test('a bad request is refused with its cause, and never reaches Strava', async () => {
    const { server, relay } = await start();
    for (const [body, status, message] of [
      [{}, 400, 'The body needs a string named code.'],
      [{ code: '' }, 400, 'The body needs a string named code.'],
      [{ code: 7 }, 400, 'malformed'],
      ['{"code":', 400, 'malformed'],
      ['', 400, 'malformed'],
      [{ code: 'x'.repeat(5000) }, 413, 'A body may hold 4096 bytes.'],
    ] as const) {
      const reply = await post(`${relay.url}/exchange`, body);
      expect([reply.status, (await reply.json()).message]).toEqual([
        status,
        expect.stringContaining(message),
      ]);
    }
    expect(server.requests).toEqual([]);
  });

  test('a code stays one field of the form', async () => {
    let form = new URLSearchParams();
    const { relay } = await start({}, async (url, init) => {
      form = new URLSearchParams(await new Request(url, init).text());
      return new Response();
    });
    await post(`${relay.url}/exchange`, { code: 'a&client_id=1', client_id: '2' });
    expect([form.getAll('code'), form.getAll('client_id')]).toEqual([
      ['a&client_id=1'],
      [CLIENT.id],
    ]);
  });

  test.each([
    ['anyone’s X-Forwarded-For is ignored', '', [204, 429, 429, 429, 429]],
    ['another proxy’s too', '10.0.0.0/8', [204, 429, 429, 429, 429]],
    ['a trusted proxy’s tells callers apart', '127.0.0.0/8', [204, 429, 204, 204, 429]],
  ])('rate: %s', async (_, TRUSTED_PROXIES, statuses) => {
    const { relay } = await start({ REQUESTS_PER_MINUTE: '1', TRUSTED_PROXIES });
    const replies: Response[] = [];
    for (const caller of ['192.0.2.1', '192.0.2.1', '192.0.2.2', '2001:db8::1', '2001:db8::2']) {
      replies.push(
        await post(`${relay.url}/revoke`, { token: 't' }, { 'X-Forwarded-For': caller }),
      );
    }
    expect(replies.map(({ status }) => status)).toEqual(statuses);
    expect(replies[1]!.headers.get('Retry-After')).toBe('60');
    expect((await post(`${relay.url}/webhook`, {})).status).toBe(200);
    expect((await fetch(`${relay.url}/health`)).status).toBe(204);
  });

  test.each([
    ['STRAVA_CLIENT_SECRET', ''],
    ['STRAVA_URL', 'not an address'],
    ['REQUESTS_PER_MINUTE', '0'],
    ['TRUSTED_PROXIES', 'all'],
  ])('it does not start with %s set to %j', async (name, value) => {
    await expect(start({ [name]: value })).rejects.toThrow(new RegExp(`^Exit 1: .*${name}.*\\s*$`));
  });
});

test('the webhook echoes Strava’s challenge, and takes a deauthorization', async () => {
  const { relay } = await start();
  const verify = (token: string) =>
    fetch(`${relay.url}/webhook?hub.mode=subscribe&hub.challenge=15f7&hub.verify_token=${token}`);
  expect(await (await verify(VERIFY_TOKEN)).json()).toEqual({ 'hub.challenge': '15f7' });
  expect((await verify('guess')).status).toBe(403);
  const event = { object_type: 'athlete', aspect_type: 'update', updates: { authorized: 'false' } };
  expect((await post(`${relay.url}/webhook`, event)).status).toBe(200);
});
