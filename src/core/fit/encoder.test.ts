import { readFit } from '@dev/export/read-fit';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { joinBytes, utf8 } from '../bytes';
import { crc16 } from './crc';
import { createFitEncoder } from './encoder';
import { activityProfile } from './profile';

const START_MS = Date.UTC(2027, 4, 3);
const NO_READINGS = {
  lat: null,
  lon: null,
  altM: null,
  hr: null,
  cadenceRpm: null,
  distanceM: null,
  speedMps: null,
  powerW: null,
};

function encode(rows: Partial<Record<keyof typeof NO_READINGS, number | null>>[]) {
  const { write, finish } = createFitEncoder();
  const records = rows.map((row, index) => ({ tMs: index * 1000, ...NO_READINGS, ...row }));
  write(activityProfile(START_MS).record, records);
  return joinBytes(finish());
}

test('the checksum has the check value of CRC-16/ARC, whole or in parts', () => {
  expect(crc16(utf8('123456789'))).toBe(0xbb3d);
  expect(crc16(utf8('6789'), crc16(utf8('12345')))).toBe(0xbb3d);
});

test('any records come back from another reader to the precision of their fields', async () => {
  const reading = (min: number, max: number) => fc.option(fc.double({ min, max, noNaN: true }));
  const record = fc.record({
    lat: reading(-90, 90),
    lon: reading(-180, 180),
    altM: reading(-430, 8849),
    hr: reading(25, 250),
    cadenceRpm: reading(0, 250),
    distanceM: reading(0, 4_000_000),
    speedMps: reading(0, 35),
    powerW: reading(0, 3000),
  });
  const near = (value: number | null, digits: number) =>
    value === null ? undefined : expect.closeTo(value, digits);

  await fc.assert(
    fc.asyncProperty(fc.array(record, { minLength: 1 }), async (rows) => {
      expect((await readFit(encode(rows))).records).toEqual(
        rows.map((row, index) => ({
          timestamp: new Date(START_MS + index * 1000),
          position_lat: near(row.lat, 6),
          position_long: near(row.lon, 6),
          altitude: near(row.altM, 0.6),
          heart_rate: near(row.hr, -0.1),
          cadence: near(row.cadenceRpm, -0.1),
          distance: near(row.distanceM, 1.9),
          speed: near(row.speedMps, 2.9),
          power: near(row.powerW, -0.1),
        })),
      );
    }),
  );
});

test('a value beyond its field stops at the edge, and neither wraps nor goes missing', async () => {
  const { records } = await readFit(
    encode([{ hr: 255, cadenceRpm: 300, powerW: -20, altM: -900 }]),
  );
  expect(records).toMatchObject([{ heart_rate: 254, cadence: 254, power: 0, altitude: -500 }]);
});

test('the reader that these tests trust notices a damaged header and damaged data', async () => {
  for (const at of [2, -4]) {
    const bytes = encode([{ hr: 150, powerW: 200 }]);
    bytes.subarray(at)[0]! ^= 1;
    await expect(readFit(bytes)).rejects.toMatch(/CRC/);
  }
});
