import type { NumberRule } from '../typed-input';

export const DEFAULT_CIRCUMFERENCE_MM = 2105;

export const CIRCUMFERENCE_RULE: NumberRule = { min: 900, max: 3000, unit: 'mm', decimals: 0 };

/** Nominal values. Rim width, pressure and load change the real circumference. */
export const WHEEL_SIZES = [
  { name: '700 × 23c', circumferenceMm: 2096 },
  { name: '700 × 25c', circumferenceMm: 2105 },
  { name: '700 × 28c', circumferenceMm: 2136 },
  { name: '700 × 30c', circumferenceMm: 2146 },
  { name: '700 × 32c', circumferenceMm: 2155 },
  { name: '700 × 35c', circumferenceMm: 2168 },
  { name: '700 × 38c', circumferenceMm: 2180 },
  { name: '700 × 40c', circumferenceMm: 2200 },
  { name: '700 × 45c', circumferenceMm: 2242 },
  { name: '29 × 2.1', circumferenceMm: 2288 },
  { name: '29 × 2.3', circumferenceMm: 2326 },
  { name: '27.5 × 2.25', circumferenceMm: 2182 },
  { name: '26 × 2.1', circumferenceMm: 2068 },
  { name: '20 × 1.75', circumferenceMm: 1515 },
  { name: '16 × 1-3/8', circumferenceMm: 1282 },
];
