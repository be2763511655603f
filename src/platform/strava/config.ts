import { REDIRECT_ADDRESS, STRAVA_SITE_URL } from '@/features/strava/addresses';
import type { StravaConfig } from '@/features/strava/platform';

type BuildSettings = Partial<Omit<StravaConfig, 'redirectUri'>> & { scheme: string };

export function readStravaConfig(settings: BuildSettings): StravaConfig {
  const { scheme, clientId, relayUrl, apiUrl, siteUrl = STRAVA_SITE_URL } = settings;
  if (!clientId || !relayUrl) {
    const missing = clientId ? 'EXPO_PUBLIC_STRAVA_RELAY_URL' : 'EXPO_PUBLIC_STRAVA_CLIENT_ID';
    throw new Error(`This build cannot use Strava: it was made without ${missing}.`);
  }
  const withoutSlash = (url: string) => url.replace(/\/$/, '');
  return {
    clientId,
    redirectUri: scheme + REDIRECT_ADDRESS,
    siteUrl,
    apiUrl: withoutSlash(apiUrl || `${siteUrl}/api/v3`),
    relayUrl: withoutSlash(relayUrl),
  };
}
