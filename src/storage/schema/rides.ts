import {
  customType,
  index,
  integer,
  primaryKey,
  real,
  sqliteTable,
  text,
} from 'drizzle-orm/sqlite-core';
import type { Ride, RideResult, UploadStatus } from '../../core/ride/ride';

export const rides = sqliteTable(
  'rides',
  {
    id: text().primaryKey(),
    name: text().notNull(),
    startedAt: text().notNull(),
    endedAt: text(),
    utcOffsetMin: integer().notNull(),
    state: text().$type<Ride['state']>().notNull(),
    movingTimeS: real().notNull().default(0),
    elapsedTimeS: real().notNull().default(0),
    distanceM: real().notNull().default(0),
    ascentM: real().notNull().default(0),
    descentM: real().notNull().default(0),
    maxElevM: real(),
    minElevM: real(),
    maxSpeedMps: real().notNull().default(0),
    avgHr: real(),
    maxHr: integer(),
    healthSaved: integer({ mode: 'boolean' }).notNull().default(false),
    uploadStatus: text().$type<UploadStatus>().notNull().default('none'),
    remoteActivityId: text(),
    plannedRouteId: text(),
  },
  (table) => [index('rides_by_start').on(table.state, table.startedAt, table.id)],
);

// Drizzle's own blob column needs Buffer, which Hermes lacks.
const bytes = customType<{ data: Uint8Array }>({ dataType: () => 'blob' });

const rideId = () =>
  text()
    .notNull()
    .references(() => rides.id, { onDelete: 'cascade' });

/** Where each ride's log stands. */
export const recordings = sqliteTable(
  'recordings',
  {
    /** Stands for the ride in tables with many rows, where its id would outweigh the data. */
    key: integer().primaryKey({ autoIncrement: true }),
    rideId: rideId().unique(),
    /** `ended` waits for a summary: its first, or a new one after late data. */
    stage: text().$type<'running' | 'importing' | 'ended' | 'summarized'>().notNull(),
    /** The wall clock's reading at ride time 0. It follows changes of that clock. */
    zeroAtMs: integer().notNull(),
    /** The ride time of the finish. */
    endMs: integer(),
    /** Where a kill stopped the recording, until the rider resumes. */
    cutOffMs: integer(),
    autoSegmentsUnlocked: integer({ mode: 'boolean' }).notNull().default(false),
    importedCount: integer().notNull().default(0),
    importedUntilMs: integer(),
    /** Goes up when data is added after the finish. */
    revision: integer().notNull().default(0),
  },
  (table) => [index('recordings_by_stage').on(table.stage)],
);

const recordingKey = () =>
  integer()
    .notNull()
    .references(() => recordings.key, { onDelete: 'cascade' });

/** The ride log. Rows are only ever added, and each holds entries in time order. */
export const logChunks = sqliteTable(
  'log_chunks',
  {
    id: integer().primaryKey(),
    recordingKey: recordingKey(),
    firstMs: integer().notNull(),
    source: text().$type<'live' | 'late' | 'imported'>().notNull(),
    entries: bytes().notNull(),
  },
  (table) => [index('log_chunks_by_time').on(table.recordingKey, table.firstMs)],
);

export const lateHeartRates = sqliteTable(
  'late_heart_rates',
  { id: integer().primaryKey(), recordingKey: recordingKey(), readings: bytes().notNull() },
  (table) => [index('late_heart_rates_by_recording').on(table.recordingKey)],
);

export const rideResults = sqliteTable('ride_results', {
  rideId: rideId().primaryKey(),
  /** Of the recording when it was summarised. It names the track that belongs to this result. */
  revision: integer().notNull(),
  outline: bytes().notNull(),
  figures: text({ mode: 'json' }).$type<Omit<RideResult, 'profile' | 'lines'>>().notNull(),
  profile: bytes().notNull(),
  lines: bytes().notNull(),
});

export const trackChunks = sqliteTable(
  'track_chunks',
  {
    rideId: rideId(),
    revision: integer().notNull(),
    position: integer().notNull(),
    points: bytes().notNull(),
  },
  (table) => [primaryKey({ columns: [table.rideId, table.revision, table.position] })],
);

/** Discarded and deleted rides, so that a log arriving later does not bring one back. */
export const removedRides = sqliteTable('removed_rides', { id: text().primaryKey() });
