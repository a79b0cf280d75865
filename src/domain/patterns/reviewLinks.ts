import type { Dimension } from '../dimensions';
import { listMetricIds, type DailyValues } from '../metrics/dailyValues';
import { FIXED_METRIC_IDS, getMetric, type MetricId } from '../metrics/metric';
import {
  describeShortfall,
  findShortfall,
  getProgress,
  listComparableDays,
  type Shortfall,
} from './coverage';
import { listHypothesesByPredictor } from './hypotheses';
import { isPairOf, listCoveredPairs, type Pattern } from './pattern';

export const TOPIC_IDS = ['sleep', 'mood', 'energy', 'gut'] as const;
export type TopicId = (typeof TOPIC_IDS)[number];

/** One answer to "What affects my…". */
interface Topic {
  label: string;
  /** Also the type of the entry that logs it. */
  dimension: Extract<Dimension, 'sleep' | 'mood' | 'gut'>;
  outcomes: readonly MetricId[];
}

function listDimensionMetrics(dimension: Dimension): MetricId[] {
  return FIXED_METRIC_IDS.filter((id) => getMetric(id).dimension === dimension);
}

export const TOPICS: Record<TopicId, Topic> = {
  sleep: { label: 'Sleep', dimension: 'sleep', outcomes: listDimensionMetrics('sleep') },
  mood: { label: 'Mood', dimension: 'mood', outcomes: ['mood'] },
  energy: { label: 'Energy', dimension: 'mood', outcomes: ['energy'] },
  gut: { label: 'Gut', dimension: 'gut', outcomes: listDimensionMetrics('gut') },
};

export function listTopicPatterns(topicId: TopicId, patterns: readonly Pattern[]): Pattern[] {
  const { outcomes } = TOPICS[topicId];
  return patterns.filter((pattern) =>
    listCoveredPairs(pattern).some(({ outcome }) => outcomes.includes(outcome)),
  );
}

/** Predictors of one dimension that lack the same days, as all foods do in the first month. */
export interface PendingGroup {
  dimension: Dimension;
  predictors: MetricId[];
  shortfall: Shortfall;
}

interface TopicReview {
  isLogged: boolean;
  /** Strongest first. */
  patterns: Pattern[];
  /** The predictors that have enough days and no pattern. */
  unlinkedIds: MetricId[];
  /** The predictors that need more days, the closest first. */
  pendingGroups: PendingGroup[];
}

/** Sorts everything that could affect a topic into linked, not linked, and too early to say. */
export function reviewTopic(
  topicId: TopicId,
  { dailyValues, patterns }: { dailyValues: DailyValues; patterns: readonly Pattern[] },
): TopicReview {
  const { outcomes } = TOPICS[topicId];
  const metricIds = listMetricIds(dailyValues);
  // A link in the other direction counts too: Trends calls the same two metrics linked.
  const linkedIds = patterns
    .flatMap(listCoveredPairs)
    .filter((pair) => outcomes.includes(pair.outcome) || outcomes.includes(pair.predictor))
    .flatMap((pair) => [pair.predictor, pair.outcome]);
  const unlinkedIds: MetricId[] = [];
  const pendingGroups = new Map<string, PendingGroup>();

  for (const hypotheses of listHypothesesByPredictor(metricIds)) {
    const pairs = hypotheses.filter(({ outcome }) => outcomes.includes(outcome));
    const predictor = pairs[0]?.predictor;
    if (!predictor || linkedIds.includes(predictor)) continue;
    const shortfall = findShortfall(pairs, dailyValues);
    if (shortfall) {
      const { dimension } = getMetric(predictor);
      const key = `${dimension} ${describeShortfall(shortfall)}`;
      const predictors = [...(pendingGroups.get(key)?.predictors ?? []), predictor];
      pendingGroups.set(key, { dimension, predictors, shortfall });
    } else {
      unlinkedIds.push(predictor);
    }
  }
  return {
    isLogged: outcomes.some((outcome) => metricIds.includes(outcome)),
    patterns: listTopicPatterns(topicId, patterns),
    unlinkedIds,
    pendingGroups: [...pendingGroups.values()].sort(
      (a, b) => getProgress(b.shortfall) - getProgress(a.shortfall),
    ),
  };
}

/** Returns the pattern of two metrics, or else the one that stands for their link. */
function findPattern(
  patterns: readonly Pattern[],
  firstId: MetricId,
  secondId: MetricId,
): Pattern | undefined {
  return (
    patterns.find((pattern) => isPairOf(pattern, firstId, secondId)) ??
    patterns.find((pattern) =>
      listCoveredPairs(pattern).some((pair) => isPairOf(pair, firstId, secondId)),
    )
  );
}

export type PairReview =
  | { status: 'linked'; pattern: Pattern }
  | { status: 'pending'; shortfall: Shortfall }
  | { status: 'unlinked'; dayCount: number }
  | { status: 'untested' };

export function reviewPair(
  firstId: MetricId,
  secondId: MetricId,
  { dailyValues, patterns }: { dailyValues: DailyValues; patterns: readonly Pattern[] },
): PairReview {
  const pattern = findPattern(patterns, firstId, secondId);
  if (pattern) return { status: 'linked', pattern };
  const pairs = listHypothesesByPredictor([firstId, secondId]).flat();
  if (pairs.length === 0) return { status: 'untested' };
  const shortfall = findShortfall(pairs, dailyValues);
  if (shortfall) return { status: 'pending', shortfall };
  const dayCounts = pairs.map((pair) => listComparableDays(pair, dailyValues).length);
  return { status: 'unlinked', dayCount: Math.max(...dayCounts) };
}
