import type { Position } from '../geo/position';
import type { Settings } from '../settings';

/** A GPS fix with the platform's quirks removed: what is unknown is null. */
export interface Fix extends Position {
  /** Above sea level. */
  altM: number | null;
  speedMps: number | null;
  hAccM: number;
  vAccM: number | null;
}

export interface SensorValues {
  hr: number | null;
  cadenceRpm: number | null;
  powerW: number | null;
}

interface Timed {
  /** Ride time: ms since Start, pauses included. A change of the phone's clock does not move it. */
  tMs: number;
}

/** All that was measured in about one second. With every value null it only moves time on. */
export interface Sample extends Timed, SensorValues {
  kind: 'sample';
  /** When there is one, `tMs` is the moment of the fix. */
  fix: Fix | null;
  pressureHpa: number | null;
  /** How far the wheel rolled since the last sample that had a wheel reading. */
  wheelM: number | null;
  wheelSpeedMps: number | null;
}

export interface ButtonEvent extends Timed {
  kind: 'pause' | 'resume' | 'lap' | 'finish';
}

/** The settings that change a ride's results. */
export type RideSettings = Pick<Settings, 'autoSegment' | 'hrMax' | 'weightKg' | 'thresholdPowerW'>;

export interface SettingsEvent extends Timed {
  kind: 'settings';
  settings: RideSettings;
}

/** A ride is recording from time 0. Its log opens with its settings. */
export type LogEntry = Sample | ButtonEvent | SettingsEvent;

export function emptySample(tMs: number): Sample {
  return {
    kind: 'sample',
    tMs,
    fix: null,
    pressureHpa: null,
    hr: null,
    cadenceRpm: null,
    powerW: null,
    wheelM: null,
    wheelSpeedMps: null,
  };
}
