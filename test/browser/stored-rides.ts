import type { LogEntry, Sample } from '@/core/ride/log';
import type { App } from './app';

export interface RidePlan {
  id: string;
  startedAt?: string;
  utcOffsetMin?: number;
  durationS?: number;
  splitEveryS?: number;
  without?: ('gps' | 'altitude' | 'sensors')[];
}

/** A winding, hilly loop. */
function buildLog({ durationS = 600, splitEveryS, without = [] }: RidePlan): LogEntry[] {
  const autoSegment = { mode: splitEveryS ? 'time' : 'off', value: splitEveryS ?? 0 } as const;
  const settings = { autoSegment, hrMax: 190, weightKg: 75, thresholdPowerW: 200 };
  const unless = <T>(part: (typeof without)[number], value: T) =>
    without.includes(part) ? null : value;

  let [lat, lon] = [47, 11];
  const samples = Array.from({ length: durationS + 1 }, (_, second): Sample => {
    const turn = (2 * Math.PI * second) / durationS;
    const slope = 0.7 * Math.sin(2 * turn) + 0.3 * Math.sin(9 * turn);
    const hill = -0.35 * Math.cos(2 * turn) - Math.cos(9 * turn) / 30;
    const heading = turn + 0.9 * Math.sin(3 * turn + durationS) + 0.6 * Math.sin(14 * turn);
    const speedMps = 7.5 - 3 * slope;
    lat += (speedMps * Math.cos(heading)) / 111_320;
    lon += (speedMps * Math.sin(heading)) / 111_320 / Math.cos((lat * Math.PI) / 180);
    const altM = unless('altitude', 600 + hill * Math.min(durationS / 20, 900));
    return {
      kind: 'sample',
      tMs: second * 1000,
      fix: unless('gps', { lat, lon, altM, speedMps, hAccM: 4, vAccM: unless('altitude', 3) }),
      hr: unless('sensors', Math.round(140 + 35 * slope)),
      cadenceRpm: unless('sensors', Math.round(84 - 12 * slope)),
      powerW: unless('sensors', Math.round(170 + 140 * slope)),
      pressureHpa: null,
      wheelM: null,
      wheelSpeedMps: null,
    };
  });
  return [
    { kind: 'settings', tMs: 0, settings },
    ...samples,
    { kind: 'finish', tMs: durationS * 1000 },
  ];
}

/** Stores a finished ride through the recorder, the way that one arrives from the watch. */
export async function storeRide(app: App, plan: RidePlan): Promise<void> {
  const { id, startedAt = '2026-05-03T07:00:00.000Z', utcOffsetMin = 0 } = plan;
  await app.page.evaluate(
    async ({ ride, logJson }) =>
      (await workbench.services).recorder.importLog(ride, JSON.parse(logJson)),
    { ride: { id, startedAt, utcOffsetMin }, logJson: JSON.stringify(buildLog(plan)) },
  );
}
