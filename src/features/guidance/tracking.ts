import { atom, type Atom } from 'jotai/vanilla';
import type { Lines, Position } from '@/core/geo/position';
import { BEFORE_START, createFollower, type Follower, type Place } from '@/core/route/follower';
import type { PlannedRoute } from '@/core/route/route';
import type { Basics } from '../basics';
import type { Recorder } from '../recording/recorder';
import type { RoutesService } from '../routes/service';

const POSITIONS_PER_SLICE = 200;

export interface Progress extends Place {
  route: PlannedRoute;
}

export type TrackingNeeds = Pick<Basics, 'store' | 'clock'> & {
  routes: Pick<RoutesService, 'activeRouteAtom'>;
  recorder: Pick<Recorder, 'stateAtom' | 'rideAtom' | 'liveAtom' | 'traceAtom'>;
};

/** Follows the rider along the active route. `onMove` hears only of moves as they happen. */
export function trackProgress(
  { store, clock, routes, recorder }: TrackingNeeds,
  onMove: (from: Place, to: Progress) => void,
): Atom<Progress | null> {
  const followedAtom = atom<Progress | null>(null);
  const liveRideIdAtom = atom((get) =>
    get(recorder.liveAtom) ? get(recorder.rideAtom)?.id : null,
  );
  let current: { route: PlannedRoute; follow: Follower } | null = null;
  let lastPosition: Position | null = null;

  function restart() {
    const route = store.get(routes.activeRouteAtom);
    current = route && store.get(liveRideIdAtom) ? { route, follow: createFollower(route) } : null;
    store.set(followedAtom, null);
    const { done, tail } = store.get(recorder.traceAtom);
    if (current) void catchUp(current, [...done, tail]);
  }

  /** The place is stored nowhere: after a kill, the ride's trace leads back to it. */
  async function catchUp(started: NonNullable<typeof current>, trace: Lines) {
    let place = BEFORE_START;
    let count = 0;
    for (const line of trace) {
      for (const position of line) {
        place = started.follow(position);
        if (++count % POSITIONS_PER_SLICE === 0) await clock.breathe();
        if (current !== started) return;
      }
    }
    store.set(followedAtom, { ...place, route: started.route });
  }

  function followRider() {
    const from = store.get(followedAtom);
    const position = store.get(recorder.liveAtom)?.now.position;
    if (!current || !from || !position || store.get(recorder.stateAtom) !== 'recording') return;
    // Without a GPS signal the live position repeats every second. It counts as one fix.
    if (position.lat === lastPosition?.lat && position.lon === lastPosition.lon) return;
    lastPosition = position;
    const to = { ...current.follow(position), route: current.route };
    if (to.status === from.status && to.alongM === from.alongM) return;
    store.set(followedAtom, to);
    onMove(from, to);
  }

  store.sub(routes.activeRouteAtom, restart);
  store.sub(liveRideIdAtom, restart);
  store.sub(recorder.liveAtom, followRider);
  restart();

  return atom((get) => {
    const route = get(routes.activeRouteAtom);
    return route && (get(followedAtom) ?? { ...BEFORE_START, route });
  });
}
