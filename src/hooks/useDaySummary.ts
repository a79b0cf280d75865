import type { UseQueryResult } from '@tanstack/react-query';
import type { LocalDate } from '../domain/dates/localDate';
import type { DaySummary } from '../domain/today/daySummary';
import { loadDaySummary } from '../usecases/loadDaySummary';
import { useLogQuery } from './useLogQuery';
import { useSetting } from './useSettings';
import { useToday } from './useToday';

export function useDaySummary(date: LocalDate): UseQueryResult<DaySummary> {
  const isCycleEnabled = useSetting('cycleEnabled');
  return useLogQuery<DaySummary>(
    ['daySummary', date, useToday(), isCycleEnabled],
    (services) => loadDaySummary(services, date),
    // The previous day stays while the next one loads, unless it has cycle data that must go.
    {
      placeholderData: (previous) =>
        previous?.cycleHistory && !isCycleEnabled ? undefined : previous,
    },
  );
}
