import { Directory, File, FileMode, Paths } from 'expo-file-system';

/** `photos` is permanent. `exports` and `imports` are temporary, and a launch empties them. */
export type FileDirectory = 'photos' | 'exports' | 'imports';

export interface StoredFile {
  fileName: string;
  byteCount: number;
}

/** The app's private files. A fileName is one path segment; any other value is rejected. */
export interface FileStore {
  /** Returns a URI that `Image` can display and the share sheet can read. */
  getUri: (directory: FileDirectory, fileName: string) => string;
  listFiles: (directory: FileDirectory) => Promise<StoredFile[]>;
  /** Resolves with null if the file does not exist. */
  readBase64: (directory: FileDirectory, fileName: string) => Promise<string | null>;
  /** Returns fewer than byteCount bytes only at the end of the file. */
  readBytes: (
    directory: FileDirectory,
    fileName: string,
    byteOffset: number,
    byteCount: number,
  ) => Promise<Uint8Array>;
  writeBase64: (directory: FileDirectory, fileName: string, base64: string) => Promise<void>;
  /** Appends UTF-8 text, creating the file if it does not exist. */
  appendText: (directory: FileDirectory, fileName: string, text: string) => Promise<void>;
  /** Copies a picked or printed file, replacing any file of that name. */
  copyFile: (sourceUri: string, directory: FileDirectory, fileName: string) => Promise<StoredFile>;
  /** Succeeds if the file does not exist. */
  deleteFile: (directory: FileDirectory, fileName: string) => Promise<void>;
  /** Deletes exports, imports, and the captures and PDFs that libraries leave in the cache. */
  deleteTemporaryFiles: () => Promise<void>;
  getFreeByteCount: () => Promise<number>;
}

const FILE_NAME_PATTERN = /^[\w-][\w.-]*$/;

/** The cache directories of expo-camera, expo-image-manipulator and expo-print follow ours. */
const TEMPORARY_DIRECTORY_NAMES = ['exports', 'imports', 'Camera', 'ImageManipulator', 'Print'];

function getDirectory(directory: FileDirectory): Directory {
  return new Directory(directory === 'photos' ? Paths.document : Paths.cache, directory);
}

function getFile(directory: FileDirectory, fileName: string): File {
  if (!FILE_NAME_PATTERN.test(fileName)) {
    throw new RangeError(`fileName must match ${FILE_NAME_PATTERN}`);
  }
  return new File(getDirectory(directory), fileName);
}

function getWritableFile(directory: FileDirectory, fileName: string): File {
  getDirectory(directory).create({ idempotent: true, intermediates: true });
  return getFile(directory, fileName);
}

function describeFile(file: File | Directory): StoredFile {
  return { fileName: file.name, byteCount: file.size ?? 0 };
}

export const deviceFileStore: FileStore = {
  getUri: (directory, fileName) => getFile(directory, fileName).uri,
  listFiles: async (directory) => {
    const nativeDirectory = getDirectory(directory);
    return nativeDirectory.exists ? nativeDirectory.list().map(describeFile) : [];
  },
  readBase64: async (directory, fileName) => {
    const file = getFile(directory, fileName);
    return file.exists ? file.base64() : null;
  },
  readBytes: async (directory, fileName, byteOffset, byteCount) => {
    const handle = getFile(directory, fileName).open(FileMode.ReadOnly);
    try {
      handle.offset = byteOffset;
      return handle.readBytes(byteCount);
    } finally {
      handle.close();
    }
  },
  writeBase64: async (directory, fileName, base64) => {
    getWritableFile(directory, fileName).write(base64, { encoding: 'base64' });
  },
  appendText: async (directory, fileName, text) => {
    getWritableFile(directory, fileName).write(text, { append: true });
  },
  copyFile: async (sourceUri, directory, fileName) => {
    const destination = getWritableFile(directory, fileName);
    await new File(sourceUri).copy(destination, { overwrite: true });
    return describeFile(destination);
  },
  deleteFile: async (directory, fileName) => {
    const file = getFile(directory, fileName);
    if (file.exists) file.delete();
  },
  deleteTemporaryFiles: async () => {
    for (const directoryName of TEMPORARY_DIRECTORY_NAMES) {
      const directory = new Directory(Paths.cache, directoryName);
      if (directory.exists) directory.delete();
    }
  },
  getFreeByteCount: async () => Paths.availableDiskSpace,
};
