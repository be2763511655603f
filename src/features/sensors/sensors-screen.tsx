import { useFocusEffect } from 'expo-router';
import { useAtomValue } from 'jotai';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import { useCallback } from 'react';
import { Screen } from '@/ui/screen';
import { Empty } from '@/ui/states';
import { useAtomInView } from '../use-atom-in-view';
import { useInView } from '../use-in-view';
import { useServices } from '../use-services';
import { BluetoothBanner } from './bluetooth-banner';
import { NearbySensors } from './nearby-sensors';
import { PairedSensorCard } from './paired-sensor-card';
import { useSensorConnections } from './use-sensor-connections';

export function SensorsScreen() {
  const { sensors } = useServices();
  const bluetoothState = useAtomValue(sensors.bluetoothStateAtom);
  const paired = useAtomValue(sensors.pairedAtom);
  const scan = useAtomValue(sensors.scanAtom);
  const connections = useAtomInView(sensors.connectionsAtom, useInView());
  useSensorConnections();
  const stopScanOnBlur = useCallback(() => sensors.stopScan, [sensors]);
  useFocusEffect(stopScanOnBlur);

  const canSearch = bluetoothState === 'on' || bluetoothState === 'unknown';
  const isEmpty = paired.length === 0 && scan.status === 'idle';
  return (
    <Screen title="Sensors" pushed>
      <BluetoothBanner />
      {canSearch && isEmpty && (
        <Empty
          icon={Bluetooth}
          title="No sensors yet"
          detail="Pair a heart-rate strap, a speed or cadence sensor or a power meter. It then connects by itself on every ride."
          action={{ label: 'Search for sensors', onPress: sensors.startScan }}
        />
      )}
      {canSearch && !isEmpty && <NearbySensors />}
      {paired.map((sensor) => (
        <PairedSensorCard key={sensor.id} sensor={sensor} connection={connections[sensor.id]} />
      ))}
    </Screen>
  );
}
