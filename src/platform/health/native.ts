import type { HealthPlatform } from '@/features/health/platform';

export function nativeHealthPlatform(): HealthPlatform {
  return {} as HealthPlatform;
}
