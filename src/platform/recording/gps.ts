import type * as Location from 'expo-location';
import type * as TaskManager from 'expo-task-manager';
import { createSerialQueue } from '@/core/serial-queue';
import type { Gps, GpsMode, StampedFix } from '@/features/recording/platform';
import { toStampedFix, type FixSource } from './location-fix';

export type PhoneOs = 'ios' | 'android';

export interface GpsLibraries {
  os: PhoneOs;
  location: Pick<
    typeof Location,
    | 'startLocationUpdatesAsync'
    | 'stopLocationUpdatesAsync'
    | 'hasStartedLocationUpdatesAsync'
    | 'watchPositionAsync'
  >;
  tasks: Pick<typeof TaskManager, 'defineTask'>;
}

const TASK_NAME = 'ride-location';

// The library's enums are values, which only native.ts may import. The types hold these to them.
const HIGHEST: Location.Accuracy.Highest = 5;
const BALANCED: Location.Accuracy.Balanced = 3;
const FITNESS: Location.ActivityType.Fitness = 3;

const PRECISE: Location.LocationOptions = {
  accuracy: HIGHEST,
  timeInterval: 1000,
  // Left out, it is 25 m on Android.
  distanceInterval: 0,
  mayShowUserSettingsDialog: false,
};
const COARSE: Location.LocationOptions = { ...PRECISE, accuracy: BALANCED, timeInterval: 10_000 };

function taskOptions(mode: 'riding' | 'resting'): Location.LocationTaskOptions {
  return {
    ...(mode === 'riding' ? PRECISE : COARSE),
    activityType: FITNESS,
    // iOS would stop at a café and not start again.
    pausesUpdatesAutomatically: false,
    showsBackgroundLocationIndicator: true,
    // Deferred fixes wait in memory, where a kill loses them.
    deferredUpdatesInterval: 0,
    deferredUpdatesDistance: 0,
    foregroundService: {
      notificationTitle: mode === 'riding' ? 'Recording your ride' : 'Ride paused',
      notificationBody: 'Tap to open Bike Computer.',
      killServiceOnDestroy: false,
    },
  };
}

/** Call it as the bundle loads: the system drops a task that is not defined when its event comes. */
export function createGps({ os, location, tasks }: GpsLibraries): Gps {
  const enqueue = createSerialQueue();
  let listener: ((batch: StampedFix[]) => void) | undefined;
  let preview: Location.LocationSubscription | undefined;

  function deliverFixes(locations: Location.LocationObject[], source: FixSource) {
    const batch = locations.flatMap((reported) => toStampedFix(reported, os, source) ?? []);
    if (batch.length > 0) listener?.(batch.sort((a, b) => a.stampMs - b.stampMs));
  }

  // An error comes with no data, and updates go on after it. The recorder notices a silence.
  tasks.defineTask<{ locations?: Location.LocationObject[] } | null>(TASK_NAME, async ({ data }) =>
    deliverFixes(data?.locations ?? [], 'task'),
  );

  async function setMode(mode: GpsMode) {
    preview?.remove();
    preview = undefined;
    if (mode === 'riding' || mode === 'resting') {
      // This restarts a running task. One that was stopped could not start from the background.
      await location.startLocationUpdatesAsync(TASK_NAME, taskOptions(mode));
      return;
    }
    if (await location.hasStartedLocationUpdatesAsync(TASK_NAME)) {
      await location.stopLocationUpdatesAsync(TASK_NAME);
    }
    if (mode === 'preview') {
      preview = await location.watchPositionAsync(PRECISE, (reported) =>
        deliverFixes([reported], 'preview'),
      );
    }
  }

  return {
    setMode: (mode) => enqueue(() => setMode(mode)),
    onFixes: (next) => void (listener = next),
  };
}
