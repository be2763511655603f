import { expect, test } from 'vitest';
import { createDrift, LogBuilder, runEngine } from '@test/support/log-builder';

const GPS_ONLY = { durationS: 100, speedMps: 8 };
const WHEEL_AND_GPS = { ...GPS_ONLY, hasWheelSensor: true };
const WHEEL_ONLY = { ...WHEEL_AND_GPS, hasGps: false };
const TRAINER = { durationS: 600, speedMps: 0, readings: { wheelM: 9, wheelSpeedMps: 9 } };

function expectConstantSpeedTotals(log: LogBuilder, durationS: number) {
  expect(runEngine(log).totals).toMatchObject({
    distanceM: expect.closeTo(durationS * 8),
    movingTimeS: durationS,
    maxSpeedMps: 8,
  });
}

test('a tunnel is counted once', () => {
  const log = new LogBuilder()
    .addSamples(WHEEL_AND_GPS)
    .addSamples(WHEEL_ONLY)
    .addSamples(WHEEL_AND_GPS);
  expectConstantSpeedTotals(log, 300);
});

test('speed and distance stay current in a tunnel', () => {
  const { live } = runEngine(new LogBuilder().addSamples(WHEEL_AND_GPS).addSamples(WHEEL_ONLY));
  expect(live).toMatchObject({ now: { speedMps: 8 }, ride: { distanceM: expect.closeTo(1600) } });
});

test.each([true, false])('a trainer ride counts the wheel (GPS: %s)', (hasGps) => {
  const { totals } = runEngine(new LogBuilder().addSamples({ ...TRAINER, hasGps }));
  expect(totals).toMatchObject({ distanceM: 5400, movingTimeS: 600, maxSpeedMps: 9 });
});

test('GPS altitude drift on a trainer adds no ascent', () => {
  const nextAltM = createDrift(1, 10, 60);
  const log = new LogBuilder().addSamples({
    ...TRAINER,
    getError: () => ({ gpsAltM: nextAltM() }),
  });
  expect(runEngine(log).totals.ascentM).toBe(0);
});

test.each([true, false])('a change of weather on a trainer adds no ascent (GPS: %s)', (hasGps) => {
  const log = new LogBuilder().addSamples({
    ...TRAINER,
    durationS: 3600,
    hasGps,
    hasBarometer: true,
    getError: (elapsedS) => ({ pressureAltM: elapsedS / 300 }),
  });
  expect(runEngine(log).totals.ascentM).toBe(0);
});

test('the wheel has priority over a moving GPS', () => {
  const log = new LogBuilder().addSamples({ ...GPS_ONLY, readings: TRAINER.readings });
  expect(runEngine(log).totals.distanceM).toBe(900);
});

test('GPS outliers do not delay the wheel speed', () => {
  const log = new LogBuilder()
    .addSamples(WHEEL_AND_GPS)
    .addSamples({ ...WHEEL_AND_GPS, durationS: 8, speedMps: 6, getError: () => ({ northM: 90 }) });
  expect(runEngine(log).live.now.speedMps).toBe(6);
});

test.each([5, 6, 100])('GPS covers a sensor dropout of %i s', (durationS) => {
  const log = new LogBuilder()
    .addSamples(WHEEL_AND_GPS)
    .addSamples({ ...GPS_ONLY, durationS })
    .addSamples(WHEEL_AND_GPS);
  expectConstantSpeedTotals(log, 200 + durationS);
});

test.each([1, 4, 20])('a reading that includes a dropout of %i s is counted once', (durationS) => {
  const log = new LogBuilder()
    .addSamples(WHEEL_AND_GPS)
    .addSamples({ ...GPS_ONLY, durationS })
    .addSamples({ ...WHEEL_AND_GPS, durationS: 1, readings: { wheelM: 8 * (durationS + 1) } })
    .addSamples(WHEEL_AND_GPS);
  expectConstantSpeedTotals(log, 201 + durationS);
});

test('GPS adds the rest of a tunnel in which the sensor disconnected', () => {
  const log = new LogBuilder()
    .addSamples(WHEEL_AND_GPS)
    .addSamples(WHEEL_ONLY)
    .addSamples({ ...GPS_ONLY, hasGps: false })
    .addSamples(GPS_ONLY);
  expectConstantSpeedTotals(log, 400);
});

test('GPS replaces a connected sensor that reports no rotation', () => {
  const log = new LogBuilder()
    .addSamples(WHEEL_AND_GPS)
    .addSamples({ ...GPS_ONLY, readings: { wheelM: 0, wheelSpeedMps: 0 } });
  expectConstantSpeedTotals(log, 200);
});

test('rotations during a pause are not counted', () => {
  const log = new LogBuilder()
    .addSamples(WHEEL_ONLY)
    .addEvent('pause')
    .advanceWithoutSamples({ durationS: 10, speedMps: 8 })
    .addEvent('resume')
    .addSamples({ ...WHEEL_ONLY, durationS: 0, readings: { wheelM: 80 } })
    .addSamples(WHEEL_ONLY);
  expectConstantSpeedTotals(log, 200);
});

test('a first reading without a speed adds no distance', () => {
  const log = new LogBuilder()
    .addSamples({ durationS: 17, speedMps: 0, hasGps: false })
    .addSamples({ durationS: 1, speedMps: 0, hasGps: false, readings: { wheelM: 400 } })
    .addSamples(WHEEL_ONLY);
  expectConstantSpeedTotals(log, 100);
});

test.each([{ wheelM: 100_000 }, { wheelSpeedMps: 200 }])(
  'a reading with %o is ignored',
  (readings) => {
    const log = new LogBuilder()
      .addSamples(WHEEL_ONLY)
      .addSamples({ ...WHEEL_ONLY, durationS: 1, readings });
    expectConstantSpeedTotals(log, 100);
  },
);
