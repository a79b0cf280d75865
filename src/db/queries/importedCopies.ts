import { and, between, desc, eq, lte, or, type SQL } from 'drizzle-orm';
import { addDays, type LocalDate } from '../../domain/dates/localDate';
import type { EntryType } from '../../domain/dimensions';
import type { Entry } from '../../domain/entries/entry';
import type { ReconcileResult, RecordLink } from '../../domain/health/CopyReconciler';
import type { HealthType } from '../../domain/health/healthTypes';
import { getCopyStartAt, isEntry, type ImportedCopy } from '../../domain/health/importedCopy';
import type { VitalMetric, VitalSample } from '../../domain/vitals/vitalSample';
import type { Transaction } from '../database';
import { isInList } from '../isInList';
import { entries } from '../schema/entries';
import { recordLinks } from '../schema/healthSync';
import { vitalSamples } from '../schema/vitals';
import { selectRows, type RowSelection } from '../selectRows';
import { upsertRows } from '../upsertRows';
import { deleteEntries, selectEntries, upsertEntries } from './entries';
import { deleteVitalSamples, upsertVitalSamples } from './vitalSamples';

type EntryHealthType = Exclude<HealthType, VitalMetric>;

const ENTRY_TYPES_BY_HEALTH_TYPE: Record<EntryHealthType, EntryType> = {
  sleep: 'sleep',
  exercise: 'activity',
  weight: 'weight',
  period: 'cycle',
};

function isStoredAsEntry(type: HealthType): type is EntryHealthType {
  return type in ENTRY_TYPES_BY_HEALTH_TYPE;
}

/** The columns that entries and samples have in common, and the condition for a type's imports. */
function describeStorage(type: HealthType): {
  table: typeof entries | typeof vitalSamples;
  startAt: typeof entries.startAt | typeof vitalSamples.at;
  isImportOfType: SQL | undefined;
} {
  if (isStoredAsEntry(type)) {
    const isOfType = eq(entries.type, ENTRY_TYPES_BY_HEALTH_TYPE[type]);
    const isImportOfType = and(isOfType, eq(entries.source, 'import'));
    return { table: entries, startAt: entries.startAt, isImportOfType };
  }
  const isImportOfType = and(eq(vitalSamples.metric, type), eq(vitalSamples.source, 'import'));
  return { table: vitalSamples, startAt: vitalSamples.at, isImportOfType };
}

function selectCopies(
  transaction: Transaction,
  type: HealthType,
  selection: RowSelection,
): Promise<ImportedCopy[]> {
  return isStoredAsEntry(type)
    ? selectEntries(transaction, selection)
    : selectRows(transaction, vitalSamples, selection);
}

/** Returns the stored copies that have one of copyIds or start with one of incomingCopies. */
export function listAffectedCopies(
  transaction: Transaction,
  type: HealthType,
  copyIds: readonly string[],
  incomingCopies: readonly ImportedCopy[],
): Promise<ImportedCopy[]> {
  const { table, startAt, isImportOfType } = describeStorage(type);
  const dates = incomingCopies.map(({ localDate }) => localDate).sort();
  const [firstDate, lastDate] = [dates[0], dates.at(-1)];
  // A duplicate without an offset has a neighboring date if it was imported in another zone.
  const hasSameStart =
    firstDate && lastDate
      ? and(
          isImportOfType,
          between(table.localDate, addDays(firstDate, -1), addDays(lastDate, 1)),
          isInList(startAt, incomingCopies.map(getCopyStartAt)),
        )
      : undefined;
  return selectCopies(transaction, type, { where: or(isInList(table.id, copyIds), hasSameStart) });
}

export async function findLatestCopy(
  transaction: Transaction,
  type: HealthType,
  today: LocalDate,
): Promise<ImportedCopy | null> {
  const { table, startAt, isImportOfType } = describeStorage(type);
  const [copy] = await selectCopies(transaction, type, {
    where: and(isImportOfType, lte(table.localDate, addDays(today, 1))),
    orderBy: [desc(table.localDate), desc(startAt)],
    limit: 1,
  });
  return copy ?? null;
}

/** Returns the hidden entries, newest first. */
export async function listHiddenEntries(
  transaction: Transaction,
  { isCycleIncluded }: { isCycleIncluded: boolean },
): Promise<Entry[]> {
  const hiddenEntries = await selectEntries(transaction, { where: eq(entries.isHidden, true) });
  return hiddenEntries.filter(({ type }) => isCycleIncluded || type !== 'cycle').reverse();
}

export function listRecordLinks(
  transaction: Transaction,
  column: 'recordId' | 'copyId',
  ids: readonly string[],
): Promise<RecordLink[]> {
  return transaction.select().from(recordLinks).where(isInList(recordLinks[column], ids));
}

export async function storeReconcileResult(
  transaction: Transaction,
  type: HealthType,
  { changedCopies, removedCopyIds, changedLinks, unlinkedRecordIds }: ReconcileResult,
): Promise<void> {
  if (isStoredAsEntry(type)) {
    await deleteEntries(transaction, removedCopyIds);
    await upsertEntries(transaction, changedCopies.filter(isEntry));
  } else {
    await deleteVitalSamples(transaction, removedCopyIds);
    const samples = changedCopies.filter((copy): copy is VitalSample => !isEntry(copy));
    // Hub ids are random. In id order, each page of the id indexes is loaded at most once.
    samples.sort((first, second) => (first.id < second.id ? -1 : 1));
    await upsertVitalSamples(transaction, samples);
  }
  await transaction.delete(recordLinks).where(isInList(recordLinks.recordId, unlinkedRecordIds));
  await upsertRows(transaction, recordLinks, changedLinks);
}
