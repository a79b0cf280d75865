import { dumpTables, previewFile, exportText, UNCANCELLED } from '../../../test/helpers/backups';
import { createTestServices, type TestServices } from '../../../test/helpers/createTestServices';
import { buildEntry, storeEntries } from '../../../test/helpers/records';
import { storeSampleLog } from '../../../test/helpers/storeSampleLog';
import { syncStates } from '../../db/schema/healthSync';
import { DEFAULT_SETTINGS } from '../../domain/settings';
import { startApp } from '../startApp';
import { deleteAllData } from './deleteAllData';
import { exportData } from './exportData';

const MARKER = 'marker-7f3a9c';

let services: TestServices;

beforeEach(async () => {
  services = await createTestServices({ settings: { aiConsent: true, isAppLockEnabled: true } });
  await storeSampleLog(services);
  // The long note spills into overflow pages.
  const note = `${MARKER} `.repeat(1000);
  await storeEntries(services, [buildEntry('mood', '2026-04-08 09:00', { note })]);
  const dates = { syncedDate: '2026-04-08', firstSyncAt: '2026-03-09T08:00:00.000Z' };
  await services.database.runTransaction((transaction) =>
    transaction.insert(syncStates).values({ type: 'sleep', changesToken: MARKER, ...dates }),
  );
  await services.secretStore.writeAiKey({ host: 'ai.example.com', key: MARKER });
  await services.reminderScheduler.replaceReminders(['2026-04-09T18:00:00.000Z']);
  await exportData(services, 'entries', UNCANCELLED);
  await previewFile(services, await exportText(services, 'backup'));
});

function expectNothingStored() {
  expect(Object.values(dumpTables(services)).flat()).toEqual([]);
  expect(services.fileStore.listPaths()).toEqual([]);
  expect(services.keyValueStorage.values.size).toBe(0);
  expect(services.settingsStore.getValue()).toEqual(DEFAULT_SETTINGS);
  expect(services.secretStore.savedKey).toBeNull();
  expect(services.reminderScheduler.scheduledInstants.getValue()).toEqual([]);
}

test('removes rows, files, settings, the key and reminders', async () => {
  await deleteAllData(services);

  expectNothingStored();
});

test('leaves a marker in no byte of the database', async () => {
  const hasMarker = () => Buffer.from(services.sqlConnection.export()).includes(MARKER);
  expect(hasMarker()).toBe(true);

  await deleteAllData(services);

  expect(hasMarker()).toBe(false);
});

test('later deletions of single entries still overwrite their bytes', async () => {
  await deleteAllData(services);

  expect(services.sqlConnection.exec('pragma secure_delete')[0].values).toEqual([[1]]);
});

test.each(['sync', 'ai'])(
  'waits for a running %s job, whose last write is removed',
  async (kind) => {
    const job = services.jobRunner.runJob(kind, async (signal) => {
      await new Promise((resolve) => signal.addEventListener('abort', resolve));
      await new Promise((resolve) => setTimeout(resolve, 20));
      await storeEntries(services, [buildEntry('weight', '2026-04-08 07:00')]);
    });

    await Promise.all([deleteAllData(services), job]);

    expectNothingStored();
  },
);

test.each([
  ['fileStore', 'deleteFile'],
  ['database', 'runTransaction'],
  ['database', 'purgeDeletedBytes'],
  ['secretStore', 'deleteAiKey'],
  ['reminderScheduler', 'replaceReminders'],
  ['keyValueStorage', 'removeItem'],
])('a deletion interrupted at %s.%s finishes on the next launch', async (service, methodName) => {
  jest.spyOn(services[service], methodName).mockRejectedValueOnce(new Error('interrupted'));
  await expect(deleteAllData(services)).rejects.toThrow('interrupted');

  await startApp(services);

  expectNothingStored();
});

test('a shared export exists after the share sheet closes, and not after the next launch', async () => {
  await exportData(services, 'backup', UNCANCELLED);
  const { uri } = services.fileSharer.sharedFile.getValue();
  expect(services.fileStore.findBytesByUri(uri).length).toBeGreaterThan(0);

  await startApp(services);

  expect(services.fileStore.listPaths()).toEqual(['photos/lunch.jpg']);
});
