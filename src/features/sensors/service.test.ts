import type { RunningApp } from '@dev/headless/device';
import type { SensorId } from '@dev/sensors/simulated-sensor';
import { finishRide, startRide } from '@test/support/rides';
import { launchWithSensors } from '@test/support/sensors';
import { describe, expect, test, vi } from 'vitest';

const getStrap = ({ store, sensors }: RunningApp) => store.get(sensors.connectionsAtom).strap;
const getScan = ({ store, sensors }: RunningApp) => store.get(sensors.scanAtom);

describe.each(['ios', 'android'])('on %s', (os) => {
  const launchApp = (sensorIds: SensorId[], memory = {}) =>
    launchWithSensors(sensorIds, { memory: { 'gps.os': os, ...memory } });

  async function startRideWithStrap() {
    const context = await launchApp(['strap']);
    await startRide(context.app, 8);
    await context.advanceSeconds(2);
    expect(getStrap(context.app)?.status).toBe('connected');
    return context;
  }

  describe('permission', () => {
    test('is not requested before the first scan', async () => {
      const { app, hardware, advanceSeconds } = await launchApp([]);
      app.sensors.retainConnections();
      await startRide(app, 8);
      app.phone.world.appActive.set(false);
      app.phone.world.appActive.set(true);
      await advanceSeconds(5);
      expect(hardware.permission.status.get()).toBe('undetermined');
    });

    test('when denied, prevents scanning', async () => {
      const { app, hardware } = await launchApp([], { 'permission.bluetooth.answer': 'denied' });
      await app.sensors.startScan();
      expect(app.store.get(app.sensors.bluetoothStateAtom)).toBe('denied');
      expect(hardware.isScanning.get()).toBe(false);
    });

    test('when granted in the system settings, resumes the scan', async () => {
      const { app, hardware, advanceSeconds } = await launchApp([], {
        'permission.bluetooth': 'denied',
      });
      await app.sensors.startScan();
      app.phone.world.appActive.set(false);
      hardware.permission.status.set('granted');
      app.phone.world.appActive.set(true);
      await advanceSeconds(1);
      expect(hardware.isScanning.get()).toBe(true);
    });
  });

  describe('a scan', () => {
    test('lists each sensor in range once', async () => {
      const { app, advanceSeconds } = await launchApp([], { 'sensors.trainer.inRange': false });
      await app.sensors.startScan();
      await advanceSeconds(5);
      expect(getScan(app).discovered).toEqual([
        { id: 'strap', name: 'HRM 48213', profiles: ['heartRate'] },
        { id: 'speed', name: 'SPD 20977', profiles: ['speedCadence'] },
        { id: 'cadence', name: 'CAD 31560', profiles: ['speedCadence'] },
        { id: 'powerMeter', name: 'Power pedals 7731', profiles: ['power'] },
      ]);
    });

    test('ends after 30 s', async () => {
      const { app, hardware, advanceSeconds } = await launchApp([]);
      await app.sensors.startScan();
      await advanceSeconds(30);
      expect(getScan(app).status).toBe('finished');
      expect(hardware.isScanning.get()).toBe(false);
    });

    test('stops in the background', async () => {
      const { app, hardware } = await launchApp([]);
      await app.sensors.startScan();
      app.phone.world.appActive.set(false);
      expect(hardware.isScanning.get()).toBe(false);
    });

    test('reports a failure with its error code', async () => {
      const { app, advanceSeconds } = await launchApp([], { 'bluetooth.fault': 'scan' });
      await app.sensors.startScan();
      await advanceSeconds(1);
      expect(getScan(app)).toMatchObject({
        status: 'failed',
        errorMessage: 'Bluetooth reported error 3.',
      });
    });
  });

  describe('a paired sensor', () => {
    test('reports battery changes', async () => {
      const { app, hardware } = await startRideWithStrap();
      expect(getStrap(app)?.batteryPercent).toBe(80);
      hardware.batteryPercent.set(10);
      expect(getStrap(app)?.batteryPercent).toBe(10);
    });

    test('connects at the same time as other sensors', async () => {
      const { app, advanceSeconds } = await launchApp(['speed', 'powerMeter', 'strap']);
      app.sensors.retainConnections();
      await advanceSeconds(1);
      expect(getStrap(app)?.status).toBe('connected');
    });

    test('reconnects in the background without scanning or polling', async () => {
      const { app, hardware, advanceSeconds } = await startRideWithStrap();
      const connect = vi.spyOn(hardware.manager, 'connect');
      const scan = vi.spyOn(hardware.manager, 'scan');
      app.phone.world.appActive.set(false);
      hardware.devices.strap.inRange.set(false);
      await advanceSeconds(300);
      expect(getStrap(app)?.status).toBe('connecting');

      hardware.devices.strap.inRange.set(true);
      await advanceSeconds(1);
      expect(getStrap(app)?.status).toBe('connected');
      expect(connect).toHaveBeenCalledTimes(os === 'ios' ? 1 : 2);
      expect(scan).not.toHaveBeenCalled();
    });

    test('reconnects after Bluetooth is turned off and on', async () => {
      const { app, hardware, advanceSeconds } = await startRideWithStrap();
      hardware.poweredOn.set(false);
      await advanceSeconds(5);
      expect(getStrap(app)).toBeUndefined();
      hardware.poweredOn.set(true);
      await advanceSeconds(1);
      expect(getStrap(app)?.status).toBe('connected');
    });

    test('reconnects when a killed ride is relaunched in the background', async () => {
      const { device, advanceSeconds } = await startRideWithStrap();
      const relaunched = await device.launch(({ world }) => world.appActive.set(false));
      await advanceSeconds(1);
      expect(getStrap(relaunched)?.status).toBe('connected');
    });

    test.each(['connect', 'discovery'] as const)('recovers from a %s fault', async (fault) => {
      const { app, hardware, advanceSeconds } = await launchApp(['strap'], {
        'bluetooth.fault': fault,
      });
      app.sensors.retainConnections();
      await advanceSeconds(60);
      expect(getStrap(app)?.status).toBe('failed');
      hardware.fault.set('none');
      await advanceSeconds(45);
      expect(getStrap(app)?.status).toBe('connected');
    });

    test('is retried with backoff', async () => {
      const { app, hardware, advanceSeconds } = await launchApp(['strap'], {
        'bluetooth.fault': 'connect',
      });
      app.sensors.retainConnections();
      await advanceSeconds(60);
      const connect = vi.spyOn(hardware.manager, 'connect');
      await advanceSeconds(60);
      expect(connect).toHaveBeenCalledTimes(2);
    });

    test('disconnects when forgotten', async () => {
      const { app, hardware } = await startRideWithStrap();
      await app.sensors.forgetSensor('strap');
      expect(hardware.openLinkIds.get()).toEqual([]);
    });
  });

  describe('Bluetooth is unused', () => {
    test('with no ride and no screen that shows sensors', async () => {
      const { device, advanceSeconds } = await launchApp(['strap', 'powerMeter']);
      const app = await device.launch(({ sensors }) => {
        vi.spyOn(sensors.manager, 'connect');
        vi.spyOn(sensors.manager, 'scan');
      });
      await advanceSeconds(600);
      expect(app.phone.sensors.manager.connect).toHaveBeenCalledTimes(0);
      expect(app.phone.sensors.manager.scan).toHaveBeenCalledTimes(0);
    });

    test('after the screen releases its connected and pending links', async () => {
      const { device, app, hardware, advanceSeconds } = await launchApp(['strap', 'speed']);
      const idleTimerCount = device.clock.pendingTimers();
      hardware.devices.speed.inRange.set(false);
      const releaseConnections = app.sensors.retainConnections();
      await advanceSeconds(2);
      expect(hardware.openLinkIds.get()).toHaveLength(2);

      releaseConnections();
      await advanceSeconds(0);
      expect(hardware.openLinkIds.get()).toHaveLength(0);
      expect(device.clock.pendingTimers()).toBe(idleTimerCount);
    });

    test('after the phone is locked with no ride', async () => {
      const { app, hardware, advanceSeconds } = await launchApp(['strap']);
      app.sensors.retainConnections();
      await advanceSeconds(2);
      app.phone.world.appActive.set(false);
      expect(hardware.openLinkIds.get()).toHaveLength(0);
    });

    test('after the ride is finished', async () => {
      const { app, hardware } = await startRideWithStrap();
      await finishRide(app);
      expect(hardware.openLinkIds.get()).toHaveLength(0);
    });

    test('after a relaunch with no ride, although a link was open at the kill', async () => {
      const { device, app, advanceSeconds } = await launchApp(['strap']);
      app.sensors.retainConnections();
      await advanceSeconds(2);
      const relaunched = await device.launch(({ world }) => world.appActive.set(false));
      await advanceSeconds(0);
      expect(relaunched.phone.sensors.openLinkIds.get()).toHaveLength(0);
    });
  });
});

