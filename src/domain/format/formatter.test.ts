import { TEST_FORMATTER, TEST_LOCALE } from '../../../test/helpers/testLocale';
import { getDefaultUnits } from '../locale';
import { createFormatter, formatDuration } from './formatter';

const US_LOCALE = {
  ...TEST_LOCALE,
  languageTag: 'en-US',
  regionCode: 'US',
  uses24HourClock: false,
  usesUsMeasures: true,
};
const usFormatter = createFormatter(US_LOCALE, getDefaultUnits(US_LOCALE));

test.each([
  [48, '48 min'],
  [430, '7 h 10 m'],
  [479.7, '8 h 0 m'],
])('formats %s minutes as %s', (minuteCount, expected) => {
  expect(formatDuration(minuteCount)).toBe(expected);
});

test('formats a time at its recorded offset', () => {
  const time = { instant: '2026-04-08T05:00:00.000Z', offsetMinutes: 120 };
  expect(TEST_FORMATTER.formatTime(time)).toBe('07:00');
});

test('follows a 12-hour clock', () => {
  expect(usFormatter.formatMinuteOfDay(1128)).toMatch(/^6:48\sPM$/);
});

test('follows the date order of the locale', () => {
  expect(usFormatter.formatDate('2026-04-08', 'short')).toBe('Apr 8');
});

test('shows weight in the default unit of the locale', () => {
  expect(usFormatter.formatQuantity(64.2, 'weight')).toBe('141.5 lb');
});

test('adds the year to a date of another year', () => {
  expect(TEST_FORMATTER.formatRelativeDate('2025-12-30', '2026-01-02')).toBe('30 Dec 2025');
});
