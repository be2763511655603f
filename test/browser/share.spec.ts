import { readFile } from 'node:fs/promises';
import { at, corners } from '../support/routes';
import { expect, test, type App } from './app';
import { finishAndSave, startRide } from './ride-steps';
import { openStoredRide } from './stored-rides';

const TEAL = '0,114,126';
const WHITE = '255,255,255';

const getPreview = (app: App) => app.screen.getByRole('img', { name: /^Picture of / });

/** Decodes the shared PNG. `fractions` maps each "r,g,b" to its fraction of the pixels. */
async function sharePicture(app: App) {
  const downloadPromise = app.page.waitForEvent('download');
  await app.button('Share picture').click();
  const download = await downloadPromise;
  const picture = await app.page.evaluate(
    async (base64) => {
      const png = await fetch(`data:image/png;base64,${base64}`);
      const bitmap = await createImageBitmap(await png.blob());
      const { width, height } = bitmap;
      const context = new OffscreenCanvas(width, height).getContext('2d')!;
      context.drawImage(bitmap, 0, 0);
      const { data } = context.getImageData(0, 0, width, height);
      const fractions: Record<string, number> = {};
      for (let offset = 0; offset < data.length; offset += 4) {
        const rgb = `${data[offset]},${data[offset + 1]},${data[offset + 2]}`;
        fractions[rgb] = (fractions[rgb] ?? 0) + 4 / data.length;
      }
      return { width, height, fractions };
    },
    await readFile(await download.path(), 'base64'),
  );
  return { ...picture, fileName: download.suggestedFilename() };
}

test('a ride is shared as a 1080 × 1350 PNG on the accent colour', async ({ app }) => {
  await openStoredRide(app, { durationS: 1800 });
  await app.button('Share').click();
  await expect(getPreview(app)).toContainText('13.5 km');
  await app.expectAccessible();

  const picture = await sharePicture(app);
  expect(picture).toMatchObject({ width: 1080, height: 1350 });
  expect(picture.fileName).toMatch(/\.png$/);
  expect(picture.fractions[TEAL]).toBeGreaterThan(0.6);
  expect(picture.fractions[WHITE]).toBeGreaterThan(0.01);
});

test('the shared picture has the selected look', async ({ app }) => {
  await openStoredRide(app, { durationS: 1800 });
  await app.button('Share').click();
  await app.screen.getByRole('radio', { name: 'Light' }).click();

  const { fractions } = await sharePicture(app);
  expect(fractions[WHITE]).toBeGreaterThan(0.6);
  // Only the outline's stroke is wide enough to reach this fraction.
  expect(fractions[TEAL]).toBeGreaterThan(0.006);
});

test('the outline omits the first and the last 300 m', async ({ app }) => {
  await app.open({ 'rider.road': corners('0,0 1500,0 1500,600').map(at), 'rider.pace': 10 });
  await startRide(app);
  await app.advance(215);
  await finishAndSave(app);
  await app.button('Share').click();
  await expect(app.text('Hides 300 m around your start and finish.')).toBeVisible();

  const aspectRatio = await getPreview(app)
    .locator('path[stroke-linecap="round"]')
    .last()
    .evaluate((outline: SVGPathElement) => outline.getBBox().width / outline.getBBox().height);
  expect(aspectRatio / ((1500 - 300) / (600 - 300))).toBeCloseTo(1, 1);
});
