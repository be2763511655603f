import type { Basics } from '../basics';
import type { PagesPlatform } from './platform';

export async function createPagesService(_: Basics & PagesPlatform) {
  return {};
}
