import { lazy, Suspense } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useTheme } from '@/ui/theme';
import { useSize } from '@/ui/use-size';
import type { Axis } from './axes';
import { CHART_HEIGHT_PT, MARGIN_PT, type Plot } from './plot';

const ChartCanvas = lazy(() => import('./chart-canvas'));

/** A quicker drag belongs to the scrolling screen, or to the swipe back. */
const HOLD_MS = 150;
const DOT_PT = 12;
const PLOT_HEIGHT_PT = CHART_HEIGHT_PT - MARGIN_PT.top - MARGIN_PT.bottom;

interface Props {
  label: string;
  plot: Plot;
  color: string;
  /** The index of the point under the rider's finger. */
  picked: number | null;
  onPick(index: number | null): void;
}

const shareOf = (value: number, { min, max }: Axis) => (value - min) / (max - min);

export function Chart({ label, plot, color, picked, onPick }: Props) {
  const { colors } = useTheme();
  const [size, onLayout] = useSize();
  const plotWidth = (size?.width ?? 0) - MARGIN_PT.right;

  function pickAt({ x }: { x: number }) {
    const index = plot.points.findIndex(
      ([across]) => shareOf(across, plot.across) >= x / plotWidth,
    );
    onPick(index < 0 ? plot.points.length - 1 : index);
  }
  const scrub = Gesture.Pan()
    .runOnJS(true)
    .activateAfterLongPress(HOLD_MS)
    .onStart(pickAt)
    .onUpdate(pickAt)
    .onFinalize(() => onPick(null));

  const point = picked === null ? undefined : plot.points[picked];
  return (
    <GestureDetector gesture={scrub}>
      <View accessible role="img" aria-label={label} onLayout={onLayout} style={styles.chart}>
        <Suspense>{size && <ChartCanvas plot={plot} color={color} width={size.width} />}</Suspense>
        {point && (
          <View
            style={[
              styles.cursor,
              { left: plotWidth * shareOf(point[0], plot.across), backgroundColor: colors.muted },
            ]}
          >
            {point[1] !== null && (
              <View
                style={[
                  styles.dot,
                  { bottom: PLOT_HEIGHT_PT * shareOf(point[1], plot.up) - DOT_PT / 2 },
                  { backgroundColor: color, borderColor: colors.surface },
                ]}
              />
            )}
          </View>
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  chart: { height: CHART_HEIGHT_PT },
  cursor: { position: 'absolute', top: MARGIN_PT.top, height: PLOT_HEIGHT_PT, width: 1 },
  dot: {
    position: 'absolute',
    left: (1 - DOT_PT) / 2,
    width: DOT_PT,
    height: DOT_PT,
    borderRadius: DOT_PT / 2,
    borderWidth: 2,
  },
});
