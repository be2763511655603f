import type { DevServer } from '../dev-server';

export async function startSubscriptionsForDev(_port: number): Promise<DevServer> {
  return { env: {}, stop: async () => undefined };
}
