import { describe, expect, test, vi } from 'vitest';
import { createDevice, type RunningApp } from '@dev/headless/device';
import type { StandInPhone } from '@dev/phone';
import { finishRide, recordRide, startRide } from '@test/support/rides';
import type { Platform } from './services';

type AdapterCall = () => Promise<never>;

function throwError(): never {
  throw new Error('injected failure');
}

const STARTUP_CALLS: Record<string, (platform: Platform, call: AdapterCall) => void> = {
  'motion permission': ({ permissionSources }, call) => (permissionSources.motion.check = call),
  'notification permission': ({ permissionSources }, call) =>
    (permissionSources.notifications.check = call),
  'Health permission': ({ healthStore }, call) => (healthStore.permissionSource.check = call),
  'Health rings': ({ healthStore }, call) => (healthStore.readRings = call),
  'watch pairing': ({ watchLink }, call) => (watchLink!.trackPaired = call),
  'watch reachability': ({ watchLink }, call) => (watchLink!.trackReachable = call),
  'Strava keychain': ({ stravaVault }, call) => (stravaVault.read = call),
  'Live Activity': ({ liveActivity }, call) => (liveActivity!.removeCard = call),
  'export cleanup': ({ shareSheet }, call) => (shareSheet.deleteFiles = call),
};

describe.each<[string, AdapterCall]>([
  ['rejects', async () => throwError()],
  ['never settles', () => new Promise(() => undefined)],
])('a ride is recorded when a start-up call %s', (_, call) => {
  test.each(Object.entries(STARTUP_CALLS))('%s', async (_, replaceCall) => {
    const device = createDevice();
    let app: RunningApp | undefined;
    void device
      .launch(({ platform }) => {
        platform.reportError = vi.fn();
        replaceCall(platform, call);
      })
      .then((launchedApp) => (app = launchedApp));
    await device.clock.advance(5000);

    expect(app).toBeDefined();
    const { ride } = await recordRide(device, app!, { seconds: 30, speedMps: 8 });
    expect(ride.distanceM).toBeCloseTo(240, -1.5);
  });
});

describe('a listener that throws', () => {
  const SUBSCRIPTIONS: Record<string, (app: RunningApp) => void> = {
    gpsAtom: ({ store, recorder }) => store.sub(recorder.gpsAtom, throwError),
    liveAtom: ({ store, recorder }) => store.sub(recorder.liveAtom, throwError),
    stateAtom: ({ store, recorder }) => store.sub(recorder.stateAtom, throwError),
    split: ({ recorder }) => recorder.events.on('split', throwError),
    added: ({ rides }) => rides.events.on('added', throwError),
  };

  async function recordWithListener(subscribe: (app: RunningApp) => void) {
    const device = createDevice();
    const reportError = vi.fn();
    const app = await device.launch(({ platform }) => (platform.reportError = reportError));
    subscribe(app);
    await startRide(app, 8);
    await device.clock.advance(20_000);
    await app.recorder.lap();
    await device.clock.advance(20_000);
    return { totals: (await finishRide(app)).totals, reportError };
  }

  test.each(Object.entries(SUBSCRIPTIONS))('on %s changes no total', async (_, subscribe) => {
    const expected = await recordWithListener(() => undefined);
    expect((await recordWithListener(subscribe)).totals).toEqual(expected.totals);
  });

  test('is reported', async () => {
    const { reportError } = await recordWithListener(SUBSCRIPTIONS.liveAtom!);
    expect(reportError).toHaveBeenCalledWith(new Error('injected failure'));
  });
});

describe('a database that cannot be opened', () => {
  test('in a background launch is opened when the app becomes active', async () => {
    const device = createDevice();
    await startRide(await device.launch());
    let phone: StandInPhone;
    const launch = device.launch((launchedPhone) => {
      phone = launchedPhone;
      const { connectDatabase } = phone.platform;
      phone.world.appActive.set(false);
      phone.platform.connectDatabase = async () =>
        phone.world.appActive.get() ? connectDatabase() : throwError();
    });
    await device.clock.advance(60_000);
    phone!.world.appActive.set(true);

    const { store, recorder } = await launch;
    expect(store.get(recorder.stateAtom)).toBe('paused');
  });

  test('in a foreground launch rejects with the cause', async () => {
    const launch = createDevice().launch(({ platform }) => (platform.connectDatabase = throwError));
    await expect(launch).rejects.toThrow('injected failure');
  });
});
