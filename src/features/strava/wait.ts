import * as z from 'zod/mini';

/** A wait by the wall clock, so that it outlasts a kill. */
export const waitSchema = z.object({ waitFromMs: z.number(), waitMs: z.number() });

export type Wait = z.infer<typeof waitSchema>;

/** A clock set back to before the wait began ends it, or it might last for years. */
export function remainingMs({ waitFromMs, waitMs }: Wait, nowMs: number): number {
  return nowMs < waitFromMs ? 0 : Math.max(0, waitFromMs + waitMs - nowMs);
}
