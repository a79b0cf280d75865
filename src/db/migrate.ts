import { executeInTransaction, type ExecuteSql } from './executeSql';

/** The SQL statements of one migration. `PRAGMA user_version` counts the applied migrations. */
export type Migration = readonly string[];

export class NewerDatabaseError extends Error {
  constructor(databaseVersion: number, supportedVersion: number) {
    super(`database version ${databaseVersion} exceeds supported version ${supportedVersion}`);
    this.name = 'NewerDatabaseError';
  }
}

/** Applies each pending migration in its own transaction, then enables foreign keys. */
export async function applyMigrations(
  executeSql: ExecuteSql,
  migrations: readonly Migration[],
): Promise<void> {
  const databaseVersion = Number((await executeSql('PRAGMA user_version', []))[0]?.[0]);
  if (databaseVersion > migrations.length) {
    throw new NewerDatabaseError(databaseVersion, migrations.length);
  }
  // The pragma has no effect inside a transaction, and with foreign keys on, a table rebuild
  // would cascade-delete the child rows.
  await executeSql('PRAGMA foreign_keys = OFF', []);
  for (const [index, statements] of migrations.entries()) {
    if (index < databaseVersion) continue;
    await executeInTransaction(executeSql, async () => {
      for (const statement of statements) await executeSql(statement, []);
      const violations = await executeSql('PRAGMA foreign_key_check', []);
      if (violations.length > 0) {
        throw new Error(`migration ${index + 1} left ${violations.length} foreign key violations`);
      }
      await executeSql(`PRAGMA user_version = ${index + 1}`, []);
    });
  }
  await executeSql('PRAGMA foreign_keys = ON', []);
}
