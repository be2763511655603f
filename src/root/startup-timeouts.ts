import { rejectOnTimeout } from '@/core/with-timeout';
import type { BasicPlatform } from '@/features/basics';
import type { HealthPlatform } from '@/features/health/platform';
import type { PermissionSource } from '@/features/permissions/permission';
import type { RecordingPlatform } from '@/features/recording/platform';
import type { StravaPlatform } from '@/features/strava/platform';
import type { WatchPlatform } from '@/features/watch/platform';

const STARTUP_TIMEOUT_MS = 3000;

type AwaitedAdapters = Pick<RecordingPlatform, 'permissionSources'> &
  Pick<StravaPlatform, 'stravaVault'> &
  HealthPlatform &
  WatchPlatform;

/**
 * Adds a timeout to each call that start-up awaits and recording does not need.
 * Permissions and the vault are read again when the app next becomes active, and the watch's
 * listeners still receive a late result.
 */
export function addStartupTimeouts(platform: BasicPlatform & AwaitedAdapters): AwaitedAdapters {
  const { clock, reportError, permissionSources, healthStore, stravaVault, watchLink } = platform;

  function addTimeout<Result>(name: string, call: Promise<Result>): Promise<Result> {
    return rejectOnTimeout(clock, STARTUP_TIMEOUT_MS, name, call);
  }

  function addCheckTimeout(source: PermissionSource): PermissionSource {
    return { ...source, check: () => addTimeout('PermissionSource.check', source.check()) };
  }

  return {
    permissionSources: {
      location: permissionSources.location,
      motion: addCheckTimeout(permissionSources.motion),
      notifications: addCheckTimeout(permissionSources.notifications),
    },
    healthStore: {
      ...healthStore,
      permissionSource: addCheckTimeout(healthStore.permissionSource),
    },
    stravaVault: { ...stravaVault, read: () => addTimeout('Vault.read', stravaVault.read()) },
    watchLink: watchLink && {
      ...watchLink,
      trackPaired: (listener) =>
        addTimeout('WatchLink.trackPaired', watchLink.trackPaired(listener)).catch(reportError),
      trackReachable: (listener) =>
        addTimeout('WatchLink.trackReachable', watchLink.trackReachable(listener)).catch(
          reportError,
        ),
    },
  };
}
