import { getCalendars, getLocales, Weekday } from 'expo-localization';
import type { DeviceLocale } from '../domain/locale';

function isTwelveHourLanguage(languageTag: string): boolean {
  return (
    new Intl.DateTimeFormat(languageTag, { hour: 'numeric' }).resolvedOptions().hour12 === true
  );
}

/** A preference that the device does not report follows its language and region. */
export function readDeviceLocale(): DeviceLocale {
  const [{ languageTag, regionCode, measurementSystem, temperatureUnit }] = getLocales();
  const [{ uses24hourClock, firstWeekday }] = getCalendars();
  return {
    languageTag,
    regionCode,
    uses24HourClock: uses24hourClock ?? !isTwelveHourLanguage(languageTag),
    firstWeekdayIndex: (firstWeekday ?? Weekday.MONDAY) - Weekday.SUNDAY,
    usesUsMeasures: measurementSystem ? measurementSystem === 'us' : regionCode === 'US',
    usesFahrenheit: temperatureUnit === 'fahrenheit',
  };
}
