import type { Clock } from '@/core/clock';
import type { LogEntry } from '@/core/ride/log';
import type { Queries } from '@/storage/database';
import {
  endRecording,
  insertRide,
  isUnusedRideId,
  readRecording,
  updateRecording,
} from '@/storage/rides/recordings';
import { appendLateHeartRates, appendToLog } from '@/storage/rides/ride-log';
import type { Basics } from '../basics';
import { ENTRIES_PER_SLICE } from './log-writer';
import type { RideIdentity, TimedHeartRate } from './recorder';
import { defaultRideName } from './ride-name';
import { currentRideSettings, type RideSettingsDeps } from './ride-settings';

const READINGS_PER_CHUNK = 2000;
const SLICES_PER_WRITE = 10;

type Deps = Pick<Basics, 'database' | 'clock'> & RideSettingsDeps;

export async function storeHeartRates(
  db: Queries,
  clock: Clock,
  rideId: string,
  readings: TimedHeartRate[],
) {
  for (let from = 0; from < readings.length; from += READINGS_PER_CHUNK) {
    if (from > 0) await clock.breathe();
    await appendLateHeartRates(db, rideId, readings.slice(from, from + READINGS_PER_CHUNK));
  }
}

/** For a ride that is not running. Readings for one that is unknown here are dropped. */
export function storeLateHeartRate(
  { database, clock }: Deps,
  rideId: string,
  readings: TimedHeartRate[],
) {
  return database.write(async (db) => {
    const recording = await readRecording(db, rideId);
    if (!recording) return;
    await storeHeartRates(db, clock, rideId, readings);
    if (recording.endMs !== null) await endRecording(db, rideId, recording.endMs);
  });
}

/** Stores the entries that no earlier try has. A ride that is not running here ends with them. */
export async function storeImportedLog(deps: Deps, ride: RideIdentity, entries: LogEntry[]) {
  const { database, clock } = deps;
  const { id, utcOffsetMin } = ride;

  async function open(db: Queries) {
    // Rides are sorted by this text, so it has one spelling.
    const startedAt = new Date(ride.startedAt).toISOString();
    const name = defaultRideName(ride);
    await insertRide(db, { id, startedAt, utcOffsetMin, name, state: 'paused' }, 'importing');
    const settings = currentRideSettings(deps);
    await appendToLog(db, id, 'live', [{ kind: 'settings', tMs: 0, settings }]);
  }

  /** Gives true while there are more. */
  async function storeNext(db: Queries): Promise<boolean> {
    if (await isUnusedRideId(db, id)) await open(db);
    const recording = await readRecording(db, id);
    if (!recording || recording.importedCount >= entries.length) return false;

    let { importedCount } = recording;
    let importedUntilMs = recording.importedUntilMs ?? 0;
    for (let slices = 0; slices < SLICES_PER_WRITE && importedCount < entries.length; slices++) {
      const slice = entries.slice(importedCount, importedCount + ENTRIES_PER_SLICE).map((entry) => {
        // A fix can be logged just after a button that it came before.
        if (entry.tMs >= importedUntilMs) importedUntilMs = Math.round(entry.tMs);
        return entry.tMs === importedUntilMs ? entry : { ...entry, tMs: importedUntilMs };
      });
      await appendToLog(db, id, 'imported', slice);
      importedCount += slice.length;
      await clock.breathe();
    }
    await updateRecording(db, id, { importedCount, importedUntilMs });
    if (importedCount < entries.length) return true;
    if (recording.stage !== 'running') await endRecording(db, id, importedUntilMs);
    return false;
  }

  for (let hasMore = entries.length > 0; hasMore;) hasMore = await database.write(storeNext);
}
