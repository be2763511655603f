import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import type { Size } from '@/ui/use-size';
import type { Plot } from '../charts/plot';

interface Props extends Size {
  plot: Plot;
  color: string;
  strokeWidth: number;
}

/** A chart's shape alone, from edge to edge. */
export function Skyline({
  plot: { across, up, points },
  width,
  height,
  color,
  strokeWidth,
}: Props) {
  const corners = points.flatMap(([along, value]) =>
    value === null
      ? []
      : {
          x: (width * along) / across.max,
          y: strokeWidth + (0.85 * height * (up.max - value)) / (up.max - up.min),
        },
  );
  const ridge = `M0 ${corners[0]?.y}${corners.map(({ x, y }) => `L${x.toFixed(1)} ${y.toFixed(1)}`).join('')}H${width}`;
  const fadeId = `fade${color.slice(1)}`;
  return (
    <Svg width={width} height={height}>
      <Defs>
        <LinearGradient id={fadeId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={color} stopOpacity={0.4} />
          <Stop offset="1" stopColor={color} stopOpacity={0.04} />
        </LinearGradient>
      </Defs>
      <Path d={`${ridge}V${height}H0Z`} fill={`url(#${fadeId})`} />
      <Path d={ridge} fill="none" stroke={color} strokeWidth={strokeWidth} strokeLinejoin="round" />
    </Svg>
  );
}
