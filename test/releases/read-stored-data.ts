import type { RunningApp } from '@dev/headless/device';
import { readTrack } from '@test/support/scripted-ride';

/** Everything that a rider has stored, read through the app's services. */
export async function readStoredData(app: RunningApp) {
  const { store, rides, routes } = app;
  const finishedRides = [];
  for (const { id, outline } of await rides.list({ limit: 100 })) {
    const track = await readTrack(app, id);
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
