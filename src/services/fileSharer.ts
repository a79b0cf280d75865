import { shareAsync } from 'expo-sharing';

export interface SharedFile {
  /** From `fileStore.getUri('exports', fileName)`. */
  uri: string;
  mimeType: string;
  dialogTitle: string;
}

export interface FileSharer {
  /**
   * Resolves when the share sheet closes; Android does not say whether a receiver was chosen.
   * The receiver may read the file later, so the caller must not delete it.
   */
  shareFile: (file: SharedFile) => Promise<void>;
}

export const deviceFileSharer: FileSharer = {
  shareFile: ({ uri, mimeType, dialogTitle }) => shareAsync(uri, { mimeType, dialogTitle }),
};
