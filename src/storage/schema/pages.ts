import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const dataPages = sqliteTable('data_pages', {
  id: text().primaryKey(),
  device: text().notNull(),
  order: integer().notNull(),
  name: text().notNull(),
  kind: text().notNull(),
  /** JSON, parsed row by row so that a damaged page takes no other with it. */
  slots: text().notNull(),
});
