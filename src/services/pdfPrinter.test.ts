import { printToFileAsync } from 'expo-print';
import { devicePdfPrinter } from './pdfPrinter';

const mockMoveFile = jest.fn();

jest.mock('expo-print', () => ({
  printToFileAsync: jest.fn(async () => ({ uri: 'file:///cache/Print/0f3a.pdf' })),
}));
jest.mock('expo-file-system', () => ({
  File: jest.fn((...segments: string[]) => {
    const uri = segments.join('/');
    return { uri, parentDirectory: uri.slice(0, uri.lastIndexOf('/')), move: mockMoveFile };
  }),
}));

const DOCUMENT = {
  fileName: 'report.pdf',
  html: '<p>Hi</p>',
  pageSize: { width: 595, height: 842 },
};

test('prints at the page size, whatever the system font scale', async () => {
  await devicePdfPrinter.printToFile(DOCUMENT);

  expect(printToFileAsync).toHaveBeenCalledWith({
    html: '<p>Hi</p>',
    width: 595,
    height: 842,
    textZoom: 100,
  });
});

test('renames the file inside the directory that a launch empties, over an earlier report', async () => {
  const uri = await devicePdfPrinter.printToFile(DOCUMENT);

  expect(uri).toBe('file:///cache/Print/report.pdf');
  expect(mockMoveFile).toHaveBeenCalledWith(expect.objectContaining({ uri }), { overwrite: true });
});
