import type { ReactNode } from 'react';
import { TodayScreen } from '../../src/components/today/TodayScreen';
import { useSelectedDate } from '../../src/hooks/useSelectedDate';

export default function TodayRoute(): ReactNode {
  const [date, selectDate] = useSelectedDate();
  return <TodayScreen date={date} onSelectDate={selectDate} />;
}
