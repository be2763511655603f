import { expect, test } from 'vitest';
import {
  createFullSample,
  getNotificationTitles,
  startScriptedRide,
} from '@test/support/scripted-ride';

test('"Recording stopped" shows within 90 s of a kill', async () => {
  const ride = await startScriptedRide();
  await ride.play(300, createFullSample);
  expect(getNotificationTitles(ride.app)).toEqual([]);
  ride.device.kill();
  await ride.device.clock.advance(90_000);
  expect(getNotificationTitles(await ride.relaunch())).toEqual(['Recording stopped']);
});

test('a background relaunch shows "Recording stopped" immediately, and only once', async () => {
  const ride = await startScriptedRide();
  const app = await ride.relaunch({ appActive: false });
  await ride.play(0);
  expect(getNotificationTitles(app)).toEqual(['Recording stopped']);
  await ride.play(600);
  expect(getNotificationTitles(app)).toEqual(['Recording stopped']);
});

test('a foreground relaunch cancels the scheduled notification', async () => {
  const ride = await startScriptedRide();
  const app = await ride.relaunch();
  await ride.play(600);
  expect(getNotificationTitles(app)).toEqual([]);
});

test.each(['pause', 'finish', 'discard'] as const)(
  '%s cancels the scheduled notification',
  async (command) => {
    const { app, play } = await startScriptedRide();
    await app.recorder[command]();
    await play(600);
    expect(getNotificationTitles(app)).toEqual([]);
  },
);

test('3.5 minutes without fixes show no notification', async () => {
  const { app, play } = await startScriptedRide();
  app.phone.world.appActive.set(false);
  await play(210);
  expect(getNotificationTitles(app)).toEqual([]);
});

test.each([
  { appActive: false, expected: ['The ride is not being saved'] },
  { appActive: true, expected: [] },
])('a full disk notifies $expected (on screen: $appActive)', async ({ appActive, expected }) => {
  const { app, play } = await startScriptedRide();
  app.phone.world.appActive.set(appActive);
  app.phone.basics.diskFull.set(true);
  await play(60, createFullSample);
  expect(getNotificationTitles(app)).toEqual(expected);
});
