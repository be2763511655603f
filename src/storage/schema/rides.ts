import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { Ride, UploadStatus } from '../../core/ride/ride';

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
  (table) => [index('rides_by_start').on(table.state, table.startedAt)],
);
