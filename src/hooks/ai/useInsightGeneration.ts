import pluralize from 'pluralize';
import { useMemo } from 'react';
import { useFormatter } from '../../context/FormatterContext';
import { useServices } from '../../context/ServicesContext';
import { useShowToast } from '../../context/ToastContext';
import type { AiRequest } from '../../domain/ai/aiRequest';
import { buildInsightsRequest } from '../../domain/ai/buildInsightsRequest';
import { listRecordedDates } from '../../domain/ai/metricRows';
import { listCandidatePatterns } from '../../domain/patterns/candidatePatterns';
import { generateInsights } from '../../usecases/ai/insights';
import { loadRecentValues } from '../../usecases/ai/loadAiLog';
import { useLogQuery } from '../useLogQuery';
import { usePatterns } from '../usePatterns';
import { useSetting } from '../useSettings';
import { useToday } from '../useToday';
import { useAiAccess } from './useAiAccess';
import { useAiAction, type AiAction } from './useAiAction';
import type { InsightCards } from './useInsightCards';

export interface InsightGeneration {
  action: AiAction;
  /** Null with AI off, and while the log is being read. */
  request: AiRequest<'generateInsights'> | null;
  /** The recent days with any data; null with AI off, and until they are counted. */
  recordedDayCount: number | null;
  /** Resolves once the cards are stored or the request has failed. */
  generateCards: (request: AiRequest<'generateInsights'>) => Promise<void>;
}

function describeGeneration(newCount: number, updatedCount: number): string {
  if (newCount > 0) return pluralize('new insight', newCount, true);
  return updatedCount > 0 ? 'Your insights are up to date' : 'Nothing new stands out yet';
}

export function useInsightGeneration(cards: InsightCards): InsightGeneration {
  const services = useServices();
  const showToast = useShowToast();
  const action = useAiAction();
  const today = useToday();
  const { units } = useFormatter();
  const isAiOn = useAiAccess().status === 'on';
  const isCycleIncluded = useSetting('cycleEnabled');
  const patternsQuery = usePatterns();
  const valuesQuery = useLogQuery(
    ['recentValues', today, isCycleIncluded],
    () => loadRecentValues(services, today),
    { enabled: isAiOn },
  );
  const report = isAiOn ? patternsQuery.data : undefined;
  const recentValues = isAiOn ? valuesQuery.data : undefined;
  const mutedTopics = cards.query.data?.mutedTopics;

  const candidatePatterns = useMemo(
    () => report && listCandidatePatterns(report.dailyValues, report.patterns),
    [report],
  );
  const request = useMemo(
    () =>
      recentValues && candidatePatterns && mutedTopics
        ? buildInsightsRequest(
            { today, units, isCycleIncluded, recentValues, candidatePatterns },
            mutedTopics,
          )
        : null,
    [today, units, isCycleIncluded, recentValues, candidatePatterns, mutedTopics],
  );
  const recordedDayCount = useMemo(
    () => (recentValues ? listRecordedDates(recentValues).length : null),
    [recentValues],
  );

  return {
    action,
    // After a write, the cached values may still hold an entry that the user has just deleted.
    request: patternsQuery.isStale || valuesQuery.isStale ? null : request,
    recordedDayCount,
    generateCards: async (sentRequest) => {
      const counts = await action.run((sendRequest) =>
        generateInsights(services, sendRequest, sentRequest, report?.patterns ?? []),
      );
      if (!counts) return;
      cards.reloadCards();
      showToast({ message: describeGeneration(counts.newCount, counts.updatedCount) });
    },
  };
}
