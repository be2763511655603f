import { createDevice, type DeviceOptions } from '@dev/headless/device';
import type { SensorId } from '@dev/sensors/simulated-sensor';

/** Launches the app and pairs `sensorIds` in order. A moving rider outputs 200 W, 90 rpm, 150 bpm. */
export async function launchWithSensors(sensorIds: SensorId[], options: DeviceOptions = {}) {
  const device = createDevice({
    ...options,
    memory: { 'sensors.power': 200, 'sensors.trainer.inRange': true, ...options.memory },
  });
  const app = await device.launch();
  const advanceSeconds = (seconds: number) => device.clock.advance(seconds * 1000);
  for (const sensorId of sensorIds) {
    await app.sensors.startScan();
    await advanceSeconds(1);
    const { discovered } = app.store.get(app.sensors.scanAtom);
    await app.sensors.pairSensor(discovered.find(({ id }) => id === sensorId)!);
    app.sensors.stopScan();
  }
  return { device, app, advanceSeconds, hardware: app.phone.sensors };
}
