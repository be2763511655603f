import { memo, useMemo } from 'react';
import { View } from 'react-native';
import type { Lines } from '@/core/geo/position';
import type { Waypoint } from '@/core/route/route';
import { useTheme } from '@/ui/theme';
import { useSize } from '@/ui/use-size';
import { useInView } from '../use-in-view';
import { fitCamera } from './camera';
import { MapView } from './map-view';
import { WaypointNames } from './marks';
import { endOverlays, lineOverlay, lineShapes, waypointOverlay } from './overlays';

const INSET_PT = 34;
const NO_WAYPOINTS: Waypoint[] = [];
const KINDS = {
  trace: { label: 'Map of the ride', color: 'accent' },
  route: { label: 'Map of the route', color: 'route' },
} as const;

interface Props {
  kind: keyof typeof KINDS;
  lines: Lines;
  waypoints?: readonly Waypoint[];
  height?: number;
}

/** A still map of a whole ride or route, as wide as its parent. */
export const FittedMap = memo(function FittedMap({
  kind,
  lines,
  waypoints = NO_WAYPOINTS,
  height = 240,
}: Props) {
  const { colors } = useTheme();
  const inView = useInView();
  const [size, onLayout] = useSize();
  const { label, color } = KINDS[kind];
  const camera = useMemo(() => size && fitCamera(lines.flat(), size, INSET_PT), [lines, size]);
  const overlays = useMemo(
    () => [
      lineOverlay(kind, lineShapes(lines), { color: colors[color], widthPt: 3.5 }, colors),
      waypointOverlay(waypoints, colors),
      ...endOverlays(lines, colors),
    ],
    [kind, lines, waypoints, color, colors],
  );

  return (
    <View onLayout={onLayout} style={{ height, backgroundColor: colors.fill }}>
      {size && camera && (
        <MapView label={label} overlays={overlays} camera={camera} size={size} inView={inView}>
          <WaypointNames waypoints={waypoints} camera={camera} size={size} />
        </MapView>
      )}
    </View>
  );
});
