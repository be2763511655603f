import { atom } from 'jotai/vanilla';
import mitt from 'mitt';
import type { Basics } from '../basics';
import type { RideLibrary } from '../rides/ride-library';
import { unbuilt } from '../unbuilt';
import type { RecordingPlatform } from './platform';
import type { GpsState, Recorder, RecorderState } from './recorder';

export async function createRecorder(
  _: Basics & RecordingPlatform & { rides: RideLibrary },
): Promise<Recorder> {
  return {
    stateAtom: atom<RecorderState>('idle'),
    rideAtom: atom(null),
    liveAtom: atom(null),
    gpsAtom: atom<GpsState>({ signal: 'off', position: null }),
    warningAtom: atom(null),
    traceAtom: atom({ done: [], tail: [] }),
    events: mitt(),
    start: unbuilt,
    pause: unbuilt,
    resume: unbuilt,
    lap: unbuilt,
    askToFinish: unbuilt,
    cancelFinish: unbuilt,
    finish: unbuilt,
    discard: unbuilt,
    setPlannedRoute: unbuilt,
    previewGps: () => () => undefined,
    rideTimeMs: () => null,
    addReading: unbuilt,
    addLateHeartRate: unbuilt,
    importLog: unbuilt,
    withEachFinishedRide: () => undefined,
  };
}
