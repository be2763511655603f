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

/** The notification that recording has stopped. A dead app cannot send it, so it is set ahead. */
export interface StopAlarm {
  /** Sets it well over a minute ahead, in place of any earlier one. */
  putOff(): Promise<void>;
  ringNow(): Promise<void>;
  cancel(): Promise<void>;
}

export interface RecordingPlatform {
  permissionSources: Record<'location' | 'motion' | 'notifications', PermissionSource>;
  gps: Gps;
  stopAlarm: StopAlarm;
  /** Stays silent on a phone with no barometer. */
  watchPressure(listener: (pressureHpa: number) => void): Cancel;
  keepScreenAwake(): Cancel;
}
