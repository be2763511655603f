import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { pagesBetween, type Paging } from './use-paging';

interface Props {
  paging: Paging;
  index: number;
  name: string;
  width: number;
  /** A page shows when it is the current one, or next to it during a turn. */
  children(showing: boolean): ReactNode;
}

/** Stays mounted while off screen, so that the map is not reloaded. */
export function SlidingPage({ paging, index, name, width, children }: Props) {
  const { position, count, turning } = paging;
  const pagesAway = Math.abs(pagesBetween(paging.index, index, count));
  const slide = useAnimatedStyle(() => ({
    transform: [{ translateX: pagesBetween(position.get(), index, count) * width }],
  }));
  return (
    <Animated.View
      role="region"
      aria-label={`${name} page`}
      aria-hidden={pagesAway > 0}
      style={[StyleSheet.absoluteFill, slide]}
    >
      {children(pagesAway <= (turning ? 1 : 0))}
    </Animated.View>
  );
}
