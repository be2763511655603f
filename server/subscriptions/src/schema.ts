import { boolean, pgTable, primaryKey, text, timestamp } from 'drizzle-orm/pg-core';

const moment = (name: string) => timestamp(name, { withTimezone: true });

/** The latest that a store has said of each subscription. Nothing here names a person. */
export const subscriptions = pgTable(
  'subscriptions',
  {
    store: text('store', { enum: ['apple', 'apple-sandbox', 'google'] }).notNull(),
    /** Apple's original transaction id, or the SHA-256 of Google's purchase token. */
    id: text('id').notNull(),
    /** Null when the store says that it gives no access. */
    proUntil: moment('pro_until'),
    mayRenew: boolean('may_renew').notNull(),
    /** These two order a store's reports: the later billing period wins, then the later word. */
    periodStart: moment('period_start').notNull(),
    reportedAt: moment('reported_at').notNull(),
  },
  ({ store, id }) => [primaryKey({ columns: [store, id] })],
);
