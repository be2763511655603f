import type { MapElement } from '@dev/views/map-canvas';
import { expect, test, type App } from './app';
import { countDrawn } from './map';
import { pageTitle, showPage, startRide } from './ride-steps';
import { DEFAULT_RIDE_ID, openStoredRide, storeRide } from './stored-rides';

const setScreenOn = (app: App, isOn: boolean) =>
  app.page.evaluate((isActive) => workbench.phone.world.appActive.set(isActive), isOn);

/** Counts MapLibre's frames and data updates, from the moment that it is idle. */
function createMapCounter(map: MapElement['map'] & {}) {
  const counter = { eventCount: 0 };
  map.triggerRepaint();
  return map.once('idle').then(() => {
    map.on('render', () => counter.eventCount++);
    map.on('dataloading', () => counter.eventCount++);
    return counter;
  });
}

const HIDDEN_MAP_CASES = {
  'with the screen off': {
    hideMap: (app: App) => setScreenOn(app, false),
    showMap: (app: App) => setScreenOn(app, true),
  },
  'behind another page': {
    hideMap: (app: App) => showPage(app, 'Hills'),
    showMap: (app: App) => showPage(app, 'Map'),
  },
};
for (const [condition, { hideMap, showMap }] of Object.entries(HIDDEN_MAP_CASES)) {
  test(`the map does no work ${condition}`, async ({ app }) => {
    await app.open();
    await startRide(app);
    await app.advance(30);
    await showPage(app, 'Map');
    await expect.poll(() => countDrawn(app, 'trace')).toBe(1);
    const map = await app.screen
      .locator('[data-map]')
      .evaluateHandle((element: MapElement) => element.map!);

    await hideMap(app);
    const counter = await map.evaluateHandle(createMapCounter);
    await app.advance(60);
    expect(await counter.jsonValue()).toEqual({ eventCount: 0 });

    await showMap(app);
    await expect.poll(() => counter.jsonValue()).not.toEqual({ eventCount: 0 });
  });
}

test('a background launch onto the map page loads no map or chart code', async ({ app, page }) => {
  await app.open();
  await page.evaluate(async () => (await workbench.services).pages.move('phone', 1, 0));
  await startRide(app);
  await app.advance(10);

  const loadedChunks: string[] = [];
  page.on('request', (request) => loadedChunks.push(...(request.url().match(/\w+-canvas/) ?? [])));
  // The entry assigns `workbench` before the app starts, so the phone is locked from the outset.
  await page.addInitScript(() => {
    let instance: typeof workbench;
    Object.defineProperty(globalThis, 'workbench', {
      get: () => instance,
      set(value) {
        instance = value;
        instance.phone.world.appActive.set(false);
      },
    });
  });
  await page.reload();
  await expect(pageTitle(app)).toHaveAccessibleName(/^Map/);
  await app.advance(60);
  expect(loadedChunks).toEqual([]);

  await setScreenOn(app, true);
  await expect.poll(() => loadedChunks).toEqual(['map-canvas']);
});

test('a failed map style download is not retried with the screen off', async ({ app, page }) => {
  let requestCount = 0;
  await page.route('**/styles/positron', (route) => {
    requestCount++;
    return route.abort();
  });
  await page.clock.install();
  await openStoredRide(app);
  await app.text('Street map unavailable').waitFor();

  await setScreenOn(app, false);
  requestCount = 0;
  await page.clock.fastForward('05:00');
  await app.advance(1);
  expect(requestCount).toBe(0);

  await setScreenOn(app, true);
  await expect.poll(() => requestCount).toBeGreaterThan(0);
});

test('a failed map style download is not retried when a style is cached', async ({ app, page }) => {
  const json = { version: 8, sources: {}, layers: [] };
  const headers = { 'Access-Control-Allow-Origin': '*' };
  let requestCount = 0;
  await page.route('**/styles/positron', (route) =>
    ++requestCount === 1 ? route.fulfill({ json, headers }) : route.abort(),
  );
  await page.clock.install();
  await openStoredRide(app);
  await app.text('© OpenStreetMap').waitFor();
  await page.reload();
  await expect.poll(() => countDrawn(app, 'trace')).toBe(1);

  await page.clock.fastForward('05:00');
  await app.button('Share').click();
  await app.button('Share picture').waitFor();
  expect(requestCount).toBe(2);
});

test('late heart rate redraws no chart until the screen is on', async ({ app, page }) => {
  await openStoredRide(app, { without: ['sensors'] });
  const charts = app.screen.getByRole('img', { name: / chart$/ });
  await expect(charts).toHaveText([/4 km/, /4 km/]);

  await setScreenOn(app, false);
  const counter = await charts.first().evaluateHandle((chart) => {
    const counts = { mutationCount: 0 };
    const observer = new MutationObserver(() => counts.mutationCount++);
    observer.observe(chart, { subtree: true, childList: true, attributes: true });
    return counts;
  });
  await page.evaluate(async (rideId) => {
    const readings = Array.from({ length: 600 }, (_, second) => ({ tMs: second * 1000, hr: 140 }));
    await (await workbench.services).recorder.addLateHeartRate(rideId, readings);
  }, DEFAULT_RIDE_ID);
  await app.advance(60);
  expect(await counter.jsonValue()).toEqual({ mutationCount: 0 });
  await expect(charts).toHaveCount(2);

  await setScreenOn(app, true);
  await expect(charts).toHaveCount(3);
});

test('History reads no rides with the screen off', async ({ app, page }) => {
  const rideRows = app.button(/ · \d/);
  await app.open();
  await storeRide(app, { id: 'first' });
  await app.tab('History').click();
  await expect(rideRows).toHaveCount(1);

  await setScreenOn(app, false);
  const counter = await page.evaluateHandle(async () => {
    const { rides } = await workbench.services;
    const { list } = rides;
    const counts = { readCount: 0 };
    rides.list = (request) => {
      counts.readCount++;
      return list(request);
    };
    return counts;
  });
  await storeRide(app, { id: 'second' });
  await storeRide(app, { id: 'third' });
  expect(await counter.jsonValue()).toEqual({ readCount: 0 });

  await setScreenOn(app, true);
  await expect(rideRows).toHaveCount(3);
  expect(await counter.jsonValue()).not.toEqual({ readCount: 0 });
});
