import { expect, test } from 'vitest';
import { LogBuilder, runEngine } from '@test/support/log-builder';
import { measureTrackLengthM } from '@test/support/track-length';

const RIDING = { durationS: 100, speedMps: 8 };

const createCachedFixLog = () =>
  new LogBuilder().addSamples({
    durationS: 0,
    speedMps: 0,
    getError: () => ({ northM: 5000, gpsAltM: 300 }),
  });

test('a cached first fix 5 km away is not in the totals', () => {
  expect(runEngine(createCachedFixLog().addSamples(RIDING)).totals).toMatchObject({
    distanceM: expect.closeTo(99 * 8),
    maxElevM: 100,
  });
});

test('a cached first fix is the only one missing from the track', () => {
  const { points } = runEngine(createCachedFixLog().addSamples(RIDING));
  expect(points.filter(({ lat }) => lat === null).map(({ tMs }) => tMs)).toEqual([0]);
});

test('a cached first fix is dropped after a 3-minute cold start', () => {
  const log = createCachedFixLog()
    .addSamples({ durationS: 180, speedMps: 0, hasGps: false })
    .addSamples(RIDING);
  expect(runEngine(log).totals.distanceM).toBeCloseTo(99 * 8);
});

test.each([{ hAccM: -1 }, { hAccM: 30.1 }, { hAccM: NaN }, { lat: NaN }, { lon: 181 }])(
  'fixes with %o are ignored',
  (fix) => {
    const log = new LogBuilder()
      .addSamples(RIDING)
      .addSamples({ ...RIDING, fix, getError: () => ({ northM: 15 }) })
      .addSamples(RIDING);
    expect(runEngine(log).totals).toMatchObject({
      distanceM: expect.closeTo(2400),
      movingTimeS: 300,
    });
  },
);

test('fixes with an accuracy of exactly 30 m are used', () => {
  const log = new LogBuilder().addSamples({ ...RIDING, fix: { hAccM: 30 } });
  expect(runEngine(log).totals.distanceM).toBeCloseTo(800);
});

test('a batch delivered again in reverse order does not change the result', () => {
  const { entries } = new LogBuilder().addSamples({ ...RIDING, readings: { hr: 140 } });
  const repeated = [
    ...entries.slice(0, 50),
    ...entries.slice(40, 50).reverse(),
    ...entries.slice(50),
  ];
  expect(runEngine({ entries: repeated })).toEqual(runEngine({ entries }));
});

test.each([
  { northM: 30, durationS: 1 },
  { northM: 30, durationS: 5 },
  { northM: 120, durationS: 9 },
  { northM: 5000, durationS: 2 },
])(
  'a $northM m outlier of $durationS s with a high reported speed is ignored',
  ({ northM, durationS }) => {
    const log = new LogBuilder()
      .addSamples(RIDING)
      .addSamples({ ...RIDING, durationS, fix: { speedMps: 30 }, getError: () => ({ northM }) })
      .addSamples(RIDING);
    expect(runEngine(log).totals).toMatchObject({
      distanceM: expect.closeTo((200 + durationS) * 8),
      movingTimeS: 200 + durationS,
      maxSpeedMps: 8,
    });
  },
);

test('an outlier immediately before a tunnel is ignored', () => {
  const log = new LogBuilder()
    .addSamples(RIDING)
    .addSamples({ ...RIDING, durationS: 1, getError: () => ({ northM: 120 }) })
    .addSamples({ ...RIDING, durationS: 59, hasGps: false })
    .addSamples(RIDING);
  expect(runEngine(log).totals.distanceM).toBeCloseTo(260 * 8);
});

test('a permanent jump above 35 m/s drops only its own step', () => {
  const log = new LogBuilder()
    .addSamples(RIDING)
    .addSamples({ ...RIDING, getError: () => ({ northM: 100 }) });
  expect(runEngine(log).totals.distanceM).toBeCloseTo(199 * 8);
});

test('a permanent jump during a stop adds no distance', () => {
  const stopped = { durationS: 60, speedMps: 0 };
  const log = new LogBuilder()
    .addSamples(stopped)
    .addSamples({ ...stopped, getError: () => ({ northM: 100 }) });
  expect(runEngine(log).totals.distanceM).toBe(0);
});

test('a stale position repeated for 4 s loses no distance', () => {
  const log = new LogBuilder()
    .addSamples(RIDING)
    .addSamples({ ...RIDING, durationS: 4, getError: (elapsedS) => ({ eastM: -8 * elapsedS }) })
    .addSamples(RIDING);
  expect(runEngine(log).totals.distanceM).toBeCloseTo(204 * 8);
});

test('fixes accepted after the outlier timeout keep their positions in the track', () => {
  const log = new LogBuilder()
    .addSamples(RIDING)
    .addSamples({ ...RIDING, turnDegreesPerS: 20, getError: () => ({ northM: 25 }) });
  const { points, totals } = runEngine(log);
  expect(measureTrackLengthM(points)).toBeCloseTo(totals.distanceM);
});

test('sustained travel above 35 m/s adds no distance', () => {
  const log = new LogBuilder()
    .addSamples(RIDING)
    .addSamples({ durationS: 300, speedMps: 50 })
    .addSamples(RIDING);
  // The first slow fix ends the last jump, so its step is dropped too.
  expect(runEngine(log).totals.distanceM).toBeCloseTo(199 * 8);
});
