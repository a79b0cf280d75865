import { createStore } from '../../src/domain/createStore';
import type { FileDirectory, FileStore, StoredFile } from '../../src/services/fileStore';

const FREE_BYTE_COUNT = 8_000_000_000;
const URI_PREFIX = 'memory:';

function encodeBase64(bytes: Uint8Array): string {
  return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
}

function countBytes(chunks: readonly Uint8Array[]): number {
  return chunks.reduce((byteCount, chunk) => byteCount + chunk.length, 0);
}

/** Keeps files in memory, so the preview loses them on a reload. */
export class FakeFileStore implements FileStore {
  readonly isStorageFull = createStore(false);
  /** Files outside the app, by URI. `copyFile` fetches any other URI, such as `blob:`. */
  readonly externalFiles = new Map<string, Uint8Array>();
  private readonly chunksByPath = new Map<string, Uint8Array[]>();

  getUri = (directory: FileDirectory, fileName: string): string => {
    const uri = `${URI_PREFIX}${directory}/${fileName}`;
    return directory === 'photos' ? this.createDataUri(uri, 'image/jpeg') : uri;
  };

  listFiles = async (directory: FileDirectory): Promise<StoredFile[]> =>
    [...this.chunksByPath]
      .filter(([path]) => path.startsWith(`${directory}/`))
      .map(([path, chunks]) => ({
        fileName: path.slice(directory.length + 1),
        byteCount: countBytes(chunks),
      }));

  readBase64 = async (directory: FileDirectory, fileName: string): Promise<string | null> => {
    const bytes = this.findBytes(`${directory}/${fileName}`);
    return bytes && encodeBase64(bytes);
  };

  readBytes: FileStore['readBytes'] = async (directory, fileName, byteOffset, byteCount) => {
    const bytes = this.findBytes(`${directory}/${fileName}`);
    if (!bytes) throw new Error(`${directory}/${fileName} does not exist`);
    return bytes.subarray(byteOffset, byteOffset + byteCount);
  };

  writeBase64: FileStore['writeBase64'] = async (directory, fileName, base64) => {
    const bytes = Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
    this.storeChunks(`${directory}/${fileName}`, [bytes]);
  };

  appendText: FileStore['appendText'] = async (directory, fileName, text) => {
    const path = `${directory}/${fileName}`;
    const earlierChunks = this.chunksByPath.get(path) ?? [];
    this.storeChunks(path, [...earlierChunks, new TextEncoder().encode(text)]);
  };

  copyFile: FileStore['copyFile'] = async (sourceUri, directory, fileName) => {
    const bytes =
      this.externalFiles.get(sourceUri) ??
      new Uint8Array(await (await fetch(sourceUri)).arrayBuffer());
    this.storeChunks(`${directory}/${fileName}`, [bytes]);
    return { fileName, byteCount: bytes.length };
  };

  deleteFile = async (directory: FileDirectory, fileName: string): Promise<void> => {
    this.chunksByPath.delete(`${directory}/${fileName}`);
  };

  deleteTemporaryFiles = async (): Promise<void> => {
    for (const path of this.listPaths()) {
      if (!path.startsWith('photos/')) this.chunksByPath.delete(path);
    }
  };

  getFreeByteCount = async (): Promise<number> =>
    this.isStorageFull.getValue() ? 0 : FREE_BYTE_COUNT;

  /** Returns `directory/fileName` of every file. */
  listPaths(): string[] {
    return [...this.chunksByPath.keys()];
  }

  /** Returns the content behind the URI of an export, or null if the file does not exist. */
  findBytesByUri(uri: string): Uint8Array | null {
    return this.findBytes(uri.slice(URI_PREFIX.length));
  }

  createDataUri(uri: string, mimeType: string): string {
    return `data:${mimeType};base64,${encodeBase64(this.findBytesByUri(uri) ?? new Uint8Array())}`;
  }

  private findBytes(path: string): Uint8Array | null {
    const chunks = this.chunksByPath.get(path);
    if (!chunks || chunks.length === 1) return chunks?.[0] ?? null;
    const bytes = new Uint8Array(countBytes(chunks));
    let byteOffset = 0;
    for (const chunk of chunks) {
      bytes.set(chunk, byteOffset);
      byteOffset += chunk.length;
    }
    this.chunksByPath.set(path, [bytes]);
    return bytes;
  }

  private storeChunks(path: string, chunks: Uint8Array[]): void {
    if (this.isStorageFull.getValue()) throw new Error('ENOSPC (No space left on device)');
    this.chunksByPath.set(path, chunks);
  }
}
