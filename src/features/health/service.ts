import { atom, type Atom } from 'jotai/vanilla';
import type { ActivityRings } from '@/core/activity-rings';
import type { Basics } from '../basics';
import { trackPermission, type Permission } from '../permissions/permission';
import type { Recorder } from '../recording/recorder';
import type { HealthPlatform } from './platform';

// The exercise ring counts whole minutes.
const RINGS_INTERVAL_MS = 60_000;

export interface Health {
  available: boolean;
  permission: Permission;
  ringsAtom: Atom<ActivityRings | null>;
}

export async function createHealthService(
  deps: Basics & HealthPlatform & { recorder: Recorder },
): Promise<Health> {
  const { store, clock, healthStore, appActiveAtom, recorder } = deps;
  const permission = await trackPermission(deps, healthStore.permissionSource);
  const ringsAtom = atom<ActivityRings | null>(null);
  let refreshedAtMs = 0;

  function refreshRings() {
    refreshedAtMs = clock.steadyMs();
    healthStore.readRings(clock.nowMs()).then(
      (rings) => store.set(ringsAtom, rings),
      // Health cannot be read while the phone is locked, so the last rings stay.
      () => undefined,
    );
  }

  refreshRings();
  store.sub(permission.statusAtom, refreshRings);
  store.sub(appActiveAtom, refreshRings);
  store.sub(recorder.liveAtom, () => {
    if (clock.steadyMs() - refreshedAtMs >= RINGS_INTERVAL_MS) refreshRings();
  });

  return { available: healthStore.available, permission, ringsAtom };
}
