import { atom } from 'jotai/vanilla';
import { rebaseEntries, type JournalFile } from '@/core/watch/journal-file';
import { readRecording } from '@/storage/rides/recordings';
import type { WatchDeps } from './context';
import { findRideStartMs } from './ride-start';

/** Stores a ride from the watch, merged with the phone's copy if there is one. Safe to repeat. */
export async function storeJournalFile(deps: WatchDeps, file: JournalFile): Promise<void> {
  const { rideId, startedAt } = file.header;
  const phoneStartMs = await findRideStartMs(deps, rideId);
  if (phoneStartMs !== undefined) {
    // In a running ride, the heart rates are committed by the finish.
    await Promise.all([
      mergeHeartRates(deps, file, phoneStartMs),
      finishPhoneRide(deps, file, phoneStartMs),
    ]);
    return;
  }

  const rideStartMs = Date.parse(startedAt) + file.routeStartMs;
  await importRoute(deps, file, rideId, rideStartMs);
  // The recorder refuses a removed id, but the copy that the rider removed lacked this route.
  if (!(await deps.rides.get(rideId)))
    await importRoute(deps, file, `${rideId}-watch`, rideStartMs);
}

function mergeHeartRates({ recorder }: WatchDeps, file: JournalFile, rideStartMs: number) {
  const { rideId, startedAt } = file.header;
  const entries = rebaseEntries(file.entries, rideStartMs - Date.parse(startedAt));
  const heartRates = entries.flatMap((entry) =>
    entry.kind === 'sample' && entry.hr !== null ? { tMs: entry.tMs, hr: entry.hr } : [],
  );
  return recorder.addLateHeartRate(rideId, heartRates);
}

async function finishPhoneRide(deps: WatchDeps, file: JournalFile, rideStartMs: number) {
  const { store, recorder } = deps;
  const { rideId } = file.header;
  if (await needsRoute(deps, file)) await importRoute(deps, file, rideId, rideStartMs);
  else if (store.get(recorder.rideAtom)?.id === rideId) await recorder.finish();
}

function importRoute({ recorder }: WatchDeps, file: JournalFile, id: string, rideStartMs: number) {
  const { startedAt, utcOffsetMin } = file.header;
  return recorder.importLog(
    { id, startedAt: new Date(rideStartMs).toISOString(), utcOffsetMin },
    rebaseEntries(file.routeEntries, rideStartMs - Date.parse(startedAt)),
  );
}

async function needsRoute(deps: WatchDeps, { header, minPhoneDistanceM }: JournalFile) {
  const recording = await deps.database.read((db) => readRecording(db, header.rideId));
  // After an interrupted import, the phone's distance includes part of the watch's.
  if (recording && recording.importedCount > 0) return true;
  return (await readPhoneDistanceM(deps, header.rideId)) < minPhoneDistanceM;
}

async function readPhoneDistanceM(deps: WatchDeps, rideId: string): Promise<number> {
  const { store, recorder, rides } = deps;
  await waitUntilReplayed(deps);
  const isCurrent = store.get(recorder.rideAtom)?.id === rideId;
  const copy = isCurrent ? store.get(recorder.liveAtom) : await rides.get(rideId);
  return copy?.ride.distanceM ?? 0;
}

async function waitUntilReplayed({ store, recorder }: WatchDeps) {
  const isReplayingAtom = atom(
    (get) => get(recorder.rideAtom) !== null && get(recorder.liveAtom) === null,
  );
  if (!store.get(isReplayingAtom)) return;
  await new Promise<void>((resolve) => {
    const unsubscribe = store.sub(isReplayingAtom, () => {
      unsubscribe();
      resolve();
    });
  });
}
