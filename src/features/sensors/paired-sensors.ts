import { atom } from 'jotai/vanilla';
import * as z from 'zod/mini';
import { SENSOR_METRICS, SENSOR_PROFILES, type SensorMetric } from '@/core/sensors/profiles';
import { CIRCUMFERENCE_RULE, DEFAULT_CIRCUMFERENCE_MM } from '@/core/sensors/wheel-sizes';
import { createSerialQueue } from '@/core/serial-queue';
import { readPreference, writePreference } from '@/storage/preferences';
import type { Basics } from '../basics';
import type { DiscoveredSensor } from './platform';

const PREFERENCE_KEY = 'sensors.paired';

const pairedSensorsSchema = z.array(
  z.object({
    id: z.string(),
    name: z.nullable(z.string()),
    profiles: z.array(z.enum(SENSOR_PROFILES)),
    /** Learned from packets: an advertisement does not distinguish speed from cadence sensors. */
    metrics: z.array(z.enum(SENSOR_METRICS)),
    wheelCircumferenceMm: z
      .number()
      .check(z.gte(CIRCUMFERENCE_RULE.min), z.lte(CIRCUMFERENCE_RULE.max)),
  }),
);

export type PairedSensor = z.infer<typeof pairedSensorsSchema>[number];
export type PairedSensorStore = Awaited<ReturnType<typeof openPairedSensors>>;

/** The paired sensors in pairing order. A change takes effect only after it is stored. */
export async function openPairedSensors({ store, database }: Pick<Basics, 'store' | 'database'>) {
  const stored = await database.read((db) =>
    readPreference(db, PREFERENCE_KEY, pairedSensorsSchema),
  );
  const pairedAtom = atom(stored ?? []);
  const enqueue = createSerialQueue();

  function updateList(update: (sensors: PairedSensor[]) => PairedSensor[]) {
    return enqueue(async () => {
      const sensors = pairedSensorsSchema.parse(update(store.get(pairedAtom)));
      await database.write((db) => writePreference(db, PREFERENCE_KEY, sensors));
      store.set(pairedAtom, sensors);
    });
  }

  function updateSensor(sensorId: string, change: Partial<PairedSensor>) {
    return updateList((sensors) =>
      sensors.map((sensor) => (sensor.id === sensorId ? { ...sensor, ...change } : sensor)),
    );
  }

  return {
    pairedAtom,
    pairSensor: (sensor: DiscoveredSensor) =>
      updateList((sensors) =>
        sensors.some(({ id }) => id === sensor.id)
          ? sensors
          : [
              ...sensors,
              { ...sensor, metrics: [], wheelCircumferenceMm: DEFAULT_CIRCUMFERENCE_MM },
            ],
      ),
    forgetSensor: (sensorId: string) =>
      updateList((sensors) => sensors.filter(({ id }) => id !== sensorId)),
    setWheelCircumference: (sensorId: string, wheelCircumferenceMm: number) =>
      updateSensor(sensorId, { wheelCircumferenceMm }),
    setMetrics: (sensorId: string, metrics: SensorMetric[]) => updateSensor(sensorId, { metrics }),
  };
}
