import { atom } from 'jotai/vanilla';
import type { Basics } from '../basics';
import type { WatchPlatform } from './platform';

export async function createWatchService(_: Basics & WatchPlatform) {
  return {
    available: true,
    pairedAtom: atom(false),
    /** Resolves when the watch owes this ride no readings, or two minutes after the ride's end. */
    readingsSettled: async (_rideId: string) => undefined,
  };
}
