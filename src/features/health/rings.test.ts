import { expect, test } from 'vitest';
import { createDevice, type RunningApp } from '@dev/headless/device';
import { startRide } from '@test/support/rides';

const MINUTE_MS = 60_000;
const INITIAL_EXERCISE_MIN = 6;

const getExerciseMin = (app: RunningApp) => app.store.get(app.health.ringsAtom)?.exerciseMin.value;

async function startRideWithHealthAccess(access: 'all' | 'none') {
  const device = createDevice({ memory: { 'health.access': access } });
  const app = await device.launch();
  await app.health.permission.request();
  await startRide(app, 8);
  return { device, app };
}

test('rings are refreshed each minute of a ride', async () => {
  const { device, app } = await startRideWithHealthAccess('all');
  await device.clock.advance(5.5 * MINUTE_MS);
  expect(getExerciseMin(app)).toBe(INITIAL_EXERCISE_MIN + 5);
});

test('rings keep their last value once Health becomes unreadable, 10 minutes after the lock', async () => {
  const { device, app } = await startRideWithHealthAccess('all');
  await device.clock.advance(0.5 * MINUTE_MS);
  app.phone.world.appActive.set(false);
  await device.clock.advance(30 * MINUTE_MS);
  expect(getExerciseMin(app)).toBe(INITIAL_EXERCISE_MIN + 10);
});

test('rings are refreshed at the unlock', async () => {
  const { device, app } = await startRideWithHealthAccess('all');
  app.phone.world.appActive.set(false);
  await device.clock.advance(30 * MINUTE_MS);
  app.phone.world.appActive.set(true);
  await device.clock.advance(0);
  expect(getExerciseMin(app)).toBe(INITIAL_EXERCISE_MIN + 30);
});

test('rings are null when Health access is denied', async () => {
  const { device, app } = await startRideWithHealthAccess('none');
  await device.clock.advance(2 * MINUTE_MS);
  expect(app.store.get(app.health.ringsAtom)).toBeNull();
});

test('rings are null before permission is requested', async () => {
  const device = createDevice();
  const app = await device.launch();
  await startRide(app, 8);
  await device.clock.advance(2 * MINUTE_MS);
  expect(app.store.get(app.health.ringsAtom)).toBeNull();
});
