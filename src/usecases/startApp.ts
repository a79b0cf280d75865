import { failInterruptedChatMessages } from '../db/queries/chatMessages';
import { deleteAllData } from './data/deleteAllData';
import { deleteOrphanedPhotos } from './deleteOrphanedPhotos';
import type { Services } from './services';

/** Prepares storage before the first screen. It is safe to call again after a failure. */
export async function startApp(services: Services): Promise<void> {
  const { database, fileStore, settingsStore } = services;
  await settingsStore.load();
  await database.open();
  if (settingsStore.getValue().isDeletionPending) await deleteAllData(services);

  // A failed cleanup, for example on full storage, must not keep the user from their log. The
  // next launch repeats it.
  await Promise.allSettled([
    database.runTransaction(failInterruptedChatMessages),
    fileStore.deleteTemporaryFiles(),
    deleteOrphanedPhotos(services),
  ]);
}
