import type { LocalDate } from '../dates/localDate';
import type { DailyValues } from '../metrics/dailyValues';
import { getMetric, type MetricId } from '../metrics/metric';
import type { GradedPair } from '../patterns/pattern';
import type { Units } from '../units/units';
import type { AiRequest, LogSummary } from './aiRequest';
import { describeMetric, formatMetricRows, getSpannedRange, listRecordedDates } from './metricRows';
import { countRequestBytes } from './prompts';

export const RECENT_DAY_COUNT = 90;

/** Leaves 2 kB of the 60 kB limit for the model's name and `response_format`. */
const MAX_MESSAGES_BYTES = 58_000;
const MAX_METRIC_COUNT = 80;
const METRIC_COUNT_STEP = 4;
const MAX_PATTERN_COUNT = 40;

export interface RecentLog {
  today: LocalDate;
  units: Units;
  isCycleIncluded: boolean;
  /** The last `RECENT_DAY_COUNT` days, today included. */
  recentValues: DailyValues;
  /** Best evidence first. */
  candidatePatterns: readonly GradedPair[];
}

/** Summarizes the given metrics, and the patterns among them. */
export function buildLogSummary(log: RecentLog, ids: readonly MetricId[]): LogSummary {
  const { today, units, recentValues, candidatePatterns } = log;
  return {
    today,
    range: getSpannedRange(listRecordedDates(recentValues)),
    metrics: ids.map((id) => describeMetric(id, units)),
    dailyRows: formatMetricRows(recentValues, ids, units),
    candidatePatterns: candidatePatterns
      .filter(({ predictor, outcome }) => ids.includes(predictor) && ids.includes(outcome))
      .slice(0, MAX_PATTERN_COUNT)
      .map((pattern) => ({ ...pattern, correlation: Number(pattern.correlation.toFixed(2)) })),
  };
}

/** Drops metrics from the end of rankedIds until the request is within the size limit. */
export function fitRequestToLimit<Request extends AiRequest>(
  rankedIds: readonly MetricId[],
  buildRequest: (ids: readonly MetricId[]) => Request,
): Request {
  let ids = rankedIds.slice(0, MAX_METRIC_COUNT);
  let request = buildRequest(ids);
  while (ids.length > 0 && countRequestBytes(request) > MAX_MESSAGES_BYTES) {
    ids = ids.slice(0, -METRIC_COUNT_STEP);
    request = buildRequest(ids);
  }
  return request;
}

export function hasCycleMetrics(summary: LogSummary): boolean {
  return summary.metrics.some(({ id }) => getMetric(id).dimension === 'cycle');
}
