import { atom } from 'jotai/vanilla';
import type { Cancel } from '@/core/clock';
import { messageOf } from '@/core/errors';
import type { Basics } from '../basics';
import type { PermissionStatus } from '../permissions/permission';
import type { Permissions } from '../permissions/permissions';
import { createFixAgeEstimator, type AgedFix } from './fix-ages';
import type { GpsMode, RecordingPlatform } from './platform';
import type { GpsState } from './recorder';
import type { RecorderAtoms } from './recorder-atoms';

// The engine counts no fix that is less accurate.
const GOOD_ACCURACY_M = 30;
const LOST_AFTER_MS = 10_000;
// It doubles with each restart, so that a receiver starting cold gets time to find the sky.
const RESTART_AFTER_MS = 30_000;
const WARN_AFTER_MS = 60_000;

export type GpsDeps = Pick<Basics, 'store' | 'clock' | 'appActiveAtom'> &
  Pick<RecordingPlatform, 'gps'> & { permissions: Permissions };

/** Why a ride gets no fixes. */
export type GpsTrouble = { kind: 'silent' } | { kind: 'refused'; cause: string } | null;

export const isAllowed = (status: PermissionStatus) => status === 'granted' || status === 'limited';

/** Runs the receiver no harder than the ride needs, and restarts it when it falls silent. */
export function controlGps(
  { store, clock, appActiveAtom, gps, permissions }: GpsDeps,
  { activityAtom, viewAtom }: RecorderAtoms,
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
  const estimateFixAges = createFixAgeEstimator(clock);
  let silence = { sinceMs: 0, restartAfterMs: RESTART_AFTER_MS };
  let cancelPreviewCheck: Cancel | undefined;
  let wasRefused = false;

  async function applyMode() {
    try {
      await gps.setMode(store.get(modeAtom));
      wasRefused = false;
    } catch (error) {
      wasRefused = true;
      // Android refuses every change from the background, and carries on as it was.
      if (store.get(appActiveAtom))
        store.set(troubleAtom, { kind: 'refused', cause: messageOf(error) });
    }
  }

  function restart() {
    // Only on screen is it certain that updates which were stopped can start again.
    if (store.get(appActiveAtom)) gps.setMode('off').catch(() => undefined);
    void applyMode();
  }

  function endSilence() {
    silence = { sinceMs: clock.steadyMs(), restartAfterMs: RESTART_AFTER_MS };
    store.set(troubleAtom, null);
    cancelPreviewCheck?.();
    // In a ride each sample prompts the check, so it needs no timer.
    if (store.get(modeAtom) === 'preview')
      cancelPreviewCheck = clock.after(LOST_AFTER_MS, showLost);
  }

  function showLost() {
    const { signal, position } = store.get(gpsAtom);
    if (position && signal !== 'lost') store.set(gpsAtom, { signal: 'lost', position });
  }

  function checkSilence() {
    if (store.get(modeAtom) !== 'riding') return;
    const silentMs = clock.steadyMs() - silence.sinceMs;
    if (silentMs >= LOST_AFTER_MS) showLost();
    if (silentMs >= WARN_AFTER_MS)
      store.set(troubleAtom, (trouble) => trouble ?? { kind: 'silent' });
    if (silentMs >= silence.restartAfterMs) {
      silence.restartAfterMs = 2 * silentMs;
      restart();
    }
  }

  function enterMode() {
    const { signal } = store.get(gpsAtom);
    if (store.get(modeAtom) === 'off') store.set(gpsAtom, { signal: 'off', position: null });
    else if (signal === 'off') store.set(gpsAtom, { signal: 'searching', position: null });
    endSilence();
    void applyMode();
  }

  function showFix({ ageMs, fix }: AgedFix) {
    const isResting = store.get(modeAtom) === 'resting';
    // A coarse fix was asked for, so it tells nothing of the signal, and would move the map's dot.
    if (ageMs > LOST_AFTER_MS || (isResting && store.get(gpsAtom).position)) return;
    const signal = fix.hAccM <= GOOD_ACCURACY_M || isResting ? 'good' : 'weak';
    store.set(gpsAtom, { signal, position: { lat: fix.lat, lon: fix.lon } });
    endSilence();
  }

  gps.onFixes((batch) => {
    const fixes = estimateFixAges(batch);
    if (fixes.length === 0 || store.get(modeAtom) === 'off') return;
    showFix(fixes.at(-1)!);
    onFixes(fixes);
  });

  // This also ends updates that the system kept up from before a kill.
  enterMode();
  store.sub(modeAtom, enterMode);
  store.sub(viewAtom, checkSilence);
  store.sub(appActiveAtom, () => {
    if (store.get(appActiveAtom) && (wasRefused || store.get(troubleAtom))) void applyMode();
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
