import { findLatestCopy } from '../../db/queries/importedCopies';
import { countSkippedRecords } from '../../db/queries/syncStates';
import { getLocalDate } from '../../domain/dates/zonedTime';
import { HEALTH_TYPES, type HealthType } from '../../domain/health/healthTypes';
import type { TypeSummary } from '../../domain/health/describeImports';
import type { Services } from '../services';

export function loadTypeSummaries({
  database,
  clock,
}: Pick<Services, 'database' | 'clock'>): Promise<Map<HealthType, TypeSummary>> {
  const today = getLocalDate(clock.getNow());
  return database.runTransaction(async (transaction) => {
    const summaries = new Map<HealthType, TypeSummary>();
    for (const type of HEALTH_TYPES) {
      summaries.set(type, {
        latestCopy: await findLatestCopy(transaction, type, today),
        skippedCounts: await countSkippedRecords(transaction, type),
      });
    }
    return summaries;
  });
}
