import { listen } from '@dev/strava/server/listen';
import { createStravaServer, type StravaServer } from '@dev/strava/server/strava-server';
import { SUBSCRIBER } from '../support/routes';
import { test as base, expect, type App } from './app';
import { recordRide } from './ride-steps';

const RETRY_DELAYS_S = [30, 120, 480, 1920];
const FIRST_POLL_DELAY_S = 2;

/** Starts a stand-in Strava server for the test, and opens a subscriber's app at Settings. */
const test = base.extend<{ strava: StravaServer }>({
  strava: [
    async ({ app }, provide) => {
      const server = createStravaServer();
      const { url, stop } = await listen(server.fetch);
      await app.open({ ...SUBSCRIBER.memory, stravaUrl: url });
      await app.tab('Settings').click();
      await provide(server);
      await stop();
    },
    { auto: true },
  ],
});

async function connectAccount(app: App) {
  await app.button(/^Connect with Strava/).click();
  await expect(app.button('Disconnect Strava')).toBeVisible();
}

async function waitForUpload(app: App) {
  await expect(app.text('Processing on Strava')).toBeVisible();
  await app.advance(FIRST_POLL_DELAY_S);
  await expect(app.button('View on Strava')).toBeVisible();
}

test('acceptance 8: an upload is queued offline and done after reconnecting', async ({
  app,
  strava,
}) => {
  await connectAccount(app);
  await app.panel('Phone').getByLabel('Online').uncheck();
  const rideId = await recordRide(app, 90);
  await expect(app.text('Queued for Strava')).toBeVisible();
  await expect(app.text('Waiting for a connection.')).toBeVisible();
  await app.expectAccessible();

  await app.panel('Phone').getByLabel('Online').check();
  await waitForUpload(app);
  expect(strava.activities).toMatchObject([{ externalId: rideId }]);
  await app.expectAccessible();
});

test('History shows the upload status, also after a restart', async ({ app, page }) => {
  await connectAccount(app);
  await app.panel('Phone').getByLabel('Online').uncheck();
  await recordRide(app, 90);
  await page.goto('/history');
  await app.text('Upload queued').click();

  await app.panel('Phone').getByLabel('Online').check();
  await waitForUpload(app);
  await app.button('Back').click();
  await expect(app.text(/^Strava$/)).toBeVisible();
});

test('View on Strava opens the uploaded activity', async ({ app, strava }) => {
  await connectAccount(app);
  await recordRide(app, 90);
  await waitForUpload(app);
  await app.button('View on Strava').click();
  await expect(app.panel('Phone')).toContainText(
    `https://www.strava.com/activities/${strava.activities[0]!.id}`,
  );
});

test('Retry completes an upload that failed after 5 attempts', async ({ app, strava }) => {
  strava.control({ fault: 'serverError' });
  await recordRide(app, 90);
  await app.button('Upload to Strava').click();
  for (const [index, delayS] of RETRY_DELAYS_S.entries()) {
    await expect(app.text(`Try ${index + 2} of 5`)).toBeVisible();
    await app.advance(delayS);
  }
  await expect(app.text('Upload failed')).toBeVisible();
  await expect(app.text('Strava is having trouble (HTTP 503).')).toBeVisible();
  await app.expectAccessible();

  strava.control({ fault: 'none' });
  await app.button('Retry').click();
  await waitForUpload(app);
});

test('connecting without the upload scope shows an error', async ({ app }) => {
  await app.panel('Strava').getByLabel('Rider, when asked').selectOption('Unticks uploads');
  await app.button(/^Connect with Strava/).click();
  await expect(app.text('Uploading was not allowed.')).toBeVisible();
  await expect(app.button(/^Connect with Strava/)).toBeEnabled();
});

test('Disconnect revokes the authorization after a confirmation', async ({ app, strava }) => {
  await connectAccount(app);
  await app.expectAccessible();
  await app.button('Disconnect Strava').click();
  await app.expectAccessible();
  expect(strava.control().authorized).toBe(true);

  await app.button('Disconnect').click();
  await expect(app.text('Strava disconnected')).toBeVisible();
  await expect(app.button(/^Connect with Strava/)).toBeVisible();
  expect(strava.control().authorized).toBe(false);
});
