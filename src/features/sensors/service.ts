import type { Basics } from '../basics';
import type { SensorsPlatform } from './platform';

export async function createSensorsService(_: Basics & SensorsPlatform) {
  return {};
}
