import type { SqlValue } from '../../src/db/executeSql';
import type { TestServices } from './createTestServices';

/** Runs a task and returns the EXPLAIN QUERY PLAN steps of every query that it made. */
export async function listQueryPlanSteps(
  { sqlFaults }: TestServices,
  runTask: () => Promise<unknown>,
): Promise<string[]> {
  const spy = jest.spyOn(sqlFaults, 'executeSql');
  await runTask();
  const queries = spy.mock.calls.filter(([sql]) => /^\s*(select|with|update|delete)\b/i.test(sql));
  spy.mockRestore();
  if (queries.length === 0) throw new Error('runTask made no query');
  const planRows: SqlValue[][] = [];
  for (const [sql, params] of queries) {
    planRows.push(...(await sqlFaults.executeSql(`EXPLAIN QUERY PLAN ${sql}`, params)));
  }
  return planRows.map((row) => String(row[3]));
}

/**
 * Returns the steps of a task's queries that read a whole table or a whole index. A scan in index
 * order that stops at a LIMIT is reported too: check that one with `listQueryPlanSteps`.
 */
export async function listFullScans(
  services: TestServices,
  runTask: () => Promise<unknown>,
): Promise<string[]> {
  const steps = await listQueryPlanSteps(services, runTask);
  const tableNames = await services.sqlFaults.executeSql(
    "select name from sqlite_master where type = 'table'",
    [],
  );
  return steps.filter((step) =>
    tableNames.some(([name]) => `${step} `.startsWith(`SCAN ${name} `)),
  );
}
