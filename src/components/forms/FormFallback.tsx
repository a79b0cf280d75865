import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useGoBack } from '../../hooks/useGoBack';
import { EmptyState, QueryContent, Screen, StackHeader } from '../ui';

interface FormFallbackProps {
  title?: string;
  query: UseQueryResult<unknown>;
}

/** Shown in place of a form whose data is loading, unreadable or missing. */
export function FormFallback({ title = 'Entry', query }: FormFallbackProps): ReactNode {
  const goBack = useGoBack();
  return (
    <Screen header={<StackHeader isModal title={title} />}>
      <QueryContent query={query} skeletonHeights={[160, 148, 110]}>
        {() => (
          <EmptyState
            icon="search"
            title="This entry isn't here"
            message="It may have been deleted, or the link is out of date."
            action={{ label: 'Go back', onPress: goBack }}
            testID="form.notFound"
          />
        )}
      </QueryContent>
    </Screen>
  );
}
