import type { SensorProfile } from '@/core/sensors/profiles';
import type { World } from '../world';

/** The circumference of the simulated wheel, a 700 × 25c. */
const WHEEL_CIRCUMFERENCE_M = 2.105;

/** The true values that the sensors measure. */
export interface RiderOutput {
  speedMps: number;
  cadenceRpm: number;
  powerW: number;
  hr: number;
}

const SENSOR_MODELS = {
  strap: { name: 'HRM 48213', profile: 'heartRate', hasWheel: false, hasCrank: false },
  speed: { name: 'SPD 20977', profile: 'speedCadence', hasWheel: true, hasCrank: false },
  cadence: { name: 'CAD 31560', profile: 'speedCadence', hasWheel: false, hasCrank: true },
  powerMeter: { name: 'Power pedals 7731', profile: 'power', hasWheel: false, hasCrank: true },
  trainer: { name: 'Smart trainer 5C2E', profile: 'power', hasWheel: true, hasCrank: true },
} as const;

export type SensorId = keyof typeof SENSOR_MODELS;
export type SimulatedSensor = ReturnType<typeof createSimulatedSensor>;

export const encodeUint16 = (value: number) => [value & 0xff, (value >>> 8) & 0xff];
export const encodeUint32 = (value: number) => [
  ...encodeUint16(value),
  ...encodeUint16(value >>> 16),
];

/** A wheel or crank with the cumulative count and last event time that a sensor reports. */
export function createRotor(initialCount: number, initialClockS: number) {
  let revolutions = initialCount;
  let clockS = initialClockS;
  let eventS = initialClockS;
  return {
    getCount: () => Math.floor(revolutions),
    getEventTicks: (ticksPerSecond: number) => Math.round(eventS * ticksPerSecond),
    rotateFor(durationS: number, rateHz: number) {
      const previousCount = Math.floor(revolutions);
      revolutions += durationS * rateHz;
      clockS += durationS;
      if (Math.floor(revolutions) > previousCount) eventS = clockS - (revolutions % 1) / rateHz;
    },
  };
}

export function createSimulatedSensor(world: World, id: SensorId, getOutput: () => RiderOutput) {
  const { name, profile, hasWheel, hasCrank } = SENSOR_MODELS[id];
  // Every counter starts near its maximum, so that it wraps in the first minute.
  let wheel = createRotor(2 ** 32 - 100, 50);
  let crank = createRotor(2 ** 16 - 40, 50);
  let updatedMs = world.clock.steadyMs();

  const encodeWheel = (ticksPerSecond: number) =>
    hasWheel
      ? [...encodeUint32(wheel.getCount()), ...encodeUint16(wheel.getEventTicks(ticksPerSecond))]
      : [];
  const encodeCrank = () =>
    hasCrank ? [...encodeUint16(crank.getCount()), ...encodeUint16(crank.getEventTicks(1024))] : [];

  const encoders: Record<SensorProfile, (output: RiderOutput) => number[]> = {
    // Flags: skin contact detected, RR interval present.
    heartRate: ({ hr }) => [0x16, hr, ...encodeUint16(Math.round((60 / hr) * 1024))],
    speedCadence: () => [
      (hasWheel ? 0x01 : 0) | (hasCrank ? 0x02 : 0),
      ...encodeWheel(1024),
      ...encodeCrank(),
    ],
    // Flag 0x01: pedal balance present, in units of 0.5%.
    power: ({ powerW }) => [
      ...encodeUint16(0x01 | (hasWheel ? 0x10 : 0) | (hasCrank ? 0x20 : 0)),
      ...encodeUint16(powerW),
      100,
      ...encodeWheel(2048),
      ...encodeCrank(),
    ],
  };

  return {
    id,
    name,
    profile,
    inRange: world.remember(`sensors.${id}.inRange`, id !== 'trainer'),
    resetCounters() {
      wheel = createRotor(0, 0);
      crank = createRotor(0, 0);
    },
    /** The counters cover all time since the previous packet, including a dropout. */
    createPacket(): number[] {
      const output = getOutput();
      const durationS = (world.clock.steadyMs() - updatedMs) / 1000;
      updatedMs = world.clock.steadyMs();
      wheel.rotateFor(durationS, output.speedMps / WHEEL_CIRCUMFERENCE_M);
      crank.rotateFor(durationS, output.cadenceRpm / 60);
      return encoders[profile](output);
    },
  };
}
