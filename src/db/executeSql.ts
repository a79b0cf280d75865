export type SqlValue = string | number | null;

/** Runs one statement and returns its rows as arrays of column values. */
export type ExecuteSql = (sql: string, params: SqlValue[]) => Promise<SqlValue[][]>;

export async function executeInTransaction<Result>(
  executeSql: ExecuteSql,
  runTask: () => Promise<Result>,
): Promise<Result> {
  await executeSql('BEGIN', []);
  try {
    const result = await runTask();
    await executeSql('COMMIT', []);
    return result;
  } catch (error) {
    // After a full disk or an I/O error SQLite has already rolled back, and ROLLBACK fails.
    await executeSql('ROLLBACK', []).catch(() => undefined);
    throw error;
  }
}
