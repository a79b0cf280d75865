import pluralize from 'pluralize';
import { useMemo } from 'react';
import { useFormatter } from '../../context/FormatterContext';
import { useServices } from '../../context/ServicesContext';
import { useShowToast } from '../../context/ToastContext';
import type { AiRequest } from '../../domain/ai/aiRequest';
import { buildInsightsRequest, MIN_INSIGHT_DAY_COUNT } from '../../domain/ai/buildInsightsRequest';
import { listRecordedDates } from '../../domain/ai/metricTables';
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

interface InsightGeneration {
  action: AiAction;
  /** Null with AI off, and while the log is being read. */
  request: AiRequest<'generateInsights'> | null;
  /** The recent days with any data; null with AI off, and until they are counted. */
  recordedDayCount: number | null;
  /** Why the log does not allow a generation yet. */
  disabledReason: string | null;
  /** True until `recordedDayCount` is first known. */
  isCountingDays: boolean;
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

  // After a write, the cached values may still hold an entry that the user has just deleted.
  const freshRequest = patternsQuery.isStale || valuesQuery.isStale ? null : request;
  const getDisabledReason = (): string | null => {
    if (patternsQuery.isError || valuesQuery.isError) return "Couldn't read your log.";
    const missingDayCount = MIN_INSIGHT_DAY_COUNT - (recordedDayCount ?? MIN_INSIGHT_DAY_COUNT);
    if (missingDayCount > 0) return `Log ${pluralize('more day', missingDayCount, true)} first.`;
    return freshRequest ? null : 'Reading your log…';
  };

  return {
    action,
    request: freshRequest,
    recordedDayCount,
    disabledReason: getDisabledReason(),
    isCountingDays: valuesQuery.isLoading,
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
