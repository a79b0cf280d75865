import { sql } from 'drizzle-orm';
import type { Transaction } from '../database';

/** Deletes every row. The table list comes from SQLite, so a new table cannot be missed. */
export async function clearAllTables(transaction: Transaction): Promise<void> {
  const tableRows = await transaction.values<[string]>(sql`
    select name from pragma_table_list
    where schema = 'main' and type = 'table' and name not like 'sqlite_%'`);
  for (const [tableName] of tableRows) {
    await transaction.run(sql`delete from ${sql.identifier(tableName)}`);
  }
}
