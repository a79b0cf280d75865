import { deviceSecretStore } from './secretStore';

jest.mock('expo-secure-store', () => {
  const values = new Map();
  return {
    getItemAsync: async (key) => values.get(key) ?? null,
    setItemAsync: async (key, value) => {
      if (!/^[\w.-]+$/.test(key) || typeof value !== 'string')
        throw new Error('invalid key or value');
      values.set(key, value);
    },
    deleteItemAsync: async (key) => void values.delete(key),
  };
});

const SAVED_KEY = { host: 'ai.test:8443', apiKey: 'test-key' };

test('reads a key back with its host', async () => {
  await deviceSecretStore.writeAiKey(SAVED_KEY);
  expect(await deviceSecretStore.readAiKey()).toEqual(SAVED_KEY);
});

test('reads null after the key is deleted', async () => {
  await deviceSecretStore.writeAiKey(SAVED_KEY);
  await deviceSecretStore.deleteAiKey();
  expect(await deviceSecretStore.readAiKey()).toBeNull();
});
