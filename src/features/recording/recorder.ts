import type { Atom } from 'jotai/vanilla';
import type { Emitter } from 'mitt';
import type { Cancel } from '@/core/clock';
import type { Lines, Position } from '@/core/geo/position';
import type { LogEntry, RideSettings } from '@/core/ride/log';
import type { Ride } from '@/core/ride/ride';
import type { LiveRide, SegmentTotals } from '@/core/ride/totals';
import type { Queries } from '@/storage/database';

export type RecorderState = 'idle' | 'recording' | 'paused' | 'finishing';

export type RideIdentity = Pick<Ride, 'id' | 'startedAt' | 'utcOffsetMin'>;

export interface GpsState {
  signal: 'off' | 'searching' | 'weak' | 'good' | 'lost';
  /** The latest fix, before Start too. */
  position: Position | null;
}

export interface Warning {
  title: string;
  detail: string;
}

/** The track so far. A piece in `done` never changes; `tail` is the short, growing end. */
export interface Trace {
  done: Lines;
  tail: readonly Position[];
}

/** What a sensor measured just now. */
export interface SensorReading {
  hr?: number;
  cadenceRpm?: number;
  powerW?: number;
  /** Rolled since the sensor's last reading. */
  wheelM?: number;
  wheelSpeedMps?: number;
}

export interface TimedHeartRate {
  /** Ride time. */
  tMs: number;
  hr: number;
}

/** Lives outside React. A command that does not fit the state does nothing. */
export interface Recorder {
  stateAtom: Atom<RecorderState>;
  /** Keeps its value while the rider is asked whether to finish. */
  isPausedAtom: Atom<boolean>;
  /** True after `askToFinish`. A direct `finish` is in the `finishing` state without it. */
  isAskingToFinishAtom: Atom<boolean>;
  rideAtom: Atom<RideIdentity | null>;
  plannedRouteIdAtom: Atom<string | null>;
  /** Changes about once a second. Null while idle, and until a recovered ride is replayed. */
  liveAtom: Atom<LiveRide | null>;
  gpsAtom: Atom<GpsState>;
  /** What the rider must know about the recording: recovered, disk full, fixes staying away. */
  warningAtom: Atom<Warning | null>;
  traceAtom: Atom<Trace>;
  /** `split` carries the finished segment. A replay emits nothing. */
  events: Emitter<{ split: SegmentTotals }>;

  /** The watch passes its `rideId` and the `elapsedMs` since Start was pressed. Fails without location. */
  start(rideId?: string, elapsedMs?: number): Promise<void>;
  pause(): Promise<void>;
  resume(): Promise<void>;
  lap(): Promise<void>;
  /** Enters `finishing`, which ends in `finish`, `discard` or `cancelFinish`. The ride runs on. */
  askToFinish(): Promise<void>;
  cancelFinish(): Promise<void>;
  /** Resolves once the ride is in the library. If it cannot be stored, the ride runs on. */
  finish(): Promise<void>;
  discard(): Promise<void>;
  setPlannedRoute(routeId: string | null): Promise<void>;

  /** Keeps GPS on without a ride, to show its state before Start. */
  previewGps(): Cancel;
  /** The ride time of this moment, or null while idle. */
  rideTimeMs(): number | null;
  /** Heart rate from `bluetooth` wins over the watch's. */
  addReading(source: 'bluetooth' | 'watch', reading: SensorReading): void;
  /** Resolves once the ordinary commit has stored every reading so far. It forces none. */
  stored(): Promise<void>;
  /** What a ride started now would log: without Pro, no automatic segments. */
  rideSettings(): RideSettings;
  /**
   * Fills samples that have no heart rate, in a running or finished ride. Resolves once stored,
   * which while recording is with the next ordinary commit.
   */
  addLateHeartRate(rideId: string, readings: TimedHeartRate[]): Promise<void>;
  /** Stores a log recorded elsewhere, merged with any that has its id. Safe to repeat. */
  importLog(ride: RideIdentity, entries: LogEntry[]): Promise<void>;
  /** Runs `work` in the transaction that stores a new finished ride, so no kill falls between. */
  withEachFinishedRide(work: (db: Queries, rideId: string) => Promise<void>): void;
  /** Runs `work` in the transaction that recomputes a finished ride from late data. */
  addRevisionHook(work: (db: Queries, rideId: string) => Promise<void>): void;
  /** Completes any finish that a kill cut short. Called once, after every `withEachFinishedRide`. */
  saveEndedRides(): void;
}
