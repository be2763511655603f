import type { DevServer } from '../dev-server';
import { startSubscriptionServers } from './subscription-servers';

export async function startSubscriptionsForDev(port: number): Promise<DevServer> {
  const databaseUrl = process.env.DATABASE_URL;
  if (!databaseUrl) {
    console.log('DATABASE_URL is not set, so Pro uses a stand-in for the subscriptions server.');
    return { env: {}, stop: async () => undefined };
  }
  const { urls, stop } = await startSubscriptionServers(databaseUrl, port);
  console.log(`The subscriptions server is at ${urls.serverUrl}`);
  const env = {
    EXPO_PUBLIC_DEV_SUBSCRIPTIONS_URL: urls.serverUrl,
    EXPO_PUBLIC_DEV_APP_STORE_URL: urls.storeUrl,
  };
  return { env, stop };
}
