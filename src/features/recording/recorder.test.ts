import { expect, test } from 'vitest';
import { createDevice } from '@dev/headless/device';
import { finishRide, liveRide, recordRide } from '@test/support/rides';
import { createFix, createGpsSample, startScriptedRide } from '@test/support/scripted-ride';
import { defaultRideName } from './ride-name';

const PRO_DEVICE = { memory: { subscription: 'active' } };
const SPLIT_EACH_MINUTE = { autoSegment: { mode: 'time', value: 60 } } as const;

test.each(['ios', 'android'])('an hour at 16 km/h on %s is 16.0 km', async (os) => {
  const device = createDevice({ memory: { 'gps.os': os, 'watch.paired': false } });
  const app = await device.launch();
  const { ride } = await recordRide(device, app, { seconds: 3600, speedMps: 16 / 3.6 });
  expect(ride).toMatchObject({
    state: 'finished',
    distanceM: expect.closeTo(16_000, -2),
    elapsedTimeS: 3600,
    endedAt: '2027-05-03T08:00:00.000Z',
  });
});

test('20 km of travel during a pause add no distance and no line', async () => {
  const { app, play } = await startScriptedRide();
  await play(126, createGpsSample);
  await app.recorder.pause();
  await play(1800, (second) => ({ fix: createFix(11 * second, 11) }));
  await app.recorder.resume();
  await play(126, (second) => ({ fix: createFix(6000 + 8 * second) }));

  expect(app.store.get(app.recorder.traceAtom).done).toHaveLength(1);
  const { totals, lines } = await finishRide(app);
  expect(totals.distanceM).toBeCloseTo(2000, -2);
  expect(lines).toHaveLength(2);
});

test('recording continues in the finishing state', async () => {
  const { app, play } = await startScriptedRide();
  await app.recorder.askToFinish();
  await play(61, createGpsSample);
  expect(app.store.get(app.recorder.stateAtom)).toBe('finishing');

  await app.recorder.cancelFinish();
  expect(app.store.get(app.recorder.stateAtom)).toBe('recording');
  expect((await liveRide(app)).ride.distanceM).toBeGreaterThan(470);
});

test('ride commands are ignored while idle', async () => {
  const { recorder, store } = await createDevice().launch();
  for (const command of ['pause', 'resume', 'lap', 'askToFinish', 'finish', 'discard'] as const) {
    await recorder[command]();
    expect(store.get(recorder.stateAtom)).toBe('idle');
  }
});

test('of concurrent duplicate commands, only the first takes effect', async () => {
  const device = createDevice();
  const { recorder, rides } = await device.launch();
  await Promise.all([recorder.start('first'), recorder.start('second')]);
  await device.clock.advance(10_000);
  await Promise.all([recorder.pause(), recorder.pause()]);
  await device.clock.advance(10_000);
  await Promise.all([recorder.finish(), recorder.finish(), recorder.discard()]);

  expect(await rides.list({ limit: 9 })).toMatchObject([{ id: 'first' }]);
  expect((await rides.get('first'))!.pauses).toEqual([{ startMs: 10_000, endMs: 20_000 }]);
});

test('start ignores the id of a finished ride', async () => {
  const { app, id } = await startScriptedRide();
  await app.recorder.finish();
  await app.recorder.start(id);
  expect(app.store.get(app.recorder.stateAtom)).toBe('idle');
});

test('start is rejected without the location permission', async () => {
  const device = createDevice({ memory: { 'permission.location': 'denied' } });
  const { recorder, store } = await device.launch();
  await expect(recorder.start()).rejects.toThrow('Location is off');
  expect(store.get(recorder.stateAtom)).toBe('idle');
});

test('a discarded ride leaves no log', async () => {
  const ride = await startScriptedRide();
  await ride.play(31, createGpsSample);
  await ride.app.recorder.discard();

  expect((await ride.relaunch()).recorder.rideTimeMs()).toBeNull();
  expect(ride.device.sqlite.prepare('SELECT * FROM log_chunks').all()).toEqual([]);
});

test('with timers suspended, as on Android, the first fix after a tunnel is committed', async () => {
  const ride = await startScriptedRide({ memory: { 'gps.os': 'android' } });
  ride.app.clock.after = () => () => undefined;
  ride.app.clock.breathe = () => new Promise(() => undefined);
  ride.app.phone.world.appActive.set(false);
  await ride.play(30, createGpsSample);
  await ride.play(239);
  await ride.play(1, createGpsSample);
  expect((await liveRide(await ride.relaunch())).ride.timerTimeS).toBe(270);
});

test('readings within one second are averaged', async () => {
  const { app, play } = await startScriptedRide();
  await play(10, (second) => {
    app.recorder.addReading('bluetooth', { powerW: 100 });
    return { ...createGpsSample(second), powerW: 300 };
  });
  expect((await liveRide(app)).ride.maxPowerW).toBe(200);
});

test('a heart-rate strap takes precedence over the watch, also when it skips a second', async () => {
  const { app, play } = await startScriptedRide();
  await play(10, (second) => {
    app.recorder.addReading('watch', { hr: 90 });
    return { ...createGpsSample(second), hr: second % 2 === 1 ? 150 : null };
  });
  expect((await liveRide(app)).ride.avgHr).toBe(150);
});

test('heart rate falls back to the watch when the strap stops', async () => {
  const { app, play } = await startScriptedRide();
  await play(10, () => ({ hr: 150 }));
  await play(6, () => app.recorder.addReading('watch', { hr: 90 }));
  expect((await liveRide(app)).now.hr).toBe(90);
});

test('without fixes, time splits fall on the exact minutes', async () => {
  const { app, play } = await startScriptedRide(PRO_DEVICE);
  await app.settings.update(SPLIT_EACH_MINUTE);
  app.phone.world.appActive.set(false);
  const splitTimesMs: number[] = [];
  app.recorder.events.on('split', ({ endMs }) => splitTimesMs.push(endMs));
  await play(210);
  expect(splitTimesMs).toEqual([60_000, 120_000, 180_000]);
});

test('without Pro the auto-segment setting makes no splits', async () => {
  const { app, play } = await startScriptedRide();
  await app.settings.update(SPLIT_EACH_MINUTE);
  await play(130);
  expect((await finishRide(app)).segments).toHaveLength(1);
});

test('a ride keeps its auto-segments when Pro expires, also after a kill', async () => {
  const ride = await startScriptedRide(PRO_DEVICE);
  await ride.app.settings.update(SPLIT_EACH_MINUTE);
  ride.app.phone.pro.subscription.set('expired');
  await ride.app.pro.restore();
  await ride.play(70);

  const app = await ride.relaunch();
  expect(app.recorder.rideSettings().autoSegment.mode).toBe('off');
  await app.recorder.resume();
  await ride.play(70);
  expect((await finishRide(app)).segments).toHaveLength(3);
});

test('a setting changed during a ride is stored with the ride', async () => {
  const { app, play } = await startScriptedRide();
  await play(10);
  await app.settings.update({ weightKg: 93 });
  expect((await finishRide(app)).settings.weightKg).toBe(93);
});

test.each([
  ['2027-05-03T07:00:00Z', 0, 'Morning ride'],
  ['2027-05-03T07:00:00Z', 330, 'Afternoon ride'],
  ['2027-05-03T01:00:00Z', -420, 'Evening ride'],
  ['2027-05-03T12:37:00Z', 600, 'Night ride'],
])('a ride at %s with a UTC offset of %i min is named "%s"', (startedAt, utcOffsetMin, name) => {
  expect(defaultRideName({ id: 'ride', startedAt, utcOffsetMin })).toBe(name);
});
