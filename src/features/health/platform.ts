import type { ActivityRings } from '@/core/activity-rings';
import type { Workout, WorkoutBatch, WorkoutPart } from '@/core/workout/workout';
import type { PermissionSource } from '../permissions/permission';

export interface HealthStore {
  /** False on Android. */
  available: boolean;
  permissionSource: PermissionSource;
  allowedParts(): ReadonlySet<WorkoutPart>;
  /** Null without data or without permission, which look the same. Rejects while locked. */
  readRings(dayMs: number): Promise<ActivityRings | null>;
  /** `locked` means that the phone was locked before all was saved. */
  saveWorkout(workout: Workout, batches: AsyncIterable<WorkoutBatch>): Promise<'saved' | 'locked'>;
}

export interface HealthPlatform {
  healthStore: HealthStore;
}
