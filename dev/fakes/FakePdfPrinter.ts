import { createStore } from '../../src/domain/createStore';
import type { FileStore } from '../../src/services/fileStore';
import type { PdfDocument, PdfPrinter } from '../../src/services/pdfPrinter';

/** Stores the document's HTML instead of rendering it, so the preview can offer it as a file. */
export class FakePdfPrinter implements PdfPrinter {
  readonly shouldFail = createStore(false);
  lastDocument: PdfDocument | null = null;

  constructor(private readonly fileStore: FileStore) {}

  printToFile = async (document: PdfDocument): Promise<string> => {
    if (this.shouldFail.getValue()) throw new Error('PDF rendering failed');
    const fileName = `${document.fileName}.html`;
    await this.fileStore.deleteFile('exports', fileName);
    await this.fileStore.appendText('exports', fileName, document.html);
    this.lastDocument = document;
    return this.fileStore.getUri('exports', fileName);
  };
}
