import { getSeries, type DailyValues } from '../metrics/dailyValues';
import { describeStoredUnit } from '../metrics/formatMetric';
import { getMetric, type MetricId } from '../metrics/metric';
import { capitalizeLabel } from '../text/labels';
import { formatCsvHeader, formatCsvRows } from './formatCsv';

/** "Caffeine (mg)", or "Food: Onion (1 = yes, 0 = no)", since families can share a name. */
function getColumnName(id: MetricId): string {
  const { family, label } = getMetric(id);
  const unit = describeStoredUnit(id);
  return `${family ? `${capitalizeLabel(family)}: ` : ''}${label}${unit && ` (${unit})`}`;
}

export function formatDailyHeader(metricIds: readonly MetricId[]): string {
  return formatCsvHeader(['Date', ...metricIds.map(getColumnName)]);
}

/** Formats one row per date. A day without data has an empty cell, never 0. */
export function formatDailyRows(dailyValues: DailyValues, metricIds: readonly MetricId[]): string {
  const columns = metricIds.map((id) => getSeries(dailyValues, id));
  return formatCsvRows(
    dailyValues.dates.map((date, index) => [date, ...columns.map((values) => values[index])]),
  );
}
