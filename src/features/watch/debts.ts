import { atom, type Atom } from 'jotai/vanilla';
import type { Basics } from '../basics';
import type { RideLibrary } from '../rides/ride-library';

const LONGEST_WAIT_MS = 120_000;

export type Debts = ReturnType<typeof trackDebts>;

/** Knows for which rides the watch may still hold readings. */
export function trackDebts(
  { store, clock, rides }: Pick<Basics, 'store' | 'clock'> & { rides: RideLibrary },
  pairedAtom: Atom<boolean>,
) {
  const launchedAtMs = clock.nowMs();
  const owedAtom = atom<Record<string, boolean>>({});
  // Until the watch has spoken, it may have taken part in any ride from before this launch.
  const pastUnknownAtom = atom(true);
  const mark = (owed: boolean) => (rideId: string) =>
    store.set(owedAtom, (all) => ({ ...all, [rideId]: owed }));

  return {
    open: mark(true),
    settle: mark(false),
    settlePast: () => store.set(pastUnknownAtom, false),

    async settled(rideId: string): Promise<void> {
      if (!store.get(pairedAtom)) return;
      const ride = (await rides.get(rideId))?.ride;
      if (!ride?.endedAt) return;
      const isPast = Date.parse(ride.startedAt) < launchedAtMs;
      const waitingAtom = atom((get) => get(owedAtom)[rideId] ?? (isPast && get(pastUnknownAtom)));
      const sinceEndMs = Math.max(0, clock.nowMs() - Date.parse(ride.endedAt));
      if (!store.get(waitingAtom) || sinceEndMs >= LONGEST_WAIT_MS) return;

      await new Promise<void>((resolve) => {
        const stops = [store.sub(waitingAtom, end), clock.after(LONGEST_WAIT_MS - sinceEndMs, end)];
        function end() {
          for (const stop of stops) stop();
          resolve();
        }
      });
    },
  };
}
