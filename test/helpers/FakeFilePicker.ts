import type { FakeFileStore } from '../../dev/fakes/FakeFileStore';
import type { FilePicker, PickedFile } from '../../src/services/filePicker';

/** Picks the file last given to `offerFile`; without one, the user cancels. */
export class FakeFilePicker implements FilePicker {
  private offeredFile: PickedFile | null = null;

  constructor(private readonly fileStore: FakeFileStore) {}

  offerFile(displayName: string, content: string | Uint8Array): PickedFile {
    const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
    const uri = `content://documents/${displayName}`;
    this.fileStore.externalFiles.set(uri, bytes);
    this.offeredFile = { uri, displayName, byteCount: bytes.length };
    return this.offeredFile;
  }

  pickFile = async (): Promise<PickedFile | null> => this.offeredFile;
}
