import { atom, type Getter } from 'jotai/vanilla';
import type { Cancel } from '@/core/clock';
import type { Basics } from '../basics';
import type { Permissions } from '../permissions/permissions';
import type { RecordingPlatform } from './platform';
import type { RecorderAtoms } from './recorder-atoms';

const PUT_OFF_ALARM_EVERY_MS = 30_000;

export type HardwareDeps = Pick<Basics, 'store' | 'clock' | 'settings' | 'appActiveAtom'> &
  Pick<RecordingPlatform, 'stopAlarm' | 'watchPressure' | 'keepScreenAwake'> & {
    permissions: Permissions;
  };

// The ride is recorded without notifications, and a missing permission has its own warning.
const ignore = () => undefined;

/** Switches on what a ride needs beside GPS, for just as long as it does. */
export function controlRideHardware(
  deps: HardwareDeps,
  { activityAtom, statusAtom }: RecorderAtoms,
  onPressure: (pressureHpa: number) => void,
): void {
  const { store, clock, settings, appActiveAtom, permissions, stopAlarm } = deps;
  const isRecording = (get: Getter) => get(activityAtom) === 'recording';

  function runWhile(condition: (get: Getter) => boolean, start: () => Cancel | void) {
    const conditionAtom = atom(condition);
    let stop: Cancel | void;
    function follow() {
      stop?.();
      stop = store.get(conditionAtom) ? start() : undefined;
    }
    follow();
    store.sub(conditionAtom, follow);
  }

  function keepPuttingOffAlarm(): Cancel {
    let cancelTimer: Cancel;
    function putOff() {
      stopAlarm.putOff().catch(ignore);
      cancelTimer = clock.after(PUT_OFF_ALARM_EVERY_MS, putOff);
    }
    putOff();
    return () => {
      cancelTimer();
      stopAlarm.cancel().catch(ignore);
    };
  }

  if (store.get(appActiveAtom) || !store.get(statusAtom)) stopAlarm.cancel().catch(ignore);
  else if (store.get(statusAtom)?.wasCutOff) stopAlarm.ringNow().catch(ignore);

  runWhile(isRecording, keepPuttingOffAlarm);
  runWhile(
    (get) => isRecording(get) && get(permissions.motion.statusAtom) === 'granted',
    () => deps.watchPressure(onPressure),
  );
  runWhile(
    (get) => get(activityAtom) !== 'ended' && get(appActiveAtom) && get(settings.atom).keepScreenOn,
    deps.keepScreenAwake,
  );
  // "Allow Once" lapses when the app closes, so a recovered ride has to ask again.
  runWhile(
    (get) =>
      isRecording(get) &&
      get(appActiveAtom) &&
      get(permissions.location.statusAtom) === 'undetermined',
    () => void permissions.location.request().catch(ignore),
  );
}
