import { distanceBetweenM, type Position } from '@/core/geo/position';
import type { Trace } from '../recording/recorder';

/** 3 s at 90 km/h. A longer gap is a pause or a GPS outlier, which no line may cross. */
const MAX_GAP_M = 75;

/** Joins `trace` to the rider's `position`, because the engine emits track points up to 3 s late. */
export function extendTrace(trace: Trace, position: Position | null): Trace {
  const end = trace.tail.at(-1);
  if (!end || !position || distanceBetweenM(end, position) > MAX_GAP_M) return trace;
  return { ...trace, tail: [...trace.tail, position] };
}
