import type { ProfilePoint, RideResult } from '@/core/ride/ride';
import type { Totals } from '@/core/ride/totals';
import {
  DISTANCE_UNIT,
  formatNumber,
  HEIGHT_UNIT,
  SPEED_UNIT,
  type Measure,
  type Unit,
  type Units,
} from '@/core/units';
import type { Theme } from '@/ui/theme';
import { distanceAxis, timeAxis, valueAxis } from '../charts/axes';
import type { Plot } from '../charts/plot';
import { hasDistance, known, type Figure } from './figures';

interface SeriesRule {
  title: string;
  key: keyof ProfilePoint;
  unit(units: Units): Unit;
  decimals: number;
  /** In SI units. */
  leastSpan: number;
  fromZero: boolean;
  color(theme: Theme): string;
  figures: Record<string, keyof Totals>;
}

const always = (name: string) => () => ({ name, inSi: 1 });

const RULES: SeriesRule[] = [
  {
    title: 'Elevation',
    key: 'altM',
    unit: (units) => HEIGHT_UNIT[units],
    decimals: 0,
    leastSpan: 40,
    fromZero: false,
    color: ({ colors }) => colors.accent,
    figures: { Highest: 'maxElevM', Lowest: 'minElevM', Descent: 'descentM' },
  },
  {
    title: 'Speed',
    key: 'speedMps',
    unit: (units) => SPEED_UNIT[units],
    decimals: 1,
    leastSpan: 4,
    fromZero: true,
    color: ({ effort }) => effort[1]!,
    figures: { Average: 'avgSpeedMps', Maximum: 'maxSpeedMps' },
  },
  {
    title: 'Heart rate',
    key: 'hr',
    unit: always('bpm'),
    decimals: 0,
    leastSpan: 30,
    fromZero: false,
    color: ({ effort }) => effort[4]!,
    figures: { Average: 'avgHr', Maximum: 'maxHr' },
  },
  {
    title: 'Power',
    key: 'powerW',
    unit: always('W'),
    decimals: 0,
    leastSpan: 100,
    fromZero: true,
    color: ({ effort }) => effort[6]!,
    figures: { Average: 'avgPowerW', Maximum: 'maxPowerW', Normalized: 'normalizedPowerW' },
  },
  {
    title: 'Cadence',
    key: 'cadenceRpm',
    unit: always('rpm'),
    decimals: 0,
    leastSpan: 60,
    fromZero: true,
    color: ({ effort }) => effort[3]!,
    figures: { Average: 'avgCadenceRpm', Maximum: 'maxCadenceRpm' },
  },
];

export interface Series extends Pick<SeriesRule, 'title' | 'key' | 'color'> {
  plot: Plot;
  figures: Figure[];
  format(siValue: number | null): Measure;
}

/** One series for each thing that the ride measured. Its points match the profile's, one for one. */
export function rideSeries(
  { profile, totals }: Pick<RideResult, 'profile' | 'totals'>,
  units: Units,
): Series[] {
  const along = hasDistance(totals) ? 'distanceM' : 'timerTimeS';
  const across =
    along === 'distanceM'
      ? distanceAxis(totals.distanceM, DISTANCE_UNIT[units])
      : timeAxis(totals.timerTimeS);

  return RULES.flatMap(({ title, key, color, ...rule }) => {
    const { name, inSi } = rule.unit(units);
    const convert = (siValue: number | null) => (siValue === null ? null : siValue / inSi);
    const points: Plot['points'] = profile.map((point) => [point[along], convert(point[key])]);
    const values = points.flatMap(([, value]) => value ?? []);
    const standsStill = along === 'timerTimeS' && (key === 'altM' || key === 'speedMps');
    if (values.length < 2 || standsStill) return [];

    const format = (siValue: number | null) => ({
      text: formatNumber(convert(siValue), rule.decimals),
      unit: name,
    });
    const figures = known(
      Object.entries(rule.figures).map(([label, total]) => ({ label, ...format(totals[total]) })),
    );
    const up = valueAxis(values, rule.leastSpan / inSi, rule.fromZero);
    return { title, key, color, figures, format, plot: { across, up, points } };
  });
}
