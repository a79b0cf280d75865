import type { Transaction } from '../../db/database';
import {
  listAffectedCopies,
  listRecordLinks,
  storeReconcileResult,
} from '../../db/queries/importedCopies';
import { transferAnnotations } from '../../db/queries/orphanedAnnotations';
import { replaceSkippedRecords } from '../../db/queries/syncStates';
import { addDays } from '../../domain/dates/localDate';
import { getLocalDate } from '../../domain/dates/zonedTime';
import { convertHubRecord } from '../../domain/health/convertHubRecord';
import { CopyReconciler } from '../../domain/health/CopyReconciler';
import { getCopyId, getPeriodEndId, isEntry } from '../../domain/health/importedCopy';
import { RECENT_DAY_COUNT } from '../../domain/health/syncState';
import type { HubPage, SyncContext } from './syncContext';

/** Stores a page of any type other than steps. */
export async function writeRecordPage(
  transaction: Transaction,
  { type, clock, markLogChanged }: SyncContext,
  { records, deletedRecordIds }: HubPage,
): Promise<void> {
  const now = clock.getNow();
  const copiesPerRecord = records.map((record) =>
    convertHubRecord(record, now, clock.getOffsetMinutes),
  );
  const incomingCopies = copiesPerRecord.flat();
  const pageIds = [...records.map(({ id }) => id), ...deletedRecordIds];
  const recordIds = type === 'period' ? [...pageIds, ...pageIds.map(getPeriodEndId)] : pageIds;

  const ownLinks = await listRecordLinks(transaction, 'recordId', recordIds);
  const copyIds = [...recordIds.map(getCopyId), ...ownLinks.map(({ copyId }) => copyId)];
  const storedCopies = await listAffectedCopies(transaction, type, copyIds, incomingCopies);
  const storedCopyIds = storedCopies.map(({ id }) => id);
  const reconciler = new CopyReconciler(
    storedCopies,
    await listRecordLinks(transaction, 'copyId', storedCopyIds),
    addDays(getLocalDate(now), -RECENT_DAY_COUNT),
  );

  // Upserts come first, so that a record that is deleted and inserted unchanged keeps its copy.
  const incomingCopiesByRecordId = new Map(incomingCopies.map((copy) => [copy.externalId, copy]));
  for (const recordId of recordIds) {
    const copy = incomingCopiesByRecordId.get(recordId);
    if (copy) reconciler.upsertRecord(recordId, copy);
  }
  // A record that an update made implausible loses its copy like a deleted one.
  for (const recordId of recordIds) {
    if (!incomingCopiesByRecordId.has(recordId)) reconciler.deleteRecord(recordId);
  }

  const result = reconciler.getResult();
  await storeReconcileResult(transaction, type, result);
  if (result.orphanedEntries.length > 0 || result.changedCopies.some(isEntry)) {
    await transferAnnotations(transaction, result.orphanedEntries, now.instant);
  }
  const skippedRecords = records
    .filter((_, index) => copiesPerRecord[index]?.length === 0)
    .map(({ id }) => ({ id, type, reason: 'implausible' as const }));
  await replaceSkippedRecords(transaction, pageIds, skippedRecords);
  if (result.changedCopies.length + result.removedCopyIds.length > 0) markLogChanged();
}
