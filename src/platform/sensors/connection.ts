import type { Cancel, Clock } from '@/core/clock';
import { parseBatteryPercent } from '@/core/sensors/packets';
import { GATT_UUIDS, SENSOR_PROFILES } from '@/core/sensors/profiles';
import type { SerialQueue } from '@/core/serial-queue';
import { rejectOnTimeout } from '@/core/with-timeout';
import type { ConnectionListener } from '@/features/sensors/platform';
import {
  disconnectSensor,
  getProfiles,
  SENSOR_SERVICE_UUIDS,
  shortenUuid,
  type BleLibrary,
} from './ble-library';

const SETUP_TIMEOUT_MS = 15_000;
const MAX_RETRY_DELAY_MS = 30_000;
/** Up to two errors are routine, such as Android's direct connection to a sleeping sensor. */
const MIN_REPORTED_FAILURE_COUNT = 3;

interface Dependencies {
  manager: BleLibrary;
  clock: Clock;
  /**
   * Shared by all connections. On iOS the library tracks discovery by service UUID alone, so
   * concurrent discovery on two sensors with a battery service leaves one promise unsettled.
   */
  enqueueSetup: SerialQueue;
}

/** The OS holds a pending connection until the sensor is in range, so waiting needs no timer. */
export function maintainConnection(
  { manager, clock, enqueueSetup }: Dependencies,
  sensorId: string,
  listener: ConnectionListener,
): Cancel {
  let isCancelled = false;
  let isConnected = false;
  let failureCount = 0;
  let cancelRetry: Cancel | undefined;

  async function connectSensor() {
    try {
      // Android: a direct connection is fast but times out; `autoconnect` is slow but does not.
      await manager.connect(sensorId, { autoconnect: failureCount > 0 });
      await enqueueSetup(async () => (isCancelled ? undefined : subscribeWithTimeout()));
    } catch {
      if (!isCancelled) await retryConnection();
      return;
    }
    if (isCancelled) return;
    isConnected = true;
    failureCount = 0;
    listener.onStatus('connected');
    // The battery service is optional, and so are its notifications.
    await subscribeToBattery().catch(() => undefined);
  }

  async function retryConnection() {
    failureCount++;
    await disconnectSensor(manager, sensorId);
    if (isCancelled) return;
    if (failureCount >= MIN_REPORTED_FAILURE_COUNT) listener.onStatus('failed');
    // The first retry uses no timer, because Android suspends timers in the background.
    if (failureCount === 1) return connectSensor();
    const delayMs = Math.min(1000 * 2 ** (failureCount - 2), MAX_RETRY_DELAY_MS);
    cancelRetry = clock.after(delayMs, () => void connectSensor());
  }

  function subscribeWithTimeout() {
    return rejectOnTimeout(
      clock,
      SETUP_TIMEOUT_MS,
      `Setup of sensor ${sensorId}`,
      subscribeToMeasurements(),
    );
  }

  async function subscribeToMeasurements() {
    const serviceUuids = [...SENSOR_SERVICE_UUIDS, GATT_UUIDS.battery.service];
    const { services = [] } = await manager.retrieveServices(sensorId, serviceUuids);
    const profiles = getProfiles(services.map(({ uuid }) => uuid));
    if (profiles.length === 0) throw new Error(`Sensor ${sensorId} has no supported service`);
    for (const profile of profiles) {
      const { service, characteristic } = GATT_UUIDS[profile];
      await manager.startNotification(sensorId, service, characteristic);
    }
  }

  async function subscribeToBattery() {
    const { service, characteristic } = GATT_UUIDS.battery;
    reportBattery(await manager.read(sensorId, service, characteristic));
    await manager.startNotification(sensorId, service, characteristic);
  }

  function reportBattery(bytes: number[]) {
    const percent = parseBatteryPercent(bytes);
    if (percent !== null && !isCancelled) listener.onBattery(percent);
  }

  const subscriptions = [
    manager.onDidUpdateValueForCharacteristic(({ peripheral, characteristic, value }) => {
      if (peripheral !== sensorId) return;
      const uuid = shortenUuid(characteristic);
      const profile = SENSOR_PROFILES.find((name) => GATT_UUIDS[name].characteristic === uuid);
      if (profile) listener.onPacket(profile, value);
      else if (uuid === GATT_UUIDS.battery.characteristic) reportBattery(value);
    }),
    manager.onDisconnectPeripheral(({ peripheral }) => {
      // A disconnection during setup rejects the pending call, and `connectSensor` retries.
      if (peripheral !== sensorId || !isConnected) return;
      isConnected = false;
      listener.onStatus('connecting');
      void connectSensor();
    }),
  ];
  void connectSensor();

  return () => {
    isCancelled = true;
    cancelRetry?.();
    for (const subscription of subscriptions) subscription.remove();
    void disconnectSensor(manager, sensorId);
  };
}
