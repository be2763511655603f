import { expect, test } from './app';
import { recordRide } from './ride-steps';

test('acceptance 10: with Health denied the ride is saved locally, with the warning', async ({
  app,
  page,
}) => {
  await app.open({ 'health.access': 'none' });
  const rideId = await recordRide(app, 120);
  await page.reload();

  await expect(app.text('Not saved to Health — enable in Settings')).toBeVisible();
  const stored = await page.evaluate(
    async (id) => (await workbench.services).rides.get(id),
    rideId,
  );
  expect(stored?.ride).toMatchObject({ state: 'finished', healthSaved: false });
  await expect(app.panel('Health')).toContainText('Workouts received: 0');
  await app.expectAccessible();
});

test('Retry after a partial save leaves one workout', async ({ app }) => {
  await app.open({ 'health.failure': 'beforeRoute' });
  await recordRide(app, 120);
  await expect(app.text('The route could not be saved')).toBeVisible();

  await app.panel('Health').getByLabel('Saving').selectOption('Works');
  await app.button('Retry').click();
  await expect(app.text(/^Saved to Health$/)).toBeVisible();
  await expect(app.panel('Health')).toContainText('Workouts received: 1');
});

test('a saved ride has a Health badge in History', async ({ app }) => {
  await app.open();
  await recordRide(app, 120);
  await app.button('Back').click();
  await app.tab('History').click();
  await expect(app.text(/^Health$/)).toBeVisible();
});
