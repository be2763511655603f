import type { Position } from '@/core/geo/position';
import { simplify } from '@/core/geo/simplify';
import type { TrackPoint } from '@/core/ride/ride';
import type { Trace } from './recorder';

const LONGEST_TAIL = 180;
const POINTS_PER_PIECE = 60;

export const EMPTY_TRACE: Trace = { done: [], tail: [] };

/** Gathers the track for the live map, so that a new fix changes only its short end. */
export function createTraceBuilder() {
  let done: Position[][] = [];
  let tail: Position[] = [];
  let stretch = 0;
  let trace: Trace | null = EMPTY_TRACE;

  function closeTail(next: Position[]) {
    if (tail.length > 1) done = done.concat(simplify([tail], POINTS_PER_PIECE) as Position[][]);
    tail = next;
  }

  return {
    add(point: TrackPoint) {
      const { lat, lon } = point;
      if (lat === null || lon === null) return;
      const last = tail.at(-1);
      if (point.stretch !== stretch) closeTail([]);
      else if (last?.lat === lat && last.lon === lon) return;
      else if (last && tail.length >= LONGEST_TAIL) closeTail([last]);
      stretch = point.stretch;
      tail.push({ lat, lon });
      trace = null;
    },
    trace: () => (trace ??= { done, tail: tail.slice() }),
  };
}
