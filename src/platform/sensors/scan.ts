import type { BleScanMode, Peripheral } from 'react-native-ble-manager';
import type { Cancel } from '@/core/clock';
import { messageOf } from '@/core/errors';
import { GATT_UUIDS, SENSOR_PROFILES } from '@/core/sensors/profiles';
import type { DiscoveredSensor, ScanListener } from '@/features/sensors/platform';
import type { PhoneOs } from '../recording/gps';
import { getProfiles, SENSOR_SERVICE_UUIDS, type BleLibrary } from './ble-library';

const SCAN_DURATION_S = 30;
const LOW_LATENCY_SCAN_MODE: BleScanMode.LowLatency = 2;
// Any other `onStopScan` status is an Android ScanCallback error code.
const STATUS_STOPPED = 0;
const STATUS_TIMEOUT = 10;

export function startScan(manager: BleLibrary, os: PhoneOs, listener: ScanListener): Cancel {
  let isCancelled = false;
  const subscriptions = [
    manager.onDiscoverPeripheral((peripheral) => listener.onDiscover(parsePeripheral(peripheral))),
    manager.onStopScan(({ status }) => {
      if (status === STATUS_TIMEOUT) listener.onTimeout();
      else if (status !== STATUS_STOPPED) listener.onError(`Bluetooth reported error ${status}.`);
    }),
  ];

  async function runScan() {
    await manager.scan({
      serviceUUIDs: SENSOR_SERVICE_UUIDS,
      seconds: SCAN_DURATION_S,
      scanMode: LOW_LATENCY_SCAN_MODE,
    });
    // On Android `getConnectedPeripherals` ignores its filter and returns every kind of device.
    if (os !== 'ios') return;
    const sensors = await getSystemConnectedSensors(manager);
    if (!isCancelled) sensors.forEach(listener.onDiscover);
  }
  runScan().catch((error) => {
    if (!isCancelled) listener.onError(messageOf(error));
  });

  return () => {
    isCancelled = true;
    for (const subscription of subscriptions) subscription.remove();
    void manager.stopScan();
  };
}

function parsePeripheral({ id, name, advertising }: Peripheral): DiscoveredSensor {
  return {
    id,
    name: advertising.localName?.trim() || name?.trim() || null,
    profiles: getProfiles(advertising.serviceUUIDs ?? []),
  };
}

/** A sensor that iOS or another app has connected stops advertising, but can be shared. */
async function getSystemConnectedSensors(manager: BleLibrary): Promise<DiscoveredSensor[]> {
  // The library omits a peripheral from the result of the call that first caches it.
  await manager.getConnectedPeripherals(SENSOR_SERVICE_UUIDS);
  const sensors: DiscoveredSensor[] = [];
  for (const profile of SENSOR_PROFILES) {
    const peripherals = await manager.getConnectedPeripherals([GATT_UUIDS[profile].service]);
    for (const { id, name } of peripherals) {
      sensors.push({ id, name: name?.trim() || null, profiles: [profile] });
    }
  }
  return sensors;
}
