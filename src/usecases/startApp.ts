import { failInterruptedChatMessages } from '../db/queries/chatMessages';
import { deleteAllData } from './data/deleteAllData';
import type { Services } from './services';

/** Prepares storage before the first screen. It is safe to call again after a failure. */
export async function startApp(services: Services): Promise<void> {
  await services.settingsStore.load();
  await services.database.open();
  if (services.settingsStore.getValue().isDeletionPending) await deleteAllData(services);
  // With full storage this write fails, but the log must stay readable.
  await services.database.runTransaction(failInterruptedChatMessages).catch(() => undefined);
  // Shared files outlive the share sheet, so a launch removes them. The next one retries a failure.
  await services.fileStore.deleteTemporaryFiles().catch(() => undefined);
}
