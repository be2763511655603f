import { startSubscriptionServers } from '@dev/pro/subscription-servers';
import type { SubscriptionServers } from '@dev/pro/subscription-state';
import { createTestSchema, type TestSchema } from '../subscriptions/test-schema';
import { test as base, expect, type App } from './app';
import { getAutoSegmentOption, getPaywall, openPaywall } from './pro-steps';

const DAY_S = 86_400;

/** The real subscriptions server on a temporary PostgreSQL schema. */
const test = base.extend<{ schema: TestSchema; subscriptionServers: SubscriptionServers }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
  async schema({}, provide) {
    const schema = await createTestSchema();
    await provide(schema);
    await schema.drop();
  },
  async subscriptionServers({ schema }, provide) {
    const servers = await startSubscriptionServers(schema.url);
    await provide(servers.urls);
    await servers.stop();
  },
});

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
