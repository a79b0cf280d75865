import { getTableColumns, sql, type SQL } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { Transaction } from './database';

export interface RowSelection {
  where: SQL | undefined;
  orderBy?: SQL[];
  limit?: number;
}

/**
 * Returns the same rows as `select().from(table)`. Drizzle's own mapping inspects the column's
 * type for every value, which takes longer than the query on the paths that read many rows.
 */
export async function selectRows<Table extends SQLiteTable>(
  transaction: Transaction,
  table: Table,
  { where = sql`true`, orderBy = [], limit }: RowSelection,
): Promise<Table['$inferSelect'][]> {
  const columns = Object.entries(getTableColumns(table));
  const selectList = sql.raw(columns.map(([, column]) => `"${column.name}"`).join(', '));
  const query = sql`select ${selectList} from ${table} where ${where}`;
  if (orderBy.length > 0) query.append(sql` order by ${sql.join(orderBy, sql`, `)}`);
  if (limit !== undefined) query.append(sql` limit ${limit}`);

  return (await transaction.values(query)).map((values) => {
    const row: Record<string, unknown> = {};
    columns.forEach(([property, column], index) => {
      const value = values[index];
      row[property] = value === null ? null : column.mapFromDriverValue(value);
    });
    return row;
  });
}
