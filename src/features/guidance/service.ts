import { atom, type Atom } from 'jotai/vanilla';
import mitt, { type Emitter } from 'mitt';
import { climbAhead } from '@/core/route/climbs';
import { guidanceAt } from '@/core/route/guidance';
import type { Climb, Guidance } from '@/core/route/route';
import type { Basics } from '../basics';
import type { Recorder } from '../recording/recorder';
import type { RoutesService } from '../routes/service';
import {
  BACK_ON_ROUTE_ALERT,
  OFF_ROUTE_ALERT,
  showRouteAlert,
  type RouteAlertDependencies,
} from './route-alerts';
import { trackProgress, type Progress } from './tracking';

export interface GuidanceService {
  /** Null without an active route. Before Start, all of the route remains. */
  guidanceAtom: Atom<Guidance | null>;
  progressAtom: Atom<Progress | null>;
  hasClimbsAtom: Atom<boolean>;
  events: Emitter<{ offRoute: void; backOnRoute: void; climbStarted: Climb }>;
}

type Dependencies = Pick<Basics, 'clock'> &
  RouteAlertDependencies & {
    routes: RoutesService;
    recorder: Recorder;
  };

export async function createGuidanceService(dependencies: Dependencies): Promise<GuidanceService> {
  const { routes, recorder } = dependencies;
  const events: GuidanceService['events'] = mitt();
  giveRidesTheirRoute(dependencies);
  events.on('offRoute', () => showRouteAlert(dependencies, OFF_ROUTE_ALERT));
  events.on('backOnRoute', () => showRouteAlert(dependencies, BACK_ON_ROUTE_ALERT));

  let announced: Climb | undefined;
  const progressAtom = trackProgress(dependencies, (from, { route, status, alongM }) => {
    if (status === 'off' && from.status !== 'off') events.emit('offRoute');
    if (status === 'on' && from.status === 'off') events.emit('backOnRoute');
    if (from.status === 'away') announced = undefined;

    const climb = climbAhead(route.climbs, alongM);
    if (status !== 'on' || !climb || climb === announced) return;
    const cameFromBelow = from.alongM <= climb.startM && alongM > climb.startM;
    // Its length and grade would mislead a rider who joins it near the top.
    if (cameFromBelow && alongM < climb.startM + climb.lengthM / 2) {
      announced = climb;
      events.emit('climbStarted', climb);
    }
  });

  return {
    guidanceAtom: atom((get) => {
      const progress = get(progressAtom);
      return progress && guidanceAt(progress.route, progress, get(recorder.liveAtom)?.ride ?? null);
    }),
    progressAtom,
    hasClimbsAtom: atom((get) => Boolean(get(routes.activeRouteAtom)?.climbs.length)),
    events,
  };
}

function giveRidesTheirRoute({ store, routes, recorder, notices }: Dependencies) {
  function sync() {
    const riding = store.get(recorder.rideAtom) !== null;
    const routeId = riding ? (store.get(routes.activeRouteAtom)?.id ?? null) : null;
    routes.holdForRide(routeId);
    if (riding && routeId !== store.get(recorder.plannedRouteIdAtom)) {
      recorder.setPlannedRoute(routeId).catch(notices.failure('Could not save the ride’s route'));
    }
  }

  routes.holdForRide(store.get(recorder.plannedRouteIdAtom));
  store.sub(recorder.rideAtom, sync);
  store.sub(routes.activeRouteAtom, sync);
  sync();
}
