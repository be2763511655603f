import type { PermissionResponse } from 'expo';
import type * as KeepAwake from 'expo-keep-awake';
import type * as Location from 'expo-location';
import type { Barometer } from 'expo-sensors';
import type { PermissionSource, PermissionStatus } from '@/features/permissions/permission';
import type { RecordingPlatform } from '@/features/recording/platform';
import { createGps, type GpsLibraries } from './gps';
import {
  createNotificationChannel,
  createRideNotifier,
  type NotificationsLibrary,
} from './notifications';

interface PermissionCalls {
  getPermissionsAsync(): Promise<PermissionResponse>;
  requestPermissionsAsync(): Promise<PermissionResponse>;
}

export interface RecordingLibraries extends GpsLibraries {
  location: GpsLibraries['location'] &
    Pick<typeof Location, 'getForegroundPermissionsAsync' | 'requestForegroundPermissionsAsync'>;
  barometer: Pick<typeof Barometer, 'addListener' | 'setUpdateInterval'> & PermissionCalls;
  pedometer: PermissionCalls;
  notifications: NotificationsLibrary & PermissionCalls;
  keepAwake: Pick<typeof KeepAwake, 'activateKeepAwakeAsync' | 'deactivateKeepAwake'>;
}

const KEEP_AWAKE_TAG = 'ride';
const PRESSURE_INTERVAL_MS = 1000;

export function createRecordingPlatform(libraries: RecordingLibraries): RecordingPlatform {
  const { os, location, barometer, pedometer, notifications, keepAwake } = libraries;
  const notificationPermission = permissionSource(notifications);
  return {
    gps: createGps(libraries),
    rideNotifier: createRideNotifier(notifications, os),

    watchPressure(listener) {
      barometer.setUpdateInterval(PRESSURE_INTERVAL_MS);
      const subscription = barometer.addListener(({ pressure }) => {
        if (pressure > 0) listener(pressure);
      });
      return () => subscription.remove();
    },

    keepScreenAwake() {
      // Android refuses both while the app has no window, and then there is no screen to keep on.
      keepAwake.activateKeepAwakeAsync(KEEP_AWAKE_TAG).catch(() => undefined);
      return () => void keepAwake.deactivateKeepAwake(KEEP_AWAKE_TAG).catch(() => undefined);
    },

    permissionSources: {
      location: {
        check: () => location.getForegroundPermissionsAsync().then(locationStatus),
        request: () => location.requestForegroundPermissionsAsync().then(locationStatus),
      },
      // iOS puts the barometer behind Motion & Fitness, which only the pedometer's calls ask for.
      motion: permissionSource(os === 'ios' ? pedometer : barometer),
      notifications: {
        check: notificationPermission.check,
        request: () =>
          createNotificationChannel(notifications, os).then(notificationPermission.request),
      },
    },
  };
}

function permissionSource(library: PermissionCalls): PermissionSource {
  return {
    check: async () => (await library.getPermissionsAsync()).status,
    request: async () => (await library.requestPermissionsAsync()).status,
  };
}

function locationStatus({
  status,
  ios,
  android,
}: Location.LocationPermissionResponse): PermissionStatus {
  const isApproximate = ios?.accuracy === 'reduced' || android?.accuracy === 'coarse';
  return status === 'granted' && isApproximate ? 'limited' : status;
}
