import { DIMENSION_LABELS } from '../dimensions';
import { getSeries, listMetricIds, type DailyValues } from '../metrics/dailyValues';
import { getMetric, type Metric, type MetricFamily } from '../metrics/metric';
import { normalizeFoodName } from '../metrics/normalizeFoodName';
import { normalizeLabel } from '../text/labels';

const FAMILY_TITLES: Record<MetricFamily, string> = {
  factor: 'Mood factors',
  trigger: 'Gut triggers',
  food: 'Foods',
  substance: DIMENSION_LABELS.substance.plural,
  phase: 'Cycle phases',
  symptom: 'Cycle symptoms',
};

export interface MetricChoice {
  metric: Metric;
  /** The days with a value or, for a tag, food or named substance, on which it occurs. */
  dayCount: number;
}

export interface MetricChoiceGroup {
  title: string;
  items: MetricChoice[];
}

/** Returns every metric with data, by group. The foods, which can be hundreds, come last. */
export function listMetricChoices(
  dailyValues: DailyValues,
  excludedId?: string,
): MetricChoiceGroup[] {
  const itemsByTitle = new Map<string, MetricChoice[]>();
  const metrics = listMetricIds(dailyValues)
    .filter((id) => id !== excludedId)
    .map(getMetric);
  metrics.sort((a, b) => Number(a.family === 'food') - Number(b.family === 'food'));
  for (const metric of metrics) {
    const { id, family, dimension } = metric;
    const title = family ? FAMILY_TITLES[family] : DIMENSION_LABELS[dimension].plural;
    const days = getSeries(dailyValues, id).filter((value) => (family ? value : value !== null));
    const items = itemsByTitle.get(title) ?? [];
    items.push({ metric, dayCount: days.length });
    itemsByTitle.set(title, items);
  }
  return [...itemsByTitle].map(([title, items]) => ({ title, items }));
}

/** Keeps the choices whose label or group contains searchText, or its singular. */
export function filterMetricChoices(
  groups: readonly MetricChoiceGroup[],
  searchText: string,
): MetricChoiceGroup[] {
  const terms = [normalizeLabel(searchText), normalizeFoodName(searchText)];
  const isMatch = (label: string): boolean =>
    terms.some((term) => normalizeLabel(label).includes(term));
  return groups
    .map(({ title, items }) => ({
      title,
      items: isMatch(title) ? items : items.filter(({ metric }) => isMatch(metric.label)),
    }))
    .filter(({ items }) => items.length > 0);
}
