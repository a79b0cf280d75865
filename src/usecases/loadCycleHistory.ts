import type { Transaction } from '../db/database';
import {
  listCycleReviews,
  listLatestPeriodStartDates,
  listPeriodEvents,
} from '../db/queries/cycles';
import {
  AVERAGED_CYCLE_COUNT,
  buildCycleHistory,
  getCountedLength,
  MAX_CYCLE_DAYS,
  type CycleHistory,
} from '../domain/cycle/cycleHistory';
import { PERIOD_MERGE_DAYS } from '../domain/cycle/periods';
import { addDays, type DateRange, type LocalDate } from '../domain/dates/localDate';

/** The current cycle, the averaged ones, and one whose start may merge with an unread start. */
const INITIAL_START_COUNT = AVERAGED_CYCLE_COUNT + 2;

/**
 * Reads the cycles that determine the status of every date in range. It reads further back only
 * while duplicate starts, gaps or exclusions leave too few cycles for the usual length. The caller
 * checks that cycle tracking is on.
 */
export async function loadCycleHistory(
  transaction: Transaction,
  range: DateRange,
): Promise<CycleHistory> {
  const endDate = addDays(range.endDate, MAX_CYCLE_DAYS + PERIOD_MERGE_DAYS);
  for (let startCount = INITIAL_START_COUNT; ; startCount *= 2) {
    const startDates = await listLatestPeriodStartDates(transaction, range.startDate, startCount);
    const readRange = { startDate: startDates.at(-1) ?? range.startDate, endDate };
    const events = await listPeriodEvents(transaction, readRange);
    const reviews = await listCycleReviews(transaction, readRange);
    const history = buildCycleHistory(events, reviews);
    if (startDates.length < startCount || hasEnoughCycles(history, range.startDate)) return history;
  }
}

/** The first cycle does not count: its start may belong to a period that began earlier. */
function hasEnoughCycles(history: CycleHistory, localDate: LocalDate): boolean {
  const precedingCycles = history
    .filter(({ period }) => period.startDate <= localDate)
    .slice(1, -1);
  const countedCycles = precedingCycles.filter((cycle) => getCountedLength(cycle) !== null);
  return countedCycles.length >= AVERAGED_CYCLE_COUNT;
}
