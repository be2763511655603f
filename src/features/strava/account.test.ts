import { createDevice, type RunningApp } from '@dev/headless/device';
import { importRide } from '@test/support/logged-ride';
import {
  HOUR_MS,
  launchConnected,
  launchWithStrava,
  MINUTE_MS,
  UPLOAD,
  uploadOf,
} from '@test/support/strava';
import { describe, expect, test } from 'vitest';
import { openAccount } from './account';
import { authorize } from './authorize';

const REFRESH = 'POST /relay/refresh';

const connected = ({ store, strava }: RunningApp) => store.get(strava.connectedAtom);
const keychain = ({ phone }: RunningApp) => phone.strava.keychain.get().strava?.value;

describe('connecting', () => {
  test('keeps the tokens in the keychain alone, readable on a locked phone', async () => {
    const { device, app } = await launchConnected();
    expect(JSON.parse(keychain(app)!).account).toEqual({
      athleteId: '9007199254740993',
      accessToken: 'access-2',
      refreshToken: 'refresh-2',
      expiresAt: Date.parse('2027-05-03T13:00:00Z') / 1000,
    });
    expect(device.sqlite.serialize().toString()).not.toMatch(/access-2|refresh-2/);
    expect(connected(await device.launch(({ world }) => world.appActive.set(false)))).toBe(true);
  });

  test.each(['deny', 'close'] as const)('a rider’s %s changes nothing', async (consent) => {
    const { app } = await launchWithStrava();
    app.phone.strava.consent.set(consent);
    expect([await app.strava.connect(), connected(app)]).toEqual([false, false]);
  });

  test('is refused without the right to upload', async () => {
    const { app, server } = await launchWithStrava();
    app.phone.strava.consent.set('untick');
    await expect(app.strava.connect()).rejects.toThrow('leave its box ticked');
    expect([connected(app), server.control().authorized]).toEqual([false, false]);
  });

  test.each(['&state=other', ''])('takes no code that comes back with %j', async (state) => {
    const { app } = await launchWithStrava();
    const signInWithBrowser = async (_: string, redirectUri: string) =>
      `${redirectUri}?code=planted&scope=activity:write${state}`;
    await expect(authorize({ ...app, signInWithBrowser })).rejects.toThrow('did not belong');
  });

  test('names its cause: offline, a relay that is down, a build without settings', async () => {
    const { app, server } = await launchWithStrava();
    server.control({ fault: 'signInDown' });
    await expect(app.strava.connect()).rejects.toThrow('HTTP 503');
    app.phone.world.online.set(false);
    await expect(app.strava.connect()).rejects.toThrow('You are offline');
    const bare = await createDevice({ memory: { subscription: 'active' } }).launch();
    await expect(bare.strava.connect()).rejects.toThrow('EXPO_PUBLIC_STRAVA_RELAY_URL');
  });

  test('an unreadable keychain does not stop the app, and loses nothing', async () => {
    const { device } = await launchConnected();
    expect(connected(await device.launch(({ strava }) => strava.keychainBroken.set(true)))).toBe(
      false,
    );
    expect(connected(await device.launch())).toBe(true);
  });

  test('a keychain read that failed at launch is retried in the foreground', async () => {
    const { device, wait } = await launchConnected();
    const app = await device.launch(({ strava, world }) => {
      world.appActive.set(false);
      strava.keychainBroken.set(true);
    });
    app.phone.strava.keychainBroken.set(false);
    app.phone.world.appActive.set(true);
    await wait(0);
    expect(connected(app)).toBe(true);
  });
});

