import type { ReactNode } from 'react';
import { EmptyState } from './EmptyState';
import { Skeleton } from './Skeleton';

interface QueryContentProps<Data> {
  query: { data: Data | undefined; isError: boolean; refetch: () => unknown };
  skeletonHeights?: readonly number[];
  children: (data: Data) => ReactNode;
}

/** Renders a query's loading state, its error state with a retry, or its data. */
export function QueryContent<Data>({
  query,
  skeletonHeights = [140, 140, 140],
  children,
}: QueryContentProps<Data>): ReactNode {
  if (query.isError) {
    return (
      <EmptyState
        icon="alert-circle"
        color="danger"
        title="Couldn't read your log"
        message="Your entries are still on this phone. Try again in a moment."
        action={{ label: 'Try again', onPress: () => void query.refetch() }}
        testID="query.error"
      />
    );
  }
  return query.data === undefined ? <Skeleton heights={skeletonHeights} /> : children(query.data);
}
