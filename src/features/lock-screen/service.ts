import type { Basics } from '../basics';
import type { LockScreenPlatform } from './platform';

export async function createLockScreenService(_: Basics & LockScreenPlatform) {
  return {};
}
