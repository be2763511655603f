import { atom, type Atom } from 'jotai/vanilla';
import type { Cancel } from '@/core/clock';
import { createDecoder } from '@/core/sensors/decoder';
import {
  SENSOR_METRICS,
  SENSOR_PROFILES,
  type Measurement,
  type MetricValues,
  type SensorProfile,
} from '@/core/sensors/profiles';
import { createSourceSelector } from '@/core/sensors/source-selector';
import type { Basics } from '../basics';
import { createLatestValues } from './latest-values';
import type { PairedSensor, PairedSensorStore } from './paired-sensors';
import type { ConnectionStatus, SensorsPlatform } from './platform';

export interface SensorConnection {
  status: ConnectionStatus;
  batteryPercent: number | null;
  valuesAtom: Atom<MetricValues>;
}

const getSourceId = (sensorId: string, profile: SensorProfile) => `${sensorId}/${profile}`;

/** Decodes the packets of the paired sensors. `onMeasurement` receives one source per metric. */
export function createConnections(
  {
    store,
    clock,
    notices,
    bluetooth,
  }: Pick<Basics, 'store' | 'clock' | 'notices'> & SensorsPlatform,
  { pairedAtom, setMetrics }: PairedSensorStore,
  onMeasurement: (measurement: Measurement) => void,
) {
  const connectionsAtom = atom<Record<string, SensorConnection | undefined>>({});
  const cancelById = new Map<string, Cancel>();
  const selectValues = createSourceSelector();
  const sourceIdsAtom = atom((get) =>
    get(pairedAtom).flatMap(({ id }) => SENSOR_PROFILES.map((profile) => getSourceId(id, profile))),
  );

  function setConnection(sensorId: string, connection: SensorConnection | undefined) {
    store.set(connectionsAtom, (connections) => ({ ...connections, [sensorId]: connection }));
  }

  function openConnection({ id, metrics }: PairedSensor) {
    // Decoders outlive a dropped link, so the distance covered during the dropout is recovered.
    const decoders = {
      heartRate: createDecoder('heartRate'),
      speedCadence: createDecoder('speedCadence'),
      power: createDecoder('power'),
    };
    const { valuesAtom, addValues } = createLatestValues(clock);
    let connection: SensorConnection = { status: 'connecting', batteryPercent: null, valuesAtom };
    let knownMetrics = metrics;

    function updateConnection(change: Partial<SensorConnection>) {
      connection = { ...connection, ...change };
      setConnection(id, connection);
    }

    function storeNewMetrics(measurement: Measurement) {
      const allMetrics = SENSOR_METRICS.filter(
        (metric) => knownMetrics.includes(metric) || metric in measurement,
      );
      if (allMetrics.length === knownMetrics.length) return;
      knownMetrics = allMetrics;
      setMetrics(id, allMetrics).catch(notices.failure('Could not save the sensor'));
    }

    function handlePacket(profile: SensorProfile, bytes: readonly number[]) {
      const { wheelCircumferenceMm } = store.get(pairedAtom).find((sensor) => sensor.id === id)!;
      const nowMs = clock.steadyMs();
      const measurement = decoders[profile](bytes, nowMs, wheelCircumferenceMm);
      addValues(measurement);
      storeNewMetrics(measurement);
      const sourceId = getSourceId(id, profile);
      const selected = selectValues(sourceId, measurement, nowMs, store.get(sourceIdsAtom));
      if (Object.keys(selected).length > 0) onMeasurement(selected);
    }

    const cancel = bluetooth.maintainConnection(id, {
      onStatus: (status) => updateConnection({ status }),
      onBattery: (batteryPercent) => updateConnection({ batteryPercent }),
      onPacket: handlePacket,
    });
    cancelById.set(id, cancel);
    setConnection(id, connection);
  }

  return {
    connectionsAtom,
    /** Connects `sensors` and disconnects all others. */
    setConnectedSensors(sensors: PairedSensor[]) {
      for (const [sensorId, cancel] of cancelById) {
        if (sensors.some(({ id }) => id === sensorId)) continue;
        cancel();
        cancelById.delete(sensorId);
        setConnection(sensorId, undefined);
      }
      for (const sensor of sensors) {
        if (!cancelById.has(sensor.id)) openConnection(sensor);
      }
    },
  };
}
