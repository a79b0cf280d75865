import { sql } from 'drizzle-orm';
import type { Transaction } from '../database';

/**
 * Deletes every row; call `purgeDeletedBytes` afterwards. The table list comes from SQLite, so a
 * new table cannot be missed.
 */
export async function clearAllTables(transaction: Transaction): Promise<void> {
  const tableRows = await transaction.values<[string]>(sql`
    select name from pragma_table_list
    where schema = 'main' and type = 'table' and name not like 'sqlite_%'`);
  // Zeroing every page would need as much free storage for the write-ahead log as the database has.
  await transaction.run(sql`pragma secure_delete = off`);
  try {
    for (const [tableName] of tableRows) {
      await transaction.run(sql`delete from ${sql.identifier(tableName)}`);
    }
  } finally {
    await transaction.run(sql`pragma secure_delete = on`);
  }
}
