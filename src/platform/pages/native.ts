import * as Battery from 'expo-battery';
import type { PagesPlatform } from '@/features/pages/platform';
import { batteryPlatform } from './battery';

export function nativePagesPlatform(): PagesPlatform {
  return batteryPlatform(Battery);
}
