import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import type { HealthAccess } from '../../usecases/health/healthAccess';
import { EmptyState, Skeleton } from '../ui';
import { HubUnavailable } from './HubUnavailable';

interface HubAccessContentProps {
  query: UseQueryResult<HealthAccess>;
  children: ReactNode;
}

/** Renders its children once Health Connect is known to be available, and otherwise the reason. */
export function HubAccessContent({ query, children }: HubAccessContentProps): ReactNode {
  if (query.isError) {
    return (
      <EmptyState
        icon="alert-circle"
        color="danger"
        title="Health Connect isn't answering"
        message="It may be updating. Try again in a moment."
        action={{ label: 'Try again', onPress: () => void query.refetch() }}
        testID="health.error"
      />
    );
  }
  if (!query.data) return <Skeleton heights={[170, 380]} />;
  return query.data.status === 'available' ? children : <HubUnavailable />;
}
