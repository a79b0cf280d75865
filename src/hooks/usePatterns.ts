import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { loadPatterns, type PatternReport } from '../usecases/loadPatterns';
import { LOG_QUERY_KEY, useLogQuery } from './useLogQuery';
import { useSetting } from './useSettings';
import { useToday } from './useToday';

/** Every screen that shows patterns shares this query, so one scan serves them all. */
export function usePatterns(): UseQueryResult<PatternReport> {
  const queryClient = useQueryClient();
  const today = useToday();
  const key = ['patterns', today, useSetting('cycleEnabled')];
  return useLogQuery(key, (services, signal) => {
    const previousReport = queryClient.getQueryData<PatternReport>([LOG_QUERY_KEY, ...key]);
    return loadPatterns(services, today, { signal, previousReport });
  });
}
