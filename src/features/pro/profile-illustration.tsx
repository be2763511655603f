import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Polygon, Polyline } from 'react-native-svg';
import { space, useTheme } from '@/ui/theme';
import { useSize, type Size } from '@/ui/use-size';

/** Evenly spaced altitudes, in percent of the illustration's height. */
const ALTITUDES = [14, 17, 26, 39, 43, 35, 31, 38, 52, 58, 72, 88, 94, 83, 66, 59, 62, 48, 33, 27];
const SPLIT_INDEXES = [4, 8, 12, 16];
const RIDER_INDEX = 10;
const MIN_HEIGHT = 64;

/** A decorative elevation profile. It takes only spare height, and is omitted on small screens. */
export function ProfileIllustration() {
  const [size, onLayout] = useSize();
  return (
    <View aria-hidden style={styles.container} onLayout={onLayout}>
      {size && size.height >= MIN_HEIGHT && <Profile {...size} />}
    </View>
  );
}

function Profile({ width, height }: Size) {
  const { colors } = useTheme();
  const getX = (index: number) => (width * index) / (ALTITUDES.length - 1);
  const getY = (index: number) => height * (1 - ALTITUDES[index]! / 100);
  const points = ALTITUDES.map((_, index) => `${getX(index)},${getY(index)}`).join(' ');
  return (
    <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
      <Polygon
        points={`0,${height} ${points} ${width},${height}`}
        fill={colors.accent}
        fillOpacity={0.16}
      />
      {SPLIT_INDEXES.map(getX).map((x) => (
        <Line key={x} x1={x} y1={0} x2={x} y2={height} stroke={colors.instrument} strokeWidth={2} />
      ))}
      <Polyline
        points={points}
        fill="none"
        stroke={colors.accent}
        strokeWidth={3}
        strokeLinejoin="round"
      />
      <Circle
        cx={getX(RIDER_INDEX)}
        cy={getY(RIDER_INDEX)}
        r={8}
        fill={colors.text}
        stroke={colors.instrument}
        strokeWidth={3}
      />
    </Svg>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, marginHorizontal: -space.lg },
});
