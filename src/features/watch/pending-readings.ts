import { atom, type Atom } from 'jotai/vanilla';
import type { Basics } from '../basics';
import type { RideLibrary } from '../rides/ride-library';

/** Measured from the end of the ride. */
const READINGS_TIMEOUT_MS = 120_000;

export type PendingReadings = ReturnType<typeof trackPendingReadings>;

/** Tracks the rides for which the watch may still hold undelivered readings. */
export function trackPendingReadings(
  { store, clock, rides }: Pick<Basics, 'store' | 'clock'> & { rides: RideLibrary },
  pairedAtom: Atom<boolean>,
) {
  const launchedAtMs = clock.nowMs();
  const pendingByRideIdAtom = atom<Record<string, boolean>>({});
  // Rides from before this launch count as pending until the watch syncs without a journal.
  const earlierRidesPendingAtom = atom(true);

  function setPending(rideId: string, isPending: boolean) {
    store.set(pendingByRideIdAtom, (previous) => ({ ...previous, [rideId]: isPending }));
  }

  return {
    markPending: (rideId: string) => setPending(rideId, true),
    markComplete: (rideId: string) => setPending(rideId, false),
    markEarlierRidesComplete: () => store.set(earlierRidesPendingAtom, false),

    async waitUntilComplete(rideId: string): Promise<void> {
      if (!store.get(pairedAtom)) return;
      const ride = (await rides.get(rideId))?.ride;
      if (!ride?.endedAt) return;
      const isEarlierRide = Date.parse(ride.startedAt) < launchedAtMs;
      const isPendingAtom = atom(
        (get) =>
          get(pendingByRideIdAtom)[rideId] ?? (isEarlierRide && get(earlierRidesPendingAtom)),
      );
      const sinceEndMs = Math.max(0, clock.nowMs() - Date.parse(ride.endedAt));
      if (!store.get(isPendingAtom) || sinceEndMs >= READINGS_TIMEOUT_MS) return;

      await new Promise<void>((resolve) => {
        const unsubscribe = store.sub(isPendingAtom, stopWaiting);
        const cancelTimeout = clock.after(READINGS_TIMEOUT_MS - sinceEndMs, stopWaiting);
        function stopWaiting() {
          unsubscribe();
          cancelTimeout();
          resolve();
        }
      });
    },
  };
}
