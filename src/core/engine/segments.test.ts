import { expect, test } from 'vitest';
import { LogBuilder, runEngine } from '@test/support/log-builder';
import type { SegmentTotals } from '../ride/totals';

const EVERY_MINUTE = { autoSegment: { mode: 'time', value: 60 } } as const;
const EVERY_500_M = { autoSegment: { mode: 'distance', value: 500 } } as const;

function expectSegmentValues(log: LogBuilder, key: keyof SegmentTotals, expected: number[]) {
  const values = runEngine(log).segments.map((segment) => segment[key]);
  expect(values).toEqual(expected.map((value) => expect.closeTo(value)));
}

test('3.5 minutes with 1-minute splits give 4 segments', () => {
  const log = new LogBuilder(EVERY_MINUTE).addSamples({ durationS: 210, speedMps: 8 });
  expectSegmentValues(log, 'distanceM', [480, 480, 480, 240]);
});

test('time splits fall on exact minutes without samples', () => {
  const log = new LogBuilder(EVERY_MINUTE)
    .advanceWithoutSamples({ durationS: 210, speedMps: 0 })
    .addEvent('finish');
  expectSegmentValues(log, 'startMs', [0, 60_000, 120_000, 180_000]);
});

test('time splits exclude a 3-hour pause', () => {
  const log = new LogBuilder(EVERY_MINUTE)
    .addSamples({ durationS: 40, speedMps: 8 })
    .addEvent('pause')
    .advanceWithoutSamples({ durationS: 10_800, speedMps: 0 })
    .addEvent('resume')
    .addSamples({ durationS: 40, speedMps: 8 });
  expectSegmentValues(log, 'timerTimeS', [60, 20]);
});

test('distance splits fall on exact distances between samples', () => {
  const log = new LogBuilder(EVERY_500_M).addSamples({ durationS: 200, speedMps: 7 });
  expectSegmentValues(log, 'distanceM', [500, 500, 400]);
});

test.each([
  { settings: EVERY_MINUTE, expectedM: [480, 480, 480, 160] },
  { settings: EVERY_500_M, expectedM: [500, 500, 500, 100] },
])(
  'a tunnel is distributed over $settings.autoSegment.mode segments',
  ({ settings, expectedM }) => {
    const log = new LogBuilder(settings)
      .addSamples({ durationS: 10, speedMps: 8 })
      .addSamples({ durationS: 180, speedMps: 8, hasGps: false })
      .addSamples({ durationS: 10, speedMps: 8 });
    expectSegmentValues(log, 'distanceM', expectedM);
  },
);

test.each([EVERY_MINUTE, EVERY_500_M])(
  'a finish on a $autoSegment.mode split adds no empty segment',
  (settings) => {
    const log = new LogBuilder(settings).addSamples({ durationS: 120, speedMps: 500 / 60 });
    expectSegmentValues(log, 'distanceM', [500, 500]);
  },
);

test('a lap restarts the automatic interval', () => {
  const log = new LogBuilder(EVERY_MINUTE)
    .addSamples({ durationS: 20, speedMps: 8 })
    .addEvent('lap')
    .addSamples({ durationS: 70, speedMps: 8 });
  expect(runEngine(log).segments).toMatchObject([
    { trigger: 'start', timerTimeS: 20 },
    { trigger: 'manual', timerTimeS: 60 },
    { trigger: 'time', timerTimeS: 10 },
  ]);
});

test('a lap works during a pause', () => {
  const log = new LogBuilder()
    .addSamples({ durationS: 20, speedMps: 8 })
    .addEvent('pause')
    .addEvent('lap');
  expectSegmentValues(log, 'timerTimeS', [20, 0]);
});

test('a lap resets the segment scope only', () => {
  const log = new LogBuilder()
    .addSamples({ durationS: 60, speedMps: 10 })
    .addEvent('lap')
    .addSamples({ durationS: 10, speedMps: 6 });
  expect(runEngine(log).live).toMatchObject({
    ride: { maxSpeedMps: 10, distanceM: expect.closeTo(660) },
    previousSegment: { maxSpeedMps: 10, distanceM: expect.closeTo(600) },
    segment: { maxSpeedMps: 6, distanceM: expect.closeTo(60) },
  });
});

test.each([
  { settings: EVERY_MINUTE, expectedM: [1600, 480, 320] },
  { settings: EVERY_500_M, expectedM: [1600, 500, 300] },
])(
  'enabling $settings.autoSegment.mode splits ends an overdue segment once',
  ({ settings, expectedM }) => {
    const log = new LogBuilder()
      .addSamples({ durationS: 200, speedMps: 8 })
      .addSettings(settings)
      .addSamples({ durationS: 100, speedMps: 8 });
    expectSegmentValues(log, 'distanceM', expectedM);
  },
);

test('onSplit receives each finished segment once', () => {
  const log = new LogBuilder(EVERY_MINUTE).addSamples({ durationS: 210, speedMps: 8 });
  const { splits, segments } = runEngine(log);
  expect(splits).toEqual(segments.slice(0, 3));
});
