import fc from 'fast-check';
import { expect, test } from 'vitest';
import { DISTANCE_UNIT } from '@/core/units';
import { distanceAxis, timeAxis, valueAxis, type Axis } from './axes';

function labelsOf({ min, max, step, label }: Axis): string[] {
  const count = Math.floor((max - min) / step + 1e-9) + 1;
  return Array.from({ length: count }, (_, index) => label(min + index * step));
}

test('a value axis holds every value, under a few different labels', () => {
  const value = fc.double({ min: -430, max: 29_000, noNaN: true });
  fc.assert(
    fc.property(fc.array(value, { minLength: 1 }), (values) => {
      const axis = valueAxis(values, 40, false);
      expect(axis.min).toBeLessThan(Math.min(...values) + 1e-9);
      expect(axis.max).toBeGreaterThan(Math.max(...values) - 1e-9);
      expect(axis.max - axis.min).toBeGreaterThanOrEqual(40);
      expect(new Set(labelsOf(axis)).size).toBe(labelsOf(axis).length);
      expect(labelsOf(axis).length).toBeLessThanOrEqual(6);
    }),
  );
});

test.each([
  [200, 'metric', '0.05 km', 5],
  [42_195, 'metric', '10 km', 5],
  [42_195, 'imperial', '10 mi', 3],
  [1_219_000, 'metric', '500 km', 3],
] as const)('%i m in %s units is marked every %s', (distanceM, units, first, count) => {
  const labels = labelsOf(distanceAxis(distanceM, DISTANCE_UNIT[units]));
  expect([labels[1], labels.length]).toEqual([first, count]);
});

test.each([
  [70, '0:15'],
  [3600, '15:00'],
  [17 * 3600, '5:00:00'],
])('%i s is marked every %s', (durationS, first) => {
  expect(labelsOf(timeAxis(durationS))[1]).toBe(first);
});
