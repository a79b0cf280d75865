import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useFormatter } from '../../context/FormatterContext';
import { useServices } from '../../context/ServicesContext';
import { countDaysBetween, type LocalDate } from '../../domain/dates/localDate';
import { IconButton, TabHeader } from '../ui';

interface TodayHeaderProps {
  date: LocalDate;
  today: LocalDate;
  onSelectDate: (date: LocalDate) => void;
}

export function TodayHeader({ date, today, onSelectDate }: TodayHeaderProps): ReactNode {
  const router = useRouter();
  const { dateTimePicker } = useServices();
  const { formatDate, formatNumber, formatRelativeDate } = useFormatter();
  const ageDays = countDaysBetween(date, today);
  const pickDate = async (): Promise<void> => {
    const pickedDate = await dateTimePicker.pickDate(date, today);
    if (pickedDate) onSelectDate(pickedDate);
  };
  return (
    <TabHeader
      title={formatRelativeDate(date, today)}
      overline={ageDays <= 1 ? formatDate(date, 'full') : `${formatNumber(ageDays)} days ago`}
      actions={
        <>
          <IconButton
            icon="calendar-outline"
            label="Choose a date"
            onPress={() => void pickDate()}
            testID="today.calendar"
          />
          <IconButton
            icon="settings-outline"
            label="Settings"
            onPress={() => router.navigate('/settings')}
            testID="today.settings"
          />
        </>
      }
    />
  );
}
