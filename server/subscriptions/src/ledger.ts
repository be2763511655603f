import { join } from 'node:path';
import { and, eq, sql } from 'drizzle-orm';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { Client, Pool, type ClientConfig } from 'pg';
import { causeOf } from './errors';
import { subscriptions as table } from './schema';
import type { Subscription, SubscriptionKey } from './subscription';

export type Ledger = Awaited<ReturnType<typeof openLedger>>;

const TIMEOUT_MS = 3000;

/** The stored subscriptions. */
export async function openLedger(databaseUrl: string, onConnectionLost: (error: Error) => void) {
  const connection = { connectionString: databaseUrl, connectionTimeoutMillis: TIMEOUT_MS };
  await applyMigrations(connection).catch((error: unknown) => {
    throw new Error(`The database at DATABASE_URL cannot be used: ${causeOf(error)}`);
  });
  const pool = new Pool({ ...connection, query_timeout: TIMEOUT_MS });
  pool.on('error', onConnectionLost);
  const db = drizzle(pool);

  return {
    async find({ store, id }: SubscriptionKey): Promise<Subscription | undefined> {
      const matches = and(eq(table.store, store), eq(table.id, id));
      const [row] = await db.select().from(table).where(matches);
      return row;
    },

    /** One statement keeps the later report, so order, repeats and other processes don't matter. */
    async record(report: Subscription): Promise<void> {
      const isLater = sql`(${report.periodStart}, ${report.reportedAt}) >= (${table.periodStart}, ${table.reportedAt})`;
      await db
        .insert(table)
        .values(report)
        .onConflictDoUpdate({ target: [table.store, table.id], set: report, setWhere: isLater });
    },

    ping: () => pool.query('SELECT 1'),
    close: () => pool.end(),
  };
}

async function applyMigrations(connection: ClientConfig) {
  const client = new Client(connection);
  await client.connect();
  try {
    // Processes that start together take turns. The lock ends with the connection.
    const { rows } = await client.query(
      "SELECT current_schema(), pg_advisory_lock(hashtext('subscriptions migrations'))",
    );
    await migrate(drizzle(client), {
      migrationsFolder: join(__dirname, '../migrations'),
      migrationsSchema: rows[0].current_schema,
    });
  } finally {
    await client.end();
  }
}
