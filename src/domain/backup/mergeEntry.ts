import type { Entry } from '../entries/entry';
import { getAnnotation, inheritAnnotation } from '../health/importedCopy';
import { isUserEntered } from '../recordSource';

/**
 * Returns the entry to store for a backup's entry and its counterpart on this phone, or null if
 * the stored one stands. The counterpart has the same id, or is the same Health Connect record.
 */
export function mergeEntry(backupEntry: Entry, storedEntry: Entry | undefined): Entry | null {
  if (!storedEntry) return backupEntry;
  const isSameId = backupEntry.id === storedEntry.id;
  if (isSameId && backupEntry.updatedAt > storedEntry.updatedAt) return backupEntry;
  const isSyncedSeparately = !isSameId || backupEntry.createdAt !== storedEntry.createdAt;
  if (isUserEntered(storedEntry) || !isSyncedSeparately) return null;

  // A copy that this phone synced by itself is newer, but never had the user's own marks.
  return inheritAnnotation(storedEntry, getAnnotation(backupEntry));
}
