import type { KeyValueStorage } from '../../src/services/settingsStore';

export class FakeKeyValueStorage implements KeyValueStorage {
  readonly values = new Map<string, string>();

  getItem = async (key: string): Promise<string | null> => this.values.get(key) ?? null;

  setItem = async (key: string, value: string): Promise<void> => {
    this.values.set(key, value);
  };

  removeItem = async (key: string): Promise<void> => {
    this.values.delete(key);
  };
}
