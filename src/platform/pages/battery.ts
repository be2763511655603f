import type * as Battery from 'expo-battery';
import type { PagesPlatform } from '@/features/pages/platform';

export function batteryPlatform(
  battery: Pick<typeof Battery, 'getBatteryLevelAsync'>,
): PagesPlatform {
  return {
    async readBatteryPercent() {
      const level = await battery.getBatteryLevelAsync();
      return level < 0 ? null : Math.round(level * 100);
    },
  };
}
