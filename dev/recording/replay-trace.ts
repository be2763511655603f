import type { FinishedRide } from '@/core/ride/ride';
import { createDevice, type RunningApp } from '../headless/device';
import { playTrace } from './play-trace';
import { parseTrace } from './trace-file';

/** Rides a CSV trace through the app's own adapters, recorder and storage, on a phone in Node. */
export async function replayTrace(csv: string): Promise<FinishedRide & { app: RunningApp }> {
  const rows = parseTrace(csv);
  const device = createDevice({
    memory: { 'permission.location': 'granted', 'permission.motion': 'granted' },
  });
  const app = await device.launch();
  await app.recorder.start();
  const { id } = app.store.get(app.recorder.rideAtom)!;
  app.phone.world.appActive.set(false);
  playTrace(app, rows);
  await device.clock.advance(rows.at(-1)!.tMs);
  await app.recorder.finish();
  return { ...(await app.rides.get(id))!, app };
}
