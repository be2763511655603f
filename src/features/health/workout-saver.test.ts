import { beforeAll, describe, expect, test, vi } from 'vitest';
import type { FinishedRide } from '@/core/ride/ride';
import type { SavedWorkout } from '@dev/health/workout-writer';
import { createDevice, type DeviceOptions, type RunningApp } from '@dev/headless/device';
import { finishRide, recordRide, startRide } from '@test/support/rides';

/** It is held for 10 s, so it spans two of the workout's sample intervals. */
const LATE_READING = { tMs: 15_000, hr: 150 };

async function launchWithHealth(options?: DeviceOptions) {
  const device = createDevice(options);
  const app = await device.launch();
  await app.health.permission.request();

  async function rideWithHeartRate(seconds: number) {
    for (let second = 0; second < seconds; second++) {
      app.recorder.addReading('bluetooth', { hr: 140 });
      await device.clock.advance(1000);
    }
  }
  return { device, app, rideWithHeartRate };
}

async function waitForSavedWorkouts(app: RunningApp, rideId: string) {
  await vi.waitUntil(async () => (await app.rides.get(rideId))?.ride.healthSaved, {
    interval: 1,
    timeout: 20_000,
  });
  return app.phone.health.workouts.get();
}

const getSaveError = (app: RunningApp) => app.store.get(app.workouts.savesAtom)[0]?.error;

describe('the workout of a ride with a pause and a lap', () => {
  let finished: FinishedRide;
  let workout: SavedWorkout;

  beforeAll(async () => {
    const { device, app, rideWithHeartRate } = await launchWithHealth();
    await startRide(app, 8);
    await rideWithHeartRate(125);
    await app.recorder.pause();
    await device.clock.advance(600_000);
    await app.recorder.resume();
    await rideWithHeartRate(30);
    await app.recorder.lap();
    await rideWithHeartRate(30);
    finished = await finishRide(app);
    [workout] = await waitForSavedWorkouts(app, finished.ride.id);
  });

  test('spans the elapsed time', () => {
    const startMs = Date.parse(finished.ride.startedAt);
    expect(workout).toMatchObject({ startMs, endMs: startMs + 785_000 });
  });

  test('has distance samples that sum to the total', () => {
    expect(workout.distanceM).toBeGreaterThan(1400);
    expect(workout.distanceM).toBeCloseTo(finished.totals.distanceM);
  });

  test('has energy samples that sum to the total', () => {
    expect(workout.energyKcal).toBeGreaterThan(10);
    expect(workout.energyKcal).toBeCloseTo(finished.totals.energyKcal);
  });

  test('has one heart-rate sample per 10 s of timer time', () => {
    expect(workout.heartRateSamples).toBe(13 + 6);
  });

  test('is outdoors, with a route', () => {
    expect(workout.indoor).toBe(false);
    expect(workout.routePoints).toBeGreaterThan(175);
  });

  test('has pause, resume and segment events in time order', () => {
    const offsetsS = workout.events.map(({ type, startMs }) => [
      type,
      (startMs - workout.startMs) / 1000,
    ]);
    expect(offsetsS).toEqual([
      ['segment', 0],
      ['pause', 125],
      ['resume', 725],
      ['segment', 755],
    ]);
  });
});

test('a ride finished in a pause ends paused', async () => {
  const { device, app } = await launchWithHealth();
  await startRide(app, 8);
  await device.clock.advance(90_000);
  await app.recorder.pause();
  await device.clock.advance(90_000);
  const { ride } = await finishRide(app);

  const [workout] = await waitForSavedWorkouts(app, ride.id);
  expect(workout.events.map(({ type }) => type)).toEqual(['pause']);
});

test('a segment of zero duration has no event', async () => {
  const { device, app } = await launchWithHealth();
  await startRide(app, 8);
  await device.clock.advance(60_000);
  await app.recorder.lap();
  await app.recorder.lap();
  await device.clock.advance(30_000);
  const { ride } = await finishRide(app);

  const [workout] = await waitForSavedWorkouts(app, ride.id);
  expect(workout.events.map(({ startMs, endMs }) => endMs - startMs)).toEqual([60_000, 30_000]);
});

test('with workouts and distance allowed and heart rate denied, the workout has its distance', async () => {
  const { app, rideWithHeartRate } = await launchWithHealth({
    memory: { 'health.access': 'workoutsAndDistance' },
  });
  await startRide(app, 8);
  await rideWithHeartRate(120);
  const { ride } = await finishRide(app);

  expect(await waitForSavedWorkouts(app, ride.id)).toMatchObject([
    { distanceM: expect.closeTo(ride.distanceM), heartRateSamples: 0, routePoints: 0 },
  ]);
});

test('save rejects and writes nothing while Health access is denied', async () => {
  const { device, app } = await launchWithHealth({ memory: { 'health.access': 'none' } });
  const { ride } = await recordRide(device, app);
  await expect(app.workouts.save(ride.id)).rejects.toThrow('does not let');
  expect(app.phone.health.workouts.get()).toEqual([]);
});

