import { atom, type Getter } from 'jotai/vanilla';
import { selectAtom } from 'jotai/vanilla/utils';
import { isShortRide } from '@/core/ride/totals';
import type { Status } from '@/core/watch/protocol';
import { changesOnly } from './changes-only';
import type { WatchContext } from './context';

const FIRST_FIX_WITHIN_S = 15;

/** Tells the watch which ride the phone is recording, and opens the watch app when one starts. */
export function shareStatus(context: WatchContext) {
  const { store, recorder, channel, link, pairedAtom, reachableAtom } = context;

  // While the phone asks about finishing, the ride stays as it was.
  const pausedAtom = selectAtom(recorder.stateAtom, (state, wasPaused: boolean = false) =>
    state === 'finishing' ? wasPaused : state === 'paused',
  );

  function noticeOf(get: Getter): string | undefined {
    // iOS may refuse GPS to an app that was woken from the wrist, until the app is opened.
    const waitedS = get(recorder.liveAtom)?.ride.timerTimeS ?? 0;
    const isBlind = waitedS > FIRST_FIX_WITHIN_S && get(recorder.gpsAtom).position === null;
    return isBlind && !get(context.appActiveAtom)
      ? 'No GPS. Open on iPhone'
      : get(recorder.warningAtom)?.title;
  }

  const statusAtom = changesOnly(
    atom((get): Status | null => {
      if (!get(reachableAtom)) return null;
      const ride = get(recorder.rideAtom);
      if (!ride) return {};
      const live = get(recorder.liveAtom);
      return {
        ride: {
          id: ride.id,
          paused: get(pausedAtom),
          short: live !== null && isShortRide(live.ride),
          notice: noticeOf(get),
        },
      };
    }),
  );

  function send(ack?: Status['ack']) {
    const status = store.get(statusAtom);
    if (status) channel.send({ type: 'status', ...status, ack });
  }
  store.sub(statusAtom, send);
  send();

  const rideIdAtom = atom((get) => get(recorder.rideAtom)?.id);
  store.sub(rideIdAtom, () => {
    if (store.get(rideIdAtom) && store.get(pairedAtom)) link.openWatchApp();
  });

  return { send };
}
