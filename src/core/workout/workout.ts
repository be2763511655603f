/** A cycling workout as Apple Health takes it. Every time is in ms since 1970. */

export interface Interval {
  startMs: number;
  endMs: number;
}

/** Health replaces an object with a later one of the same identifier and a higher version. */
export interface SyncMetadata {
  HKSyncIdentifier: string;
  HKSyncVersion: number;
}

export const QUANTITIES = {
  distance: { type: 'HKQuantityTypeIdentifierDistanceCycling', unit: 'm' },
  energy: { type: 'HKQuantityTypeIdentifierActiveEnergyBurned', unit: 'kcal' },
  heartRate: { type: 'HKQuantityTypeIdentifierHeartRate', unit: 'count/min' },
} as const;

export type Quantity = keyof typeof QUANTITIES;

/** The rider allows or denies each of these on its own. */
export type WorkoutPart = Quantity | 'workout' | 'route';

export interface WorkoutSample extends Interval {
  type: (typeof QUANTITIES)[Quantity]['type'];
  unit: string;
  value: number;
  metadata: SyncMetadata;
}

/** A negative speed or vertical accuracy means that the speed or altitude is unknown. */
export interface WorkoutLocation {
  timeMs: number;
  lat: number;
  lon: number;
  altM: number;
  speedMps: number;
  hAccM: number;
  vAccM: number;
}

export interface WorkoutEvent extends Interval {
  type: 'pause' | 'resume' | 'segment';
}

export interface Workout extends Interval {
  indoor: boolean;
  ascentM: number;
  events: WorkoutEvent[];
  metadata: SyncMetadata;
  routeMetadata: SyncMetadata;
}

/** A long ride is handed over in many of these. */
export interface WorkoutBatch {
  samples: WorkoutSample[];
  locations: WorkoutLocation[];
}
