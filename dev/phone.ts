import type { Platform } from '@/root/services';
import { createBasicStandIns, type Host } from './basics/stand-ins';
import { createExportStandIns } from './export/stand-ins';
import { createHealthStandIns } from './health/stand-ins';
import { createLockScreenStandIns } from './lock-screen/stand-ins';
import { createPagesStandIns } from './pages/stand-ins';
import { createProStandIns } from './pro/stand-ins';
import { createRecordingStandIns } from './recording/stand-ins';
import { createRoutesStandIns } from './routes/stand-ins';
import { createSensorsStandIns } from './sensors/stand-ins';
import { createStravaStandIns } from './strava/stand-ins';
import { createVoiceStandIns } from './voice/stand-ins';
import { createWatchStandIns } from './watch/stand-ins';
import type { World } from './world';

export type StandInPhone = ReturnType<typeof createStandInPhone>;

/** The app's real adapters over stand-in libraries, with the knobs that drive them. */
export function createStandInPhone(world: World, host: Host) {
  const recording = createRecordingStandIns(world);
  const parts = {
    basics: createBasicStandIns(world, host),
    recording,
    watch: createWatchStandIns(world, recording),
    sensors: createSensorsStandIns(world, recording.rider),
    health: createHealthStandIns(world),
    pro: createProStandIns(world),
    strava: createStravaStandIns(world),
    routes: createRoutesStandIns(world),
    exports: createExportStandIns(world),
    pages: createPagesStandIns(world),
    voice: createVoiceStandIns(world),
    lockScreen: createLockScreenStandIns(world),
  };
  const platform: Platform = {
    ...parts.basics.platform,
    ...parts.recording.platform,
    ...parts.watch.platform,
    ...parts.sensors.platform,
    ...parts.health.platform,
    ...parts.pro.platform,
    ...parts.strava.platform,
    ...parts.routes.platform,
    ...parts.exports.platform,
    ...parts.pages.platform,
    ...parts.voice.platform,
    ...parts.lockScreen.platform,
  };
  return { ...parts, world, platform };
}
