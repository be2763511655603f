import { atom, type Atom } from 'jotai/vanilla';
import type { Cancel } from '@/core/clock';
import { messageOf } from '@/core/errors';
import type { Basics } from '../basics';
import type { BluetoothState, DiscoveredSensor, ScanListener, SensorsPlatform } from './platform';

export interface ScanState {
  status: 'idle' | 'requestingPermission' | 'scanning' | 'finished' | 'failed';
  /** In discovery order, so that rows do not move while the rider taps one. */
  discovered: DiscoveredSensor[];
  errorMessage?: string;
}

const IDLE_SCAN: ScanState = { status: 'idle', discovered: [] };

export function createScanner(
  { store, appActiveAtom, bluetooth }: Pick<Basics, 'store' | 'appActiveAtom'> & SensorsPlatform,
  bluetoothStateAtom: Atom<BluetoothState>,
) {
  const scanAtom = atom(IDLE_SCAN);
  const updateScan = (change: Partial<ScanState>) =>
    store.set(scanAtom, (scan) => ({ ...scan, ...change }));

  const listener: ScanListener = {
    onDiscover(sensor) {
      const { discovered } = store.get(scanAtom);
      const existing = discovered.find(({ id }) => id === sensor.id);
      if (!existing) {
        updateScan({ discovered: [...discovered, sensor] });
      } else if (existing.name === null && sensor.name !== null) {
        // The name can arrive later, in the scan response.
        const named = { ...existing, name: sensor.name };
        updateScan({ discovered: discovered.map((item) => (item === existing ? named : item)) });
      }
    },
    onTimeout: () => updateScan({ status: 'finished' }),
    onError: (errorMessage) => updateScan({ status: 'failed', errorMessage }),
  };

  // A requested scan is suspended while Bluetooth is unavailable or the app is in the background.
  const shouldScanAtom = atom(
    (get) =>
      get(scanAtom).status === 'scanning' && get(bluetoothStateAtom) === 'on' && get(appActiveAtom),
  );
  let cancelScan: Cancel | undefined;
  store.sub(shouldScanAtom, () => {
    cancelScan?.();
    cancelScan = store.get(shouldScanAtom) ? bluetooth.startScan(listener) : undefined;
  });

  return {
    scanAtom,
    async startScan() {
      store.set(scanAtom, { status: 'requestingPermission', discovered: [] });
      try {
        await bluetooth.requestPermission();
        const wasStopped = store.get(scanAtom).status === 'idle';
        if (!wasStopped) updateScan({ status: 'scanning' });
      } catch (error) {
        listener.onError(messageOf(error));
      }
    },
    stopScan: () => store.set(scanAtom, IDLE_SCAN),
  };
}
