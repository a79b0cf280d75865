import {
  useMutation,
  useQuery,
  useQueryClient,
  type QueryKey,
  type UseMutationResult,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useCallback } from 'react';
import { useServices } from '../context/ServicesContext';
import type { Services } from '../usecases/services';

/** The prefix of every query that reads the database. */
export const LOG_QUERY_KEY = 'log';

/**
 * Reads from the database for a screen. Every write invalidates the result, but only the focused
 * screen reads again at once, so a save does not pay for the tabs behind it.
 */
export function useLogQuery<Data>(
  key: QueryKey,
  loadData: (services: Services, signal: AbortSignal) => Promise<Data>,
  options?: Pick<UseQueryOptions<Data>, 'enabled' | 'placeholderData' | 'gcTime' | 'subscribed'>,
): UseQueryResult<Data> {
  const services = useServices();
  return useQuery({
    queryKey: [LOG_QUERY_KEY, ...key],
    queryFn: ({ signal }) => loadData(services, signal),
    subscribed: useIsFocused(),
    ...options,
  });
}

/** Returns a function to call after a write that does not go through `useLogMutation`. */
export function useInvalidateLog(): () => void {
  const queryClient = useQueryClient();
  return useCallback(() => {
    const filters = { queryKey: [LOG_QUERY_KEY] };
    // Invalidation does not restart a query's first fetch, whose stale result would count as fresh.
    void queryClient
      .cancelQueries({ ...filters, type: 'active' })
      .then(() => queryClient.invalidateQueries(filters));
  }, [queryClient]);
}

/** Writes to the database, then invalidates every log query, also after a failure. */
export function useLogMutation<Input = void, Result = void>(
  writeData: (services: Services, input: Input) => Promise<Result>,
): UseMutationResult<Result, Error, Input> {
  const services = useServices();
  const invalidateLog = useInvalidateLog();
  return useMutation({
    mutationFn: (input) => writeData(services, input),
    onSettled: invalidateLog,
  });
}
