import {
  DateTimePickerAndroid,
  type AndroidNativeProps,
} from '@react-native-community/datetimepicker';
import {
  convertToCalendarDate,
  convertToLocalDate,
  type LocalDate,
} from '../domain/dates/localDate';
import type { DeviceLocale } from '../domain/locale';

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

export function createDeviceDateTimePicker(locale: DeviceLocale): DateTimePicker {
  return {
    pickDate: async (initialDate, maximumDate) => {
      const date = await openPicker({
        mode: 'date',
        value: convertToCalendarDate(initialDate),
        maximumDate: maximumDate ? convertToCalendarDate(maximumDate) : undefined,
      });
      return date && convertToLocalDate(date);
    },
    pickTime: async (initialMinuteOfDay) => {
      // The picker needs a full date. No zone changes its offset on this one.
      const value = new Date(2001, 0, 10, 0, initialMinuteOfDay);
      const date = await openPicker({ mode: 'time', value, is24Hour: locale.uses24HourClock });
      return date && date.getHours() * 60 + date.getMinutes();
    },
  };
}
