import { TEST_FORMATTER } from '../../../test/helpers/testLocale';
import { getRangeEndingOn, listDates } from '../dates/localDate';
import type { MetricId } from '../metrics/metric';
import { buildLogSummary, hasCycleMetrics, type RecentLog } from './logSummary';

const TODAY = '2026-04-08';
const DATES = listDates(getRangeEndingOn(TODAY, 90));

function summarizeLog(ids: MetricId[], { series = {}, ...changes }) {
  const log = {
    today: TODAY,
    units: TEST_FORMATTER.units,
    isCycleIncluded: true,
    recentValues: { dates: DATES, series },
    candidatePatterns: [],
    ...changes,
  };
  return buildLogSummary(log as RecentLog, ids);
}

const listFoodIds = (count: number) =>
  Array.from({ length: count }, (_, index): MetricId => `food.dish ${index}`);

function buildPattern(predictor: MetricId, evidenceGrade: string) {
  return { predictor, outcome: 'mood', lagDays: 0, evidenceGrade, correlation: 0.5, dayCount: 30 };
}

describe('candidate patterns', () => {
  test('include a shown pattern whose metrics did not fit into the request', () => {
    const candidatePatterns = [buildPattern('food.onion', 'preliminary')];
    expect(summarizeLog(['mood'], { candidatePatterns })).toMatchObject({ candidatePatterns });
  });

  test.each([
    [5, 40],
    [45, 45],
  ])('with %i shown ones are %i in all', (shownCount, expectedCount) => {
    const foodIds = listFoodIds(60);
    const candidatePatterns = foodIds.map((id, index) =>
      buildPattern(id, index < shownCount ? 'strong' : 'weak'),
    );
    expect(summarizeLog(['mood', ...foodIds], { candidatePatterns }).candidatePatterns).toEqual(
      candidatePatterns.slice(0, expectedCount),
    );
  });

  test('exclude a cycle pattern while cycle tracking is off', () => {
    const candidatePatterns = [buildPattern('phase.luteal', 'strong')];
    const summary = summarizeLog(['mood'], { candidatePatterns, isCycleIncluded: false });
    expect(summary.candidatePatterns).toEqual([]);
  });

  test('count as cycle data without their metric', () => {
    const candidatePatterns = [buildPattern('phase.luteal', 'strong')];
    expect(hasCycleMetrics(summarizeLog(['mood'], { candidatePatterns }))).toBe(true);
  });
});

test('states means that leave out today and the days without a value', () => {
  const mood = [...Array(59).fill(1), ...Array(23).fill(2), 4, 4, 4, null, 5, 5, 5, 1];
  expect(summarizeLog(['mood'], { series: { mood } }).metrics).toMatchObject([
    { last7DayMean: 4.5, last30DayMean: 2.5, last90DayMean: 1.5 },
  ]);
});

test('puts each value under its own column, in tables of at most ten columns', () => {
  const ids = [...listFoodIds(11), 'mood' as const];
  const series = Object.fromEntries(ids.map((id, index) => [id, [...Array(89).fill(null), index]]));
  expect(summarizeLog(ids, { series }).dailyTables).toEqual([
    { columns: ['mood', ...ids.slice(0, 9)], rows: ['2026-04-08 Wed,11,0,1,2,3,4,5,6,7,8'] },
    { columns: ids.slice(9, 11), rows: ['2026-04-08 Wed,9,10'] },
  ]);
});
