import { listMetricIds, type DailyValues } from '../metrics/dailyValues';
import { getMetric, type MetricFamily, type MetricId } from '../metrics/metric';
import type { GradedPair } from '../patterns/pattern';
import { normalizeLabel } from '../text/labels';

const MAX_FREQUENT_FOOD_COUNT = 15;
const MIN_FREQUENT_FOOD_DAY_COUNT = 3;
const MAX_FREQUENT_TAG_COUNT = 10;

/** These refine another metric, so they rank after frequent tags and foods. */
const DETAIL_METRIC_IDS: readonly MetricId[] = [
  'asleepMinutes',
  'deepSleepMinutes',
  'remSleepMinutes',
  'lightSleepMinutes',
  'awakeMinutes',
  'mealCount',
  'lastMealTime',
  'lastCaffeineTime',
];

interface RankingInput {
  recentValues: DailyValues;
  olderValues: readonly DailyValues[];
  candidatePatterns: readonly GradedPair[];
  question: string;
  isCycleIncluded: boolean;
}

export function isCycleMetric(id: MetricId): boolean {
  return getMetric(id).dimension === 'cycle';
}

function splitWords(text: string): string {
  return ` ${normalizeLabel(text).replace(/[\s!-/:-@]+/g, ' ')} `;
}

/** Matches whole words, also in the plural: "eggs" names Egg, but "price" does not name Rice. */
function isNamedIn(questionWords: string, id: MetricId): boolean {
  const label = splitWords(getMetric(id).label).trimEnd();
  return [' ', 's ', 'es '].some((ending) => questionWords.includes(label + ending));
}

/**
 * Returns the metrics worth sending, most useful first: those that the question names, those in
 * shown patterns, the main ones, frequent tags and foods, the rest, and those in weak patterns.
 */
export function rankMetrics(input: RankingInput): MetricId[] {
  const { recentValues, olderValues, candidatePatterns, question, isCycleIncluded } = input;
  const ids = [...new Set([recentValues, ...olderValues].flatMap(listMetricIds))];
  const dayCounts = new Map(ids.map((id) => [id, recentValues.series[id]?.filter(Boolean).length]));
  const getDayCount = (id: MetricId): number => dayCounts.get(id) ?? 0;
  const familyIds = ids
    .filter((id) => getMetric(id).family !== null)
    .sort((a, b) => getDayCount(b) - getDayCount(a));
  const listFamilyIds = (...families: MetricFamily[]): MetricId[] =>
    familyIds.filter((id) => families.some((family) => family === getMetric(id).family));
  const tagIds = listFamilyIds('factor', 'substance', 'symptom');
  const listPatternIds = (isWeak: boolean): MetricId[] =>
    candidatePatterns
      .filter((pattern) => (pattern.evidenceGrade === 'weak') === isWeak)
      .flatMap((pattern) => [pattern.predictor, pattern.outcome]);
  const questionWords = splitWords(question);

  const rankedIds = new Set([
    ...ids.filter((id) => isNamedIn(questionWords, id)),
    ...listPatternIds(false),
    ...ids.filter((id) => getMetric(id).family === null && !DETAIL_METRIC_IDS.includes(id)),
    ...listFamilyIds('phase', 'trigger'),
    ...tagIds.slice(0, MAX_FREQUENT_TAG_COUNT),
    ...listFamilyIds('food')
      .filter((id) => getDayCount(id) >= MIN_FREQUENT_FOOD_DAY_COUNT)
      .slice(0, MAX_FREQUENT_FOOD_COUNT),
    ...ids.filter((id) => DETAIL_METRIC_IDS.includes(id)),
    ...tagIds,
    ...listPatternIds(true),
  ]);
  // The values may have been read over several transactions, while tracking was briefly on.
  return [...rankedIds].filter((id) => isCycleIncluded || !isCycleMetric(id));
}
