import type { Lines } from '../geo/position';
import type { RideSettings, SensorValues } from './log';
import type { SegmentTotals, Totals } from './totals';

export type UploadStatus = 'none' | 'queued' | 'uploading' | 'processing' | 'done' | 'failed';

export interface Ride {
  id: string;
  name: string;
  startedAt: string;
  endedAt: string | null;
  /** Minutes east of UTC at the start, so the ride keeps its local date after travel. */
  utcOffsetMin: number;
  state: 'recording' | 'paused' | 'finished';
  movingTimeS: number;
  elapsedTimeS: number;
  distanceM: number;
  ascentM: number;
  descentM: number;
  maxElevM: number | null;
  minElevM: number | null;
  maxSpeedMps: number;
  avgHr: number | null;
  maxHr: number | null;
  healthSaved: boolean;
  uploadStatus: UploadStatus;
  remoteActivityId: string | null;
  plannedRouteId: string | null;
}

export interface Segment extends SegmentTotals {
  id: string;
  rideId: string;
  startT: string;
  endT: string;
}

/** One unpaused sample of the accepted track. The position is null where no fix was accepted. */
export interface TrackPoint extends SensorValues {
  /** Ride time; add the ride's `startedAt` for the date. */
  tMs: number;
  lat: number | null;
  lon: number | null;
  hAccM: number | null;
  altM: number | null;
  speedMps: number | null;
  /** From the start of the ride. */
  distanceM: number;
  /** Counts the pauses before this point. No line joins points of different stretches. */
  stretch: number;
}

export interface Pause {
  startMs: number;
  endMs: number;
}

/** The means over one slice of a ride, for charts. */
export interface ProfilePoint extends SensorValues {
  timerTimeS: number;
  distanceM: number;
  altM: number | null;
  speedMps: number | null;
}

/** What the engine makes of a whole log, apart from the track. Its size is bounded. */
export interface RideResult {
  totals: Totals;
  segments: SegmentTotals[];
  pauses: Pause[];
  /** As they stood at the finish. */
  settings: RideSettings;
  hrZoneTimesS: number[];
  powerZoneTimesS: number[];
  profile: ProfilePoint[];
  /** The track, simplified for a map. */
  lines: Lines;
}

export interface FinishedRide extends RideResult {
  ride: Ride;
  segments: Segment[];
}
