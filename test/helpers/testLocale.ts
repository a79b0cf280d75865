import { createFormatter } from '../../src/domain/format/formatter';
import { getDefaultUnits, type DeviceLocale } from '../../src/domain/locale';

/** Day before month, a 24-hour clock, kg, °C and mg/dL. */
export const TEST_LOCALE: DeviceLocale = {
  languageTag: 'en-GB',
  regionCode: 'DE',
  uses24HourClock: true,
  firstWeekdayIndex: 1,
  usesUsMeasures: false,
  usesFahrenheit: false,
};

export const TEST_FORMATTER = createFormatter(TEST_LOCALE, getDefaultUnits(TEST_LOCALE));
