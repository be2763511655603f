import type { Clock } from '@/core/clock';
import { withTimeout } from '@/core/with-timeout';
import type { ProPlatform } from '@/features/pro/platform';
import { ENTITLEMENT_PATH, entitlementSchema } from '../../../server/subscriptions/src/contract';

const TIMEOUT_MS = 20_000;

export function createReceiptVerifier(
  serverUrl: string | undefined,
  send: (url: string, init: RequestInit) => Promise<Pick<Response, 'ok' | 'status' | 'json'>>,
  clock: Clock,
): ProPlatform['verifyReceipt'] {
  if (!serverUrl) return null;
  return (receipt) =>
    withTimeout(clock, TIMEOUT_MS, async (signal) => {
      const response = await send(serverUrl.replace(/\/$/, '') + ENTITLEMENT_PATH, {
        method: 'POST',
        headers: { 'content-type': 'application/json' },
        body: JSON.stringify(receipt),
        signal,
      });
      if (!response.ok) throw new Error(`The subscriptions server answered ${response.status}.`);
      return entitlementSchema.parse(await response.json());
    });
}
