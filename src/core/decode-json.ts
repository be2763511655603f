import type * as z from 'zod/mini';

/** Returns undefined if `json` is malformed or does not match `schema`. */
export function decodeJson<T>(schema: z.ZodMiniType<T>, json: string): T | undefined {
  try {
    return schema.safeParse(JSON.parse(json)).data;
  } catch {
    return undefined;
  }
}
