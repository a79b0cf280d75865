import { DrizzleQueryError } from 'drizzle-orm';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import { createSerialQueue } from '../domain/createSerialQueue';
import { executeInTransaction, type ExecuteSql } from './executeSql';
import { applyMigrations, type Migration } from './migrate';
import bundledMigrations from './migrations/bundle.json';

/** The query builder of an open transaction. Queries take it as their first parameter. */
export type Transaction = SqliteRemoteDatabase;

export interface Database {
  /** Applies pending migrations. Call it before the first transaction; it can be called again. */
  open: () => Promise<void>;
  /**
   * Queues a task and runs it atomically. There is one connection, so a task must not call
   * `runTransaction` (deadlock) or wait on the network or Health Connect.
   */
  runTransaction: <Result>(
    runTask: (transaction: Transaction) => Promise<Result>,
  ) => Promise<Result>;
  /** Removes the bytes of deleted rows from the database file and its write-ahead log. */
  purgeDeletedBytes: () => Promise<void>;
}

/** Replaces Drizzle's error, whose message contains the parameter values: health data. */
export class DatabaseError extends Error {
  readonly isStorageFull: boolean;

  constructor(cause: unknown) {
    const isStorageFull = cause instanceof Error && /disk is full|SQLITE_FULL/i.test(cause.message);
    super(isStorageFull ? 'SQL statement failed: storage is full' : 'SQL statement failed', {
      cause,
    });
    this.name = 'DatabaseError';
    this.isStorageFull = isStorageFull;
  }
}

const MAX_WAL_BYTES = 4 * 1024 * 1024;

export function createDatabase(
  executeSql: ExecuteSql,
  migrations: readonly Migration[] = bundledMigrations,
): Database {
  const enqueueTask = createSerialQueue();
  const executeOrThrow: ExecuteSql = (sql, params) =>
    executeSql(sql, params).catch((error: unknown) => {
      throw new DatabaseError(error);
    });
  const transaction = drizzle(async (sql, params, method) => {
    const rows = await executeOrThrow(sql, params);
    // For `get`, Drizzle expects the first row itself, or undefined, in spite of its type.
    return { rows: method === 'get' ? (rows[0] as unknown[]) : rows };
  });

  return {
    open: () =>
      enqueueTask(async () => {
        await executeOrThrow('PRAGMA journal_mode = WAL', []);
        // A restore is one transaction; without a limit, the log file would keep that size.
        await executeOrThrow(`PRAGMA journal_size_limit = ${MAX_WAL_BYTES}`, []);
        await executeOrThrow('PRAGMA secure_delete = ON', []);
        await applyMigrations(executeOrThrow, migrations);
      }),
    runTransaction: (runTask) =>
      enqueueTask(() => executeInTransaction(executeOrThrow, () => runTask(transaction))).catch(
        (error: unknown) => {
          throw error instanceof DrizzleQueryError ? error.cause : error;
        },
      ),
    purgeDeletedBytes: () =>
      enqueueTask(async () => {
        await executeOrThrow('VACUUM', []);
        await executeOrThrow('PRAGMA wal_checkpoint(TRUNCATE)', []);
      }),
  };
}
