import type { Route } from '@playwright/test';
import { startSubscriptionServers } from '@dev/pro/subscription-servers';
import type { TestSchema } from '../subscriptions/test-schema';
import { expect, type App } from './app';
import { getAutoSegmentOption, getPaywall, openPaywall } from './pro-steps';
import { test } from './subscription-fixtures';

const DAY_S = 86_400;

const getActiveBadge = (app: App) => app.text(/^Active$/);
const querySubscriptions = (schema: TestSchema) =>
  schema.query('SELECT store, (pro_until > now()) IS TRUE AS pro FROM subscriptions');

async function purchasePro(app: App) {
  await openPaywall(app);
  await app.button('Subscribe').click();
  await expect(getPaywall(app)).toBeHidden();
  await expect(getActiveBadge(app)).toBeVisible();
}

test('the server verifies and stores a purchase', async ({ app, subscriptionServers, schema }) => {
  await app.open({ subscriptionServers });
  const response = app.page.waitForResponse(`${subscriptionServers.serverUrl}/v1/entitlement`);
  await purchasePro(app);
  expect(await (await response).json()).toEqual({ pro: true, checkedAt: expect.any(String) });
  expect(await querySubscriptions(schema)).toEqual([{ store: 'apple', pro: true }]);
});

test('a purchase signed by an untrusted chain is rejected', async ({
  app,
  subscriptionServers,
  schema,
}) => {
  const untrusted = await startSubscriptionServers(schema.url);
  try {
    const { storeUrl } = untrusted.urls;
    await app.open({ subscriptionServers: { ...subscriptionServers, storeUrl } });
    await openPaywall(app);
    await app.button('Subscribe').click();
    await expect(getPaywall(app)).toContainText('The purchase could not be verified');
  } finally {
    await untrusted.stop();
  }
});

test('a subscription is restored on a new phone', async ({ app, subscriptionServers }) => {
  await app.open({ subscriptionServers, subscription: 'active', 'store.knownToPhone': false });
  await app.tab('Settings').click();
  await expect(app.button('Upgrade to Pro')).toBeVisible();

  await app.button('Restore purchases').click();
  await expect(getActiveBadge(app)).toBeVisible();
  await app.expectAccessible();
});

test('a refund revokes Pro on return to the app', async ({ app, subscriptionServers, schema }) => {
  await app.open({ subscriptionServers });
  await purchasePro(app);

  await app.panel('Phone').getByLabel('Unlocked').uncheck();
  await app.panel('Store').getByLabel('Subscription').selectOption('Refunded');
  await expect.poll(() => querySubscriptions(schema)).toEqual([{ store: 'apple', pro: false }]);

  await app.panel('Phone').getByLabel('Unlocked').check();
  await expect(app.button('Upgrade to Pro')).toBeVisible();
});

test('offline, Pro lasts seven days and ends on the eighth', async ({
  app,
  subscriptionServers,
}) => {
  await app.open({ subscriptionServers });
  await purchasePro(app);
  await app.panel('Phone').getByLabel('Online').uncheck();

  await app.advance(7 * DAY_S - 60);
  await app.page.reload();
  await expect(getActiveBadge(app)).toBeVisible();

  await app.advance(120);
  await expect(app.text('Not confirmed')).toBeVisible();
  await app.expectAccessible();
  await getAutoSegmentOption(app, 'Time').click();
  await expect(getPaywall(app)).toContainText('Our server cannot be reached');
});

test('Pro that ended offline resumes after reconnecting', async ({ app, subscriptionServers }) => {
  await app.open({ subscriptionServers });
  await purchasePro(app);
  await app.panel('Phone').getByLabel('Online').uncheck();
  await app.advance(8 * DAY_S);
  await expect(app.text('Not confirmed')).toBeVisible();

  await app.panel('Phone').getByLabel('Online').check();
  await app.advance(300);
  await expect(getActiveBadge(app)).toBeVisible();
});

test('an action tapped while an expired cache is being checked runs after the check', async ({
  app,
  subscriptionServers,
}) => {
  await app.open({ subscriptionServers });
  await purchasePro(app);
  await app.panel('Phone').getByLabel('Unlocked').uncheck();
  await app.advance(8 * DAY_S);
  const pendingRoutes: Route[] = [];
  await app.page.route('**/v1/entitlement', (route) => void pendingRoutes.push(route));

  await app.panel('Phone').getByLabel('Unlocked').check();
  await getAutoSegmentOption(app, 'Time').click();
  await expect(getPaywall(app)).toContainText('Checking your subscription');
  await expect(app.button('Subscribe')).toBeHidden();

  await expect.poll(() => pendingRoutes.length).toBe(1);
  await pendingRoutes[0]!.continue();
  await expect(getAutoSegmentOption(app, 'Time')).toBeChecked();
});
