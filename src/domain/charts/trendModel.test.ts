import fc from 'fast-check';
import { TEST_LOCALE } from '../../../test/helpers/testLocale';
import { getRangeEndingOn, listDates } from '../dates/localDate';
import { createFormatter } from '../format/formatter';
import { averageBuckets, smoothSeries } from './seriesShapes';
import { buildTrendModel, findNearestIndex } from './trendModel';

const METRIC_UNITS = { weight: 'kg', temperature: '°C', glucose: 'mg/dL', volume: 'ml' };
const US_UNITS = { weight: 'lb', temperature: '°F', glucose: 'mmol/L', volume: 'fl oz' };
const METRIC_FORMATTER = createFormatter(TEST_LOCALE, METRIC_UNITS);
const US_FORMATTER = createFormatter(TEST_LOCALE, US_UNITS);

function buildModel(series, formatter = METRIC_FORMATTER) {
  const [metricId, secondMetricId = null] = Object.keys(series);
  const dates = listDates(getRangeEndingOn('2026-04-08', series[metricId].length));
  return buildTrendModel({ dates, series }, metricId, secondMetricId, formatter);
}

test('needs three days with data', () => {
  expect(buildModel({ mood: [3, null, 4], hrv: [40, 41, 42] })).toBeNull();
});

test('leaves out a second metric with too few days', () => {
  expect(buildModel({ mood: [3, 2, 4], hrv: [40, null, null] }).series).toHaveLength(1);
});

test('scales each metric to its own axis', () => {
  const { series } = buildModel({ sleepMinutes: [330, 420, 510], caffeineMg: [100, 200, 380] });
  expect(series.map(({ lineHeights }) => lineHeights)).toEqual([
    [0.125, 0.5, 0.875],
    [0.25, 0.5, 0.95],
  ]);
});

test('draws a dot for a value between two gaps only', () => {
  const [{ dotHeights }] = buildModel({ mood: [5, null, 1, 1, null, 3] }).series;
  expect(dotHeights).toEqual([1, null, null, null, null, 0.5]);
});

test('snaps a position to the nearest day with data', () => {
  const model = buildModel({ mood: [null, 3, 3, null, null, null, 3, null] });
  expect([-1, 0.5, 0.7, 2].map((position) => findNearestIndex(model, position))).toEqual([
    1, 2, 6, 6,
  ]);
});

describe('axes', () => {
  test.each([
    ['sleepMinutes', [330, 420, 510], ['5 h', '6 h', '7 h', '8 h', '9 h']],
    ['activityMinutes', [25, 30, 48], ['0 min', '15 min', '30 min', '45 min', '60 min']],
    ['steps', [4000, 8000, 9500], ['0', '2.5k', '5k', '7.5k', '10k']],
    ['spo2', [99, 100, 100], ['96', '97', '98', '99', '100']],
    ['bloating', [0, 0, 1], ['0', '1', '2', '3']],
    ['lastMealTime', [1380, 1400, 1439], ['22:00', '22:30', '23:00', '23:30', '00:00']],
  ])('label %s with round values', (id, values, labels) => {
    expect(buildModel({ [id]: values }).series[0].axis.labels).toEqual(labels);
  });

  test("have round labels in the user's unit", () => {
    const [{ axis }] = buildModel({ weightKg: [63.6, 64.2, 65.2] }, US_FORMATTER).series;
    expect(axis.labels).toEqual(['140', '141', '142', '143', '144']);
  });

  test.each([
    ['sleepMinutes', 0, 2880],
    ['lastCaffeineTime', 0, 1439],
    ['weightKg', 20, 400],
    ['bodyTemp', 30, 45],
    ['glucose', 10, 900],
    ['spo2', 50, 100],
    ['hydration', 1, 30_000],
    ['alcoholDrinks', 0, 1e9],
  ])('contain every value of %s', (id, min, max) => {
    const value = fc.integer({ min: min * 10, max: max * 10 }).map((tenths) => tenths / 10);
    const formatter = fc.constantFrom(METRIC_FORMATTER, US_FORMATTER);
    fc.assert(
      fc.property(value, value, formatter, (firstValue, secondValue, chosenFormatter) => {
        const values = [firstValue, secondValue, secondValue];
        for (const height of buildModel({ [id]: values }, chosenFormatter).series[0].dayHeights) {
          expect(Math.abs(height - 0.5)).toBeLessThanOrEqual(0.5 + 1e-9);
        }
      }),
    );
  });
});

describe('smoothSeries', () => {
  const listGaps = (dayCount) => Array(dayCount).fill(null);

  test('bridges the days between weekly values', () => {
    expect(smoothSeries([2, ...listGaps(6), 2])).toEqual(Array(8).fill(2));
  });

  test('breaks in a longer gap', () => {
    expect(smoothSeries([2, ...listGaps(7), 2])[4]).toBeNull();
  });

  test('does not reach past the first and the last value', () => {
    expect(smoothSeries([null, 2, 2, null])).toEqual([null, 2, 2, null]);
  });
});

test('averageBuckets gives a bucket without data no value', () => {
  expect(averageBuckets([1, 3, null, null, 4, null], 3)).toEqual([2, null, 4]);
});
