import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';
import { nativeFiles } from '../../test/helpers/expoFileSystemMock';
import { deviceFilePicker } from './filePicker';
import { deviceFileSharer } from './fileSharer';
import { deviceFileStore as fileStore } from './fileStore';

jest.mock('expo-file-system', () => require('../../test/helpers/expoFileSystemMock'));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

beforeEach(() => nativeFiles.clear());

describe('deviceFileStore', () => {
  test('keeps a photo among the documents, where Android does not evict it', async () => {
    await fileStore.writeBase64('photos', 'a.jpg', '/9j/');

    expect(fileStore.getUri('photos', 'a.jpg')).toBe('file:///files/photos/a.jpg');
    expect(await fileStore.readBase64('photos', 'a.jpg')).toBe('/9j/');
    expect(await fileStore.listFiles('photos')).toEqual([{ fileName: 'a.jpg', byteCount: 3 }]);
  });

  test('appends text and reads a byte range', async () => {
    await fileStore.appendText('exports', 'a.json', 'one ');
    await fileStore.appendText('exports', 'a.json', 'two');

    const bytes = await fileStore.readBytes('exports', 'a.json', 2, 100);

    expect(Buffer.from(bytes).toString()).toBe('e two');
  });

  test('copies a picked document over an earlier copy', async () => {
    await fileStore.appendText('imports', 'picked', 'earlier');
    nativeFiles.set('content://documents/1', Buffer.from('new'));

    const file = await fileStore.copyFile('content://documents/1', 'imports', 'picked');

    expect(file).toEqual({ fileName: 'picked', byteCount: 3 });
  });

  test('treats missing files and directories as empty', async () => {
    await fileStore.deleteFile('photos', 'a.jpg');
    await fileStore.deleteTemporaryFiles();

    expect(await fileStore.readBase64('photos', 'a.jpg')).toBeNull();
    expect(await fileStore.listFiles('photos')).toEqual([]);
  });

  test("deletes exports and the libraries' cached files, and keeps photos", async () => {
    await fileStore.writeBase64('photos', 'a.jpg', '/9j/');
    for (const name of ['exports', 'imports', 'Camera', 'ImageManipulator', 'Print']) {
      nativeFiles.set(`file:///cache/${name}`, null);
      nativeFiles.set(`file:///cache/${name}/file`, Buffer.from('private'));
    }

    await fileStore.deleteTemporaryFiles();

    expect([...nativeFiles.keys()]).toEqual(['file:///files/photos', 'file:///files/photos/a.jpg']);
  });

  test.each(['../SQLite/tessera.db', '..', 'a/b.jpg', ''])('rejects the name %j', async (name) => {
    await expect(fileStore.writeBase64('photos', name, '/9j/')).rejects.toThrow(RangeError);
  });
});

describe('deviceFilePicker', () => {
  test('returns the document without a copy, also if it has no size', async () => {
    const assets = [{ uri: 'content://documents/1', name: 'a.csv', size: null }];
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets });

    const file = await deviceFilePicker.pickFile();

    expect(file).toEqual({ uri: 'content://documents/1', displayName: 'a.csv', byteCount: null });
    expect(jest.mocked(getDocumentAsync).mock.lastCall[0].copyToCacheDirectory).toBe(false);
  });

  test('returns null if the user cancels', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

    expect(await deviceFilePicker.pickFile()).toBeNull();
  });
});

test('deviceFileSharer passes the file URI and its type to the share sheet', async () => {
  const options = { mimeType: 'text/csv', dialogTitle: 'Save' };

  await deviceFileSharer.shareFile({ uri: 'file:///cache/exports/a.csv', ...options });

  expect(shareAsync).toHaveBeenCalledWith('file:///cache/exports/a.csv', options);
});
