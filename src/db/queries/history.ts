import { and, desc, eq, lte, ne, sql, type Column, type SQL } from 'drizzle-orm';
import type { HistoryCursor, HistoryFilter, HistoryRecord } from '../../domain/history/history';
import type { Transaction } from '../database';
import { entries } from '../schema/entries';
import { vitalSamples } from '../schema/vitals';
import { IS_TYPED_VITAL_SAMPLE } from './dailyValues';
import { selectEntries } from './entries';
import { matchEntries, matchVitalSamples } from './historySearch';

export type HistorySelection = HistoryFilter & { isCycleIncluded: boolean };

type SortColumns = readonly [localDate: Column, startAt: Column, id: Column];

const ENTRY_SORT_COLUMNS: SortColumns = [entries.localDate, entries.startAt, entries.id];
const SAMPLE_SORT_COLUMNS: SortColumns = [vitalSamples.localDate, vitalSamples.at, vitalSamples.id];

/** A cursor lies on or before endDate, so it replaces that bound as the start of the index range. */
function isBefore(
  [localDate, startAt, id]: SortColumns,
  { endDate }: HistoryFilter,
  cursor: HistoryCursor | null,
): SQL | undefined {
  if (!cursor) return endDate ? lte(localDate, endDate) : undefined;
  return sql`(${localDate}, ${startAt}, ${id}) < (${cursor.localDate}, ${cursor.startAt}, ${cursor.id})`;
}

/** Returns the condition on each table, or null for a table that the selection leaves out. */
function buildConditions(
  selection: HistorySelection,
  cursor: HistoryCursor | null,
): Record<'entryCondition' | 'sampleCondition', SQL | undefined | null> {
  const { dimension, searchText = '', isCycleIncluded } = selection;
  return {
    entryCondition:
      dimension === 'vitals'
        ? null
        : and(
            dimension ? eq(entries.type, dimension) : undefined,
            isBefore(ENTRY_SORT_COLUMNS, selection, cursor),
            eq(entries.isHidden, false),
            isCycleIncluded ? undefined : ne(entries.type, 'cycle'),
            matchEntries(searchText),
          ),
    sampleCondition:
      dimension && dimension !== 'vitals'
        ? null
        : and(
            IS_TYPED_VITAL_SAMPLE,
            isBefore(SAMPLE_SORT_COLUMNS, selection, cursor),
            matchVitalSamples(searchText),
          ),
  };
}

/** Returns the newest `limit` entries and the newest `limit` typed samples before cursor. */
export async function listHistoryRecords(
  transaction: Transaction,
  selection: HistorySelection,
  cursor: HistoryCursor | null,
  limit: number,
): Promise<HistoryRecord[]> {
  const { entryCondition, sampleCondition } = buildConditions(selection, cursor);
  const records: HistoryRecord[] = [];
  if (entryCondition !== null) {
    const orderBy = ENTRY_SORT_COLUMNS.map(desc);
    records.push(...(await selectEntries(transaction, { where: entryCondition, orderBy, limit })));
  }
  if (sampleCondition !== null) {
    const samples = await transaction
      .select()
      .from(vitalSamples)
      .where(sampleCondition)
      .orderBy(...SAMPLE_SORT_COLUMNS.map(desc))
      .limit(limit);
    records.push(...samples);
  }
  return records;
}

export async function countHistoryRecords(
  transaction: Transaction,
  selection: HistorySelection,
): Promise<number> {
  const { entryCondition, sampleCondition } = buildConditions(selection, null);
  const entryCount =
    entryCondition === null ? 0 : await transaction.$count(entries, entryCondition);
  const sampleCount =
    sampleCondition === null ? 0 : await transaction.$count(vitalSamples, sampleCondition);
  return entryCount + sampleCount;
}
