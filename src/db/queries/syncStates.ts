import { count, eq, lt } from 'drizzle-orm';
import type { LocalDate } from '../../domain/dates/localDate';
import type { SyncState } from '../../domain/health/syncState';
import type { Transaction } from '../database';
import { isInList } from '../isInList';
import { orphanedAnnotations, recordLinks, skippedRecords, syncStates } from '../schema/healthSync';
import { upsertRows } from '../upsertRows';

export type SkippedRecord = typeof skippedRecords.$inferSelect;

export function listSyncStates(transaction: Transaction): Promise<SyncState[]> {
  return transaction.select().from(syncStates);
}

export function upsertSyncStates(
  transaction: Transaction,
  states: readonly SyncState[],
): Promise<void> {
  return upsertRows(transaction, syncStates, states);
}

/** Forgets the skips with the ids that were read again, then stores the current ones. */
export async function replaceSkippedRecords(
  transaction: Transaction,
  readIds: readonly string[],
  records: readonly SkippedRecord[],
): Promise<void> {
  await transaction.delete(skippedRecords).where(isInList(skippedRecords.id, readIds));
  await upsertRows(transaction, skippedRecords, records);
}

export async function countSkippedRecords(
  transaction: Transaction,
  type: SkippedRecord['type'],
): Promise<Record<SkippedRecord['reason'], number>> {
  const rows = await transaction
    .select({ reason: skippedRecords.reason, recordCount: count() })
    .from(skippedRecords)
    .where(eq(skippedRecords.type, type))
    .groupBy(skippedRecords.reason);
  const counts = { implausible: 0, unreadable: 0 };
  for (const { reason, recordCount } of rows) counts[reason] = recordCount;
  return counts;
}

/** Deletes the links and orphaned annotations that no deletion or replacement can need any more. */
export async function pruneSyncTables(
  transaction: Transaction,
  oldestRecentDate: LocalDate,
): Promise<void> {
  await transaction.delete(recordLinks).where(lt(recordLinks.localDate, oldestRecentDate));
  await transaction
    .delete(orphanedAnnotations)
    .where(lt(orphanedAnnotations.localDate, oldestRecentDate));
}
