import { afterAll, expect, test } from 'vitest';
import { runSeededRide } from './seeded-run';
import { startSwiftDriver } from './swift-driver';

const SEEDS = Array.from({ length: 200 }, (_, index) => index + 1);

const { driver, stopProcess } = startSwiftDriver();
const results: Awaited<ReturnType<typeof runSeededRide>>[] = [];
afterAll(stopProcess);

test.each(SEEDS)('the Swift watch and the phone converge: seed %i', async (seed) => {
  results.push(await runSeededRide(driver, seed));
});

test('the seeds cover both phone-owned and watch-owned rides', () => {
  const watchOwnedCount = results.filter(({ wasWatchOwned }) => wasWatchOwned).length;
  expect(watchOwnedCount).toBeGreaterThan(30);
  expect(results.length - watchOwnedCount).toBeGreaterThan(30);
});

test('the seeds cover rides on which the phone stays behind', () => {
  expect(results.filter(({ needsWatchRoute }) => needsWatchRoute).length).toBeGreaterThan(20);
});

test('the seeds verify more than 3,000 heart-rate readings', () => {
  expect(results.reduce((sum, { readingCount }) => sum + readingCount, 0)).toBeGreaterThan(3000);
});
