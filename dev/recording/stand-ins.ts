import type { BarometerMeasurement } from 'expo-sensors';
import type { Cancel } from '@/core/clock';
import type { PhoneOs } from '@/platform/recording/gps';
import { createRecordingPlatform } from '@/platform/recording/recording-platform';
import { createKnob } from '../memory';
import type { World } from '../world';
import { createLocationStandIn } from './location';
import { createNotificationsStandIn } from './notifications';
import { createPermissionStandIn } from './permissions';
import { createRider } from './rider';

const ACCURACY_M = { good: 4, weak: 45, coarse: 65, approximate: 3000 };

/** In the standard atmosphere. */
export const pressureAtHpa = (altM: number) => 1013.25 * (1 - altM / 44_330.8) ** 5.25588;

export function createRecordingStandIns(world: World) {
  const os = world.remember<PhoneOs>('gps.os', 'ios').get();
  const permissions = {
    location: createPermissionStandIn(world, 'location'),
    motion: createPermissionStandIn(world, 'motion'),
    notifications: createPermissionStandIn(world, 'notifications'),
  };
  const location = createLocationStandIn(world, os, permissions.location);
  const notifications = createNotificationsStandIn(world);
  const rider = createRider(world);
  const gpsSignal = world.remember<'good' | 'weak' | 'lost'>('gps.signal', 'good');
  const barometerWorks = world.remember('barometer.works', true);
  /** While true the rider gives no fixes or pressures, because a trace or a test does. */
  const scripted = createKnob(false);
  const barometerListener = createKnob<((measurement: BarometerMeasurement) => void) | null>(null);
  const screenKeptAwake = createKnob(false);

  function deliverPressure(pressure: number) {
    // Android stops the sensor while the app is in the background.
    if (!barometerWorks.get() || (os === 'android' && !world.appActive.get())) return;
    barometerListener.get()?.({ pressure, timestamp: world.clock.steadyMs() / 1000 });
  }

  function measure() {
    const power = location.power.get();

    const place = rider.place();
    deliverPressure(pressureAtHpa(place.altM));

    const signal = gpsSignal.get();
    if (signal === 'lost') return;
    const isApproximate = permissions.location.status.get() === 'limited';
    const hAccM = ACCURACY_M[isApproximate ? 'approximate' : power === 'coarse' ? power : signal];
    const { speedMps } = rider.progress.get();
    location.deliver([location.describe({ ...place, speedMps, hAccM, vAccM: hAccM * 1.5 })]);
  }

  let cancelTick: Cancel | undefined;
  function tick() {
    cancelTick = world.clock.after(1000, () => {
      if (location.power.get() === 'precise') rider.rideOneSecond();
      tick();
    });
    measure();
  }
  let followed: string | null = null;
  function followPower() {
    const power = scripted.get() ? 'off' : location.power.get();
    if (power === followed) return;
    followed = power;
    cancelTick?.();
    rider.setRiding(power === 'precise');
    if (power !== 'off') tick();
  }
  function followPowerSoon() {
    // A restart in a tunnel, off and on within a moment, must not hold the rider up.
    if (gpsSignal.get() !== 'lost') followed = null;
    world.clock.after(0, followPower);
  }
  if (location.power.get() !== 'off') followPowerSoon();
  location.power.subscribe(followPowerSoon);
  scripted.subscribe(followPower);

  const platform = createRecordingPlatform({
    os,
    ...location.libraries,
    notifications: { ...notifications.library, ...permissions.notifications.calls },
    pedometer: permissions.motion.calls,
    barometer: {
      ...permissions.motion.calls,
      setUpdateInterval: () => undefined,
      addListener(listener) {
        barometerListener.set(listener);
        return { remove: () => barometerListener.set(null) };
      },
    },
    keepAwake: {
      activateKeepAwakeAsync: async () => screenKeptAwake.set(true),
      deactivateKeepAwake: async () => screenKeptAwake.set(false),
    },
  });

  return {
    platform,
    permissions,
    location,
    notifications,
    rider,
    gpsSignal,
    barometerWorks,
    barometerListener,
    scripted,
    screenKeptAwake,
    deliverPressure,
  };
}
