import type { RecordingPlatform } from '@/features/recording/platform';
import type { World } from '../world';

export function createRecordingStandIns(_: World) {
  const granted = async () => 'granted' as const;
  const source = { check: granted, request: granted };
  const platform: RecordingPlatform = {
    permissionSources: { location: source, motion: source, notifications: source },
  };
  return { platform };
}
