import { atom } from 'jotai/vanilla';
import { slotKey, type WatchValue } from '@/core/watch/protocol';
import { changesOnly } from './changes-only';
import type { WatchContext } from './context';

const SHORTEST_GAP_MS = 1000;

/** Sends the values of the fields on the watch's pages, when they change and the watch can hear. */
export function shareValues(context: WatchContext) {
  const { store, clock, recorder, pages, channel } = context;
  const shownAtom = changesOnly(
    atom((get) => {
      const ride = get(recorder.rideAtom);
      if (!ride || !get(context.reachableAtom)) return null;
      const values: Record<string, WatchValue> = {};
      for (const slot of get(pages.watchAtom).flatMap(({ slots }) => slots)) {
        // The watch reads its own rings: a locked phone cannot.
        if (slot.fieldType === 'activityRings') continue;
        const { label, text, unit, zone } = get(pages.readingAtom(slot));
        values[slotKey(slot)] = { label, text, unit, zone: zone?.number };
      }
      return { rideId: ride.id, values };
    }),
  );
  let sentSeq = 0;
  let sentAtMs = -Infinity;
  let isWaiting = false;

  function send() {
    isWaiting = false;
    const shown = store.get(shownAtom);
    if (!shown) return;
    sentAtMs = clock.steadyMs();
    sentSeq = channel.send({ type: 'values', ...shown });
  }

  function sendSoon() {
    if (isWaiting) return;
    const waitMs = sentAtMs + SHORTEST_GAP_MS - clock.steadyMs();
    isWaiting = waitMs > 0;
    if (isWaiting) clock.after(waitMs, send);
    else send();
  }
  store.sub(shownAtom, sendSoon);
  send();

  return {
    catchUp(seenSeq: number): void {
      if (seenSeq !== sentSeq) sendSoon();
    },
  };
}
