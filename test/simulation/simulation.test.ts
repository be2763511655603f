import { expect, test } from 'vitest';
import type { StravaServer } from '@dev/strava/server/strava-server';
import { computeExpectedTotals } from './ground-truth';
import { HEART_RATE_BPM } from './killable-app';
import { runScenario } from './run-scenario';
import { generateScenario } from './scenario';

const RIDE_COUNT = Number(process.env.SIMULATION_RIDE_COUNT ?? 40);
const SEEDS = Array.from({ length: RIDE_COUNT }, (_, index) => index + 1);
const MAX_LOSS_PER_KILL_S = 5;

function expectInRange(name: string, actual: number, min: number, max: number) {
  expect.soft(actual, name).toBeGreaterThanOrEqual(min);
  expect.soft(actual, name).toBeLessThanOrEqual(max);
}

/**
 * The server rejects a duplicate, so its activities cannot show a repeated upload. A poll proves that
 * the app has stored the upload's id, so it has no reason to send the file again.
 */
function countUploadsAfterFirstPoll({ requests }: StravaServer) {
  const calls = requests.map(({ call }) => call);
  const callsAfterPoll = calls.slice(calls.indexOf('GET /api/v3/uploads/:id'));
  return callsAfterPoll.filter((call) => call === 'POST /api/v3/uploads').length;
}

test.each(SEEDS)('a ride under random faults is stored and synced once: seed %i', async (seed) => {
  const { app, device, server, rideId, intervals, kills, lapCount } = await runScenario(
    generateScenario(seed),
  );

  expect(device.sqlite.pragma('integrity_check', { simple: true })).toBe('ok');
  expect(await app.rides.list({ limit: 10 })).toMatchObject([
    { id: rideId, healthSaved: true, uploadStatus: 'done' },
  ]);
  for (const { lostTimeS, writeFailureS } of kills) {
    expectInRange('lostTimeS', lostTimeS, 0, MAX_LOSS_PER_KILL_S + writeFailureS);
  }

  const { totals, segments } = (await app.rides.get(rideId))!;
  const syncedRides = [{ distanceM: expect.closeTo(totals.distanceM, 0) }];
  expect.soft(server.activities).toMatchObject(syncedRides);
  expect.soft(countUploadsAfterFirstPoll(server)).toBe(0);
  expect.soft(app.phone.health.workouts.get()).toMatchObject(syncedRides);

  // Filters restart with each interval, so the tolerances are per interval.
  const expected = computeExpectedTotals(intervals);
  const intervalCount = intervals.length;
  expectInRange('timerTimeS', totals.timerTimeS, expected.timerTimeS - 1, expected.timerTimeS + 1);
  expectInRange(
    'distanceM',
    totals.distanceM,
    expected.distanceM - 2 * intervalCount,
    expected.distanceM + 2 * intervalCount,
  );
  expectInRange(
    'movingTimeS',
    totals.movingTimeS,
    expected.minMovingTimeS - 2 * intervalCount,
    expected.maxMovingTimeS + 2 * intervalCount,
  );
  expectInRange(
    'ascentM',
    totals.ascentM,
    expected.minAscentM - 6 * intervalCount,
    expected.maxAscentM + 1,
  );
  expect.soft(totals.maxSpeedMps).toBeLessThanOrEqual(expected.maxSpeedMps + 0.1);
  expect.soft(totals.avgHr).toBeCloseTo(HEART_RATE_BPM);
  expect.soft(segments.length).toBeLessThanOrEqual(lapCount + 1);
});
