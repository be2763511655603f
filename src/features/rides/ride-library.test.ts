import { expect, test } from 'vitest';
import { createDevice, type RunningApp } from '@dev/headless/device';
import { createFullSample, readTrack } from '@test/support/scripted-ride';

const RIDE_TABLES = [
  'recordings',
  'log_chunks',
  'late_heart_rates',
  'ride_results',
  'track_chunks',
];

function storeRide(
  { recorder }: RunningApp,
  id: string,
  { startedAt = '2027-05-03T07:00:00Z', utcOffsetMin = 0, sampleCount = 20 } = {},
) {
  const log = Array.from({ length: sampleCount }, (_, second) => createFullSample(second));
  return recorder.importLog({ id, startedAt, utcOffsetMin }, log);
}

test('pagination lists every ride once, newest first, also with equal start times', async () => {
  const app = await createDevice().launch();
  for (const [id, day] of Object.entries({ a: 2, b: 2, c: 2, d: 1, e: 3 })) {
    await storeRide(app, id, { startedAt: `2027-05-0${day}T07:00:00Z` });
  }
  const firstPage = await app.rides.list({ limit: 2 });
  const secondPage = await app.rides.list({ limit: 9, after: firstPage.at(-1) });
  expect([...firstPage, ...secondPage].map(({ id }) => id)).toEqual(['e', 'c', 'b', 'a', 'd']);
});

test("period totals use each ride's local date", async () => {
  const app = await createDevice().launch();
  await storeRide(app, 'monday', { startedAt: '2027-05-02T20:00:00Z', utcOffsetMin: 600 });
  await storeRide(app, 'sunday', {
    startedAt: '2027-05-03T02:00:00Z',
    utcOffsetMin: -360,
    sampleCount: 60,
  });
  const { distanceM } = (await app.rides.get('monday'))!.ride;
  expect(await app.rides.totalsSince('2027-05-03')).toMatchObject({ rideCount: 1, distanceM });
});

test('a period without rides has zero totals', async () => {
  const app = await createDevice().launch();
  const expected = { rideCount: 0, distanceM: 0, durationS: 0, ascentM: 0 };
  expect(await app.rides.totalsSince('2027-05-04')).toEqual(expected);
});

test('no library query scans or sorts a table', async () => {
  const statements: string[] = [];
  const device = createDevice({ onSql: (sql) => statements.push(sql) });
  const app = await device.launch();
  await storeRide(app, 'ride');
  await device.clock.advance(1000);

  statements.length = 0;
  await app.rides.list({ limit: 9, after: (await app.rides.get('ride'))!.ride });
  await app.rides.totalsSince('2027-05-03');
  await readTrack(app, 'ride');
  expect(statements).toHaveLength(5);
  for (const sql of statements) {
    const plan = device.sqlite.prepare(`EXPLAIN QUERY PLAN ${sql.replaceAll('?', "'1'")}`).all();
    expect(JSON.stringify(plan)).not.toMatch(/SCAN|TEMP B-TREE/);
  }
});

test('a track that late data rewrote is complete and in order', async () => {
  const app = await createDevice().launch();
  await storeRide(app, 'ride', { sampleCount: 6500 });
  await app.recorder.addLateHeartRate('ride', [{ tMs: 1000, hr: 120 }]);

  const expectedTimesMs = Array.from({ length: 6500 }, (_, second) => second * 1000);
  expect((await readTrack(app, 'ride')).map(({ tMs }) => tMs)).toEqual(expectedTimesMs);
});

test('removing a ride deletes its rows from every table', async () => {
  const device = createDevice();
  const app = await device.launch();
  const listNonEmptyTables = () =>
    RIDE_TABLES.filter((table) => device.sqlite.prepare(`SELECT 1 FROM ${table}`).get());
  await storeRide(app, 'ride');
  await app.recorder.addLateHeartRate('ride', [{ tMs: 1000, hr: 120 }]);
  expect(listNonEmptyTables()).toEqual(RIDE_TABLES);

  await app.rides.remove('ride');
  expect(listNonEmptyTables()).toEqual([]);
});
