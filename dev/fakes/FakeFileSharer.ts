import { createStore } from '../../src/domain/createStore';
import type { FileSharer, SharedFile } from '../../src/services/fileSharer';

/** Publishes the last shared file, which the preview offers as a download. */
export class FakeFileSharer implements FileSharer {
  readonly sharedFile = createStore<SharedFile | null>(null);

  shareFile = async (file: SharedFile): Promise<void> => {
    this.sharedFile.setValue(file);
  };
}
