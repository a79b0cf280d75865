import { sql, type Column, type SQL } from 'drizzle-orm';

/** Like Drizzle's `inArray`, but binds one JSON parameter, so `values` can have any length. */
export function isInList(column: Column, values: readonly string[]): SQL {
  return sql`${column} in (select value from json_each(${JSON.stringify(values)}))`;
}
