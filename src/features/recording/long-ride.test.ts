import { expect, test } from 'vitest';
import { createDevice } from '@dev/headless/device';
import { finishRide, liveRide } from '@test/support/rides';
import { storeUnfinishedRide } from '@test/support/unfinished-ride';

const HOUR_S = 3600;

/** `readCounts` has one element per slice of work: the number of log queries in it. */
async function launchWithUnfinishedRide(durationS: number) {
  const readCounts = [0];
  const device = createDevice({
    onSql(sql) {
      if (sql.includes('from "log_chunks"')) readCounts[readCounts.length - 1]!++;
    },
  });
  const expectedTotals = await storeUnfinishedRide(device, durationS);
  const app = await device.launch(({ platform }) => {
    const { breathe } = platform.clock;
    platform.clock.breathe = () => {
      readCounts.push(0);
      return breathe();
    };
  });
  return { app, expectedTotals, readCounts };
}

test('a 17-hour ride is recovered with the totals that it had before the kill', async () => {
  const { app, expectedTotals } = await launchWithUnfinishedRide(17 * HOUR_S);
  expect((await liveRide(app)).ride).toEqual({
    ...expectedTotals,
    elapsedTimeS: expect.closeTo(17 * HOUR_S),
  });
});

test('launch does not wait for the replay', async () => {
  const { app } = await launchWithUnfinishedRide(HOUR_S);
  expect(app.store.get(app.recorder.stateAtom)).toBe('paused');
  expect(app.store.get(app.recorder.liveAtom)).toBeNull();
});

test('recovery reads the log in slices', async () => {
  const { app, readCounts } = await launchWithUnfinishedRide(HOUR_S);
  await liveRide(app);
  expect(readCounts.filter((count) => count > 0).length).toBeGreaterThan(10);
  expect(Math.max(...readCounts)).toBeLessThanOrEqual(2);
});

test('a finish reads the log in slices', async () => {
  const { app, readCounts } = await launchWithUnfinishedRide(HOUR_S);
  await liveRide(app);
  readCounts.fill(0);
  await finishRide(app);
  expect(readCounts.filter((count) => count > 0).length).toBeGreaterThan(10);
  expect(Math.max(...readCounts)).toBeLessThanOrEqual(2);
});
