import type { Basics } from '../basics';
import type { VoicePlatform } from './platform';

export async function createVoiceService(_: Basics & VoicePlatform) {
  return {};
}
