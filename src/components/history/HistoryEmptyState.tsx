import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import type { HistoryFilter } from '../../domain/history/history';
import { DIMENSION_ICONS } from '../../theme';
import { EmptyState } from '../ui';

interface HistoryEmptyStateProps {
  filter: HistoryFilter;
  onClearFilter: () => void;
}

export function HistoryEmptyState({ filter, onClearFilter }: HistoryEmptyStateProps): ReactNode {
  const router = useRouter();
  const { dimension, searchText, endDate } = filter;
  if (!dimension && !searchText && !endDate) {
    return (
      <EmptyState
        icon="time"
        title="Nothing logged yet"
        message="Everything you log appears here, day by day, ready to search and edit."
        action={{ label: 'Log something', onPress: () => router.navigate('/quick-log') }}
        testID="history.empty"
      />
    );
  }
  const filterMessage =
    dimension === 'vitals'
      ? 'Water and temperatures that you type appear here. Readings from a wearable are on Today and in Trends.'
      : 'Nothing in your log fits this filter.';
  return (
    <EmptyState
      icon={dimension && !searchText ? DIMENSION_ICONS[dimension] : 'search'}
      color={dimension ?? 'accent'}
      title={searchText ? 'No matches' : 'No entries'}
      message={searchText ? 'Try a food, a tag, an activity or a word from a note.' : filterMessage}
      action={{ label: 'Show everything', onPress: onClearFilter, testID: 'history.clear' }}
      testID="history.noMatches"
    />
  );
}
