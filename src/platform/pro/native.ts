import Constants from 'expo-constants';
import * as ExpoIap from 'expo-iap';
import type { ProPlatform } from '@/features/pro/platform';
import { systemClock } from '../basics/system-clock';
import { createBilling } from './billing';
import { createReceiptVerifier } from './verify-receipt';

export function nativeProPlatform(): ProPlatform {
  const serverUrl = process.env.EXPO_PUBLIC_SUBSCRIPTIONS_URL;
  return {
    billing: createBilling(ExpoIap, Constants.expoConfig?.android?.package),
    verifyReceipt: createReceiptVerifier(serverUrl, fetch, systemClock),
    // The origin of modules/continuous-clock is the boot, so it is the same for every launch.
    getUptimeMs: systemClock.steadyMs,
    legalUrls: {
      terms: process.env.EXPO_PUBLIC_TERMS_URL,
      privacy: process.env.EXPO_PUBLIC_PRIVACY_URL,
    },
  };
}
