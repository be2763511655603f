import { readFile } from 'node:fs/promises';
import { readFit } from '@dev/export/read-fit';
import { SUBSCRIBER } from '../support/routes';
import { expect, test, type App } from './app';
import { readField, recordRide } from './ride-steps';

async function clickAndDownload(app: App, buttonName: string | RegExp) {
  const [download] = await Promise.all([
    app.page.waitForEvent('download'),
    app.button(buttonName).click(),
  ]);
  return { fileName: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}

test('acceptance 6: Export GPX opens the paywall for a free rider', async ({ app, page }) => {
  await app.open();
  await recordRide(app, 120);
  await app.button(/^Export GPX/).click();
  await expect(page.getByRole('dialog', { name: 'Bike Computer Pro' })).toBeVisible();

  await app.button('Close').click();
  await expect(app.button(/^Export GPX/)).toBeEnabled();
  await expect(app.panel('Share sheet')).not.toContainText('.gpx');
});

test('subscribing at the paywall completes the requested export', async ({ app }) => {
  await app.open();
  await recordRide(app, 120);
  await app.button(/^Export GPX/).click();
  const { fileName, bytes } = await clickAndDownload(app, 'Subscribe');
  expect(fileName).toMatch(/ ride\.gpx$/i);
  expect(bytes.toString().match(/<trkpt /g)!.length).toBeGreaterThan(100);
});

test('acceptance 11: Export FIT shares a .fit file that passes strict decoding', async ({
  app,
}) => {
  await app.open(SUBSCRIBER.memory);
  await recordRide(app, 120);
  const { fileName, bytes } = await clickAndDownload(app, /^Export FIT/);
  expect(fileName).toMatch(/\.fit$/);
  const distanceM = (await readFit(bytes)).sessions![0]!.total_distance!;
  expect(distanceM).toBeGreaterThan(300);
  expect(await readField(app, 'Distance')).toBe(`${(distanceM / 1000).toFixed(2)} km`);
});

test('a failed export shows its cause', async ({ app }) => {
  await app.open(SUBSCRIBER.memory);
  await recordRide(app, 120);
  await app.panel('Share sheet').getByLabel('No room for files').check();
  await app.button(/^Export FIT/).click();
  await expect(app.text('Could not export the ride')).toBeVisible();
  await expect(app.text('No space left on device')).toBeVisible();
  await app.expectAccessible();
});
