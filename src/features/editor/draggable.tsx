import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Point } from '@/core/geo/fit-to-box';
import { useTheme } from '@/ui/theme';
import type { Size } from '@/ui/use-size';

export type Frame = Point & Size;

const MOVE_TIMING = { duration: 160 };
/** Below a scroll view's threshold, so that a drag by the handle activates first. */
const MIN_DRAG_DISTANCE_PT = 6;

interface Props {
  frame: Frame;
  isDragging: boolean;
  /** The offset of the enclosing vertical scroll view. With it the item moves only vertically. */
  scrollOffset?: SharedValue<number>;
  /** `pointer` is in the coordinates of the parent view. */
  onDrag(pointer: Point): void;
  /** `pointer` is null if the system cancelled the gesture. */
  onDrop(pointer: Point | null): void;
  children(drag: PanGesture): ReactNode;
}

export function Draggable({ frame, isDragging, scrollOffset, onDrag, onDrop, children }: Props) {
  const { colors } = useTheme();
  const { width, height } = frame;
  const x = useSharedValue(frame.x);
  const y = useSharedValue(frame.y);
  const pointer = useSharedValue<Point | null>(null);
  /** The touched point in fractions of the item's size, which can change during a drag. */
  const anchor = useSharedValue({ x: 0, y: 0 });

  useEffect(() => {
    if (isDragging) return;
    x.set(withTiming(frame.x, MOVE_TIMING));
    y.set(withTiming(frame.y, MOVE_TIMING));
  }, [isDragging, frame.x, frame.y, x, y]);

  function movePointer(deltaX: number, deltaY: number) {
    'worklet';
    const previous = pointer.get();
    if (!previous) return;
    const next = { x: previous.x + deltaX, y: previous.y + deltaY };
    pointer.set(next);
    if (!scrollOffset) x.set(next.x - anchor.get().x * width);
    y.set(next.y - anchor.get().y * height);
    scheduleOnRN(onDrag, next);
  }

  const drag = Gesture.Pan()
    .minDistance(MIN_DRAG_DISTANCE_PT)
    .onStart((event) => {
      anchor.set({ x: event.x / width, y: event.y / height });
      // The first change event repeats the translation of this one.
      pointer.set({
        x: frame.x + event.x - event.translationX,
        y: frame.y + event.y - event.translationY,
      });
    })
    .onChange(({ changeX, changeY }) => movePointer(changeX, changeY))
    .onEnd((_, isReleased) => {
      scheduleOnRN(onDrop, isReleased ? pointer.get() : null);
      pointer.set(null);
      // React can batch the start and the end of a short drag, and then the effect does not run.
      x.set(withTiming(frame.x, MOVE_TIMING));
      y.set(withTiming(frame.y, MOVE_TIMING));
    });

  // Scrolling moves the parent view under a stationary finger.
  useAnimatedReaction(
    () => scrollOffset?.get() ?? 0,
    (offset, previousOffset) => {
      const deltaY = offset - (previousOffset ?? offset);
      if (deltaY !== 0) movePointer(0, deltaY);
    },
  );

  const position = useAnimatedStyle(() => ({
    transform: [{ translateX: x.get() }, { translateY: y.get() }],
  }));
  return (
    <Animated.View style={[styles.item, isDragging && styles.dragged, { width, height }, position]}>
      {children(drag)}
      {isDragging && <View style={[styles.outline, { borderColor: colors.accent }]} />}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  item: { position: 'absolute', top: 0, left: 0 },
  dragged: { zIndex: 1 },
  outline: { position: 'absolute', inset: 0, borderWidth: 2, pointerEvents: 'none' },
});
