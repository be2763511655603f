import { atom } from 'jotai/vanilla';
import { getSlotKey, type WatchValue } from '@/core/watch/protocol';
import { createDistinctAtom } from './distinct-atom';
import type { WatchContext } from './context';

const MIN_SEND_INTERVAL_MS = 1000;

/** Publishes the values of the watch pages' fields when they change and the watch is reachable. */
export function startValuesPublisher(context: WatchContext) {
  const { store, clock, recorder, pages, channel } = context;
  const payloadAtom = createDistinctAtom(
    atom((get) => {
      const ride = get(recorder.rideAtom);
      if (!ride || !get(context.reachableAtom)) return null;
      const values: Record<string, WatchValue> = {};
      for (const slot of get(pages.watchAtom).flatMap(({ slots }) => slots)) {
        // The watch queries the rings itself, because HealthKit is unreadable on a locked phone.
        if (slot.fieldType === 'activityRings') continue;
        const { label, text, unit, zone } = get(pages.readingAtom(slot));
        values[getSlotKey(slot)] = { label, text, unit, zone: zone?.number };
      }
      return { rideId: ride.id, values };
    }),
  );
  let sentSeq = 0;
  let sentAtMs = -Infinity;
  let isScheduled = false;

  function send() {
    isScheduled = false;
    const payload = store.get(payloadAtom);
    if (!payload) return;
    sentAtMs = clock.steadyMs();
    sentSeq = channel.send({ type: 'values', ...payload });
  }

  function sendThrottled() {
    if (isScheduled) return;
    const waitMs = sentAtMs + MIN_SEND_INTERVAL_MS - clock.steadyMs();
    isScheduled = waitMs > 0;
    if (isScheduled) clock.after(waitMs, send);
    else send();
  }
  store.sub(payloadAtom, sendThrottled);
  send();

  return {
    handleSync(receivedSeq: number): void {
      if (receivedSeq !== sentSeq) sendThrottled();
    },
  };
}
