import { METRES_PER_DEGREE } from '@/core/geo/position';
import { emptySample, type LogEntry, type Sample } from '@/core/ride/log';

export interface LoopOptions {
  durationS?: number;
  splitEveryS?: number;
  without?: ('gps' | 'altitude' | 'sensors')[];
}

/** The log of a winding, hilly loop at a mean 7.5 m/s, with one sample a second. */
export function buildLoopLog({
  durationS = 600,
  splitEveryS,
  without = [],
}: LoopOptions): LogEntry[] {
  const autoSegment = { mode: splitEveryS ? 'time' : 'off', value: splitEveryS ?? 0 } as const;
  const settings = { autoSegment, hrMax: 190, weightKg: 75, thresholdPowerW: 200 };
  const readSource = <T>(source: (typeof without)[number], value: T) =>
    without.includes(source) ? null : value;

  let [lat, lon] = [47, 11];
  const samples = Array.from({ length: durationS + 1 }, (_, second): Sample => {
    const phase = (2 * Math.PI * second) / durationS;
    const slope = 0.7 * Math.sin(2 * phase) + 0.3 * Math.sin(9 * phase);
    const height = -0.35 * Math.cos(2 * phase) - Math.cos(9 * phase) / 30;
    const heading = phase + 0.9 * Math.sin(3 * phase + durationS) + 0.6 * Math.sin(14 * phase);
    const speedMps = 7.5 - 3 * slope;
    lat += (speedMps * Math.cos(heading)) / METRES_PER_DEGREE;
    lon += (speedMps * Math.sin(heading)) / METRES_PER_DEGREE / Math.cos((lat * Math.PI) / 180);
    const altM = readSource('altitude', 600 + height * Math.min(durationS / 20, 900));
    const vAccM = readSource('altitude', 3);
    return {
      ...emptySample(second * 1000),
      fix: readSource('gps', { lat, lon, altM, speedMps, hAccM: 4, vAccM }),
      hr: readSource('sensors', Math.round(140 + 35 * slope)),
      cadenceRpm: readSource('sensors', Math.round(84 - 12 * slope)),
      powerW: readSource('sensors', Math.round(170 + 140 * slope)),
    };
  });
  return [
    { kind: 'settings', tMs: 0, settings },
    ...samples,
    { kind: 'finish', tMs: durationS * 1000 },
  ];
}
