import type { Basics } from '../basics';
import type { StravaPlatform } from './platform';

export async function createStravaService(_: Basics & StravaPlatform) {
  return {};
}
