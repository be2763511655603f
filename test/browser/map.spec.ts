import type { Route } from '@playwright/test';
import { routeGpx } from '@dev/routes/route-gpx';
import { at, corners, road, SUBSCRIBER } from '../support/routes';
import { expect, test, type App } from './app';
import { countDrawn, mapCamera } from './map';
import { finishAndSave, pageTitle, readField, showPage, startRide, swipePage } from './ride-steps';
import { openStoredRide } from './stored-rides';

const NORTHWARD = { 'rider.pace': 8, 'rider.road': 'straight' };

const readRiderLat = (app: App) =>
  app.page.evaluate(async () => {
    const { store, recorder } = await workbench.services;
    return store.get(recorder.gpsAtom).position!.lat;
  });

async function expectCentredOnRider(app: App) {
  await expect
    .poll(async () => (await mapCamera(app))?.lat)
    .toBeCloseTo(await readRiderLat(app), 6);
}

async function openMap(app: App) {
  await app.open(NORTHWARD);
  await showPage(app, 'Map');
  await app.advance(5);
  await expectCentredOnRider(app);
}

test('the map follows the rider, before Start too', async ({ app }) => {
  await openMap(app);
  const startLat = await readRiderLat(app);
  await expect(app.text('Street map unavailable')).toBeVisible();

  await startRide(app);
  await app.advance(40);
  expect(await readRiderLat(app)).toBeGreaterThan(startLat + 0.002);
  await expectCentredOnRider(app);
  await expect.poll(() => readField(app, 'Distance')).toMatch(/^0\.3\d km$/);
  expect(await readField(app, 'Speed')).toMatch(/^2[89]\.\d km\/h$/);
  await expect.poll(() => countDrawn(app, 'trace')).toBe(1);
  await app.expectAccessible();
});

/** Activates a route of 2 km due east, and puts the rider on `riderCorners` at 10 m/s. */
async function openWithRoute(app: App, riderCorners: string) {
  await app.open({
    ...SUBSCRIBER.memory,
    'rider.road': road(corners(riderCorners)),
    'rider.pace': 10,
  });
  await app.page.evaluate(
    async (gpx) => {
      const { routes } = await workbench.services;
      workbench.phone.routes.nextFile.set(new File([gpx], 'route.gpx'));
      await routes.setActive((await routes.pickAndImport())!.id);
    },
    routeGpx('Straight', [road(corners('0,0 2000,0'))]),
  );
}

test('the view of the whole route includes a rider who is off it', async ({ app }) => {
  await openWithRoute(app, '1000,4000 1000,5000');
  await showPage(app, 'Map');
  await app.advance(5);
  await app.button('Show the whole route').click();
  await expect.poll(async () => (await mapCamera(app))?.lat).toBeCloseTo(at([1000, 2000]).lat, 3);
  await expect.poll(() => countDrawn(app, 'route')).toBe(1);
});

test('with an active route, the map page shows the distance left', async ({ app }) => {
  await openWithRoute(app, '0,0 2000,0');
  await startRide(app);
  await app.advance(45);
  await showPage(app, 'Map');
  await expect.poll(() => readField(app, 'Distance left')).toMatch(/^1\.5\d km$/);
});

test('each zoom button changes the zoom by one level', async ({ app }) => {
  await openMap(app);
  await app.button('Zoom out').click();
  await expect.poll(() => mapCamera(app)).toMatchObject({ zoom: 14 });
  await app.button('Zoom in').click();
  await expect.poll(() => mapCamera(app)).toMatchObject({ zoom: 15 });
});

test('a pause leaves two lines on the map, and on the Summary', async ({ app, page }) => {
  await openMap(app);
  await startRide(app);
  await app.advance(60);
  await app.button('Pause').click();
  await app.button('Resume').waitFor();
  await page.evaluate(() => {
    const { rider } = workbench.phone.recording;
    const { lat, lon } = rider.place();
    rider.follow(
      [0, 0.02].map((north) => ({ lat: lat + north, lon: lon + 0.005, altM: null })),
      8,
    );
  });
  await app.advance(120);
  await app.button('Resume').click();
  await app.button('Pause').waitFor();
  await app.advance(60);

  await app.button('Zoom out').click();
  await app.button('Zoom out').click();
  await expect.poll(() => countDrawn(app, 'trace')).toBe(2);

  await finishAndSave(app);
  await app.screen.getByRole('img', { name: 'Map of the ride' }).waitFor();
  await expect.poll(() => countDrawn(app, 'trace')).toBe(2);
});

test('a swipe on the map turns the page', async ({ app }) => {
  await openMap(app);
  await swipePage(app, 'left');
  await expect(pageTitle(app)).toHaveAccessibleName(/^Hills/);
});

test('the street map style is cached for offline use', async ({ app, page }) => {
  const style = { version: 8, sources: {}, layers: [{ id: 'land', type: 'background' }] };
  await page.route('**/styles/positron', (route) =>
    route.fulfill({ json: style, headers: { 'Access-Control-Allow-Origin': '*' } }),
  );
  await openStoredRide(app);
  await expect(app.text('© OpenStreetMap')).toBeVisible();
  await expect.poll(() => countDrawn(app, 'trace')).toBe(1);
  expect(await countDrawn(app, 'grid')).toBe(0);

  await page.evaluate(() => workbench.phone.world.online.set(false));
  await page.reload();
  await expect(app.text('© OpenStreetMap')).toBeVisible();
  await expect.poll(() => countDrawn(app, 'trace')).toBe(1);
});

const FAULTY_HANDLERS: Record<string, (route: Route) => unknown> = {
  'never responds': () => undefined,
  'responds with an invalid style': (route) =>
    route.fulfill({ json: { error: 'Sign in' }, headers: { 'Access-Control-Allow-Origin': '*' } }),
};
for (const [fault, handler] of Object.entries(FAULTY_HANDLERS)) {
  test(`the trace is drawn on a grid when the style server ${fault}`, async ({ app, page }) => {
    await page.route('**/styles/positron', handler);
    await openStoredRide(app);
    await expect.poll(() => countDrawn(app, 'trace')).toBe(1);
    await expect.poll(() => countDrawn(app, 'grid')).toBeGreaterThan(8);
  });
}

test('a style request with no response times out after 20 s', async ({ app, page }) => {
  await page.route('**/styles/positron', () => undefined);
  await Promise.all([
    page.waitForRequest('**/styles/positron', { timeout: 0 }),
    openStoredRide(app),
  ]);
  await app.advance(20);
  await expect(app.text('Street map unavailable')).toBeVisible();
});
