import { atom } from 'jotai/vanilla';
import type { Basics } from '../basics';
import type { RecordingPlatform } from './platform';
import type { RecorderAtoms } from './recorder-atoms';

const RESCHEDULE_INTERVAL_S = 30;

export type NotificationDeps = Pick<Basics, 'store' | 'appActiveAtom'> &
  Pick<RecordingPlatform, 'rideNotifier'>;

// Recording does not depend on notifications, whose permission may be denied.
const ignoreError = () => undefined;

/** Postpones the "Recording stopped" notification for as long as samples are produced. */
export function startRecordingWatchdog(
  { store, appActiveAtom, rideNotifier }: NotificationDeps,
  { activityAtom, viewAtom }: RecorderAtoms,
  wasKilledWhileRecording: boolean,
): void {
  let scheduledAtS: number | null = null;

  function updateSchedule() {
    const nowS = store.get(viewAtom)?.live.ride.elapsedTimeS ?? 0;
    if (store.get(activityAtom) !== 'recording') {
      if (scheduledAtS !== null) rideNotifier.cancelStopped().catch(ignoreError);
      scheduledAtS = null;
    } else if (scheduledAtS === null || nowS - scheduledAtS >= RESCHEDULE_INTERVAL_S) {
      scheduledAtS = nowS;
      rideNotifier.scheduleStopped().catch(ignoreError);
    }
  }

  function cancelIfOnScreen() {
    const isRecording = store.get(activityAtom) === 'recording';
    if (store.get(appActiveAtom) && !isRecording) rideNotifier.cancelStopped().catch(ignoreError);
  }

  if (wasKilledWhileRecording && !store.get(appActiveAtom)) {
    rideNotifier.showStopped().catch(ignoreError);
  }
  cancelIfOnScreen();
  store.sub(appActiveAtom, cancelIfOnScreen);
  store.sub(activityAtom, updateSchedule);
  store.sub(viewAtom, updateSchedule);
}

/** The Ride screen's warning is not visible in the background, so a notification replaces it. */
export function notifyOfStorageFailures(
  { store, appActiveAtom, rideNotifier }: NotificationDeps,
  { storageFailureAtom }: RecorderAtoms,
): void {
  const isNeededAtom = atom((get) => get(storageFailureAtom) !== null && !get(appActiveAtom));

  function updateNotification() {
    if (store.get(isNeededAtom)) rideNotifier.showStorageFailure().catch(ignoreError);
    else rideNotifier.cancelStorageFailure().catch(ignoreError);
  }

  updateNotification();
  store.sub(isNeededAtom, updateNotification);
}
