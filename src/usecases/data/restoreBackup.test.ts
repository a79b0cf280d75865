import {
  createCancellingControl,
  dumpLog,
  dumpTables,
  exportText,
  failStatementAt,
  previewFile,
  restoreFile,
} from '../../../test/helpers/backups';
import { createTestServices, type TestServices } from '../../../test/helpers/createTestServices';
import { listQueryPlanSteps } from '../../../test/helpers/queryPlans';
import {
  buildEntry,
  listStoredEntries,
  storeEntries,
  storeVitalSamples,
} from '../../../test/helpers/records';
import {
  SAMPLE_ENTRIES,
  SAMPLE_INSIGHT,
  SAMPLE_PHOTO,
  SAMPLE_VITALS,
  storeSampleLog,
} from '../../../test/helpers/storeSampleLog';
import { insights } from '../../db/schema/ai';
import { upsertRows } from '../../db/upsertRows';
import { TaskCancelledError } from './progress';

const EARLIER = '2026-01-01T00:00:00.000Z';
const LATER = '2026-04-08T12:00:00.000Z';
const findSampleEntry = (id) => SAMPLE_ENTRIES.find((entry) => entry.id === id);

let backup: string;
let services: TestServices;

const findStoredEntries = async (type) =>
  (await listStoredEntries(services)).filter((entry) => entry.type === type);

beforeAll(async () => {
  const source = await createTestServices({
    settings: { appearance: 'dark', cycleEnabled: true, reminderMinuteOfDay: 1200 },
  });
  await storeSampleLog(source);
  backup = await exportText(source, 'backup');
});

beforeEach(async () => {
  services = await createTestServices();
  await storeEntries(services, [buildEntry('gut', '2026-04-08 09:00')]);
  await services.fileStore.writeBase64('photos', 'earlier.jpg', 'AAAA');
});

test('the preview has the counts and the date range, and stores nothing', async () => {
  const earlierLog = await dumpLog(services);

  expect(await previewFile(services, backup)).toMatchObject({
    envelope: { recordCounts: { entries: 8, vitalSamples: 2, photos: 1, chatMessages: 1 } },
    range: { startDate: '2026-03-01', endDate: '2026-04-07' },
  });
  expect(await dumpLog(services)).toEqual(earlierLog);
});

