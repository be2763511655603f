import { atom, type Getter } from 'jotai/vanilla';
import type { Cancel } from '@/core/clock';
import type { Basics } from '../basics';
import type { Permissions } from '../permissions/permissions';
import type { RecordingPlatform } from './platform';
import type { RecorderAtoms } from './recorder-atoms';

export type HardwareDeps = Pick<Basics, 'store' | 'settings' | 'notices' | 'appActiveAtom'> &
  Pick<RecordingPlatform, 'watchPressure' | 'keepScreenAwake'> & {
    permissions: Permissions;
  };

/** Switches on what a ride needs beside GPS, for just as long as it does. */
export function controlRideHardware(
  deps: HardwareDeps,
  { activityAtom }: RecorderAtoms,
  onPressure: (pressureHpa: number) => void,
): void {
  const { store, settings, appActiveAtom, permissions, notices } = deps;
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
    () => void permissions.location.request().catch(notices.failure('Could not ask for location')),
  );
}
