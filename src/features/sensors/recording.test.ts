import { readFit } from '@dev/export/read-fit';
import type { RunningApp } from '@dev/headless/device';
import type { SensorId } from '@dev/sensors/simulated-sensor';
import { finishRide, liveRide, startRide } from '@test/support/rides';
import { launchWithSensors } from '@test/support/sensors';
import { describe, expect, test, vi } from 'vitest';
import type { FieldType } from '@/core/fields/field-table';
import { rideSeries } from '../summary/series';

const getFieldText = ({ store, pages }: RunningApp, fieldType: FieldType) =>
  store.get(pages.readingAtom({ fieldType, scope: 'ride' })).text;

async function expectDistance(app: RunningApp, expectedM: number, toleranceM: number) {
  const { distanceM } = (await finishRide(app)).totals;
  expect(distanceM).toBeGreaterThanOrEqual(expectedM - toleranceM);
  expect(distanceM).toBeLessThanOrEqual(expectedM + toleranceM);
}

/** The wheel turns at 10 m/s while GPS reports a constant position. */
async function startTrainerRide(sensorIds: SensorId[], memory = {}) {
  const context = await launchWithSensors(sensorIds, {
    memory: { 'sensors.trainerSpeedMps': 10, ...memory },
  });
  context.app.sensors.retainConnections();
  await context.advanceSeconds(3);
  await startRide(context.app, 0);
  return context;
}

describe('heart rate, cadence and power', () => {
  async function rideForTwoMinutes() {
    const { app, advanceSeconds } = await launchWithSensors(['strap', 'powerMeter']);
    const rideId = await startRide(app, 8);
    await advanceSeconds(120);
    return { app, rideId };
  }

  test('reach the live fields', async () => {
    const { app } = await rideForTwoMinutes();
    expect(getFieldText(app, 'hr')).toBe('150');
    expect(getFieldText(app, 'cadence')).toBe('90');
    expect(getFieldText(app, 'power3s')).toBe('200');
  });

  test("reach Summary's charts", async () => {
    const { app } = await rideForTwoMinutes();
    const series = rideSeries(await finishRide(app), 'metric');
    const lastValues = Object.fromEntries(
      series.map(({ title, plot }) => [title, plot.points.at(-1)![1]]),
    );
    expect(lastValues).toMatchObject({ 'Heart rate': 150, Cadence: 90, Power: 200 });
  });

  test('reach the FIT file', async () => {
    const { app, rideId } = await rideForTwoMinutes();
    await finishRide(app);
    const { records } = await readFit(await app.exports.rideBytes(rideId, 'fit'));
    expect(records![60]).toMatchObject({ heart_rate: 150, cadence: 90, power: 200 });
  });

  test('reach the GPX file', async () => {
    const { app, rideId } = await rideForTwoMinutes();
    await finishRide(app);
    const gpx = new TextDecoder().decode(await app.exports.rideBytes(rideId, 'gpx'));
    const trackPoint = gpx.split('<trkpt')[60];
    expect(trackPoint).toContain(':hr>150<');
    expect(trackPoint).toContain(':cad>90<');
    expect(trackPoint).toContain('<power>200</power>');
  });
});

describe('a wheel sensor on the road', () => {
  test('gives the speed in a tunnel', async () => {
    const { app, advanceSeconds } = await launchWithSensors(['speed']);
    await startRide(app, 8);
    app.phone.recording.gpsSignal.set('lost');
    await advanceSeconds(30);
    expect((await liveRide(app)).now.speedMps).toBeCloseTo(8, 1);
  });

  test('counts the distance through a tunnel once', async () => {
    const { app, advanceSeconds } = await launchWithSensors(['speed']);
    await startRide(app, 8);
    for (const signal of ['good', 'lost', 'good'] as const) {
      app.phone.recording.gpsSignal.set(signal);
      await advanceSeconds(60);
    }
    await expectDistance(app, 1440, 15);
  });

  test('counts the distance during its own dropout once', async () => {
    const { app, hardware, advanceSeconds } = await launchWithSensors(['speed']);
    await startRide(app, 8);
    for (const inRange of [true, false, true]) {
      hardware.devices.speed.inRange.set(inRange);
      await advanceSeconds(60);
    }
    await expectDistance(app, 1440, 15);
  });
});

