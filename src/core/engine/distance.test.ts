import { describe, expect, test } from 'vitest';
import { createDrift, LogBuilder, runEngine } from '@test/support/log-builder';
import { measureTrackLengthM } from '@test/support/track-length';
import { METRES_PER_DEGREE } from '../geo/position';
import { createRideSummarizer } from './summarizer';

const RIDING = { durationS: 100, speedMps: 8 };
const NO_SPEED = { speedMps: null };

describe('noise-free fixes', () => {
  test('one hour at 16 km/h is 16 km', () => {
    const log = new LogBuilder().addSamples({ durationS: 3600, speedMps: 16 / 3.6 });
    expect(runEngine(log).totals.distanceM).toBeCloseTo(16_000);
  });

  test('a curve gives the plain sum of its steps', () => {
    const log = new LogBuilder().addSamples({ ...RIDING, turnDegreesPerS: 20 });
    expect(runEngine(log).totals.distanceM).toBeCloseTo(800);
  });

  test.each([NO_SPEED, { speedMps: 3.2 }, { speedMps: null, hAccM: 25 }])(
    'hairpins give the plain sum of their steps: %o',
    (fix) => {
      const log = new LogBuilder();
      for (const turnDegreesPerS of [30, -30, 30, -30]) {
        log.addSamples({ durationS: 24, speedMps: 3, fix });
        log.addSamples({ durationS: 6, speedMps: 3, fix, turnDegreesPerS });
      }
      expect(runEngine(log).totals.distanceM).toBeCloseTo(360);
    },
  );

  test.each([5, 25])('8 m advances in a queue count at an accuracy of %i m', (hAccM) => {
    const log = new LogBuilder();
    for (let index = 0; index < 10; index++) {
      log.addSamples({ durationS: 4, speedMps: 2, fix: { hAccM } });
      log.addSamples({ durationS: 10, speedMps: 0, fix: { hAccM } });
    }
    expect(runEngine(log).totals).toMatchObject({ distanceM: expect.closeTo(80), movingTimeS: 40 });
  });

  test.each([1, 10])('a 200 m walk with no reported speed and a fix every %i s', (intervalS) => {
    const log = new LogBuilder().addSamples({
      durationS: 160,
      speedMps: 1.25,
      intervalS,
      fix: NO_SPEED,
    });
    expect(runEngine(log).totals).toMatchObject({
      distanceM: expect.closeTo(200),
      movingTimeS: 160,
    });
  });

  test('a track across the antimeridian keeps its length', () => {
    const log = new LogBuilder().addSamples({
      durationS: 100,
      speedMps: 2,
      fix: { speedMps: 2.2 },
      getError: () => ({ eastM: 180 * METRES_PER_DEGREE - 103 }),
    });
    expect(measureTrackLengthM(runEngine(log).points)).toBeCloseTo(200);
  });
});

describe('stops', () => {
  test.each([
    { speedMps: 0.3, correlationS: 60 },
    { speedMps: 0.3, correlationS: 1 },
    { speedMps: null, correlationS: 60 },
    { speedMps: null, correlationS: 1 },
  ])('ten minutes of 3 m drift count as stopped: %o', ({ speedMps, correlationS }) => {
    for (let seed = 1; seed <= 20; seed++) {
      const nextEastM = createDrift(seed, 3 / Math.SQRT2, correlationS);
      const nextNorthM = createDrift(seed + 100, 3 / Math.SQRT2, correlationS);
      const nextAltM = createDrift(seed + 200, 5, correlationS);
      const log = new LogBuilder().addSamples({
        durationS: 600,
        speedMps: 0,
        fix: { speedMps },
        getError: () => ({ eastM: nextEastM(), northM: nextNorthM(), gpsAltM: nextAltM() }),
      });
      const { totals } = runEngine(log);
      expect(totals.distanceM).toBeLessThan(10);
      expect(totals.movingTimeS).toBeLessThan(5);
      expect(totals.ascentM).toBe(0);
    }
  });

  test.each([true, false])('heart rate during a stop adds no moving time (GPS: %s)', (hasGps) => {
    const log = new LogBuilder()
      .addSamples(RIDING)
      .addSamples({ durationS: 120, speedMps: 0, hasGps, readings: { hr: 120 } });
    expect(runEngine(log).totals).toMatchObject({ movingTimeS: 100, timerTimeS: 220 });
  });

  test('average speed is distance over moving time', () => {
    const log = new LogBuilder()
      .addSamples(RIDING)
      .addSamples({ durationS: 60, speedMps: 0 })
      .addSamples(RIDING);
    expect(runEngine(log).totals.avgSpeedMps).toBeCloseTo(8);
  });

  test('pushing below 0.8 m/s adds distance but no moving time', () => {
    const { totals } = runEngine(new LogBuilder().addSamples({ durationS: 1000, speedMps: 0.7 }));
    expect(totals.distanceM).toBeGreaterThan(660);
    expect(totals.movingTimeS).toBe(0);
  });

  test('a 20-minute stop without fixes adds no moving time', () => {
    const log = new LogBuilder()
      .addSamples(RIDING)
      .advanceWithoutSamples({ durationS: 1200, speedMps: 0 })
      .addSamples(RIDING);
    expect(runEngine(log).totals.movingTimeS).toBeCloseTo(200, -1);
  });
});

