import { QUANTITIES, type Quantity, type Workout, type WorkoutBatch } from '@/core/workout/workout';
import { WRITTEN_TYPES } from '@/platform/health/health-kit';
import type { WorkoutWriter } from '@/platform/health/workout-writer';
import type { World } from '../world';

/** A workout with its samples added up, as the Health app shows it. */
export interface SavedWorkout extends Workout {
  distanceM: number;
  energyKcal: number;
  heartRateSamples: number;
  routePoints: number;
}

export function createWorkoutWriter(world: World, mayWrite: (type: string) => boolean) {
  const workouts = world.remember<SavedWorkout[]>('health.workouts', []);
  const failure = world.remember<'none' | 'beforeWorkout' | 'beforeRoute'>(
    'health.failure',
    'none',
  );
  let draft: (WorkoutBatch & { workout: Workout }) | null = null;

  function requireAccess(type: string) {
    if (!mayWrite(type)) throw new Error('Not authorized');
  }

  function requireDraft() {
    if (!draft) throw new Error('No workout has begun');
    return draft;
  }

  function keep(workout: SavedWorkout) {
    const { HKSyncIdentifier, HKSyncVersion } = workout.metadata;
    const earlier = workouts
      .get()
      .find(({ metadata }) => metadata.HKSyncIdentifier === HKSyncIdentifier);
    if (earlier && earlier.metadata.HKSyncVersion >= HKSyncVersion) return;
    workouts.set([...workouts.get().filter((other) => other !== earlier), workout]);
  }

  const writer: WorkoutWriter = {
    async begin(workout) {
      await world.clock.breathe();
      requireAccess(WRITTEN_TYPES.workout);
      draft = { workout, samples: [], locations: [] };
    },
    async add(batch) {
      const { workout, samples, locations } = requireDraft();
      for (const sample of batch.samples) {
        requireAccess(sample.type);
        if (sample.startMs < workout.startMs || sample.endMs > workout.endMs)
          throw new Error('A sample lies outside the workout');
      }
      if (batch.locations.length > 0) requireAccess(WRITTEN_TYPES.route);
      samples.push(...batch.samples);
      locations.push(...batch.locations);
    },
    async finish() {
      await world.clock.breathe();
      const { workout, samples, locations } = requireDraft();
      draft = null;
      if (failure.get() === 'beforeWorkout') throw new Error('Health data is unavailable');

      const distinct = [
        ...new Map(samples.map((sample) => [sample.metadata.HKSyncIdentifier, sample])).values(),
      ];
      const valuesOf = (quantity: Quantity) =>
        distinct.filter(({ type }) => type === QUANTITIES[quantity].type).map(({ value }) => value);
      const unlocked = world.appActive.get();
      keep({
        ...workout,
        distanceM: valuesOf('distance').reduce((a, b) => a + b, 0),
        energyKcal: valuesOf('energy').reduce((a, b) => a + b, 0),
        heartRateSamples: valuesOf('heartRate').length,
        routePoints: unlocked && failure.get() === 'none' ? locations.length : 0,
      });
      if (failure.get() === 'beforeRoute') throw new Error('The route could not be saved');
      return unlocked;
    },
  };
  return { writer, workouts, failure };
}
