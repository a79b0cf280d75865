import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';
import type { DateRange } from '../domain/dates/localDate';
import type { DailyValues } from '../domain/metrics/dailyValues';
import { loadDailyValues } from '../usecases/loadDailyValues';
import { useLogQuery } from './useLogQuery';
import { useSetting } from './useSettings';

/** While another range loads, `data` stays that of the previous one, so a chart does not blink. */
export function useDailyValues(range: DateRange): UseQueryResult<DailyValues> {
  const cycleEnabled = useSetting('cycleEnabled');
  return useLogQuery(
    ['dailyValues', range, cycleEnabled],
    (services) => loadDailyValues(services, range),
    { placeholderData: keepPreviousData },
  );
}
