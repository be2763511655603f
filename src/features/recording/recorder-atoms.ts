import { atom } from 'jotai/vanilla';
import type { LiveView } from './live-totals';
import type { RecorderState, RideIdentity } from './recorder';
import { EMPTY_TRACE } from './trace';

export interface RideStatus {
  identity: RideIdentity;
  plannedRouteId: string | null;
  /** It does not change while the rider is asked whether to finish. */
  activity: 'recording' | 'paused' | 'ended';
  isFinishing: boolean;
  /** The ride time at which a kill stopped the recording, until the rider resumes. */
  cutOffMs: number | null;
}

export type RecorderAtoms = ReturnType<typeof createRecorderAtoms>;

/** All are read off two values, so no subscriber sees half of a change. */
export function createRecorderAtoms() {
  const statusAtom = atom<RideStatus | null>(null);
  const viewAtom = atom<LiveView | null>(null);
  const rideAtom = atom((get) => get(statusAtom)?.identity ?? null);
  const shownViewAtom = atom((get) => get(rideAtom) && get(viewAtom));
  return {
    statusAtom,
    viewAtom,
    storageFailureAtom: atom<string | null>(null),
    activityAtom: atom((get) => get(statusAtom)?.activity ?? 'ended'),
    shown: {
      rideAtom,
      stateAtom: atom<RecorderState>((get) => {
        const status = get(statusAtom);
        if (!status) return 'idle';
        return status.isFinishing || status.activity === 'ended' ? 'finishing' : status.activity;
      }),
      isPausedAtom: atom((get) => get(statusAtom)?.activity === 'paused'),
      isAskingToFinishAtom: atom((get) => get(statusAtom)?.isFinishing ?? false),
      plannedRouteIdAtom: atom((get) => get(statusAtom)?.plannedRouteId ?? null),
      liveAtom: atom((get) => get(shownViewAtom)?.live ?? null),
      traceAtom: atom((get) => get(shownViewAtom)?.trace ?? EMPTY_TRACE),
    },
  };
}
