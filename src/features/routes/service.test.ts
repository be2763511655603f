import { expect, test } from 'vitest';
import { createDevice, type RunningApp } from '@dev/headless/device';
import { routeGpx } from '@dev/routes/route-gpx';
import { finishRide, liveRide, recordRide, startRide } from '@test/support/rides';
import { activateRoute, corners, pickFile, road, SUBSCRIBER } from '@test/support/routes';

const LINES = [road(corners('0,0 4000,0'), 2)];
const GPX = routeGpx('Valley road', LINES);

const activeRoute = ({ store, routes }: RunningApp) => store.get(routes.activeRouteAtom);

async function setSubscription({ phone, pro }: RunningApp, state: 'active' | 'expired') {
  phone.pro.subscription.set(state);
  await pro.restore();
}

test('an import shows its progress, and the chosen route outlasts the app', async () => {
  const device = createDevice(SUBSCRIBER);
  const app = await device.launch();
  const shown: unknown[] = [];
  app.store.sub(app.routes.importAtom, () =>
    shown.push(app.store.get(app.routes.importAtom)?.percent),
  );
  const route = await activateRoute(app, LINES);

  expect(shown).toEqual([0, 38, 77, 100, undefined]);
  expect(app.phone.routes.cache.size).toBe(0);
  expect(activeRoute(await device.launch())).toEqual(route);
});

test('a closed picker, a bad file and a full disk each leave nothing behind', async () => {
  const app = await createDevice(SUBSCRIBER).launch();
  expect(await app.routes.pickAndImport()).toBeNull();
  await expect(pickFile(app, GPX.slice(0, -100))).rejects.toThrow('cut off');
  await expect(pickFile(app, GPX.padEnd(11e6))).rejects.toThrow('larger than 10 MB');
  app.phone.basics.diskFull.set(true);
  await expect(pickFile(app, GPX)).rejects.toThrow('disk is full');

  expect(await app.routes.list()).toEqual([]);
  expect(app.phone.routes.cache.size).toBe(0);
  expect(app.store.get(app.routes.importAtom)).toBeNull();
});

test('a free rider meets the paywall, and imports nothing', async () => {
  const app = await createDevice().launch();
  const importing = pickFile(app, GPX);
  await expect.poll(() => app.store.get(app.pro.paywall.requestAtom)?.feature).toBe('routes');
  app.pro.paywall.close();
  expect(await importing).toBeNull();
  expect(await app.routes.list()).toEqual([]);
});

test('a ride keeps the id of its route, and deleting the route harms no ride', async () => {
  const device = createDevice(SUBSCRIBER);
  const app = await device.launch();
  const route = await activateRoute(app, LINES);
  const finished = await recordRide(device, app);
  expect(finished.ride.plannedRouteId).toBe(route.id);

  await startRide(app, 8);
  await app.routes.remove(route.id);
  await device.clock.advance(100_000);

  expect(app.store.get(app.guidance.guidanceAtom)).toBeNull();
  expect((await finishRide(app)).ride.distanceM).toBeCloseTo(800, -2);
  expect(await app.rides.get(finished.ride.id)).toMatchObject({
    ride: { plannedRouteId: route.id },
    totals: finished.totals,
  });
  expect(activeRoute(await device.launch())).toBeNull();
});

test('Pro lapsing in mid-ride leaves that ride its route, also after a kill, and deletes nothing', async () => {
  const device = createDevice(SUBSCRIBER);
  let app = await device.launch();
  const route = await activateRoute(app, LINES);
  await startRide(app, 8);
  await device.clock.advance(60_000);
  await setSubscription(app, 'expired');
  expect(activeRoute(app)?.id).toBe(route.id);

  app = await device.launch();
  await liveRide(app);
  expect(activeRoute(app)?.id).toBe(route.id);
  expect((await finishRide(app)).ride.plannedRouteId).toBe(route.id);

  expect(activeRoute(app)).toBeNull();
  expect((await recordRide(device, app)).ride.plannedRouteId).toBeNull();
  await setSubscription(app, 'active');
  expect(activeRoute(app)).toEqual(route);
});
