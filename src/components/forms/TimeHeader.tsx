import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useServices } from '../../context/ServicesContext';
import type { LocalDate } from '../../domain/dates/localDate';
import { getLocalDate, getMinuteOfDay } from '../../domain/dates/zonedTime';
import type { CommonFormValues } from '../../domain/forms/entryForm';
import { changeWallClockTime } from '../../domain/forms/timeInput';
import { FormHeader } from './FormHeader';
import { DateButton, TimeButton } from './HeaderButtons';

/** The header of a form whose record has one time. */
export function TimeHeader({ title }: { title: string }): ReactNode {
  const { clock } = useServices();
  const { field, fieldState } = useController<CommonFormValues, 'start'>({ name: 'start' });
  const localDate = getLocalDate(field.value);
  const minuteOfDay = getMinuteOfDay(field.value);

  const changeTime = (newDate: LocalDate, newMinute: number): void => {
    field.onChange(changeWallClockTime(field.value, newDate, newMinute, clock.getOffsetMinutes));
    field.onBlur();
  };

  return (
    <FormHeader title={title} error={fieldState.error?.message}>
      <DateButton
        isJoined
        value={localDate}
        onChange={(newDate) => changeTime(newDate, minuteOfDay)}
        hasError={fieldState.invalid}
      />
      <TimeButton
        value={minuteOfDay}
        onChange={(newMinute) => changeTime(localDate, newMinute)}
        hasError={fieldState.invalid}
      />
    </FormHeader>
  );
}
