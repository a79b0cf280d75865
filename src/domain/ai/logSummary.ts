import type { LocalDate } from '../dates/localDate';
import type { DailyValues } from '../metrics/dailyValues';
import type { MetricId } from '../metrics/metric';
import type { GradedPair } from '../patterns/pattern';
import type { Units } from '../units/units';
import type { AiRequest, LogSummary } from './aiRequest';
import {
  buildMetricTables,
  describeMetric,
  getSpannedRange,
  listRecordedDates,
} from './metricTables';
import { countRequestBytes } from './prompts';
import { isCycleMetric } from './rankMetrics';

export const RECENT_DAY_COUNT = 90;

/** Leaves 2 kB of the 60 kB limit for the model's name and `response_format`. */
const MAX_MESSAGES_BYTES = 58_000;
const MAX_METRIC_COUNT = 80;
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

function isCyclePair({ predictor, outcome }: GradedPair): boolean {
  return isCycleMetric(predictor) || isCycleMetric(outcome);
}

/** Keeps every pattern that the app shows, and fills up with the weak ones among ids. */
function selectPatterns(log: RecentLog, ids: readonly MetricId[]): GradedPair[] {
  const shownPatterns = log.candidatePatterns.filter(
    (pair) => pair.evidenceGrade !== 'weak' && (log.isCycleIncluded || !isCyclePair(pair)),
  );
  const weakPatterns = log.candidatePatterns.filter(
    ({ evidenceGrade, predictor, outcome }) =>
      evidenceGrade === 'weak' && ids.includes(predictor) && ids.includes(outcome),
  );
  const patternCount = Math.max(MAX_PATTERN_COUNT, shownPatterns.length);
  return [...shownPatterns, ...weakPatterns]
    .slice(0, patternCount)
    .map((pattern) => ({ ...pattern, correlation: Number(pattern.correlation.toFixed(2)) }));
}

export function buildLogSummary(log: RecentLog, ids: readonly MetricId[]): LogSummary {
  const { today, units, recentValues } = log;
  return {
    today,
    range: getSpannedRange(listRecordedDates(recentValues)),
    metrics: ids.map((id) => describeMetric(id, recentValues, units)),
    dailyTables: buildMetricTables([recentValues], ids, units),
    candidatePatterns: selectPatterns(log, ids),
  };
}

/** Drops metrics from the end of rankedIds until the request is within the size limit. */
export function fitRequestToLimit<Request extends AiRequest>(
  rankedIds: readonly MetricId[],
  buildRequest: (ids: readonly MetricId[]) => Request,
): Request {
  let metricCount = Math.min(rankedIds.length, MAX_METRIC_COUNT);
  for (;;) {
    const request = buildRequest(rankedIds.slice(0, metricCount));
    const byteCount = countRequestBytes(request);
    if (byteCount <= MAX_MESSAGES_BYTES || metricCount === 0) return request;
    metricCount = Math.floor((metricCount * MAX_MESSAGES_BYTES) / byteCount);
  }
}

export function hasCycleMetrics({ metrics, candidatePatterns }: LogSummary): boolean {
  return metrics.some(({ id }) => isCycleMetric(id)) || candidatePatterns.some(isCyclePair);
}
