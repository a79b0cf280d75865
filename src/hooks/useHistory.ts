import {
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useServices } from '../context/ServicesContext';
import type {
  HistoryCursor,
  HistoryFilter,
  HistoryPage,
  HistoryRecord,
} from '../domain/history/history';
import { loadHistoryCount, loadHistoryPage } from '../usecases/loadHistory';
import { LOG_QUERY_KEY, useLogQuery } from './useLogQuery';
import { useSetting } from './useSettings';

interface History {
  /** The records of all loaded pages, newest first. */
  query: UseInfiniteQueryResult<HistoryRecord[]>;
  /** Undefined while it is unknown: a search is not counted until its last page has loaded. */
  recordCount: number | undefined;
}

function joinPages({ pages }: InfiniteData<HistoryPage>): HistoryRecord[] {
  return pages.flatMap((page) => page.records);
}

export function useHistory(filter: HistoryFilter): History {
  const services = useServices();
  const cycleEnabled = useSetting('cycleEnabled');
  const query = useInfiniteQuery({
    queryKey: [LOG_QUERY_KEY, 'history', filter, cycleEnabled],
    queryFn: ({ pageParam }) => loadHistoryPage(services, filter, pageParam),
    initialPageParam: null as HistoryCursor | null,
    getNextPageParam: (page) => page.nextCursor,
    select: joinPages,
    // The previous rows stay while a new filter loads, unless they may hold cycle entries that must go.
    placeholderData: (previous, previousQuery) =>
      previousQuery?.queryKey.at(-1) === cycleEnabled ? previous : undefined,
    subscribed: useIsFocused(),
  });
  // The database has one queue, so a count that started earlier would delay the page.
  const countQuery = useLogQuery(
    ['historyCount', filter, cycleEnabled],
    () => loadHistoryCount(services, filter),
    { enabled: query.hasNextPage && !query.isFetching && !filter.searchText },
  );
  const isComplete = !query.hasNextPage && !query.isPlaceholderData;
  return { query, recordCount: isComplete ? query.data?.length : countQuery.data };
}
