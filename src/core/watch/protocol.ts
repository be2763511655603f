import * as z from 'zod/mini';
import type { DataSlot } from '../fields/data-page';
import type { FieldType } from '../fields/field-table';
import { settingsSchema, type Settings } from '../settings';
import type { Measure } from '../units';

// docs/watch-protocol.md explains these messages, and targets/watch/Core/Messages.swift mirrors them.

/** The phone ignores older commands, except `finish` and `discard`, which never expire. */
export const COMMAND_TTL_MS = 15_000;

/** Exceeds any message latency, so a larger time difference indicates a wall-clock change. */
export const CLOCK_CHANGE_THRESHOLD_MS = 120_000;

const recordFields = { seq: z.int(), t: z.iso.datetime() };

/** The phone's totals, from which the watch's backup continues. */
export const phoneTotalsSchema = z.object({
  timerTimeS: z.number(),
  movingTimeS: z.number(),
  distanceM: z.number(),
  maxSpeedMps: z.number(),
  ascentM: z.number(),
  descentM: z.number(),
});

export const journalRecordSchema = z.discriminatedUnion('type', [
  z.object({ ...recordFields, type: z.literal('hr'), bpm: z.int() }),
  z.object({
    ...recordFields,
    type: z.literal('cmd'),
    action: z.enum(['start', 'pause', 'resume', 'lap', 'finish', 'discard', 'leave']),
    minPhoneDistanceM: z.optional(z.number()),
  }),
  z.object({
    ...recordFields,
    type: z.literal(['interruption', 'phoneState']),
    paused: z.boolean(),
  }),
  z.object({
    ...recordFields,
    type: z.literal('backupStart'),
    paused: z.boolean(),
    totals: phoneTotalsSchema,
  }),
  z.object({ ...recordFields, type: z.literal('backupEnd') }),
  z.object({
    ...recordFields,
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

export const journalHeaderSchema = z.object({
  rideId: z.string(),
  startedAt: z.iso.datetime(),
  utcOffsetMin: z.int(),
});

const editSchema = z.discriminatedUnion('type', [
  z.object({ seq: z.int(), type: z.literal('units'), units: settingsSchema.shape.units }),
  // Slots are validated when applied, so that an invalid slot does not block the journal.
  z.object({
    seq: z.int(),
    type: z.literal('page'),
    pageId: z.string(),
    slots: z.array(z.unknown()),
  }),
]);

/** The watch's only message type. It repeats every unacknowledged edit and record. */
export const syncSchema = z.object({
  type: z.literal('sync'),
  received: z.object({ setup: z.int(), values: z.int() }),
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
export type JournalHeader = z.infer<typeof journalHeaderSchema>;
export type PhoneTotals = z.infer<typeof phoneTotalsSchema>;
export type Edit = z.infer<typeof editSchema>;
export type Sync = z.infer<typeof syncSchema>;
export type Batch = NonNullable<Sync['journal']>;

export interface Setup extends Pick<Settings, 'units' | 'hrMax' | 'autoSegment'> {
  accent: string;
  zoneColors: readonly string[];
  pages: { id: string; name: string; slots: DataSlot[] }[];
  fieldGroups: { title: string; fields: { type: FieldType; label: string; scoped: boolean }[] }[];
  /** Acknowledges the watch's edits up to this `seq`. */
  editSeq: number;
  /** Acknowledges the journal files of watch-owned rides. */
  storedRideIds: string[];
}

export interface Status {
  /** `totals` is absent while a recovered ride is being replayed. */
  ride?: { id: string; paused: boolean; short: boolean; notice?: string; totals?: PhoneTotals };
  ack?: { journalId: string; seq: number };
}

export interface WatchValue extends Measure {
  label: string;
  zone?: number;
}

export type PhonePayload =
  | ({ type: 'setup' } & Setup)
  | ({ type: 'status' } & Status)
  | { type: 'values'; rideId: string; values: Record<string, WatchValue> };

export type PhoneMessage = PhonePayload & { seq: number };

export function getSlotKey({ fieldType, scope }: DataSlot): string {
  return `${fieldType}.${scope}`;
}

export function closesJournal(record: JournalRecord): boolean {
  return record.type === 'cmd' && ['finish', 'discard', 'leave'].includes(record.action);
}
