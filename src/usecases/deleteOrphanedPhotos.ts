import { listPhotoFileNames } from '../db/queries/meals';
import type { Services } from './services';

/** Deletes photos that no meal names, which an interrupted save or delete leaves behind. */
export async function deleteOrphanedPhotos(
  services: Pick<Services, 'database' | 'fileStore'>,
): Promise<void> {
  const { database, fileStore } = services;
  const files = await fileStore.listFiles('photos');
  if (files.length === 0) return;
  const usedFileNames = new Set(await database.runTransaction(listPhotoFileNames));
  for (const { fileName } of files) {
    if (!usedFileNames.has(fileName)) await fileStore.deleteFile('photos', fileName);
  }
}
