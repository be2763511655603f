import type { Device, RunningApp } from '@dev/headless/device';
import type { FinishedRide } from '@/core/ride/ride';
import type { LiveRide } from '@/core/ride/totals';

/**
 * Allows what a ride needs, presses Start and gives the ride's id. With `speedMps` the rider keeps
 * that speed on a straight, level road; without, they ride as the stand-in is set (the demo loop).
 */
export async function startRide(app: RunningApp, speedMps?: number): Promise<string> {
  if (speedMps !== undefined) {
    app.phone.recording.rider.road.set('straight');
    app.phone.recording.rider.pace.set(speedMps);
  }
  for (const permission of Object.values(app.permissions)) await permission.request();
  await app.recorder.start();
  return app.store.get(app.recorder.rideAtom)!.id;
}

export async function finishRide({ store, recorder, rides }: RunningApp): Promise<FinishedRide> {
  const { id } = store.get(recorder.rideAtom)!;
  await recorder.askToFinish();
  await recorder.finish();
  return (await rides.get(id))!;
}

export async function recordRide(
  device: Device,
  app: RunningApp,
  { seconds = 120, speedMps }: { seconds?: number; speedMps?: number } = {},
): Promise<FinishedRide> {
  await startRide(app, speedMps);
  await device.clock.advance(seconds * 1000);
  return finishRide(app);
}

/** The live values, once a recovered ride has been replayed. No time passes. */
export async function liveRide({ store, recorder, clock }: RunningApp): Promise<LiveRide> {
  if (!store.get(recorder.rideAtom)) throw new Error('No ride is running.');
  while (!store.get(recorder.liveAtom)) await clock.breathe();
  return store.get(recorder.liveAtom)!;
}
