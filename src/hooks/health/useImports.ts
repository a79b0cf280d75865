import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';
import { useServices } from '../../context/ServicesContext';
import { listHiddenEntries } from '../../db/queries/importedCopies';
import type { Entry } from '../../domain/entries/entry';
import type { TypeSummary } from '../../domain/health/describeImports';
import type { HealthType } from '../../domain/health/healthTypes';
import { annotateEntry, type AnnotateEntryInput } from '../../usecases/health/annotateEntry';
import { loadTypeSummaries } from '../../usecases/health/loadTypeSummaries';
import { useLogQuery } from '../useLogQuery';
import { useSetting } from '../useSettings';
import { useStoreValue } from '../useStoreValue';
import { useUndoableWrite, type RunWrite } from '../useUndoableWrite';

/** Skipped records do not change the log, so the summaries are also read after each sync. */
export function useTypeSummaries(): UseQueryResult<Map<HealthType, TypeSummary>> {
  const lastResult = useStoreValue(useServices().syncRunner.lastResult);
  const key = ['healthTypeSummaries', lastResult, useSetting('lastSyncAt')];
  return useLogQuery(key, loadTypeSummaries, { placeholderData: keepPreviousData, gcTime: 0 });
}

export function useHiddenEntries(): UseQueryResult<Entry[]> {
  const isCycleIncluded = useSetting('cycleEnabled');
  return useLogQuery(['hiddenEntries', isCycleIncluded], ({ database }) =>
    database.runTransaction((transaction) => listHiddenEntries(transaction, { isCycleIncluded })),
  );
}

export function useAnnotateEntry(): RunWrite<AnnotateEntryInput> {
  return useUndoableWrite(annotateEntry, ({ isHidden, quality }) => {
    if (isHidden !== undefined) return isHidden ? 'Entry hidden' : 'Entry is back in your log';
    return quality === null ? 'Rating removed' : 'Rating saved';
  });
}
