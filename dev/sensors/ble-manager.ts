import mitt from 'mitt';
import type { BleState, Peripheral } from 'react-native-ble-manager';
import type { Cancel } from '@/core/clock';
import { GATT_UUIDS } from '@/core/sensors/profiles';
import type { PhoneOs } from '@/platform/recording/gps';
import type { BleEvents, BleLibrary } from '@/platform/sensors/ble-library';
import { createKnob } from '../memory';
import { createPermissionStandIn } from '../recording/permissions';
import type { World } from '../world';
import { createSimulatedLink, type BluetoothFault } from './simulated-link';
import type { SensorId, SimulatedSensor } from './simulated-sensor';

const ADVERTISING_INTERVAL_MS = 500;
const SCAN_FAILED_INTERNAL_ERROR = 3;

const waitForever = () => new Promise<never>(() => undefined);
const getServiceUuid = ({ profile }: SimulatedSensor) => GATT_UUIDS[profile].service;

function describePeripheral(sensor: SimulatedSensor): Peripheral {
  const { id, name } = sensor;
  return { id, name, rssi: -60, advertising: { serviceUUIDs: [getServiceUuid(sensor)] } };
}

/** A stand-in for react-native-ble-manager, with the behaviour of its iOS or Android source. */
export function createBleManagerStandIn(world: World, os: PhoneOs, sensors: SimulatedSensor[]) {
  const { clock } = world;
  const events = mitt<BleEvents>();
  const permission = createPermissionStandIn(world, 'bluetooth');
  const poweredOn = world.remember('bluetooth.poweredOn', true);
  const fault = world.remember<BluetoothFault>('bluetooth.fault', 'none');
  const batteryPercent = world.remember('sensors.batteryPercent', 80);
  const packetRateHz = world.remember('sensors.packetRateHz', 1);
  /** Pending and connected links. iOS restores them after a kill. */
  const openLinkIds = world.remember<SensorId[]>('bluetooth.openLinkIds', []);
  /** Sensors that another app has connected. They do not advertise. */
  const systemConnectedIds = createKnob<SensorId[]>([]);
  const isScanning = createKnob(false);
  const links = sensors.map((sensor) =>
    createSimulatedLink({ os, clock, events, fault, batteryPercent, packetRateHz }, sensor),
  );
  const cachedIds = new Set<SensorId>();
  let cancelScanTimer: Cancel | undefined;
  let isDiscovering = false;

  const getLink = (sensorId: string) => links.find(({ sensor }) => sensor.id === sensorId)!;
  const filterSensors = (ids: SensorId[]) => sensors.filter(({ id }) => ids.includes(id));

  function setLinkOpen(sensorId: SensorId, isOpen: boolean) {
    const otherIds = openLinkIds.get().filter((id) => id !== sensorId);
    openLinkIds.set(isOpen ? [...otherIds, sensorId] : otherIds);
  }

  async function getConnectedLink(sensorId: string) {
    const link = getLink(sensorId);
    return link.state.get() === 'connected' ? link : Promise.reject('Peripheral not connected');
  }

  function emitState() {
    const isUnauthorized = os === 'ios' && permission.status.get() === 'denied';
    const state = (isUnauthorized ? 'unauthorized' : poweredOn.get() ? 'on' : 'off') as BleState;
    events.emit('onDidUpdateState', { state });
    return state;
  }

  function stopScan(status: number) {
    cancelScanTimer?.();
    isScanning.set(false);
    events.emit('onStopScan', { status });
  }

  function emitAdvertisements(serviceUuids: string[], endMs: number) {
    if (fault.get() === 'scan') return stopScan(SCAN_FAILED_INTERNAL_ERROR);
    if (clock.steadyMs() >= endMs) return stopScan(10);
    cancelScanTimer = clock.after(ADVERTISING_INTERVAL_MS, () =>
      emitAdvertisements(serviceUuids, endMs),
    );
    for (const { sensor, state } of links) {
      const isConnected =
        state.get() === 'connected' || systemConnectedIds.get().includes(sensor.id);
      if (sensor.inRange.get() && !isConnected && serviceUuids.includes(getServiceUuid(sensor))) {
        events.emit('onDiscoverPeripheral', describePeripheral(sensor));
      }
    }
  }

  const createEventMethod =
    <Name extends keyof BleEvents>(name: Name) =>
    (listener: (event: BleEvents[Name]) => void) => {
      events.on(name, listener);
      return { remove: () => events.off(name, listener) };
    };

  const manager: BleLibrary = {
    async start(options) {
      if (os === 'android') return;
      await permission.calls.requestPermissionsAsync();
      const peripherals = filterSensors(openLinkIds.get()).map(describePeripheral);
      if (options?.restoreIdentifierKey && peripherals.length > 0) {
        events.emit('onCentralManagerWillRestoreState', { peripherals });
      }
    },
    checkState: async () => emitState(),
    async scan({ serviceUUIDs = [], seconds } = {}) {
      if (!poweredOn.get()) return waitForever();
      cachedIds.clear();
      isScanning.set(true);
      const endMs = clock.steadyMs() + (seconds || Infinity) * 1000;
      cancelScanTimer = clock.after(ADVERTISING_INTERVAL_MS, () =>
        emitAdvertisements(serviceUUIDs, endMs),
      );
    },
    stopScan: async () => stopScan(0),
    async getConnectedPeripherals(serviceUuids = []) {
      const connected = filterSensors(systemConnectedIds.get()).filter((sensor) =>
        serviceUuids.includes(getServiceUuid(sensor)),
      );
      // The iOS library returns only the peripherals that it had cached before this call.
      const cached = connected.filter(({ id }) => cachedIds.has(id));
      for (const { id } of connected) cachedIds.add(id);
      return cached.map(describePeripheral);
    },
    connect: (sensorId, options) =>
      poweredOn.get() ? getLink(sensorId).openLink(options?.autoconnect ?? false) : waitForever(),
    async disconnect(sensorId) {
      const link = getLink(sensorId);
      setLinkOpen(link.sensor.id, false);
      link.closeLink();
    },
    async retrieveServices(sensorId) {
      if (fault.get() === 'discovery' || (os === 'ios' && isDiscovering)) return waitForever();
      isDiscovering = true;
      await new Promise<void>((resolve) => clock.after(0, resolve));
      isDiscovering = false;
      const { sensor } = await getConnectedLink(sensorId);
      const services = [{ uuid: getServiceUuid(sensor) }, { uuid: GATT_UUIDS.battery.service }];
      return { ...describePeripheral(sensor), services };
    },
    async startNotification(sensorId, serviceUuid) {
      const link = await getConnectedLink(sensorId);
      if (serviceUuid === GATT_UUIDS.battery.service) link.notifyBattery();
      else link.notifyMeasurements();
    },
    read: (sensorId) => getConnectedLink(sensorId).then(() => [batteryPercent.get()]),
    onDidUpdateState: createEventMethod('onDidUpdateState'),
    onDiscoverPeripheral: createEventMethod('onDiscoverPeripheral'),
    onStopScan: createEventMethod('onStopScan'),
    onDisconnectPeripheral: createEventMethod('onDisconnectPeripheral'),
    onDidUpdateValueForCharacteristic: createEventMethod('onDidUpdateValueForCharacteristic'),
    onCentralManagerWillRestoreState: createEventMethod('onCentralManagerWillRestoreState'),
  };

  if (os === 'android') openLinkIds.set([]);
  else permission.status.subscribe(emitState);
  for (const { sensor, state } of links) {
    state.subscribe((value) => setLinkOpen(sensor.id, value !== 'disconnected'));
  }
  poweredOn.subscribe((isOn) => {
    emitState();
    if (!isOn) for (const link of links) link.closeLink();
  });

  return {
    manager,
    permission,
    poweredOn,
    fault,
    batteryPercent,
    packetRateHz,
    systemConnectedIds,
    openLinkIds,
    isScanning,
  };
}
