import fc from 'fast-check';
import { sampleCorrelation } from 'simple-statistics';
import { getRangeEndingOn, listDates } from '../dates/localDate';
import { adjustSeries, listWeekendFlags } from './adjustSeries';
import { computeThresholds } from './evidence';
import { listHypothesesByPredictor } from './hypotheses';
import { compareGroups, listPairedDays } from './pairedDays';
import { computeCorrelation } from './statistics';

const DAY_COUNT = 40;
const DATES = listDates(getRangeEndingOn('2026-04-07', DAY_COUNT));
const OPTIONS = { seed: 1, numRuns: 50 };
const seriesArbitrary = fc.array(fc.option(fc.integer({ min: 0, max: 900 })), {
  minLength: DAY_COUNT,
  maxLength: DAY_COUNT,
});

test('correlates the paired days as a reference implementation does', () => {
  fc.assert(
    fc.property(seriesArbitrary, seriesArbitrary, fc.constantFrom(-1, 0, 1), (x, y, lagDays) => {
      const days = listPairedDays(DATES, x, y, lagDays);
      const expected = sampleCorrelation(
        days.map((day) => day.predictorValue),
        days.map((day) => day.outcomeValue),
      );
      expect(computeCorrelation(x, y, lagDays)).toEqual({
        correlation: expect.closeTo(expected, 9),
        dayCount: days.length,
      });
    }),
    OPTIONS,
  );
});

test('gives the same residuals in any unit', () => {
  fc.assert(
    fc.property(seriesArbitrary, (values) => {
      const converted = values.map((value) => (value === null ? null : 1.8 * value + 32));
      const weekendFlags = listWeekendFlags(DATES);
      expect(adjustSeries(converted, weekendFlags).residuals).toEqual(
        adjustSeries(values, weekendFlags).residuals,
      );
    }),
    OPTIONS,
  );
});

test('flags Saturday and Sunday', () => {
  const dates = listDates({ startDate: '2026-04-03', endDate: '2026-04-06' });
  expect(listWeekendFlags(dates)).toEqual([false, true, true, false]);
});

test.each([
  [[95, 95, 190, 190, 285, 380], 95, 4],
  [[0, 0, 0, 0, 1, 3], 0, 2],
  [[1, 1, 1, 1, 1, 0], 0, 5],
])('divides %j above %d', (values, threshold, highDayCount) => {
  const comparison = compareGroups(listPairedDays(DATES, values, values, 0));
  expect(comparison).toMatchObject({ threshold, high: { dayCount: highDayCount } });
});

test('raises the threshold for foods as foods are added, and no other', () => {
  const computeForFoods = (foodCount: number) => {
    const foodIds = Array.from({ length: foodCount }, (_, index) => `food.${index}` as const);
    const ids = ['trigger.dairy', 'bloating', 'gutPain', 'steps', ...foodIds] as const;
    return computeThresholds(listHypothesesByPredictor(ids).flat());
  };
  const [few, many] = [computeForFoods(2), computeForFoods(100)];
  expect(many.gutTrigger).toBeGreaterThan(few.gutTrigger);
  expect([many.prior, many.other]).toEqual([few.prior, few.other]);
});
