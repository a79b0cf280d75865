import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';
import { useShowToast } from '../context/ToastContext';
import { upsertCycleReview } from '../db/queries/cycles';
import { listEntries } from '../db/queries/entries';
import type { Cycle, CycleHistory } from '../domain/cycle/cycleHistory';
import type { CycleDecision, CycleReview } from '../domain/cycle/cycleReview';
import { addDays, type DateRange, type LocalDate } from '../domain/dates/localDate';
import type { Entry } from '../domain/entries/entry';
import { loadCycleHistory } from '../usecases/loadCycleHistory';
import { describeWriteError } from './describeWriteError';
import { useLogMutation, useLogQuery } from './useLogQuery';

const HISTORY_DAY_COUNT = 365;

export interface CycleOverview {
  history: CycleHistory;
  monthEntries: Entry[];
}

/** Reads the cycles of the last year, or since `month` if that is earlier, and its entries. */
export function useCycleOverview(
  month: DateRange,
  today: LocalDate,
): UseQueryResult<CycleOverview> {
  const yearStartDate = addDays(today, -HISTORY_DAY_COUNT);
  const startDate = month.startDate < yearStartDate ? month.startDate : yearStartDate;
  return useLogQuery(
    ['cycleOverview', month, today],
    ({ database }) =>
      database.runTransaction(async (transaction) => ({
        history: await loadCycleHistory(transaction, { startDate, endDate: today }),
        monthEntries: await listEntries(transaction, month, ['cycle']),
      })),
    { placeholderData: keepPreviousData },
  );
}

/** Returns a function that stores the user's decision on a completed cycle. */
export function useReviewCycle(): (cycle: Cycle, decision: CycleDecision) => void {
  const showToast = useShowToast();
  const { mutate } = useLogMutation(({ database, clock }, review: Omit<CycleReview, 'updatedAt'>) =>
    database.runTransaction((transaction) =>
      upsertCycleReview(transaction, { ...review, updatedAt: clock.getNow().instant }),
    ),
  );
  return ({ period, lengthDays }, decision) => {
    if (lengthDays === null) throw new RangeError('lengthDays is null: the cycle is not complete');
    mutate(
      { startDate: period.startDate, lengthDays, decision },
      { onError: (error) => showToast({ tone: 'error', message: describeWriteError(error) }) },
    );
  };
}
