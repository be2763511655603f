import type { LocationObject } from 'expo-location';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createDevice } from '@dev/headless/device';
import { finishRide, liveRide, startRide } from '@test/support/rides';
import {
  createFix,
  createFullSample,
  createGpsSample,
  getWarningTitle,
  readTrack,
  startScriptedRide,
  type ScriptedRide,
} from '@test/support/scripted-ride';

async function finishAndCountFixes({ app, id }: ScriptedRide) {
  await finishRide(app);
  return (await readTrack(app, id)).filter(({ lat }) => lat !== null).length;
}

/** The first fix is on time. Fix `index + 2` is delivered once per delay in `delaysS[index]`. */
async function recordWithDelays(delaysS: number[][]) {
  const { app, play } = await startScriptedRide();
  const { location } = app.phone.recording;
  const batchesBySecond: LocationObject[][] = [];
  for (let second = 1; second <= 130; second++) {
    const { fix, hr, pressureHpa } = createFullSample(second);
    await play(1, () => ({ hr, pressureHpa }));
    for (const delayS of delaysS[second - 2] ?? [0]) {
      (batchesBySecond[second + delayS] ??= []).unshift(location.describe(fix!));
    }
    location.deliver(batchesBySecond[second] ?? []);
  }
  return (await finishRide(app)).totals;
}

test('however fixes are batched, duplicated and reordered, the totals are the same', async () => {
  const batch = fc.record({
    size: fc.integer({ min: 1, max: 15 }),
    latenciesS: fc.uniqueArray(fc.constantFrom(0, 3, 7, 16), { minLength: 1, maxLength: 2 }),
  });
  const expected = await recordWithDelays([]);
  await fc.assert(
    fc.asyncProperty(fc.array(batch, { minLength: 5, maxLength: 20 }), async (batches) => {
      const delaysS = batches.flatMap(({ size, latenciesS }) =>
        Array.from({ length: size }, (_, index) =>
          latenciesS.map((latencyS) => size - 1 - index + latencyS),
        ),
      );
      expect(await recordWithDelays(delaysS.slice(0, 90))).toEqual(expected);
    }),
    { numRuns: 40 },
  );
});

test('late fixes are included in the live totals', async () => {
  const { app, play } = await startScriptedRide();
  const { location } = app.phone.recording;
  const batch: LocationObject[] = [];
  await play(10, (second) => ({ fix: createFullSample(second).fix }));
  await play(200, (second) => void batch.push(location.describe(createFullSample(second).fix!)));
  location.deliver(batch);
  await play(20);

  const { ride } = await liveRide(app);
  expect(ride.distanceM).toBeGreaterThan(1550);
  expect(ride.distanceM).toBe((await finishRide(app)).totals.distanceM);
});

// expo-location buffers background fixes for as long as the clock was set back.
test('a batch that spans an hour is recorded completely', async () => {
  const ride = await startScriptedRide();
  const { location } = ride.app.phone.recording;
  const batch: LocationObject[] = [];
  await ride.play(3600, (second) => void batch.push(location.describe(createFix(8 * second))));
  location.deliver(batch);
  expect(await finishAndCountFixes(ride)).toBeGreaterThan(3590);
});

test('in a tunnel, heart rate stays live and speed does not freeze', async () => {
  const { app, play } = await startScriptedRide();
  await play(31, createGpsSample);
  await play(30, () => ({ hr: 160 }));
  const { now } = await liveRide(app);
  expect(now.hr).toBe(160);
  expect(now.speedMps).toBeFalsy();
});

test('a 90 s tunnel at 8 m/s counts as 720 m and 90 s of moving time', async () => {
  const { app, play } = await startScriptedRide();
  await play(31, createGpsSample);
  await play(89, () => ({ hr: 160 }));
  await play(31, createGpsSample);
  const { totals } = await finishRide(app);
  expect(totals.distanceM).toBeCloseTo(240 + 720 + 240, -1.5);
  expect(totals.movingTimeS).toBeCloseTo(30 + 90 + 30, -0.5);
});

test('a cached first fix 5 km away is dropped, and the following fixes are kept', async () => {
  const { app, play } = await startScriptedRide();
  const { location } = app.phone.recording;
  location.deliver([location.describe(createFix(-5000), 60_000)]);
  expect(app.store.get(app.recorder.gpsAtom).signal).toBe('searching');
  await play(41, createGpsSample);
  expect((await finishRide(app)).totals.distanceM).toBeCloseTo(320, -1.5);
});

