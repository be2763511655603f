import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { rides } from './rides';

/** Rides on their way to Health. One without an error is waiting its turn. */
export const healthSaves = sqliteTable('health_saves', {
  rideId: text()
    .primaryKey()
    .references(() => rides.id, { onDelete: 'cascade' }),
  tries: integer().notNull().default(0),
  error: text(),
});
