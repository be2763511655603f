import { expect, test } from 'vitest';
import { formatDate, formatShortDate, formatTime, localStart, periodStarts } from './calendar';

test.each([
  ['2027-05-03T12:37:00Z', 600, 'Monday 3 May 2027', '22:37', '10:37 PM'],
  ['2027-05-31T22:37:00Z', 600, 'Tuesday 1 June 2027', '08:37', '8:37 AM'],
  ['2027-01-01T03:05:00Z', -480, 'Thursday 31 December 2026', '19:05', '7:05 PM'],
  ['2027-05-03T18:15:00Z', 345, 'Tuesday 4 May 2027', '00:00', '12:00 AM'],
])('a ride at %s, %i minutes east, is on %s', (startedAt, utcOffsetMin, date, time24, time12) => {
  const start = localStart({ startedAt, utcOffsetMin });
  expect(formatDate(start)).toBe(date);
  expect(formatTime(start, true)).toBe(time24);
  expect(formatTime(start, false)).toBe(time12);
});

test('a short date names the weekday and month', () => {
  expect(formatShortDate(new Date('2027-09-29T23:59:00Z'))).toBe('Wed 29 Sep');
});

test.each([
  ['2027-05-09', 1, '2027-05-03'],
  ['2027-05-09', 0, '2027-05-09'],
  ['2027-05-09', 6, '2027-05-08'],
  ['2027-01-01', 1, '2026-12-28'],
])('on %s a week from weekday %i began on %s', (today, firstWeekday, week) => {
  expect(periodStarts(new Date(`${today}T23:30:00Z`), firstWeekday)).toEqual({
    week,
    month: `${today.slice(0, 8)}01`,
    year: '2027-01-01',
  });
});
