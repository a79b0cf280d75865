import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import type { LocalDate } from '../../domain/dates/localDate';
import { DIMENSION_LABELS } from '../../domain/dimensions';
import { filterEntriesByType } from '../../domain/entries/entry';
import type { DetailType } from '../../domain/today/dayDetail';
import { useDaySummary } from '../../hooks/useDaySummary';
import { ADD_LABELS } from '../today/addLabels';
import { Button, QueryContent, Screen, StackHeader } from '../ui';
import { DayStepper } from './DayStepper';
import { DetailHero } from './DetailHero';
import { EntrySection } from './EntrySection';
import { LatestMealGuidance } from './LatestMealGuidance';
import { SleepSections } from './SleepSections';
import { TrendSection } from './TrendSection';

interface DayDetailScreenProps {
  type: DetailType;
  date: LocalDate;
  onSelectDate: (date: LocalDate) => void;
}

export function DayDetailScreen({ type, date, onSelectDate }: DayDetailScreenProps): ReactNode {
  const router = useRouter();
  const query = useDaySummary(date, 'detail');
  const { plural } = DIMENSION_LABELS[type];
  const addButton = (
    <Button
      icon="add"
      label={ADD_LABELS[type]}
      onPress={() => router.navigate({ pathname: '/entry/new', params: { type, date } })}
      testID="dayDetail.add"
    />
  );
  return (
    <Screen testID="dayDetail" header={<StackHeader title={plural} />} footer={addButton}>
      <DayStepper date={date} onSelectDate={onSelectDate} />
      <QueryContent query={query} skeletonHeights={[150, 130, 260]}>
        {(day) => (
          <>
            <DetailHero type={type} day={day} />
            {type === 'sleep' ? (
              <SleepSections periods={day.sleep?.periods ?? []} />
            ) : (
              <EntrySection title="Entries" entries={filterEntriesByType(day.entries, type)} />
            )}
            {type === 'meal' && <LatestMealGuidance day={day} />}
            <TrendSection type={type} day={day} />
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
