export type Units = 'metric' | 'imperial';

/** A value ready to show. */
export interface Measure {
  text: string;
  unit: string;
}

/** A display unit, and how many SI units (metres, metres a second, kilograms) one of it is. */
export interface Unit {
  name: string;
  inSi: number;
}

export const NO_VALUE = '—';

export const DISTANCE_UNIT: Record<Units, Unit> = {
  metric: { name: 'km', inSi: 1000 },
  imperial: { name: 'mi', inSi: 1609.344 },
};
export const SPEED_UNIT: Record<Units, Unit> = {
  metric: { name: 'km/h', inSi: 1 / 3.6 },
  imperial: { name: 'mph', inSi: 0.44704 },
};
export const HEIGHT_UNIT: Record<Units, Unit> = {
  metric: { name: 'm', inSi: 1 },
  imperial: { name: 'ft', inSi: 0.3048 },
};
export const WEIGHT_UNIT: Record<Units, Unit> = {
  metric: { name: 'kg', inSi: 1 },
  imperial: { name: 'lb', inSi: 0.45359237 },
};

/** "1,234.5" or "−12.5". It runs for every field each second, where Intl on Hermes is too slow. */
export function formatNumber(value: number | null, decimals = 0): string {
  if (value === null) return NO_VALUE;
  const digits = Math.abs(value).toFixed(decimals);
  const rounded = Number(digits);
  const grouped = rounded < 1000 ? digits : digits.replace(/\B(?=(\d{3})+(?!\d))/g, ',');
  return value < 0 && rounded > 0 ? `−${grouped}` : grouped;
}

function measure(siValue: number | null, unit: Unit, decimals: number): Measure {
  return {
    text: formatNumber(siValue === null ? null : siValue / unit.inSi, decimals),
    unit: unit.name,
  };
}

/** Two decimals below 10, so that the first minutes of a ride visibly count, then one. */
export function formatDistance(distanceM: number | null, units: Units): Measure {
  const unit = DISTANCE_UNIT[units];
  return measure(distanceM, unit, (distanceM ?? 0) / unit.inSi < 9.995 ? 2 : 1);
}

export function formatSpeed(speedMps: number | null, units: Units): Measure {
  return measure(speedMps, SPEED_UNIT[units], 1);
}

export function formatHeight(heightM: number | null, units: Units): Measure {
  return measure(heightM, HEIGHT_UNIT[units], 0);
}

export function formatGrade(gradePercent: number | null): Measure {
  return { text: formatNumber(gradePercent, 1), unit: '%' };
}

/** "5:33" or "17:05:33". */
export function formatDuration(durationS: number | null): string {
  if (durationS === null) return NO_VALUE;
  const wholeS = Math.floor(durationS);
  const hours = Math.floor(wholeS / 3600);
  const minutes = Math.floor(wholeS / 60) % 60;
  const seconds = twoDigits(wholeS % 60);
  return hours > 0 ? `${hours}:${twoDigits(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}

export function twoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** "42.2 km" or "6.5%". */
export function withUnit({ text, unit }: Measure): string {
  if (text === NO_VALUE || unit === '') return text;
  return unit === '%' ? `${text}%` : `${text} ${unit}`;
}
