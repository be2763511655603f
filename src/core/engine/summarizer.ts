import type { LogEntry } from '../ride/log';
import type { RideResult, TrackPoint } from '../ride/ride';
import { createRideEngine } from './engine';
import { createOutlineBuilder } from './outline';
import { createProfileBuilder } from './profile';

export interface RideSummarizer {
  apply(entry: LogEntry): void;
  result(): RideResult;
}

/** Replays a log into what a finished ride stores. `onPoint` is handed the accepted track. */
export function createRideSummarizer(onPoint?: (point: TrackPoint) => void): RideSummarizer {
  const charts = createProfileBuilder();
  const map = createOutlineBuilder();
  const engine = createRideEngine({
    onPoint(point, timerTimeS) {
      charts.add(point, timerTimeS);
      map.add(point);
      onPoint?.(point);
    },
  });
  return {
    apply: engine.apply,
    result: () => ({ ...engine.result(), profile: charts.profile(), lines: map.lines() }),
  };
}
