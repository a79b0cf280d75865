import { asc, count, getTableName, gt, min, sql } from 'drizzle-orm';
import type { RecordOf, SectionName } from '../../domain/backup/backupFormat';
import type { DateRange, LocalDate } from '../../domain/dates/localDate';
import type { Transaction } from '../database';
import { chatMessages, insights, mutedTopics } from '../schema/ai';
import { cycleReviews } from '../schema/cycleReviews';
import { entries } from '../schema/entries';
import { orphanedAnnotations, recordLinks, skippedRecords, syncStates } from '../schema/healthSync';
import { vitalSamples } from '../schema/vitals';
import { selectRows } from '../selectRows';
import { selectEntries } from './entries';

export type TableSectionName = Exclude<SectionName, 'photos'>;

/** The table behind each backup section. An entry's record includes its detail row. */
export const SECTION_TABLES = {
  entries,
  vitalSamples,
  cycleReviews,
  insights,
  mutedTopics,
  chatMessages,
} satisfies Record<TableSectionName, unknown>;

/** These describe one phone's Health Connect, so no backup contains them. */
export const UNEXPORTED_TABLE_NAMES = [
  syncStates,
  recordLinks,
  skippedRecords,
  orphanedAnnotations,
].map(getTableName);

export function getRecordKey(record: RecordOf<TableSectionName>): string {
  return 'id' in record ? record.id : record.startDate;
}

/** Returns up to `limit` records whose primary key follows afterKey, in key order. */
export async function listSectionPage(
  transaction: Transaction,
  name: TableSectionName,
  afterKey: string,
  limit: number,
): Promise<RecordOf<TableSectionName>[]> {
  const table = SECTION_TABLES[name];
  const keyColumn = 'id' in table ? table.id : table.startDate;
  const selection = { where: gt(keyColumn, afterKey), orderBy: [asc(keyColumn)], limit };
  if (name === 'entries') return selectEntries(transaction, selection);
  return (await selectRows(transaction, table, selection)) as RecordOf<TableSectionName>[];
}

export async function countSectionRows(
  transaction: Transaction,
): Promise<Record<TableSectionName, number>> {
  const rowCounts: Record<string, number> = {};
  for (const [name, table] of Object.entries(SECTION_TABLES)) {
    const [row] = await transaction.select({ rowCount: count() }).from(table);
    rowCounts[name] = row?.rowCount ?? 0;
  }
  return rowCounts as Record<TableSectionName, number>;
}

/** Returns the dates of the first and the last record, or null for an empty log. */
export async function findLogRange(transaction: Transaction): Promise<DateRange | null> {
  const [row] = await transaction.values<[string | null, string | null]>(sql`
    select min(local_date), max(local_date)
    from (select local_date from ${entries} union all select local_date from ${vitalSamples})`);
  const [startDate, endDate] = row ?? [];
  return startDate && endDate ? { startDate, endDate } : null;
}

export async function findFirstEntryDate(transaction: Transaction): Promise<LocalDate | null> {
  const [row] = await transaction.select({ localDate: min(entries.localDate) }).from(entries);
  return row?.localDate ?? null;
}
