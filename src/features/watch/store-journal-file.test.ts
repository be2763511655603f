import { expect, test } from 'vitest';
import { finishRide, startRide } from '@test/support/rides';
import { launchWithWatch } from '@test/support/watch';

const matchDistance = (distanceM: number) => expect.closeTo(distanceM, -2);

/** Starts on the watch within range, and rides 2 km while the phone stays indoors without GPS. */
async function leavePhoneAtHome() {
  const fixture = await launchWithWatch({ memory: { 'gps.signal': 'lost' } });
  fixture.getModel().startRide(true);
  await fixture.advanceSeconds(10);
  fixture.watch.inRange.set(false);
  await fixture.advanceSeconds(240);
  return fixture;
}

/** Rides 1 km with the phone, including a pause of a minute, and then loses the connection. */
async function disconnectInMidRide() {
  const fixture = await launchWithWatch();
  await startRide(fixture.app);
  await fixture.advanceSeconds(60);
  await fixture.app.recorder.pause();
  await fixture.advanceSeconds(60);
  await fixture.app.recorder.resume();
  await fixture.advanceSeconds(65);
  fixture.watch.inRange.set(false);
  return fixture;
}

test('a ride finished away from a phone left at home has its route', async () => {
  const { watch, performOnWatch, advanceSeconds, listRides } = await leavePhoneAtHome();
  await performOnWatch('finish');
  await advanceSeconds(60);
  watch.inRange.set(true);
  await advanceSeconds(10);
  await expect
    .poll(listRides)
    .toMatchObject([{ distanceM: matchDistance(2000), elapsedTimeS: 250 }]);
});

test('a ride finished beside a phone left at home has its route', async () => {
  const { watch, performOnWatch, advanceSeconds, listRides } = await leavePhoneAtHome();
  watch.inRange.set(true);
  await advanceSeconds(1);
  await performOnWatch('finish');
  await advanceSeconds(10);
  await expect.poll(listRides).toMatchObject([{ distanceM: matchDistance(2000), avgHr: 140 }]);
});

test.each(['finish', 'discard'])(
  "%s on the phone left at home does not lose the watch's route",
  async (action) => {
    const { app, watch, advanceSeconds, listRides } = await leavePhoneAtHome();
    await app.recorder[action]();
    watch.inRange.set(true);
    await advanceSeconds(10);
    await expect.poll(listRides).toMatchObject([{ distanceM: matchDistance(2000) }]);
  },
);

test('Finish on the phone ends a ride that the watch has taken over', async () => {
  const { app, watch, advanceSeconds } = await leavePhoneAtHome();
  watch.inRange.set(true);
  await advanceSeconds(1);
  await finishRide(app);
  await advanceSeconds(10);
  await expect
    .poll(app.phone.health.workouts.get)
    .toMatchObject([{ distanceM: matchDistance(2000) }]);
});

test('the watch completes a ride whose phone stops recording positions', async () => {
  const { app, watch, performOnWatch, advanceSeconds, listRides } = await disconnectInMidRide();
  app.phone.recording.gpsSignal.set('lost');
  await advanceSeconds(125);
  await performOnWatch('finish');
  watch.inRange.set(true);
  await advanceSeconds(10);

  await expect.poll(listRides).toHaveLength(1);
  const [{ id }] = await listRides();
  expect((await app.rides.get(id)).totals).toMatchObject({
    distanceM: matchDistance(2000),
    timerTimeS: 250,
  });
});

test('a phone that travelled while disconnected keeps its own pauses', async () => {
  const { app, watch, advanceSeconds } = await disconnectInMidRide();
  await advanceSeconds(125);
  await app.recorder.pause();
  await advanceSeconds(100);
  const { ride } = await finishRide(app);
  watch.inRange.set(true);
  await advanceSeconds(10);

  await expect.poll(() => app.store.get(app.notices.currentAtom)?.title).toMatch(/watch saved/);
  expect((await app.rides.get(ride.id)).totals.timerTimeS).toBe(250);
});

test("a kill of the watch app does not erase what the phone recorded of the watch's ride", async () => {
  const { watch, getModel, performOnWatch, advanceSeconds, listRides } = await launchWithWatch();
  getModel().startRide(true);
  // `start` is in flight, and its response is lost.
  watch.inRange.set(false);
  await advanceSeconds(50);
  watch.running.set(false);
  await advanceSeconds(195);
  watch.running.set(true);
  await performOnWatch('finish');
  watch.inRange.set(true);
  await advanceSeconds(10);
  await expect.poll(listRides).toMatchObject([{ distanceM: matchDistance(2000) }]);
});

test('heart rate measured after a kill in a backup reaches the phone', async () => {
  const { watch, performOnWatch, advanceSeconds, listRides } = await disconnectInMidRide();
  await advanceSeconds(30);
  watch.running.set(false);
  watch.running.set(true);
  watch.heartRate.set(180);
  await advanceSeconds(30);
  await performOnWatch('finish');
  watch.inRange.set(true);
  await advanceSeconds(10);
  await expect.poll(listRides).toMatchObject([{ maxHr: 180 }]);
});

test('a merge that a kill interrupts is completed at the next launch', async () => {
  const { device, app, advanceSeconds } = await launchWithWatch({
    memory: { 'watch.inRange': false },
  });
  const rideId = await startRide(app);
  const identity = app.store.get(app.recorder.rideAtom);
  await advanceSeconds(30);
  await app.recorder.importLog(identity, [{ kind: 'resume', tMs: 0 }]);
  device.kill();

  const getTime = (seconds) => new Date(Date.parse(identity.startedAt) + seconds * 1000);
  const lines = [
    { ...identity, rideId },
    { type: 'cmd', action: 'start', seq: 1, t: getTime(0) },
    { type: 'cmd', action: 'finish', seq: 2, t: getTime(600), minPhoneDistanceM: 100 },
  ];
  const { phone, rides } = await device.launch();
  phone.watch.session.deliverFile(
    'ride.jsonl',
    lines.map((line) => JSON.stringify(line)).join('\n'),
  );
  await expect.poll(() => rides.list({ limit: 10 })).toMatchObject([{ elapsedTimeS: 600 }]);
});
