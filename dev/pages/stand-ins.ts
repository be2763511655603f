import type { PagesPlatform } from '@/features/pages/platform';
import type { World } from '../world';

export function createPagesStandIns(_: World) {
  const platform: PagesPlatform = {};
  return { platform };
}
