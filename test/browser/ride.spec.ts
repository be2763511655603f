import { expect, test, type App } from './app';
import { field, pageTitle, showPage, startRide, swipePage } from './ride-steps';

const getGpsPower = (app: App) =>
  app.page.evaluate(() => workbench.phone.recording.location.power.get());

const getRecorderState = (app: App) =>
  app.page.evaluate(async () => {
    const { store, recorder } = await workbench.services;
    return store.get(recorder.stateAtom);
  });

const setDiskFull = (app: App, isFull: boolean) =>
  app.page.evaluate((value) => workbench.phone.basics.diskFull.set(value), isFull);

test.beforeEach(({ app }) => app.open({ 'rider.road': 'straight', 'rider.pace': 10 }));

test.describe('before a ride', () => {
  test('a swipe shows the next page, also over the map', async ({ app }) => {
    await swipePage(app, 'left');
    await expect(pageTitle(app)).toHaveAccessibleName('Map, page 2 of 5');
    await swipePage(app, 'left');
    await expect(field(app, 'Grade')).toBeInViewport({ ratio: 0.99 });
    await expect(field(app, 'Speed')).toHaveCount(0);
    await app.expectAccessible();
  });

  test('a swipe back from the first page wraps to the last', async ({ app }) => {
    await swipePage(app, 'right');
    await expect(pageTitle(app)).toHaveAccessibleName('Segment, page 5 of 5');
  });

  test('GPS runs only while the Ride screen is in view', async ({ app }) => {
    await expect.poll(() => getGpsPower(app)).toBe('preview');
    await app.tab('Settings').click();
    await expect.poll(() => getGpsPower(app)).toBe('off');
    await app.tab('Ride').click();
    await expect.poll(() => getGpsPower(app)).toBe('preview');
    await app.page.evaluate(() => workbench.phone.world.appActive.set(false));
    await expect.poll(() => getGpsPower(app)).toBe('off');
  });

  test('the GPS status follows the signal', async ({ app }) => {
    await app.advance(5);
    await expect(app.text('GPS good')).toBeVisible();
    await app.page.evaluate(() => workbench.phone.recording.gpsSignal.set('weak'));
    await app.advance(5);
    await expect(app.text('GPS weak')).toBeVisible();
  });
});

test.describe('20 s into a ride', () => {
  test.beforeEach(async ({ app }) => {
    await startRide(app);
    await app.advance(20);
  });

  test('the controls are at least 64 pt on the smallest phone', async ({ app }) => {
    await app.setWidth(320);
    for (const name of ['Lap', 'Pause', 'Finish']) {
      const { width, height } = (await app.button(name).boundingBox())!;
      expect(Math.min(width, height)).toBeGreaterThanOrEqual(64);
    }
  });

  test('Pause stops the timer until Resume', async ({ app }) => {
    await app.button('Pause').click();
    await expect(app.text(/^Paused$/)).toBeVisible();
    await app.advance(60);
    await expect(field(app, 'Time')).toHaveAccessibleName('Time: 0:20');
    await app.expectAccessible();

    await app.button('Resume').click();
    await expect(app.text(/^Paused$/)).toHaveCount(0);
    await app.advance(10);
    await app.button('Pause').click();
    await expect(field(app, 'Time')).toHaveAccessibleName('Time: 0:30');
  });

  test('Lap moves the segment totals to the previous segment', async ({ app }) => {
    await showPage(app, 'Segment');
    await app.button('Lap').click();
    await expect(field(app, 'Seg time')).toHaveAccessibleName('Seg time: 0:00');
    await expect(field(app, 'Prev time')).toHaveAccessibleName('Prev time: 0:20');
  });

  test('the lap notice covers no field', async ({ app }) => {
    await app.setWidth(320);
    await app.button('Lap').click();
    const notice = (await app.screen.getByRole('region', { name: 'Notice' }).boundingBox())!;
    const firstField = (await field(app, 'Speed').boundingBox())!;
    expect(notice.y + notice.height).toBeLessThanOrEqual(firstField.y);
  });

  test('a paused ride is still shown as paused while Finish asks', async ({ app }) => {
    await app.button('Pause').click();
    await app.button('Finish').click();
    await app.button('Back to ride').waitFor();
    await expect(app.text(/^Paused$/)).toBeVisible();
  });

  test('a finish from the watch opens no sheet', async ({ app, page }) => {
    await page.evaluate(async () => {
      const { recorder } = await workbench.services;
      // Never resolves, so the recorder stays in the `finishing` state.
      recorder.withEachFinishedRide(() => new Promise(() => undefined));
      void recorder.finish();
    });
    await expect.poll(() => getRecorderState(app)).toBe('finishing');
    await expect(app.text('Back to ride')).toHaveCount(0);
  });

  test('a long press changes a field while the ride continues', async ({ app }) => {
    await field(app, 'Ascent').hover();
    await app.page.mouse.down();
    await app.text('Change field').waitFor();
    await app.page.mouse.up();
    await app.advance(65);
    await app.button('Distance and time fields').click();
    await app.button('Elapsed time').click();
    await expect(field(app, 'Elapsed time')).toHaveAccessibleName(/: 1:2\d$/);
    await expect(field(app, 'Ascent')).toHaveCount(0);
  });

  test('a tap on a field does not open the picker', async ({ app }) => {
    await field(app, 'Ascent').click();
    await expect(app.text('Change field')).toHaveCount(0);
  });

  test('a discarded short ride is not in History', async ({ app }) => {
    await app.button('Finish').click();
    await expect(app.text('Discard short ride?')).toBeVisible();
    await app.expectAccessible();
    await app.button('Discard ride').click();
    await app.button('Start').waitFor();
    await expect(field(app, 'Distance')).toHaveAccessibleName('Distance: 0.00 km');
    await app.tab('History').click();
    await expect(app.text('No rides yet')).toBeVisible();
  });

  test('a second tap at the position of Finish returns to the ride', async ({ app }) => {
    await app.button('Finish').click();
    await app.button('Back to ride').waitFor();
    await app.page.mouse.down();
    await app.page.mouse.up();
    await expect(app.button('Back to ride')).toHaveCount(0);
    await expect(app.button('Pause')).toBeVisible();
  });

  test('a failure after the ride has ended is shown as a notice', async ({ app }) => {
    await app.page.evaluate(async () => {
      const { recorder } = await workbench.services;
      recorder.withEachFinishedRide(() => Promise.reject(new Error('disk I/O error')));
    });
    await app.button('Finish').click();
    await app.button('Save ride').click();
    await expect(app.screen.getByRole('region', { name: 'Notice' })).toContainText(
      'disk I/O error',
    );
  });

  test('a failed save shows its cause and can be retried', async ({ app }) => {
    await app.advance(50);
    await setDiskFull(app, true);
    await app.advance(10);
    await app.button('Finish').click();
    await app.button('Save ride').click();
    const sheet = app.screen.getByRole('dialog', { name: 'Finish this ride?' });
    await expect(sheet).toContainText('disk is full');
    await app.expectAccessible();

    await setDiskFull(app, false);
    await app.button('Save ride').click();
    await app.page.waitForURL(/\/ride\//);
    await expect(field(app, 'Distance')).toHaveAccessibleName(/: 0\.(7\d|80) km$/);
  });
});
