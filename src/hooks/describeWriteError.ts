import { DatabaseError } from '../db/database';

/** Returns the user's message for a failed write. It never includes the error's own text. */
export function describeWriteError(error: unknown): string {
  return error instanceof DatabaseError && error.isStorageFull
    ? "Couldn't save: your phone's storage is full. Free some space and try again."
    : "Couldn't save to your phone's storage. Nothing was lost; try again.";
}
