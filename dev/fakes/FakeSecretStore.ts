import type { SavedAiKey, SecretStore } from '../../src/services/secretStore';

/** Keeps the key in memory, so that a key typed into the preview is never written to disk. */
export class FakeSecretStore implements SecretStore {
  savedKey: SavedAiKey | null = null;

  readAiKey = async (): Promise<SavedAiKey | null> => this.savedKey;

  writeAiKey = async (savedKey: SavedAiKey): Promise<void> => {
    this.savedKey = savedKey;
  };

  deleteAiKey = async (): Promise<void> => {
    this.savedKey = null;
  };
}
