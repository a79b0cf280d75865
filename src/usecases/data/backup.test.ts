import { getTableColumns, getTableName } from 'drizzle-orm';
import fc from 'fast-check';
import {
  createCancellingControl,
  dumpLog,
  dumpTables,
  exportBytes,
  exportText,
  restoreFile,
  UNCANCELLED,
} from '../../../test/helpers/backups';
import { createTestServices } from '../../../test/helpers/createTestServices';
import { readFixture } from '../../../test/helpers/readFixture';
import {
  entryArbitrary,
  textArbitrary,
  vitalSampleArbitrary,
} from '../../../test/helpers/recordArbitraries';
import {
  buildVitalSample,
  listStoredEntries,
  storeEntries,
  storeVitalSamples,
} from '../../../test/helpers/records';
import {
  SAMPLE_ENTRIES,
  SAMPLE_MESSAGE,
  storeSampleLog,
} from '../../../test/helpers/storeSampleLog';
import migrations from '../../db/migrations/bundle.json';
import { SECTION_TABLES, UNEXPORTED_TABLE_NAMES } from '../../db/queries/backup';
import { upsertChatMessages } from '../../db/queries/chatMessages';
import { DETAIL_TABLES } from '../../db/schema/entries';
import { BACKUP_VERSION, SECTION_SCHEMAS } from '../../domain/backup/backupFormat';
import { filterEntriesByType } from '../../domain/entries/entry';
import { deleteAllData } from './deleteAllData';
import { exportData } from './exportData';
import { TaskCancelledError } from './progress';
import { PAGE_BYTE_COUNT } from './readBackup';
import { EXPORT_PAGE_SIZE } from './writeBackup';

async function createSampleServices(options = {}) {
  const services = await createTestServices(options);
  await storeSampleLog(services);
  return services;
}

test('export, delete all and restore give back every row and photo', async () => {
  const logs = fc.record({
    entries: fc.uniqueArray(entryArbitrary, { selector: ({ id }) => id, size: 'medium' }),
    samples: fc.uniqueArray(vitalSampleArbitrary, { selector: ({ id }) => id }),
    chatText: textArbitrary,
    photoBase64: fc.uint8Array().map((bytes) => Buffer.from(bytes).toString('base64')),
  });
  const property = fc.asyncProperty(logs, async ({ entries, samples, chatText, photoBase64 }) => {
    const services = await createSampleServices();
    await storeEntries(services, entries);
    await storeVitalSamples(services, samples);
    await services.database.runTransaction((transaction) =>
      upsertChatMessages(transaction, [{ ...SAMPLE_MESSAGE, text: chatText }]),
    );
    for (const { photoFileName } of filterEntriesByType(entries, 'meal')) {
      if (photoFileName) await services.fileStore.writeBase64('photos', photoFileName, photoBase64);
    }
    const expectedLog = await dumpLog(services);

    const backup = await exportBytes(services, 'backup');
    await deleteAllData(services);
    await restoreFile(services, backup);

    expect(await dumpLog(services)).toEqual(expectedLog);
  });
  await fc.assert(property, { numRuns: 20 });
});

describe('coverage of the schema', () => {
  const exportedTables = [
    ...Object.entries(SECTION_TABLES).map(([section, table]) => ({ section, table, type: null })),
    ...Object.entries(DETAIL_TABLES).map(([type, table]) => ({ section: 'entries', table, type })),
  ];

  test('every table is exported or explicitly excluded', async () => {
    const tableNames = Object.keys(dumpTables(await createTestServices()));

    const exportedNames = exportedTables.map(({ table }) => getTableName(table));
    expect(tableNames.sort()).toEqual([...exportedNames, ...UNEXPORTED_TABLE_NAMES].sort());
  });

  test('every column of an exported table is in its validated record', async () => {
    const backup = JSON.parse(await exportText(await createSampleServices(), 'backup'));

    for (const { section, table, type } of exportedTables) {
      const record = backup[section].find((candidate) => !type || candidate.type === type);
      const columnKeys = Object.keys(getTableColumns(table)).filter((key) => key !== 'entryId');
      const recordKeys = Object.keys(SECTION_SCHEMAS[section].parse(record));
      expect(recordKeys).toEqual(expect.arrayContaining(columnKeys));
    }
  });
});

