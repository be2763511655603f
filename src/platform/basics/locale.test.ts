import { expect, test } from 'vitest';
import { readLocale } from './locale';

test.each([
  ['us', 'imperial'],
  ['uk', 'imperial'],
  ['metric', 'metric'],
  [null, 'metric'],
])('the measurement system %s gives %s units', (measurementSystem, units) => {
  const locale = readLocale({
    getLocales: () => [{ measurementSystem }],
    getCalendars: () => [{ uses24hourClock: false, firstWeekday: 1 }],
  });
  expect(locale).toEqual({ units, uses24HourClock: false, firstWeekday: 0 });
});
