import { listMetricIds, type DailyValues } from '../metrics/dailyValues';
import { getMetric, isMetricId, type MetricId } from '../metrics/metric';
import { hasEnoughData } from './trendModel';

export const MAX_TREND_DAY_COUNT = 365;
export const TREND_RANGES = [
  { value: 7, label: '7 days' },
  { value: 30, label: '30 days' },
  { value: 90, label: '90 days' },
  { value: MAX_TREND_DAY_COUNT, label: '1 year' },
] as const;
const DEFAULT_DAY_COUNT = 30;

/** These lead a list of metrics, so that its first rows span the dimensions. */
const HEADLINE_METRIC_IDS: readonly MetricId[] = [
  'sleepMinutes',
  'mood',
  'hrv',
  'steps',
  'energy',
  'caffeineMg',
  'activityMinutes',
  'bloating',
  'weightKg',
  'rhr',
];

/** The route params of the Trends tab. */
export type TrendParams = { metric?: string; secondMetric?: string; days?: string };
export type MetricSlot = 'metric' | 'secondMetric';

export interface TrendSelection {
  /** Null until the user or a link chooses one. */
  metricId: MetricId | null;
  secondMetricId: MetricId | null;
  dayCount: number;
}

/** Ignores unknown values, and cycle metrics with cycle tracking off. */
export function parseTrendParams(params: TrendParams, cycleEnabled: boolean): TrendSelection {
  const parseMetricId = (text: unknown): MetricId | null =>
    typeof text === 'string' &&
    isMetricId(text) &&
    (cycleEnabled || getMetric(text).dimension !== 'cycle')
      ? text
      : null;
  const [metricId = null, secondMetricId = null] = new Set(
    [params.metric, params.secondMetric].flatMap((text) => parseMetricId(text) ?? []),
  );
  const range = TREND_RANGES.find(({ value }) => String(value) === params.days);
  return { metricId, secondMetricId, dayCount: range?.value ?? DEFAULT_DAY_COUNT };
}

/** Puts id in slot. If the other slot holds it, the two metrics change places. */
export function assignMetric(params: TrendParams, slot: MetricSlot, id: MetricId): TrendParams {
  const otherSlot = slot === 'metric' ? 'secondMetric' : 'metric';
  const swappedParams = params[otherSlot] === id ? { [otherSlot]: params[slot] ?? '' } : {};
  return { ...params, ...swappedParams, [slot]: id };
}

/** Returns the measurements and totals with data, headline ones first; no tags, foods or phases. */
export function listOverviewMetricIds(dailyValues: DailyValues): MetricId[] {
  const ids = listMetricIds(dailyValues).filter((id) => getMetric(id).scale.kind !== 'presence');
  return [...new Set([...HEADLINE_METRIC_IDS.filter((id) => ids.includes(id)), ...ids])];
}

export function getDefaultMetricId(dailyValues: DailyValues): MetricId {
  const ids = listOverviewMetricIds(dailyValues);
  return ids.find((id) => hasEnoughData(dailyValues, id)) ?? ids[0] ?? 'sleepMinutes';
}
