import { expect, test } from 'vitest';
import { finishRide, startRide } from '@test/support/rides';
import { launchWithWatch } from '@test/support/watch';

/** Rides for a minute in range at 140 bpm, then for a minute out of range at 180 bpm. */
async function rideOutOfRange() {
  const fixture = await launchWithWatch();
  await startRide(fixture.app);
  await fixture.advanceSeconds(60);
  fixture.watch.inRange.set(false);
  fixture.watch.heartRate.set(180);
  await fixture.advanceSeconds(60);
  return fixture;
}

test("the phone shows the watch's heart rate", async () => {
  const { app, advanceSeconds, readPhoneField } = await launchWithWatch();
  await startRide(app);
  await advanceSeconds(5);
  expect(readPhoneField('hr')).toBe('140');
});

test('out of range, the phone keeps recording without a heart rate', async () => {
  const { readPhoneField } = await rideOutOfRange();
  expect([readPhoneField('distance'), readPhoneField('hr')]).toEqual(['0.96', '—']);
});

test('buffered readings fill the gap in the current ride', async () => {
  const { watch, advanceSeconds, readPhoneField } = await rideOutOfRange();
  watch.heartRate.set(160);
  watch.inRange.set(true);
  await advanceSeconds(60);
  expect([readPhoneField('avgHr'), readPhoneField('maxHr')]).toEqual(['160', '180']);
});

test('buffered readings fill the gap in a finished ride', async () => {
  const { app, watch, advanceSeconds } = await rideOutOfRange();
  const { ride } = await finishRide(app);
  await advanceSeconds(1);
  watch.inRange.set(true);
  await advanceSeconds(10);
  await expect.poll(async () => (await app.rides.get(ride.id)).totals.avgHr).toBeCloseTo(160, 0);
});

test('the Health save waits for buffered readings', async () => {
  const { app, watch, advanceSeconds } = await rideOutOfRange();
  await finishRide(app);
  await advanceSeconds(60);
  expect(app.phone.health.workouts.get()).toEqual([]);

  watch.inRange.set(true);
  await advanceSeconds(30);
  await expect.poll(app.phone.health.workouts.get).toMatchObject([{ heartRateSamples: 12 }]);
});

test('the Health save stops waiting after two minutes', async () => {
  const { app, advanceSeconds } = await rideOutOfRange();
  await finishRide(app);
  await advanceSeconds(120);
  await expect.poll(app.phone.health.workouts.get).toHaveLength(1);
});
