import { and, asc, between, count, eq, inArray, ne } from 'drizzle-orm';
import type { DateRange } from '../../domain/dates/localDate';
import { ENTRY_TYPES, type EntryType } from '../../domain/dimensions';
import type { Entry } from '../../domain/entries/entry';
import type { Transaction } from '../database';
import { isInList } from '../isInList';
import { DETAIL_TABLES, entries } from '../schema/entries';
import { selectRows, type RowSelection } from '../selectRows';
import { upsertRows } from '../upsertRows';

const CHRONOLOGICAL_ORDER = [asc(entries.localDate), asc(entries.startAt), asc(entries.id)];

/**
 * Reads whole entries, hidden ones included: one query on `entries`, to which the selection
 * applies, then one per entry type present.
 */
export async function selectEntries(
  transaction: Transaction,
  { where, orderBy = CHRONOLOGICAL_ORDER, limit }: RowSelection,
): Promise<Entry[]> {
  const rows = await selectRows(transaction, entries, { where, orderBy, limit });
  const rowsById = new Map(rows.map((row) => [row.id, row]));

  for (const type of ENTRY_TYPES) {
    const ids = rows.filter((row) => row.type === type).map((row) => row.id);
    if (ids.length === 0) continue;
    const table = DETAIL_TABLES[type];
    const detailRows = await selectRows(transaction, table, {
      where: isInList(table.entryId, ids),
    });
    for (const { entryId, ...details } of detailRows) {
      Object.assign(rowsById.get(entryId) ?? {}, details);
    }
  }
  return rows as Entry[];
}

/** Returns the visible entries whose `localDate` is in range, in chronological order. */
export function listEntries(
  transaction: Transaction,
  range: DateRange,
  types?: readonly EntryType[],
): Promise<Entry[]> {
  return selectEntries(transaction, {
    where: and(
      between(entries.localDate, range.startDate, range.endDate),
      eq(entries.isHidden, false),
      types && inArray(entries.type, types),
    ),
  });
}

export async function findEntry(transaction: Transaction, id: string): Promise<Entry | null> {
  const [entry] = await selectEntries(transaction, { where: eq(entries.id, id) });
  return entry ?? null;
}

export async function countEntries(
  transaction: Transaction,
  { isCycleIncluded }: { isCycleIncluded: boolean },
): Promise<number> {
  const [row] = await transaction
    .select({ entryCount: count() })
    .from(entries)
    .where(
      and(eq(entries.isHidden, false), isCycleIncluded ? undefined : ne(entries.type, 'cycle')),
    );
  return row?.entryCount ?? 0;
}

/** Inserts each entry, or replaces the one with its id. An entry's type never changes. */
export async function upsertEntries(
  transaction: Transaction,
  newEntries: readonly Entry[],
): Promise<void> {
  await upsertRows(transaction, entries, newEntries);
  for (const type of ENTRY_TYPES) {
    const table = DETAIL_TABLES[type];
    const detailRows = newEntries
      .filter((entry) => entry.type === type)
      .map((entry) => ({ ...entry, entryId: entry.id }));
    if (detailRows.length > 0) await upsertRows(transaction, table, detailRows);
  }
}

export async function deleteEntries(
  transaction: Transaction,
  ids: readonly string[],
): Promise<void> {
  await transaction.delete(entries).where(isInList(entries.id, ids));
}
