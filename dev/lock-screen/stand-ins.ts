import type { LockScreenPlatform } from '@/features/lock-screen/platform';
import type { World } from '../world';

export function createLockScreenStandIns(_: World) {
  const platform: LockScreenPlatform = {};
  return { platform };
}
