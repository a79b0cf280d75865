import { getSeries, listMetricIds, type DailyValues } from '../metrics/dailyValues';
import { MIN_PAIRED_DAY_COUNT } from './evidence';
import { listHypothesesByPredictor } from './hypotheses';
import { selectGradedPair, type GradedPair, type Pattern } from './pattern';
import { computeCorrelation } from './statistics';

const CANDIDATE_DAY_COUNT = 90;
const MIN_CANDIDATE_CORRELATION = 0.4;

/**
 * Returns what the AI receives: every pattern that the app shows, then, graded `weak` and largest
 * first, each other pair with |r| >= 0.4 on at least 10 of the last 90 days of dailyValues.
 */
export function listCandidatePatterns(
  dailyValues: DailyValues,
  patterns: readonly Pattern[],
): GradedPair[] {
  const ids = listMetricIds(dailyValues);
  const recentValues = new Map(
    ids.map((id) => [id, getSeries(dailyValues, id).slice(-CANDIDATE_DAY_COUNT)]),
  );
  const weakPairs: GradedPair[] = [];
  for (const { predictor, outcome, lagDays } of listHypothesesByPredictor(ids).flat()) {
    const { correlation, dayCount } = computeCorrelation(
      recentValues.get(predictor) ?? [],
      recentValues.get(outcome) ?? [],
      lagDays,
    );
    if (dayCount < MIN_PAIRED_DAY_COUNT || Math.abs(correlation) < MIN_CANDIDATE_CORRELATION) {
      continue;
    }
    const isShown = patterns.some(
      (shown) =>
        shown.predictor === predictor && shown.outcome === outcome && shown.lagDays === lagDays,
    );
    if (isShown) continue;
    weakPairs.push({ predictor, outcome, lagDays, evidenceGrade: 'weak', correlation, dayCount });
  }
  weakPairs.sort((a, b) => Math.abs(b.correlation) - Math.abs(a.correlation));
  return [...patterns.map(selectGradedPair), ...weakPairs];
}
