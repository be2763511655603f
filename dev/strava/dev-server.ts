import type { DevServer } from '../dev-server';
import { listen } from './server/listen';
import { createStravaServer } from './server/strava-server';

export async function startStravaForDev(port: number): Promise<DevServer> {
  const { url, stop } = await listen(createStravaServer().fetch, port);
  return { env: { EXPO_PUBLIC_DEV_STRAVA_URL: url }, stop };
}
