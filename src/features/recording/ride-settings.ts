import type { Atom } from 'jotai/vanilla';
import type { Cancel } from '@/core/clock';
import type { RideSettings } from '@/core/ride/log';
import { updateRecording } from '@/storage/rides/recordings';
import type { Basics } from '../basics';
import type { RunningRide } from './running-ride';

export interface RideSettingsDeps extends Pick<Basics, 'store' | 'settings'> {
  pro: { unlockedAtom(feature: 'autoSegments'): Atom<boolean> };
}

export function currentRideSettings(
  { store, settings, pro }: RideSettingsDeps,
  isUnlocked = store.get(pro.unlockedAtom('autoSegments')),
): RideSettings {
  const { autoSegment, hrMax, weightKg, thresholdPowerW } = store.get(settings.atom);
  return {
    autoSegment: isUnlocked ? autoSegment : { mode: 'off', value: 0 },
    hrMax,
    weightKg,
    thresholdPowerW,
  };
}

/** Logs the settings now and at each change. A ride that has had Pro keeps it to its end. */
export function logSettingsChanges(
  deps: RideSettingsDeps,
  ride: RunningRide,
  isUnlocked: boolean,
): Cancel {
  const { store, settings, pro } = deps;
  const unlockedAtom = pro.unlockedAtom('autoSegments');
  let loggedJson = '';

  function log() {
    if (!isUnlocked && store.get(unlockedAtom)) {
      isUnlocked = true;
      ride.journal.change((db) => updateRecording(db, ride.rideId, { autoSegmentsUnlocked: true }));
    }
    const current = currentRideSettings(deps, isUnlocked);
    if (JSON.stringify(current) === loggedJson) return;
    loggedJson = JSON.stringify(current);
    void ride.logSettings(current);
  }

  log();
  const cancels = [store.sub(settings.atom, log), store.sub(unlockedAtom, log)];
  return () => cancels.forEach((cancel) => cancel());
}
