import type { RecordingPlatform } from '@/features/recording/platform';

export function nativeRecordingPlatform(): RecordingPlatform {
  return {} as RecordingPlatform;
}
