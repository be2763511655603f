import { isShortRide } from '@/core/ride/totals';
import { COMMAND_LIFE_MS, type Action } from '@/core/watch/protocol';
import type { WatchContext } from './context';

/** Gives a function that carries out a press made on the watch `ageMs` ago, if it still applies. */
export function createCommandRunner({ store, clock, recorder }: WatchContext) {
  const launchedAtMs = clock.steadyMs();

  function isShort() {
    const live = store.get(recorder.liveAtom);
    return live !== null && isShortRide(live.ride);
  }

  return async (rideId: string, action: Action, ageMs: number): Promise<void> => {
    const isFresh = Math.abs(ageMs) <= COMMAND_LIFE_MS;
    // After a refusal the watch sees no ride on the phone, and records by itself.
    if (action === 'start' && isFresh) return recorder.start(rideId).catch(() => undefined);
    if (store.get(recorder.rideAtom)?.id !== rideId) return;
    // A ride that has grown since the watch called it short is kept.
    if (action === 'discard' && isShort()) return recorder.discard();
    if (action === 'finish' || action === 'discard') return recorder.finish();
    if (!isFresh) return;
    // Only a lap does harm twice, and one from before this launch may have been counted.
    const isNewLap = action === 'lap' && ageMs < clock.steadyMs() - launchedAtMs;
    if (action === 'pause' || action === 'resume' || isNewLap) {
      await recorder.cancelFinish();
      await recorder[action]();
    }
  };
}
