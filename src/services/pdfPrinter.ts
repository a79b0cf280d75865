import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';

export interface PdfDocument {
  fileName: string;
  html: string;
  /** In points, 72 to the inch. */
  pageSize: { width: number; height: number };
}

export interface PdfPrinter {
  /** Renders the document on the phone into the cache's `Print` directory and returns its URI. */
  printToFile: (document: PdfDocument) => Promise<string>;
}

export const devicePdfPrinter: PdfPrinter = {
  printToFile: async ({ fileName, html, pageSize }) => {
    // Without `textZoom`, the WebView applies the system font scale to the page.
    const { uri } = await printToFileAsync({ html, ...pageSize, textZoom: 100 });
    const printedFile = new File(uri);
    const namedFile = new File(printedFile.parentDirectory, fileName);
    await printedFile.move(namedFile, { overwrite: true });
    return namedFile.uri;
  },
};
