import initSqlJs, { type Database } from 'sql.js';
import type { ExecuteSql, SqlValue } from '../../src/db/executeSql';

const sqlJsModule = initSqlJs();

/** Opens real SQLite in memory, empty or from the bytes of a database file. */
export async function createSqlJsExecutor(
  fileBytes?: Uint8Array,
): Promise<{ executeSql: ExecuteSql; connection: Database }> {
  const connection = new (await sqlJsModule).Database(fileBytes);
  // The default of expo-sqlite's Android build.
  connection.run('PRAGMA temp_store = MEMORY');
  const executeSql: ExecuteSql = async (sql, params) => {
    const statement = connection.prepare(sql);
    try {
      statement.bind(params);
      const rows: SqlValue[][] = [];
      while (statement.step()) rows.push(statement.get() as SqlValue[]);
      return rows;
    } finally {
      statement.free();
    }
  };
  return { executeSql, connection };
}
