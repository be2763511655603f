import type { Platform } from '@/root/services';
import { nativeBasicPlatform } from './basics/native';
import { nativeExportPlatform } from './export/native';
import { nativeHealthPlatform } from './health/native';
import { nativeLockScreenPlatform } from './lock-screen/native';
import { nativePagesPlatform } from './pages/native';
import { nativeProPlatform } from './pro/native';
import { nativeRecordingPlatform } from './recording/native';
import { nativeRoutesPlatform } from './routes/native';
import { nativeSensorsPlatform } from './sensors/native';
import { nativeStravaPlatform } from './strava/native';
import { nativeVoicePlatform } from './voice/native';
import { nativeWatchPlatform } from './watch/native';

export function nativePlatform(): Platform {
  return {
    ...nativeBasicPlatform(),
    ...nativeRecordingPlatform(),
    ...nativePagesPlatform(),
    ...nativeHealthPlatform(),
    ...nativeProPlatform(),
    ...nativeRoutesPlatform(),
    ...nativeExportPlatform(),
    ...nativeStravaPlatform(),
    ...nativeWatchPlatform(),
    ...nativeSensorsPlatform(),
    ...nativeVoicePlatform(),
    ...nativeLockScreenPlatform(),
  };
}
