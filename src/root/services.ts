import { atom, createStore, type Store } from 'jotai/vanilla';
import { isolateErrors } from '@/core/isolate-errors';
import type { BasicPlatform, Basics } from '@/features/basics';
import type { ExportPlatform } from '@/features/export/platform';
import { createExportService } from '@/features/export/service';
import { createGuidanceService } from '@/features/guidance/service';
import type { HealthPlatform } from '@/features/health/platform';
import { createHealthService } from '@/features/health/service';
import { createWorkoutSaver } from '@/features/health/workout-saver';
import type { LockScreenPlatform } from '@/features/lock-screen/platform';
import { createLockScreenService } from '@/features/lock-screen/service';
import { createNotices } from '@/features/notices/notices';
import type { PagesPlatform } from '@/features/pages/platform';
import { createPagesService } from '@/features/pages/service';
import { trackPermissions } from '@/features/permissions/permissions';
import type { ProPlatform } from '@/features/pro/platform';
import { createProService } from '@/features/pro/service';
import type { RecordingPlatform } from '@/features/recording/platform';
import { createRecorder } from '@/features/recording/service';
import { createRideLibrary } from '@/features/rides/ride-library';
import type { RoutesPlatform } from '@/features/routes/platform';
import { createRoutesService } from '@/features/routes/service';
import { announceSplits } from '@/features/segments/service';
import type { SensorsPlatform } from '@/features/sensors/platform';
import { createSensorsService } from '@/features/sensors/service';
import { openSettings } from '@/features/settings/settings-store';
import type { StravaPlatform } from '@/features/strava/platform';
import { createStravaService } from '@/features/strava/service';
import type { VoicePlatform } from '@/features/voice/platform';
import { createVoiceService } from '@/features/voice/service';
import type { WatchPlatform } from '@/features/watch/platform';
import { createWatchService } from '@/features/watch/service';
import { openDatabase } from '@/storage/database';
import { addStartupTimeouts } from './startup-timeouts';

/** All that the app needs from a phone. An entry point supplies it. */
export type Platform = BasicPlatform &
  RecordingPlatform &
  PagesPlatform &
  HealthPlatform &
  ProPlatform &
  RoutesPlatform &
  ExportPlatform &
  StravaPlatform &
  WatchPlatform &
  SensorsPlatform &
  VoicePlatform &
  LockScreenPlatform;

export type Services = Awaited<ReturnType<typeof startServices>>;

/**
 * Starts the whole app but for its screens, as a background launch needs it.
 * Each step is handed all that came before, and its own type names the parts that it uses.
 */
export async function startServices(platform: Platform) {
  const basics = { ...platform, ...addStartupTimeouts(platform), ...(await openBasics(platform)) };
  const stored = {
    ...basics,
    rides: createRideLibrary(basics),
    permissions: await trackPermissions(basics),
    pro: await createProService(basics),
  };
  const recording = {
    ...stored,
    recorder: await createRecorder(stored),
    routes: await createRoutesService(stored),
    exports: await createExportService(stored),
  };
  const sources = {
    ...recording,
    sensors: await createSensorsService(recording),
    guidance: await createGuidanceService(recording),
    health: await createHealthService(recording),
  };
  const displays = { ...sources, pages: await createPagesService(sources) };
  const linked = { ...displays, watch: await createWatchService(displays) };
  const services = {
    ...linked,
    workouts: createWorkoutSaver(linked),
    strava: await createStravaService(linked),
    voice: await createVoiceService(linked),
    lockScreen: await createLockScreenService(linked),
  };

  announceSplits(services);
  services.recorder.saveEndedRides();
  services.watch.startSync();
  return services;
}

async function openBasics(platform: BasicPlatform): Promise<Omit<Basics, keyof BasicPlatform>> {
  const store = createAppStore(platform);
  const appActiveAtom = atom(false);
  platform.watchAppActive((active) => store.set(appActiveAtom, active));

  const openAppDatabase = async () => openDatabase(await platform.connectDatabase());
  const database = await openAppDatabase().catch(async (error: unknown) => {
    if (store.get(appActiveAtom)) throw error;
    // A background launch can precede the first unlock, and the rider later opens the same process.
    await new Promise<void>((resolve) => store.sub(appActiveAtom, resolve));
    return openAppDatabase();
  });
  return {
    store,
    database,
    appActiveAtom,
    notices: createNotices(store, appActiveAtom),
    settings: await openSettings(store, database, platform.locale.units),
  };
}

/** jotai rethrows a listener's exception from `set`, where it would abort the recorder's work. */
function createAppStore({ reportError }: BasicPlatform): Store {
  const store = createStore();
  const subscribe = store.sub;
  store.sub = (watchedAtom, listener) =>
    subscribe(watchedAtom, () => isolateErrors(listener, reportError));
  return store;
}
