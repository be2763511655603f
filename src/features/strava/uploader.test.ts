import { importRide } from '@test/support/logged-ride';
import {
  HOUR_MS,
  launchConnected,
  launchWithStrava,
  MINUTE_MS,
  POLL,
  UPLOAD,
  uploadOf,
} from '@test/support/strava';
import { describe, expect, test } from 'vitest';

const FIRST_ACTIVITY = { status: 'done', activityId: '9200000000000000001' };
const NEXT_DAY = { startedAt: '2027-05-02T09:00:00.000Z' };

describe('a finished ride', () => {
  test('goes up by itself, keeps all 64 bits of its id, and leaves no timer', async () => {
    const { device, app, server, wait } = await launchConnected();
    const idleTimers = device.clock.pendingTimers();
    const id = await importRide(app);
    await wait(0);
    expect((await uploadOf(app, id)).status).toBe('processing');
    await wait(2000);
    expect(await uploadOf(app, id)).toMatchObject(FIRST_ACTIVITY);
    expect(server.activities).toMatchObject([
      { externalId: id, distanceM: expect.closeTo(960, 0) },
    ]);
    expect(device.clock.pendingTimers()).toBe(idleTimers);
  });

  test('waits for the button with the setting off, and has its own name on Strava', async () => {
    const { app, server, wait, calls } = await launchConnected();
    await app.settings.update({ autoUpload: false });
    const id = await importRide(app);
    await wait(MINUTE_MS);
    expect((await uploadOf(app, id)).status).toBe('none');

    await app.rides.update(id, { name: 'A & B <1/2> "☕"' });
    await Promise.all([app.strava.upload(id), app.strava.upload(id)]);
    await wait(MINUTE_MS);
    await app.strava.upload(id);
    await wait(MINUTE_MS);
    expect(server.activities).toMatchObject([{ name: 'A & B <1/2> "☕"' }]);
    expect(calls(UPLOAD)).toHaveLength(1);
  });

  test('stays on the phone if it ended before Strava was connected, or after Pro lapsed', async () => {
    const { app, wait, calls } = await launchWithStrava();
    await importRide(app);
    await app.strava.connect();
    app.phone.pro.subscription.set('expired');
    await app.pro.restore();
    const uploading = app.strava.upload(await importRide(app, NEXT_DAY));
    await wait(0);
    app.pro.paywall.close();
    await uploading;
    await wait(MINUTE_MS);
    expect(calls(UPLOAD)).toEqual([]);
  });

  test('waits for readings that the watch still owes', async () => {
    const { app, wait, calls } = await launchConnected();
    app.watch.readingsSettled = () =>
      new Promise((settled) => app.clock.after(MINUTE_MS, () => settled(undefined)));
    await importRide(app);
    await wait(2 * MINUTE_MS);
    expect(calls(UPLOAD)).toEqual(['07:01:00 201']);
  });
});

describe('offline', () => {
  test('rides queue with no timer and no try spent, then go oldest first', async () => {
    const { device, app, server, wait } = await launchConnected();
    const idleTimers = device.clock.pendingTimers();
    app.phone.world.online.set(false);
    const [later, earlier] = [await importRide(app, NEXT_DAY), await importRide(app)];
    await wait(3 * HOUR_MS);
    expect(await uploadOf(app, later)).toMatchObject({ status: 'queued', failedTries: 0 });
    expect([app.store.get(app.strava.holdAtom), device.clock.pendingTimers()]).toEqual([
      'offline',
      idleTimers,
    ]);
    app.phone.world.online.set(true);
    await wait(5000);
    expect(server.activities.map(({ externalId }) => externalId)).toEqual([earlier, later]);
    expect(app.store.get(app.strava.uploadsAtom)).toEqual([]);
  });

  test('a connection that drops during each of ten requests spends no try', async () => {
    let drops = 10;
    const { app, wait } = await launchConnected({
      async onRequest(send, url) {
        if (!url.endsWith('/uploads') || drops-- <= 0) return send();
        app.phone.world.online.set(false);
        app.phone.world.online.set(true);
        throw new TypeError('Network request failed');
      },
    });
    const id = await importRide(app);
    await wait(6 * MINUTE_MS);
    expect(await uploadOf(app, id)).toMatchObject(FIRST_ACTIVITY);
  });
});

describe.each(['deleted', 'disconnected'] as const)('a ride is never sent once %s', (how) => {
  type Launched = Awaited<ReturnType<typeof launchConnected>>;
  const cancel = ({ app }: Launched) =>
    how === 'deleted' ? app.rides.remove('ride') : app.strava.disconnect();

  test('while queued, not even after connecting again', async () => {
    const launched = await launchConnected();
    const { app, wait, calls } = launched;
    app.phone.world.online.set(false);
    await importRide(app, { id: 'ride' });
    await cancel(launched);
    app.phone.world.online.set(true);
    await app.strava.connect();
    await wait(2 * HOUR_MS);
    expect([calls(UPLOAD), app.phone.exports.cachedFiles.get()]).toEqual([[], null]);
    expect((await app.rides.get('ride'))?.ride.uploadStatus).toBe(
      how === 'deleted' ? undefined : 'none',
    );
  });

  test('during the refresh just before its upload', async () => {
    const launched: Launched = await launchConnected({
      onRequest(send, url) {
        if (url.endsWith('/refresh')) void cancel(launched);
        return send();
      },
    });
    const { app, wait, calls } = launched;
    await wait(7 * HOUR_MS);
    await importRide(app, { id: 'ride' });
    await wait(2 * HOUR_MS);
    expect([calls('POST /relay/refresh').length, calls(UPLOAD)]).toEqual([1, []]);
  });
});

