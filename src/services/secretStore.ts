import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';
import { z } from 'zod';

const savedAiKeySchema = z.object({ host: z.string(), apiKey: z.string() });

/** An API key with the one host that it may be sent to. */
export type SavedAiKey = z.infer<typeof savedAiKeySchema>;

/** Holds the user's API key, encrypted by the Android Keystore. */
export interface SecretStore {
  readAiKey: () => Promise<SavedAiKey | null>;
  writeAiKey: (savedKey: SavedAiKey) => Promise<void>;
  deleteAiKey: () => Promise<void>;
}

const STORAGE_KEY = 'tessera.aiKey';

export const deviceSecretStore: SecretStore = {
  readAiKey: async () => {
    const json = await getItemAsync(STORAGE_KEY);
    return json === null ? null : savedAiKeySchema.parse(JSON.parse(json));
  },
  writeAiKey: (savedKey) => setItemAsync(STORAGE_KEY, JSON.stringify(savedKey)),
  deleteAiKey: () => deleteItemAsync(STORAGE_KEY),
};
