import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import type { ExecuteSql, SqlValue } from './executeSql';

/** Opens the connection on the first statement, and again on the next one if that failed. */
export function createExpoSqlExecutor(databaseName: string): ExecuteSql {
  let connection: SQLiteDatabase | undefined;
  return async (sql, params) => {
    connection ??= await openDatabaseAsync(databaseName);
    const statement = await connection.prepareAsync(sql);
    try {
      const result = await statement.executeForRawResultAsync<Record<string, SqlValue>>(params);
      return await result.getAllAsync();
    } finally {
      // After a failed statement, finalizeAsync throws too and would replace the first error.
      await statement.finalizeAsync().catch(() => undefined);
    }
  };
}
