import type { WatchModel } from './watch-model';

// Mirrors targets/watch/Core/Backup.swift and WatchModel+Backup.swift.

const MIN_TRAVEL_M = 100;
const TAKEOVER_DISTANCE_M = 500;
const MIN_PHONE_FRACTION = 0.25;

export function getBackup({ journals, liveRides }: WatchModel) {
  const journal = journals.getCurrent();
  if (journal?.owner !== 'phone') return undefined;
  const { backupStartDistanceM, getSnapshot } = liveRides.get(journal);
  if (backupStartDistanceM === null) return undefined;
  const recordedM = getSnapshot().ride.distanceM - backupStartDistanceM;
  return {
    minPhoneDistanceM:
      backupStartDistanceM + Math.max(MIN_TRAVEL_M, recordedM * MIN_PHONE_FRACTION),
    hasRoute: recordedM >= MIN_TRAVEL_M,
    allowsTakeover: recordedM >= TAKEOVER_DISTANCE_M,
  };
}

export function getMinPhoneDistanceM(model: WatchModel): number | undefined {
  const backup = getBackup(model);
  if (backup) return backup.minPhoneDistanceM;
  const { hasGap, getSnapshot } = model.liveRides.get(model.journals.getCurrent()!);
  return hasGap ? getSnapshot().ride.distanceM + MIN_TRAVEL_M : undefined;
}

export function startBackupIfDisconnected(model: WatchModel): void {
  const { phoneRide, connection } = model;
  const journal = model.journals.getCurrent();
  if (journal?.owner !== 'phone' || phoneRide?.id !== journal.rideId || !phoneRide.totals) return;
  if (!connection.isDisconnected() || getBackup(model)) return;
  const { paused, totals } = phoneRide;
  const timerTimeS = totals.timerTimeS + (paused ? 0 : connection.getStatusAgeMs() / 1000);
  model.appendRecord({ type: 'backupStart', paused, totals: { ...totals, timerTimeS } });
}

export function reconcileBackup(model: WatchModel): void {
  const { phoneRide, journals, liveRides } = model;
  const backup = getBackup(model);
  if (!backup || !phoneRide?.totals) return;
  if (phoneRide.totals.distanceM >= backup.minPhoneDistanceM) {
    model.appendRecord({ type: 'backupEnd' });
  } else if (backup.allowsTakeover) {
    journals.setOwner('watch');
  } else if (phoneRide.paused !== liveRides.get(journals.getCurrent()!).isPaused) {
    model.appendRecord({ type: 'phoneState', paused: phoneRide.paused });
  }
}
