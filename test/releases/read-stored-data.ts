import type { RunningApp } from '@dev/headless/device';
import type { TrackPoint } from '@/core/ride/ride';

/** Everything that a rider has stored, read through the app's services. */
export async function readStoredData({ store, rides, routes, ...app }: RunningApp) {
  const finishedRides = [];
  for (const { id, outline } of await rides.list({ limit: 100 })) {
    const track: TrackPoint[] = [];
    for await (const points of rides.track(id)) track.push(...points);
    finishedRides.push({ ...(await rides.get(id)), outline, track });
  }
  return {
    finishedRides,
    unfinishedRide: store.get(app.recorder.rideAtom),
    routes: await Promise.all((await routes.list()).map(({ id }) => routes.get(id))),
    activeRouteId: store.get(routes.activeRouteAtom)?.id,
    settings: store.get(app.settings.atom),
    phonePages: store.get(app.pages.phoneAtom),
    watchPages: store.get(app.pages.watchAtom),
    sensors: store.get(app.sensors.pairedAtom),
  };
}
