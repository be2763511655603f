import { eq, sql } from 'drizzle-orm';
import type { Queries } from './database';
import { healthSaves } from './schema/health-saves';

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

/** Gives the new try's number, or undefined if the ride is gone. */
export async function countHealthTry(db: Queries, rideId: string): Promise<number | undefined> {
  const [save] = await db
    .update(healthSaves)
    .set({ tries: sql`${healthSaves.tries} + 1` })
    .where(ofRide(rideId))
    .returning();
  return save?.tries;
}

export async function failHealthSave(db: Queries, rideId: string, error: string): Promise<void> {
  await db.update(healthSaves).set({ error }).where(ofRide(rideId));
}

export async function removeHealthSave(db: Queries, rideId: string): Promise<void> {
  await db.delete(healthSaves).where(ofRide(rideId));
}
