import { getTableColumns, sql, type SQL } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { Transaction } from './database';

/** Bounds the size of one statement and the time for which it occupies the connection. */
const ROWS_PER_STATEMENT = 1000;

/**
 * Inserts rows, replacing the values of those whose primary key exists. If updateCondition is
 * given, an existing row changes only where it holds; `excluded` in it is the incoming row.
 * Properties that are not columns of the table are ignored.
 *
 * A batch is bound as one JSON parameter, because Drizzle's builder and the native bridge both
 * have a cost per bound value.
 */
export async function upsertRows<Table extends SQLiteTable>(
  transaction: Transaction,
  table: Table,
  rows: readonly Table['$inferSelect'][],
  updateCondition: SQL = sql`true`,
): Promise<void> {
  const columns = Object.entries(getTableColumns(table));
  const quotedNames = columns.map(([, column]) => `"${column.name}"`);
  const keyName = columns.find(([, column]) => column.primary)?.[1].name;
  const selectList = columns.map((_, index) => `value ->> ${index}`).join(', ');
  const assignments = quotedNames
    .filter((name) => name !== `"${keyName}"`)
    .map((name) => `${name} = excluded.${name}`);

  for (let startIndex = 0; startIndex < rows.length; startIndex += ROWS_PER_STATEMENT) {
    const batch = rows.slice(startIndex, startIndex + ROWS_PER_STATEMENT).map((row) =>
      columns.map(([property, column]) => {
        const value = row[property];
        return value === null ? null : column.mapToDriverValue(value);
      }),
    );
    // `where true` is required: without it SQLite parses `on conflict` as a join constraint.
    await transaction.run(sql`
      insert into ${table} (${sql.raw(quotedNames.join(', '))})
      select ${sql.raw(selectList)} from json_each(${JSON.stringify(batch)}) where true
      on conflict ("${sql.raw(keyName ?? '')}") do update set ${sql.raw(assignments.join(', '))}
      where ${updateCondition}`);
  }
}
