import { and, count, desc, eq, getTableColumns, gte, ne, sql } from 'drizzle-orm';
import type { Lines } from '@/core/geo/position';
import type { FinishedRide, Ride, RideResult } from '@/core/ride/ride';
import { MIN_TRAVEL_M } from '@/core/ride/travel';
import type { Queries } from '../database';
import { rideResults, rides, trackChunks } from '../schema/rides';
import { linesFormat, profileFormat, trackFormat } from './formats';
import { updateRide, type Recording } from './recordings';

type Summarized = Pick<Recording, 'rideId' | 'revision' | 'startedAt'>;

const dateAt = (startedAt: string, tMs: number) =>
  new Date(Date.parse(startedAt) + tMs).toISOString();

/** A ride on a trainer with no wheel sensor has no moving time, so its timer time is used. */
const durationS = sql<number>`CASE
  WHEN ${rides.distanceM} >= ${MIN_TRAVEL_M} THEN ${rides.movingTimeS}
  ELSE (SELECT json_extract(figures, '$.totals.timerTimeS') FROM ride_results WHERE rideId = rides.id)
END`;

export async function listRides(db: Queries, limit: number, after?: Ride) {
  const rows = await db
    .select({ ...getTableColumns(rides), durationS, outline: rideResults.outline })
    .from(rides)
    .leftJoin(rideResults, eq(rideResults.rideId, rides.id))
    .where(
      and(
        eq(rides.state, 'finished'),
        after && sql`(${rides.startedAt}, ${rides.id}) < (${after.startedAt}, ${after.id})`,
      ),
    )
    .orderBy(desc(rides.startedAt), desc(rides.id))
    .limit(limit);
  return rows.map((row) => ({
    ...row,
    outline: row.outline ? linesFormat.unpack(row.outline) : [],
  }));
}

export async function sumRidesSince(db: Queries, localDate: string) {
  const [totals] = await db
    .select({
      rideCount: count(),
      distanceM: sql<number>`total(${rides.distanceM})`,
      durationS: sql<number>`total(${durationS})`,
      ascentM: sql<number>`total(${rides.ascentM})`,
    })
    .from(rides)
    .where(
      and(
        eq(rides.state, 'finished'),
        // No zone is a day ahead of UTC, so this bound loses nothing, and it can use the index.
        gte(rides.startedAt, sql`date(${localDate}, '-1 day')`),
        gte(sql`date(${rides.startedAt}, ${rides.utcOffsetMin} || ' minutes')`, localDate),
      ),
    );
  return totals!;
}

export async function readFinishedRide(db: Queries, rideId: string): Promise<FinishedRide | null> {
  const row = await db
    .select({ ride: rides, result: rideResults })
    .from(rides)
    .innerJoin(rideResults, eq(rideResults.rideId, rides.id))
    .where(eq(rides.id, rideId))
    .get();
  if (!row) return null;
  const { ride, result } = row;
  return {
    ...result.figures,
    ride,
    profile: profileFormat.unpack(result.profile),
    lines: linesFormat.unpack(result.lines),
    segments: result.figures.segments.map((segment) => ({
      ...segment,
      id: `${rideId}:${segment.index}`,
      rideId,
      startT: dateAt(ride.startedAt, segment.startMs),
      endT: dateAt(ride.startedAt, segment.endMs),
    })),
  };
}

export async function readTrackChunk(db: Queries, rideId: string, position: number) {
  const row = await db
    .select({ points: trackChunks.points })
    .from(rideResults)
    .innerJoin(
      trackChunks,
      and(
        eq(trackChunks.rideId, rideResults.rideId),
        eq(trackChunks.revision, rideResults.revision),
      ),
    )
    .where(and(eq(rideResults.rideId, rideId), eq(trackChunks.position, position)))
    .get();
  return row && trackFormat.unpack(row.points);
}

/** No reader sees these until `writeResult` stores the same revision. */
export async function writeTrackChunks(
  db: Queries,
  { rideId, revision }: Summarized,
  firstPosition: number,
  chunks: Uint8Array[],
) {
  // An attempt that was cut short may have left some.
  await db
    .delete(trackChunks)
    .where(
      and(
        eq(trackChunks.rideId, rideId),
        eq(trackChunks.revision, revision),
        gte(trackChunks.position, firstPosition),
      ),
    );
  for (const [index, points] of chunks.entries()) {
    await db
      .insert(trackChunks)
      .values({ rideId, revision, position: firstPosition + index, points });
  }
}

export async function writeResult(
  db: Queries,
  { rideId, revision, startedAt }: Summarized,
  { profile, lines, outline, ...figures }: RideResult & { outline: Lines },
) {
  const row = {
    revision,
    figures,
    outline: linesFormat.pack(outline),
    profile: profileFormat.pack(profile),
    lines: linesFormat.pack(lines),
  };
  await db
    .insert(rideResults)
    .values({ rideId, ...row })
    .onConflictDoUpdate({ target: rideResults.rideId, set: row });
  await db
    .delete(trackChunks)
    .where(and(eq(trackChunks.rideId, rideId), ne(trackChunks.revision, revision)));

  const { totals } = figures;
  await updateRide(db, rideId, {
    state: 'finished',
    endedAt: dateAt(startedAt, Math.round(totals.elapsedTimeS * 1000)),
    movingTimeS: totals.movingTimeS,
    elapsedTimeS: totals.elapsedTimeS,
    distanceM: totals.distanceM,
    ascentM: totals.ascentM,
    descentM: totals.descentM,
    maxElevM: totals.maxElevM,
    minElevM: totals.minElevM,
    maxSpeedMps: totals.maxSpeedMps,
    avgHr: totals.avgHr,
    maxHr: totals.maxHr,
  });
}