test('a ride recorded while access was denied is saved once access is granted', async () => {
  const { device, app } = await launchWithHealth({ memory: { 'health.access': 'none' } });
  const { ride } = await recordRide(device, app);
  app.phone.health.access.set('all');
  await app.workouts.save(ride.id);
  expect(await waitForSavedWorkouts(app, ride.id)).toHaveLength(1);
});

test('with saveToHealth off, only the ride passed to save is saved', async () => {
  const { device, app } = await launchWithHealth();
  await app.settings.update({ saveToHealth: false });
  await recordRide(device, app);
  const { ride } = await recordRide(device, app);
  await app.workouts.save(ride.id);
  expect(await waitForSavedWorkouts(app, ride.id)).toMatchObject([
    { metadata: { HKSyncIdentifier: `${ride.id}/workout` } },
  ]);
});

test('two concurrent calls to save write once', async () => {
  const { device, app } = await launchWithHealth();
  await app.settings.update({ saveToHealth: false });
  const { ride } = await recordRide(device, app);
  const saveWorkout = vi.spyOn(app.healthStore, 'saveWorkout');
  await Promise.all([app.workouts.save(ride.id), app.workouts.save(ride.id)]);
  await waitForSavedWorkouts(app, ride.id);
  expect(saveWorkout).toHaveBeenCalledOnce();
});

test('a retry after a save that failed halfway leaves one workout, with its route', async () => {
  const { device, app } = await launchWithHealth({ memory: { 'health.failure': 'beforeRoute' } });
  const { ride } = await recordRide(device, app);
  await expect.poll(() => getSaveError(app)).toBe('The route could not be saved');
  expect(app.phone.health.workouts.get()).toMatchObject([{ routePoints: 0 }]);

  app.phone.health.failure.set('none');
  await app.workouts.save(ride.id);
  const workouts = await waitForSavedWorkouts(app, ride.id);
  expect(workouts).toHaveLength(1);
  expect(workouts[0].routePoints).toBeGreaterThan(100);
});

test('data that arrives after the save replaces the workout', async () => {
  const { device, app } = await launchWithHealth();
  const { ride } = await recordRide(device, app);
  expect(await waitForSavedWorkouts(app, ride.id)).toMatchObject([{ heartRateSamples: 0 }]);

  await app.recorder.addLateHeartRate(ride.id, [LATE_READING]);
  expect(await waitForSavedWorkouts(app, ride.id)).toMatchObject([{ heartRateSamples: 2 }]);
});

test('data that arrives during the save replaces the workout', async () => {
  const { device, app } = await launchWithHealth();
  const { saveWorkout } = app.healthStore;
  const rideId = await startRide(app);
  vi.spyOn(app.healthStore, 'saveWorkout').mockImplementationOnce(async (...args) => {
    const result = await saveWorkout(...args);
    await app.recorder.addLateHeartRate(rideId, [LATE_READING]);
    return result;
  });
  await device.clock.advance(120_000);
  await finishRide(app);

  await expect.poll(app.phone.health.workouts.get).toMatchObject([{ heartRateSamples: 2 }]);
});

test('late data does not queue a ride that was never saved', async () => {
  const { device, app } = await launchWithHealth();
  await app.settings.update({ saveToHealth: false });
  const { ride } = await recordRide(device, app);
  await app.recorder.addLateHeartRate(ride.id, [LATE_READING]);
  await recordRide(device, app);
  expect(app.phone.health.workouts.get()).toEqual([]);
});

test('a ride finished on a locked phone is saved, with its route, after the unlock', async () => {
  const { device, app } = await launchWithHealth();
  await startRide(app, 8);
  app.phone.world.appActive.set(false);
  await device.clock.advance(120_000);
  const { ride } = await finishRide(app);
  await expect.poll(() => getSaveError(app)).toBeNull();
  await device.clock.advance(600_000);
  expect(app.phone.health.workouts.get()).toEqual([]);

  app.phone.world.appActive.set(true);
  expect((await waitForSavedWorkouts(app, ride.id))[0].routePoints).toBeGreaterThan(100);
});

test('a kill at any statement after the ride is stored ends in one workout', async () => {
  let killIndex = 0;
  for (let killed = true; killed; killIndex++) {
    let remainingStatementCount = Infinity;
    killed = false;
    const { device, app } = await launchWithHealth({
      onSql() {
        if (remainingStatementCount-- !== 0) return;
        killed = true;
        device.kill();
      },
    });
    const rideId = await startRide(app, 8);
    await device.clock.advance(70_000);
    app.rides.events.on('added', () => (remainingStatementCount = killIndex));
    let saved = false;
    app.rides.events.on('changed', () => (saved = true));
    void app.recorder.finish();
    await vi.waitUntil(() => killed || saved, { interval: 1, timeout: 20_000 });

    remainingStatementCount = Infinity;
    expect(await waitForSavedWorkouts(await device.launch(), rideId)).toHaveLength(1);
  }
  expect(killIndex).toBeGreaterThan(8);
});
