import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createDrift, LogBuilder, runEngine } from '@test/support/log-builder';
import { measureTrackLengthM } from '@test/support/track-length';
import type { AutoSegment } from '../settings';
import { createRideEngine } from './engine';

const createFloatArbitrary = (min: number, max: number) =>
  fc.integer({ min: min * 10, max: max * 10 }).map((tenths) => tenths / 10);
const seedArbitrary = fc.integer({ min: 1, max: 1_000_000 });

const sectionArbitrary = fc.record({
  durationS: fc.integer({ min: 1, max: 90 }),
  speedMps: fc.oneof(fc.constant(0), createFloatArbitrary(0, 20)),
  gradePercent: createFloatArbitrary(-15, 15),
  turnDegreesPerS: createFloatArbitrary(-20, 20),
  hasGps: fc.constantFrom(true, true, true, false),
  hasBarometer: fc.boolean(),
  hasWheelSensor: fc.boolean(),
  fix: fc.constantFrom(
    {},
    { speedMps: null },
    { hAccM: 25, vAccM: null },
    { hAccM: 50 },
    { altM: null },
  ),
  readings: fc.record({
    hr: fc.option(fc.integer({ min: 0, max: 220 })),
    cadenceRpm: fc.option(fc.nat(130)),
    powerW: fc.option(fc.nat(1200)),
  }),
  offsetM: fc.constantFrom(0, 0, 0, 30, 5000),
  event: fc.constantFrom(null, null, null, 'lap', 'pause', 'resume', 'resume'),
});

const autoSegmentArbitrary = fc.constantFrom<AutoSegment>(
  { mode: 'off', value: 0 },
  { mode: 'time', value: 60 },
  { mode: 'distance', value: 500 },
);

/** Logs with stops, tunnels, outliers, sensor dropouts and button events in any order. */
const logArbitrary = fc
  .tuple(
    autoSegmentArbitrary,
    fc.array(sectionArbitrary, { minLength: 1, maxLength: 15, size: 'max' }),
    seedArbitrary,
  )
  .map(([autoSegment, sections, seed]) => {
    const log = new LogBuilder({ autoSegment });
    const nextDriftM = createDrift(seed, 3, 60);
    for (const { offsetM, event, ...options } of sections) {
      log.addSamples({ ...options, getError: () => ({ eastM: nextDriftM(), northM: offsetM }) });
      if (event) log.addEvent(event);
    }
    return log;
  });

function checkAllLogs(checkLog: (log: LogBuilder) => void) {
  fc.assert(fc.property(logArbitrary, checkLog));
}

const sumValues = (values: number[]) => values.reduce((sum, value) => sum + value, 0);

test('segments sum to the ride', () => {
  const keys = [
    'elapsedTimeS',
    'timerTimeS',
    'movingTimeS',
    'distanceM',
    'ascentM',
    'descentM',
    'workKj',
    'energyKcal',
  ] as const;
  checkAllLogs((log) => {
    const { totals, segments } = runEngine(log);
    for (const key of keys) {
      expect(sumValues(segments.map((segment) => segment[key] ?? 0)), key).toBeCloseTo(
        totals[key] ?? 0,
        8,
      );
    }
  });
});

test('each maximum of the ride is the maximum over its segments', () => {
  checkAllLogs((log) => {
    const { totals, segments } = runEngine(log);
    for (const key of ['maxSpeedMps', 'maxElevM', 'maxHr', 'maxCadenceRpm', 'maxPowerW'] as const) {
      expect(Math.max(...segments.map((segment) => segment[key] ?? -Infinity)), key).toBe(
        totals[key] ?? -Infinity,
      );
    }
  });
});

test('0 ≤ moving time ≤ timer time ≤ elapsed time in every scope', () => {
  const splitRoundingS = 0.001;
  checkAllLogs((log) => {
    const { totals, segments } = runEngine(log);
    for (const { movingTimeS, timerTimeS, elapsedTimeS } of [totals, ...segments]) {
      expect(movingTimeS).toBeGreaterThanOrEqual(0);
      expect(movingTimeS).toBeLessThanOrEqual(timerTimeS + splitRoundingS);
      expect(timerTimeS).toBeLessThanOrEqual(elapsedTimeS);
    }
  });
});

