import type BleManager from 'react-native-ble-manager';
import { GATT_UUIDS, SENSOR_PROFILES, type SensorProfile } from '@/core/sensors/profiles';

export type BleEvents = {
  [
    Name in
      | 'onDidUpdateState'
      | 'onDiscoverPeripheral'
      | 'onStopScan'
      | 'onDisconnectPeripheral'
      | 'onDidUpdateValueForCharacteristic'
      | 'onCentralManagerWillRestoreState'
  ]: Parameters<Parameters<(typeof BleManager)[Name]>[0]>[0];
};

/** The subset of react-native-ble-manager that the adapter uses. */
export type BleLibrary = Pick<
  typeof BleManager,
  | 'start'
  | 'checkState'
  | 'scan'
  | 'stopScan'
  | 'getConnectedPeripherals'
  | 'connect'
  | 'disconnect'
  | 'retrieveServices'
  | 'startNotification'
  | 'read'
> & {
  [Name in keyof BleEvents]: (listener: (event: BleEvents[Name]) => void) => { remove(): void };
};

export const SENSOR_SERVICE_UUIDS = SENSOR_PROFILES.map((profile) => GATT_UUIDS[profile].service);

/** Android reports 128-bit UUIDs in notifications and 16-bit UUIDs elsewhere. */
export function shortenUuid(uuid: string): string {
  return uuid.toLowerCase().replace(/^0000(.{4})-0000-1000-8000-00805f9b34fb$/, '$1');
}

export function getProfiles(serviceUuids: string[]): SensorProfile[] {
  const shortUuids = serviceUuids.map(shortenUuid);
  return SENSOR_PROFILES.filter((profile) => shortUuids.includes(GATT_UUIDS[profile].service));
}

/** Also cancels a pending connection. The library rejects only for an unknown `sensorId`. */
export function disconnectSensor(manager: BleLibrary, sensorId: string): Promise<void> {
  return manager.disconnect(sensorId).catch(() => undefined);
}
