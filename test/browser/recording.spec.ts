import { createTraceLines } from '../support/traces';
import { expect, test, type App } from './app';
import { finishAndSave, readField, startRide } from './ride-steps';

const STRAIGHT_ROAD_AT_8_MPS = { 'rider.road': 'straight', 'rider.pace': 8 };
const TOTAL_LABELS = ['Time', 'Distance', 'Avg speed', 'Ascent', 'Max speed'];

function readTotals(app: App) {
  return Promise.all(TOTAL_LABELS.map((label) => readField(app, label)));
}

/** Advances one commit interval and waits for the commit, so that a reload loses no sample. */
function advanceToNextCommit({ page }: App) {
  return page.evaluate(async () => {
    const { recorder } = await workbench.services;
    await Promise.all([recorder.stored(), workbench.advance(3000)]);
  });
}

async function dropFile({ page }: App, name: string, text: string) {
  const dataTransfer = await page.evaluateHandle(
    (file) => {
      const transfer = new DataTransfer();
      transfer.items.add(new File([file.text], file.name));
      return transfer;
    },
    { name, text },
  );
  await page.locator('body').dispatchEvent('drop', { dataTransfer });
}

function setGpsSignal(app: App, label: 'Good' | 'Lost') {
  return app.panel('Ride').getByLabel('GPS signal').selectOption({ label });
}

test('a reload in mid-ride restores the ride, paused, with the same totals', async ({ app }) => {
  await app.open();
  await startRide(app);
  await app.advance(117);
  await advanceToNextCommit(app);
  await expect.poll(() => readField(app, 'Time')).toContain('2:00');
  const expected = await readTotals(app);

  await app.page.reload();
  await expect(app.text('Ride recovered')).toBeVisible();
  await expect(app.button('Resume')).toBeVisible();
  await expect.poll(() => readTotals(app)).toEqual(expected);
});

test('a dropped trace file goes from Start to History', async ({ app }) => {
  await app.open();
  await dropFile(app, 'trace.csv', createTraceLines().join('\n'));
  await expect(app.panel('Ride')).toContainText('Start plays trace.csv (5 min)');
  await startRide(app);
  await app.advance(300);
  await finishAndSave(app);

  await app.button('Back').click();
  await app.tab('History').click();
  await expect(app.button(/ ride .*2\.0+ km/)).toBeVisible();
});

test('an invalid trace file is rejected with its line number', async ({ app }) => {
  await app.open();
  await dropFile(app, 'invalid.csv', 't,lat,lon\n0,north,11');
  await expect(app.panel('Ride').getByRole('alert')).toContainText('invalid.csv: Line 2: lat');
});

test('GPS loss is shown, and speed does not freeze', async ({ app }) => {
  await app.open(STRAIGHT_ROAD_AT_8_MPS);
  await startRide(app);
  await app.advance(30);
  await setGpsSignal(app, 'Lost');
  await app.advance(90);

  await expect(app.text('GPS lost')).toBeVisible();
  await expect(app.text('No GPS signal')).toBeVisible();
  expect(await readField(app, 'Speed')).not.toMatch(/\d/);
  await app.expectAccessible();
});

test('the distance covered during GPS loss counts when fixes return', async ({ app }) => {
  await app.open(STRAIGHT_ROAD_AT_8_MPS);
  await startRide(app);
  await app.advance(30);
  await setGpsSignal(app, 'Lost');
  await app.advance(90);
  await setGpsSignal(app, 'Good');
  await app.advance(30);

  await expect(app.text('GPS good')).toBeVisible();
  await expect.poll(async () => parseFloat(await readField(app, 'Distance'))).toBeCloseTo(1.2, 1);
});

test('with no ride, GPS runs only while the Ride screen is in view', async ({ app }) => {
  await app.open();
  await expect(app.panel('Ride')).toContainText('Switched on: GPS (preview)');
  await app.tab('History').click();
  await expect(app.panel('Ride')).toContainText('Switched on: nothing');
});
