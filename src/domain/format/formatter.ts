import { millisecondsInMinute } from 'date-fns/constants';
import { addDays, type DateRange, type LocalDate } from '../dates/localDate';
import { getMinuteOfDay, type ZonedTime } from '../dates/zonedTime';
import type { DeviceLocale } from '../locale';
import { convertToDisplayUnit, UNIT_DEFINITIONS, type Quantity, type Units } from '../units/units';

const DATE_STYLES = {
  /** Thursday 8 April */
  full: { weekday: 'long', day: 'numeric', month: 'long' },
  /** Thursday 8 April 2026 */
  fullWithYear: { weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' },
  /** 8 April */
  long: { day: 'numeric', month: 'long' },
  /** Thu 8 Apr */
  medium: { weekday: 'short', day: 'numeric', month: 'short' },
  /** 8 Apr */
  short: { day: 'numeric', month: 'short' },
  /** 8 Apr 2026 */
  shortWithYear: { day: 'numeric', month: 'short', year: 'numeric' },
  /** April 2026 */
  monthWithYear: { month: 'long', year: 'numeric' },
  /** Apr */
  month: { month: 'short' },
  /** T */
  weekdayInitial: { weekday: 'narrow' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof DATE_STYLES;

/** Turns stored values into text in the user's locale and units. */
export interface Formatter {
  locale: DeviceLocale;
  units: Units;
  formatDate: (localDate: LocalDate, style: DateStyle) => string;
  /** "Today", "Yesterday" or the date; the year appears only if it differs from today's. */
  formatRelativeDate: (localDate: LocalDate, today: LocalDate) => string;
  /** "9 Jan to 8 Apr"; years appear only if they differ. */
  formatDateRange: (range: DateRange) => string;
  /** The wall-clock time at the recorded offset, whatever the device's current zone. */
  formatTime: (time: ZonedTime) => string;
  formatMinuteOfDay: (minuteOfDay: number) => string;
  formatNumber: (value: number, maximumFractionDigits?: number) => string;
  /** Converts storedValue to the user's unit: "64.2 kg". */
  formatQuantity: (storedValue: number, quantity: Quantity) => string;
}

/** "7 h 10 m", or "48 min" below one hour. */
export function formatDuration(minuteCount: number): string {
  const roundedMinutes = Math.round(minuteCount);
  if (roundedMinutes < 60) return `${roundedMinutes} min`;
  return `${Math.floor(roundedMinutes / 60)} h ${roundedMinutes % 60} m`;
}

/** Constructing an Intl object is slow on Hermes, so each is created once, on first use. */
function memoizeByKey<Key, Value>(createValue: (key: Key) => Value): (key: Key) => Value {
  const cache = new Map<Key, Value>();
  return (key) => {
    const value = cache.get(key) ?? createValue(key);
    cache.set(key, value);
    return value;
  };
}

export function createFormatter(locale: DeviceLocale, units: Units): Formatter {
  const { languageTag, uses24HourClock } = locale;
  const getDateFormat = memoizeByKey(
    (style: DateStyle) =>
      new Intl.DateTimeFormat(languageTag, { ...DATE_STYLES[style], timeZone: 'UTC' }),
  );
  const getNumberFormat = memoizeByKey(
    (maximumFractionDigits: number) =>
      new Intl.NumberFormat(languageTag, { maximumFractionDigits }),
  );
  const timeFormat = new Intl.DateTimeFormat(languageTag, {
    hour: uses24HourClock ? '2-digit' : 'numeric',
    minute: '2-digit',
    hourCycle: uses24HourClock ? 'h23' : 'h12',
    timeZone: 'UTC',
  });

  const formatDate: Formatter['formatDate'] = (localDate, style) =>
    getDateFormat(style).format(Date.parse(localDate));
  const formatMinuteOfDay: Formatter['formatMinuteOfDay'] = (minuteOfDay) =>
    timeFormat.format(Math.round(minuteOfDay) * millisecondsInMinute);
  const formatNumber: Formatter['formatNumber'] = (value, maximumFractionDigits = 0) =>
    getNumberFormat(maximumFractionDigits).format(value);

  return {
    locale,
    units,
    formatDate,
    formatMinuteOfDay,
    formatNumber,
    formatTime: (time) => formatMinuteOfDay(getMinuteOfDay(time)),
    formatRelativeDate: (localDate, today) => {
      if (localDate === today) return 'Today';
      if (localDate === addDays(today, -1)) return 'Yesterday';
      return formatDate(localDate, isSameYear(localDate, today) ? 'medium' : 'shortWithYear');
    },
    formatDateRange: ({ startDate, endDate }) => {
      const style = isSameYear(startDate, endDate) ? 'short' : 'shortWithYear';
      return `${formatDate(startDate, style)} to ${formatDate(endDate, style)}`;
    },
    formatQuantity: (storedValue, quantity) => {
      const unit = units[quantity];
      const displayValue = convertToDisplayUnit(storedValue, unit);
      return `${formatNumber(displayValue, UNIT_DEFINITIONS[unit].fractionDigits)} ${unit}`;
    },
  };
}

function isSameYear(firstDate: LocalDate, secondDate: LocalDate): boolean {
  return firstDate.slice(0, 4) === secondDate.slice(0, 4);
}
