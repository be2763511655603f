import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import type { ActivityRings } from '@/core/activity-rings';
import { ringPercents } from '@/core/fields/formats';
import { Text } from '@/ui/text';
import { space, useTheme } from '@/ui/theme';
import type { Size } from '@/ui/use-size';

/** Red, green and blue among the effort colours: the order that riders know from their watch. */
const RING_COLORS = [4, 2, 1] as const;
/** Room for "1000%", which a long ride reaches. */
const LEGEND_EMS = 3;

export function Rings({ rings, width, height }: { rings: ActivityRings } & Size) {
  const { effort } = useTheme();
  const diameter = Math.max(0, Math.min(height - space.xs, width * 0.6));
  const middle = diameter / 2;
  const strokeWidth = diameter * 0.115;
  const fontSize = Math.min(height / 3.6, (width - diameter - space.sm) / LEGEND_EMS);
  const goals = ringPercents(rings).map((percent, index) => ({
    percent,
    color: effort[RING_COLORS[index]!],
    r: middle - strokeWidth * (0.5 + index * 1.12),
  }));

  return (
    <View style={[styles.row, { width, height }]}>
      <Svg width={diameter} height={diameter}>
        {goals.map(({ percent, color, r }) => {
          const circle = { cx: middle, cy: middle, r, stroke: color, strokeWidth, fill: 'none' };
          const length = 2 * Math.PI * r;
          return (
            <Fragment key={color}>
              <Circle {...circle} strokeOpacity={0.2} />
              <Circle
                {...circle}
                strokeLinecap="round"
                strokeDasharray={[(length * percent) / 100, length]}
                transform={`rotate(-90 ${middle} ${middle})`}
              />
            </Fragment>
          );
        })}
      </Svg>
      <View>
        {goals.map(({ percent, color }) => (
          <Text key={color} variant="figure" allowFontScaling={false} style={{ color, fontSize }}>
            {percent}%
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: space.sm },
});
