import type { ActivitySummary } from '@kingstinct/react-native-healthkit';
import type { WorkoutPart } from '@/core/workout/workout';
import type { HealthPlatform } from '@/features/health/platform';
import {
  AUTHORIZATION,
  healthKitStore,
  WRITTEN_TYPES,
  type HealthKitLibrary,
} from '@/platform/health/health-kit';
import type { World } from '../world';
import { createWorkoutWriter } from './workout-writer';

const ALLOWED_PARTS = {
  all: ['workout', 'route', 'distance', 'energy', 'heartRate'],
  workoutsAndDistance: ['workout', 'distance'],
  none: [],
} satisfies Record<string, WorkoutPart[]>;

const READABLE_AFTER_LOCK_MS = 600_000;

export function createHealthStandIns(world: World) {
  const { clock } = world;
  const available = world.remember('health.available', true);
  const asked = world.remember('health.asked', false);
  const access = world.remember<keyof typeof ALLOWED_PARTS>('health.access', 'all');
  const mayWrite = (type: string) =>
    asked.get() && ALLOWED_PARTS[access.get()].some((part) => WRITTEN_TYPES[part] === type);

  const launchedAtMs = clock.nowMs();
  let lockedAtMs = launchedAtMs;
  world.appActive.subscribe(() => (lockedAtMs = clock.nowMs()));

  const library: HealthKitLibrary = {
    isHealthDataAvailable: available.get,
    authorizationStatusFor(type) {
      if (!asked.get()) return AUTHORIZATION.notDetermined;
      return mayWrite(type) ? AUTHORIZATION.authorized : AUTHORIZATION.denied;
    },
    async requestAuthorization() {
      asked.set(true);
      // HealthKit reports that it asked, not what the rider said.
      return true;
    },
    async queryActivitySummary() {
      if (!asked.get()) {
        // The real one crashes the app, which no `catch` can stop.
        void Promise.reject(new Error('HealthKit was queried before asking for permission.'));
      }
      if (!world.appActive.get() && clock.nowMs() - lockedAtMs > READABLE_AFTER_LOCK_MS) {
        throw new Error('Protected health data is inaccessible');
      }
      return access.get() === 'all'
        ? [summaryAfter(Math.floor((clock.nowMs() - launchedAtMs) / 60_000))]
        : [];
    },
  };

  const { writer, ...written } = createWorkoutWriter(world, mayWrite);
  const platform: HealthPlatform = { healthStore: healthKitStore(library, () => writer) };
  return { platform, access, ...written };
}

function summaryAfter(activeMin: number): ActivitySummary {
  return {
    dateComponents: {},
    activityMoveMode: 1,
    activeEnergyBurned: { quantity: 210 + 8 * activeMin, unit: 'kcal' },
    activeEnergyBurnedGoal: { quantity: 600, unit: 'kcal' },
    appleExerciseTime: { quantity: 6 + activeMin, unit: 'min' },
    appleExerciseTimeGoal: { quantity: 30, unit: 'min' },
    appleStandHours: { quantity: 7, unit: 'count' },
    appleStandHoursGoal: { quantity: 12, unit: 'count' },
  };
}
