import { describe, expect, test } from 'vitest';
import { createDrift, LogBuilder, runEngine, type SampleOptions } from '@test/support/log-builder';
import { AscentHysteresis } from './ascent-hysteresis';

const LEVEL = { durationS: 100, speedMps: 5 };

describe('hysteresis', () => {
  function getChangesM(altitudesM: number[]) {
    const hysteresis = new AscentHysteresis();
    return altitudesM.map((altM) => hysteresis.addAltitude(altM));
  }

  test('ignores changes below 3 m', () => {
    expect(getChangesM([0, 2.9, 0, 2.9])).toEqual([0, 0, 0, 0]);
  });

  test('counts a climb from its trough to its peak', () => {
    expect(getChangesM([1, 0, 2, 3, 4, 2, 5])).toEqual([0, 0, 0, 3, 1, 0, 1]);
  });

  test('counts a descent from the peak', () => {
    expect(getChangesM([0, 5, 3, 2, 1])).toEqual([0, 5, 0, -3, -1]);
  });
});

describe('ascent', () => {
  test.each([true, false])('a 50 m hill is counted within 2 m (barometer: %s)', (hasBarometer) => {
    const log = new LogBuilder()
      .addSamples({ ...LEVEL, hasBarometer, durationS: 200, gradePercent: 5 })
      .addSamples({ ...LEVEL, hasBarometer, durationS: 200, gradePercent: -5 })
      .addSamples({ ...LEVEL, hasBarometer });
    const { ascentM, descentM, maxElevM, minElevM } = runEngine(log).totals;
    for (const heightM of [ascentM, descentM, maxElevM! - minElevM!]) {
      expect(Math.abs(heightM - 50)).toBeLessThan(2);
    }
  });

  test.each([
    ['5 s pulses', (elapsedS: number) => (elapsedS % 30 >= 25 ? 4 : 0)],
    [
      '2 s pulses of both signs',
      (elapsedS: number) => (elapsedS % 30 < 28 ? 0 : elapsedS % 60 < 30 ? 4 : -4),
    ],
    ['a 10 s oscillation', (elapsedS: number) => 4 * Math.sin((elapsedS * Math.PI) / 5)],
  ])('4 m of pressure noise adds none: %s', (_name, getPressureAltM) => {
    const log = new LogBuilder().addSamples({
      ...LEVEL,
      durationS: 600,
      hasBarometer: true,
      getError: (elapsedS) => ({ pressureAltM: getPressureAltM(elapsedS) }),
    });
    expect(runEngine(log).totals.ascentM).toBe(0);
  });

  test('GPS altitude drift adds none while there is a barometer', () => {
    const nextAltM = createDrift(1, 8, 60);
    const log = new LogBuilder().addSamples({
      ...LEVEL,
      durationS: 3600,
      hasBarometer: true,
      getError: () => ({ gpsAltM: nextAltM() }),
    });
    expect(runEngine(log).totals.ascentM).toBe(0);
  });

  test('a barometer that starts and stops adds none', () => {
    const log = new LogBuilder()
      .addSamples(LEVEL)
      .addSamples({ ...LEVEL, hasBarometer: true, getError: () => ({ pressureAltM: 80 }) })
      .addSamples({ ...LEVEL, getError: () => ({ gpsAltM: 10 }) })
      .addSamples({ ...LEVEL, hasBarometer: true, getError: () => ({ pressureAltM: 90 }) });
    expect(runEngine(log).totals).toMatchObject({ ascentM: 0, descentM: 0 });
  });

  test('GPS convergence after a cold start adds none', () => {
    const log = new LogBuilder()
      .addSamples({
        ...LEVEL,
        durationS: 5,
        fix: { vAccM: 40 },
        getError: () => ({ gpsAltM: -30 }),
      })
      .addSamples(LEVEL);
    expect(runEngine(log).totals.ascentM).toBe(0);
  });

  test('the barometer measures it in a tunnel', () => {
    const log = new LogBuilder()
      .addSamples({ ...LEVEL, hasBarometer: true })
      .addSamples({ ...LEVEL, hasBarometer: true, hasGps: false, gradePercent: 4 })
      .addSamples({ ...LEVEL, hasBarometer: true, hasGps: false });
    expect(runEngine(log).totals.ascentM).toBeCloseTo(20, 0);
  });

  test('the barometer measures it with a wheel sensor and no GPS', () => {
    const wheelOnly = { ...LEVEL, hasBarometer: true, hasWheelSensor: true, hasGps: false };
    const log = new LogBuilder()
      .addSamples({ ...wheelOnly, gradePercent: 5 })
      .addSamples(wheelOnly);
    expect(Math.abs(runEngine(log).totals.ascentM - 25)).toBeLessThan(3);
  });

  test('the barometer measures it with a sample every 20 s', () => {
    const sparse = { ...LEVEL, hasBarometer: true, intervalS: 20 };
    const log = new LogBuilder().addSamples({ ...sparse, gradePercent: 5 }).addSamples(sparse);
    expect(runEngine(log).totals.ascentM).toBeCloseTo(25, 0);
  });

  test.each([true, false])('pushing below 0.8 m/s is counted (barometer: %s)', (hasBarometer) => {
    const log = new LogBuilder()
      .addSamples({ durationS: 600, speedMps: 0.6, gradePercent: 25, hasBarometer })
      .addSamples({ ...LEVEL, hasBarometer });
    expect(runEngine(log).totals.ascentM).toBeCloseTo(90, 0);
  });
});

