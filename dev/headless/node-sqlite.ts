import type { Database, Statement } from 'better-sqlite3';
import type { SqlConnection, SqlValue } from '@/storage/database';

export function nodeConnection(sqlite: Database): SqlConnection {
  const prepared = new Map<string, Statement<SqlValue[], SqlValue[]>>();
  return async (sql, params = []) => {
    const statement = prepared.get(sql) ?? sqlite.prepare<SqlValue[], SqlValue[]>(sql);
    // SQLite carries out some pragmas as it prepares them.
    if (!sql.startsWith('PRAGMA')) prepared.set(sql, statement);
    if (statement.reader) return statement.raw().all(...params);
    statement.run(...params);
    return [];
  };
}
