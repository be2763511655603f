import { randomBytes } from 'node:crypto';
import { Client } from 'pg';
import { causeOf } from '../../server/subscriptions/src/errors';

// An address with nothing in it leaves all to pg's defaults and the PG variables.
const DATABASE_URL = process.env.DATABASE_URL || 'postgres://';

async function query(connectionString: string, sql: string) {
  const client = new Client({ connectionString, connectionTimeoutMillis: 10_000 });
  try {
    await client.connect().catch((error: unknown) => {
      const message = `No PostgreSQL answers (${causeOf(error)}). Start one, or set DATABASE_URL.`;
      throw Object.assign(new Error(message), { stack: message });
    });
    return (await client.query(sql)).rows;
  } finally {
    await client.end();
  }
}

export type TestSchema = Awaited<ReturnType<typeof createTestSchema>>;

/** An empty schema, and a database address that sees only it. */
export async function createTestSchema() {
  const name = `test_${randomBytes(8).toString('hex')}`;
  await query(DATABASE_URL, `CREATE SCHEMA ${name}`);
  const url = new URL(DATABASE_URL);
  url.searchParams.set('options', `--search_path=${name}`);
  return {
    url: url.href,
    query: (sql: string) => query(url.href, sql),
    drop: async () => void (await query(DATABASE_URL, `DROP SCHEMA ${name} CASCADE`)),
  };
}
