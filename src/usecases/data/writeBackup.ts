import {
  countSectionRows,
  getRecordKey,
  listSectionPage,
  type TableSectionName,
} from '../../db/queries/backup';
import { listPhotoFileNames } from '../../db/queries/meals';
import {
  createZeroCounts,
  formatFooter,
  formatHeader,
  formatRecords,
  formatSectionStart,
  SECTION_END,
  SECTION_NAMES,
  sumCounts,
} from '../../domain/backup/backupFormat';
import type { Services } from '../services';
import { reportProgress, type TaskControl } from './progress';

export type ExportServices = Pick<Services, 'database' | 'settingsStore' | 'fileStore' | 'clock'>;

/** Writes one export through appendText, a page at a time. */
export type WriteExport = (
  services: ExportServices,
  appendText: (text: string) => Promise<void>,
  control: TaskControl,
) => Promise<void>;

export const EXPORT_PAGE_SIZE = 2000;

async function* readTablePages(
  { database }: ExportServices,
  name: TableSectionName,
): AsyncGenerator<object[]> {
  for (let afterKey = ''; ;) {
    const records = await database.runTransaction((transaction) =>
      listSectionPage(transaction, name, afterKey, EXPORT_PAGE_SIZE),
    );
    const lastRecord = records.at(-1);
    if (!lastRecord) return;
    afterKey = getRecordKey(lastRecord);
    yield records;
  }
}

async function* readPhotoPages(
  { fileStore }: ExportServices,
  fileNames: readonly string[],
): AsyncGenerator<object[]> {
  for (const fileName of fileNames) {
    const base64 = await fileStore.readBase64('photos', fileName);
    if (base64 !== null) yield [{ fileName, base64 }];
  }
}

export const writeBackup: WriteExport = async (services, appendText, control) => {
  const { database, settingsStore, clock } = services;
  const photoFileNames = await database.runTransaction(listPhotoFileNames);
  const rowCounts = await database.runTransaction(countSectionRows);
  const totalCount = sumCounts({ ...rowCounts, photos: photoFileNames.length });
  const recordCounts = createZeroCounts();

  await appendText(formatHeader(clock.getNow().instant, settingsStore.getValue()));
  for (const name of SECTION_NAMES) {
    await appendText(formatSectionStart(name));
    const pages =
      name === 'photos' ? readPhotoPages(services, photoFileNames) : readTablePages(services, name);
    for await (const records of pages) {
      await appendText(formatRecords(records, recordCounts[name] === 0));
      recordCounts[name] += records.length;
      await reportProgress(control, sumCounts(recordCounts) / totalCount);
    }
    await appendText(`\n${SECTION_END}\n`);
  }
  await appendText(formatFooter(recordCounts));
};