describe('ascent without a barometer', () => {
  /** One hour at 7 m/s over 15 hills, each 840 m up and 840 m down. */
  function measureAscentM(gradePercent: number, options: Partial<SampleOptions>) {
    const log = new LogBuilder();
    for (let index = 0; index < 15; index++) {
      log.addSamples({ durationS: 120, speedMps: 7, gradePercent, ...options });
      log.addSamples({ durationS: 120, speedMps: 7, gradePercent: -gradePercent, ...options });
    }
    return runEngine(log).totals.ascentM;
  }

  function createDriftOptions(seed: number) {
    const nextAltM = createDrift(seed, 5, 90);
    return { fix: { vAccM: 8 }, getError: () => ({ gpsAltM: nextAltM() }) };
  }

  test.each([null, 3, 40])('noise-free hills are within 5%% at a vAccM of %s', (vAccM) => {
    expect(measureAscentM(5, { fix: { vAccM } }) / 630).toBeCloseTo(1, 1);
  });

  test.each([1, 2, 3])('hills with 5 m of drift are within 15%% (seed %i)', (seed) => {
    expect(Math.abs(measureAscentM(5, createDriftOptions(seed)) / 630 - 1)).toBeLessThan(0.15);
  });

  test.each([1, 2, 3])('a level hour with 5 m of drift adds under 75 m (seed %i)', (seed) => {
    expect(measureAscentM(0, createDriftOptions(seed))).toBeLessThan(75);
  });
});

describe.each([
  { name: 'outdoors', source: 'pressureAltM', hasBarometer: true, hasGps: true },
  { name: 'indoors', source: 'pressureAltM', hasBarometer: true, hasGps: false },
  { name: 'without a barometer', source: 'gpsAltM', hasBarometer: false, hasGps: true },
])('12 m of altitude drift during a one-hour stop $name', ({ source, hasBarometer, hasGps }) => {
  const log = new LogBuilder()
    .addSamples({ ...LEVEL, hasBarometer })
    .addSamples({
      durationS: 3600,
      speedMps: 0,
      hasBarometer,
      hasGps,
      getError: (elapsedS) => ({ [source]: elapsedS / 300 }),
    })
    .addSamples({ ...LEVEL, durationS: 8, hasBarometer, getError: () => ({ [source]: 12 }) });

  test('adds no ascent', () => {
    expect(runEngine(log).totals.ascentM).toBe(0);
  });

  test('adds no grade', () => {
    expect(runEngine(log).live.now.gradePercent).toBeCloseTo(0, 0);
  });
});

test('GPS sets the level of the pressure altitude', () => {
  const log = new LogBuilder().addSamples({
    ...LEVEL,
    hasBarometer: true,
    getError: () => ({ pressureAltM: -120 }),
  });
  expect(runEngine(log).totals).toMatchObject({
    minElevM: expect.closeTo(100),
    maxElevM: expect.closeTo(100),
  });
});

describe('grade', () => {
  test.each([
    [6, 6],
    [-9, -9],
    [60, 40],
    [-60, -40],
  ])('a slope of %i percent reads %i', (gradePercent, expectedPercent) => {
    const log = new LogBuilder().addSamples(LEVEL).addSamples({ ...LEVEL, gradePercent });
    expect(runEngine(log).live.now.gradePercent).toBeCloseTo(expectedPercent);
  });

  test('covers the last 50 m', () => {
    const log = new LogBuilder()
      .addSamples(LEVEL)
      .addSamples({ durationS: 20, speedMps: 1, gradePercent: 10 })
      .addSamples({ durationS: 30, speedMps: 1 });
    expect(runEngine(log).live.now.gradePercent).toBeCloseTo(4);
  });

  test('is null without altitude', () => {
    const log = new LogBuilder().addSamples({ ...LEVEL, fix: { altM: null } });
    expect(runEngine(log).live.now.gradePercent).toBeNull();
  });
});

describe('climb rate', () => {
  const createClimbLog = () => new LogBuilder().addSamples({ ...LEVEL, gradePercent: 6 });

  test('is the vertical speed', () => {
    expect(runEngine(createClimbLog()).live.now.climbRateMps).toBeCloseTo(0.3);
  });

  test('falls to 0 during a stop', () => {
    const log = createClimbLog().addSamples({ durationS: 30, speedMps: 0 });
    expect(runEngine(log).live.now.climbRateMps).toBeCloseTo(0);
  });
});
