import { expect, test } from 'vitest';
import { createDevice, type RunningApp } from '@dev/headless/device';
import { liveRide, startRide } from '@test/support/rides';
import { activateRoute, corners, road, slopes, SUBSCRIBER } from '@test/support/routes';

/** "Segment 1", "Climb" or "Off route" for each phrase. */
const getPhrasePrefixes = (app: RunningApp) =>
  app.phone.voice.spokenPhrases.get().map((phrase) => phrase.split(/[:.]/)[0]);

async function launchWithVoice() {
  const device = createDevice(SUBSCRIBER);
  const app = await device.launch();
  const advanceSeconds = (seconds: number) => device.clock.advance(seconds * 1000);
  await app.settings.update({ voice: true });
  await advanceSeconds(5);
  app.phone.voice.spokenPhrases.set([]);
  return { device, app, advanceSeconds };
}

async function startRideWithMinuteSplits() {
  const context = await launchWithVoice();
  await context.app.settings.update({ autoSegment: { mode: 'time', value: 60 } });
  await startRide(context.app, 10);
  return context;
}

test('voice is off by default', async () => {
  const device = createDevice();
  const app = await device.launch();
  await startRide(app, 10);
  await device.clock.advance(60_000);
  await app.recorder.lap();
  await device.clock.advance(10_000);
  expect(getPhrasePrefixes(app)).toEqual([]);
});

test('enabling voice speaks a confirmation', async () => {
  const device = createDevice();
  const app = await device.launch();
  await app.settings.update({ voice: true });
  await device.clock.advance(0);
  expect(getPhrasePrefixes(app)).toEqual(['Voice is on']);
});

test('speaks each segment while the phone is locked', async () => {
  const { app, advanceSeconds } = await startRideWithMinuteSplits();
  app.phone.world.appActive.set(false);
  await advanceSeconds(130);
  expect(getPhrasePrefixes(app)).toEqual(['Segment 1', 'Segment 2']);
});

test('speaks a climb, leaving the route and rejoining it, once each', async () => {
  const { app, advanceSeconds } = await launchWithVoice();
  const profile = slopes([500, 0], [1000, 7], [2500, -1]);
  await activateRoute(app, [road(corners('0,0 2000,0 2000,1000'), 20, profile)]);
  app.phone.recording.rider.road.set(road(corners('0,0 2300,0 2000,0 2000,1000'), 20, profile));
  app.phone.recording.rider.pace.set(10);
  await startRide(app);
  await advanceSeconds(300);
  expect(getPhrasePrefixes(app)).toEqual(['Climb', 'Off route', 'Back on route']);
});

test('the audio session is active only during a phrase', async () => {
  const { app, advanceSeconds } = await startRideWithMinuteSplits();
  await advanceSeconds(64);
  expect(app.phone.voice.sessionActive.get()).toBe(true);
  await advanceSeconds(10);
  expect(app.phone.voice.sessionActive.get()).toBe(false);
});

test('disabling voice interrupts the current phrase', async () => {
  const { app, advanceSeconds } = await startRideWithMinuteSplits();
  await advanceSeconds(64);
  await app.settings.update({ voice: false });
  await advanceSeconds(0);
  expect(app.phone.voice.sessionActive.get()).toBe(false);
});

test('discards a phrase that is due during a phone call', async () => {
  const { app, advanceSeconds } = await startRideWithMinuteSplits();
  app.phone.voice.inCall.set(true);
  await advanceSeconds(90);
  app.phone.voice.inCall.set(false);
  await advanceSeconds(40);
  expect(getPhrasePrefixes(app)).toEqual(['Segment 2']);
});

test('a phrase that a phone call interrupts does not block the queue', async () => {
  const { app, advanceSeconds } = await startRideWithMinuteSplits();
  await advanceSeconds(64);
  app.phone.voice.inCall.set(true);
  await advanceSeconds(30);
  app.phone.voice.inCall.set(false);
  await advanceSeconds(40);
  expect(getPhrasePrefixes(app)).toEqual(['Segment 1', 'Segment 2']);
});

test('recovery after a kill repeats no segment', async () => {
  const { device, advanceSeconds } = await startRideWithMinuteSplits();
  await advanceSeconds(150);
  const relaunchedApp = await device.launch();
  await liveRide(relaunchedApp);
  await advanceSeconds(10);
  expect(getPhrasePrefixes(relaunchedApp)).toEqual([]);
});
