import { PermissionsAndroid, Platform } from 'react-native';
import BleManager from 'react-native-ble-manager';
import type { SensorsPlatform } from '@/features/sensors/platform';
import { systemClock } from '../basics/system-clock';
import { createBluetooth } from './bluetooth';

export function nativeSensorsPlatform(): SensorsPlatform {
  const android =
    Platform.OS === 'android'
      ? { apiLevel: Platform.Version, permissions: PermissionsAndroid }
      : null;
  return { bluetooth: createBluetooth({ manager: BleManager, clock: systemClock, android }) };
}
