import { getCalendars, getLocales, Weekday } from 'expo-localization';
import type { DeviceLocale } from '../domain/locale';

export function readDeviceLocale(): DeviceLocale {
  const [{ languageTag, regionCode, measurementSystem, temperatureUnit }] = getLocales();
  const [{ uses24hourClock, firstWeekday }] = getCalendars();
  return {
    languageTag,
    regionCode,
    uses24HourClock: uses24hourClock ?? true,
    firstWeekdayIndex: (firstWeekday ?? Weekday.MONDAY) - Weekday.SUNDAY,
    usesUsMeasures: measurementSystem === 'us',
    usesFahrenheit: temperatureUnit === 'fahrenheit',
  };
}
