import { chunk } from 'simple-statistics';
import { getWeekdayIndex, type DateRange } from '../dates/localDate';
import { DIMENSIONS } from '../dimensions';
import {
  getSeries,
  listMetricIds,
  summarizeSeries,
  type DailyValues,
} from '../metrics/dailyValues';
import { describeStoredUnit } from '../metrics/formatMetric';
import { getMetric, type MetricId } from '../metrics/metric';
import { convertToDisplayUnit, UNIT_DEFINITIONS, type Units } from '../units/units';
import type { MetricDescription, MetricTable } from './aiRequest';

/** A model finds a value by counting commas, which it cannot do reliably in a wider row. */
const MAX_COLUMN_COUNT = 10;
const WEEKDAY_NAMES = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];

/** Has the shape of `DailyValues`, with months (`YYYY-MM`) as dates and means as values. */
export type MonthlyValues = DailyValues;

export function computeMonthlyMeans(dailyValues: DailyValues): MonthlyValues {
  const monthOfDay = dailyValues.dates.map((date) => date.slice(0, 7));
  const months = [...new Set(monthOfDay)];
  const bounds = months.map((month) => [
    monthOfDay.indexOf(month),
    monthOfDay.lastIndexOf(month) + 1,
  ]);
  const series = Object.entries(dailyValues.series).map(([id, values = []]) => [
    id,
    bounds.map(([start, end]) => summarizeSeries(values.slice(start, end))?.mean ?? null),
  ]);
  return { dates: months, series: Object.fromEntries(series) };
}

/** Returns the dates that have a record. An estimated cycle phase is not one. */
export function listRecordedDates(dailyValues: DailyValues): string[] {
  const recordedSeries = listMetricIds(dailyValues)
    .filter((id) => getMetric(id).family !== 'phase')
    .map((id) => getSeries(dailyValues, id));
  return dailyValues.dates.filter((_, index) =>
    recordedSeries.some((values) => values[index] !== null),
  );
}

export function getSpannedRange(ascendingDates: readonly string[]): DateRange | null {
  const [startDate, endDate] = [ascendingDates[0], ascendingDates.at(-1)];
  return startDate && endDate ? { startDate, endDate } : null;
}

/** Quantities are sent in the user's units, so that the model does not have to convert them. */
function createCellFormatter(id: MetricId, units: Units): (value: number) => number {
  const { scale } = getMetric(id);
  if (scale.kind === 'quantity') {
    const unit = units[scale.quantity];
    const { fractionDigits } = UNIT_DEFINITIONS[unit];
    return (value) => Number(convertToDisplayUnit(value, unit).toFixed(fractionDigits));
  }
  const fractionDigits =
    scale.kind === 'number'
      ? scale.fractionDigits
      : { duration: 0, timeOfDay: 0, score: 1, presence: 2 }[scale.kind];
  return (value) => Number(value.toFixed(fractionDigits));
}

/** The last date of recentValues is today, which is incomplete and in no mean. */
export function describeMetric(
  id: MetricId,
  recentValues: DailyValues,
  units: Units,
): MetricDescription {
  const { label, scale } = getMetric(id);
  const completeDays = getSeries(recentValues, id).slice(0, -1);
  const formatCell = createCellFormatter(id, units);
  const computeMean = (dayCount: number): number | null => {
    const statistics = summarizeSeries(completeDays.slice(-dayCount));
    return statistics && formatCell(statistics.mean);
  };
  return {
    id,
    label,
    unit: scale.kind === 'quantity' ? units[scale.quantity] : describeStoredUnit(id),
    last7DayMean: computeMean(7),
    last30DayMean: computeMean(30),
    last90DayMean: computeMean(90),
  };
}

function formatRowLabel(dateOrMonth: string): string {
  const isMonth = dateOrMonth.length === 'YYYY-MM'.length;
  return isMonth ? dateOrMonth : `${dateOrMonth} ${WEEKDAY_NAMES[getWeekdayIndex(dateOrMonth)]}`;
}

function formatRows(values: DailyValues, ids: readonly MetricId[], units: Units): string[] {
  const columns = ids.map((id) => {
    const formatCell = createCellFormatter(id, units);
    return getSeries(values, id).map((value) => (value === null ? '' : formatCell(value)));
  });
  return values.dates.flatMap((date, index) => {
    const cells = columns.map((column) => column[index]);
    return cells.some((cell) => cell !== '') ? [[formatRowLabel(date), ...cells].join(',')] : [];
  });
}

/** Splits ids into narrow tables, by dimension. Each has the rows of all periods, in order. */
export function buildMetricTables(
  periods: readonly DailyValues[],
  ids: readonly MetricId[],
  units: Units,
): MetricTable[] {
  const orderedIds = DIMENSIONS.flatMap((dimension) =>
    ids.filter((id) => getMetric(id).dimension === dimension),
  );
  return chunk(orderedIds, MAX_COLUMN_COUNT)
    .map((columns) => ({
      columns,
      rows: periods.flatMap((values) => formatRows(values, columns, units)),
    }))
    .filter(({ rows }) => rows.length > 0);
}

/** Counts the dates or months that have a row in any of tables. */
export function countTableDates(tables: readonly MetricTable[]): number {
  return new Set(tables.flatMap(({ rows }) => rows.map((row) => row.split(',', 1)[0]))).size;
}
