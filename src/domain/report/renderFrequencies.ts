import pluralize from 'pluralize';
import { filterEntriesByType, type Entry } from '../entries/entry';
import { BRISTOL_LABELS } from '../entries/entryLabels';
import { getSeries, listMetricIds, type DailyValues } from '../metrics/dailyValues';
import { getMetric, type MetricFamily } from '../metrics/metric';
import type { Html } from './html';
import { renderBarList } from './renderTables';

const MAX_ROW_COUNT = 10;

/** Lists the most frequent tags or foods of a family, with the number of days that have each. */
export function renderDayCounts(
  dailyValues: DailyValues,
  family: MetricFamily,
  title: string,
): Html | null {
  const members = listMetricIds(dailyValues)
    .map(getMetric)
    .filter((metric) => metric.family === family)
    .map(({ id, label }) => ({
      label,
      dayCount: getSeries(dailyValues, id).filter(Boolean).length,
    }))
    .sort((first, second) => second.dayCount - first.dayCount);
  const rows = members.slice(0, MAX_ROW_COUNT).map(({ label, dayCount }) => ({
    label,
    fraction: dayCount / dailyValues.dates.length,
    valueText: pluralize('day', dayCount, true),
  }));
  const caption = members.length > MAX_ROW_COUNT ? `Top ${MAX_ROW_COUNT} of ${members.length}` : '';
  return renderBarList(title, caption, rows);
}

export function renderBristolCounts(entries: readonly Entry[]): Html | null {
  const types = filterEntriesByType(entries, 'gut').flatMap(({ bristol }) => bristol ?? []);
  if (types.length === 0) return null;
  const rows = Object.entries(BRISTOL_LABELS).map(([type, description]) => {
    const entryCount = types.filter((loggedType) => loggedType === Number(type)).length;
    return {
      label: `${type} · ${description}`,
      fraction: entryCount / types.length,
      valueText: String(entryCount),
    };
  });
  return renderBarList('Bristol stool scale', pluralize('entry', types.length, true), rows);
}
