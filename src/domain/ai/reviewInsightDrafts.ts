import { addDays, type DateRange } from '../dates/localDate';
import type { Instant } from '../dates/zonedTime';
import type { Pattern } from '../patterns/pattern';
import type { InsightsInput } from './aiRequest';
import type { InsightDraft } from './aiResults';
import { getTopicId, type Insight, type MutedTopic } from './insight';
import { hasCycleMetrics } from './logSummary';

const MAX_CARD_COUNT = 4;

export interface ReviewContext {
  input: InsightsInput;
  /** The patterns that the app shows. */
  patterns: readonly Pattern[];
  storedInsights: readonly Insight[];
  mutedTopics: readonly MutedTopic[];
  now: Instant;
}

type Evidence = Pick<Insight, 'evidenceGrade' | 'evidenceDayCount' | 'rangeStart' | 'rangeEnd'>;

/** Adding a third metric to a link does not make it a new topic. */
function isSameTopic(firstIds: readonly string[], secondIds: readonly string[]): boolean {
  const sharedCount = firstIds.filter((id) => secondIds.includes(id)).length;
  const [smallerCount, largerCount] = [
    Math.min(firstIds.length, secondIds.length),
    Math.max(firstIds.length, secondIds.length),
  ];
  return sharedCount === smallerCount && (smallerCount > 1 || largerCount === 1);
}

/** A card is confirmed only if patterns among its metrics cover them all; the weakest counts. */
function findEvidence(ids: string[], patterns: readonly Pattern[], sentRange: DateRange): Evidence {
  const citedPatterns = patterns.filter(
    ({ predictor, outcome }) => ids.includes(predictor) && ids.includes(outcome),
  );
  const isCovered = ids.every((id) =>
    citedPatterns.some(({ predictor, outcome }) => id === predictor || id === outcome),
  );
  const pattern =
    citedPatterns.find(({ evidenceGrade }) => evidenceGrade === 'preliminary') ?? citedPatterns[0];
  const [firstDay, lastDay] = [pattern?.days[0], pattern?.days.at(-1)];
  if (!isCovered || !pattern || !firstDay || !lastDay) {
    const { startDate: rangeStart, endDate: rangeEnd } = sentRange;
    return { evidenceGrade: 'unconfirmed', evidenceDayCount: null, rangeStart, rangeEnd };
  }
  return {
    evidenceGrade: pattern.evidenceGrade,
    evidenceDayCount: pattern.dayCount,
    rangeStart: firstDay.date,
    rangeEnd: addDays(lastDay.date, pattern.lagDays),
  };
}

/**
 * Turns the model's drafts into cards with locally computed evidence. It drops a draft that cites
 * a metric that was not sent, or a muted topic. A card on a stored topic takes over its id and
 * rating, so it replaces that card.
 */
export function reviewInsightDrafts(
  drafts: readonly InsightDraft[],
  { input, patterns, storedInsights, mutedTopics, now }: ReviewContext,
): Insight[] {
  const sentIds: string[] = input.metrics.map((metric) => metric.id);
  const cards: Insight[] = [];
  for (const { title, body, metrics: citedIds } of drafts) {
    const metrics = [...new Set(citedIds)];
    const hasSameTopic = (other: { metrics: string[] }): boolean =>
      isSameTopic(metrics, other.metrics);
    const isKnown = metrics.length > 0 && metrics.every((metricId) => sentIds.includes(metricId));
    if (!input.range || !isKnown || [...mutedTopics, ...cards].some(hasSameTopic)) continue;
    const storedInsight = storedInsights.find(hasSameTopic);
    const id = storedInsight?.id ?? getTopicId(metrics);
    if (cards.some((card) => card.id === id)) continue;
    cards.push({
      id,
      title,
      body,
      metrics,
      ...findEvidence(metrics, patterns, input.range),
      rating: storedInsight?.rating ?? 0,
      hasCycleData: hasCycleMetrics(input),
      createdDate: input.today,
      createdAt: now,
      updatedAt: now,
    });
  }
  return cards.slice(0, MAX_CARD_COUNT);
}
