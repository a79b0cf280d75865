import { getDocumentAsync } from 'expo-document-picker';

export interface PickedFile {
  /** Readable only through `fileStore.copyFile`. */
  uri: string;
  displayName: string;
  /** Null if the document provider does not report a size. */
  byteCount: number | null;
}

export interface FilePicker {
  /** Resolves with null if the user cancels. */
  pickFile: () => Promise<PickedFile | null>;
}

export const deviceFilePicker: FilePicker = {
  pickFile: async () => {
    // Providers label CSV and JSON inconsistently, so no MIME type is filtered. The library's own
    // copy runs on the UI thread and before any size check, so it is turned off.
    const { assets } = await getDocumentAsync({
      type: '*/*',
      copyToCacheDirectory: false,
      base64: false,
    });
    const asset = assets?.[0];
    return asset
      ? { uri: asset.uri, displayName: asset.name, byteCount: asset.size ?? null }
      : null;
  },
};