describe('a pause with 20 km of travel between two 1 km sections', () => {
  const kilometre = { durationS: 125, speedMps: 8 };
  const log = new LogBuilder()
    .addSamples(kilometre)
    .addEvent('pause')
    .addSamples({ durationS: 1799, speedMps: 11.1, gradePercent: 2 })
    .advanceWithoutSamples({ durationS: 1, speedMps: 0 })
    .addEvent('resume')
    .addSamples(kilometre)
    .addEvent('finish');

  test('adds only elapsed time', () => {
    expect(runEngine(log).totals).toMatchObject({
      distanceM: expect.closeTo(2000),
      ascentM: 0,
      maxSpeedMps: 8,
      movingTimeS: 250,
      timerTimeS: 250,
      elapsedTimeS: 2050,
    });
  });

  test('gives two map lines', () => {
    const summarizer = createRideSummarizer();
    for (const entry of log.entries) summarizer.apply(entry);
    expect(summarizer.result().lines).toHaveLength(2);
  });
});

describe('a 90 s tunnel at 8 m/s', () => {
  const createTunnelLog = () =>
    new LogBuilder()
      .addSamples(RIDING)
      .addSamples({ durationS: 90, speedMps: 8, hasGps: false, readings: { hr: 150 } });

  test('adds 720 m and 90 s of moving time at the exit', () => {
    expect(runEngine(createTunnelLog().addSamples(RIDING)).totals).toMatchObject({
      distanceM: expect.closeTo(800 + 720 + 800),
      movingTimeS: 100 + 90 + 100,
    });
  });

  test('has an unknown current speed', () => {
    expect(runEngine(createTunnelLog()).live.now.speedMps).toBeNull();
  });

  test('keeps heart rate in track points without a position', () => {
    const { points } = runEngine(createTunnelLog());
    expect(points.filter(({ lat, hr }) => lat === null && hr === 150)).toHaveLength(90);
  });
});

describe('speed', () => {
  test('is the reported speed when there is one', () => {
    const log = new LogBuilder().addSamples({ ...RIDING, fix: { speedMps: 8.4 } });
    expect(runEngine(log).live.now.speedMps).toBe(8.4);
  });

  test.each([null, -1])('is the 5-second mean when the reported speed is %s', (speedMps) => {
    const log = new LogBuilder()
      .addSamples(RIDING)
      .addSamples({ durationS: 2, speedMps: 3, fix: { speedMps } });
    expect(runEngine(log).live.now.speedMps).toBeCloseTo((3 * 8 + 2 * 3) / 5);
  });

  test('follows a hairpin without a reported speed', () => {
    const log = new LogBuilder().addSamples({ ...RIDING, turnDegreesPerS: 40, fix: NO_SPEED });
    expect(runEngine(log).live.now.speedMps).toBeCloseTo(8);
  });

  test('has a maximum at a steady accuracy of 25 m without a reported speed', () => {
    const log = new LogBuilder().addSamples({ ...RIDING, fix: { speedMps: null, hAccM: 25 } });
    expect(runEngine(log).totals.maxSpeedMps).toBeCloseTo(8);
  });

  test('is 0 below 0.8 m/s', () => {
    const log = new LogBuilder().addSamples(RIDING).addSamples({ durationS: 1, speedMps: 0.79 });
    expect(runEngine(log).live.now.speedMps).toBe(0);
  });

  test('a reported spike that the positions contradict is not the maximum', () => {
    const log = new LogBuilder()
      .addSamples(RIDING)
      .addSamples({ ...RIDING, durationS: 3, fix: { speedMps: 25 } });
    expect(runEngine(log).totals.maxSpeedMps).toBe(8);
  });

  test('a one-second peak that the positions support is the maximum', () => {
    const log = new LogBuilder()
      .addSamples(RIDING)
      .addSamples({ durationS: 1, speedMps: 10 })
      .addSamples(RIDING);
    expect(runEngine(log).totals.maxSpeedMps).toBe(10);
  });
});
