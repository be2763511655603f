import { expect, test, type App } from './app';
import { getAutoSegmentOption, getPaywall, openPaywall } from './pro-steps';
import { storeRide } from './stored-rides';

const getMessage = (app: App) => getPaywall(app).getByRole('alert');

test('the paywall lists the features with the store’s price and period', async ({ app }) => {
  await app.open();
  await openPaywall(app);
  await expect(getPaywall(app).getByRole('listitem')).toContainText([
    'Routes',
    'Upload to Strava',
    'Auto-segments',
    'GPX and FIT export',
  ]);
  await expect(getPaywall(app)).toContainText('$19.99 a year');
  await app.expectAccessible();
});

test('the paywall links to the terms and the privacy policy', async ({ app }) => {
  await app.open();
  await openPaywall(app);
  await getPaywall(app).getByRole('link', { name: 'Terms of use' }).click();
  await expect(app.panel('Phone')).toContainText('Opened https://example.com/terms');
  await getPaywall(app).getByRole('link', { name: 'Privacy policy' }).click();
  await expect(app.panel('Phone')).toContainText('Opened https://example.com/privacy');
});

for (const [payment, expectedMessage] of [
  ['cancelled', 'Purchase cancelled'],
  ['refused', 'The store refused the purchase'],
] as const) {
  test(`a ${payment} payment shows a message and leaves the free tier in effect`, async ({
    app,
  }) => {
    await app.open({ 'store.payment': payment });
    await openPaywall(app);
    await app.button('Subscribe').click();
    await expect(getMessage(app)).toContainText(expectedMessage);
    await app.expectAccessible();

    await app.button('Close').click();
    await expect(app.button('Upgrade to Pro')).toBeVisible();
  });
}

test('a pending payment grants Pro when it is approved', async ({ app }) => {
  await app.open({ 'store.payment': 'pending' });
  await openPaywall(app);
  await app.button('Subscribe').click();
  await expect(getMessage(app)).toContainText('Waiting for approval');

  await app.panel('Store').getByRole('button', { name: 'Approve payment' }).click();
  await expect(getPaywall(app)).toBeHidden();
  await expect(app.text(/^Active$/)).toBeVisible();
});

test('a payment during a server outage grants Pro when the server recovers', async ({ app }) => {
  await app.open({ subscriptionServerUp: false });
  await openPaywall(app);
  await app.button('Subscribe').click();
  await expect(getMessage(app)).toContainText('Our server cannot be reached');
  await expect(app.button('Subscribe')).toBeHidden();
  await app.expectAccessible();

  await app.panel('Store').getByLabel('Server up').check();
  await app.advance(5);
  await expect(getPaywall(app)).toBeHidden();
  await expect(app.text(/^Active$/)).toBeVisible();
});

test('restoring without a subscription shows a message', async ({ app }) => {
  await app.open();
  await openPaywall(app);
  await getPaywall(app).getByRole('button', { name: 'Restore purchases' }).click();
  await expect(getMessage(app)).toContainText('Nothing to restore');
});

test('a price that fails to load can be retried', async ({ app }) => {
  await app.open({ online: false });
  await openPaywall(app);
  await expect(getMessage(app)).toContainText('The store cannot be reached');
  await expect(app.button('Subscribe')).toBeHidden();
  await app.expectAccessible();

  await app.panel('Phone').getByLabel('Online').check();
  await app.button('Try again').click();
  await expect(app.button('Subscribe')).toBeEnabled();
});

test('the tapped export runs after the purchase', async ({ app }) => {
  await app.open();
  await storeRide(app, { id: 'ride-1' });
  await app.page.goto('/ride/ride-1');
  await app.button(/^Export GPX/).click();
  await app.button('Subscribe').click();
  await expect
    .poll(() => app.page.evaluate(() => workbench.phone.exports.lastShared.get()?.name ?? ''))
    .toMatch(/\.gpx$/);
});

test('the tapped auto-segment mode is applied after the purchase', async ({ app }) => {
  await app.open();
  await app.tab('Settings').click();
  await getAutoSegmentOption(app, 'Distance').click();
  await app.button('Subscribe').click();
  await expect(getAutoSegmentOption(app, 'Distance')).toBeChecked();
});

test('the locked auto-segments row enables distance splits after the purchase', async ({ app }) => {
  await app.open();
  await app.tab('Settings').click();
  await app.button(/^Split rides automatically/).click();
  await app.button('Subscribe').click();
  await expect(getAutoSegmentOption(app, 'Distance')).toBeChecked();
});
