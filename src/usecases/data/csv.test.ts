import Papa from 'papaparse';
import {
  createCancellingControl,
  dumpTables,
  exportText,
  failStatementAt,
  previewFile,
  restoreFile,
  UNCANCELLED,
} from '../../../test/helpers/backups';
import { createTestServices, type TestServices } from '../../../test/helpers/createTestServices';
import { readFixture } from '../../../test/helpers/readFixture';
import { buildEntry, listStoredEntries, storeEntries } from '../../../test/helpers/records';
import { storeSampleLog } from '../../../test/helpers/storeSampleLog';
import { entrySchema } from '../../domain/entries/entry';
import { BUILT_IN_MOOD_SCORES } from '../../domain/import/moodLabels';
import { importCsv } from './importCsv';
import { previewImport } from './previewImport';
import { TaskCancelledError } from './progress';

let services: TestServices;

beforeEach(async () => {
  services = await createTestServices();
});

describe('import', () => {
  async function importFixture(format, customScore = 2, control = UNCANCELLED) {
    const preview = await previewFile(services, readFixture(`import/${format}.csv`));
    const moodScores = new Map(BUILT_IN_MOOD_SCORES);
    moodScores.set('wobbly', customScore).set('on top of things', customScore);
    return importCsv(services, { csvImport: preview.newRecords, moodScores }, control);
  }

  test.each(['daylio', 'drip'])('%s entries are valid and user-entered', async (format) => {
    const { addedEntryCount } = await importFixture(format);

    const entries = await listStoredEntries(services);
    expect(entries.map((entry) => entrySchema.parse(entry).source)).toEqual(
      Array(addedEntryCount).fill('file'),
    );
    expect(addedEntryCount).toBeGreaterThan(0);
  });

  test.each(['daylio', 'drip'])(
    'a second %s import changes nothing after an edit, a new zone and other scores',
    async (format) => {
      await importFixture(format);
      const [entry] = await listStoredEntries(services);
      await storeEntries(services, [{ ...entry, note: 'edited' }]);
      const earlierTables = dumpTables(services);
      services.clock.setTimeZone('Pacific/Auckland');

      await importFixture(format, 5);

      expect(dumpTables(services)).toEqual(earlierTables);
    },
  );

  test('an edit in a backup wins over a later import of the same row', async () => {
    await importFixture('daylio');
    const [entry] = await listStoredEntries(services);
    const updatedAt = services.clock.getNow().instant;
    await storeEntries(services, [{ ...entry, note: 'edited', updatedAt }]);
    const backup = await exportText(services, 'backup');
    services = await createTestServices({ now: '2026-06-01 10:00' });
    await importFixture('daylio');

    await restoreFile(services, backup);

    expect((await listStoredEntries(services))[0].note).toBe('edited');
  });

  test.each([
    ['drip', true],
    ['daylio', false],
  ])('a %s import leaves cycle tracking at %s', async (format, expected) => {
    await importFixture(format);

    expect(services.settingsStore.getValue().cycleEnabled).toBe(expected);
  });

  test.each(['daylio', 'drip'])('a failure in any statement of %s adds nothing', async (format) => {
    await storeSampleLog(services);
    const earlierTables = dumpTables(services);
    let failingIndex = 0;
    for (; ; failingIndex += 1) {
      failStatementAt(services, failingIndex);
      if (await importFixture(format).catch(() => null)) break;
      expect(dumpTables(services)).toEqual(earlierTables);
    }
    expect(failingIndex).toBeGreaterThan(8);
  });

  test('a cancelled import adds nothing', async () => {
    const result = importFixture('drip', 2, createCancellingControl());

    await expect(result).rejects.toThrow(TaskCancelledError);
    expect(Object.values(dumpTables(services)).flat()).toEqual([]);
  });

  test('reading a long file reports progress between rows', async () => {
    const text = `full_date,time,mood\n${'2026-01-05,10:00,good\n'.repeat(1000)}`;
    const onProgress = jest.fn();

    const file = services.filePicker.offerFile('daylio.csv', text);
    await previewImport(services, file, { ...UNCANCELLED, onProgress });

    expect(onProgress.mock.calls).toEqual([[0], [0.5]]);
  });

  test('a CSV file over 50 MB is refused before it is copied', async () => {
    const copyFile = jest.spyOn(services.fileStore, 'copyFile');
    const file = { uri: 'content://large', displayName: 'daylio.CSV', byteCount: 50_000_001 };

    await expect(previewImport(services, file, UNCANCELLED)).rejects.toThrow('over 50 MB');
    expect(copyFile).not.toHaveBeenCalled();
  });

  test('a file over 50 MB with another name is refused by its content', async () => {
    await expect(previewFile(services, new Uint8Array(50_000_001))).rejects.toThrow('over 50 MB');
  });
});

describe('export', () => {
  const exportRows = async (kind) =>
    Papa.parse(await exportText(services, kind), { header: true, skipEmptyLines: true }).data;

  test('entries and typed vitals are rows in time order, at their recorded clock time', async () => {
    await storeSampleLog(services);
    services.clock.setTimeZone('America/Los_Angeles');

    expect(await exportRows('entries')).toMatchObject([
      { Date: '2026-04-06', Start: '2026-04-05 23:10', End: '2026-04-06 07:10', Amount: '480' },
      { Type: 'weight', Amount: '64.2', Unit: 'kg' },
      { Type: 'substance', Name: 'Coffee' },
      { Type: 'mood', Tags: 'work | café', Note: 'Two lines,\n"quoted"', 'Stress (1 to 5)': '' },
      { Type: 'vital', Kind: 'hydration', Amount: '250' },
      { Type: 'meal', Items: 'Rye bread (2 slices, 160 kcal)' },
      { Type: 'gut', 'Bristol type (1 to 7)': '4' },
      { Type: 'activity', Kind: 'walk' },
    ]);
  });

  test.each(['entries', 'dailyValues'])('%s has cycle data only with tracking on', async (kind) => {
    await storeSampleLog(services);
    expect(await exportText(services, kind)).not.toMatch(/cramps/i);

    await services.settingsStore.update({ cycleEnabled: true });

    expect(await exportText(services, kind)).toMatch(/cramps/i);
  });

  test.each(['=1+1', '+1', '-1', '@SUM(A1)', '\t=1', ' =1', '=1\n+2'])(
    'the note %j stays text',
    async (note) => {
      await storeEntries(services, [buildEntry('mood', '2026-04-06 09:00', { note })]);

      expect(await exportRows('entries')).toMatchObject([{ Note: `'${note}` }]);
    },
  );

  test('a file starts with a byte order mark and ends lines with CRLF', async () => {
    expect(await exportText(services, 'entries')).toMatch(/^\ufeffDate,.*Source\r\n$/);
  });

  test('daily values have a row for every date and a column for a metric of any page', async () => {
    await storeEntries(services, [
      buildEntry('mood', '2025-12-01 09:00', { mood: 2 }),
      buildEntry('mood', '2026-04-06 09:00', { mood: 4, factors: ['work'] }),
      buildEntry('mood', '2026-04-06 19:00', { mood: 5 }),
    ]);

    const rows = (await exportRows('dailyValues')).map(Object.values);

    expect(rows).toHaveLength(127);
    expect([rows[0], rows[1], rows[126]]).toEqual([
      ['2025-12-01', '2', '0'],
      ['2025-12-02', '', ''],
      ['2026-04-06', '4.5', '1'],
    ]);
  });
});
