import { atom, type Atom } from 'jotai/vanilla';
import { messageOf } from '@/core/errors';
import { createSerialQueue } from '@/core/serial-queue';
import { buildBatches, buildWorkout } from '@/core/workout/build-workout';
import {
  beginHealthAttempt,
  completeHealthSave,
  failHealthSave,
  listHealthSaves,
  queueHealthSave,
  requeueSavedRide,
  type HealthSave,
} from '@/storage/health-saves';
import type { Basics } from '../basics';
import type { Recorder } from '../recording/recorder';
import type { RideLibrary } from '../rides/ride-library';
import type { HealthPlatform } from './platform';
import type { Health } from './service';

const SYNC_VERSIONS_PER_REVISION = 1000;

interface Deps extends Basics, HealthPlatform {
  health: Health;
  recorder: Recorder;
  rides: RideLibrary;
  watch: { readingsSettled(rideId: string): Promise<void> };
}

export interface WorkoutSaver {
  /** Whether Health lets the app write workouts. */
  allowedAtom: Atom<boolean>;
  /** The saves that are waiting, or have failed. */
  savesAtom: Atom<HealthSave[]>;
  /** Queues a ride, asking for permission if the rider has not yet been asked. */
  save(rideId: string): Promise<void>;
}

export function createWorkoutSaver(deps: Deps): WorkoutSaver {
  const { store, database, health, recorder, rides, settings, appActiveAtom } = deps;
  const savesAtom = atom<HealthSave[]>([]);
  const allowedAtom = atom((get) =>
    ['granted', 'limited'].includes(get(health.permission.statusAtom)),
  );
  const enqueue = createSerialQueue();

  async function reload() {
    const saves = await database.read(listHealthSaves);
    store.set(savesAtom, saves);
    return saves;
  }

  function processQueue() {
    enqueue(async () => {
      for (const { rideId, error } of await reload()) {
        if (error !== null) continue;
        await saveQueuedRide(deps, rideId).catch((cause: unknown) =>
          database.write((db) => failHealthSave(db, rideId, messageOf(cause))),
        );
        await reload();
      }
    }).catch((cause: unknown) => {
      // Not even the failure could be stored. It is shown, and the next unlock tries again.
      store.set(savesAtom, (saves) =>
        saves.map((save) => ({ ...save, error: save.error ?? messageOf(cause) })),
      );
    });
  }

  recorder.withEachFinishedRide(async (db, rideId) => {
    if (store.get(settings.atom).saveToHealth && store.get(allowedAtom))
      await queueHealthSave(db, rideId);
  });
  recorder.addRevisionHook(requeueSavedRide);
  rides.events.on('added', processQueue);
  rides.events.on('changed', processQueue);
  store.sub(appActiveAtom, () => store.get(appActiveAtom) && processQueue());
  processQueue();

  return {
    allowedAtom,
    savesAtom,
    async save(rideId) {
      if (!store.get(allowedAtom)) await health.permission.request();
      if (!store.get(allowedAtom))
        throw new Error('Health does not let Bike Computer write workouts.');
      await database.write((db) => queueHealthSave(db, rideId));
      await reload();
      processQueue();
    },
  };
}

async function saveQueuedRide(
  { store, database, healthStore, rides, watch, appActiveAtom }: Deps,
  rideId: string,
) {
  await watch.readingsSettled(rideId);
  // A locked phone takes a workout but not its route, so the ride waits for the unlock.
  if (!store.get(appActiveAtom)) return;

  // Stored before the save, so that the attempt after a kill has a higher sync version.
  const attempt = await database.write((db) => beginHealthAttempt(db, rideId));
  const finished = await rides.get(rideId);
  if (!attempt || !finished) return;

  const version = attempt.rideRevision * SYNC_VERSIONS_PER_REVISION + attempt.attemptCount;
  const source = { finished, version, allowed: healthStore.allowedParts() };
  const batches = buildBatches(source, rides.track(rideId));
  if ((await healthStore.saveWorkout(buildWorkout(source), batches)) === 'locked') return;
  await rides.update(rideId, { healthSaved: true });
  await database.write((db) => completeHealthSave(db, rideId, attempt.rideRevision));
}
