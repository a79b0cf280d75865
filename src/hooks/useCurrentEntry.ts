import { findEntry } from '../db/queries/entries';
import type { Entry } from '../domain/entries/entry';
import { useLogQuery } from './useLogQuery';

/** Returns an entry as it is stored now, or as given until that has been read. */
export function useCurrentEntry<Snapshot extends Entry>(snapshot: Snapshot): Snapshot {
  const { data } = useLogQuery(
    ['currentEntry', snapshot.id],
    ({ database }) => database.runTransaction((transaction) => findEntry(transaction, snapshot.id)),
    { gcTime: 0 },
  );
  // The type of an entry never changes.
  return (data as Snapshot | null | undefined) ?? snapshot;
}
