import { expect, test } from 'vitest';
import {
  formatDistance,
  formatDuration,
  formatGrade,
  formatHeight,
  formatSpeed,
  withUnit,
} from './units';

test.each([
  [formatDistance(200, 'metric'), '0.20 km'],
  [formatDistance(9996, 'metric'), '10.0 km'],
  [formatDistance(999_960, 'metric'), '1,000.0 km'],
  [formatDistance(1_234_500, 'metric'), '1,234.5 km'],
  [formatDistance(160_934.4, 'imperial'), '100.0 mi'],
  [formatSpeed(10, 'metric'), '36.0 km/h'],
  [formatSpeed(10, 'imperial'), '22.4 mph'],
  [formatHeight(1000, 'imperial'), '3,281 ft'],
  [formatHeight(-0.3, 'metric'), '0 m'],
  [formatHeight(null, 'metric'), '—'],
  [formatGrade(-12.5), '−12.5%'],
])('%o reads %s', (measure, expected) => {
  expect(withUnit(measure)).toBe(expected);
});

test.each([
  [0, '0:00'],
  [59.9, '0:59'],
  [3600, '1:00:00'],
  [61_533, '17:05:33'],
  [360_000, '100:00:00'],
  [null, '—'],
])('%s seconds read %s', (seconds, expected) => {
  expect(formatDuration(seconds)).toBe(expected);
});
