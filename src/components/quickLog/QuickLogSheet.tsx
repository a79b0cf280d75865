import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useFormatter } from '../../context/FormatterContext';
import type { LocalDate } from '../../domain/dates/localDate';
import { useGoBack } from '../../hooks/useGoBack';
import { useLogSuggestion, useSuggestions } from '../../hooks/useLogAgain';
import { useToday } from '../../hooks/useToday';
import { AppText, Badge, QueryContent, Row } from '../ui';
import { EntryTypeGrid } from './EntryTypeGrid';
import { LogAgainList } from './LogAgainList';
import { Sheet } from './Sheet';

export function QuickLogSheet({ date }: { date: LocalDate }): ReactNode {
  const router = useRouter();
  const today = useToday();
  const { formatRelativeDate } = useFormatter();
  const closeSheet = useGoBack();
  const query = useSuggestions(date);
  const logSuggestion = useLogSuggestion(date, closeSheet);
  return (
    <Sheet onClose={closeSheet} testID="quickLog">
      <Row isSpread isWrapping>
        <AppText variant="value" role="heading">
          Quick log
        </AppText>
        {date !== today && <Badge label={formatRelativeDate(date, today)} />}
      </Row>
      <EntryTypeGrid
        onSelect={(type) => router.replace({ pathname: '/entry/new', params: { type, date } })}
      />
      <QueryContent query={query} skeletonHeights={[190]}>
        {(suggestions) => (
          <LogAgainList
            suggestions={suggestions}
            isToday={date === today}
            onLog={(suggestion) => void logSuggestion(suggestion)}
          />
        )}
      </QueryContent>
    </Sheet>
  );
}
