import type { StyleSpecification } from '@maplibre/maplibre-react-native';
import * as z from 'zod/mini';
import type { Database } from '@/storage/database';
import { readPreference, writePreference } from '@/storage/preferences';
import type { Scheme } from '@/ui/theme';

export interface StreetMapSource {
  styleUrls: Record<Scheme, string>;
  /** The attribution that the tiles' licence asks for. */
  credit: string;
  fetch(url: string, init: { signal: AbortSignal }): Promise<Response>;
}

const styleOutline = z.object({
  version: z.literal(8),
  sources: z.record(z.string(), z.object({ type: z.string() })),
  layers: z.array(z.object({ id: z.string(), type: z.string() })),
});
const styleSchema = z.custom<StyleSpecification>((json) => styleOutline.safeParse(json).success);

const keyOf = (url: string) => `mapStyle ${url}`;

/** With the last style at hand, MapLibre can draw the tiles in its cache with no network. */
export async function readKeptStyle(
  database: Database,
  url: string,
): Promise<StyleSpecification | null> {
  return (await database.read((db) => readPreference(db, keyOf(url), styleSchema))) ?? null;
}

export async function downloadStyle(
  database: Database,
  source: StreetMapSource,
  url: string,
  signal: AbortSignal,
): Promise<StyleSpecification> {
  const response = await source.fetch(url, { signal });
  const style = styleSchema.parse(await response.json());
  // On a full disk the style is still good to draw.
  await database.write((db) => writePreference(db, keyOf(url), style)).catch(() => undefined);
  return style;
}