describe('a wheel sensor on a trainer', () => {
  test.each(['good', 'lost'])('gives speed and distance with GPS signal %s', async (signal) => {
    const { app, advanceSeconds } = await startTrainerRide(['speed'], { 'gps.signal': signal });
    await advanceSeconds(120);
    expect(getFieldText(app, 'speed')).toBe('36.0');
    await expectDistance(app, 1200, 12);
  });

  test('gives a FIT file with speed and power when there is no position', async () => {
    const { app, advanceSeconds } = await startTrainerRide(['trainer'], { 'gps.signal': 'lost' });
    await advanceSeconds(120);
    const { ride } = await finishRide(app);
    const { records } = await readFit(await app.exports.rideBytes(ride.id, 'fit'));
    expect(records![60]).toMatchObject({ power: 200, speed: expect.closeTo(10, 1) });
  });

  test('uses the configured circumference', async () => {
    const { app, advanceSeconds } = await startTrainerRide(['speed']);
    await app.sensors.setWheelCircumference('speed', 2326);
    await advanceSeconds(120);
    await expectDistance(app, (1200 * 2326) / 2105, 12);
  });

  test('is not added to a second wheel sensor', async () => {
    const { app, advanceSeconds } = await startTrainerRide(['speed', 'trainer']);
    await advanceSeconds(120);
    await expectDistance(app, 1200, 12);
  });

  test('recovers the distance covered during a dropout', async () => {
    const { app, hardware, advanceSeconds } = await startTrainerRide(['speed']);
    for (const inRange of [true, false, true]) {
      hardware.devices.speed.inRange.set(inRange);
      await advanceSeconds(70);
    }
    await expectDistance(app, 2100, 12);
  });

  test('loses at most one packet of distance when its counter restarts', async () => {
    const { app, hardware, advanceSeconds } = await startTrainerRide(['speed']);
    await advanceSeconds(60);
    hardware.devices.speed.resetCounters();
    await advanceSeconds(60);
    await expectDistance(app, 1190, 12);
  });

  test('adds no distance during a pause', async () => {
    const { app, advanceSeconds } = await startTrainerRide(['speed']);
    await advanceSeconds(60);
    await app.recorder.pause();
    await advanceSeconds(60);
    await app.recorder.resume();
    await advanceSeconds(60);
    await expectDistance(app, 1200, 20);
  });

  test('adds no distance from a pause that it spent disconnected', async () => {
    const { app, hardware, advanceSeconds } = await startTrainerRide(['speed']);
    await advanceSeconds(60);
    await app.recorder.pause();
    hardware.devices.speed.inRange.set(false);
    await advanceSeconds(40);
    await app.recorder.resume();
    await advanceSeconds(30);
    hardware.devices.speed.inRange.set(true);
    await advanceSeconds(30);
    // The first 30 s after Resume share one counter difference with the pause, and are excluded.
    await expectDistance(app, 900, 20);
  });
});

describe.each([1, 2, 4])('with %i packets a second', (packetRateHz) => {
  const startRideAt = (speedMps: number) =>
    startTrainerRide(['trainer'], {
      'sensors.packetRateHz': packetRateHz,
      'sensors.trainerSpeedMps': speedMps,
    });

  async function rideForOneMinuteAndStop() {
    const { app, hardware, advanceSeconds } = await startRideAt(10);
    await advanceSeconds(60);
    hardware.trainerSpeedMps.set(0);
    await advanceSeconds(3);
    return app;
  }

  test('speed and cadence fall to 0 within 3 s of a stop', async () => {
    const { now } = await liveRide(await rideForOneMinuteAndStop());
    expect(now).toMatchObject({ speedMps: 0, cadenceRpm: 0 });
  });

  test('the seconds before a stop is detected are not moving time', async () => {
    const { totals } = await finishRide(await rideForOneMinuteAndStop());
    expect(totals.movingTimeS).toBe(60);
  });

  test('a stop does not lower the average cadence', async () => {
    const { totals } = await finishRide(await rideForOneMinuteAndStop());
    expect(totals.avgCadenceRpm).toBe(90);
  });

  test('walking pace gives a constant speed between revolutions', async () => {
    const { app, advanceSeconds } = await startRideAt(1);
    await advanceSeconds(5);
    for (let second = 0; second < 30; second++) {
      await advanceSeconds(1);
      expect(getFieldText(app, 'speed')).toBe('3.6');
    }
  });
});

test('four sensors cause at most 20 transactions a minute with the screen off', async () => {
  const onSql = vi.fn();
  const { app, advanceSeconds } = await launchWithSensors(
    ['strap', 'speed', 'cadence', 'powerMeter'],
    { onSql },
  );
  await startRide(app, 8);
  app.phone.world.appActive.set(false);
  await advanceSeconds(30);
  onSql.mockClear();
  await advanceSeconds(60);
  const transactionCount = onSql.mock.calls.filter(([sql]) => /^begin/i.test(sql)).length;
  expect(transactionCount).toBeGreaterThan(0);
  expect(transactionCount).toBeLessThanOrEqual(20);
});
