import type { RunningApp } from '@dev/headless/device';
import { createDeviceWithStrava } from '@dev/strava/device';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const UPLOAD = 'POST /api/v3/uploads';
export const POLL = 'GET /api/v3/uploads/:id';

/** More breaks than the export of a test's ride takes. */
const SETTLING_TASKS = 8;

/** A subscriber's running app at 07:00 UTC, and its Strava. */
export async function launchWithStrava(options?: Parameters<typeof createDeviceWithStrava>[0]) {
  const { device, server } = createDeviceWithStrava(options);
  const app = await device.launch();
  const settle = async () => {
    for (let task = 0; task < SETTLING_TASKS; task++) await device.clock.breathe();
  };
  return {
    device,
    server,
    app,
    /** Second by second, so that each request is made at the moment when it fell due. */
    async wait(durationMs: number) {
      await settle();
      const stepMs = durationMs > HOUR_MS ? MINUTE_MS : 1000;
      for (let passedMs = 0; passedMs < durationMs; passedMs += stepMs) {
        await device.clock.advance(stepMs);
        await settle();
      }
    },
    /** Each as "07:00:30 503". */
    calls: (wanted: string) =>
      server.requests
        .filter(({ call }) => call === wanted)
        .map(({ atMs, status }) => `${new Date(atMs).toISOString().slice(11, 19)} ${status}`),
  };
}

export async function launchConnected(options?: Parameters<typeof launchWithStrava>[0]) {
  const launched = await launchWithStrava(options);
  await launched.app.strava.connect();
  return launched;
}

/** What Summary shows of a ride's upload. */
export async function uploadOf({ rides, store, strava }: RunningApp, rideId: string) {
  const { uploadStatus, remoteActivityId } = (await rides.get(rideId))!.ride;
  const upload = store.get(strava.uploadsAtom).find((each) => each.rideId === rideId);
  return {
    status: uploadStatus,
    activityId: remoteActivityId,
    reason: upload?.reason,
    failedTries: upload?.failedTries,
  };
}
