import type { Emitter } from 'mitt';
import type { Cancel, Clock } from '@/core/clock';
import { GATT_UUIDS } from '@/core/sensors/profiles';
import type { PhoneOs } from '@/platform/recording/gps';
import type { BleEvents } from '@/platform/sensors/ble-library';
import { createKnob, type Knob } from '../memory';
import type { SimulatedSensor } from './simulated-sensor';

const CONNECT_DELAY_MS = 400;
const ANDROID_DIRECT_CONNECT_TIMEOUT_MS = 30_000;

export type BluetoothFault = 'none' | 'scan' | 'connect' | 'discovery' | 'truncatedPackets';

export interface LinkEnvironment {
  os: PhoneOs;
  clock: Clock;
  events: Emitter<BleEvents>;
  fault: Knob<BluetoothFault>;
  batteryPercent: Knob<number>;
  packetRateHz: Knob<number>;
}

/** The OS's link to one sensor. Like the library, it rejects with strings. */
export function createSimulatedLink(environment: LinkEnvironment, sensor: SimulatedSensor) {
  const { os, clock, events, fault, batteryPercent, packetRateHz } = environment;
  const state = createKnob<'disconnected' | 'pending' | 'connected'>('disconnected');
  let cleanups: Cancel[] = [];

  function closeLink() {
    if (state.get() === 'disconnected') return;
    state.set('disconnected');
    for (const cleanup of cleanups) cleanup();
    cleanups = [];
    events.emit('onDisconnectPeripheral', { peripheral: sensor.id });
  }

  function emitValue(uuids: { service: string; characteristic: string }, value: number[]) {
    const formatUuid = (uuid: string) =>
      os === 'android' ? `0000${uuid}-0000-1000-8000-00805f9b34fb` : uuid;
    events.emit('onDidUpdateValueForCharacteristic', {
      peripheral: sensor.id,
      service: formatUuid(uuids.service),
      characteristic: formatUuid(uuids.characteristic),
      value,
    });
  }

  sensor.inRange.subscribe((inRange) => !inRange && state.get() === 'connected' && closeLink());

  return {
    sensor,
    state,
    closeLink,
    openLink: (autoconnect: boolean) =>
      new Promise<void>((resolve, reject) => {
        function completeConnection() {
          if (!sensor.inRange.get()) return;
          if (fault.get() === 'connect') return closeLink();
          state.set('connected');
          resolve();
        }
        state.set('pending');
        cleanups.push(
          () => reject('Device disconnected'),
          clock.after(CONNECT_DELAY_MS, completeConnection),
          sensor.inRange.subscribe(completeConnection),
        );
        if (os === 'android' && !autoconnect) {
          const closeIfPending = () => state.get() === 'pending' && closeLink();
          cleanups.push(clock.after(ANDROID_DIRECT_CONNECT_TIMEOUT_MS, closeIfPending));
        }
      }),
    notifyMeasurements() {
      function sendPacket() {
        cancelPacket = clock.after(1000 / packetRateHz.get(), sendPacket);
        const packet = sensor.createPacket();
        const isTruncated = fault.get() === 'truncatedPackets';
        emitValue(GATT_UUIDS[sensor.profile], isTruncated ? packet.slice(0, -1) : packet);
      }
      let cancelPacket = clock.after(0, sendPacket);
      cleanups.push(() => cancelPacket());
    },
    notifyBattery() {
      cleanups.push(
        batteryPercent.subscribe((percent) => emitValue(GATT_UUIDS.battery, [percent])),
      );
    },
  };
}
