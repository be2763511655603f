import type { WatchDeps } from './context';

/** Returns the start time of a current or finished ride, or undefined if `rideId` is unknown. */
export async function findRideStartMs(
  { store, recorder, rides }: WatchDeps,
  rideId: string,
): Promise<number | undefined> {
  const currentRide = store.get(recorder.rideAtom);
  const ride = currentRide?.id === rideId ? currentRide : (await rides.get(rideId))?.ride;
  return ride ? Date.parse(ride.startedAt) : undefined;
}
