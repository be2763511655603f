import { and, eq, getTableColumns, inArray, isNotNull } from 'drizzle-orm';
import type { UploadStatus } from '@/core/ride/ride';
import type { Queries } from './database';
import { rides } from './schema/rides';
import { uploads } from './schema/uploads';

export type Upload = typeof uploads.$inferSelect & {
  status: UploadStatus;
  activityId: string | null;
};

/** Oldest ride first. */
export function listUploads(db: Queries): Promise<Upload[]> {
  return db
    .select({
      ...getTableColumns(uploads),
      status: rides.uploadStatus,
      activityId: rides.remoteActivityId,
    })
    .from(uploads)
    .innerJoin(rides, eq(rides.id, uploads.rideId))
    .orderBy(rides.startedAt);
}

/** Does nothing for a ride that is on its way or done. A file that Strava has is not sent again. */
export async function enqueueUpload(db: Queries, rideId: string): Promise<void> {
  const queued = await db
    .update(rides)
    .set({ uploadStatus: 'queued' })
    .where(and(eq(rides.id, rideId), inArray(rides.uploadStatus, ['none', 'failed'])))
    .returning({ id: rides.id });
  if (queued.length === 0) return;
  await db
    .insert(uploads)
    .values({ rideId })
    .onConflictDoUpdate({
      target: uploads.rideId,
      set: { failedTries: 0, polls: 0, waitMs: 0, reason: null },
    });
}

/** Gives false, and changes nothing, if the ride has left the queue meanwhile. */
export async function saveUpload(db: Queries, upload: Upload): Promise<boolean> {
  const { rideId, status, activityId, ...progress } = upload;
  const row = eq(uploads.rideId, rideId);
  const change =
    status === 'done' ? db.delete(uploads).where(row) : db.update(uploads).set(progress).where(row);
  if ((await change.returning()).length === 0) return false;
  await db
    .update(rides)
    .set({ uploadStatus: status, remoteActivityId: activityId })
    .where(eq(rides.id, rideId));
  return true;
}

export async function cancelUploads(db: Queries): Promise<void> {
  await setStatusOfAll(db, 'none');
  await db.delete(uploads);
}

export async function failUploads(db: Queries, reason: string): Promise<void> {
  await setStatusOfAll(db, 'failed');
  await db.update(uploads).set({ uploadId: null, reason });
}

/** Gives the rides that had one. */
export async function eraseActivityIds(db: Queries): Promise<string[]> {
  const erased = await db
    .update(rides)
    .set({ remoteActivityId: null })
    .where(isNotNull(rides.remoteActivityId))
    .returning({ id: rides.id });
  return erased.map(({ id }) => id);
}

function setStatusOfAll(db: Queries, uploadStatus: UploadStatus) {
  const queuedRides = db.select({ id: uploads.rideId }).from(uploads);
  return db.update(rides).set({ uploadStatus }).where(inArray(rides.id, queuedRides));
}
