import type { UseQueryResult } from '@tanstack/react-query';
import type { LocalDate } from '../domain/dates/localDate';
import type { DaySummary } from '../domain/today/daySummary';
import { loadDayDetail, loadDaySummary } from '../usecases/loadDaySummary';
import { useLogQuery } from './useLogQuery';
import { useSetting } from './useSettings';
import { useToday } from './useToday';

const DAY_LOADERS = { summary: loadDaySummary, detail: loadDayDetail };

export function useDaySummary(
  date: LocalDate,
  depth: keyof typeof DAY_LOADERS = 'summary',
): UseQueryResult<DaySummary> {
  const isCycleEnabled = useSetting('cycleEnabled');
  return useLogQuery<DaySummary>(
    ['day', depth, date, useToday(), isCycleEnabled],
    (services) => DAY_LOADERS[depth](services, date),
    {
      // Today stays visible behind Quick Log, where it has no focus.
      subscribed: true,
      // The previous day stays while the next one loads, unless it has cycle data that must go.
      placeholderData: (previous) =>
        previous?.cycleHistory && !isCycleEnabled ? undefined : previous,
    },
  );
}
