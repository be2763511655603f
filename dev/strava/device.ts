import { createDevice, type Device, type DeviceOptions } from '../headless/device';
import { createStravaServer, type StravaServer } from './server/strava-server';

interface Options extends Omit<DeviceOptions, 'fetch'> {
  /** Stands between the app and the server, to watch, spoil or cut off a request. */
  onRequest?(send: () => Promise<Response>, url: string): Promise<Response>;
}

/** A subscriber's phone and a Strava of its own, in one process and on one virtual clock. */
export function createDeviceWithStrava({ onRequest = (send) => send(), ...options }: Options = {}) {
  const server: StravaServer = createStravaServer(() => device.clock.nowMs());
  const device: Device = createDevice({
    ...options,
    memory: { subscription: 'active', stravaUrl: 'http://strava.invalid', ...options.memory },
    fetch: (url, init) => onRequest(() => server.fetch(url, init), String(url)),
  });
  return { device, server };
}
