import type { ProPlatform } from '@/features/pro/platform';

export function nativeProPlatform(): ProPlatform {
  return {} as ProPlatform;
}
