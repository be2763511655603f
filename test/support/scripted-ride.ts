import { createDevice, type DeviceOptions, type RunningApp } from '@dev/headless/device';
import { HOME, offsetBy } from '@dev/recording/course';
import { demoPlaceAt } from '@dev/recording/demo-loop';
import { pressureAtHpa } from '@dev/recording/stand-ins';
import type { Fix, Sample } from '@/core/ride/log';
import type { TrackPoint } from '@/core/ride/ride';
import { startRide } from './rides';

/** An accurate fix on a level road, `northM` north of `HOME`. */
export function createFix(northM: number, speedMps: number | null = 8): Fix {
  return { ...offsetBy(HOME, 0, northM), speedMps, hAccM: 4, vAccM: 6 };
}

/** GPS only, at a constant 8 m/s due north. */
export function createGpsSample(second: number): Pick<Sample, 'fix'> {
  return { fix: createFix(8 * second) };
}

/** A sample on the demo loop with every sensor, and deterministic noise on each value. */
export function createFullSample(second: number): Sample {
  const getNoise = (seed: number) => (Math.sin(second * 12.9898 + seed * 78.233) * 43_758.5453) % 1;
  const speedMps = 8 + 2 * Math.cos(second / 40);
  const position = demoPlaceAt(8 * second + 80 * Math.sin(second / 40));
  return {
    kind: 'sample',
    tMs: second * 1000,
    fix: {
      ...offsetBy(position, getNoise(1) / 2, getNoise(2) / 2),
      altM: position.altM + 2 * getNoise(3),
      speedMps: speedMps + 0.3 * getNoise(4),
      hAccM: 5 + getNoise(5),
      vAccM: 8 + getNoise(6),
    },
    pressureHpa: pressureAtHpa(position.altM + getNoise(7) / 2),
    hr: 140 + 4 * getNoise(8),
    cadenceRpm: 85 + 6 * getNoise(9),
    powerW: 200 + 70 * getNoise(10),
    wheelM: speedMps + getNoise(11),
    wheelSpeedMps: speedMps + 0.1 * getNoise(12),
  };
}

/** Delivers each value of `sample` through the source that measures it. */
function deliverSample({ recorder, phone }: RunningApp, sample: Partial<Sample>): void {
  const { location, deliverPressure } = phone.recording;
  for (const key of ['hr', 'cadenceRpm', 'powerW', 'wheelM', 'wheelSpeedMps'] as const) {
    if (typeof sample[key] === 'number') recorder.addReading('bluetooth', { [key]: sample[key] });
  }
  if (sample.pressureHpa) deliverPressure(sample.pressureHpa);
  if (sample.fix) location.deliver([location.describe(sample.fix)]);
}

export type ScriptedRide = Awaited<ReturnType<typeof startScriptedRide>>;

/** Starts a ride on a device with no watch. Its only input is what `play` delivers. */
export async function startScriptedRide(options: DeviceOptions = {}) {
  const device = createDevice({ ...options, memory: { 'watch.paired': false, ...options.memory } });
  const launchApp = ({ appActive = true } = {}) =>
    device.launch(({ recording, world }) => {
      recording.scripted.set(true);
      world.appActive.set(appActive);
    });
  const app = await launchApp();
  let second = 0;

  const ride = {
    device,
    app,
    id: await startRide(app),

    async relaunch(launchOptions?: { appActive: boolean }) {
      ride.app = await launchApp(launchOptions);
      return ride.app;
    },

    /** Advances `durationS`, delivering one sample a second. `second` counts from 1 across calls. */
    async play(durationS: number, createSample?: (second: number) => Partial<Sample> | void) {
      for (let index = 0; index < durationS; index++) {
        await device.clock.advance(1000);
        second++;
        deliverSample(ride.app, createSample?.(second) ?? {});
      }
      await device.clock.advance(0);
    },
  };
  return ride;
}

export async function readTrack({ rides }: RunningApp, rideId: string): Promise<TrackPoint[]> {
  const points: TrackPoint[] = [];
  for await (const chunk of rides.track(rideId)) points.push(...chunk);
  return points;
}

export function getWarningTitle({ store, recorder }: RunningApp): string | undefined {
  return store.get(recorder.warningAtom)?.title;
}

export function getNotificationTitles({ phone }: RunningApp): string[] {
  return phone.recording.notifications.shown.get().map(({ title }) => title);
}
