import { clamp } from '@/core/math';
import type { SensorsPlatform } from '@/features/sensors/platform';
import type { PhoneOs } from '@/platform/recording/gps';
import { createBluetooth } from '@/platform/sensors/bluetooth';
import type { Rider } from '../recording/rider';
import type { World } from '../world';
import { createBleManagerStandIn } from './ble-manager';
import { createSimulatedSensor, type RiderOutput } from './simulated-sensor';

/** Sensors on the simulated rider's bike. None is paired at first. */
export function createSensorsStandIns(world: World, rider: Rider) {
  const os = world.remember<PhoneOs>('gps.os', 'ios').get();
  /** Constant power in watts at 90 rpm and 150 bpm, or `natural`, which follows the grade. */
  const power = world.remember<number | 'natural'>('sensors.power', 'natural');
  /** When not null, the wheel turns at this speed whatever the rider's speed over the ground. */
  const trainerSpeedMps = world.remember<number | null>('sensors.trainerSpeedMps', null);

  function getOutput(): RiderOutput {
    const speedMps = trainerSpeedMps.get() ?? rider.progress.get().speedMps;
    const constantPowerW = power.get();
    if (speedMps === 0) return { speedMps, powerW: 0, cadenceRpm: 0, hr: 92 };
    if (constantPowerW !== 'natural') {
      return { speedMps, powerW: constantPowerW, cadenceRpm: constantPowerW > 0 ? 90 : 0, hr: 150 };
    }
    const gradePercent = rider.gradePercent();
    const variation = Math.sin(world.clock.steadyMs() / 7000);
    const powerW = Math.round(clamp(185 + 28 * gradePercent + 14 * variation, 0, 420));
    return {
      speedMps,
      powerW,
      cadenceRpm: powerW > 0 ? 88 - 2 * gradePercent + 2 * variation : 0,
      hr: Math.round(clamp(140 + 5 * gradePercent, 110, 182)),
    };
  }

  const devices = {
    strap: createSimulatedSensor(world, 'strap', getOutput),
    speed: createSimulatedSensor(world, 'speed', getOutput),
    cadence: createSimulatedSensor(world, 'cadence', getOutput),
    powerMeter: createSimulatedSensor(world, 'powerMeter', getOutput),
    trainer: createSimulatedSensor(world, 'trainer', getOutput),
  };
  const library = createBleManagerStandIn(world, os, Object.values(devices));
  const { manager, permission } = library;
  const permissions = {
    check: async () => permission.status.get() === 'granted',
    requestMultiple: permission.calls.requestPermissionsAsync,
  };
  const android = os === 'android' ? { apiLevel: 35, permissions } : null;
  const platform: SensorsPlatform = {
    bluetooth: createBluetooth({ manager, clock: world.clock, android }),
  };
  return { ...library, platform, devices, power, trainerSpeedMps };
}
