import { createSerialQueue } from '../domain/createSerialQueue';
import { createStore, type ReadonlyStore } from '../domain/createStore';
import { DEFAULT_SETTINGS, settingsSchema, type Settings } from '../domain/settings';

/** The part of AsyncStorage that the settings use. */
export interface KeyValueStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}

/** Holds the defaults until `load` resolves. A change is visible only after it is stored. */
export interface SettingsStore extends ReadonlyStore<Settings> {
  load: () => Promise<void>;
  update: (changes: Partial<Settings>) => Promise<void>;
  reset: () => Promise<void>;
}

const STORAGE_KEY = 'tessera.settings';

export function createSettingsStore(storage: KeyValueStorage): SettingsStore {
  const { getValue, setValue, subscribe } = createStore(DEFAULT_SETTINGS);
  const enqueueTask = createSerialQueue();
  return {
    getValue,
    subscribe,
    load: () =>
      enqueueTask(async () => {
        setValue(settingsSchema.parse(JSON.parse((await storage.getItem(STORAGE_KEY)) ?? '{}')));
      }),
    update: (changes) =>
      enqueueTask(async () => {
        const settings = { ...getValue(), ...changes };
        await storage.setItem(STORAGE_KEY, JSON.stringify(settings));
        setValue(settings);
      }),
    reset: () =>
      enqueueTask(async () => {
        await storage.removeItem(STORAGE_KEY);
        setValue(DEFAULT_SETTINGS);
      }),
  };
}
