import type { Services } from './services';

/** Prepares storage before the first screen. It is safe to call again after a failure. */
export async function startApp(services: Services): Promise<void> {
  await services.settingsStore.load();
  await services.database.open();
}
