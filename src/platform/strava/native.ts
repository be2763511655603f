import { resolveScheme } from 'expo-linking';
import * as ExpoNetwork from 'expo-network';
import * as SecureStore from 'expo-secure-store';
import * as WebBrowser from 'expo-web-browser';
import type { StravaPlatform } from '@/features/strava/platform';
import { createBrowserSignIn } from './browser-sign-in';
import { readStravaConfig } from './config';
import { createNetwork } from './network';
import { createVault } from './vault';

export function nativeStravaPlatform(): StravaPlatform {
  return {
    stravaConfig: () =>
      readStravaConfig({
        scheme: resolveScheme({}),
        clientId: process.env.EXPO_PUBLIC_STRAVA_CLIENT_ID,
        relayUrl: process.env.EXPO_PUBLIC_STRAVA_RELAY_URL,
        apiUrl: process.env.EXPO_PUBLIC_STRAVA_API_URL,
      }),
    stravaVault: createVault(SecureStore),
    network: createNetwork(ExpoNetwork, fetch),
    signInWithBrowser: createBrowserSignIn(WebBrowser),
  };
}
