import { atom, type Getter } from 'jotai/vanilla';
import { isShortRide } from '@/core/ride/totals';
import { phoneTotalsSchema, type Status } from '@/core/watch/protocol';
import { createDistinctAtom } from './distinct-atom';
import type { WatchContext } from './context';

const FIRST_FIX_TIMEOUT_S = 15;

/** Publishes the state of the current ride, and opens the watch app when a ride starts. */
export function startStatusPublisher(context: WatchContext) {
  const { store, recorder, channel, link, pairedAtom, reachableAtom } = context;

  function getNotice(get: Getter): string | undefined {
    // iOS may deny location updates that start in the background, until the app is opened.
    const timerTimeS = get(recorder.liveAtom)?.ride.timerTimeS ?? 0;
    const isFixOverdue =
      timerTimeS > FIRST_FIX_TIMEOUT_S && get(recorder.gpsAtom).position === null;
    return isFixOverdue && !get(context.appActiveAtom)
      ? 'No GPS. Open on iPhone'
      : get(recorder.warningAtom)?.title;
  }

  const statusAtom = createDistinctAtom(
    atom((get): Status | null => {
      if (!get(reachableAtom)) return null;
      const ride = get(recorder.rideAtom);
      if (!ride) return {};
      const live = get(recorder.liveAtom);
      return {
        ride: {
          id: ride.id,
          paused: get(recorder.isPausedAtom),
          short: live !== null && isShortRide(live.ride),
          notice: getNotice(get),
        },
      };
    }),
  );

  function send(ack?: Status['ack']) {
    const status = store.get(statusAtom);
    if (!status) return;
    // The totals change every second, so they are attached here and do not trigger a message.
    const live = store.get(recorder.liveAtom);
    const totals = live ? phoneTotalsSchema.parse(live.ride) : undefined;
    channel.send({ type: 'status', ride: status.ride && { ...status.ride, totals }, ack });
  }
  store.sub(statusAtom, send);
  send();

  const rideIdAtom = atom((get) => get(recorder.rideAtom)?.id);
  store.sub(rideIdAtom, () => {
    if (store.get(rideIdAtom) && store.get(pairedAtom)) link.openWatchApp();
  });

  return { send };
}
