import type { SQLiteDatabase } from 'expo-sqlite';
import type { SqlConnection, SqlValue } from '@/storage/database';

export const DATABASE_FILE = 'bike-computer.db';

export function sqliteConnection(database: Pick<SQLiteDatabase, 'prepareAsync'>): SqlConnection {
  return async (sql, params = []) => {
    const statement = await database.prepareAsync(sql);
    try {
      const result = await statement.executeForRawResultAsync<Record<string, SqlValue>>(params);
      return await result.getAllAsync();
    } finally {
      await statement.finalizeAsync();
    }
  };
}
