import { describe, expect, test } from 'vitest';
import { LogBuilder, runEngine } from '@test/support/log-builder';
import type { Sample } from '../ride/log';
import { hrZone } from '../ride/zones';

/** Each step holds its readings for exactly its duration. */
function createSensorLog(...steps: [durationS: number, readings: Partial<Sample>][]) {
  const log = new LogBuilder({ hrMax: 200, thresholdPowerW: 200 }).addSamples({
    durationS: 0,
    speedMps: 8,
  });
  for (const [durationS, readings] of steps) log.addSamples({ durationS, speedMps: 8, readings });
  return log.addSamples({ durationS: 1, speedMps: 8 });
}

describe('heart rate', () => {
  test.each([
    [119, 1],
    [120, 2],
    [139, 2],
    [140, 3],
    [160, 4],
    [179, 4],
    [180, 5],
    [210, 5],
  ])('%i of 200 is zone %i', (hr, expectedZone) => {
    expect(hrZone(hr, 200)).toBe(expectedZone);
  });

  test('time is counted per zone', () => {
    const log = createSensorLog([60, { hr: 100 }], [30, { hr: 150 }], [10, { hr: 190 }]);
    expect(runEngine(log).hrZoneTimesS).toEqual([60, 0, 30, 0, 10]);
  });

  test('the average is weighted by time', () => {
    const log = createSensorLog([1, { hr: 100 }], [8, {}], [1, { hr: 200 }]);
    expect(runEngine(log).totals.avgHr).toBe(110);
  });

  test.each([
    [9, 150],
    [10, null],
  ])('a reading aged %i s is %s', (ageS, expectedHr) => {
    const log = createSensorLog([1, { hr: 150 }], [ageS - 1, {}]);
    expect(runEngine(log).live.now.hr).toBe(expectedHr);
  });

  test('a reading counts for only 10 s of a gap between samples', () => {
    const log = createSensorLog([1, { hr: 150 }])
      .advanceWithoutSamples({ durationS: 600, speedMps: 0 })
      .addEvent('finish');
    expect(runEngine(log).hrZoneTimesS).toEqual([0, 0, 10, 0, 0]);
  });

  test('0 is not a reading', () => {
    expect(runEngine(createSensorLog([60, { hr: 0 }])).totals).toMatchObject({
      avgHr: null,
      maxHr: null,
    });
  });

  test('the maximum includes the last sample', () => {
    const log = createSensorLog([60, { hr: 150 }]).addSamples({
      durationS: 1,
      speedMps: 8,
      readings: { hr: 180 },
    });
    expect(runEngine(log).totals.maxHr).toBe(180);
  });
});

test('average cadence excludes coasting', () => {
  const log = createSensorLog([60, { cadenceRpm: 90 }], [60, { cadenceRpm: 0 }]);
  expect(runEngine(log).totals.avgCadenceRpm).toBe(90);
});

describe('power', () => {
  test.each([0, -20])('the average counts %i W as coasting', (powerW) => {
    const log = createSensorLog([60, { powerW: 200 }], [60, { powerW }]);
    expect(runEngine(log).totals.avgPowerW).toBe(100);
  });

  test('normalized power matches its definition', () => {
    const powersW = Array.from({ length: 600 }, (_, index) => (index % 120 < 45 ? 400 : 100));
    const rollingMeansW = powersW
      .slice(29)
      .map(
        (_, index) => powersW.slice(index, index + 30).reduce((sum, powerW) => sum + powerW) / 30,
      );
    const fourthPowerSum = rollingMeansW.reduce((sum, meanW) => sum + meanW ** 4, 0);
    const log = createSensorLog(
      ...powersW.map((powerW): [number, Partial<Sample>] => [1, { powerW }]),
    );
    expect(runEngine(log).totals.normalizedPowerW).toBeCloseTo(
      (fourthPowerSum / rollingMeansW.length) ** 0.25,
    );
  });

  test('normalized power is null for the first 30 s', () => {
    expect(runEngine(createSensorLog([29, { powerW: 200 }])).totals.normalizedPowerW).toBeNull();
  });

  test('the 3, 10 and 30 s means include the current value', () => {
    const log = createSensorLog([60, { powerW: 100 }], [2, { powerW: 400 }]);
    expect(runEngine(log).live.now).toMatchObject({
      power3sW: 400,
      power10sW: 190,
      power30sW: 130,
    });
  });

  test('the 30 s mean restarts after a dropout', () => {
    const log = createSensorLog([60, { powerW: 400 }], [60, {}], [2, { powerW: 100 }]);
    expect(runEngine(log).live.now.power30sW).toBe(100);
  });

  test('time is counted per zone', () => {
    const log = createSensorLog(
      [60, { powerW: 100 }],
      [30, { powerW: 200 }],
      [10, { powerW: 400 }],
    );
    expect(runEngine(log).powerZoneTimesS).toEqual([60, 0, 0, 30, 0, 0, 10]);
  });
});

describe('energy', () => {
  const ONE_HOUR = { durationS: 3600, speedMps: 25 / 3.6 };

  test('with a power meter, is the work at 24% efficiency', () => {
    const log = new LogBuilder().addSamples({ ...ONE_HOUR, readings: { powerW: 200 } });
    expect(runEngine(log).totals).toMatchObject({
      workKj: 720,
      energyKcal: expect.closeTo(717, 0),
    });
  });

  test('without a power meter, increases with weight', () => {
    const getEnergyKcal = (weightKg: number) =>
      runEngine(new LogBuilder({ weightKg }).addSamples(ONE_HOUR)).totals.energyKcal;
    expect(getEnergyKcal(100)).toBeGreaterThan(getEnergyKcal(60));
  });

  test('without a power meter, is close to 0 on a descent', () => {
    const log = new LogBuilder().addSamples({ ...ONE_HOUR, durationS: 600, gradePercent: -6 });
    expect(runEngine(log).totals.energyKcal).toBeLessThan(1);
  });
});
