import { routeGpx } from '@dev/routes/route-gpx';
import { at, corners, road, slopes, SUBSCRIBER } from '../support/routes';
import { expect, test, type App } from './app';
import { countDrawn } from './map';
import { readField, showPage, startRide } from './ride-steps';

const HILL = slopes([500, 0], [500, 5], [500, 9], [2500, -1]);
const GPX = routeGpx(
  'Over the hill',
  [road(corners('0,0 2000,0 2000,1000'), 20, HILL)],
  [{ ...at([2000, 500]), name: 'Fountain' }],
);

async function importGpx(app: App, contents: string) {
  await app.tab('Routes').click();
  const dialog = app.page.waitForEvent('filechooser');
  await app.button('Import').click();
  const file = {
    name: 'ROUTE.GPX',
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(contents),
  };
  await (await dialog).setFiles(file);
}

const readNumber = async (app: App, label: string) => parseFloat(await readField(app, label));

test('acceptance 9: an imported route is listed and, once active, drawn on the map page', async ({
  app,
}) => {
  await app.open({ ...SUBSCRIBER.memory, 'rider.road': corners('0,0 2000,0').map(at) });
  await app.tab('Routes').click();
  await expect(app.text('No routes yet')).toBeVisible();
  await app.expectAccessible();

  await importGpx(app, GPX);
  await expect(app.button(/Over the hill/)).toContainText('3.00 km');
  const tick = app.screen.getByRole('checkbox', { name: 'Follow Over the hill' });
  await tick.click();
  await expect(tick).toBeChecked();
  await app.expectAccessible();

  await app.page.reload();
  await app.tab('Ride').click();
  await showPage(app, 'Map');
  await expect.poll(() => countDrawn(app, 'route')).toBe(1);
});

test('a refusal names its cause; a route shows its climbs and waypoints, and can be deleted', async ({
  app,
}) => {
  await app.open(SUBSCRIBER.memory);
  await importGpx(app, GPX.slice(0, 2000));
  await expect(app.screen.getByRole('alert')).toContainText(
    /No route found in this file\..*cut off/,
  );
  await app.expectAccessible();

  await importGpx(app, GPX);
  await app.button(/Over the hill/).click();
  await expect.poll(() => countDrawn(app, 'waypoints')).toBe(1);
  await expect(app.text('2.50 km')).toBeVisible();
  await app.expectAccessible();

  await app.button(/km at 6\.\d%/).click();
  await expect(app.screen.getByRole('img', { name: /^Profile of the climb/ })).toContainText('9%');
  await app.expectAccessible();
  await app.button('Close').click();

  await app.button('Delete route').click();
  await app.expectAccessible();
  await app.button('Delete').click();
  await expect(app.text('No routes yet')).toBeVisible();
});

test('a free rider gets the upgrade sheet, and their routes once they subscribe', async ({
  app,
}) => {
  await app.open();
  await app.tab('Routes').click();
  await expect(app.page.getByRole('dialog', { name: 'Bike Computer Pro' })).toBeVisible();
  await app.button('Close').click();
  await expect(app.button('Import')).toBeHidden();
  await app.expectAccessible();

  await app.button('Upgrade to Pro').click();
  await app.button('Subscribe').click();
  await expect(app.button('Import')).toBeVisible();
});

const getOffRouteStrip = (app: App) =>
  app.screen.getByRole('status').filter({ hasText: 'Off route' });

/** The rider is off the route after 215 s, and back on it 60 s later. */
async function startRideWithWrongTurn(app: App) {
  const riddenPoints = road(corners('0,0 2300,0 2000,0 2000,1000'), 20, HILL);
  await app.open({ ...SUBSCRIBER.memory, 'rider.road': riddenPoints, 'rider.pace': 10 });
  await importGpx(app, GPX);
  await app.button(/Over the hill/).click();
  await app.button('Ride this route').click();
  await expect(app.button('Start')).toBeVisible();
  await startRide(app);
}

test('no notice covers the Off route strip of the Ride screen', async ({ app }) => {
  await startRideWithWrongTurn(app);
  await app.advance(215);
  await expect(getOffRouteStrip(app)).toBeVisible();
  // A retrying assertion would pass once the notice had timed out.
  expect(await app.screen.getByRole('region', { name: 'Notice' }).count()).toBe(0);
});

test('another tab shows Off route as a notice', async ({ app }) => {
  await startRideWithWrongTurn(app);
  await app.tab('Settings').click();
  await app.advance(215);
  await expect(app.screen.getByRole('region', { name: 'Notice' })).toContainText('Off route');
});

test('a ride on a route with a climb and a wrong turn', async ({ app }) => {
  await startRideWithWrongTurn(app);
  await showPage(app, 'Climb');

  await app.advance(20);
  await expect(app.text('Next climb, 1 of 1')).toBeVisible();
  await expect.poll(() => readNumber(app, 'Starts in')).toBeCloseTo(0.3, 1);

  await app.advance(82);
  await expect.poll(() => readNumber(app, 'To the top')).toBeCloseTo(0.5, 1);
  expect(await readNumber(app, 'Height to go')).toBeCloseTo(44, -1);
  await app.expectAccessible();

  await app.advance(113);
  const notice = app.screen.getByRole('region', { name: 'Notice' });
  await expect(getOffRouteStrip(app)).toBeVisible();
  await expect(app.text('No more climbs')).toBeVisible();

  await app.advance(60);
  await expect(notice).toContainText('Back on route');
  const vibrations = await app.page.evaluate(() => workbench.phone.basics.vibrations.get());
  expect(vibrations.filter((kind) => kind !== 'tap')).toEqual(['warning', 'success']);
});

test('the Route page shows what remains of the active route', async ({ app, page }) => {
  const riddenPoints = road(corners('0,0 2000,0'), 20, HILL);
  await app.open({ ...SUBSCRIBER.memory, 'rider.road': riddenPoints, 'rider.pace': 10 });
  await app.button('Edit data screens').click();
  await app.button('Add page').click();
  await app.button('Add Route').click();
  await page.waitForURL(/\/pages\/.+/);
  await page.goto('/');
  await importGpx(app, GPX);
  await app.screen.getByRole('checkbox', { name: 'Follow Over the hill' }).click();
  await startRide(app);
  await showPage(app, 'Route');

  await app.advance(102);
  await expect.poll(() => readNumber(app, 'Distance left')).toBeCloseTo(2, 1);
  expect(await readNumber(app, 'Fountain')).toBeCloseTo(1.5, 1);
  expect(await readNumber(app, 'Ascent left')).toBeCloseTo(44, -1);
  expect(await readField(app, 'Arrival')).toMatch(/^\d+:\d\d/);
});
