import { createStore } from '../../src/domain/createStore';
import type { ExecuteSql } from '../../src/db/executeSql';

export const SQL_FAULTS = ['none', 'failWrites', 'failReads', 'stallReads'] as const;
export type SqlFault = (typeof SQL_FAULTS)[number];

/** Wraps real SQLite, so that error and loading states can be seen and tested. */
export class SqlFaultInjector {
  readonly fault = createStore<SqlFault>('none');

  constructor(private readonly executeRealSql: ExecuteSql) {}

  executeSql: ExecuteSql = async (sql, params) => {
    const isRead = /^\s*(select|with)\b/i.test(sql);
    const isWrite = /^\s*(insert|update|delete)\b/i.test(sql);
    const fault = this.fault.getValue();
    if (isWrite && fault === 'failWrites') throw new Error('database or disk is full');
    if (isRead && fault === 'failReads') throw new Error('disk I/O error');
    if (isRead && fault === 'stallReads') await this.waitForFaultChange();
    return this.executeRealSql(sql, params);
  };

  private waitForFaultChange(): Promise<void> {
    return new Promise((resolve) => {
      const unsubscribe = this.fault.subscribe(() => {
        unsubscribe();
        resolve();
      });
    });
  }
}
