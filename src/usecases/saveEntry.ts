import { deleteEntries, findEntry, upsertEntries } from '../db/queries/entries';
import { createEntry, type Entry, type EntryDraft } from '../domain/entries/entry';
import type { Services } from './services';

type EntryServices = Pick<Services, 'database' | 'clock' | 'generateId'>;

/** Reverts the write that returned it. */
export type UndoWrite = () => Promise<void>;

export interface SaveEntryInput extends EntryDraft {
  /** The entry to replace. Without it, a new entry is created. */
  id?: string;
}

export async function saveEntry(
  services: EntryServices,
  input: SaveEntryInput,
): Promise<UndoWrite> {
  const { database, clock, generateId } = services;
  const entry = createEntry(input, input.id ?? generateId(), clock.getNow().instant);
  const previousEntry = await database.runTransaction(async (transaction) => {
    const storedEntry = input.id ? await findEntry(transaction, input.id) : null;
    const createdAt = storedEntry?.createdAt ?? entry.createdAt;
    await upsertEntries(transaction, [{ ...entry, createdAt }]);
    return storedEntry;
  });
  return async () => {
    if (previousEntry) await restoreEntry(services, previousEntry);
    else await deleteEntry(services, entry);
  };
}

export async function deleteEntry(services: EntryServices, entry: Entry): Promise<UndoWrite> {
  await services.database.runTransaction((transaction) => deleteEntries(transaction, [entry.id]));
  return () => restoreEntry(services, entry);
}

function restoreEntry({ database }: EntryServices, entry: Entry): Promise<void> {
  return database.runTransaction((transaction) => upsertEntries(transaction, [entry]));
}
