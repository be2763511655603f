import fc from 'fast-check';
import { expect, test } from 'vitest';
import { packedRows } from './packed-rows';

const { pack, unpack } = packedRows({ tMs: 1, lon: 1e7 });

test('unpack inverts pack', () => {
  const row = fc.record({
    tMs: fc.option(fc.integer({ min: 0, max: 2 ** 48 })),
    lon: fc.option(fc.integer({ min: -18e8, max: 18e8 }).map((steps) => steps / 1e7)),
  });
  fc.assert(fc.property(fc.array(row), (rows) => void expect(unpack(pack(rows))).toEqual(rows)));
});

test('the encoding matches the documented format', () => {
  expect([...pack([{ tMs: 1000 }, { tMs: 999, lon: 3e-7 }])]).toEqual([
    1, 0b01, 0xd0, 0x0f, 0b11, 1, 6,
  ]);
});

test.each([NaN, Infinity, 1e308])(
  '%d is stored as null and does not affect the next row',
  (lon) => {
    expect(unpack(pack([{ lon }, { lon: 11.5 }])).map((row) => row.lon)).toEqual([null, 11.5]);
  },
);

test('truncated data is rejected', () => {
  expect(() => unpack(Uint8Array.of(1, 0b01, 0xd0))).toThrow('truncated at byte 3');
});

test('an unknown format version is rejected', () => {
  expect(() => unpack(Uint8Array.of(2))).toThrow('unknown format 2');
});
