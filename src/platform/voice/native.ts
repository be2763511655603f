import { requireNativeModule } from 'expo';
import * as Speech from 'expo-speech';
import { Platform } from 'react-native';
import type { VoicePlatform } from '@/features/voice/platform';
import { systemClock } from '../basics/system-clock';
import { createSpeaker, type VoiceSession } from './speaker';

export function nativeVoicePlatform(): VoicePlatform {
  const session = Platform.OS === 'ios' ? requireNativeModule<VoiceSession>('VoiceSession') : null;
  return { speaker: createSpeaker(Speech, session, systemClock) };
}
