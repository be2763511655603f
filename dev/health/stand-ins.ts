import type { HealthPlatform } from '@/features/health/platform';
import type { World } from '../world';

export function createHealthStandIns(_: World) {
  const platform: HealthPlatform = {};
  return { platform };
}
