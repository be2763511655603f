import type { ProPlatform } from '@/features/pro/platform';
import type { World } from '../world';

export function createProStandIns(_: World) {
  const platform: ProPlatform = {};
  return { platform };
}
