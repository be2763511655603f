import { expect } from 'vitest';
import { liveRide, startRide } from '@test/support/rides';
import { readTrack } from '@test/support/scripted-ride';
import { buildSetup } from '@/features/watch/setup';
import { HEART_RATE_INTERVAL_S, RideSimulation, SPEED_MPS } from './ride-simulation';
import { createSeededRandom } from './seeded-random';
import { UnreliableLink } from './unreliable-link';
import type { WatchDriver } from './watch-driver';

/** Exceeds both the longest packet delay and the retry interval of a file transfer. */
const CONVERGENCE_TIME_S = 70;

/** Exceeds the distance at which the watch takes over, with a margin for pauses. */
const MIN_VERIFIED_ROUTE_M = 650;

/** Simulates one ride over an unreliable link, and asserts that both devices converge. */
export async function runSeededRide(driver: WatchDriver, seed: number) {
  const random = createSeededRandom(seed);
  const link = new UnreliableLink(driver, random);
  const simulation = new RideSimulation(link, random);
  await link.sendWatchEvent('install', {});
  try {
    await simulation.runRide();

    // Packets of the first ride are still in flight when the second ride starts.
    const app = link.app!;
    const isPhoneIdle = app.store.get(app.recorder.stateAtom) === 'idle';
    const secondRideId = isPhoneIdle ? await startRide(app, SPEED_MPS) : null;
    await simulation.advanceTime(20, () => simulation.injectWatchFault());
    link.injectsFaults = false;
    await link.setInRange(true);
    await simulation.advanceTime(CONVERGENCE_TIME_S);
    if (secondRideId) {
      await expectRideUnaffected(link, secondRideId);
      await app.recorder.discard();
      await simulation.advanceTime(2);
    }

    await expectSameState(link, simulation);
    const ride = await expectOneRide(link, simulation);
    const readingCount = await expectEachReadingOnce(link, simulation, ride);
    const watchRouteM = simulation.watchGpsTimeS * SPEED_MPS;
    const needsWatchRoute = simulation.isPhoneStationary && watchRouteM > MIN_VERIFIED_ROUTE_M;
    if (needsWatchRoute) expect(Math.abs(ride.distanceM / watchRouteM - 1)).toBeLessThan(0.2);
    return { wasWatchOwned: simulation.wasWatchOwned, needsWatchRoute, readingCount };
  } finally {
    await link.sendWatchEvent('uninstall', {});
  }
}

async function expectRideUnaffected({ app, watchState }: UnreliableLink, rideId: string) {
  expect(app!.store.get(app!.recorder.stateAtom)).toBe('recording');
  const { ride, segment } = await liveRide(app!);
  expect(ride.timerTimeS).toBe(ride.elapsedTimeS);
  expect(segment.index).toBe(0);
  expect(watchState.ride).toMatchObject({ id: rideId, isPaused: false, isDisconnected: false });
}

async function expectSameState(link: UnreliableLink, simulation: RideSimulation) {
  const { store, recorder, settings, pages } = link.app!;
  await link.sendWatchEvent('getSetup', {});
  expect(store.get(recorder.stateAtom)).toBe('idle');
  expect(link.watchState.ride).toBeUndefined();
  expect(link.watchState).toMatchObject({
    sensorMode: 'off',
    hasPendingData: false,
    setup: buildSetup(store.get(settings.atom), store.get(pages.watchAtom)),
  });
  if (!simulation.editsOnPhone) {
    expect(store.get(settings.atom).units).toBe(simulation.lastUnitsOnWatch);
  }
}

async function expectOneRide(link: UnreliableLink, simulation: RideSimulation) {
  const { rides, phone } = link.app!;
  const storedRides = await rides.list({ limit: 10 });
  expect(storedRides).toHaveLength(1);
  expect(phone.health.workouts.get()).toHaveLength(1);
  const { ride, segments } = (await rides.get(storedRides[0]!.id))!;
  expect(segments.length).toBeLessThanOrEqual(1 + simulation.lapCount);
  return ride;
}

/** Returns the number of readings verified. Those in or just before a pause have no track points. */
async function expectEachReadingOnce(
  link: UnreliableLink,
  simulation: RideSimulation,
  ride: { id: string; startedAt: string },
): Promise<number> {
  const track = await readTrack(link.app!, ride.id);
  const heartRates = track.flatMap(({ hr }) => hr ?? []);
  const sortedHeartRates = [...heartRates].sort((a, b) => a - b);
  expect(heartRates, 'a duplicated reading breaks the increasing order').toEqual(sortedHeartRates);

  let verifiedCount = 0;
  for (const { rideId, timeMs, bpm } of simulation.readings) {
    const startMs = timeMs - Date.parse(ride.startedAt);
    const endMs = startMs + HEART_RATE_INTERVAL_S * 1000;
    const points = track.filter(({ tMs }) => tMs >= startMs && tMs < endMs);
    if (rideId !== ride.id || points.length < HEART_RATE_INTERVAL_S) continue;
    if (points[0]!.stretch !== points.at(-1)!.stretch) continue;
    const storedHeartRates = points.map(({ hr }) => hr);
    expect(storedHeartRates, `reading at ${startMs} ms`).toContain(bpm);
    verifiedCount++;
  }
  return verifiedCount;
}
