import { expect, test } from 'vitest';
import { createDevice, type RunningApp } from '@dev/headless/device';
import { liveRide, startRide } from '@test/support/rides';
import { createFullSample, startScriptedRide } from '@test/support/scripted-ride';

const ALL_OFF = { gps: 'off', barometer: false, keepAwake: false };
const LOCATION_GRANTED = { memory: { 'permission.location': 'granted' } };

async function getHardwareState({ phone, clock }: RunningApp) {
  await clock.breathe();
  const { location, barometerListener, screenKeptAwake } = phone.recording;
  return {
    gps: location.power.get(),
    barometer: barometerListener.get() !== null,
    keepAwake: screenKeptAwake.get(),
  };
}

/** Counts the app's timers that are set from now on and fire. */
function countFiredTimers({ clock }: RunningApp) {
  const counter = { firedCount: 0 };
  const setTimer = clock.after;
  clock.after = (delayMs, callback) =>
    setTimer(delayMs, () => {
      counter.firedCount++;
      callback();
    });
  return counter;
}

test.each([
  ['with fixes', createFullSample],
  ['without fixes', (second: number) => ({ ...createFullSample(second), fix: null })],
])('screen off %s, there are 20 transactions a minute', async (_, createSample) => {
  let commitCount = 0;
  const { app, play } = await startScriptedRide({
    onSql: (sql) => sql === 'COMMIT' && commitCount++,
  });
  app.phone.world.appActive.set(false);
  await play(10, createSample);
  commitCount = 0;
  await play(300, createSample);
  expect(commitCount).toBe(5 * 20);
});

test('screen off with a watch, Pro and automatic splits, there are 20 transactions a minute', async () => {
  let commitCount = 0;
  const device = createDevice({
    memory: { subscription: 'active', 'watch.paired': true },
    onSql: (sql) => sql === 'COMMIT' && commitCount++,
  });
  const app = await device.launch();
  await app.settings.update({ autoSegment: { mode: 'time', value: 60 } });
  await startRide(app);
  app.phone.world.appActive.set(false);
  await device.clock.advance(10_000);
  commitCount = 0;
  await device.clock.advance(300_000);
  expect((await liveRide(app)).now.hr).not.toBeNull();
  expect(commitCount).toBe(5 * 20);
});

test('screen off, no timer fires while fixes arrive', async () => {
  const { app, play } = await startScriptedRide();
  const timers = countFiredTimers(app);
  app.phone.world.appActive.set(false);
  await play(300, createFullSample);
  expect(timers.firedCount).toBe(0);
});

test('screen off, no timer fires during a pause', async () => {
  const { app, play } = await startScriptedRide();
  const timers = countFiredTimers(app);
  app.phone.world.appActive.set(false);
  await app.recorder.pause();
  // Other services react to the state change with one-shot timers.
  await play(10);
  timers.firedCount = 0;
  await play(300);
  expect(timers.firedCount).toBe(0);
});

test('without fixes, the deadline timer fires once a second', async () => {
  const { app, play } = await startScriptedRide();
  const timers = countFiredTimers(app);
  app.phone.world.appActive.set(false);
  await play(11);
  expect(timers.firedCount).toBe(10);
});

test('with no ride and no preview, all hardware is off', async () => {
  const app = await createDevice(LOCATION_GRANTED).launch();
  const stopPreview = app.recorder.previewGps();
  expect(await getHardwareState(app)).toEqual({ ...ALL_OFF, gps: 'preview' });
  stopPreview();
  expect(await getHardwareState(app)).toEqual(ALL_OFF);
});

test('a GPS preview stops in the background', async () => {
  const app = await createDevice(LOCATION_GRANTED).launch();
  app.recorder.previewGps();
  app.phone.world.appActive.set(false);
  expect(await getHardwareState(app)).toEqual(ALL_OFF);
});

test('recording uses precise GPS, the barometer and keep-awake', async () => {
  const { app } = await startScriptedRide();
  expect(await getHardwareState(app)).toEqual({ gps: 'precise', barometer: true, keepAwake: true });
});

test('a pause stops the barometer and lowers GPS accuracy without stopping updates', async () => {
  const { app } = await startScriptedRide();
  await getHardwareState(app);
  const gpsTransitions: string[] = [];
  app.phone.recording.location.power.subscribe((power) => gpsTransitions.push(power));
  await app.recorder.pause();
  expect(await getHardwareState(app)).toMatchObject({ barometer: false });
  expect(gpsTransitions).toEqual(['coarse']);
});

test('keep-awake follows the keepScreenOn setting', async () => {
  const { app } = await startScriptedRide();
  await app.settings.update({ keepScreenOn: false });
  expect(await getHardwareState(app)).toMatchObject({ keepAwake: false });
});

test.each(['finish', 'discard'] as const)('%s turns all hardware off', async (command) => {
  const { app } = await startScriptedRide();
  await app.recorder[command]();
  expect(await getHardwareState(app)).toEqual(ALL_OFF);
});

test('a location task that is registered without a ride is stopped at launch', async () => {
  const app = await createDevice({ memory: { 'gps.task': { accuracy: 5 } } }).launch();
  expect(await getHardwareState(app)).toEqual(ALL_OFF);
});

test('an accuracy change that Android rejects in the background is retried on screen', async () => {
  const { app } = await startScriptedRide({ memory: { 'gps.os': 'android' } });
  app.phone.world.appActive.set(false);
  await app.recorder.pause();
  expect(await getHardwareState(app)).toMatchObject({ gps: 'precise' });
  app.phone.world.appActive.set(true);
  expect(await getHardwareState(app)).toMatchObject({ gps: 'coarse' });
});

test('new fixes change only the bounded tail of the trace', async () => {
  const { app, play } = await startScriptedRide();
  await play(1000, createFullSample);
  const before = app.store.get(app.recorder.traceAtom);
  await play(10, createFullSample);
  const after = app.store.get(app.recorder.traceAtom);

  expect(after.done).toBe(before.done);
  expect(after.tail.length).toBeGreaterThan(before.tail.length);
  expect(after.tail.length).toBeLessThanOrEqual(180);
});
