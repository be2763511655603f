import { router } from 'expo-router';
import Bike from 'lucide-react-native/icons/bike';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatShortDate, formatTime, localStart } from '@/core/calendar';
import { formatDistance, formatHeight } from '@/core/units';
import { Icon } from '@/ui/icon';
import { Outline } from '@/ui/outline';
import { Text } from '@/ui/text';
import { radius, space, useTheme } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import { HealthBadge } from '../health/health-badge';
import type { ListedRide } from '../rides/ride-library';
import { useSettings } from '../settings/use-settings';
import { UploadBadge } from '../strava/upload-badge';
import { counted, hasDistance, hasShape, timed } from '../summary/figures';
import { useServices } from '../use-services';

const THUMBNAIL_PT = 68;

interface Props {
  ride: ListedRide;
  /** Its place in its month, which is drawn as one group. */
  first: boolean;
  last: boolean;
}

export const RideRow = memo(function RideRow({ ride, first, last }: Props) {
  const { colors } = useTheme();
  const { units } = useSettings();
  const { uses24HourClock } = useServices().locale;
  const start = localStart(ride);
  const ascent = formatHeight(ride.ascentM, units);
  const measures = hasDistance(ride)
    ? [
        formatDistance(ride.distanceM, units),
        timed(ride.durationS),
        ...(ride.ascentM >= 1 ? [{ ...ascent, unit: `${ascent.unit} up` }] : []),
      ]
    : [timed(ride.durationS), ...(ride.avgHr === null ? [] : [counted(ride.avgHr, 'bpm')])];

  return (
    <Touchable
      onPress={() => router.push(`/ride/${ride.id}`)}
      style={[
        styles.row,
        { backgroundColor: colors.surface, borderColor: colors.rule },
        first && styles.first,
        last && styles.last,
      ]}
    >
      <View style={[styles.thumbnail, { backgroundColor: colors.fill }]}>
        {hasShape(ride.outline) ? (
          <Outline
            lines={ride.outline}
            width={THUMBNAIL_PT - space.sm}
            height={THUMBNAIL_PT - space.sm}
            color={colors.accent}
            strokeWidth={2}
          />
        ) : (
          <Icon icon={Bike} color="muted" size={28} />
        )}
      </View>
      <View style={styles.words}>
        <Text variant="strong" numberOfLines={1}>
          {ride.name}
        </Text>
        <Text variant="caption" color="muted">
          {formatShortDate(start)} · {formatTime(start, uses24HourClock)}
        </Text>
        <View style={styles.measures}>
          {measures.map(({ text, unit }) => (
            <View key={unit} style={styles.measure}>
              <Text variant="figure" style={styles.figure}>
                {text}
              </Text>
              <Text variant="caption" color="muted">
                {` ${unit}`}
              </Text>
            </View>
          ))}
        </View>
        <View style={styles.badges}>
          <HealthBadge ride={ride} />
          <UploadBadge ride={ride} />
        </View>
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: space.md,
    padding: space.md,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  first: { borderTopWidth: 0, borderTopLeftRadius: radius.md, borderTopRightRadius: radius.md },
  last: { borderBottomLeftRadius: radius.md, borderBottomRightRadius: radius.md },
  thumbnail: {
    width: THUMBNAIL_PT,
    height: THUMBNAIL_PT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.sm,
  },
  words: { flex: 1 },
  measures: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md, marginTop: 2 },
  // The unit is a sibling: on Android a nested Text's line height applies to the whole line.
  measure: { flexDirection: 'row', alignItems: 'baseline' },
  figure: { fontSize: 19 },
  // Shifted, since a margin would leave a gap under a ride with no badges.
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs, top: space.xs },
});
