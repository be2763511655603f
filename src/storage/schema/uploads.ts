import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { rides } from './rides';

/** The rides on their way to Strava, and those that failed. Their status is in `rides`. */
export const uploads = sqliteTable('uploads', {
  rideId: text()
    .primaryKey()
    .references(() => rides.id, { onDelete: 'cascade' }),
  /** Strava's, once it has taken the file. */
  uploadId: text(),
  failedTries: integer().notNull().default(0),
  polls: integer().notNull().default(0),
  /** The next step is due `waitMs` after `waitFromMs`, by the phone's wall clock. */
  waitFromMs: integer().notNull().default(0),
  waitMs: integer().notNull().default(0),
  /** Why the last try failed. */
  reason: text(),
});
