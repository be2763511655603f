import { batteryPlatform } from '@/platform/pages/battery';
import type { World } from '../world';

export function createPagesStandIns(world: World) {
  /** From 0 to 1, or −1 when unknown, as in a simulator. */
  const batteryLevel = world.remember('batteryLevel', 0.8);
  // A phone holds the level in single precision.
  const getBatteryLevelAsync = async () => Math.fround(batteryLevel.get());
  return { platform: batteryPlatform({ getBatteryLevelAsync }), batteryLevel };
}
