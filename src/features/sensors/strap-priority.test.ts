import { finishRide, liveRide, startRide } from '@test/support/rides';
import { launchWithSensors } from '@test/support/sensors';
import { describe, expect, test } from 'vitest';
import { emptySample } from '@/core/ride/log';

const STRAP_HR = 150;
const WATCH_HR = 120;

describe('with a watch in range', () => {
  async function startRideWithBoth() {
    const context = await launchWithSensors(['strap'], { memory: { 'watch.heartRate': WATCH_HR } });
    context.app.phone.watch.paired.set(true);
    await startRide(context.app, 8);
    await context.advanceSeconds(20);
    return context;
  }

  test('the strap has priority', async () => {
    const { app, advanceSeconds } = await startRideWithBoth();
    await app.recorder.lap();
    await advanceSeconds(30);
    expect((await liveRide(app)).segment.avgHr).toBe(STRAP_HR);
  });

  test('the watch is used when the strap disconnects', async () => {
    const { app, hardware, advanceSeconds } = await startRideWithBoth();
    hardware.devices.strap.inRange.set(false);
    await advanceSeconds(10);
    expect((await liveRide(app)).now.hr).toBe(WATCH_HR);
  });
});

describe.each([1, 0.5])('a strap that notifies at %f Hz', (packetRateHz) => {
  const watchSamples = Array.from({ length: 40 }, (_, index) => ({
    ...emptySample((10 + index) * 1000),
    hr: WATCH_HR,
  }));

  async function rideAndPause() {
    const { app, advanceSeconds } = await launchWithSensors(['strap'], {
      memory: { 'sensors.packetRateHz': packetRateHz, 'sensors.trainerSpeedMps': 8 },
    });
    await startRide(app, 8);
    await advanceSeconds(60);
    await app.recorder.pause();
    return { app, ride: app.store.get(app.recorder.rideAtom)! };
  }

  test("has priority over the watch's late readings", async () => {
    const { app, ride } = await rideAndPause();
    await app.recorder.addLateHeartRate(ride.id, watchSamples);
    expect((await finishRide(app)).totals.avgHr).toBe(STRAP_HR);
  });

  test("has priority over the watch's imported log", async () => {
    const { app, ride } = await rideAndPause();
    await app.recorder.importLog(ride, watchSamples);
    expect((await finishRide(app)).totals.avgHr).toBe(STRAP_HR);
  });
});
