import { useState, type ReactNode } from 'react';
import type { PanGesture } from 'react-native-gesture-handler';
import type { SharedValue } from 'react-native-reanimated';
import type { Point } from '@/core/geo/fit-to-box';
import { clamp } from '@/core/math';
import { moved } from '@/core/moved';
import { useServices } from '../use-services';
import { Draggable, type Frame } from './draggable';

interface SortableItem<Item, ItemFrame> {
  item: Item;
  index: number;
  frame: ItemFrame;
  /** For a `GestureDetector` around the item's drag handle. */
  drag: PanGesture;
}

interface Props<Item, ItemFrame> {
  items: readonly Item[];
  getKey(item: Item, index: number): string;
  getFrames(items: readonly Item[]): ItemFrame[];
  scrollOffset?: SharedValue<number>;
  /** Called when a drag starts, and whenever the index at which it would drop changes. */
  onTargetChange?(index: number): void;
  /** Items keep the dropped order until this settles. */
  onMove(from: number, to: number): Promise<void>;
  children(item: SortableItem<Item, ItemFrame>): ReactNode;
}

/** A list or grid of absolutely positioned items that a drag reorders. */
export function Sortable<Item, ItemFrame extends Frame>(props: Props<Item, ItemFrame>) {
  const { items, getKey, getFrames, scrollOffset, onTargetChange, onMove, children } = props;
  const { vibrate } = useServices();
  const [lastMove, setLastMove] = useState<{ items: readonly Item[]; from: number; to: number }>();
  const move = lastMove?.items === items ? lastMove : undefined;

  const indexes = items.map((_, index) => index);
  const order = move ? moved(indexes, move.from, move.to) : indexes;
  const frames = getFrames(order.map((index) => items[index]!));

  function dragItem(from: number, pointer: Point) {
    const to = findNearestIndex(frames, pointer);
    if (to === move?.to) return;
    vibrate('tap');
    setLastMove({ items, from, to });
    onTargetChange?.(to);
  }

  async function dropItem(from: number, pointer: Point | null) {
    const to = pointer ? findNearestIndex(frames, pointer) : from;
    if (to !== from) await onMove(from, to);
    setLastMove(undefined);
  }

  return items.map((item, index) => {
    const frame = frames[order.indexOf(index)]!;
    return (
      <Draggable
        key={getKey(item, index)}
        frame={frame}
        isDragging={move?.from === index}
        scrollOffset={scrollOffset}
        onDrag={(pointer) => dragItem(index, pointer)}
        onDrop={(pointer) => void dropItem(index, pointer)}
      >
        {(drag) => children({ item, index, frame, drag })}
      </Draggable>
    );
  });
}

function findNearestIndex(frames: Frame[], point: Point): number {
  const distances = frames.map(({ x, y, width, height }) =>
    Math.hypot(point.x - clamp(point.x, x, x + width), point.y - clamp(point.y, y, y + height)),
  );
  return distances.indexOf(Math.min(...distances));
}
