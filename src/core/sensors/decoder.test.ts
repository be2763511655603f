import { createRotor, encodeUint16, encodeUint32 } from '@dev/sensors/simulated-sensor';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { createDecoder } from './decoder';
import { SENSOR_PROFILES } from './profiles';

const CIRCUMFERENCE_MM = 2000;

type RevolutionEvent = [receivedS: number, count: number, eventTicks: number];

function decodeEvents(kind: 'wheel' | 'crank', events: RevolutionEvent[]) {
  const decodePacket = createDecoder('speedCadence');
  return events.map(([receivedS, count, eventTicks]) => {
    const prefix = kind === 'wheel' ? [1, ...encodeUint32(count)] : [2, ...encodeUint16(count)];
    return decodePacket(
      [...prefix, ...encodeUint16(eventTicks)],
      receivedS * 1000,
      CIRCUMFERENCE_MM,
    );
  });
}

const decodeLast = (kind: 'wheel' | 'crank', ...events: RevolutionEvent[]) =>
  decodeEvents(kind, events).at(-1);

test('the first packet only sets the baseline', () => {
  expect(decodeLast('wheel', [0, 5000, 100])).toEqual({});
});

describe('repeated counters', () => {
  test('give no value between two slow revolutions', () => {
    expect(decodeLast('crank', [0, 0, 0], [2, 1, 2048], [3, 1, 2048])).toEqual({});
  });

  test('do not affect the rate of the next slow revolution', () => {
    expect(decodeLast('crank', [0, 0, 0], [1, 0, 0], [2, 1, 2048])).toEqual({ cadenceRpm: 30 });
  });

  test('give cadence 0 within 3 s', () => {
    expect(decodeLast('crank', [0, 0, 0], [1, 1, 1024], [4, 1, 1024])).toEqual({ cadenceRpm: 0 });
  });

  test('give speed 0 within 3 s', () => {
    const measurement = decodeLast('wheel', [0, 0, 0], [1, 4, 1024], [4, 4, 1024]);
    expect(measurement).toEqual({ wheelSpeedMps: 0, wheelM: 0 });
  });

  test('an unchanged event time means no new revolution', () => {
    expect(decodeLast('wheel', [0, 0, 0], [1, 4, 1024], [2, 5, 1024])).toEqual({});
  });
});

describe('wrap-around', () => {
  test('of the wheel count and clock gives the correct speed and distance', () => {
    const measurement = decodeLast('wheel', [0, 2 ** 32 - 1, 65_024], [1, 3, 512]);
    expect(measurement).toEqual({ wheelSpeedMps: 8, wheelM: 8 });
  });

  test('of the crank count and clock gives the correct cadence', () => {
    expect(decodeLast('crank', [0, 65_535, 65_024], [1, 1, 512])).toEqual({ cadenceRpm: 120 });
  });

  test('during a long gap gives the distance but no speed', () => {
    expect(decodeLast('wheel', [0, 0, 0], [65, 10, 1024])).toEqual({ wheelM: 20 });
  });
});

describe('a counter that restarts from 0', () => {
  test('adds no distance', () => {
    expect(decodeLast('wheel', [0, 5000, 0], [1, 5004, 1024], [2, 0, 0])).toEqual({});
  });

  test('is the baseline for the next packet', () => {
    const measurement = decodeLast('wheel', [0, 5000, 9000], [1, 0, 0], [2, 4, 1024]);
    expect(measurement).toEqual({ wheelSpeedMps: 8, wheelM: 8 });
  });

  test('is not mistaken for a wrap of the crank count', () => {
    expect(decodeLast('crank', [0, 65_500, 40_000], [1, 0, 0])).toEqual({});
  });
});

test('rolling backwards adds no distance', () => {
  expect(decodeLast('wheel', [0, 100, 0], [1, 99, 1024])).toEqual({});
});

test('the first revolution after a stop does not average the stop into the cadence', () => {
  expect(decodeLast('crank', [0, 0, 0], [20, 1, 20_480])).toEqual({ cadenceRpm: 0 });
});

test('two revolutions after a short stop do not average the stop into the cadence', () => {
  expect(decodeLast('crank', [0, 0, 0], [2, 0, 0], [3, 2, 3277])).toEqual({});
});

test('a sensor that notifies every 3 s gives its cadence', () => {
  expect(decodeLast('crank', [0, 0, 0], [3, 4, 3072])).toEqual({ cadenceRpm: 80 });
});

test.each([
  ['a heart rate of 0', 'heartRate', [0, 0], {}],
  ['a heart rate of 255', 'heartRate', [0, 255], {}],
  ['32,767 W', 'power', [0, 0, 0xff, 0x7f], {}],
  ['negative power', 'power', [0, 0, 0xf6, 0xff], { powerW: 0 }],
] as const)('%s is not passed on', (_name, profile, bytes, expected) => {
  expect(createDecoder(profile)(bytes, 0, CIRCUMFERENCE_MM)).toEqual(expected);
});

describe('properties', () => {
  const initialCount = fc.oneof(
    fc.nat(),
    fc.nat(500).map((offset) => 2 ** 32 - 1 - offset),
  );

  test('total distance equals the revolutions, with any stops, gaps and wraps', () => {
    const step = fc.record({
      durationS: fc.oneof(fc.constant(1), fc.integer({ min: 1, max: 200 })),
      rateHz: fc.nat(120).map((tenths) => tenths / 10),
    });
    fc.assert(
      fc.property(
        initialCount,
        fc.nat(63),
        fc.array(step, { maxLength: 60 }),
        (count, clockS, steps) => {
          const rotor = createRotor(count, clockS);
          const events: RevolutionEvent[] = [[0, count, rotor.getEventTicks(1024)]];
          let nowS = 0;
          for (const { durationS, rateHz } of steps) {
            nowS += durationS;
            rotor.rotateFor(durationS, rateHz);
            events.push([nowS, rotor.getCount(), rotor.getEventTicks(1024)]);
          }
          const totalM = decodeEvents('wheel', events).reduce(
            (sum, { wheelM = 0 }) => sum + wheelM,
            0,
          );
          expect(totalM).toBe((rotor.getCount() - count) * 2);
        },
      ),
    );
  });

  test('a constant speed is measured within 0.5% from any counter values', () => {
    fc.assert(
      fc.property(
        initialCount,
        fc.nat(63),
        fc.integer({ min: 2, max: 30 }),
        (count, clockS, speedMps) => {
          const rotor = createRotor(count, clockS);
          const events = Array.from({ length: 70 }, (_, second): RevolutionEvent => {
            rotor.rotateFor(1, speedMps / 2);
            return [second, rotor.getCount(), rotor.getEventTicks(1024)];
          });
          const errors = decodeEvents('wheel', events)
            .slice(1)
            .map(({ wheelSpeedMps }) => Math.abs(wheelSpeedMps! / speedMps - 1));
          expect(Math.max(...errors)).toBeLessThan(0.005);
        },
      ),
    );
  });

  test('arbitrary bytes never give a negative or non-finite value', () => {
    const packets = fc.array(fc.array(fc.nat(255), { maxLength: 20, size: 'max' }));
    fc.assert(
      fc.property(fc.constantFrom(...SENSOR_PROFILES), packets, (profile, stream) => {
        const decodePacket = createDecoder(profile);
        const values = stream.flatMap((bytes, index) =>
          Object.values(decodePacket(bytes, index * 1000, CIRCUMFERENCE_MM)),
        );
        expect(values.filter((value) => !Number.isFinite(value) || value < 0)).toEqual([]);
      }),
      { numRuns: 500 },
    );
  });
});
