import type { WatchPlatform } from '@/features/watch/platform';

export function nativeWatchPlatform(): WatchPlatform {
  return {} as WatchPlatform;
}
