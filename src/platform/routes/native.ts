import type { RoutesPlatform } from '@/features/routes/platform';

export function nativeRoutesPlatform(): RoutesPlatform {
  return {} as RoutesPlatform;
}
