import { startSubscriptionServers } from '@dev/pro/subscription-servers';
import type { SubscriptionServers } from '@dev/pro/subscription-state';
import { createTestSchema, type TestSchema } from '../subscriptions/test-schema';
import { test as base } from './app';

/** The real subscriptions server on a temporary PostgreSQL schema. */
export const test = base.extend<{ schema: TestSchema; subscriptionServers: SubscriptionServers }>({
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
