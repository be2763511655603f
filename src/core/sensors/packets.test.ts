import { encodeUint16, encodeUint32 } from '@dev/sensors/simulated-sensor';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { parseBatteryPercent, parsePacket } from './packets';

const parseHex = (hex: string) => [...Buffer.from(hex.replaceAll(' ', ''), 'hex')];

const CRANK = { count: 0x0201, eventTicks: 0x0403, ticksPerSecond: 1024 };
const WHEEL = { count: 0xf4030201, eventTicks: 0x0605, ticksPerSecond: 1024 };

describe.each([
  ['8-bit heart rate', 'heartRate', '00 96', { hr: 150 }],
  ['16-bit heart rate', 'heartRate', '01 0401', { hr: 260 }],
  ['heart rate with energy and an RR interval', 'heartRate', '1e 96 1000 9a01', { hr: 150 }],
  ['heart rate without contact detection', 'heartRate', '02 96', { hr: 150 }],
  ['heart rate without skin contact', 'heartRate', '04 96', {}],
  ['wheel', 'speedCadence', '01 010203f4 0506', { wheel: WHEEL }],
  ['crank', 'speedCadence', '02 0102 0304', { crank: CRANK }],
  ['wheel and crank', 'speedCadence', '03 010203f4 0506 0102 0304', { wheel: WHEEL, crank: CRANK }],
  ['power', 'power', '0000 2c01', { powerW: 300 }],
  ['negative power', 'power', '0000 f6ff', { powerW: -10 }],
  [
    'power with flags that add no field',
    'power',
    '2a00 2c01 0102 0304',
    { powerW: 300, crank: CRANK },
  ],
  [
    'power with balance, torque, wheel and crank',
    'power',
    '3500 2c01 64 aabb 010203f4 0506 0102 0304',
    { powerW: 300, wheel: { ...WHEEL, ticksPerSecond: 2048 }, crank: CRANK },
  ],
  ['power with extreme forces', 'power', '4000 2c01 9001 ecff', { powerW: 300 }],
  ['power with extreme torques', 'power', '8000 2c01 0008 c0ff', { powerW: 300 }],
  ['power with extreme angles', 'power', '0001 2c01 5ae010', { powerW: 300 }],
  ['power with the top dead spot', 'power', '0002 2c01 0a00', { powerW: 300 }],
  ['power with the bottom dead spot', 'power', '0004 2c01 be00', { powerW: 300 }],
  [
    'power with crank and energy',
    'power',
    '2008 2c01 0102 0304 f401',
    { powerW: 300, crank: CRANK },
  ],
] as const)('%s packet', (_name, profile, hex, expected) => {
  const bytes = parseHex(hex);

  test('is parsed', () => {
    expect(parsePacket(profile, bytes)).toEqual(expected);
  });

  test('is ignored when shorter than its flags require', () => {
    for (let length = 0; length < bytes.length; length++) {
      expect(parsePacket(profile, bytes.slice(0, length))).toBeNull();
    }
  });

  test('tolerates trailing bytes', () => {
    expect(parsePacket(profile, [...bytes, 0xff, 0xff])).toEqual(expected);
  });
});

test('a power packet round-trips with any combination of optional fields', () => {
  const uint16 = fc.nat(0xffff);
  const int16 = fc.integer({ min: -0x8000, max: 0x7fff });
  fc.assert(
    fc.property(
      fc.nat(0x3f),
      int16,
      fc.nat(0xffffffff),
      uint16,
      (flags, powerW, wheelCount, crankCount) => {
        const packet = parsePacket('power', [
          ...encodeUint16(flags),
          ...encodeUint16(powerW),
          ...(flags & 0x01 ? [100] : []),
          ...(flags & 0x04 ? [1, 2] : []),
          ...(flags & 0x10 ? [...encodeUint32(wheelCount), 3, 4] : []),
          ...(flags & 0x20 ? [...encodeUint16(crankCount), 5, 6] : []),
        ])!;
        expect(packet.powerW).toBe(powerW);
        expect(packet.wheel?.count).toBe(flags & 0x10 ? wheelCount : undefined);
        expect(packet.crank?.count).toBe(flags & 0x20 ? crankCount : undefined);
      },
    ),
  );
});

test.each([
  [[0], 0],
  [[100], 100],
  [[255], null],
  [[], null],
])('battery packet %j is %s', (bytes, expected) => {
  expect(parseBatteryPercent(bytes)).toBe(expected);
});
