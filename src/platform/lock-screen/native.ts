import { createURL } from 'expo-linking';
import { createLiveActivity } from 'expo-widgets';
import { Platform } from 'react-native';
import type { LockScreenPlatform } from '@/features/lock-screen/platform';
import { createRideActivity } from './live-activity';
import { renderRideLayout } from './ride-layout';

export function nativeLockScreenPlatform(): LockScreenPlatform {
  if (Platform.OS !== 'ios') return { liveActivity: null };
  const factory = createLiveActivity('Ride', renderRideLayout);
  return { liveActivity: createRideActivity(factory, createURL('/')) };
}
