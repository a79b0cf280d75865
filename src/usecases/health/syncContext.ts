import type { Transaction } from '../../db/database';
import { listSyncStates } from '../../db/queries/syncStates';
import type { HealthType } from '../../domain/health/healthTypes';
import type { HubRecord, TimeWindow } from '../../domain/health/hubRecord';
import type { SyncState } from '../../domain/health/syncState';
import type { RecordPage } from '../../services/healthHub/healthHub';
import type { Services } from '../services';

/** What the steps of one type's sync share. */
export interface SyncContext extends Pick<Services, 'database' | 'healthHub' | 'clock'> {
  type: HealthType;
  signal: AbortSignal;
  /** Call it after a write that screens can show. */
  markLogChanged: () => void;
}

export interface HubPage {
  records: readonly HubRecord[];
  /** Disjoint from the ids of `records`. */
  deletedRecordIds: readonly string[];
}

/** Writes a page that is already read from the hub. */
export type WritePage = (transaction: Transaction) => Promise<void>;

export async function loadSyncState({
  database,
  type,
}: SyncContext): Promise<SyncState | undefined> {
  return (await database.runTransaction(listSyncStates)).find((state) => state.type === type);
}

/** Starts a hub call, unless the signal is aborted, and rejects as soon as it aborts. */
export function callHub<Result>(
  signal: AbortSignal,
  runCall: () => Promise<Result>,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const rejectAsAborted = (): void => reject(new Error('sync was aborted'));
    if (signal.aborted) return rejectAsAborted();
    signal.addEventListener('abort', rejectAsAborted);
    void runCall()
      .then(resolve, reject)
      .finally(() => signal.removeEventListener('abort', rejectAsAborted));
  });
}

/** Reads the window one page at a time; the next page is requested only after handlePage ends. */
export async function forEachPage(
  { healthHub, type, signal }: SyncContext,
  window: TimeWindow,
  handlePage: (records: HubRecord[]) => Promise<void> | void,
): Promise<void> {
  let pageToken: string | null = null;
  do {
    const page: RecordPage = await callHub(signal, () =>
      healthHub.readRecords(type, window, pageToken),
    );
    if (page.records.length > 0) await handlePage(page.records);
    pageToken = page.nextPageToken;
  } while (pageToken !== null);
}
