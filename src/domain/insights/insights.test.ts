import { TEST_LOCALE } from '../../../test/helpers/testLocale';
import { getRangeEndingOn, listDates } from '../dates/localDate';
import { createFormatter } from '../format/formatter';
import { getDefaultUnits } from '../locale';
import { listLoggedIndexes, listLoggingTips } from './loggingProgress';
import { describeWeeklyChange, summarizeWeek } from './weeklySummary';

const FORMATTER = createFormatter(TEST_LOCALE, getDefaultUnits(TEST_LOCALE));
const dates = listDates(getRangeEndingOn('2026-04-07', 14));
const repeatValue = (value: number | null, dayCount: number) => Array(dayCount).fill(value);

describe('weekly summary', () => {
  const describeWeek = (series) =>
    summarizeWeek({ dates, series }, FORMATTER).map(
      (metric) => `${metric.meanText}: ${describeWeeklyChange(metric)}`,
    );

  test('compares the means of the logged days of two weeks', () => {
    const sleepMinutes = [...repeatValue(450, 7), null, ...repeatValue(420, 6)];
    expect(describeWeek({ sleepMinutes })).toEqual(['7 h 0 m: Down 30 min']);
  });

  test('reports no change that is lost in rounding', () => {
    expect(describeWeek({ mood: [...repeatValue(3.5, 7), ...repeatValue(3.52, 7)] })).toEqual([
      '3.5 of 5: No change',
    ]);
  });

  test('does not compare with a week of two days', () => {
    expect(describeWeek({ mood: [...repeatValue(null, 5), 1, 1, ...repeatValue(4, 7)] })).toEqual([
      '4 of 5: 7 days',
    ]);
  });

  test('leaves out what was 0 in both weeks', () => {
    expect(describeWeek({ alcoholDrinks: repeatValue(0, 14) })).toEqual([]);
  });
});

describe('logging tips', () => {
  const daily = repeatValue(3, 14);
  const completeLog = { mood: daily, energy: daily, sleepMinutes: daily, mealCount: daily };
  const listTitles = (series, hiddenTiles = []) =>
    listLoggingTips({ dates, series }, hiddenTiles).map(({ title }) => title);

  test('asks for good days if gut entries are few and all bad', () => {
    expect(
      listTitles({ ...completeLog, bloating: [...repeatValue(null, 10), 2, 3, 1, 2] }),
    ).toEqual(['Log your gut on good days too']);
  });

  test('has no tip for someone who logs a symptom every day', () => {
    expect(listTitles({ ...completeLog, bloating: daily })).toEqual([]);
  });

  test('starts an empty log with mood, sleep and meals', () => {
    expect(listTitles({})).toEqual([
      'Log your mood once a day',
      'Log your sleep each morning',
      'Log what you eat',
    ]);
  });

  test('does not ask for what the user has hidden', () => {
    expect(listTitles(completeLog, ['gut'])).toEqual([]);
  });
});

test('does not count a calculated cycle phase as a logged day', () => {
  const series = { 'phase.luteal': repeatValue(1, 14), mood: [...repeatValue(null, 13), 4] };
  expect(listLoggedIndexes({ dates, series })).toEqual([13]);
});
