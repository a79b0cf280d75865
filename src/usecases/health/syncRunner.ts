import { createSerialQueue } from '../../domain/createSerialQueue';
import { createStore, type Store } from '../../domain/createStore';
import type { HealthType } from '../../domain/health/healthTypes';

export type SyncFailure = 'quota' | 'permission' | 'read' | 'storageFull' | 'storage';

export type SyncResult =
  | { status: 'synced' | 'notConnected' | 'unavailable' | 'denied' | 'cancelled' }
  /** `failedTypes` is empty if the failure preceded the first type. */
  | { status: 'failed'; failure: SyncFailure; failedTypes: HealthType[] };

export interface SyncProgress {
  /** Null until the first type starts. */
  type: HealthType | null;
  isHistory: boolean;
  /** 0 to 1, over all types. */
  fraction: number;
}

/** Runs one sync at a time and holds the state that screens show about it. */
export interface SyncRunner {
  /** Null while no sync runs. */
  progress: Store<SyncProgress | null>;
  lastResult: Store<SyncResult | null>;
  /** Increases whenever a sync has changed the log. */
  logRevision: Store<number>;
  /** Runs the sync after the current one. Calls made while one is waiting share its result. */
  enqueueSync: (runSync: () => Promise<SyncResult>) => Promise<SyncResult>;
}

export function createSyncRunner(): SyncRunner {
  const enqueueTask = createSerialQueue();
  const progress = createStore<SyncProgress | null>(null);
  const lastResult = createStore<SyncResult | null>(null);
  let waitingSync: Promise<SyncResult> | null = null;

  return {
    progress,
    lastResult,
    logRevision: createStore(0),
    enqueueSync: (runSync) => {
      waitingSync ??= enqueueTask(async () => {
        waitingSync = null;
        try {
          const result = await runSync();
          lastResult.setValue(result);
          return result;
        } finally {
          progress.setValue(null);
        }
      });
      return waitingSync;
    },
  };
}
