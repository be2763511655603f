import { expect, test, type App } from './app';
import { countDrawn } from './map';
import { field, finishAndSave, readField, startRide } from './ride-steps';
import { DEFAULT_RIDE_ID, openStoredRide } from './stored-rides';

const getCharts = (app: App) => app.screen.getByRole('img', { name: / chart$/ });
const getSegments = (app: App) => app.screen.getByRole('group', { name: /^Segment \d+:/ });
const readChartNames = (app: App) =>
  getCharts(app).evaluateAll((charts) =>
    charts.map((chart) => chart.ariaLabel?.replace(' chart', '')),
  );
const readStoredRide = (app: App) =>
  app.page.evaluate(
    async (rideId) => (await workbench.services).rides.get(rideId),
    DEFAULT_RIDE_ID,
  );

async function submitName(app: App, name: string) {
  await app.button('Rename').click();
  await app.screen.getByRole('textbox', { name: 'Name' }).fill(name);
  await app.button('Save').click();
}

test('acceptance 2: a 200 m walk shows as 0.2 km in Summary and in History', async ({ app }) => {
  await app.open({ 'rider.pace': 1.4, 'rider.road': 'straight' });
  await startRide(app);
  await app.advance(143);
  await finishAndSave(app);

  await app.button('Share').waitFor();
  const distance = await readField(app, 'Distance');
  expect(distance).toMatch(/ km$/);
  expect(Math.abs(parseFloat(distance) - 0.2)).toBeLessThan(0.04);
  await expect.poll(() => countDrawn(app, 'trace')).toBe(1);

  await app.button('Back').click();
  await app.tab('History').click();
  await expect(app.button(new RegExp(distance))).toBeVisible();
});

test('acceptance 3: imperial shows miles and feet, and changes nothing stored', async ({ app }) => {
  await openStoredRide(app, { durationS: 3600 });
  // The automatic save to Health is the last write to the ride.
  await expect.poll(async () => (await readStoredRide(app))?.ride.healthSaved).toBe(true);
  const stored = (await readStoredRide(app))!;
  expect(await readField(app, 'Distance')).toBe('27.0 km');
  expect(await readField(app, 'Ascent')).toBe(`${Math.round(stored.ride.ascentM)} m`);

  await app.button('Back').click();
  await app.tab('Settings').click();
  await app.screen.getByRole('radio', { name: 'Imperial' }).click();
  await app.tab('History').click();
  await app.button(/16\.8 mi.* ft/).click();

  await expect.poll(() => readField(app, 'Distance')).toBe('16.8 mi');
  expect(await readField(app, 'Avg speed')).toBe('16.8 mph');
  expect(await readField(app, 'Ascent')).toBe(`${Math.round(stored.ride.ascentM / 0.3048)} ft`);
  await expect(getCharts(app).first()).toContainText('15 mi');
  await expect(getSegments(app)).toHaveAccessibleName(/16\.8 mi, .* ft/);
  expect(await readStoredRide(app)).toEqual(stored);
});

test('a ride with sensors has a chart for each of them', async ({ app }) => {
  await openStoredRide(app, { splitEveryS: 240 });
  await expect
    .poll(() => readChartNames(app))
    .toEqual(['Elevation', 'Speed', 'Heart rate', 'Power', 'Cadence']);
  await expect(getCharts(app)).toHaveText(Array(5).fill(/4 km/));
  await app.expectAccessible();
});

for (const [unit, zoneCount] of Object.entries({ bpm: 5, W: 7 })) {
  test(`the times in the ${zoneCount} ${unit} zones add up to the ride`, async ({ app }) => {
    await openStoredRide(app, { durationS: 600 });
    const zones = app.screen.getByRole('group', { name: new RegExp(`^Zone \\d, .* ${unit}:`) });
    await expect(zones).toHaveCount(zoneCount);

    let totalS = 0;
    for (const label of await zones.evaluateAll((rows) => rows.map((row) => row.ariaLabel!))) {
      const [, minutes, seconds] = /(\d+):(\d\d),/.exec(label)!;
      totalS += Number(minutes) * 60 + Number(seconds);
    }
    expect(totalS).toBe(600);
  });
}

test('a long press on one chart shows that moment on every chart', async ({ app, page }) => {
  await openStoredRide(app);
  await getCharts(app)
    .first()
    .hover({ position: { x: 300, y: 50 } });
  await page.mouse.down();
  await expect.poll(() => readField(app, 'Heart rate')).toMatch(/^1(39|40) bpm$/);
  await expect(field(app, 'After').last()).toHaveAccessibleName('After: 10:00');
  await page.mouse.up();
  await expect(field(app, 'After')).toHaveCount(0);
});

test('a trainer ride leads with its time, and has no map', async ({ app }) => {
  await openStoredRide(app, { without: ['gps'] });
  await expect.poll(() => readField(app, 'Time')).toBe('10:00');
  expect(await readChartNames(app)).toEqual(['Heart rate', 'Power', 'Cadence']);
  await expect(getCharts(app).first()).toContainText('8:00');
  await expect(app.screen.getByRole('img', { name: 'Map of the ride' })).toHaveCount(0);
});

test('a ride with no altitude shows no ascent', async ({ app }) => {
  await openStoredRide(app, { without: ['altitude', 'sensors'] });
  await expect.poll(() => readChartNames(app)).toEqual(['Speed']);
  await expect(field(app, 'Ascent')).toHaveCount(0);
  await expect(getSegments(app)).not.toHaveAccessibleName(/ascent/);
});

test('segments past the tenth have their own screen', async ({ app }) => {
  await openStoredRide(app, { durationS: 890, splitEveryS: 60 });
  await expect(getSegments(app)).toHaveCount(10);
  await app.button('All 15 segments').click();
  await expect(getSegments(app)).toHaveCount(15);
  await expect(getSegments(app).last()).toHaveAccessibleName(/^Segment 15: .* time 0:50/);
  await app.expectAccessible();
});

test('a new name shows in Summary and History, and survives a restart', async ({ app, page }) => {
  const name = 'A & B <1/2> "☕"';
  await openStoredRide(app);
  await submitName(app, name);
  await expect(app.screen.getByRole('heading', { name })).toBeVisible();
  await app.button('Back').click();
  await expect(app.text(name)).toBeVisible();
  await page.reload();
  await expect(app.text(name)).toBeVisible();
});

test('an empty name is rejected', async ({ app }) => {
  await openStoredRide(app);
  await submitName(app, '  ');
  await expect(app.text('Enter a name.')).toBeVisible();
  await app.expectAccessible();
});

test('deleting a ride says that its copies stay, then removes it', async ({ app }) => {
  await openStoredRide(app);
  await app.button('Delete ride').click();
  await expect(app.text(/copies in Health and on Strava stay/)).toBeVisible();
  await app.expectAccessible();

  await app.button('Delete').click();
  await expect(app.text('No rides yet — start your first ride.')).toBeVisible();
  expect(await readStoredRide(app)).toBeNull();
});

test('cancelling the deletion keeps the ride', async ({ app }) => {
  await openStoredRide(app);
  await app.button('Delete ride').click();
  await app.button('Cancel').click();
  await expect(app.button('Delete')).toBeHidden();
  expect(await readStoredRide(app)).not.toBeNull();
});

test('a link to an unknown ride says that it is not on this phone', async ({ app, page }) => {
  await app.open();
  await page.goto('/ride/unknown');
  await expect(app.text('This ride is not on this phone')).toBeVisible();
  await app.expectAccessible();
});
