import { expect, test } from 'vitest';
import { searchFields } from './search';

test.each([
  ['  MAX  speed', ['maxSpeed']],
  ['eta', ['arrivalTime']],
  ['gradient', ['grade']],
  ['calories', ['energy']],
  ['w/kg', ['powerPerKg']],
  ['30s', ['power30s']],
  ['heart zone', ['hrZone']],
  ['heart-rate zone', ['hrZone']],
  ['lap max speed', ['maxSpeed']],
  ['Prev energy', ['energy']],
  ['[.*', []],
])('searching for "%s" finds %j', (query, expectedTypes) => {
  expect(searchFields(query).flatMap((group) => group.types)).toEqual(expectedTypes);
});
