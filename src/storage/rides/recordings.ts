import { eq, getTableColumns } from 'drizzle-orm';
import type { Queries } from '../database';
import { recordings, removedRides, rides } from '../schema/rides';

type NewRide = typeof rides.$inferInsert;
type RecordingChange = Partial<typeof recordings.$inferInsert>;
export type Recording = Awaited<ReturnType<typeof listRecordings>>[number];

function selectRecordings(db: Queries) {
  const { startedAt, utcOffsetMin, state, plannedRouteId } = rides;
  return db
    .select({ ...getTableColumns(recordings), startedAt, utcOffsetMin, state, plannedRouteId })
    .from(recordings)
    .innerJoin(rides, eq(rides.id, recordings.rideId));
}

export function listRecordings(db: Queries, stage: typeof recordings.$inferSelect.stage) {
  return selectRecordings(db).where(eq(recordings.stage, stage)).all();
}

export function readRecording(db: Queries, rideId: string): Promise<Recording | undefined> {
  return selectRecordings(db).where(eq(recordings.rideId, rideId)).get();
}

export async function insertRide(db: Queries, ride: NewRide, stage: 'running' | 'importing') {
  await db.insert(rides).values(ride);
  await db
    .insert(recordings)
    .values({ rideId: ride.id, stage, zeroAtMs: Date.parse(ride.startedAt) });
}

export async function updateRide(db: Queries, rideId: string, change: Partial<NewRide>) {
  await db.update(rides).set(change).where(eq(rides.id, rideId));
}

export async function updateRecording(db: Queries, rideId: string, change: RecordingChange) {
  await db.update(recordings).set(change).where(eq(recordings.rideId, rideId));
}

export async function setRideState(
  db: Queries,
  rideId: string,
  state: 'recording' | 'paused',
  cutOffMs: number | null = null,
) {
  await updateRide(db, rideId, { state });
  await updateRecording(db, rideId, { cutOffMs });
}

/** Requests a summary. The ride ends no earlier than a previous finish or its imported log. */
export async function endRecording(db: Queries, rideId: string, endMs: number) {
  const recording = await readRecording(db, rideId);
  if (!recording) return;
  await updateRecording(db, rideId, {
    stage: 'ended',
    endMs: Math.max(endMs, recording.endMs ?? 0, recording.importedUntilMs ?? 0),
    revision: recording.revision + 1,
  });
}

export async function removeRide(db: Queries, rideId: string) {
  await db.delete(rides).where(eq(rides.id, rideId));
  await db.insert(removedRides).values({ id: rideId }).onConflictDoNothing();
}

export async function isUnusedRideId(db: Queries, rideId: string): Promise<boolean> {
  const removed = await db.select().from(removedRides).where(eq(removedRides.id, rideId)).get();
  return !removed && !(await readRecording(db, rideId));
}
