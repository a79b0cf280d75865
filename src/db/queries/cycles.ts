import { and, asc, between, desc, eq, gte, inArray, lte, or } from 'drizzle-orm';
import type { CycleReview } from '../../domain/cycle/cycleReview';
import { MIN_BLEEDING_FLOW, type CycleEvent } from '../../domain/cycle/periods';
import type { DateRange, LocalDate } from '../../domain/dates/localDate';
import type { Transaction } from '../database';
import { cycleReviews } from '../schema/cycleReviews';
import { cycleEvents, entries } from '../schema/entries';
import { upsertRows } from '../upsertRows';

const isVisibleCycleEntry = and(eq(entries.type, 'cycle'), eq(entries.isHidden, false));

/** Returns the dates of the latest period starts on or before endDate, in descending order. */
export async function listLatestPeriodStartDates(
  transaction: Transaction,
  endDate: LocalDate,
  limit: number,
): Promise<LocalDate[]> {
  const rows = await transaction
    .select({ localDate: entries.localDate })
    .from(entries)
    .innerJoin(cycleEvents, eq(cycleEvents.entryId, entries.id))
    .where(
      and(
        isVisibleCycleEntry,
        lte(entries.localDate, endDate),
        eq(cycleEvents.kind, 'periodStart'),
      ),
    )
    .orderBy(desc(entries.localDate))
    .limit(limit);
  return rows.map(({ localDate }) => localDate);
}

/** Returns the starts, ends and days of bleeding in range, in ascending date order. */
export function listPeriodEvents(
  transaction: Transaction,
  range: DateRange,
): Promise<CycleEvent[]> {
  return transaction
    .select({
      localDate: entries.localDate,
      source: entries.source,
      kind: cycleEvents.kind,
      flow: cycleEvents.flow,
    })
    .from(entries)
    .innerJoin(cycleEvents, eq(cycleEvents.entryId, entries.id))
    .where(
      and(
        isVisibleCycleEntry,
        between(entries.localDate, range.startDate, range.endDate),
        or(
          inArray(cycleEvents.kind, ['periodStart', 'periodEnd']),
          gte(cycleEvents.flow, MIN_BLEEDING_FLOW),
        ),
      ),
    )
    .orderBy(asc(entries.localDate));
}

export function listCycleReviews(
  transaction: Transaction,
  range: DateRange,
): Promise<CycleReview[]> {
  return transaction
    .select()
    .from(cycleReviews)
    .where(between(cycleReviews.startDate, range.startDate, range.endDate));
}

export function upsertCycleReview(transaction: Transaction, review: CycleReview): Promise<void> {
  return upsertRows(transaction, cycleReviews, [review]);
}
