import { useState, type ReactNode } from 'react';
import type { PanGesture } from 'react-native-gesture-handler';
import type { Point } from '@/core/geo/fit-to-box';
import { clamp } from '@/core/math';
import { moved } from '@/core/moved';
import { useServices } from '../use-services';
import { Draggable, type Frame } from './draggable';

interface Sorted<Item, Place> {
  item: Item;
  index: number;
  place: Place;
  /** For a `GestureDetector` around whatever the item is dragged by. */
  drag: PanGesture;
  lifted: boolean;
}

interface Props<Item, Place> {
  items: readonly Item[];
  keyOf(item: Item, index: number): string;
  layOut(items: readonly Item[]): Place[];
  upAndDownOnly?: boolean;
  /** Items stay as they were dropped until this settles. */
  onMove(from: number, to: number): Promise<void>;
  children(sorted: Sorted<Item, Place>): ReactNode;
}

/** Items at set places in their parent, a list or a grid, that make way for the one being dragged. */
export function Sortable<Item, Place extends Frame>(props: Props<Item, Place>) {
  const { items, keyOf, layOut, upAndDownOnly, onMove, children } = props;
  const { vibrate } = useServices();
  const [latest, setMove] = useState<{ items: readonly Item[]; from: number; to: number }>();
  const move = latest?.items === items ? latest : undefined;

  const indexes = items.map((_, index) => index);
  const order = move ? moved(indexes, move.from, move.to) : indexes;
  const places = layOut(order.map((index) => items[index]!));

  function hover(from: number, finger: Point) {
    const to = nearestFrame(places, finger);
    if (to === move?.to) return;
    vibrate('tap');
    setMove({ items, from, to });
  }

  async function drop(from: number, finger: Point | null) {
    const to = finger ? nearestFrame(places, finger) : from;
    if (to !== from) await onMove(from, to);
    // A browser ends a drag with a click, which the item ignores while it is still lifted.
    requestAnimationFrame(() => setMove(undefined));
  }

  return items.map((item, index) => {
    const place = places[order.indexOf(index)]!;
    const lifted = move?.from === index;
    return (
      <Draggable
        key={keyOf(item, index)}
        place={place}
        lifted={lifted}
        upAndDownOnly={upAndDownOnly}
        onHover={(finger) => hover(index, finger)}
        onDrop={(finger) => void drop(index, finger)}
      >
        {(drag) => children({ item, index, place, drag, lifted })}
      </Draggable>
    );
  });
}

function nearestFrame(frames: Frame[], point: Point): number {
  const distances = frames.map(({ x, y, width, height }) =>
    Math.hypot(point.x - clamp(point.x, x, x + width), point.y - clamp(point.y, y, y + height)),
  );
  return distances.indexOf(Math.min(...distances));
}
