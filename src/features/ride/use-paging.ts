import { useEffect, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { Easing, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

export type Paging = ReturnType<typeof usePaging>;

const SLIDE = { duration: 220, easing: Easing.out(Easing.cubic) };
const SWIPE_STARTS_PT = 12;
/** A swipe turns the page if it would cover this share of it, coasting for `COAST_S`. */
const TURNING_SHARE = 0.25;
const COAST_S = 0.15;

/** Pages form a ring. Gives the signed number of pages from one to another, the short way round. */
export function pagesBetween(from: number, to: number, count: number): number {
  'worklet';
  return to - from - count * Math.round((to - from) / count);
}

/** Keeps to its page by id, so pages can come, go and move around it. */
export function usePaging(ids: readonly string[], width: number) {
  const count = ids.length;
  const [currentId, setCurrentId] = useState<string>();
  const [phase, setPhase] = useState<'still' | 'held' | { slidingBy: number }>('still');
  if (currentId && !ids.includes(currentId)) setCurrentId(undefined);
  const index = Math.max(0, ids.indexOf(currentId ?? ''));
  /** In pages, and between two during a turn. */
  const position = useSharedValue(index);

  function turn(step: number) {
    setCurrentId(ids[(index + step + count) % count]);
    setPhase({ slidingBy: step });
  }

  useEffect(() => {
    if (phase === 'still') position.set(index);
    if (typeof phase === 'string') return;
    const ahead = position.get() + phase.slidingBy / 2;
    const target = Math.round(ahead + pagesBetween(ahead, index, count));
    position.set(
      withTiming(target, SLIDE, (arrived) => {
        if (arrived) scheduleOnRN(setPhase, 'still');
      }),
    );
  }, [phase, index, count, position]);

  const swipe = Gesture.Pan()
    .enabled(count > 1)
    .maxPointers(1)
    .activeOffsetX([-SWIPE_STARTS_PT, SWIPE_STARTS_PT])
    .onStart(() => {
      scheduleOnRN(setPhase, 'held');
    })
    .onChange(({ changeX }) => {
      position.set(position.get() - changeX / width);
    })
    .onEnd(({ translationX, velocityX }) => {
      const share = -(translationX + velocityX * COAST_S) / width;
      scheduleOnRN(turn, Math.abs(share) > TURNING_SHARE ? Math.sign(share) : 0);
    });

  return { index, count, turning: phase !== 'still', position, swipe, turn };
}
