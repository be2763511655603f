import { writeSync } from 'node:fs';
import { createDevice } from '@dev/headless/device';
import { liveRide, startRide } from '@test/support/rides';

/** Starts or resumes the ride in `databaseFile`, and prints the timer time after each second. */
async function recordUntilKilled(databaseFile?: string) {
  const device = createDevice({ databaseFile, memory: { 'watch.paired': false } });
  const app = await device.launch();
  await startRide(app, 8);
  const { timerTimeS } = (await liveRide(app)).ride;
  await app.recorder.resume();
  for (let second = 1; ; second++) {
    await device.clock.advance(1000);
    writeSync(1, `${timerTimeS + second}\n`);
  }
}

void recordUntilKilled(process.argv[2]);
