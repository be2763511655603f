import type { Cancel } from '@/core/clock';
import type { Fix } from '@/core/ride/log';
import type { PermissionSource } from '../permissions/permission';

/** `preview` runs only on screen. `resting` is coarse, and keeps the app alive in a pause. */
export type GpsMode = 'off' | 'preview' | 'riding' | 'resting';

export interface StampedFix {
  /** By the receiver's clock, which need not agree with the phone's. */
  stampMs: number;
  fix: Fix;
}

export interface Gps {
  /** Asking for the same mode again restarts the updates. */
  setMode(mode: GpsMode): Promise<void>;
  /** A batch is in time order and not empty. Batches can repeat, or come out of order. */
  onFixes(listener: (batch: StampedFix[]) => void): void;
}

export interface RideNotifier {
  /**
   * Schedules "Recording stopped" more than a minute ahead, replacing the previous request.
   * A killed process cannot send it, so it is always pending while recording.
   */
  scheduleStopped(): Promise<void>;
  showStopped(): Promise<void>;
  cancelStopped(): Promise<void>;
  showStorageFailure(): Promise<void>;
  cancelStorageFailure(): Promise<void>;
}

export interface RecordingPlatform {
  permissionSources: Record<'location' | 'motion' | 'notifications', PermissionSource>;
  gps: Gps;
  rideNotifier: RideNotifier;
  /** Stays silent on a phone with no barometer. */
  watchPressure(listener: (pressureHpa: number) => void): Cancel;
  keepScreenAwake(): Cancel;
}
