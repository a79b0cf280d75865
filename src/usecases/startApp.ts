import type { Services } from './services';

/** Prepares storage before the first screen. It is safe to call again after a failure. */
export async function startApp(services: Services): Promise<void> {
  await services.settingsStore.load();
  await services.database.open();
  // Shared files outlive the share sheet, so a launch removes them. The next one retries a failure.
  await services.fileStore.deleteTemporaryFiles().catch(() => undefined);
}
