import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { fitToBox } from '@/core/geo/fit-to-box';
import type { Lines } from '@/core/geo/position';

interface Props {
  lines: Lines;
  width: number;
  height: number;
  color: string;
  strokeWidth?: number;
}

/** The shape of a ride or route, with no map under it. */
export const Outline = memo(function Outline({
  lines,
  width,
  height,
  color,
  strokeWidth = 2.5,
}: Props) {
  const path = fitToBox(lines, width, height, strokeWidth * 3)
    .filter((line) => line.length > 1)
    .map((line) => `M${line.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`)
    .join('');
  return (
    <View aria-hidden>
      <Svg width={width} height={height}>
        <Path
          d={path}
          fill="none"
          stroke={color}
          strokeWidth={strokeWidth}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
});
