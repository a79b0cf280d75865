import { deleteEntries, findEntry, upsertEntries } from '../db/queries/entries';
import { createEntry, type Entry, type EntryDraft } from '../domain/entries/entry';
import { isSameMeal } from '../domain/meals/mealContent';
import type { Services } from './services';

type EntryServices = Pick<Services, 'database' | 'clock' | 'generateId' | 'fileStore'>;

/** Reverts the write that returned it. */
export type UndoWrite = () => Promise<void>;

export interface SaveEntryInput extends EntryDraft {
  /** Replaces the entry with this id, if there is one. Defaults to a new id. */
  id?: string;
  /** A new photo to keep with a meal. */
  photoJpegBase64?: string;
}

interface Photo {
  fileName: string;
  jpegBase64: string;
}

export function saveEntry(services: EntryServices, input: SaveEntryInput): Promise<UndoWrite> {
  const { clock, generateId } = services;
  const { details, photoJpegBase64 } = input;
  const photo = photoJpegBase64
    ? { fileName: `${generateId()}.jpg`, jpegBase64: photoJpegBase64 }
    : null;
  const entry = createEntry(
    { ...input, details: { ...details, ...(photo && { photoFileName: photo.fileName }) } },
    input.id ?? generateId(),
    clock.getNow().instant,
  );
  return writeEntry(services, entry.id, photo, (storedEntry) =>
    storedEntry ? applyEdit(storedEntry, entry) : entry,
  );
}

export function deleteEntry(services: EntryServices, { id }: Entry): Promise<UndoWrite> {
  return writeEntry(services, id, null, () => null);
}

/** An edit keeps the entry's origin, and a meal's guidance for as long as the meal is the same. */
function applyEdit(storedEntry: Entry, editedEntry: Entry): Entry {
  const { createdAt, source, externalId, dataOrigin } = storedEntry;
  const entry = { ...editedEntry, createdAt, source, externalId, dataOrigin };
  if (entry.type !== 'meal' || storedEntry.type !== 'meal') return entry;
  return { ...entry, guidance: isSameMeal(storedEntry, entry) ? storedEntry.guidance : null };
}

function getPhotoFileName(entry: Entry | null): string | null {
  return entry?.type === 'meal' ? entry.photoFileName : null;
}

/**
 * Replaces the entry with what getNextEntry returns, or deletes it for null. A photo's file is
 * written before the row that names it and deleted after, so no row ever lacks its file. Undo
 * holds a deleted photo in memory.
 */
async function writeEntry(
  services: EntryServices,
  id: string,
  newPhoto: Photo | null,
  getNextEntry: (storedEntry: Entry | null) => Entry | null,
): Promise<UndoWrite> {
  const { database, fileStore } = services;
  try {
    if (newPhoto) await fileStore.writeBase64('photos', newPhoto.fileName, newPhoto.jpegBase64);
    const { storedEntry, nextEntry } = await database.runTransaction(async (transaction) => {
      const storedEntry = await findEntry(transaction, id);
      const nextEntry = getNextEntry(storedEntry);
      if (nextEntry) await upsertEntries(transaction, [nextEntry]);
      else await deleteEntries(transaction, [id]);
      return { storedEntry, nextEntry };
    });
    const oldFileName = getPhotoFileName(storedEntry);
    const isPhotoUnused = oldFileName !== null && oldFileName !== getPhotoFileName(nextEntry);
    const oldPhoto = isPhotoUnused ? await removePhoto(services, oldFileName) : null;
    return async () => {
      await writeEntry(services, id, oldPhoto, () => storedEntry);
    };
  } catch (error) {
    if (newPhoto) await removePhoto(services, newPhoto.fileName);
    throw error;
  }
}

/** Deletes a photo and returns it. After a failure the file stays until the next launch. */
async function removePhoto({ fileStore }: EntryServices, fileName: string): Promise<Photo | null> {
  try {
    const jpegBase64 = await fileStore.readBase64('photos', fileName);
    await fileStore.deleteFile('photos', fileName);
    return jpegBase64 === null ? null : { fileName, jpegBase64 };
  } catch {
    return null;
  }
}
