import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import type { Point } from '@/core/geo/fit-to-box';
import type { Waypoint } from '@/core/route/route';
import { Text } from '@/ui/text';
import { space, useTheme } from '@/ui/theme';
import type { Size } from '@/ui/use-size';
import { toScreen, type Camera } from './camera';

const RIDER_PT = 48;
const NAME = { width: 130, height: 22, gap: 11 };

export function RiderMark({ at, courseDegrees }: { at: Point; courseDegrees: number | null }) {
  const { colors } = useTheme();
  const ink = { fill: colors.accent, stroke: colors.instrument, strokeWidth: 3 };
  return (
    <View
      style={{
        position: 'absolute',
        left: at.x - RIDER_PT / 2,
        top: at.y - RIDER_PT / 2,
        transform: [{ rotate: `${Math.round(courseDegrees ?? 0)}deg` }],
      }}
    >
      <Svg width={RIDER_PT} height={RIDER_PT} viewBox="-24 -24 48 48">
        <Circle r={24} fill={colors.accent} fillOpacity={0.18} />
        {courseDegrees === null ? (
          <Circle r={9} {...ink} />
        ) : (
          <Path d="M0 -17L13 13L0 6L-13 13Z" strokeLinejoin="round" {...ink} />
        )}
      </Svg>
    </View>
  );
}

interface NamesProps {
  waypoints: readonly Waypoint[];
  camera: Camera;
  size: Size;
}

/** MapLibre's own labels need fonts from the network. A name that would cover another is left out. */
export function WaypointNames({ waypoints, camera, size }: NamesProps) {
  const { colors } = useTheme();
  const placed: { name: string; left: number; top: number; leftOfDot: boolean }[] = [];
  for (const waypoint of waypoints) {
    const { x, y } = toScreen(waypoint, camera, size);
    if (waypoint.name === '' || x < 0 || x > size.width || y < 0 || y > size.height) continue;
    const leftOfDot = x + NAME.gap + NAME.width > size.width;
    const left = leftOfDot ? x - NAME.gap - NAME.width : x + NAME.gap;
    const top = y - NAME.height / 2;
    const covers = placed.some(
      (other) =>
        Math.abs(other.left - left) < NAME.width && Math.abs(other.top - top) < NAME.height,
    );
    if (!covers) placed.push({ name: waypoint.name, left, top, leftOfDot });
  }

  return placed.map(({ name, left, top, leftOfDot }, index) => (
    <View
      key={index}
      style={[styles.place, { left, top, alignItems: leftOfDot ? 'flex-end' : 'flex-start' }]}
    >
      <Text
        variant="caption"
        numberOfLines={1}
        allowFontScaling={false}
        style={[styles.name, { backgroundColor: colors.instrument }]}
      >
        {name}
      </Text>
    </View>
  ));
}

const styles = StyleSheet.create({
  place: { position: 'absolute', width: NAME.width, height: NAME.height, justifyContent: 'center' },
  name: { paddingHorizontal: space.xs, borderRadius: space.xs, overflow: 'hidden' },
});
