import { DrizzleQueryError } from 'drizzle-orm';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import { createSerialQueue } from '@/core/serial-queue';
import releasedMigrations from './migrations/statements.json';

export type SqlValue = string | number | null | Uint8Array;

/** Runs one statement on the app's one connection, and gives its rows as arrays. */
export type SqlConnection = (sql: string, params?: SqlValue[]) => Promise<SqlValue[][]>;

export type Queries = Omit<SqliteRemoteDatabase, 'transaction' | 'batch'>;

/** Work runs one piece at a time, so never call `read` or `write` from inside either. */
export interface Database {
  read<T>(work: (db: Queries) => PromiseLike<T>): Promise<T>;
  /** One transaction: all of it is stored, or none. */
  write<T>(work: (db: Queries) => PromiseLike<T>): Promise<T>;
}

export async function openDatabase(
  execute: SqlConnection,
  migrations: string[][] = releasedMigrations,
): Promise<Database> {
  await execute('PRAGMA journal_mode = WAL');
  // A commit must outlast a flat battery, not only a killed app.
  await execute('PRAGMA synchronous = FULL');
  // Rebuilding a table with foreign keys on would delete the rows that refer to it.
  await execute('PRAGMA foreign_keys = OFF');
  await migrate(execute, migrations);
  await execute('PRAGMA foreign_keys = ON');

  const db = drizzle(async (sql, params: SqlValue[], method) => {
    const rows = await execute(sql, params);
    return { rows: method === 'get' ? rows[0]! : rows };
  });
  const enqueue = createSerialQueue();
  return {
    read: (work) => enqueue(async () => work(db)).catch(rethrowCause),
    write: (work) => enqueue(() => inTransaction(execute, () => work(db))).catch(rethrowCause),
  };
}

async function migrate(execute: SqlConnection, migrations: string[][]) {
  const storedVersion = Number((await execute('PRAGMA user_version'))[0]?.[0]);
  if (storedVersion > migrations.length) {
    throw new Error('Your rides were saved by a newer version. Update the app to open them.');
  }
  for (const [index, statements] of migrations.entries()) {
    if (index < storedVersion) continue;
    await inTransaction(execute, async () => {
      for (const statement of statements) await execute(statement);
      await execute(`PRAGMA user_version = ${index + 1}`);
    });
  }
}

async function inTransaction<T>(execute: SqlConnection, work: () => PromiseLike<T>): Promise<T> {
  try {
    await execute('BEGIN IMMEDIATE');
    const result = await work();
    await execute('COMMIT');
    return result;
  } catch (error) {
    // After a full disk SQLite has already rolled back, and refuses to do so again.
    await execute('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

// Drizzle's own message lists the query's values, positions among them, and not the cause.
function rethrowCause(error: unknown): never {
  throw error instanceof DrizzleQueryError ? error.cause : error;
}
