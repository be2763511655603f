import { and, desc, eq, gt, sql } from 'drizzle-orm';
import type { LogEntry, Sample } from '@/core/ride/log';
import type { Queries } from '../database';
import { lateHeartRates, logChunks, recordings } from '../schema/rides';
import { heartRateFormat, logFormat } from './formats';

export type LogChunk = typeof logChunks.$inferSelect;
export type LogSource = LogChunk['source'];
type HeartRates = Pick<Sample, 'tMs' | 'hr'>[];

const CHUNKS_PER_READ = 100;

const keyOf = (rideId: string) =>
  sql`(select ${recordings.key} from ${recordings} where ${recordings.rideId} = ${rideId})`;

export async function appendToLog(
  db: Queries,
  rideId: string,
  source: LogSource,
  entries: LogEntry[],
) {
  if (!entries[0]) return;
  await db.insert(logChunks).values({
    recordingKey: keyOf(rideId),
    firstMs: Math.round(entries[0].tMs),
    source,
    entries: logFormat.pack(entries),
  });
}

/** The next chunks by the time of their first entry. Chunks of different sources overlap. */
export function readLogChunks(db: Queries, rideId: string, after?: LogChunk): Promise<LogChunk[]> {
  const { recordingKey, firstMs, id } = logChunks;
  return db
    .select()
    .from(logChunks)
    .where(
      and(
        eq(recordingKey, keyOf(rideId)),
        after && sql`(${firstMs}, ${id}) > (${after.firstMs}, ${after.id})`,
      ),
    )
    .orderBy(firstMs, id)
    .limit(CHUNKS_PER_READ)
    .all();
}

/** The ride time of the last entry that the phone stored. */
export async function readLastLiveMs(db: Queries, rideId: string): Promise<number> {
  const chunk = await db
    .select()
    .from(logChunks)
    .where(and(eq(logChunks.recordingKey, keyOf(rideId)), eq(logChunks.source, 'live')))
    .orderBy(desc(logChunks.firstMs), desc(logChunks.id))
    .limit(1)
    .get();
  return chunk ? logFormat.unpack(chunk.entries).at(-1)!.tMs : 0;
}

export async function appendLateHeartRates(db: Queries, rideId: string, readings: HeartRates) {
  await db
    .insert(lateHeartRates)
    .values({ recordingKey: keyOf(rideId), readings: heartRateFormat.pack(readings) });
}

export async function readNextLateHeartRates(db: Queries, rideId: string, afterId: number) {
  const row = await db
    .select()
    .from(lateHeartRates)
    .where(and(eq(lateHeartRates.recordingKey, keyOf(rideId)), gt(lateHeartRates.id, afterId)))
    .orderBy(lateHeartRates.id)
    .limit(1)
    .get();
  return row && { id: row.id, readings: heartRateFormat.unpack(row.readings) };
}
