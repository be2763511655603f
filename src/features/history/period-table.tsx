import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { StyleSheet, View } from 'react-native';
import { localTime, periodStarts } from '@/core/calendar';
import {
  DISTANCE_UNIT,
  formatHeight,
  formatNumber,
  NO_VALUE,
  withUnit,
  type Units,
} from '@/core/units';
import { Text } from '@/ui/text';
import { radius, space, useTheme } from '@/ui/theme';
import type { PeriodTotals } from '../rides/ride-library';
import { useSettings } from '../settings/use-settings';
import { useRideQueryOptions } from '../summary/use-rides';
import { useServices } from '../use-services';

const PERIODS = ['week', 'month', 'year'] as const;
/** Above this, a word no longer fits in a third of a 320 pt screen. */
const MAX_FONT_SCALE = 1.4;

export function PeriodTable() {
  const { rides, clock, locale } = useServices();
  const { colors } = useTheme();
  // It renders each time it comes into view, so the dates move on overnight.
  const nowMs = clock.nowMs();
  const now = localTime(nowMs, -new Date(nowMs).getTimezoneOffset());
  const starts = periodStarts(now, locale.firstWeekday);
  const { data } = useQuery({
    ...useRideQueryOptions('period totals'),
    queryKey: ['period totals', starts],
    queryFn: () => Promise.all(PERIODS.map((period) => rides.totalsSince(starts[period]))),
    placeholderData: keepPreviousData,
  });

  return (
    <View style={[styles.table, { backgroundColor: colors.surface }]}>
      {PERIODS.map((period, index) => (
        <Period key={period} label={`This ${period}`} totals={data?.[index]} ruled={index > 0} />
      ))}
    </View>
  );
}

function Period({
  label,
  totals,
  ruled,
}: {
  label: string;
  totals?: PeriodTotals;
  ruled: boolean;
}) {
  const { colors } = useTheme();
  const { units } = useSettings();
  const unit = DISTANCE_UNIT[units];
  const covered = totals && totals.distanceM / unit.inSi;
  const distance = formatNumber(covered ?? null, covered && covered < 99.95 ? 1 : 0);
  const details = totals ? describe(totals, units) : [NO_VALUE, NO_VALUE, NO_VALUE];
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${distance} ${unit.name}, ${details.join(', ')}`}
      style={[styles.period, ruled && styles.ruled, { borderColor: colors.rule }]}
    >
      <Text variant="label" color="muted" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {label}
      </Text>
      <View style={styles.distance}>
        <Text variant="figure" maxFontSizeMultiplier={1}>
          {distance}
        </Text>
        <Text variant="caption" color="muted" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {unit.name}
        </Text>
      </View>
      {details.map((detail, index) => (
        <Text key={index} variant="caption" color="muted" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {detail}
        </Text>
      ))}
    </View>
  );
}

function describe({ rideCount, durationS, ascentM }: PeriodTotals, units: Units): string[] {
  const minutes = Math.round(durationS / 60);
  const hours = Math.floor(minutes / 60);
  const time = [hours > 0 && `${formatNumber(hours)} h`, hours < 100 && `${minutes % 60} min`];
  return [
    `${formatNumber(rideCount)} ${rideCount === 1 ? 'ride' : 'rides'}`,
    time.filter(Boolean).join(' '),
    `${withUnit(formatHeight(ascentM, units))} up`,
  ];
}

const styles = StyleSheet.create({
  table: { flexDirection: 'row', paddingVertical: space.md, borderRadius: radius.md },
  period: { flexGrow: 1, flexShrink: 1, paddingLeft: space.md, paddingRight: space.xs },
  ruled: { borderLeftWidth: StyleSheet.hairlineWidth },
  distance: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: space.xs,
    marginBottom: space.xs,
  },
});
