import { atom } from 'jotai/vanilla';
import type { Cancel } from '@/core/clock';
import { messageOf } from '@/core/errors';
import type { Basics } from '../basics';
import type { PermissionStatus } from '../permissions/permission';
import type { Permissions } from '../permissions/permissions';
import { createFixAger, type AgedFix } from './fix-ages';
import type { GpsMode, RecordingPlatform } from './platform';
import type { GpsState } from './recorder';
import type { RecorderAtoms } from './recorder-atoms';

// The engine counts no fix that is less accurate.
const GOOD_ACCURACY_M = 30;
const LOST_AFTER_MS = 10_000;
const RESTART_AFTER_MS = 20_000;
const RESTART_AGAIN_AFTER_MS = 30_000;

export type GpsDeps = Pick<Basics, 'store' | 'clock' | 'appActiveAtom'> &
  Pick<RecordingPlatform, 'gps'> & { permissions: Permissions };

/** Why a ride gets no fixes. */
export type GpsTrouble = { kind: 'silent' } | { kind: 'refused'; cause: string } | null;

export const isAllowed = (status: PermissionStatus) => status === 'granted' || status === 'limited';

/** Runs the receiver no harder than the ride needs, and restarts it when it falls silent. */
export function controlGps(
  { store, clock, appActiveAtom, gps, permissions }: GpsDeps,
  { activityAtom }: RecorderAtoms,
  onFixes: (fixes: AgedFix[]) => void,
) {
  const permissionAtom = permissions.location.statusAtom;
  const gpsAtom = atom<GpsState>({ signal: 'off', position: null });
  const troubleAtom = atom<GpsTrouble>(null);
  const previewsAtom = atom<object[]>([]);
  const modeAtom = atom<GpsMode>((get) => {
    if (!isAllowed(get(permissionAtom))) return 'off';
    if (get(activityAtom) === 'recording') return 'riding';
    if (get(activityAtom) === 'paused') return 'resting';
    return get(previewsAtom).length > 0 && get(appActiveAtom) ? 'preview' : 'off';
  });
  const ageFixes = createFixAger();
  let cancelWatchdog: Cancel | undefined;

  function applyMode() {
    gps.setMode(store.get(modeAtom)).then(
      () => store.set(troubleAtom, (trouble) => (trouble?.kind === 'refused' ? null : trouble)),
      (error) => {
        // Android refuses every change from the background, and carries on as it was.
        if (store.get(appActiveAtom))
          store.set(troubleAtom, { kind: 'refused', cause: messageOf(error) });
      },
    );
  }

  function watchForSilence() {
    cancelWatchdog?.();
    const mode = store.get(modeAtom);
    if (mode === 'off' || mode === 'resting') return;
    cancelWatchdog = clock.after(LOST_AFTER_MS, () => {
      store.set(gpsAtom, (state) => (state.position ? { ...state, signal: 'lost' } : state));
      if (mode === 'riding') cancelWatchdog = clock.after(RESTART_AFTER_MS, restart);
    });
  }

  function restart() {
    applyMode();
    cancelWatchdog = clock.after(RESTART_AGAIN_AFTER_MS, () => {
      store.set(troubleAtom, (trouble) => trouble ?? { kind: 'silent' });
      restart();
    });
  }

  function enterMode() {
    const { signal } = store.get(gpsAtom);
    if (store.get(modeAtom) === 'off') store.set(gpsAtom, { signal: 'off', position: null });
    else if (signal === 'off') store.set(gpsAtom, { signal: 'searching', position: null });
    store.set(troubleAtom, null);
    applyMode();
    watchForSilence();
  }

  gps.onFixes((batch) => {
    const mode = store.get(modeAtom);
    if (mode === 'off') return;
    const fixes = ageFixes(batch, clock.nowMs());
    onFixes(fixes);

    const { ageMs, fix } = fixes.at(-1)!;
    if (ageMs > LOST_AFTER_MS) return;
    // A coarse fix was asked for, so it tells nothing of the signal, and would move the map's dot.
    if (mode === 'resting' && store.get(gpsAtom).position) return;
    const signal = fix.hAccM <= GOOD_ACCURACY_M || mode === 'resting' ? 'good' : 'weak';
    store.set(gpsAtom, { signal, position: { lat: fix.lat, lon: fix.lon } });
    store.set(troubleAtom, null);
    watchForSilence();
  });

  // This also ends updates that the system kept up from before a kill.
  enterMode();
  store.sub(modeAtom, enterMode);
  store.sub(appActiveAtom, () => {
    if (store.get(appActiveAtom) && store.get(activityAtom) !== 'ended') applyMode();
  });

  return {
    gpsAtom,
    troubleAtom,
    preview(): Cancel {
      const token = {};
      store.set(previewsAtom, (tokens) => [...tokens, token]);
      return () => store.set(previewsAtom, (tokens) => tokens.filter((other) => other !== token));
    },
  };
}
