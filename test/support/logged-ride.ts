import type { RunningApp } from '@dev/headless/device';
import { METRES_PER_DEGREE } from '@/core/geo/position';
import { emptySample, type ButtonEvent, type LogEntry, type Sample } from '@/core/ride/log';
import { defaultSettings } from '@/core/settings';
import type { RideIdentity } from '@/features/recording/recorder';

const SPEED_MPS = 8;

interface Plan {
  seconds?: number;
  /** By the second at which each is pressed. */
  buttons?: Record<number, ButtonEvent['kind']>;
  /** Replaces readings of the sample at that second. */
  change?(second: number): Partial<Sample>;
}

/** The log of a ride due north from 46° N 7° E, at 8 m/s up a 2.5% slope, with every sensor. */
export function steadyLog({ seconds = 120, buttons = {}, change }: Plan = {}): LogEntry[] {
  const log: LogEntry[] = [{ kind: 'settings', tMs: 0, settings: defaultSettings('metric') }];
  for (let second = 0; second <= seconds; second++) {
    const tMs = second * 1000;
    const lat = 46 + (second * SPEED_MPS) / METRES_PER_DEGREE;
    log.push({
      ...emptySample(tMs),
      fix: { lat, lon: 7, altM: 400 + second / 5, speedMps: SPEED_MPS, hAccM: 4, vAccM: 3 },
      hr: 140 + (second % 10),
      cadenceRpm: 85 + (second % 5),
      powerW: 200 + (second % 50),
      ...change?.(second),
    });
    const kind = buttons[second];
    if (kind) log.push({ kind, tMs });
  }
  return [...log, { kind: 'finish', tMs: seconds * 1000 }];
}

/** Stores that ride as finished, with no time passing, and gives its id. */
export async function importRide(app: RunningApp, plan: Plan & Partial<RideIdentity> = {}) {
  const { id = app.newId(), startedAt = '2027-05-01T09:00:00.000Z', utcOffsetMin = 0 } = plan;
  await app.recorder.importLog({ id, startedAt, utcOffsetMin }, steadyLog(plan));
  return id;
}
