import { useRouter } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useFormatter } from '../../context/FormatterContext';
import { findCycle } from '../../domain/cycle/cycleHistory';
import type { LocalDate } from '../../domain/dates/localDate';
import { getMonthRange } from '../../domain/dates/months';
import { useCycleOverview } from '../../hooks/useCycle';
import { useToday } from '../../hooks/useToday';
import { AppText, Button, QueryContent, Screen, StackHeader } from '../ui';
import { CycleCalendar } from './CycleCalendar';
import { CycleHero } from './CycleHero';
import { MissedPeriodBanner } from './MissedPeriodBanner';
import { PastCycles } from './PastCycles';
import { SelectedCycleDay } from './SelectedCycleDay';

export function CycleScreen({ initialDate }: { initialDate: LocalDate }): ReactNode {
  const router = useRouter();
  const today = useToday();
  const { formatDate } = useFormatter();
  const [selectedDate, setSelectedDate] = useState(initialDate);
  const [month, setMonth] = useState(() => getMonthRange(initialDate));
  const query = useCycleOverview(month, today);
  const isSelectionVisible = selectedDate >= month.startDate && selectedDate <= month.endDate;
  const isBeforeFirstPeriod = query.data && !findCycle(query.data.history, selectedDate);
  const formParams = {
    type: 'cycle',
    date: selectedDate,
    ...(isBeforeFirstPeriod && { kind: 'periodStart' }),
  };

  const addButton = (
    <Button
      icon="add"
      label={`Log for ${selectedDate === today ? 'today' : formatDate(selectedDate, 'long')}`}
      onPress={() => router.navigate({ pathname: '/entry/new', params: formParams })}
      testID="cycle.add"
    />
  );
  return (
    <Screen testID="cycle" header={<StackHeader title="Cycle" />} footer={addButton}>
      <QueryContent query={query} skeletonHeights={[180, 380, 120]}>
        {(overview) => (
          <>
            <CycleHero history={overview.history} today={today} />
            <MissedPeriodBanner history={overview.history} />
            <CycleCalendar
              {...overview}
              month={month}
              today={today}
              selectedDate={selectedDate}
              onChangeMonth={setMonth}
              onSelectDate={setSelectedDate}
            />
            {isSelectionVisible && (
              <SelectedCycleDay {...overview} date={selectedDate} today={today} />
            )}
            <PastCycles history={overview.history} />
            <AppText variant="caption" color="textMuted">
              Phases and dates are estimates. Never rely on them for contraception.
            </AppText>
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
