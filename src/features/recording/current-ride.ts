import type { Cancel } from '@/core/clock';
import { isolateErrors } from '@/core/isolate-errors';
import { insertRide, listRecordings, setRideState } from '@/storage/rides/recordings';
import { readLastLiveMs } from '@/storage/rides/ride-log';
import type { Basics } from '../basics';
import type { Recorder } from './recorder';
import type { RecorderAtoms, RideStatus } from './recorder-atoms';
import { createRideJournal } from './ride-journal';
import { defaultRideName } from './ride-name';
import { logSettingsChanges, type RideSettingsDeps } from './ride-settings';
import { runRide, type RunningRide } from './running-ride';

export type CurrentRideDeps = Pick<Basics, 'database' | 'clock' | 'appActiveAtom' | 'reportError'> &
  RideSettingsDeps;

/** The place of the one ride that runs: it opens as new or recovered, and shows in the atoms. */
export function createCurrentRide(
  deps: CurrentRideDeps,
  { statusAtom, viewAtom, storageFailureAtom }: RecorderAtoms,
  events: Recorder['events'],
) {
  const { store, clock, database } = deps;
  let ride: RunningRide | null = null;
  let stopLoggingSettings: Cancel | undefined;

  function openJournal(rideId: string, storedUntilMs: number | null) {
    // A replay or a commit can outlast its ride.
    const isCurrent = () => ride?.rideId === rideId;
    return createRideJournal(deps, rideId, storedUntilMs, {
      onView: (view) => isCurrent() && store.set(viewAtom, view),
      onSplit: (finished) =>
        isCurrent() && isolateErrors(() => events.emit('split', finished), deps.reportError),
      onStorage: (failure) => isCurrent() && store.set(storageFailureAtom, failure),
    });
  }

  function start(rideId: string, elapsedMs: number) {
    const zeroAtMs = clock.nowMs() - elapsedMs;
    const startDate = new Date(zeroAtMs);
    const utcOffsetMin = 0 - startDate.getTimezoneOffset();
    const identity = { id: rideId, startedAt: startDate.toISOString(), utcOffsetMin };
    const name = defaultRideName(identity);
    const journal = openJournal(rideId, null);
    journal.change((db) => insertRide(db, { ...identity, name, state: 'recording' }, 'running'));

    ride = runRide(deps, journal, { rideId, zeroAtMs, startMs: elapsedMs, isPaused: false });
    stopLoggingSettings = logSettingsChanges(deps, ride, false);
    store.set(statusAtom, {
      identity,
      plannedRouteId: null,
      activity: 'recording',
      isFinishing: false,
      cutOffMs: null,
    });
    return journal.commit();
  }

  /**
   * Brings back, paused, the ride that a kill left running. Its totals follow from a replay.
   * Gives true if it was recording.
   */
  async function recover(): Promise<boolean> {
    const [recording] = await database.read((db) => listRecordings(db, 'running'));
    if (!recording) return false;
    const { rideId, zeroAtMs, startedAt, utcOffsetMin, plannedRouteId } = recording;
    const lastMs = await database.read((db) => readLastLiveMs(db, rideId));
    const journal = openJournal(rideId, lastMs);
    const wasRecording = recording.state === 'recording';
    const cutOffMs = recording.cutOffMs ?? lastMs;
    if (wasRecording) journal.add({ kind: 'pause', tMs: lastMs });
    journal.change((db) => setRideState(db, rideId, 'paused', cutOffMs));

    const startMs = Math.max(lastMs + 1, clock.nowMs() - zeroAtMs);
    ride = runRide(deps, journal, { rideId, zeroAtMs, startMs, isPaused: true });
    stopLoggingSettings = logSettingsChanges(deps, ride, recording.autoSegmentsUnlocked);
    store.set(statusAtom, {
      identity: { id: rideId, startedAt, utcOffsetMin },
      plannedRouteId,
      activity: 'paused',
      isFinishing: false,
      cutOffMs,
    });
    void journal.replay();
    return wasRecording;
  }

  return {
    start,
    recover,
    get: () => ride,
    update: (change: Partial<RideStatus>) =>
      store.set(statusAtom, (status) => status && { ...status, ...change }),
    close() {
      ride?.stop();
      stopLoggingSettings?.();
      ride = null;
      store.set(statusAtom, null);
      store.set(viewAtom, null);
      store.set(storageFailureAtom, null);
    },
  };
}
