import { atom, type Atom } from 'jotai/vanilla';
import type { PermissionStatus } from '../permissions/permission';
import type { GpsTrouble } from './gps-control';
import type { Warning } from './recorder';
import type { RecorderAtoms } from './recorder-atoms';

const CUT_OFF: Warning = {
  title: 'Ride recovered',
  detail: 'The app was closed during your ride, which is safe and paused. Resume to carry on.',
};
const LOADING_TOTALS: Warning = {
  title: 'Ride recovered',
  detail: 'The app was closed during your ride, which is safe. Its totals will show in a moment.',
};
const NO_PERMISSION: Warning = {
  title: 'Location is off for this app',
  detail: 'The timer is running, but no route is recorded. Allow location in Settings.',
};
const NO_FIXES: Warning = {
  title: 'No GPS signal',
  detail: 'The timer is running. If you are under open sky, check that location is switched on.',
};

/** The gravest thing that is wrong with the running ride. */
export function createWarningAtom(
  { statusAtom, storageFailureAtom, viewAtom }: RecorderAtoms,
  troubleAtom: Atom<GpsTrouble>,
  permissionAtom: Atom<PermissionStatus>,
): Atom<Warning | null> {
  // Without fixes, only a wheel sensor provides a speed. An indoor ride needs no GPS warning.
  const hasSpeedAtom = atom((get) => typeof get(viewAtom)?.live.now.speedMps === 'number');
  const hasTotalsAtom = atom((get) => get(viewAtom) !== null);
  return atom((get) => {
    const status = get(statusAtom);
    if (!status) return null;
    const failure = get(storageFailureAtom);
    if (failure !== null) {
      return {
        title: 'The ride is not being saved',
        detail: `It is kept in memory for now. Free up storage and leave the app running. Cause: ${failure}`,
      };
    }
    if (!get(hasTotalsAtom)) return LOADING_TOTALS;
    if (status.cutOffMs !== null) return CUT_OFF;
    if (status.activity !== 'recording') return null;
    if (get(permissionAtom) === 'denied') return NO_PERMISSION;
    const trouble = get(troubleAtom);
    if (trouble?.kind === 'refused') return { title: 'GPS could not start', detail: trouble.cause };
    return trouble && !get(hasSpeedAtom) ? NO_FIXES : null;
  });
}
