import { isShortRide } from '@/core/ride/totals';
import { COMMAND_TTL_MS, type Action } from '@/core/watch/protocol';
import type { WatchContext } from './context';

/** Returns a function that runs a watch command issued `ageMs` ago, if it still applies. */
export function createCommandRunner({ store, clock, recorder }: WatchContext) {
  const launchedAtMs = clock.steadyMs();

  function isShort() {
    const live = store.get(recorder.liveAtom);
    return live !== null && isShortRide(live.ride);
  }

  return async (rideId: string, action: Action, ageMs: number): Promise<void> => {
    const isFresh = Math.abs(ageMs) <= COMMAND_TTL_MS;
    // If `start` fails, the acknowledgement has no ride and the watch takes ownership.
    if (action === 'start' && isFresh) {
      return recorder.start(rideId, Math.max(0, ageMs)).catch(() => undefined);
    }
    if (store.get(recorder.rideAtom)?.id !== rideId) return;
    // A ride that is no longer short when `discard` arrives is saved instead.
    if (action === 'discard' && isShort()) return recorder.discard();
    if (action === 'finish' || action === 'discard') return recorder.finish();
    if (!isFresh) return;
    // `lap` is not idempotent, and one issued before this launch may already have been applied.
    const isNewLap = action === 'lap' && ageMs < clock.steadyMs() - launchedAtMs;
    if (action === 'pause' || action === 'resume' || isNewLap) {
      await recorder.cancelFinish();
      await recorder[action]();
    }
  };
}
