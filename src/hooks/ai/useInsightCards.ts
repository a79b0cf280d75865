import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useServices } from '../../context/ServicesContext';
import { useShowToast } from '../../context/ToastContext';
import { listInsights, listMutedTopics } from '../../db/queries/insights';
import type { Insight, InsightRating, MutedTopic } from '../../domain/ai/insight';
import { rateInsight, removeInsight, unmuteInsightTopic } from '../../usecases/ai/insights';
import { describeWriteError } from '../describeWriteError';
import { LOG_QUERY_KEY, useLogQuery } from '../useLogQuery';
import { useSetting } from '../useSettings';
import { useUndoableWrite } from '../useUndoableWrite';

const CARDS_KEY = 'insightCards';

export interface InsightCards {
  query: UseQueryResult<{ insights: Insight[]; mutedTopics: MutedTopic[] }>;
  /** Reads the cards again, and leaves the patterns and the daily values cached. */
  reloadCards: () => void;
  rateCard: (insight: Insight, rating: InsightRating) => void;
  deleteCard: (insight: Insight) => void;
  unmuteTopic: (topicId: string) => void;
}

export function useInsightCards(): InsightCards {
  const services = useServices();
  const queryClient = useQueryClient();
  const showToast = useShowToast();
  const isCycleIncluded = useSetting('cycleEnabled');
  const query = useLogQuery([CARDS_KEY, isCycleIncluded], ({ database }) =>
    database.runTransaction(async (transaction) => ({
      insights: await listInsights(transaction, { isCycleIncluded }),
      mutedTopics: await listMutedTopics(transaction),
    })),
  );
  const runDelete = useUndoableWrite(removeInsight, () => 'Insight deleted');
  const reloadCards = (): void =>
    void queryClient.invalidateQueries({ queryKey: [LOG_QUERY_KEY, CARDS_KEY] });
  const finishWrite = (write: Promise<void>): void =>
    void write.then(reloadCards, (error: unknown) =>
      showToast({ tone: 'error', message: describeWriteError(error) }),
    );

  return {
    query,
    reloadCards,
    rateCard: (insight, rating) => finishWrite(rateInsight(services, insight, rating)),
    unmuteTopic: (topicId) => finishWrite(unmuteInsightTopic(services, topicId)),
    deleteCard: (insight) => void runDelete(insight),
  };
}