test('a fix with negative accuracy is dropped', async () => {
  const { app, play } = await startScriptedRide();
  await play(20, createGpsSample);
  const expected = app.store.get(app.recorder.gpsAtom);
  await play(1, () => ({ fix: { ...createFix(140), hAccM: -1 } }));
  expect(app.store.get(app.recorder.gpsAtom)).toEqual(expected);
  await play(20, createGpsSample);
  expect((await finishRide(app)).totals.distanceM).toBeCloseTo(320, -1.5);
});

test('recording continues after a location error', async () => {
  const { app, play } = await startScriptedRide();
  await play(20, createGpsSample);
  app.phone.recording.location.fail('kCLErrorLocationUnknown');
  await play(21, createGpsSample);
  expect((await finishRide(app)).totals.distanceM).toBeCloseTo(320, -1.5);
});

test.each(['ios', 'android'])(
  '%s records when locked before the first fix and through a 20-minute stop',
  async (os) => {
    const { app, play } = await startScriptedRide({ memory: { 'gps.os': os } });
    app.phone.world.appActive.set(false);
    await play(50, createGpsSample);
    await play(1200, () => ({ fix: createFix(400, 0) }));
    await play(51, (second) => createGpsSample(second - 1200));
    expect((await finishRide(app)).totals.distanceM).toBeCloseTo(800, -1.5);
  },
);

test('the location task never pauses, filters or defers updates', async () => {
  const { app } = await startScriptedRide();
  expect(app.phone.recording.location.taskOptions.get()).toMatchObject({
    pausesUpdatesAutomatically: false,
    timeInterval: 1000,
    distanceInterval: 0,
    deferredUpdatesInterval: 0,
    deferredUpdatesDistance: 0,
    foregroundService: { killServiceOnDestroy: false },
  });
});

test('a location task that delivers nothing after a kill is restarted after 30 s', async () => {
  const device = createDevice();
  await startRide(await device.launch(), 8);
  const app = await device.launch(({ recording }) => recording.location.isStuck.set(true));
  await app.recorder.resume();
  await device.clock.advance(25_000);
  expect(app.store.get(app.recorder.gpsAtom).signal).toBe('searching');
  await device.clock.advance(10_000);
  expect(app.store.get(app.recorder.gpsAtom).signal).toBe('good');
});

test('a warning shows after 60 s without fixes, until the next fix', async () => {
  const { app, play } = await startScriptedRide();
  await play(10, createGpsSample);
  await play(62);
  expect(getWarningTitle(app)).toBe('No GPS signal');
  await play(1, createGpsSample);
  expect(getWarningTitle(app)).toBeUndefined();
});

test('a ride with a wheel sensor shows no GPS warning', async () => {
  const { app, play } = await startScriptedRide();
  await play(62, () => ({ wheelM: 8, wheelSpeedMps: 8 }));
  expect(getWarningTitle(app)).toBeUndefined();
});

test('a beach 45 m above the ellipsoid is at sea level', async () => {
  const { app, play } = await startScriptedRide();
  const { location } = app.phone.recording;
  await play(30, (second) => {
    const reported = location.describe({ ...createFix(0), lat: 51.1 + second * 7e-5, lon: 2.5 });
    location.deliver([{ ...reported, coords: { ...reported.coords, altitude: 45 } }]);
  });
  expect(Math.abs((await finishRide(app)).ride.maxElevM ?? NaN)).toBeLessThan(2);
});

test("Android's zero for an unknown speed or altitude is treated as no value", async () => {
  const { app, play } = await startScriptedRide({ memory: { 'gps.os': 'android' } });
  await play(61, (second) => ({ fix: { ...createFix(8 * second, null), altM: null } }));
  const { totals } = await finishRide(app);
  expect(totals.movingTimeS).toBeGreaterThan(55);
  expect(totals.maxElevM).toBeNull();
});

test.each(['ios', 'android'])('approximate location on %s is a limited permission', async (os) => {
  const memory = { 'gps.os': os, 'permission.location.answer': 'limited' };
  const { store, permissions } = await createDevice({ memory }).launch();
  await permissions.location.request();
  expect(store.get(permissions.location.statusAtom)).toBe('limited');
});
