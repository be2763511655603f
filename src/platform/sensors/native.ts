import type { SensorsPlatform } from '@/features/sensors/platform';

export function nativeSensorsPlatform(): SensorsPlatform {
  return {} as SensorsPlatform;
}
