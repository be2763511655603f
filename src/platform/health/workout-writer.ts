import type { Workout, WorkoutBatch } from '@/core/workout/workout';

/** The Swift module in `modules/workout-writer`. It holds one unfinished workout at a time. */
export interface WorkoutWriter {
  /** Discards any workout that was left unfinished. */
  begin(workout: Workout): Promise<void>;
  add(batch: WorkoutBatch): Promise<void>;
  /** False if a locked phone gave back no workout to attach the route to. */
  finish(): Promise<boolean>;
}
