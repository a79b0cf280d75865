import type { BackupEnvelope } from '../../domain/backup/parseBackup';
import type { DateRange, LocalDate } from '../../domain/dates/localDate';
import type { CsvImport } from '../../domain/import/csvImport';
import { InvalidFileError } from '../../domain/import/InvalidFileError';
import { assertCsvSize, parseCsvImport } from '../../domain/import/parseCsvImport';
import type { PickedFile } from '../../services/filePicker';
import type { StoredFile } from '../../services/fileStore';
import type { Services } from '../services';
import { selectNewRecords } from './importCsv';
import { reportProgress, type TaskControl } from './progress';
import { readBackupEnvelope, readBackupPages } from './readBackup';

type PreviewServices = Pick<Services, 'database' | 'fileStore' | 'clock'>;

export interface BackupPreview {
  kind: 'backup';
  /** The validated copy in `imports`. */
  file: StoredFile;
  envelope: BackupEnvelope;
  /** Null if the backup has no entry or sample. */
  range: DateRange | null;
}

export interface CsvPreview {
  kind: 'csv';
  /** The records that the log does not have yet. */
  newRecords: CsvImport;
  storedRecordCount: number;
  range: DateRange | null;
}

export type ImportPreview = BackupPreview | CsvPreview;

const COPY_FILE_NAME = 'picked';

function extendRange(
  range: DateRange | null,
  records: readonly { localDate: LocalDate }[],
): DateRange | null {
  let { startDate, endDate } = range ?? {};
  for (const { localDate } of records) {
    if (!startDate || localDate < startDate) startDate = localDate;
    if (!endDate || localDate > endDate) endDate = localDate;
  }
  return startDate && endDate ? { startDate, endDate } : null;
}

async function assertFileFits(
  { fileStore }: PreviewServices,
  { displayName, byteCount }: PickedFile,
): Promise<void> {
  if (byteCount === null) return;
  if (/\.csv$/i.test(displayName)) assertCsvSize(byteCount);
  const missingByteCount = byteCount - (await fileStore.getFreeByteCount());
  if (missingByteCount <= 0) return;
  throw new InvalidFileError(
    'This file is larger than the free storage on your phone. Free at least ' +
      `${Math.ceil(missingByteCount / 1_000_000)} MB, then try again.`,
  );
}

async function previewBackup(
  { fileStore }: PreviewServices,
  file: StoredFile,
  envelope: BackupEnvelope,
  control: TaskControl,
): Promise<BackupPreview> {
  let range: DateRange | null = null;
  for await (const page of readBackupPages(fileStore, file, envelope, control)) {
    if (page.section === 'entries' || page.section === 'vitalSamples') {
      range = extendRange(range, page.records);
    }
  }
  return { kind: 'backup', file, envelope, range };
}

async function previewCsv(
  { fileStore, database, clock }: PreviewServices,
  { fileName, byteCount }: StoredFile,
  control: TaskControl,
): Promise<CsvPreview> {
  assertCsvSize(byteCount);
  const bytes = await fileStore.readBytes('imports', fileName, 0, byteCount);
  await fileStore.deleteFile('imports', fileName);
  const { getNow, getOffsetMinutes } = clock;
  const steps = parseCsvImport(bytes, { now: getNow(), getOffsetMinutes });
  let step = steps.next();
  for (; !step.done; step = steps.next()) await reportProgress(control, step.value);
  const csvImport = step.value;
  const records = [...csvImport.entries, ...csvImport.labeledMoods, ...csvImport.vitalSamples];
  const selection = await database.runTransaction((transaction) =>
    selectNewRecords(transaction, csvImport),
  );
  return { kind: 'csv', ...selection, range: extendRange(null, records) };
}

/** Copies a picked file, recognizes it by its content and validates all of it. It stores nothing. */
export async function previewImport(
  services: PreviewServices,
  pickedFile: PickedFile,
  control: TaskControl,
): Promise<ImportPreview> {
  const { fileStore } = services;
  await fileStore.deleteFile('imports', COPY_FILE_NAME);
  await assertFileFits(services, pickedFile);
  try {
    const file = await fileStore.copyFile(pickedFile.uri, 'imports', COPY_FILE_NAME);
    const envelope = await readBackupEnvelope(fileStore, file);
    return envelope
      ? await previewBackup(services, file, envelope, control)
      : await previewCsv(services, file, control);
  } catch (error) {
    await fileStore.deleteFile('imports', COPY_FILE_NAME);
    throw error;
  }
}
