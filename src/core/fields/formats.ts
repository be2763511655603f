import type { ActivityRings } from '../activity-rings';
import { formatTimeOfDay } from '../calendar';
import {
  HR_ZONE_STARTS_PERCENT,
  hrZone,
  POWER_ZONE_STARTS_PERCENT,
  powerZone,
} from '../ride/zones';
import {
  formatDistance,
  formatDuration,
  formatGrade,
  formatHeight,
  formatNumber,
  formatSpeed,
  HEIGHT_UNIT,
  NO_VALUE,
  twoDigits,
  type Measure,
} from '../units';
import type { FieldInputs } from './inputs';

export interface Zone {
  /** From 1. */
  number: number;
  count: number;
}

export interface FieldValue extends Measure {
  /** Replaces the field's own label. */
  label?: string;
  zone?: Zone;
  rings?: ActivityRings;
}

export interface Format<Value = number> {
  /** The widest text of an ordinary ride. Displays make room for it, so figures keep their size. */
  widest: string;
  show(value: Value | null, inputs: FieldInputs): FieldValue;
}

/** A number that is the same in both unit systems, with as many decimals as `widest`. */
export function plain(widest: string, unit = ''): Format {
  const decimals = widest.split('.')[1]?.length ?? 0;
  return { widest, show: (value) => ({ text: formatNumber(value, decimals), unit }) };
}

/** Shows a value in proportion to the rider: their weight, threshold power or maximum heart rate. */
function relative(format: Format, one: (settings: FieldInputs['settings']) => number): Format {
  return {
    ...format,
    show: (value, inputs) => format.show(value && value / one(inputs.settings), inputs),
  };
}

function zoned(zoneOf: (value: number, settings: FieldInputs['settings']) => Zone) {
  return (format: Format): Format => ({
    ...format,
    show(value, inputs) {
      const shown = format.show(value, inputs);
      return value === null ? shown : { ...shown, zone: zoneOf(value, inputs.settings) };
    },
  });
}

export const withHrZone = zoned((hr, { hrMax }) => ({
  number: hrZone(hr, hrMax),
  count: HR_ZONE_STARTS_PERCENT.length + 1,
}));
export const withPowerZone = zoned((powerW, { thresholdPowerW }) => ({
  number: powerZone(powerW, thresholdPowerW),
  count: POWER_ZONE_STARTS_PERCENT.length + 1,
}));

/** "Z3" in place of a zoned value. */
export function zoneName(format: Format): Format {
  return {
    widest: 'Z0',
    show(value, inputs) {
      const { zone } = format.show(value, inputs);
      return { text: zone ? `Z${zone.number}` : NO_VALUE, unit: '', zone };
    },
  };
}

export const percent = plain('000', '%');
export const bpm = plain('000', 'bpm');
export const rpm = plain('000', 'rpm');
export const watts = plain('000', 'W');
export const percentOfHrMax = relative(percent, ({ hrMax }) => hrMax / 100);
export const percentOfThreshold = relative(percent, ({ thresholdPowerW }) => thresholdPowerW / 100);
export const wattsPerKg = relative(plain('00.0', 'W/kg'), ({ weightKg }) => weightKg);

export const speed: Format = {
  widest: '00.0',
  show: (speedMps, { settings }) => formatSpeed(speedMps, settings.units),
};
export const distance: Format = {
  widest: '00.0',
  show: (distanceM, { settings }) => formatDistance(distanceM, settings.units),
};
export const height: Format = {
  widest: '000',
  show: (heightM, { settings }) => formatHeight(heightM, settings.units),
};
export const grade: Format = { widest: '−00.0', show: formatGrade };
export const duration: Format = {
  widest: '00:00',
  show: (durationS) => ({ text: formatDuration(durationS), unit: '' }),
};

export const waypoint: Format<{ name: string; distanceM: number }> = {
  widest: distance.widest,
  show: (next, inputs) => ({ ...distance.show(next && next.distanceM, inputs), label: next?.name }),
};

/** Height per hour, to the nearest ten: the last digit would be noise. */
export const climbRate: Format = {
  widest: '−0,000',
  show(rateMps, { settings }) {
    const { name, inSi } = HEIGHT_UNIT[settings.units];
    const perHour = rateMps && Math.round((rateMps * 360) / inSi) * 10;
    return { text: formatNumber(perHour), unit: `${name}/h` };
  },
};

/** "1:05 h". An estimate is not good to the second. */
export const hoursAndMinutes: Format = {
  widest: '0:00',
  show(durationS) {
    if (durationS === null) return { text: NO_VALUE, unit: 'h' };
    const minutes = Math.round(durationS / 60);
    return { text: `${Math.floor(minutes / 60)}:${twoDigits(minutes % 60)}`, unit: 'h' };
  },
};

export const timeOfDay: Format = {
  widest: '00:00',
  show(timeMs, { uses24HourClock }) {
    if (timeMs === null) return { text: NO_VALUE, unit: '' };
    const time = new Date(timeMs);
    return formatTimeOfDay(time.getHours(), time.getMinutes(), uses24HourClock);
  },
};

/** The text, for a display that cannot draw, is the percent of each goal: move, exercise, stand. */
export const activityRings: Format<ActivityRings> = {
  widest: '000',
  show(rings) {
    if (!rings) return { text: NO_VALUE, unit: '' };
    return { text: ringPercents(rings).join('/'), unit: '%', rings };
  },
};

/** How much of each goal is done, outermost ring first. */
export function ringPercents({ moveKcal, exerciseMin, standHours }: ActivityRings): number[] {
  return [moveKcal, exerciseMin, standHours].map(({ value, goal }) =>
    goal ? Math.floor((value * 100) / goal) : 0,
  );
}