describe('export', () => {
  test('is valid JSON with one record per line', async () => {
    const text = await exportText(await createSampleServices(), 'backup');

    const lines = text.split('\n').map((line) => line.replace(/,$/, ''));
    const entryLines = JSON.parse(text).entries.map((entry) => JSON.stringify(entry));
    expect(entryLines).toHaveLength(SAMPLE_ENTRIES.length);
    expect(lines).toEqual(expect.arrayContaining(entryLines));
  });

  test('has no key, provider, consent, permission or lock', async () => {
    const aiProvider = { baseUrl: 'https://ai.example.com/v1', model: 'small' };
    const services = await createSampleServices({ settings: { aiConsent: true, aiProvider } });
    await services.secretStore.writeAiKey({ host: 'ai.example.com', key: 'secret-key' });

    const text = await exportText(services, 'backup');

    expect(text).not.toMatch(/secret-key|ai\.example|aiConsent|grantedTypes|isAppLockEnabled/);
  });

  test('leaves out the photo of a deleted meal', async () => {
    const services = await createSampleServices();
    await services.fileStore.writeBase64('photos', 'orphan.jpg', 'AAAA');

    expect(await exportText(services, 'backup')).not.toContain('orphan.jpg');
  });

  test('leaves no file and shares nothing when cancelled', async () => {
    const services = await createSampleServices();

    const result = exportData(services, 'backup', createCancellingControl());

    await expect(result).rejects.toThrow(TaskCancelledError);
    expect(await services.fileStore.listFiles('exports')).toEqual([]);
    expect(services.fileSharer.sharedFile.getValue()).toBeNull();
  });

  test('pauses sync while it writes', async () => {
    const services = await createSampleServices();
    const syncs = [];
    const onProgress = () => syncs.push(services.jobRunner.runJob('sync', jest.fn()).catch(String));

    await exportData(services, 'backup', { ...UNCANCELLED, onProgress });

    expect(await syncs[0]).toContain('JobSuspendedError');
  });

  test('a CSV file does not count as a backup', async () => {
    const services = await createSampleServices();

    await exportData(services, 'entries', UNCANCELLED);

    expect(services.settingsStore.getValue().lastExportAt).toBeNull();
  });
});

test('export and restore handle one page at a time', async () => {
  const source = await createTestServices();
  const sample = buildVitalSample('glucose', '2026-04-01 08:00', 95, { dataOrigin: 'übertragen' });
  const samples = Array.from({ length: 5000 }, (_, index) => ({ ...sample, id: `id:${index}` }));
  await storeVitalSamples(source, samples);
  const target = await createTestServices();
  const appendText = jest.spyOn(source.fileStore, 'appendText');
  const readBytes = jest.spyOn(target.fileStore, 'readBytes');

  const result = await restoreFile(target, await exportBytes(source, 'backup'));

  const lineCounts = appendText.mock.calls.map(([, , text]) => text.split('\n').length - 1);
  expect(Math.max(...lineCounts)).toBe(EXPORT_PAGE_SIZE);
  expect(Math.max(...readBytes.mock.calls.map((call) => call[3]))).toBe(PAGE_BYTE_COUNT);
  expect(result.addedSampleCount).toBe(samples.length);
});

describe('fixtures of each version', () => {
  const listVersions = (count) => Array.from({ length: count }, (_, index) => index + 1);

  test.each(listVersions(migrations.length))(
    'database %i opens with every row',
    async (version) => {
      const databaseBytes = readFixture(`versions/database-${version}.db`);

      const services = await createTestServices({ databaseBytes });

      expect(await listStoredEntries(services)).toEqual(SAMPLE_ENTRIES);
      expect(dumpTables(services)).toEqual(dumpTables(await createSampleServices()));
    },
  );

  test.each(listVersions(migrations.length))('database %i gets every column', async (version) => {
    const listColumns = ({ sqlConnection }) =>
      sqlConnection.exec(
        'select t.name, c.name from sqlite_master t, pragma_table_info(t.name) c order by 1, 2',
      );
    const databaseBytes = readFixture(`versions/database-${version}.db`);

    const services = await createTestServices({ databaseBytes });

    expect(listColumns(services)).toEqual(listColumns(await createTestServices()));
  });

  test.each(listVersions(migrations.length))('settings %i load', async (version) => {
    const { keyValueStorage, settingsStore } = await createTestServices();
    const storedText = readFixture(`versions/settings-${version}.json`).toString();
    await keyValueStorage.setItem('tessera.settings', storedText);

    await settingsStore.load();

    expect(settingsStore.getValue()).toMatchObject({ appearance: 'dark', hiddenTiles: ['gut'] });
  });

  test.each(listVersions(BACKUP_VERSION))('backup %i restores every row', async (version) => {
    const services = await createTestServices();

    await restoreFile(services, readFixture(`versions/backup-${version}.json`));

    expect(await dumpLog(services)).toEqual(await dumpLog(await createSampleServices()));
  });
});
