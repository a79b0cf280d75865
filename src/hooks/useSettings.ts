import { useSyncExternalStore } from 'react';
import { useServices } from '../context/ServicesContext';
import { useShowToast } from '../context/ToastContext';
import type { Settings } from '../domain/settings';

/** Returns one setting, and renders again only when that one changes. */
export function useSetting<Key extends keyof Settings>(key: Key): Settings[Key] {
  const { settingsStore } = useServices();
  return useSyncExternalStore(settingsStore.subscribe, () => settingsStore.getValue()[key]);
}

/** Returns a function that stores changes. It shows a failure as a toast and never rejects. */
export function useUpdateSettings(): (changes: Partial<Settings>) => Promise<void> {
  const { settingsStore } = useServices();
  const showToast = useShowToast();
  return (changes) =>
    settingsStore.update(changes).catch(() => {
      showToast({ tone: 'error', message: "Couldn't save that setting. Try again." });
    });
}
