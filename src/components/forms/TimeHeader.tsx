import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useFormatter } from '../../context/FormatterContext';
import { useServices } from '../../context/ServicesContext';
import { getLocalDate, getMinuteOfDay } from '../../domain/dates/zonedTime';
import type { CommonFormValues } from '../../domain/forms/entryForm';
import { changeWallClockTime } from '../../domain/forms/timeInput';
import { useToday } from '../../hooks/useToday';
import { FormHeader } from './FormHeader';

/** The header of a form whose record has one time. A press asks for the date, then the time. */
export function TimeHeader({ title }: { title: string }): ReactNode {
  const { dateTimePicker, clock } = useServices();
  const { formatRelativeDate, formatTime } = useFormatter();
  const today = useToday();
  const { field, fieldState } = useController<CommonFormValues, 'start'>({ name: 'start' });
  const time = field.value;

  const pickDateAndTime = async (): Promise<void> => {
    const localDate = await dateTimePicker.pickDate(getLocalDate(time));
    if (localDate === null) return;
    const currentMinuteOfDay = getMinuteOfDay(time);
    const minuteOfDay = (await dateTimePicker.pickTime(currentMinuteOfDay)) ?? currentMinuteOfDay;
    field.onChange(changeWallClockTime(time, localDate, minuteOfDay, clock.getOffsetMinutes));
  };

  return (
    <FormHeader
      title={title}
      time={{
        label: `${formatRelativeDate(getLocalDate(time), today)}, ${formatTime(time)}`,
        icon: 'time-outline',
        onPress: () => void pickDateAndTime(),
        error: fieldState.error?.message,
      }}
    />
  );
}
