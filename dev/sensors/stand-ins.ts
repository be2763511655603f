import type { SensorsPlatform } from '@/features/sensors/platform';
import type { World } from '../world';

export function createSensorsStandIns(_: World) {
  const platform: SensorsPlatform = {};
  return { platform };
}
