import { formatIsoTime, getLocalDate, getMinuteOfDay } from '../../domain/dates/zonedTime';
import type { Services } from '../services';
import { attemptStep } from './attemptStep';
import type { TaskControl } from './progress';
import { writeBackup, type ExportServices } from './writeBackup';
import { writeDailyValuesCsv, writeEntriesCsv } from './writeCsvExports';

const JSON_FILE = { extension: 'json', mimeType: 'application/json' };
const CSV_FILE = { extension: 'csv', mimeType: 'text/csv' };

const EXPORTS = {
  backup: { ...JSON_FILE, baseName: 'backup', writeExport: writeBackup },
  entries: { ...CSV_FILE, baseName: 'entries', writeExport: writeEntriesCsv },
  dailyValues: { ...CSV_FILE, baseName: 'daily-values', writeExport: writeDailyValuesCsv },
};

export type ExportKind = keyof typeof EXPORTS;

/** Writes an export file with sync paused, and returns its name. A failure leaves no file. */
export async function writeExportFile(
  services: ExportServices & Pick<Services, 'jobRunner'>,
  kind: ExportKind,
  control: TaskControl,
): Promise<string> {
  const { fileStore, jobRunner, clock } = services;
  const { baseName, extension, writeExport } = EXPORTS[kind];
  // The time is in the name because a receiver may still be reading an earlier export.
  const now = clock.getNow();
  const time = formatIsoTime(getMinuteOfDay(now)).replace(':', '');
  const fileName = `tessera-${baseName}-${getLocalDate(now)}-${time}.${extension}`;
  const appendText = (text: string): Promise<void> =>
    fileStore.appendText('exports', fileName, text);

  await fileStore.deleteFile('exports', fileName);
  try {
    await jobRunner.runWithJobsSuspended(['sync'], () =>
      writeExport(services, appendText, control),
    );
  } catch (error) {
    await fileStore.deleteFile('exports', fileName);
    throw error;
  }
  return fileName;
}

/** Opens the share sheet with a new export. The file stays until the next launch. */
export async function exportData(
  services: ExportServices & Pick<Services, 'jobRunner' | 'fileSharer'>,
  kind: ExportKind,
  control: TaskControl,
): Promise<void> {
  const { fileStore, fileSharer, settingsStore, clock } = services;
  const fileName = await writeExportFile(services, kind, control);
  await fileSharer.shareFile({
    uri: fileStore.getUri('exports', fileName),
    mimeType: EXPORTS[kind].mimeType,
    dialogTitle: 'Save or send your data',
  });
  if (kind !== 'backup') return;
  await attemptStep(settingsStore.update({ lastExportAt: clock.getNow().instant }));
}
