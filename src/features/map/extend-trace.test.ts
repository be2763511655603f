import { expect, test } from 'vitest';
import { METRES_PER_DEGREE } from '@/core/geo/position';
import { extendTrace } from './extend-trace';

const createPosition = (northM: number) => ({ lat: northM / METRES_PER_DEGREE, lon: 0 });
const trace = { done: [], tail: [0, 10].map(createPosition) };

test('the trace is extended to a rider 30 m ahead of it', () => {
  expect(extendTrace(trace, createPosition(40)).tail).toEqual([0, 10, 40].map(createPosition));
});

test('the trace is not extended to a rider who resumed 20 km away', () => {
  expect(extendTrace(trace, createPosition(20_000))).toBe(trace);
});
