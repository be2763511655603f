import type { RoutesPlatform } from '@/features/routes/platform';
import type { World } from '../world';

export function createRoutesStandIns(_: World) {
  const platform: RoutesPlatform = {};
  return { platform };
}
