import type { AiRequest } from './aiRequest';
import type { MutedTopic } from './insight';
import { buildLogSummary, fitRequestToLimit, type RecentLog } from './logSummary';
import { rankMetrics } from './rankMetrics';

/** "Generate insights" needs this many days with any data. */
export const MIN_INSIGHT_DAY_COUNT = 7;

export function buildInsightsRequest(
  log: RecentLog,
  mutedTopics: readonly MutedTopic[],
): AiRequest<'generateInsights'> {
  const rankedIds = rankMetrics({ ...log, olderValues: [], question: '' });
  return fitRequestToLimit(rankedIds, (ids) => ({
    call: 'generateInsights',
    input: {
      ...buildLogSummary(log, ids),
      // A topic on a metric that is not sent, such as a hidden cycle phase, must not reveal it.
      mutedTopics: mutedTopics
        .map((topic) => topic.metrics)
        .filter((topicIds) => topicIds.every((topicId) => ids.some((id) => id === topicId))),
    },
  }));
}
