import type { Transaction } from '../../db/database';
import { upsertEntries } from '../../db/queries/entries';
import { listStoredIds } from '../../db/queries/mergeRecords';
import { upsertVitalSamples } from '../../db/queries/vitalSamples';
import { entries } from '../../db/schema/entries';
import { vitalSamples } from '../../db/schema/vitals';
import type { CsvImport } from '../../domain/import/csvImport';
import { applyMoodScores, type MoodScores } from '../../domain/import/moodLabels';
import type { Services } from '../services';
import { attemptStep } from './attemptStep';
import type { ImportResult } from './importResult';
import { reportProgress, type TaskControl } from './progress';

const ENTRIES_PER_PAGE = 1000;

/** Drops the records whose id is stored, so that an import never overwrites the user's edits. */
export async function selectNewRecords(
  transaction: Transaction,
  csvImport: CsvImport,
): Promise<{ newRecords: CsvImport; storedRecordCount: number }> {
  const entryIds = [...csvImport.entries, ...csvImport.labeledMoods].map(({ id }) => id);
  const sampleIds = csvImport.vitalSamples.map(({ id }) => id);
  const storedIds = new Set([
    ...(await listStoredIds(transaction, entries, entryIds)),
    ...(await listStoredIds(transaction, vitalSamples, sampleIds)),
  ]);
  const isNew = ({ id }: { id: string }): boolean => !storedIds.has(id);
  return {
    storedRecordCount: storedIds.size,
    newRecords: {
      ...csvImport,
      entries: csvImport.entries.filter(isNew),
      labeledMoods: csvImport.labeledMoods.filter(isNew),
      vitalSamples: csvImport.vitalSamples.filter(isNew),
    },
  };
}

/** Adds the new records in one transaction. Cycle entries also turn cycle tracking on. */
export async function importCsv(
  { database, settingsStore }: Pick<Services, 'database' | 'settingsStore'>,
  { csvImport, moodScores }: { csvImport: CsvImport; moodScores: MoodScores },
  control: TaskControl,
): Promise<ImportResult> {
  const addedCounts = await database.runTransaction(async (transaction) => {
    const { newRecords } = await selectNewRecords(transaction, csvImport);
    const moods = applyMoodScores(newRecords.labeledMoods, moodScores);
    const newEntries = [...newRecords.entries, ...moods];
    await upsertVitalSamples(transaction, newRecords.vitalSamples);
    for (let index = 0; index < newEntries.length; index += ENTRIES_PER_PAGE) {
      await upsertEntries(transaction, newEntries.slice(index, index + ENTRIES_PER_PAGE));
      await reportProgress(control, (index + ENTRIES_PER_PAGE) / newEntries.length);
    }
    return { addedEntryCount: newEntries.length, addedSampleCount: newRecords.vitalSamples.length };
  });
  const hasCycleEntries = csvImport.entries.some((entry) => entry.type === 'cycle');
  const areSettingsApplied =
    !hasCycleEntries || (await attemptStep(settingsStore.update({ cycleEnabled: true })));
  return { ...addedCounts, areSettingsApplied };
}