describe('refreshing', () => {
  test('follows a 401 at once, and is stored before it is used', async () => {
    const storedAtUpload: (string | undefined)[] = [];
    const { app, server, wait, calls } = await launchConnected({
      onRequest(send, url) {
        if (url.endsWith('/uploads')) storedAtUpload.push(keychain(app)?.match(/refresh-\d/)?.[0]);
        return send();
      },
    });
    server.control({ action: 'expireTokens' });
    await importRide(app);
    await wait(MINUTE_MS);
    expect(calls(UPLOAD)).toEqual(['07:00:00 401', '07:00:00 201']);
    expect(storedAtUpload).toEqual(['refresh-2', 'refresh-3']);
  });

  test('comes first when the token has expired', async () => {
    const { app, wait, calls } = await launchConnected();
    await wait(7 * HOUR_MS);
    await importRide(app);
    await wait(MINUTE_MS);
    expect([calls(REFRESH), calls(UPLOAD)]).toEqual([['14:00:00 200'], ['14:00:00 201']]);
  });

  test('happens once for callers that were rejected together', async () => {
    const { app, calls } = await launchConnected();
    const account = await openAccount(app, async () => undefined);
    const tokens = await Promise.all([1, 2, 3].map(() => account.accessToken('access-2')));
    expect(tokens).toEqual(['access-3', 'access-3', 'access-3']);
    expect(calls(REFRESH)).toHaveLength(1);
  });

  test('keeps new tokens that the keychain refused, and stores them at the next try', async () => {
    const { app, server, wait, calls } = await launchConnected();
    server.control({ action: 'expireTokens' });
    app.phone.strava.keychainBroken.set(true);
    const id = await importRide(app);
    await wait(1000);
    expect(server.activities).toEqual([]);
    app.phone.strava.keychainBroken.set(false);
    await wait(MINUTE_MS);
    expect((await uploadOf(app, id)).status).toBe('done');
    expect([calls(REFRESH).length, keychain(app)]).toEqual([
      1,
      expect.stringContaining('refresh-3'),
    ]);
  });

  test('a relay that is down signs no one out', async () => {
    const { app, server, wait } = await launchConnected();
    server.control({ fault: 'signInDown', action: 'expireTokens' });
    const id = await importRide(app);
    await wait(2 * HOUR_MS);
    expect(await uploadOf(app, id)).toMatchObject({ status: 'failed', failedTries: 5 });
    expect(connected(app)).toBe(true);
  });
});

describe('ending the connection', () => {
  test('revokes, and erases what came from Strava', async () => {
    const { app, server, wait } = await launchConnected();
    const id = await importRide(app);
    await wait(MINUTE_MS);
    expect(await app.strava.disconnect()).toBe(true);
    expect([connected(app), server.control().authorized, keychain(app)]).toEqual([
      false,
      false,
      undefined,
    ]);
    expect(await uploadOf(app, id)).toMatchObject({ status: 'done', activityId: null });
  });

  test('offline it takes effect at once, and Strava is told later, across a kill', async () => {
    const { device, app, server, wait } = await launchConnected();
    app.phone.world.online.set(false);
    expect([await app.strava.disconnect(), connected(app)]).toEqual([false, false]);
    const relaunched = await device.launch();
    expect([connected(relaunched), server.control().authorized]).toEqual([false, true]);
    relaunched.phone.world.online.set(true);
    await wait(0);
    expect([server.control().authorized, keychain(relaunched)]).toEqual([false, undefined]);
  });

  test('a token that Strava no longer knows counts as revoked', async () => {
    const invalidGrant = Response.json({ error: 'invalid_grant' }, { status: 400 });
    const { app } = await launchConnected({
      onRequest: async (send, url) => (url.endsWith('/revoke') ? invalidGrant : send()),
    });
    expect(await app.strava.disconnect()).toBe(true);
    expect(keychain(app)).toBeUndefined();
  });

  test('a revocation still owed does not end the next connection', async () => {
    const { device, app, server, wait } = await launchConnected();
    server.control({ fault: 'signInDown' });
    await app.strava.disconnect();
    server.control({ fault: 'none' });
    await app.strava.connect();
    const relaunched = await device.launch();
    await wait(0);
    expect([connected(relaunched), server.control().authorized]).toEqual([true, true]);
  });

  test('revoked on Strava’s site, uploads fail with the reason, and Retry connects again', async () => {
    const { app, server, wait } = await launchConnected();
    server.control({ action: 'deauthorize' });
    const id = await importRide(app);
    await wait(0);
    expect(await uploadOf(app, id)).toMatchObject({
      status: 'failed',
      reason: expect.stringContaining('Connect again'),
    });
    expect([connected(app), keychain(app)]).toEqual([false, undefined]);
    await app.strava.upload(id);
    await wait(MINUTE_MS);
    expect([connected(app), (await uploadOf(app, id)).status]).toEqual([true, 'done']);
  });

  test('a rider who uploads nothing more has the revocation noticed after a week', async () => {
    const { device, server, wait, calls } = await launchConnected();
    server.control({ action: 'deauthorize' });
    const openAfter = async (days: number) => {
      await device.clock.advance(days * 24 * HOUR_MS);
      const app = await device.launch();
      await wait(0);
      return app;
    };
    expect([connected(await openAfter(6)), calls(REFRESH)]).toEqual([true, []]);
    const app = await openAfter(2);
    expect([connected(app), app.store.get(app.notices.currentAtom)?.title]).toEqual([
      false,
      'Strava disconnected',
    ]);
  });
});
