import { and, eq, sql } from 'drizzle-orm';
import type { BackupPage } from '../../domain/backup/backupFormat';
import { mergeEntry } from '../../domain/backup/mergeEntry';
import type { Entry } from '../../domain/entries/entry';
import { getFingerprint } from '../../domain/health/importedCopy';
import { isUserEntered } from '../../domain/recordSource';
import type { VitalSample } from '../../domain/vitals/vitalSample';
import type { Transaction } from '../database';
import { isInList } from '../isInList';
import { entries } from '../schema/entries';
import { vitalSamples } from '../schema/vitals';
import { upsertRows } from '../upsertRows';
import { SECTION_TABLES } from './backup';
import { selectEntries, upsertEntries } from './entries';

/**
 * The highest rowids before a restore; 0 for an empty table. Only those rows are searched for
 * duplicates, so that one record of a backup never displaces another.
 */
export interface MergeBaseline {
  entryRowId: number;
  sampleRowId: number;
}

const IS_INCOMING_ROW_NEWER = sql`excluded.updated_at > updated_at`;

export async function readMergeBaseline(transaction: Transaction): Promise<MergeBaseline> {
  const [row] = await transaction.values<[number | null, number | null]>(
    sql`select (select max(rowid) from ${entries}), (select max(rowid) from ${vitalSamples})`,
  );
  return { entryRowId: row?.[0] ?? 0, sampleRowId: row?.[1] ?? 0 };
}

/** Returns the stored Health Connect entries that start when one of backupEntries does. */
async function listSyncedCandidates(
  transaction: Transaction,
  backupEntries: readonly Entry[],
  { entryRowId }: MergeBaseline,
): Promise<Entry[]> {
  const starts = backupEntries
    .filter((entry) => !isUserEntered(entry))
    .map(({ localDate, startAt }) => [localDate, startAt]);
  if (entryRowId === 0 || starts.length === 0) return [];
  // The date can differ by a day if the two phones synced the record in different zones.
  const isCandidate = sql`${entries.id} in (
    select stored.id from json_each(${JSON.stringify(starts)}) incoming
    cross join ${entries} stored
    where stored.local_date in (
        date(incoming.value ->> 0, '-1 day'), incoming.value ->> 0, date(incoming.value ->> 0, '+1 day'))
      and stored.start_at = incoming.value ->> 1 and +stored.rowid <= ${entryRowId})`;
  return selectEntries(transaction, { where: and(isCandidate, eq(entries.source, 'import')) });
}

async function mergeEntries(
  transaction: Transaction,
  backupEntries: readonly Entry[],
  baseline: MergeBaseline,
): Promise<void> {
  const ids = backupEntries.map((entry) => entry.id);
  const sameIdEntries = await selectEntries(transaction, { where: isInList(entries.id, ids) });
  const entriesById = new Map(sameIdEntries.map((entry) => [entry.id, entry]));
  // Health Connect assigns new ids on a new phone, so its records are also matched by content.
  const candidates = await listSyncedCandidates(transaction, backupEntries, baseline);
  const entriesByFingerprint = new Map(candidates.map((entry) => [getFingerprint(entry), entry]));

  const findCounterpart = (entry: Entry): Entry | undefined =>
    entriesById.get(entry.id) ??
    (isUserEntered(entry) ? undefined : entriesByFingerprint.get(getFingerprint(entry)));
  await upsertEntries(
    transaction,
    backupEntries.flatMap((entry) => mergeEntry(entry, findCounterpart(entry)) ?? []),
  );
}

/** Returns the ids of the Health Connect samples that are already stored under another id. */
async function findSyncedSampleIds(
  transaction: Transaction,
  samples: readonly VitalSample[],
  { sampleRowId }: MergeBaseline,
): Promise<Set<string>> {
  if (sampleRowId === 0) return new Set();
  const keys = samples
    .filter((sample) => !isUserEntered(sample))
    .map(({ id, metric, localDate, at, value, dataOrigin }) => [
      id,
      metric,
      localDate,
      at,
      value,
      dataOrigin,
    ]);
  const rows = await transaction.values<[string]>(sql`
    select incoming.value ->> 0 from json_each(${JSON.stringify(keys)}) incoming
    cross join ${vitalSamples} stored
    where stored.metric = incoming.value ->> 1
      and stored.local_date in (
        date(incoming.value ->> 2, '-1 day'), incoming.value ->> 2, date(incoming.value ->> 2, '+1 day'))
      and stored.at = incoming.value ->> 3 and stored.value = incoming.value ->> 4
      and stored.data_origin is incoming.value ->> 5 and stored.id <> incoming.value ->> 0
      and stored.source = 'import' and +stored.rowid <= ${sampleRowId}`);
  return new Set(rows.map(([id]) => id));
}

/** Merges a page by primary key: a new record is added, and the newer `updatedAt` wins. */
export async function mergePage(
  transaction: Transaction,
  page: Exclude<BackupPage, { section: 'photos' }>,
  baseline: MergeBaseline,
): Promise<void> {
  if (page.section === 'entries') {
    await mergeEntries(transaction, page.records, baseline);
  } else if (page.section === 'vitalSamples') {
    const syncedIds = await findSyncedSampleIds(transaction, page.records, baseline);
    const samples = page.records.filter((sample) => !syncedIds.has(sample.id));
    await upsertRows(transaction, vitalSamples, samples, IS_INCOMING_ROW_NEWER);
  } else {
    await upsertRows(
      transaction,
      SECTION_TABLES[page.section],
      page.records,
      IS_INCOMING_ROW_NEWER,
    );
  }
}

/** Returns those of `ids` that exist in the table. */
export async function listStoredIds(
  transaction: Transaction,
  table: typeof entries | typeof vitalSamples,
  ids: readonly string[],
): Promise<string[]> {
  const rows = await transaction
    .select({ id: table.id })
    .from(table)
    .where(isInList(table.id, ids));
  return rows.map((row) => row.id);
}
