import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Point } from '@/core/geo/fit-to-box';
import { useTheme } from '@/ui/theme';
import type { Size } from '@/ui/use-size';

export type Frame = Point & Size;

const GLIDE = { duration: 160 };
/** Less than a scroll view waits for, so that a drag by a handle wins. */
const DRAG_STARTS_PT = 6;

interface DraggableProps {
  place: Frame;
  lifted: boolean;
  upAndDownOnly?: boolean;
  onHover(finger: Point): void;
  /** Null if the system took the touch away. */
  onDrop(finger: Point | null): void;
  children(drag: PanGesture): ReactNode;
}

export function Draggable({
  place,
  lifted,
  upAndDownOnly,
  onHover,
  onDrop,
  children,
}: DraggableProps) {
  const { colors } = useTheme();
  const { width, height } = place;
  const x = useSharedValue(place.x);
  const y = useSharedValue(place.y);
  /** Where the drag began, and that point in shares of the item, whose size may change on the way. */
  const grip = useSharedValue({ x: 0, y: 0, across: 0, down: 0 });

  useEffect(() => {
    if (lifted) return;
    x.set(withTiming(place.x, GLIDE));
    y.set(withTiming(place.y, GLIDE));
  }, [lifted, place.x, place.y, x, y]);

  function fingerAt(event: { translationX: number; translationY: number }): Point {
    'worklet';
    return { x: grip.get().x + event.translationX, y: grip.get().y + event.translationY };
  }

  const drag = Gesture.Pan()
    .minDistance(DRAG_STARTS_PT)
    .onStart((touch) => {
      grip.set({
        x: place.x + touch.x - touch.translationX,
        y: place.y + touch.y - touch.translationY,
        across: touch.x / width,
        down: touch.y / height,
      });
    })
    .onUpdate((event) => {
      const finger = fingerAt(event);
      if (!upAndDownOnly) x.set(finger.x - grip.get().across * width);
      y.set(finger.y - grip.get().down * height);
      scheduleOnRN(onHover, finger);
    })
    .onEnd((event, released) => {
      scheduleOnRN(onDrop, released ? fingerAt(event) : null);
    });

  const position = useAnimatedStyle(() => ({
    transform: [{ translateX: x.get() }, { translateY: y.get() }],
  }));
  return (
    <Animated.View style={[styles.item, lifted && styles.lifted, { width, height }, position]}>
      {children(drag)}
      {lifted && <View style={[styles.outline, { borderColor: colors.accent }]} />}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  item: { position: 'absolute', top: 0, left: 0 },
  lifted: { zIndex: 1 },
  outline: { position: 'absolute', inset: 0, borderWidth: 2, pointerEvents: 'none' },
});
