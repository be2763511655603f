import { expect, test, type App } from '../browser/app';
import { countDrawn } from '../browser/map';
import { finishAndSave, showPage, startRide } from '../browser/ride-steps';
import { storeRide } from '../browser/stored-rides';

const START_MS = new Date().setUTCHours(33, 0, 0, 0);
const HOUR_MS = 3_600_000;
const PAST_RIDES = [
  { ageHours: 39, durationS: 3100 },
  { ageHours: 73, durationS: 9400 },
  { ageHours: 139, durationS: 5200 },
  { ageHours: 240, durationS: 7300 },
];

async function pairSensors(app: App) {
  await app.tab('Settings').click();
  await app.button('Sensors').click();
  await app.button('Search for sensors').click();
  await app.advance(1);
  await app.button(/^Pair HRM/).click();
  await app.button(/^Pair Power pedals/).click();
  await app.advance(4);
  await app.button('Back').click();
}

async function importDemoRoute(app: App) {
  await app.panel('Route files').getByRole('button', { name: 'Offer the demo loop' }).click();
  await app.tab('Routes').click();
  await app.button('Import').click();
  await app.button(/Demo loop/).click();
  await app.button('Ride this route').click();
}

async function writeImageRow(app: App, images: Buffer[], path: string) {
  const page = await app.page.context().newPage();
  const imageTags = images.map(
    (png) =>
      `<img style="width:260px;border:6px solid #303238;border-radius:22px" src="data:image/png;base64,${png.toString('base64')}">`,
  );
  await page.setContent(`<main style="display:inline-flex;gap:16px">${imageTags.join('')}</main>`);
  await page.locator('main').screenshot({ path, omitBackground: true });
}

test('writes the images of the README', async ({ app, page }) => {
  const images = { light: [] as Buffer[], dark: [] as Buffer[] };
  async function captureScreen(colorScheme: 'light' | 'dark') {
    await page.emulateMedia({ colorScheme });
    await app.screen.getByRole('region', { name: 'Notice' }).waitFor({ state: 'hidden' });
    await page.evaluate(() => (document.activeElement as HTMLElement).blur());
    // The map and the charts redraw after a theme change, and emit no event when they are done.
    await page.waitForTimeout(3000);
    images[colorScheme].push(await page.locator('body').screenshot());
  }

  await app.open({ subscription: 'active', lastSeenMs: START_MS });
  for (const { ageHours, durationS } of PAST_RIDES) {
    const startedAt = new Date(START_MS - ageHours * HOUR_MS).toISOString();
    await storeRide(app, { id: `past-${ageHours}`, startedAt, durationS });
  }
  await pairSensors(app);
  await importDemoRoute(app);
  await startRide(app);
  await app.advance(200);
  await showPage(app, 'Climb');
  await captureScreen('dark');
  await app.advance(1087);
  await showPage(app, 'Main');
  await captureScreen('light');
  await showPage(app, 'Map');
  await expect.poll(() => countDrawn(app, 'route')).toBe(1);
  await captureScreen('light');
  await showPage(app, 'Effort');
  await captureScreen('dark');
  await app.advance(640);

  await finishAndSave(app);
  await captureScreen('light');
  await app.screen
    .getByRole('img', { name: /^Speed/ })
    .evaluate((chart) => chart.scrollIntoView({ block: 'center' }));
  await captureScreen('dark');
  await app.button('Back').click();
  await app.tab('History').click();
  await captureScreen('light');
  await app.tab('Settings').click();
  await app.button('Data screens').click();
  await app.button(/^Main/).first().click();
  await captureScreen('dark');

  await writeImageRow(app, images.light, 'docs/images/light.png');
  await writeImageRow(app, images.dark, 'docs/images/dark.png');
});
