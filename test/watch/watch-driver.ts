import type { RideDisplay } from '@dev/watch/watch-display';
import type { SensorMode } from '@dev/watch/watch-model';
import type { DataSlot } from '@/core/fields/data-page';
import type { Units } from '@/core/units';
import type { Action, JournalRecord, Setup } from '@/core/watch/protocol';

/** Each event's parameters. Mirrors `Event` in Pipe/main.swift. */
export interface WatchEvents {
  install: object;
  uninstall: object;
  relaunch: object;
  tick: object;
  startRide: { withPhone: boolean };
  perform: { action: Action };
  setUnits: { units: Units };
  setSlot: { slot: DataSlot; index: number; pageId: string };
  removeSlot: { index: number; pageId: string };
  recordHeartRate: { bpm: number };
  recordFix: Pick<Extract<JournalRecord, { type: 'fix' }>, 'fix'>;
  setReachable: { reachable: boolean };
  expectRide: object;
  receiveMessage: { json: string };
  getSetup: object;
}

export interface WatchResponse {
  sentMessages: string[];
  transferredFiles: { name: string; text: string }[];
  sensorMode: SensorMode;
  ride?: RideDisplay;
  hasPendingData: boolean;
  /** Present in the response to `getSetup`. */
  setup?: Setup;
}

/** Sends one event to a watch model at `nowMs`, and returns its output and state. */
export type WatchDriver = <Name extends keyof WatchEvents>(
  nowMs: number,
  name: Name,
  parameters: WatchEvents[Name],
) => Promise<WatchResponse>;
