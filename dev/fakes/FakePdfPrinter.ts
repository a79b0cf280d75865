import { createStore } from '../../src/domain/createStore';
import type { PdfDocument, PdfPrinter } from '../../src/services/pdfPrinter';

/** Keeps the last document instead of rendering it. */
export class FakePdfPrinter implements PdfPrinter {
  readonly shouldFail = createStore(false);
  lastDocument: PdfDocument | null = null;

  printToFile = async (document: PdfDocument): Promise<string> => {
    if (this.shouldFail.getValue()) throw new Error('PDF rendering failed');
    this.lastDocument = document;
    return `file:///cache/Print/${document.fileName}`;
  };
}
