import {
  DateTimePickerAndroid,
  type AndroidNativeProps,
} from '@react-native-community/datetimepicker';
import { millisecondsInMinute, minutesInDay, minutesInHour } from 'date-fns/constants';
import type { LocalDate } from '../domain/dates/localDate';
import { createZonedTime, getLocalDate, resolveWallClockTime } from '../domain/dates/zonedTime';
import type { DeviceLocale } from '../domain/locale';
import type { Clock } from './clock';

/** Both calls resolve with null if the user cancels. */
export interface DateTimePicker {
  pickDate: (initialDate: LocalDate, maximumDate?: LocalDate) => Promise<LocalDate | null>;
  /** Takes and returns minutes after midnight. */
  pickTime: (initialMinuteOfDay: number) => Promise<number | null>;
}

function openPicker(props: AndroidNativeProps): Promise<Date | null> {
  return new Promise((resolve, reject) => {
    DateTimePickerAndroid.open({
      ...props,
      onValueChange: (_event, date) => resolve(date),
      onDismiss: () => resolve(null),
      onError: reject,
    });
  });
}

/** Uses no local getter of `Date`, whose zone on Hermes can differ from the picker's. */
export function createDeviceDateTimePicker(locale: DeviceLocale, clock: Clock): DateTimePicker {
  const getNoon = (localDate: LocalDate): Date =>
    new Date(resolveWallClockTime(localDate, minutesInDay / 2, clock.getOffsetMinutes).instant);
  return {
    pickDate: async (initialDate, maximumDate) => {
      const date = await openPicker({
        mode: 'date',
        value: getNoon(initialDate),
        maximumDate: maximumDate ? getNoon(maximumDate) : undefined,
      });
      return date && getLocalDate(createZonedTime(date.getTime(), clock.getOffsetMinutes));
    },
    pickTime: async (initialMinuteOfDay) => {
      const date = await openPicker({
        mode: 'time',
        value: new Date(initialMinuteOfDay * millisecondsInMinute),
        timeZoneName: 'UTC',
        is24Hour: locale.uses24HourClock,
      });
      return date && date.getUTCHours() * minutesInHour + date.getUTCMinutes();
    },
  };
}
