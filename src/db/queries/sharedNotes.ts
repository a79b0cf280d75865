import { and, between, desc, eq, isNotNull, ne, or, sql } from 'drizzle-orm';
import type { SharedNote } from '../../domain/ai/aiRequest';
import type { DateRange } from '../../domain/dates/localDate';
import type { Transaction } from '../database';
import { entries } from '../schema/entries';

interface NoteSelection {
  /** Empty selects the whole log. */
  ranges: readonly DateRange[];
  isCycleIncluded: boolean;
  limit: number;
}

/** Returns the notes of visible entries, newest first. */
export function listSharedNotes(
  transaction: Transaction,
  { ranges, isCycleIncluded, limit }: NoteSelection,
): Promise<SharedNote[]> {
  return transaction
    .select({
      date: entries.localDate,
      entryType: entries.type,
      text: sql<string>`${entries.note}`,
    })
    .from(entries)
    .where(
      and(
        or(...ranges.map((range) => between(entries.localDate, range.startDate, range.endDate))),
        isNotNull(entries.note),
        ne(entries.note, ''),
        eq(entries.isHidden, false),
        isCycleIncluded ? undefined : ne(entries.type, 'cycle'),
      ),
    )
    .orderBy(desc(entries.localDate), desc(entries.startAt))
    .limit(limit);
}
