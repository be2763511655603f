import type { Basics } from '../basics';

export async function createWorkoutSaver(_: Basics) {
  return {};
}
