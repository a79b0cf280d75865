import type { DateRange } from '../dates/localDate';
import {
  getSeries,
  listMetricIds,
  summarizeSeries,
  type DailyValues,
} from '../metrics/dailyValues';
import { describeStoredUnit } from '../metrics/formatMetric';
import { getMetric, type MetricId } from '../metrics/metric';
import { convertToDisplayUnit, UNIT_DEFINITIONS, type Units } from '../units/units';
import type { MetricDescription, MetricRows } from './aiRequest';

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
export function describeMetric(id: MetricId, units: Units): MetricDescription {
  const { label, scale } = getMetric(id);
  const unit = scale.kind === 'quantity' ? units[scale.quantity] : describeStoredUnit(id);
  return { id, label, unit };
}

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

export function formatMetricRows(
  values: DailyValues,
  ids: readonly MetricId[],
  units: Units,
): MetricRows {
  const columns = ids.map((id) => {
    const formatCell = createCellFormatter(id, units);
    return getSeries(values, id).map((value) => (value === null ? '' : formatCell(value)));
  });
  return values.dates.flatMap((date, index) => {
    const cells = columns.map((column) => column[index]);
    return cells.some((cell) => cell !== '') ? [[date, ...cells].join(',')] : [];
  });
}
