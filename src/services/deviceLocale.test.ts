import { getCalendars, getLocales } from 'expo-localization';
import { readDeviceLocale } from './deviceLocale';

jest.mock('expo-localization', () => ({
  getLocales: jest.fn(),
  getCalendars: jest.fn(),
  Weekday: { SUNDAY: 1, MONDAY: 2 },
}));

function readLocale(preferences, calendar) {
  jest
    .mocked(getLocales)
    .mockReturnValue([{ languageTag: 'en-US', regionCode: 'US', ...preferences }]);
  jest.mocked(getCalendars).mockReturnValue([calendar]);
  return readDeviceLocale();
}

test("the user's preferences win over the region", () => {
  const locale = readLocale(
    { measurementSystem: 'metric', temperatureUnit: 'celsius' },
    { uses24hourClock: true, firstWeekday: 2 },
  );

  expect(locale).toMatchObject({
    uses24HourClock: true,
    firstWeekdayIndex: 1,
    usesUsMeasures: false,
    usesFahrenheit: false,
  });
});

test('unreported preferences follow the language and region', () => {
  const locale = readLocale({ measurementSystem: null }, { uses24hourClock: null });

  expect(locale).toMatchObject({ uses24HourClock: false, usesUsMeasures: true });
});
