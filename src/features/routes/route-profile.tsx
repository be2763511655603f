import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { topOfM } from '@/core/route/climbs';
import type { PlannedRoute, RouteProfile as Profile } from '@/core/route/route';
import { formatDistance, formatHeight, withUnit, type Units } from '@/core/units';
import { Text } from '@/ui/text';
import { space, useTheme } from '@/ui/theme';
import { useSize } from '@/ui/use-size';
import { gradeColor, shapeHill } from './hill-shape';

const FRAME = { height: 120, above: 4, below: 12 };

interface Props extends Pick<PlannedRoute, 'distanceM' | 'climbs'> {
  profile: Profile;
  units: Units;
}

/** The whole route from the side, each climb in the colour of its grade. */
export const RouteProfile = memo(function RouteProfile({
  profile,
  distanceM,
  climbs,
  units,
}: Props) {
  const theme = useTheme();
  const [size, onLayout] = useSize();
  const width = size?.width ?? 0;
  const hill = shapeHill(profile, 0, distanceM, { ...FRAME, width });
  const heights = `${formatHeight(hill.lowestM, units).text} to ${withUnit(formatHeight(hill.highestM, units))}`;
  return (
    <View
      accessible
      role="img"
      aria-label={`Elevation profile, ${heights}`}
      onLayout={onLayout}
      style={styles.chart}
    >
      <Text variant="caption" color="muted">
        {heights}
      </Text>
      <Svg width={width} height={FRAME.height}>
        <Path d={hill.area(0, distanceM)} fill={theme.colors.fill} />
        {climbs.map((climb) => (
          <Path
            key={climb.startM}
            d={hill.area(climb.startM, topOfM(climb))}
            fill={gradeColor(theme, climb.avgGradePercent)}
          />
        ))}
        <Path
          d={hill.skyline(0, distanceM)}
          fill="none"
          stroke={theme.colors.text}
          strokeWidth={1.5}
          strokeLinejoin="round"
        />
      </Svg>
      <View style={styles.axis}>
        {[
          'Start',
          ...[distanceM / 2, distanceM].map((m) => withUnit(formatDistance(m, units))),
        ].map((label, index) => (
          <Text key={index} variant="caption" color="muted">
            {label}
          </Text>
        ))}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  chart: { gap: space.xs },
  axis: { flexDirection: 'row', justifyContent: 'space-between' },
});
