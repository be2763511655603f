import type { ProPlatform } from '@/features/pro/platform';
import { createBilling } from '@/platform/pro/billing';
import { createReceiptVerifier } from '@/platform/pro/verify-receipt';
import type { Entitlement } from '../../server/subscriptions/src/contract';
import type { World } from '../world';
import { createStandInIap } from './iap';
import { createStoreAccount } from './store-account';
import type { SubscriptionServers } from './subscription-state';

export function createProStandIns(world: World) {
  const servers = world
    .remember<Partial<SubscriptionServers>>('subscriptionServers', {
      serverUrl: process.env.EXPO_PUBLIC_DEV_SUBSCRIPTIONS_URL,
      storeUrl: process.env.EXPO_PUBLIC_DEV_APP_STORE_URL,
    })
    .get();
  const serverUp = world.remember('subscriptionServerUp', true);
  const bootedAtMs = world.remember('bootedAtMs', 0);
  const account = createStoreAccount(world, servers.storeUrl);
  const { library, ...store } = createStandInIap(world, account);

  const answerInProcess = async (): Promise<Entitlement> => ({
    pro: account.entitled(),
    checkedAt: new Date(world.clock.nowMs()).toISOString(),
  });

  async function send(url: string, init: RequestInit) {
    if (!world.online.get() || !serverUp.get()) throw new TypeError('Network request failed');
    if (servers.serverUrl) return world.fetch(url, init);
    return { ok: true, status: 200, json: answerInProcess };
  }

  const platform: ProPlatform = {
    billing: createBilling(library, undefined),
    verifyReceipt: createReceiptVerifier(servers.serverUrl ?? 'in-process:', send, world.clock),
    getUptimeMs: () => world.clock.nowMs() - bootedAtMs.get(),
    legalUrls: { terms: 'https://example.com/terms', privacy: 'https://example.com/privacy' },
  };
  return {
    platform,
    ...store,
    subscription: account.subscription,
    serverUp,
    bootedAtMs,
    serverUrl: servers.serverUrl,
  };
}
