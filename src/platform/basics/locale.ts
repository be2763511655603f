import type * as Localization from 'expo-localization';
import type { Locale } from '@/features/basics';

export type LocalizationLibrary = Pick<typeof Localization, 'getLocales' | 'getCalendars'>;

export function readLocale(library: LocalizationLibrary): Locale {
  const [{ measurementSystem }] = library.getLocales();
  const [{ uses24hourClock, firstWeekday }] = library.getCalendars();
  return {
    // British roads are signed in miles.
    units: measurementSystem === 'us' || measurementSystem === 'uk' ? 'imperial' : 'metric',
    uses24HourClock: uses24hourClock ?? true,
    // The library counts from Sunday as 1.
    firstWeekday: (firstWeekday ?? 2) - 1,
  };
}
