import { eq } from 'drizzle-orm';
import type * as z from 'zod/mini';
import { decodeJson } from '@/core/decode-json';
import type { Queries } from './database';
import { preferences } from './schema/preferences';

/** Gives undefined for a value that is missing or damaged. */
export async function readPreference<T>(
  db: Queries,
  key: string,
  schema: z.ZodMiniType<T>,
): Promise<T | undefined> {
  const row = await db.select().from(preferences).where(eq(preferences.key, key)).get();
  return row && decodeJson(schema, row.json);
}

export async function writePreference(db: Queries, key: string, value: unknown): Promise<void> {
  const json = JSON.stringify(value);
  await db
    .insert(preferences)
    .values({ key, json })
    .onConflictDoUpdate({ target: preferences.key, set: { json } });
}
