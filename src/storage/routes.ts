import { desc, eq, sql } from 'drizzle-orm';
import * as z from 'zod/mini';
import type { ListedRoute, PlannedRoute } from '@/core/route/route';
import type { Queries } from './database';
import { readPreference, writePreference } from './preferences';
import { routes } from './schema/routes';

const CHOSEN_KEY = 'routes.chosenId';

/** Newest first. */
export function listRoutes(db: Queries): PromiseLike<ListedRoute[]> {
  const { id, name, distanceM, ascentM, importedAt, outline } = routes;
  return db
    .select({ id, name, distanceM, ascentM, importedAt, outline })
    .from(routes)
    .orderBy(desc(sql`rowid`));
}

export async function readRoute(db: Queries, routeId: string): Promise<PlannedRoute | null> {
  return (await db.select().from(routes).where(eq(routes.id, routeId)).get()) ?? null;
}

export async function insertRoute(db: Queries, route: PlannedRoute): Promise<void> {
  await db.insert(routes).values(route);
}

export async function deleteRoute(db: Queries, routeId: string): Promise<void> {
  await db.delete(routes).where(eq(routes.id, routeId));
}

/** Null when none is chosen, or the chosen one has been deleted. */
export async function readChosenRoute(db: Queries): Promise<PlannedRoute | null> {
  const routeId = await readPreference(db, CHOSEN_KEY, z.string());
  return routeId === undefined ? null : readRoute(db, routeId);
}

export function writeChosenRoute(db: Queries, routeId: string | null): Promise<void> {
  return writePreference(db, CHOSEN_KEY, routeId);
}
