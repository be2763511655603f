import mitt from 'mitt';
import { createSerialQueue } from '@/core/serial-queue';
import { isUnusedRideId, removeRide, updateRide } from '@/storage/rides/recordings';
import type { Basics } from '../basics';
import { createCurrentRide, type CurrentRideDeps } from './current-ride';
import { controlGps, isAllowed, type GpsDeps } from './gps-control';
import { storeImportedLog, storeLateHeartRate } from './late-data';
import {
  notifyOfStorageFailures,
  startRecordingWatchdog,
  type NotificationDeps,
} from './notifications';
import type { Recorder, RecorderState } from './recorder';
import { createRecorderAtoms } from './recorder-atoms';
import { controlRideHardware, type HardwareDeps } from './ride-hardware';
import { currentRideSettings } from './ride-settings';
import type { RunningRide } from './running-ride';
import { createSummaries, type SummariesDeps } from './summaries';
import { createWarningAtom } from './warnings';

type Deps = Pick<Basics, 'newId' | 'notices'> &
  CurrentRideDeps &
  GpsDeps &
  HardwareDeps &
  NotificationDeps &
  SummariesDeps;

export async function createRecorder(deps: Deps): Promise<Recorder> {
  const { store, database, appActiveAtom, permissions } = deps;
  const atoms = createRecorderAtoms();
  const events: Recorder['events'] = mitt();
  const summaries = createSummaries(deps);
  const current = createCurrentRide(deps, atoms, events);
  /** Opening and closing a ride take turns. Other commands act the moment they are given. */
  const enqueue = createSerialQueue();

  const wasKilledWhileRecording = await current.recover();
  startRecordingWatchdog(deps, atoms, wasKilledWhileRecording);
  notifyOfStorageFailures(deps, atoms);
  const gps = controlGps(deps, atoms, (fixes) => current.get()?.addFixes(fixes));
  controlRideHardware(deps, atoms, (pressureHpa) => current.get()?.addReading({ pressureHpa }));

  const command =
    (states: RecorderState[], act: (ride: RunningRide) => Promise<void> | void) => async () => {
      const ride = current.get();
      if (ride && states.includes(store.get(atoms.shown.stateAtom))) await act(ride);
    };

  function setPaused(ride: RunningRide, isPaused: boolean) {
    const committed = ride.press(isPaused ? 'pause' : 'resume');
    current.update({ activity: isPaused ? 'paused' : 'recording', cutOffMs: null });
    return committed;
  }

  const finish = (ride: RunningRide | null, endMs?: number) =>
    enqueue(async () => {
      if (!ride || ride !== current.get()) return;
      // A ride that was not resumed after a kill ended there, not on the day the app is next opened.
      await ride.end(endMs ?? store.get(atoms.statusAtom)?.cutOffMs ?? null);
      current.update({ activity: 'ended' });
      await summaries.settle(ride.rideId).finally(current.close);
    });

  const discard = (ride: RunningRide | null) =>
    enqueue(async () => {
      if (!ride || ride !== current.get()) return;
      await ride.journal.closeWith((db) => removeRide(db, ride.rideId));
      current.close();
    });

  const runningAs = (rideId: string) => (current.get()?.rideId === rideId ? current.get() : null);

  return {
    ...atoms.shown,
    events,
    gpsAtom: gps.gpsAtom,
    warningAtom: createWarningAtom(atoms, gps.troubleAtom, permissions.location.statusAtom),

    start: (rideId, elapsedMs = 0) =>
      enqueue(async () => {
        if (current.get()) return;
        if (
          store.get(appActiveAtom) &&
          store.get(permissions.location.statusAtom) === 'undetermined'
        ) {
          await permissions.location.request();
        }
        if (!isAllowed(store.get(permissions.location.statusAtom))) {
          throw new Error('Location is off for this app. Allow it in Settings.');
        }
        if (rideId && !(await database.read((db) => isUnusedRideId(db, rideId)))) return;
        await current.start(rideId ?? deps.newId(), elapsedMs);
      }),
    pause: command(['recording'], (ride) => setPaused(ride, true)),
    resume: command(['paused'], (ride) => setPaused(ride, false)),
    lap: command(['recording', 'paused'], (ride) => ride.press('lap')),
    askToFinish: command(['recording', 'paused'], () => current.update({ isFinishing: true })),
    cancelFinish: command(['finishing'], () => current.update({ isFinishing: false })),
    finish: () => finish(current.get()),
    discard: () => discard(current.get()),

    async setPlannedRoute(plannedRouteId) {
      const ride = current.get();
      if (!ride || store.get(atoms.activityAtom) === 'ended') return;
      ride.journal.change((db) => updateRide(db, ride.rideId, { plannedRouteId }));
      current.update({ plannedRouteId });
      await ride.journal.commit();
    },

    previewGps: gps.preview,
    rideTimeMs: () => current.get()?.nowMs() ?? null,
    addReading: (source, { hr, ...reading }) =>
      current
        .get()
        ?.addReading(source === 'watch' ? { ...reading, watchHr: hr } : { ...reading, hr }),

    stored: async () => current.get()?.stored(),
    rideSettings: () => currentRideSettings(deps),

    async addLateHeartRate(rideId, readings) {
      if (readings.length === 0) return;
      // Handed over in turn, so that a finish either stores them or is over. The wait is outside.
      const [stored] = await enqueue(async () => [runningAs(rideId)?.addLateHeartRate(readings)]);
      if (stored) return stored;
      await storeLateHeartRate(deps, rideId, readings);
      await summaries.settle(rideId);
    },

    async importLog(ride, entries) {
      // A running ride may be only in memory so far.
      await enqueue(async () => runningAs(ride.id)?.journal.commitWith());
      await storeImportedLog(deps, ride, entries);
      const last = entries.at(-1);
      if (last?.kind === 'finish') await finish(runningAs(ride.id), Math.round(last.tMs));
      else void runningAs(ride.id)?.journal.replay();
      await summaries.settle(ride.id);
    },

    withEachFinishedRide: summaries.withEachFinishedRide,
    addRevisionHook: summaries.addRevisionHook,

    saveEndedRides() {
      const save = () =>
        void summaries.settleAll().catch(deps.notices.failure('A ride is waiting to be saved'));
      save();
      // The rider may have been away freeing storage.
      store.sub(appActiveAtom, () => store.get(appActiveAtom) && save());
    },
  };
}