test('an iOS scan lists a sensor that another app has connected', async () => {
  const { app, hardware, advanceSeconds } = await launchWithSensors([]);
  hardware.systemConnectedIds.set(['strap']);
  await app.sensors.startScan();
  await advanceSeconds(1);
  expect(getScan(app).discovered[0]).toMatchObject({ id: 'strap', profiles: ['heartRate'] });
});

test('starting a ride with Bluetooth off shows a warning', async () => {
  const { app, hardware } = await launchWithSensors(['strap']);
  hardware.poweredOn.set(false);
  await startRide(app, 8);
  expect(app.store.get(app.notices.currentAtom)?.title).toBe('Your sensors need Bluetooth');
});

test('a displayed value expires when its sensor stops sending', async () => {
  const { app, hardware, advanceSeconds } = await launchWithSensors(['strap']);
  app.sensors.retainConnections();
  app.store.sub(app.sensors.currentValuesAtom, () => undefined);
  await advanceSeconds(2);
  expect(app.store.get(app.sensors.currentValuesAtom)).toHaveProperty('hr');
  hardware.devices.strap.inRange.set(false);
  await advanceSeconds(6);
  expect(app.store.get(app.sensors.currentValuesAtom)).toEqual({});
});

describe('storage', () => {
  test('keeps pairings and wheel sizes across launches', async () => {
    const { device, app } = await launchWithSensors(['strap', 'speed']);
    await Promise.all([
      app.sensors.setWheelCircumference('speed', 2200),
      app.sensors.forgetSensor('strap'),
    ]);
    const { store, sensors } = await device.launch();
    expect(store.get(sensors.pairedAtom)).toMatchObject([
      { id: 'speed', wheelCircumferenceMm: 2200 },
    ]);
  });

  test('holds a sensor once when it is paired twice', async () => {
    const { app } = await launchWithSensors(['strap', 'strap']);
    expect(app.store.get(app.sensors.pairedAtom)).toHaveLength(1);
  });

  test('rejects a circumference outside the range', async () => {
    const { app } = await launchWithSensors(['speed']);
    await expect(app.sensors.setWheelCircumference('speed', 210)).rejects.toThrow();
  });

  test('does not apply a change whose write fails', async () => {
    const onSql = vi.fn();
    const { app } = await launchWithSensors(['strap'], { onSql });
    onSql.mockImplementation((sql) => {
      if (sql.startsWith('insert')) throw new Error('disk I/O error');
    });
    await expect(app.sensors.forgetSensor('strap')).rejects.toThrow();
    expect(app.store.get(app.sensors.pairedAtom)).toHaveLength(1);
  });
});
