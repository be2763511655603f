import { expect, test } from 'vitest';
import { finishRide, liveRide } from '@test/support/rides';
import {
  createFullSample,
  getWarningTitle,
  readTrack,
  startScriptedRide,
} from '@test/support/scripted-ride';

test('a warning shows for as long as the disk is full', async () => {
  const { app, play } = await startScriptedRide();
  app.phone.basics.diskFull.set(true);
  await play(3, createFullSample);
  expect(getWarningTitle(app)).toBe('The ride is not being saved');
  app.phone.basics.diskFull.set(false);
  await play(3, createFullSample);
  expect(getWarningTitle(app)).toBeUndefined();
});

test('samples and events from a minute with a full disk are stored afterwards', async () => {
  async function recordAndRecover({ isDiskFull }: { isDiskFull: boolean }) {
    const ride = await startScriptedRide();
    await ride.play(30, createFullSample);
    ride.app.phone.basics.diskFull.set(isDiskFull);
    await ride.play(60, createFullSample);
    await ride.app.recorder.lap();
    ride.app.phone.basics.diskFull.set(false);
    await ride.play(30, createFullSample);
    const { totals, segments } = await finishRide(await ride.relaunch());
    return { totals, segmentCount: segments.length };
  }
  const expected = await recordAndRecover({ isDiskFull: false });
  expect(await recordAndRecover({ isDiskFull: true })).toEqual(expected);
});

test("samples are stored after SQLite's own SQLITE_FULL, which interrupts an insert", async () => {
  const ride = await startScriptedRide();
  // SQLite raises a limit below the current page count to that count.
  ride.device.sqlite.pragma('max_page_count = 1');
  await ride.play(300, createFullSample);
  expect(getWarningTitle(ride.app)).toBe('The ride is not being saved');
  ride.device.sqlite.pragma('max_page_count = 100000');
  await ride.play(30, createFullSample);

  await finishRide(await ride.relaunch());
  expect(await readTrack(ride.app, ride.id)).toHaveLength(330);
});

test('a finish that cannot be stored is rejected, and recording continues', async () => {
  const { app, play } = await startScriptedRide();
  await play(30, createFullSample);
  app.phone.basics.diskFull.set(true);
  await expect(app.recorder.finish()).rejects.toThrow('disk is full');
  await play(30, createFullSample);
  app.phone.basics.diskFull.set(false);
  expect((await finishRide(app)).totals.timerTimeS).toBe(60);
});

test('a ride is recovered on a full disk', async () => {
  const { device, play } = await startScriptedRide();
  await play(30, createFullSample);
  const app = await device.launch(({ basics }) => basics.diskFull.set(true));
  expect((await liveRide(app)).ride.timerTimeS).toBe(30);
});

test('a summary that cannot be stored is retried until the ride is in the library', async () => {
  let isDiskFull = true;
  const { app, id, play } = await startScriptedRide({
    onSql(sql) {
      if (isDiskFull && sql.startsWith('insert into "ride_results"'))
        throw new Error('disk is full');
    },
  });
  await play(30, createFullSample);
  await expect(app.recorder.finish()).rejects.toThrow('The ride is kept');
  await play(20);
  isDiskFull = false;
  await play(60);
  expect(await app.rides.list({ limit: 9 })).toMatchObject([{ id }]);
});
