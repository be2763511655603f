import type * as HealthKit from '@kingstinct/react-native-healthkit';
import type { ActivityRings, Ring } from '@/core/activity-rings';
import { QUANTITIES, type WorkoutPart } from '@/core/workout/workout';
import type { HealthStore } from '@/features/health/platform';
import type { PermissionStatus } from '@/features/permissions/permission';
import type { WorkoutWriter } from './workout-writer';

export type HealthKitLibrary = Pick<
  typeof HealthKit,
  | 'isHealthDataAvailable'
  | 'authorizationStatusFor'
  | 'requestAuthorization'
  | 'queryActivitySummary'
>;

// The library's enums, whose values cannot be imported without its native half.
export const AUTHORIZATION = { notDetermined: 0, denied: 1, authorized: 2 } as const;
const MOVE_BY_TIME: HealthKit.ActivityMoveMode = 2;

export const WRITTEN_TYPES = {
  workout: 'HKWorkoutTypeIdentifier',
  route: 'HKWorkoutRouteTypeIdentifier',
  distance: QUANTITIES.distance.type,
  energy: QUANTITIES.energy.type,
  heartRate: QUANTITIES.heartRate.type,
} as const satisfies Record<WorkoutPart, string>;

const PARTS = Object.keys(WRITTEN_TYPES) as WorkoutPart[];

export function healthKitStore(
  library: HealthKitLibrary,
  loadWriter: () => WorkoutWriter,
): HealthStore {
  const available = library.isHealthDataAvailable();
  const statusOf = (part: WorkoutPart) => library.authorizationStatusFor(WRITTEN_TYPES[part]);
  const allowedParts = () =>
    new Set(PARTS.filter((part) => statusOf(part) === AUTHORIZATION.authorized));

  async function check(): Promise<PermissionStatus> {
    if (!available || statusOf('workout') === AUTHORIZATION.notDetermined) return 'undetermined';
    const allowed = allowedParts();
    if (!allowed.has('workout')) return 'denied';
    return allowed.size === PARTS.length ? 'granted' : 'limited';
  }

  async function request() {
    await library.requestAuthorization({
      toShare: Object.values(WRITTEN_TYPES),
      toRead: ['HKActivitySummaryTypeIdentifier', QUANTITIES.heartRate.type],
    });
    return check();
  }

  return {
    available,
    permissionSource: { check, request },
    allowedParts,
    async readRings(dayMs) {
      // A query before the first request for permission crashes the app.
      if ((await check()) === 'undetermined') return null;
      const [summary] = await library.queryActivitySummary({
        date: { startDate: new Date(dayMs) },
      });
      return summary ? ringsOf(summary) : null;
    },
    async saveWorkout(workout, batches) {
      const writer = loadWriter();
      await writer.begin(workout);
      for await (const batch of batches) await writer.add(batch);
      return (await writer.finish()) ? 'saved' : 'locked';
    },
  };
}

function ringsOf(summary: HealthKit.ActivitySummary): ActivityRings {
  return {
    moveKcal:
      summary.activityMoveMode === MOVE_BY_TIME
        ? ring(summary.appleMoveTime, summary.appleMoveTimeGoal)
        : ring(summary.activeEnergyBurned, summary.activeEnergyBurnedGoal),
    exerciseMin: ring(summary.appleExerciseTime, summary.appleExerciseTimeGoal),
    standHours: ring(summary.appleStandHours, summary.appleStandHoursGoal),
  };
}

function ring(value?: HealthKit.Quantity, goal?: HealthKit.Quantity): Ring {
  return { value: value?.quantity ?? 0, goal: goal?.quantity ?? 0 };
}
