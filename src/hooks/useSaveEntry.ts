import { DIMENSION_LABELS } from '../domain/dimensions';
import type { Entry } from '../domain/entries/entry';
import { deleteEntry, saveEntry, type SaveEntryInput } from '../usecases/saveEntry';
import { useUndoableWrite, type RunWrite } from './useUndoableWrite';

export function useSaveEntry(): RunWrite<SaveEntryInput> {
  return useUndoableWrite(
    saveEntry,
    ({ details }) => `${DIMENSION_LABELS[details.type].singular} saved`,
  );
}

export function useDeleteEntry(): RunWrite<Entry> {
  return useUndoableWrite(deleteEntry, ({ type }) => `${DIMENSION_LABELS[type].singular} deleted`);
}
