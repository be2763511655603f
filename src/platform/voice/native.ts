import type { VoicePlatform } from '@/features/voice/platform';

export function nativeVoicePlatform(): VoicePlatform {
  return {} as VoicePlatform;
}
