import type { VoicePlatform } from '@/features/voice/platform';
import type { World } from '../world';

export function createVoiceStandIns(_: World) {
  const platform: VoicePlatform = {};
  return { platform };
}
