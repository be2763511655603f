import { expect, test } from 'vitest';
import { createBreathe } from './time-slicing';

test.each([
  { sliceMs: 1, expected: 10 },
  { sliceMs: 20, expected: 120 },
])('120 slices of $sliceMs ms yield $expected times', async ({ sliceMs, expected }) => {
  let nowMs = 0;
  let yieldCount = 0;
  const breathe = createBreathe({
    steadyMs: () => nowMs,
    after(_, callback) {
      yieldCount++;
      callback();
      return () => undefined;
    },
  });
  for (let index = 0; index < 120; index++) {
    nowMs += sliceMs;
    await breathe();
  }
  expect(yieldCount).toBe(expected);
});
