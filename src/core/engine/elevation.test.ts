import { describe, expect, test } from 'vitest';
import { createDrift, LogBuilder, runEngine } from '@test/support/log-builder';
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
