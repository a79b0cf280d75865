import { dumpLog, exportText, restoreFile, UNCANCELLED } from '../../../test/helpers/backups';
import { createTestServices, type TestServices } from '../../../test/helpers/createTestServices';
import { buildEntry, storeEntries } from '../../../test/helpers/records';
import { storeSampleLog } from '../../../test/helpers/storeSampleLog';
import { previewImport } from './previewImport';

let backup: string;
let services: TestServices;

beforeAll(async () => {
  const source = await createTestServices();
  await storeSampleLog(source);
  backup = await exportText(source, 'backup');
});

beforeEach(async () => {
  services = await createTestServices();
  await storeEntries(services, [buildEntry('gut', '2026-04-08 09:00')]);
});

describe('an unusable file', () => {
  const replaceNote = (note) => (text) => text.replace('Two lines', note);

  test.each([
    ['truncated', (text) => text.slice(0, -200), /incomplete: its end is missing/],
    ['cut at a line end', (text) => text.split('\n', 6).join('\n'), /incomplete/],
    ['cut in its first line', (text) => text.slice(0, 80), /incomplete/],
    ['indented', (text) => JSON.stringify(JSON.parse(text), null, 2), /reformatted/],
    ['minified', (text) => JSON.stringify(JSON.parse(text)), /reformatted/],
    ['foreign', () => '{"moods":[]}', /isn't a Tessera backup/],
    ['newer', (text) => text.replace('"version":1', '"version":2'), /newer version/],
    ['short of a line', (text) => text.replace(/\n\{"id":"gut".*/, ''), /have 8 .* but has 7/],
    ['invalid', (text) => text.replace('"mood":3', '"mood":9'), /line 11: “mood” has an invalid/],
    ['not JSON in a line', replaceNote('"'), /line 11: it isn't a whole record/],
    ['over the record limit', replaceNote('a'.repeat(20_000_000)), /line 11 .* over 20 MB/],
    ['a path as a photo name', (text) => text.replace('lunch.jpg', '../a.jpg'), /“fileName”/],
    ['empty', () => '', /is empty/],
  ])('that is %s is refused with its cause', async (_title, damageText, expectedMessage) => {
    const earlierLog = await dumpLog(services);

    await expect(restoreFile(services, damageText(backup))).rejects.toThrow(expectedMessage);

    expect(await dumpLog(services)).toEqual(earlierLog);
    expect(await services.fileStore.listFiles('imports')).toEqual([]);
  });

  test('that exceeds the free storage is refused before it is copied', async () => {
    const copyFile = jest.spyOn(services.fileStore, 'copyFile');
    const file = { uri: 'content://large', displayName: 'backup.json', byteCount: 8_005_000_000 };

    await expect(previewImport(services, file, UNCANCELLED)).rejects.toThrow(/at least 5 MB/);
    expect(copyFile).not.toHaveBeenCalled();
  });
});

test.each([
  ['a byte order mark and CRLF', (text) => `\ufeff${text.replace(/\n/g, '\r\n')}`],
  ['no final line break', (text) => text.trimEnd()],
  ['a record longer than a page', (text) => text.replace('Two lines', 'é'.repeat(600_000))],
])('a backup with %s is restored', async (_title, changeText) => {
  expect((await restoreFile(services, changeText(backup))).addedEntryCount).toBe(8);
});
