import { and, eq, sql } from 'drizzle-orm';
import type { Queries } from './database';
import { healthSaves } from './schema/health-saves';
import { rideResults, rides } from './schema/rides';

export type HealthSave = typeof healthSaves.$inferSelect;

const ofRide = (rideId: string) => eq(healthSaves.rideId, rideId);

export function listHealthSaves(db: Queries): Promise<HealthSave[]> {
  return db.select().from(healthSaves);
}

export async function queueHealthSave(db: Queries, rideId: string): Promise<void> {
  await db
    .insert(healthSaves)
    .values({ rideId })
    .onConflictDoUpdate({ target: healthSaves.rideId, set: { error: null } });
}

/** Queues the ride again if Health already has it. */
export async function requeueSavedRide(db: Queries, rideId: string): Promise<void> {
  const savedRides = await db
    .update(rides)
    .set({ healthSaved: false })
    .where(and(eq(rides.id, rideId), eq(rides.healthSaved, true)))
    .returning({ id: rides.id });
  if (savedRides.length > 0) await queueHealthSave(db, rideId);
}

/** Increments the attempt count. Returns undefined if the ride is not queued. */
export async function beginHealthAttempt(db: Queries, rideId: string) {
  const [save] = await db
    .update(healthSaves)
    .set({ tries: sql`${healthSaves.tries} + 1` })
    .where(ofRide(rideId))
    .returning();
  return save && { attemptCount: save.tries, rideRevision: await readRideRevision(db, rideId) };
}

export async function failHealthSave(db: Queries, rideId: string, error: string): Promise<void> {
  await db.update(healthSaves).set({ error }).where(ofRide(rideId));
}

/** Dequeues the ride, unless it was recomputed after `savedRevision`. */
export async function completeHealthSave(
  db: Queries,
  rideId: string,
  savedRevision: number,
): Promise<void> {
  if ((await readRideRevision(db, rideId)) !== savedRevision) return;
  await db.delete(healthSaves).where(ofRide(rideId));
}

async function readRideRevision(db: Queries, rideId: string): Promise<number> {
  const [result] = await db
    .select({ revision: rideResults.revision })
    .from(rideResults)
    .where(eq(rideResults.rideId, rideId));
  return result?.revision ?? 0;
}
