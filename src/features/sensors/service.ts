import { atom } from 'jotai/vanilla';
import type { Cancel } from '@/core/clock';
import type { Basics } from '../basics';
import type { Recorder } from '../recording/recorder';
import { createConnections } from './connections';
import { createLatestValues } from './latest-values';
import { openPairedSensors } from './paired-sensors';
import type { BluetoothState, SensorsPlatform } from './platform';
import { createScanner } from './scanner';

type Dependencies = Basics &
  SensorsPlatform & { recorder: Pick<Recorder, 'stateAtom' | 'addReading'> };

export async function createSensorsService(dependencies: Dependencies) {
  const { store, clock, appActiveAtom, notices, bluetooth, recorder } = dependencies;
  const pairedSensors = await openPairedSensors(dependencies);
  const { pairedAtom, pairSensor, forgetSensor, setWheelCircumference } = pairedSensors;
  const bluetoothStateAtom = atom<BluetoothState>('unknown');
  const retainCountAtom = atom(0);
  const hasRideAtom = atom((get) => get(recorder.stateAtom) !== 'idle');

  const currentValues = createLatestValues(clock);
  const { connectionsAtom, setConnectedSensors } = createConnections(
    dependencies,
    pairedSensors,
    (measurement) => {
      currentValues.addValues(measurement);
      recorder.addReading('bluetooth', measurement);
    },
  );

  const requiredSensorsAtom = atom((get) => {
    const isDisplayed = get(retainCountAtom) > 0 && get(appActiveAtom);
    const isRequired = get(hasRideAtom) || isDisplayed;
    return isRequired && get(bluetoothStateAtom) === 'on' ? get(pairedAtom) : [];
  });
  store.sub(requiredSensorsAtom, () => setConnectedSensors(store.get(requiredSensorsAtom)));

  const isRidingWithoutBluetoothAtom = atom(
    (get) =>
      get(hasRideAtom) &&
      get(pairedAtom).length > 0 &&
      ['off', 'denied'].includes(get(bluetoothStateAtom)),
  );
  store.sub(isRidingWithoutBluetoothAtom, () => {
    if (!store.get(isRidingWithoutBluetoothAtom)) return;
    notices.show({
      tone: 'warning',
      title: 'Your sensors need Bluetooth',
      detail: 'Turn it on in the system settings, and allow it for this app.',
    });
  });

  /** Does nothing until a sensor is paired, because initializing shows the iOS permission prompt. */
  function refreshBluetoothState() {
    if (store.get(pairedAtom).length === 0 && store.get(bluetoothStateAtom) === 'unknown') return;
    bluetooth.initialize().catch(notices.failure('Could not start Bluetooth'));
  }
  bluetooth.setStateListener((state) => store.set(bluetoothStateAtom, state));
  refreshBluetoothState();
  // Android emits no event when a permission is granted in the system settings.
  store.sub(appActiveAtom, () => store.get(appActiveAtom) && refreshBluetoothState());

  return {
    ...createScanner(dependencies, bluetoothStateAtom),
    bluetoothStateAtom,
    pairedAtom,
    connectionsAtom,
    /** The selected source's value of each metric, with or without a ride. */
    currentValuesAtom: currentValues.valuesAtom,
    pairSensor,
    forgetSensor,
    setWheelCircumference,
    /** Keeps the paired sensors connected without a ride, while the app is in the foreground. */
    retainConnections(): Cancel {
      store.set(retainCountAtom, (count) => count + 1);
      return () => store.set(retainCountAtom, (count) => count - 1);
    },
  };
}
