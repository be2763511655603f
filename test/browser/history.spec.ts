import type { RideChange } from '@/features/rides/ride-library';
import { expect, test, type App } from './app';
import { buildHistoryDatabase, copyRides } from './ride-databases';
import { DEFAULT_RIDE_ID, storeRide } from './stored-rides';

const getRideRows = (app: App) => app.screen.getByRole('button', { name: / · \d/ });
const getPeriod = (app: App, name: string) =>
  app.screen.getByRole('group', { name: `This ${name}:` });

/** Opens History on Wednesday 10 June 2026. Two rides have a local date in another month than UTC's. */
async function openFourRides(app: App) {
  await app.open({ clockShiftMs: Date.parse('2026-06-10T12:00:00Z') - Date.now() });
  await storeRide(app, { id: 'may', startedAt: '2026-05-03T12:37:00Z', utcOffsetMin: 600 });
  await storeRide(app, { id: 'today', startedAt: '2026-06-10T07:00:00Z' });
  await storeRide(app, { id: 'december', startedAt: '2026-01-01T03:00:00Z', utcOffsetMin: -480 });
  await storeRide(app, { id: 'june', startedAt: '2026-05-31T22:37:00Z', utcOffsetMin: 600 });
  await app.tab('History').click();
}

function updateRide(app: App, change: RideChange) {
  return app.page.evaluate(
    async (update) => (await workbench.services).rides.update(update.rideId, update.change),
    { rideId: DEFAULT_RIDE_ID, change },
  );
}

test('acceptance 1: History on a fresh install shows its empty state', async ({ app }) => {
  await app.open();
  await app.tab('History').click();
  await expect(app.text('No rides yet — start your first ride.')).toBeVisible();
  await app.expectAccessible();

  await app.button('Go to Ride').click();
  await expect(app.button('Start')).toBeVisible();
});

test('rides are listed newest first, under the month of their local date', async ({ app }) => {
  await openFourRides(app);
  await expect(getRideRows(app).or(app.screen.getByRole('heading', { level: 2 }))).toHaveText([
    'June 2026',
    /Wed 10 Jun · 07:00.*4\.50 km.*10:00/,
    /Mon 1 Jun · 08:37/,
    'May 2026',
    /Sun 3 May · 22:37/,
    'December 2025',
    /Wed 31 Dec · 19:00/,
  ]);
  await app.expectAccessible();
});

test('the period totals count each ride by its local date', async ({ app }) => {
  await openFourRides(app);
  await expect(getPeriod(app, 'week')).toHaveAccessibleName(/: 4\.5 km, 1 ride, 10 min/);
  await expect(getPeriod(app, 'month')).toHaveAccessibleName(/: 9\.0 km, 2 rides, 20 min/);
  await expect(getPeriod(app, 'year')).toHaveAccessibleName(/: 13\.5 km, 3 rides, 30 min/);
});

test('a trainer ride with no distance shows its time, and adds it to the totals', async ({
  app,
}) => {
  await app.open({ clockShiftMs: Date.parse('2026-05-03T12:00:00Z') - Date.now() });
  await storeRide(app, { durationS: 1200, without: ['gps'] });
  await app.tab('History').click();
  await expect(getRideRows(app)).toContainText(/20:00\s*140 bpm/);
  await expect(getPeriod(app, 'week')).toHaveAccessibleName(/1 ride, 20 min/);
});

test('badges follow the sync state of a ride', async ({ app }) => {
  await app.open();
  await storeRide(app);
  await app.tab('History').click();

  await updateRide(app, { healthSaved: true, uploadStatus: 'failed' });
  await expect(getRideRows(app)).toHaveAccessibleName(/ Health Upload failed$/);
  await app.expectAccessible();

  await updateRide(app, { uploadStatus: 'done' });
  await expect(getRideRows(app)).toHaveAccessibleName(/ Health Strava$/);
});

test('a long history scrolls to its oldest ride without rendering every row', async ({ app }) => {
  await app.open();
  await copyRides(await buildHistoryDatabase(90), app.page);
  await app.page.goto('/history');
  await expect(getRideRows(app).first()).toContainText('Ride 90');
  await expect(async () => {
    await getRideRows(app).last().scrollIntoViewIfNeeded();
    await expect(getRideRows(app).last()).toHaveAccessibleName(/^Ride 1 /, { timeout: 200 });
  }).toPass({ intervals: [50], timeout: 60_000 });
  await expect.poll(() => getRideRows(app).count()).toBeLessThan(70);
});

test('a second tap on the History tab scrolls to the newest ride', async ({ app }) => {
  await app.open();
  await copyRides(await buildHistoryDatabase(20), app.page);
  await app.page.goto('/history');
  await app.button(/^Ride 1 /).scrollIntoViewIfNeeded();
  await expect(app.button(/^Ride 20 /)).not.toBeInViewport();
  await app.tab('History').click();
  await expect(app.button(/^Ride 20 /)).toBeInViewport();
});
