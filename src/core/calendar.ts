import type { Ride } from './ride/ride';
import { twoDigits, withUnit, type Measure } from './units';

const WEEKDAYS = ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'];
const MONTHS = [
  'January',
  'February',
  'March',
  'April',
  'May',
  'June',
  'July',
  'August',
  'September',
  'October',
  'November',
  'December',
];
const DAY_MS = 86_400_000;

/** A moment as clocks showed it in one place. Read it with the UTC getters. */
export type LocalTime = Date;

export function localTime(timeMs: number, utcOffsetMin: number): LocalTime {
  return new Date(timeMs + utcOffsetMin * 60_000);
}

/** Where the ride began, wherever the phone is now. */
export function localStart(ride: Pick<Ride, 'startedAt' | 'utcOffsetMin'>): LocalTime {
  return localTime(Date.parse(ride.startedAt), ride.utcOffsetMin);
}

/** The dates ("2027-01-04") on which this week, month and year began. Weekday 0 is Sunday. */
export function periodStarts(now: LocalTime, firstWeekday: number) {
  const daysIntoWeek = (now.getUTCDay() - firstWeekday + 7) % 7;
  const today = now.toISOString();
  return {
    week: new Date(now.getTime() - daysIntoWeek * DAY_MS).toISOString().slice(0, 10),
    month: `${today.slice(0, 7)}-01`,
    year: `${today.slice(0, 4)}-01-01`,
  };
}

/** "May 2027". */
export function formatMonth(time: LocalTime): string {
  return `${MONTHS[time.getUTCMonth()]} ${time.getUTCFullYear()}`;
}

/** "Monday 3 May 2027". */
export function formatDate(time: LocalTime): string {
  return `${WEEKDAYS[time.getUTCDay()]} ${time.getUTCDate()} ${formatMonth(time)}`;
}

/** "Mon 3 May". */
export function formatShortDate(time: LocalTime): string {
  const weekday = WEEKDAYS[time.getUTCDay()]!.slice(0, 3);
  return `${weekday} ${time.getUTCDate()} ${MONTHS[time.getUTCMonth()]!.slice(0, 3)}`;
}

/** "19:05" or "7:05 PM". */
export function formatTime(time: LocalTime, uses24HourClock: boolean): string {
  return withUnit(formatTimeOfDay(time.getUTCHours(), time.getUTCMinutes(), uses24HourClock));
}

export function formatTimeOfDay(hours: number, minutes: number, uses24HourClock: boolean): Measure {
  return uses24HourClock
    ? { text: `${twoDigits(hours)}:${twoDigits(minutes)}`, unit: '' }
    : { text: `${hours % 12 || 12}:${twoDigits(minutes)}`, unit: hours < 12 ? 'AM' : 'PM' };
}