test('every output number is finite', () => {
  checkAllLogs((log) => {
    const { totals, segments, points, live } = runEngine(log);
    const values = [totals, live.now, ...segments, ...points].flatMap(Object.values);
    expect(values.filter((value) => typeof value === 'number' && !Number.isFinite(value))).toEqual(
      [],
    );
  });
});

test('track time increases and track distance never decreases', () => {
  checkAllLogs((log) => {
    const { points } = runEngine(log);
    const unordered = points
      .slice(1)
      .filter(
        ({ tMs, distanceM }, index) =>
          tMs <= points[index]!.tMs || distanceM < points[index]!.distanceM,
      );
    expect(unordered).toEqual([]);
  });
});

test('a replay of any prefix equals the live state at that entry', () => {
  fc.assert(
    fc.property(logArbitrary, fc.nat(), ({ entries }, randomIndex) => {
      const engine = createRideEngine();
      const snapshots = entries.map((entry) => {
        engine.apply(entry);
        return engine.snapshot();
      });
      const index = randomIndex % entries.length;
      expect(runEngine({ entries: entries.slice(0, index + 1) }).live).toEqual(snapshots[index]);
    }),
  );
});

test('the engine does not modify its input', () => {
  checkAllLogs((log) => {
    const original = JSON.stringify(log.entries);
    runEngine(log);
    expect(JSON.stringify(log.entries)).toBe(original);
  });
});

/** Five 3-minute sections, each followed by a stop, with 3 m of drift on each axis. */
const noisyRideArbitrary = fc
  .tuple(seedArbitrary, createFloatArbitrary(4, 14), fc.constantFrom({}, { speedMps: null }))
  .map(([seed, speedMps, fix]) => {
    const nextEastM = createDrift(seed, 3, 60);
    const nextNorthM = createDrift(seed + 1000, 3, 60);
    const getError = () => ({ eastM: nextEastM(), northM: nextNorthM() });
    const log = new LogBuilder();
    for (const turnDegreesPerS of [0, 1, -2, 0, 3]) {
      log.addSamples({ durationS: 180, speedMps, turnDegreesPerS, fix, getError });
      log.addSamples({ durationS: 60, speedMps: 0, fix, getError });
    }
    return { log, expectedDistanceM: 900 * speedMps };
  });

test('the distance of a noisy ride is within 1.5% of the true distance', () => {
  fc.assert(
    fc.property(noisyRideArbitrary, ({ log, expectedDistanceM }) => {
      expect(Math.abs(runEngine(log).totals.distanceM / expectedDistanceM - 1)).toBeLessThan(0.015);
    }),
  );
});

test('the track length of a noisy ride equals its distance', () => {
  fc.assert(
    fc.property(noisyRideArbitrary, ({ log }) => {
      const { points, totals } = runEngine(log);
      expect(measureTrackLengthM(points)).toBeCloseTo(totals.distanceM);
    }),
  );
});

test.each([
  ['riding', { speedMps: 3, fix: { speedMps: 3.3 } }],
  ['stopped', { speedMps: 0 }],
  ['above 35 m/s', { speedMps: 50 }],
  [
    'with alternating outliers',
    { speedMps: 8, getError: (elapsedS: number) => ({ northM: (elapsedS % 2) * 500 }) },
  ],
])('the engine state stays below 16 kB after 2 hours %s', (_name, options) => {
  const { entries } = new LogBuilder().addSamples({ durationS: 60, speedMps: 8 }).addSamples({
    durationS: 7200,
    hasBarometer: true,
    readings: { hr: 140, powerW: 200 },
    ...options,
  });
  const engine = createRideEngine();
  for (const entry of entries) engine.apply(entry);
  expect(JSON.stringify(engine).length).toBeLessThan(16_000);
});
