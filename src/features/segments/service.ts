import { formatDistance, formatDuration, formatSpeed } from '@/core/units';
import type { Basics } from '../basics';
import type { Recorder } from '../recording/recorder';

type Needs = Pick<Basics, 'store' | 'settings' | 'notices' | 'vibrate'> & {
  recorder: Pick<Recorder, 'events'>;
};

/** Marks each finished segment, automatic or manual, with a haptic and a card of its figures. */
export function announceSplits({ store, settings, notices, vibrate, recorder }: Needs): void {
  recorder.events.on('split', (segment) => {
    const { units } = store.get(settings.atom);
    vibrate('success');
    notices.show({
      tone: 'success',
      title: `Segment ${segment.index + 1}`,
      figures: [
        { label: 'Time', text: formatDuration(segment.timerTimeS), unit: '' },
        { label: 'Distance', ...formatDistance(segment.distanceM, units) },
        { label: 'Avg speed', ...formatSpeed(segment.avgSpeedMps, units) },
      ],
    });
  });
}
