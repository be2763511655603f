import type { WatchPlatform } from '@/features/watch/platform';
import type { World } from '../world';

export function createWatchStandIns(_: World) {
  const platform: WatchPlatform = {};
  return { platform };
}
