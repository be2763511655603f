import { Suspense, useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/ui/text';
import { space, useTheme } from '@/ui/theme';
import type { Size } from '@/ui/use-size';
import { useViewPlatform } from '../view-platform';
import { plainGround, useGrid } from './plain-ground';
import { ScaleBar } from './scale-bar';
import type { MapScene } from './scene';
import { useStreetStyle } from './use-street-style';

interface Props extends Omit<MapScene, 'ground'> {
  label: string;
  size: Size;
  inView: boolean;
  /** Marks placed with `toScreen`. */
  children?: ReactNode;
}

/** Fills its parent with the overlays, on the street map or else on a plain ground. */
export function MapView({ label, overlays, camera, size, inView, children }: Props) {
  const { MapCanvas, streetMap } = useViewPlatform();
  const { scheme, colors } = useTheme();
  const street = useStreetStyle(inView);
  const plain = useMemo(() => plainGround(colors.fill), [colors.fill]);
  const grid = useGrid(camera, size);
  const note = street.style ? streetMap.credit : street.failed && 'Street map unavailable';

  return (
    <View style={styles.frame}>
      <View accessible role="img" aria-label={label} style={StyleSheet.absoluteFill}>
        <Suspense>
          {street.ready && (
            <MapCanvas
              key={`${scheme} ${colors.accent} ${street.style ? 'street' : 'plain'}`}
              ground={street.style ?? plain}
              overlays={street.style ? overlays : [grid, ...overlays]}
              camera={camera}
            />
          )}
        </Suspense>
        {children}
      </View>
      <ScaleBar camera={camera} />
      {note && (
        <Text
          color="muted"
          maxFontSizeMultiplier={1.2}
          style={[styles.note, { backgroundColor: colors.fill }]}
        >
          {note}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // Touches pass through, to the page swipe or the scrolling list around the map.
  frame: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
  note: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    paddingHorizontal: space.sm,
    borderTopLeftRadius: space.xs,
    fontSize: 11,
    lineHeight: 18,
  },
});