describe('merge', () => {
  test('restoring twice adds nothing', async () => {
    expect(await restoreFile(services, backup)).toMatchObject({ addedEntryCount: 8 });
    const restoredLog = await dumpLog(services);

    expect(await restoreFile(services, backup)).toMatchObject({ addedEntryCount: 0 });
    expect(await dumpLog(services)).toEqual(restoredLog);
  });

  test.each([
    ['an older stored entry is replaced, with its details', EARLIER, 3],
    ['a newer stored entry is kept, with its details', LATER, 5],
  ])('%s', async (_title, updatedAt, expectedMood) => {
    await storeEntries(services, [{ ...findSampleEntry('mood'), mood: 5, updatedAt }]);

    await restoreFile(services, backup);

    expect(await findStoredEntries('mood')).toMatchObject([{ mood: expectedMood }]);
  });

  test.each([
    [EARLIER, 1],
    [LATER, -1],
  ])('an insight rated at %s ends with rating %i', async (updatedAt, rating) => {
    await services.database.runTransaction((transaction) =>
      upsertRows(transaction, insights, [{ ...SAMPLE_INSIGHT, rating: -1, updatedAt }]),
    );

    await restoreFile(services, backup);

    const rows = await services.database.runTransaction((tx) => tx.select().from(insights).all());
    expect(rows).toMatchObject([{ rating }]);
  });

  test.each(['hub:night', 'hub:new-id'])(
    'a night already synced as %s stays single and gets its rating back',
    async (id) => {
      const syncedFields = { id, quality: null, createdAt: LATER, updatedAt: LATER };
      await storeEntries(services, [{ ...findSampleEntry('hub:night'), ...syncedFields }]);

      await restoreFile(services, backup);

      expect(await findStoredEntries('sleep')).toMatchObject([{ id, quality: 4 }]);
    },
  );

  test('a rating removed after the backup stays removed', async () => {
    const night = { ...findSampleEntry('hub:night'), quality: null, updatedAt: LATER };
    await storeEntries(services, [night]);

    await restoreFile(services, backup);

    expect(await findStoredEntries('sleep')).toMatchObject([{ quality: null }]);
  });

  test.each([
    ['the same content is not added again', {}, 1],
    ['another value is kept beside it', { value: 60 }, 2],
    ['another origin is kept beside it', { dataOrigin: 'com.example.ring' }, 2],
  ])('a synced sample with a new id and %s', async (_title, fields, expectedAddedCount) => {
    const sample = { ...SAMPLE_VITALS[0], id: 'hub:new-id', externalId: 'new-id', ...fields };
    await storeVitalSamples(services, [sample]);

    expect((await restoreFile(services, backup)).addedSampleCount).toBe(expectedAddedCount);
  });

  test('the search for synced copies uses indexes', async () => {
    await storeVitalSamples(services, SAMPLE_VITALS);

    const steps = await listQueryPlanSteps(services, () => restoreFile(services, backup));

    expect(steps.filter((step) => / stored /.test(`${step} `))).toEqual([
      expect.stringMatching(/entries_by_date \(local_date=\? AND start_at=\?\)/),
      expect.stringMatching(/vital_samples_by_metric \(metric=\? AND local_date=\? AND at=\?/),
    ]);
  });
});

describe('settings', () => {
  test('preferences are applied', async () => {
    await restoreFile(services, backup);

    const preferences = { appearance: 'dark', cycleEnabled: true, reminderMinuteOfDay: 1200 };
    expect(services.settingsStore.getValue()).toMatchObject(preferences);
  });

  test('consent, provider, permissions and lock are ignored even if the file has them', async () => {
    const { aiConsent, aiProvider, grantedTypes, isAppLockEnabled } =
      services.settingsStore.getValue();
    const addedSettings =
      '"aiConsent":true,"aiProvider":{"baseUrl":"https://ai.example.com","model":"small"},' +
      '"grantedTypes":["sleep"],"isAppLockEnabled":true,';

    await restoreFile(services, backup.replace('"settings":{', `"settings":{${addedSettings}`));

    const expectedSettings = { aiConsent, aiProvider, grantedTypes, isAppLockEnabled };
    expect(services.settingsStore.getValue()).toMatchObject(expectedSettings);
  });

  test('the reminder stays off without the notification permission', async () => {
    services.reminderScheduler.isPermitted.setValue(false);

    await restoreFile(services, backup);

    expect(services.settingsStore.getValue().reminderMinuteOfDay).toBeNull();
  });
});

describe('a failure', () => {
  test('in any SQL statement leaves the earlier rows and photos', async () => {
    const earlierLog = await dumpLog(services);
    let failingIndex = 0;
    for (; ; failingIndex += 1) {
      failStatementAt(services, failingIndex);
      if (await restoreFile(services, backup).catch(() => null)) break;
      expect(await dumpLog(services)).toEqual(earlierLog);
    }
    expect(failingIndex).toBeGreaterThan(20);
  });

  test.each(['copyFile', 'readBytes', 'listFiles', 'writeBase64'])(
    'in %s leaves the earlier rows and photos',
    async (methodName) => {
      const earlierLog = await dumpLog(services);
      jest.spyOn(services.fileStore, methodName).mockRejectedValueOnce(new Error('EIO'));

      await expect(restoreFile(services, backup)).rejects.toThrow('EIO');

      expect(await dumpLog(services)).toEqual(earlierLog);
    },
  );

  test('to store settings keeps the committed rows and photos, and is reported', async () => {
    jest.spyOn(services.keyValueStorage, 'setItem').mockRejectedValue(new Error('EIO'));

    expect((await restoreFile(services, backup)).areSettingsApplied).toBe(false);

    expect(dumpTables(services).entries).toHaveLength(9);
    const photo = await services.fileStore.readBase64('photos', SAMPLE_PHOTO.fileName);
    expect(photo).toBe(SAMPLE_PHOTO.base64);
  });
});

test('cancelling after rows and photos were written takes them back', async () => {
  const earlierLog = await dumpLog(services);

  const result = restoreFile(services, backup, createCancellingControl());

  await expect(result).rejects.toThrow(TaskCancelledError);
  expect(await dumpLog(services)).toEqual(earlierLog);
});
