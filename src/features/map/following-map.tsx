import { getRhumbLineBearing } from 'geolib';
import { atom } from 'jotai/vanilla';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import Route from 'lucide-react-native/icons/route';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { distanceBetweenM, type Position } from '@/core/geo/position';
import { IconButton } from '@/ui/button';
import { Empty } from '@/ui/states';
import { radius, space, touch, useTheme } from '@/ui/theme';
import type { Size } from '@/ui/use-size';
import { useAtomInView } from '../use-atom-in-view';
import { useServices } from '../use-services';
import { fitCamera, toScreen } from './camera';
import { extendTrace } from './extend-trace';
import { createLiveOverlaysAtom } from './live-overlays';
import { MapView } from './map-view';
import { RiderMark, WaypointNames } from './marks';

const ZOOM = { min: 8, first: 15, max: 18 };
const OVERVIEW_INSET_PT = 48;
/** Over a shorter way, GPS error would swing the arrow about. */
const COURSE_BASE_M = 10;

export function FollowingMap({ size, inView }: { size: Size; inView: boolean }) {
  const { colors } = useTheme();
  const { overlays, route, rider, courseDegrees } = useLiveMap(inView);
  const [zoom, setZoom] = useState(ZOOM.first);
  const [wantsOverview, setWantsOverview] = useState(false);
  const following = rider !== null && !(wantsOverview && route);
  // The overview includes the rider, who needs it most when off the route.
  const camera = following
    ? { lat: rider.lat, lon: rider.lon, zoom }
    : route && fitCamera([...route.lines, rider ? [rider] : []].flat(), size, OVERVIEW_INSET_PT);
  if (!camera) {
    return (
      <Empty
        icon={LocateFixed}
        title="No position yet"
        detail="The map opens at the first GPS fix."
      />
    );
  }

  const control = {
    color: 'text' as const,
    style: [styles.control, { backgroundColor: colors.instrument, borderColor: colors.rule }],
  };
  return (
    <>
      <MapView label="Map" overlays={overlays} camera={camera} size={size} inView={inView}>
        {route && <WaypointNames waypoints={route.waypoints} camera={camera} size={size} />}
        {rider && <RiderMark at={toScreen(rider, camera, size)} courseDegrees={courseDegrees} />}
      </MapView>
      {route && rider && (
        <View style={[styles.controls, { left: space.md }]}>
          <IconButton
            {...control}
            label={following ? 'Show the whole route' : 'Follow me'}
            icon={following ? Route : LocateFixed}
            onPress={() => setWantsOverview(following)}
          />
        </View>
      )}
      {following && (
        <View style={[styles.controls, { right: space.md }]}>
          <IconButton
            {...control}
            label="Zoom in"
            icon={Plus}
            disabled={zoom === ZOOM.max}
            onPress={() => setZoom(zoom + 1)}
          />
          <IconButton
            {...control}
            label="Zoom out"
            icon={Minus}
            disabled={zoom === ZOOM.min}
            onPress={() => setZoom(zoom - 1)}
          />
        </View>
      )}
    </>
  );
}

function useLiveMap(inView: boolean) {
  const { recorder, routes } = useServices();
  const { colors } = useTheme();
  const liveMapAtom = useMemo(() => {
    const traceAtom = atom((get) =>
      get(recorder.stateAtom) === 'recording'
        ? extendTrace(get(recorder.traceAtom), get(recorder.gpsAtom).position)
        : get(recorder.traceAtom),
    );
    const overlaysAtom = createLiveOverlaysAtom(traceAtom, routes.activeRouteAtom, colors);
    return atom((get) => {
      const { done, tail } = get(traceAtom);
      const recent = [...(done.at(-1) ?? []), ...tail];
      return {
        overlays: get(overlaysAtom),
        route: get(routes.activeRouteAtom),
        rider: get(recorder.gpsAtom).position ?? recent.at(-1) ?? null,
        courseDegrees: courseAtEnd(recent),
      };
    });
  }, [recorder, routes, colors]);
  return useAtomInView(liveMapAtom, inView);
}

function courseAtEnd(trace: Position[]): number | null {
  const end = trace.at(-1);
  const behind = end && trace.findLast((point) => distanceBetweenM(point, end) >= COURSE_BASE_M);
  return behind ? getRhumbLineBearing(behind, end) : null;
}

const styles = StyleSheet.create({
  controls: { position: 'absolute', bottom: space.xl + space.xs, gap: space.sm },
  control: {
    width: touch.button,
    height: touch.button,
    borderRadius: radius.md,
    borderWidth: StyleSheet.hairlineWidth,
  },
});
