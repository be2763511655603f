import type { LockScreenPlatform } from '@/features/lock-screen/platform';

export function nativeLockScreenPlatform(): LockScreenPlatform {
  return {} as LockScreenPlatform;
}
