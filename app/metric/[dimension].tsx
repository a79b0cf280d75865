import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { DayDetailScreen } from '../../src/components/dayDetail/DayDetailScreen';
import { isDetailType } from '../../src/domain/today/dayDetail';
import { useSelectedDate } from '../../src/hooks/useSelectedDate';

export default function DayDetailRoute(): ReactNode {
  const { dimension } = useLocalSearchParams();
  const [date, selectDate] = useSelectedDate();
  if (!isDetailType(dimension)) return <Redirect href="/+not-found" />;
  return <DayDetailScreen type={dimension} date={date} onSelectDate={selectDate} />;
}
