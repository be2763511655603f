import { test } from 'vitest';
import { runSeededRide } from '@test/watch/seeded-run';
import { createStandInDriver } from '@test/watch/stand-in-driver';

// `npm run test:watch` runs 200 seeds against the Swift model.
const SEEDS = Array.from({ length: 20 }, (_, index) => index + 1);

test.each(SEEDS)('the stand-in watch and the phone converge: seed %i', async (seed) => {
  await runSeededRide(createStandInDriver(), seed);
});
