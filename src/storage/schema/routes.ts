import { real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { PlannedRoute } from '../../core/route/route';

const json = <Name extends keyof PlannedRoute>() =>
  text({ mode: 'json' }).$type<PlannedRoute[Name]>().notNull();

/** The large columns come last, so that listing the routes does not read through them. */
export const routes = sqliteTable('routes', {
  id: text().primaryKey(),
  name: text().notNull(),
  distanceM: real().notNull(),
  ascentM: real(),
  importedAt: text().notNull(),
  outline: json<'outline'>(),
  climbs: json<'climbs'>(),
  waypoints: json<'waypoints'>(),
  visits: json<'visits'>(),
  profile: text({ mode: 'json' }).$type<PlannedRoute['profile']>(),
  lines: json<'lines'>(),
});
