import type * as WebBrowser from 'expo-web-browser';
import type { StravaPlatform } from '@/features/strava/platform';

export type WebBrowserLibrary = Pick<typeof WebBrowser, 'openAuthSessionAsync'>;

export function createBrowserSignIn(
  library: WebBrowserLibrary,
): StravaPlatform['signInWithBrowser'] {
  return async (url, redirectUri) => {
    const result = await library.openAuthSessionAsync(url, redirectUri);
    return result.type === 'success' ? result.url : null;
  };
}
