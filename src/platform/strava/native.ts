import type { StravaPlatform } from '@/features/strava/platform';

export function nativeStravaPlatform(): StravaPlatform {
  return {} as StravaPlatform;
}
