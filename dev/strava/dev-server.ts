import type { DevServer } from '../dev-server';

export async function startStravaForDev(_port: number): Promise<DevServer> {
  return { env: {}, stop: async () => undefined };
}
