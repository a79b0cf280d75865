import { HEALTH_TYPE_LABELS } from '../../domain/health/healthTypes';
import type { SyncFailure, SyncProgress, SyncResult } from '../../usecases/health/syncRunner';

export const INSTALL_MESSAGE = 'Install or update Health Connect to import wearable data';

export const SYNC_FAILURE_MESSAGES: Record<SyncFailure, string> = {
  quota: 'Health Connect is limiting reads for now. Try again later.',
  permission: 'Health Connect stopped sharing. Keep Tessera open and try again.',
  read: "Couldn't read from Health Connect. Try again.",
  storageFull: "Your phone's storage is full. Free some space and try again.",
  storage: "Couldn't save to your phone's storage. Try again.",
};

/** Returns the user's message for a sync that did not import everything, or else null. */
export function describeSyncProblem(result: SyncResult | null): string | null {
  if (result?.status === 'failed') return SYNC_FAILURE_MESSAGES[result.failure];
  if (result?.status === 'denied') return "Health Connect isn't sharing anything with Tessera.";
  return result?.status === 'unavailable' ? `${INSTALL_MESSAGE}.` : null;
}

export function describeSyncProgress({ type, isHistory }: SyncProgress): string {
  if (type === null) return 'Checking for new data…';
  const typeLabel = HEALTH_TYPE_LABELS[type].toLowerCase();
  return isHistory ? `Older history: ${typeLabel}…` : `Reading ${typeLabel}…`;
}
