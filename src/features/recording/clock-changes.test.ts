import { expect, test } from 'vitest';
import { finishRide, liveRide } from '@test/support/rides';
import { createFix, createFullSample, startScriptedRide } from '@test/support/scripted-ride';

const HOUR_MS = 3_600_000;

async function recordWithClockJump(jumpMs: number, onScreen: boolean) {
  const { app, play } = await startScriptedRide();
  app.phone.world.appActive.set(onScreen);
  await play(30, createFullSample);
  app.phone.world.clockShiftMs.set(jumpMs);
  await play(30, createFullSample);
  return (await finishRide(app)).totals;
}

test.each([
  [HOUR_MS, true],
  [HOUR_MS, false],
  [-HOUR_MS, true],
  [-HOUR_MS, false],
  [90_000, true],
  [90_000, false],
  [-90_000, false],
])('a clock jump of %i ms (on screen: %s) changes no total', async (jumpMs, onScreen) => {
  const expected = await recordWithClockJump(0, onScreen);
  expect(await recordWithClockJump(jumpMs, onScreen)).toEqual(expected);
});

test.each([HOUR_MS, 20_000, 1500, -HOUR_MS])(
  'fixes with a constant clock offset of %i ms are recorded live',
  async (offsetMs) => {
    const { app, play } = await startScriptedRide();
    const { location } = app.phone.recording;
    await play(101, (second) =>
      location.deliver([location.describe(createFix(8 * second), offsetMs)]),
    );
    const { now, ride } = await liveRide(app);
    expect(now.speedMps).toBeCloseTo(8);
    expect(ride.distanceM).toBeGreaterThan(780);
  },
);

test.each([HOUR_MS, 20_000, -HOUR_MS])(
  'a clock jump of %i ms that fix timestamps do not follow loses no distance',
  async (jumpMs) => {
    const { app, play } = await startScriptedRide();
    const { location } = app.phone.recording;
    const { clockShiftMs } = app.phone.world;
    const deliverFix = (second: number) =>
      location.deliver([location.describe(createFix(8 * second), clockShiftMs.get())]);
    await play(51, deliverFix);
    clockShiftMs.set(jumpMs);
    await play(5, deliverFix);
    expect((await finishRide(app)).totals.distanceM).toBeCloseTo(440, -1.5);
  },
);

test('a clock change before a kill does not count as elapsed time', async () => {
  const ride = await startScriptedRide();
  ride.app.phone.world.clockShiftMs.set(HOUR_MS);
  await ride.play(30, createFullSample);
  expect((await ride.relaunch()).recorder.rideTimeMs()).toBeCloseTo(30_000, -1);
});
