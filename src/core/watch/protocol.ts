import * as z from 'zod/mini';
import type { DataSlot } from '../fields/data-page';
import type { FieldType } from '../fields/field-table';
import { settingsSchema, type Settings } from '../settings';
import type { Measure } from '../units';

// docs/watch-protocol.md explains these messages, and targets/watch/Core/Messages.swift mirrors them.

/** A press that takes longer to arrive would surprise the rider. Finish and discard never expire. */
export const COMMAND_LIFE_MS = 15_000;

/** No message takes this long, so a greater difference in time means that a clock was changed. */
export const CLOCK_CHANGE_MS = 120_000;

const stamp = { seq: z.int(), t: z.iso.datetime() };

export const journalRecordSchema = z.discriminatedUnion('type', [
  z.object({ ...stamp, type: z.literal('hr'), bpm: z.int() }),
  z.object({
    ...stamp,
    type: z.literal('cmd'),
    action: z.enum(['start', 'pause', 'resume', 'lap', 'finish', 'discard', 'leave']),
  }),
  z.object({
    ...stamp,
    type: z.literal('fix'),
    fix: z.object({
      lat: z.number(),
      lon: z.number(),
      hAccM: z.number(),
      altM: z.optional(z.number()),
      vAccM: z.optional(z.number()),
      speedMps: z.optional(z.number()),
    }),
  }),
]);

export const journalHeadSchema = z.object({
  rideId: z.string(),
  startedAt: z.iso.datetime(),
  utcOffsetMin: z.int(),
});

const editSchema = z.discriminatedUnion('type', [
  z.object({ seq: z.int(), type: z.literal('units'), units: settingsSchema.shape.units }),
  // Slots are checked when they are applied, so that a bad one holds up no heart rate.
  z.object({
    seq: z.int(),
    type: z.literal('page'),
    pageId: z.string(),
    slots: z.array(z.unknown()),
  }),
]);

/** The one message that the watch sends. It repeats all that the phone has not acknowledged. */
export const syncSchema = z.object({
  type: z.literal('sync'),
  seen: z.object({ setup: z.int(), values: z.int() }),
  edits: z.array(editSchema),
  journal: z.optional(
    z.object({
      id: z.string(),
      rideId: z.string(),
      sentAt: z.iso.datetime(),
      records: z.array(journalRecordSchema),
    }),
  ),
});

export type JournalRecord = z.infer<typeof journalRecordSchema>;
export type Action = Extract<JournalRecord, { type: 'cmd' }>['action'];
export type JournalHead = z.infer<typeof journalHeadSchema>;
export type Edit = z.infer<typeof editSchema>;
export type Sync = z.infer<typeof syncSchema>;
export type Batch = NonNullable<Sync['journal']>;

export interface Setup extends Pick<Settings, 'units' | 'hrMax' | 'autoSegment'> {
  accent: string;
  zoneColors: readonly string[];
  pages: { id: string; name: string; slots: DataSlot[] }[];
  fieldGroups: { title: string; fields: { type: FieldType; label: string; scoped: boolean }[] }[];
  /** Acknowledges the watch's edits up to this one. */
  editSeq: number;
  /** Acknowledges rides that the watch recorded alone. */
  storedRideIds: string[];
}

export interface Status {
  ride?: { id: string; paused: boolean; short: boolean; notice?: string };
  ack?: { journalId: string; seq: number };
}

export interface WatchValue extends Measure {
  label: string;
  zone?: number;
}

export type PhoneNews =
  | ({ type: 'setup' } & Setup)
  | ({ type: 'status' } & Status)
  | { type: 'values'; rideId: string; values: Record<string, WatchValue> };

export type PhoneMessage = PhoneNews & { seq: number };

export function slotKey({ fieldType, scope }: DataSlot): string {
  return `${fieldType}.${scope}`;
}

export function closesJournal(record: JournalRecord): boolean {
  return record.type === 'cmd' && ['finish', 'discard', 'leave'].includes(record.action);
}

/** Gives undefined for text that is not JSON of that shape. */
export function decode<T>(schema: z.ZodMiniType<T>, json: string): T | undefined {
  try {
    return schema.safeParse(JSON.parse(json)).data;
  } catch {
    return undefined;
  }
}
