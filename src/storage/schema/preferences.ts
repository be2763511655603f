import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** Small values as JSON, one to a row, so that a damaged one takes no other with it. */
export const preferences = sqliteTable('preferences', {
  key: text().primaryKey(),
  json: text().notNull(),
});
