import { expect, test } from 'vitest';
import { finishRide, startRide } from '@test/support/rides';
import { launchWithWatch } from '@test/support/watch';

test("Start on the watch starts the phone's ride with the watch's id", async () => {
  const { app, getModel, getWatchRide, advanceSeconds } = await launchWithWatch();
  getModel().startRide(true);
  const { id } = getWatchRide();
  await advanceSeconds(1);
  expect(app.store.get(app.recorder.rideAtom).id).toBe(id);
  expect(getWatchRide()).toMatchObject({ id, owner: 'phone' });
});

test('Start on the phone opens the watch app, which joins the ride', async () => {
  const { app, getWatchRide, advanceSeconds } = await launchWithWatch({
    memory: { 'watch.running': false },
  });
  const id = await startRide(app);
  await advanceSeconds(1);
  expect(getWatchRide()).toMatchObject({ id, owner: 'phone' });
});

test('the watch owns the ride if the phone has no location permission', async () => {
  const { app, getModel, getWatchRide, getPhoneState, advanceSeconds } = await launchWithWatch();
  app.phone.recording.permissions.location.status.set('denied');
  await app.permissions.location.request();
  getModel().startRide(true);
  await advanceSeconds(1);
  expect(getPhoneState()).toBe('idle');
  expect(getWatchRide().owner).toBe('watch');
});

test('Pause and Resume on the watch act on the phone', async () => {
  const { app, advanceSeconds, performOnWatch, getPhoneState } = await launchWithWatch();
  await startRide(app);
  await advanceSeconds(5);
  await performOnWatch('pause');
  expect(getPhoneState()).toBe('paused');
  await performOnWatch('resume');
  expect(getPhoneState()).toBe('recording');
});

test('Pause on the phone shows on the watch', async () => {
  const { app, advanceSeconds, getWatchRide } = await launchWithWatch();
  await startRide(app);
  await app.recorder.pause();
  await advanceSeconds(1);
  expect(getWatchRide().isPaused).toBe(true);
});

test("Finish on the phone stops the watch's sensors", async () => {
  const { app, advanceSeconds, getModel } = await launchWithWatch();
  await startRide(app);
  await advanceSeconds(5);
  await finishRide(app);
  await advanceSeconds(1);
  expect(getModel().sensorMode).toBe('off');
});

test('a lap delivered twice starts one segment', async () => {
  const { app, advanceSeconds, deliverCommand, readPhoneField } = await launchWithWatch();
  const rideId = await startRide(app);
  await advanceSeconds(10);
  await deliverCommand(rideId, 'lap');
  await advanceSeconds(5);
  await deliverCommand(rideId, 'lap', 6000);
  expect(readPhoneField('segmentNumber')).toBe('2');
});

test('a pause older than 15 seconds is ignored', async () => {
  const { app, advanceSeconds, deliverCommand, getPhoneState } = await launchWithWatch();
  const rideId = await startRide(app);
  await advanceSeconds(30);
  await deliverCommand(rideId, 'pause', 16_000);
  expect(getPhoneState()).toBe('recording');
});

test('a late start is backdated to the press', async () => {
  const { app, deliverCommand } = await launchWithWatch();
  const pressedAt = new Date(app.clock.nowMs() - 12_000).toISOString();
  await deliverCommand('watch-ride', 'start', 12_000);
  expect(app.store.get(app.recorder.rideAtom).startedAt).toBe(pressedAt);
});

test('a start older than 15 seconds is ignored', async () => {
  const { deliverCommand, getPhoneState } = await launchWithWatch();
  await deliverCommand('watch-ride', 'start', 16_000);
  expect(getPhoneState()).toBe('idle');
});

test.each(['pause', 'lap', 'finish', 'discard'])(
  'a %s for an earlier ride does not affect the current ride',
  async (action) => {
    const { app, advanceSeconds, deliverCommand, getPhoneState, readPhoneField } =
      await launchWithWatch();
    const earlierRideId = await startRide(app);
    await finishRide(app);
    await startRide(app);
    await advanceSeconds(5);
    await deliverCommand(earlierRideId, action);
    expect(getPhoneState()).toBe('recording');
    expect(readPhoneField('segmentNumber')).toBe('1');
  },
);

test('Finish pressed out of range ends the ride after reconnecting', async () => {
  const { app, watch, advanceSeconds, performOnWatch, listRides } = await launchWithWatch();
  await startRide(app);
  await advanceSeconds(70);
  watch.inRange.set(false);
  await performOnWatch('finish');
  await advanceSeconds(60);
  watch.inRange.set(true);
  await advanceSeconds(10);
  await expect.poll(listRides).toHaveLength(1);
});

test.each([
  { durationS: 30, expectedRideCount: 0 },
  { durationS: 70, expectedRideCount: 1 },
])(
  'a discard after $durationS seconds leaves $expectedRideCount rides',
  async ({ durationS, expectedRideCount }) => {
    const { app, advanceSeconds, deliverCommand, getPhoneState, listRides } =
      await launchWithWatch();
    const rideId = await startRide(app);
    await advanceSeconds(durationS);
    await deliverCommand(rideId, 'discard');
    await expect.poll(getPhoneState).toBe('idle');
    expect(await listRides()).toHaveLength(expectedRideCount);
  },
);

test.each(['', '{', 'null', '{"type":"sync"}'])(
  'the malformed message %j is ignored',
  async (json) => {
    const { watch, sentMessages, advanceSeconds } = await launchWithWatch();
    watch.session.deliverMessage(json);
    await advanceSeconds(1);
    expect(sentMessages).toEqual([]);
  },
);