describe('failures', () => {
  test('server errors back off, fail after five tries with the reason, and Retry works', async () => {
    const { device, app, server, wait, calls } = await launchConnected();
    server.control({ fault: 'serverError' });
    const id = await importRide(app);
    await wait(5 * MINUTE_MS);
    const relaunched = await device.launch();
    await wait(HOUR_MS);
    const tries = ['07:00:00', '07:00:30', '07:02:30', '07:10:30', '07:42:30'];
    expect(calls(UPLOAD)).toEqual(tries.map((time) => `${time} 503`));
    expect(await uploadOf(relaunched, id)).toMatchObject({
      status: 'failed',
      reason: 'Strava is having trouble (HTTP 503).',
    });

    server.control({ fault: 'none' });
    await relaunched.strava.upload(id);
    await wait(2000);
    expect(await uploadOf(relaunched, id)).toMatchObject(FIRST_ACTIVITY);
  });

  test.each([1, 2])('after %i lost replies the duplicate is done, with its link', async (lost) => {
    const { app, server, wait, calls } = await launchConnected();
    server.control({ fault: 'lostReply' });
    const id = await importRide(app);
    await wait((lost - 1) * MINUTE_MS);
    server.control({ fault: 'none' });
    await wait(5 * MINUTE_MS);
    expect(await uploadOf(app, id)).toMatchObject(FIRST_ACTIVITY);
    expect([calls(UPLOAD).length, server.activities.length]).toEqual([lost + 1, 1]);
  });

  test.each([
    ['rejectFiles', 'Strava says: Improperly formatted data.'],
    ['inactive', 'Strava has switched this app’s access off. Export the ride as FIT instead.'],
  ] as const)('%s fails at once with its reason, and Retry sends anew', async (fault, reason) => {
    const { app, server, wait, calls } = await launchConnected();
    server.control({ fault });
    const id = await importRide(app);
    await wait(2 * HOUR_MS);
    expect(await uploadOf(app, id)).toMatchObject({ status: 'failed', reason });
    expect(calls(UPLOAD)).toHaveLength(1);
    server.control({ fault: 'none' });
    await app.strava.upload(id);
    await wait(2000);
    expect(await uploadOf(app, id)).toMatchObject(FIRST_ACTIVITY);
  });

  test('a file that Strava sits on is polled ever less often, and never sent again', async () => {
    const { app, server, wait, calls } = await launchConnected();
    server.control({ fault: 'slow' });
    const id = await importRide(app);
    await wait(3 * HOUR_MS);
    expect(calls(POLL).slice(0, 3)).toEqual(['07:00:02 200', '07:00:06 200', '07:00:14 200']);
    expect([calls(POLL).length, (await uploadOf(app, id)).status]).toEqual([11, 'failed']);
    server.control({ fault: 'none' });
    await app.strava.upload(id);
    await wait(0);
    expect(await uploadOf(app, id)).toMatchObject(FIRST_ACTIVITY);
    expect(calls(UPLOAD)).toHaveLength(1);
  });

  test('an upload that Strava has forgotten is sent again', async () => {
    const { app, server, wait } = await launchConnected();
    const id = await importRide(app);
    await wait(0);
    server.forgetUploads();
    await wait(MINUTE_MS);
    expect(await uploadOf(app, id)).toMatchObject(FIRST_ACTIVITY);
  });

  test.each([
    ['<html>Hotel Wi-Fi</html>', 'queued', 'Strava is having trouble (HTTP 200).'],
    ['{"id_str":"../athlete","status":""}', 'queued', 'Strava is having trouble (HTTP 200).'],
    [
      '{"id_str":"1","status":"The created activity has been deleted."}',
      'failed',
      'Strava says: The created activity has been deleted.',
    ],
    [
      '{"id_str":"1","status":"","error":"Empty. <a href=\'/help\'>Help</a>"}',
      'failed',
      'Strava says: Empty. Help',
    ],
  ])('the reply %s leaves the ride %s', async (text, status, reason) => {
    const { app, wait } = await launchConnected({
      onRequest: async (send, url) => (url.endsWith('/uploads') ? new Response(text) : send()),
    });
    const id = await importRide(app);
    await wait(0);
    expect(await uploadOf(app, id)).toMatchObject({ status, reason });
  });

  test('a request that hangs is given up and made again', async () => {
    const { app, server, wait } = await launchConnected();
    server.control({ fault: 'hang' });
    const id = await importRide(app);
    await wait(31_000);
    expect(await uploadOf(app, id)).toMatchObject({
      status: 'queued',
      reason: 'Strava could not be reached.',
    });
    server.control({ fault: 'none' });
    await wait(MINUTE_MS);
    expect(await uploadOf(app, id)).toMatchObject(FIRST_ACTIVITY);
  });

  test('a full disk delays the upload, and sends nothing meanwhile', async () => {
    const { app, wait, calls } = await launchConnected();
    app.phone.world.online.set(false);
    const id = await importRide(app);
    app.phone.basics.diskFull.set(true);
    app.phone.world.online.set(true);
    await wait(10 * MINUTE_MS);
    expect(calls(UPLOAD)).toEqual([]);
    app.phone.basics.diskFull.set(false);
    await wait(MINUTE_MS);
    expect(await uploadOf(app, id)).toMatchObject(FIRST_ACTIVITY);
  });

  test('a clock set back a year does not put a retry off', async () => {
    const { app, server, wait } = await launchConnected();
    server.control({ fault: 'serverError' });
    const id = await importRide(app);
    await wait(1000);
    server.control({ fault: 'none' });
    app.phone.world.clockShiftMs.set(-365 * 24 * HOUR_MS);
    await wait(MINUTE_MS);
    expect(await uploadOf(app, id)).toMatchObject(FIRST_ACTIVITY);
  });
});
