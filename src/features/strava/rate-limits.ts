import * as z from 'zod/mini';
import { readPreference, writePreference } from '@/storage/preferences';
import type { Basics } from '../basics';
import { remainingMs, waitSchema } from './wait';

const PREFERENCE_KEY = 'strava.rateLimits';
/** Each header holds a figure for both. They start anew on the quarter hour and at midnight UTC. */
const WINDOWS_MS = [15 * 60_000, 24 * 3_600_000];
const CLOCK_MARGIN_MS = 5000;

const waitsSchema = z.object({ upload: waitSchema, poll: waitSchema });

export type RateLimits = Awaited<ReturnType<typeof openRateLimits>>;

/** All riders share the app's limits, and a refused request counts too, so none is risked. */
export async function openRateLimits({ clock, database }: Pick<Basics, 'clock' | 'database'>) {
  let waits = await database.read((db) => readPreference(db, PREFERENCE_KEY, waitsSchema));

  return {
    remainingMs: (call: 'upload' | 'poll') => (waits ? remainingMs(waits[call], clock.nowMs()) : 0),

    async note(headers: Headers): Promise<void> {
      const waitFromMs = clock.nowMs();
      const stravaNowMs = Date.parse(headers.get('Date') ?? '') || waitFromMs;
      const uploadMs = msUntilAllowed(headers, 'X-RateLimit', stravaNowMs);
      const pollMs = Math.max(uploadMs, msUntilAllowed(headers, 'X-ReadRateLimit', stravaNowMs));
      if (pollMs === 0) return;
      waits = { upload: { waitFromMs, waitMs: uploadMs }, poll: { waitFromMs, waitMs: pollMs } };
      await database.write((db) => writePreference(db, PREFERENCE_KEY, waits));
    },
  };
}

function msUntilAllowed(headers: Headers, prefix: string, nowMs: number): number {
  const figures = (name: string) => headers.get(`${prefix}-${name}`)?.split(',') ?? [];
  const [limits, usage] = [figures('Limit'), figures('Usage')];
  const usedUp = WINDOWS_MS.filter((_, index) => Number(usage[index]) >= Number(limits[index]));
  return Math.max(0, ...usedUp.map((windowMs) => windowMs - (nowMs % windowMs) + CLOCK_MARGIN_MS));
}
