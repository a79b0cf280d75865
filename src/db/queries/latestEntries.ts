import { and, desc, eq, lte } from 'drizzle-orm';
import type { LocalDate } from '../../domain/dates/localDate';
import type { EntryType } from '../../domain/dimensions';
import { filterEntriesByType, type EntryOf } from '../../domain/entries/entry';
import type { Transaction } from '../database';
import { entries } from '../schema/entries';
import { selectEntries } from './entries';

/** Returns the latest visible entries of a type dated on or before endDate, latest first. */
export async function listLatestEntries<Type extends EntryType>(
  transaction: Transaction,
  type: Type,
  endDate: LocalDate,
  limit: number,
): Promise<EntryOf<Type>[]> {
  const latestEntries = await selectEntries(transaction, {
    where: and(
      eq(entries.type, type),
      lte(entries.localDate, endDate),
      eq(entries.isHidden, false),
    ),
    orderBy: [desc(entries.localDate), desc(entries.startAt)],
    limit,
  });
  return filterEntriesByType(latestEntries, type);
}
