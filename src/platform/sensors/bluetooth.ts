import type { Permission, PermissionsAndroid } from 'react-native';
import type { BleState } from 'react-native-ble-manager';
import type { Clock } from '@/core/clock';
import { createSerialQueue } from '@/core/serial-queue';
import type { Bluetooth, BluetoothState } from '@/features/sensors/platform';
import { disconnectSensor, type BleLibrary } from './ble-library';
import { maintainConnection } from './connection';
import { startScan } from './scan';

export interface BluetoothLibraries {
  manager: BleLibrary;
  clock: Clock;
  /** Null on iOS. */
  android: {
    apiLevel: number;
    permissions: Pick<PermissionsAndroid, 'check'> & {
      requestMultiple(permissions: Permission[]): Promise<unknown>;
    };
  } | null;
}

const RESTORE_IDENTIFIER = 'bike-computer-sensors';
const ANDROID_12_API_LEVEL = 31;

const STATES: Record<`${BleState}`, BluetoothState> = {
  on: 'on',
  off: 'off',
  turning_on: 'off',
  turning_off: 'off',
  resetting: 'unknown',
  unknown: 'unknown',
  unauthorized: 'denied',
  unsupported: 'unsupported',
};

function getAndroidPermissions(apiLevel: number): Permission[] {
  return apiLevel >= ANDROID_12_API_LEVEL
    ? ['android.permission.BLUETOOTH_SCAN', 'android.permission.BLUETOOTH_CONNECT']
    : ['android.permission.ACCESS_FINE_LOCATION'];
}

export function createBluetooth({ manager, clock, android }: BluetoothLibraries): Bluetooth {
  const enqueueSetup = createSerialQueue();
  /** Connections that iOS kept from a terminated process, and that this process has not claimed. */
  const restoredIds = new Set<string>();
  let stateListener: ((state: BluetoothState) => void) | undefined;
  let startPromise: Promise<void> | undefined;
  let isPermissionMissing = false;

  function handleState(state: BleState) {
    stateListener?.(isPermissionMissing ? 'denied' : STATES[state]);
    if (STATES[state] !== 'on') return;
    // `stateListener` has synchronously claimed the connections that it needs.
    for (const sensorId of restoredIds) void disconnectSensor(manager, sensorId);
    restoredIds.clear();
  }

  function startManager() {
    // The restoration event follows `start` immediately, so listeners are registered first.
    manager.onCentralManagerWillRestoreState(({ peripherals }) => {
      for (const { id } of peripherals) restoredIds.add(id);
    });
    manager.onDidUpdateState(({ state }) => handleState(state));
    return manager.start({ showAlert: false, restoreIdentifierKey: RESTORE_IDENTIFIER });
  }

  async function initialize() {
    // iOS reports a missing permission as the state `unauthorized`. Android's state ignores it.
    if (android) {
      const results = await Promise.all(
        getAndroidPermissions(android.apiLevel).map((name) => android.permissions.check(name)),
      );
      isPermissionMissing = results.includes(false);
    }
    startPromise ??= startManager();
    await startPromise;
    // On both platforms `checkState` also emits `onDidUpdateState`.
    await manager.checkState();
  }

  return {
    initialize,
    setStateListener(listener) {
      stateListener = listener;
    },
    async requestPermission() {
      await android?.permissions.requestMultiple(getAndroidPermissions(android.apiLevel));
      await initialize();
    },
    startScan: (listener) => startScan(manager, android ? 'android' : 'ios', listener),
    maintainConnection(sensorId, listener) {
      restoredIds.delete(sensorId);
      return maintainConnection({ manager, clock, enqueueSetup }, sensorId, listener);
    },
  };
}
