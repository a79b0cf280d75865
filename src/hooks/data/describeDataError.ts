import { DatabaseError } from '../../db/database';
import { InvalidFileError } from '../../domain/import/InvalidFileError';

function isStorageFullError(error: Error): boolean {
  return error instanceof DatabaseError ? error.isStorageFull : error.message.includes('ENOSPC');
}

/** Returns the user's message for a failed data task, or defaultMessage if the cause is unknown. */
export function describeDataError(error: Error, defaultMessage: string): string {
  if (error instanceof InvalidFileError) return error.message;
  if (!isStorageFullError(error)) return defaultMessage;
  return "Your phone's storage is full. Free some space and try again.";
}
