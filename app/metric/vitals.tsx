import type { ReactNode } from 'react';
import { VitalsScreen } from '../../src/components/vitals/VitalsScreen';
import { useSelectedDate } from '../../src/hooks/useSelectedDate';

export default function VitalsRoute(): ReactNode {
  const [date, selectDate] = useSelectedDate();
  return <VitalsScreen date={date} onSelectDate={selectDate} />;
}
