import type { StravaPlatform } from '@/features/strava/platform';
import type { World } from '../world';

export function createStravaStandIns(_: World) {
  const platform: StravaPlatform = {};
  return { platform };
}
