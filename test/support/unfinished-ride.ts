import type { Device } from '@dev/headless/device';
import { createRideEngine } from '@/core/engine/engine';
import type { LogEntry } from '@/core/ride/log';
import type { Totals } from '@/core/ride/totals';
import { logFormat } from '@/storage/rides/formats';
import { startRide } from './rides';
import { createFullSample } from './scripted-ride';

const SAMPLES_PER_COMMIT = 3;

/**
 * Leaves the database as a kill does after `durationS` of recording with every sensor, and returns
 * the totals at the kill. It inserts the log rows directly, which is much faster than recording.
 */
export async function storeUnfinishedRide(device: Device, durationS: number): Promise<Totals> {
  const app = await device.launch(({ recording }) => recording.scripted.set(true));
  const rideId = await startRide(app);
  const engine = createRideEngine();
  engine.apply({ kind: 'settings', tMs: 0, settings: app.recorder.rideSettings() });
  device.kill();

  const insertChunk = device.sqlite.prepare(
    `INSERT INTO log_chunks (recordingKey, firstMs, source, entries)
     SELECT key, ?, 'live', ? FROM recordings WHERE rideId = ?`,
  );
  for (let second = 1; second <= durationS; second += SAMPLES_PER_COMMIT) {
    const samples: LogEntry[] = [];
    for (let index = 0; index < SAMPLES_PER_COMMIT; index++) {
      samples.push(createFullSample(second + index));
    }
    const bytes = logFormat.pack(samples);
    insertChunk.run(second * 1000, bytes, rideId);
    for (const entry of logFormat.unpack(bytes)) engine.apply(entry);
  }
  return engine.snapshot().ride;
}
