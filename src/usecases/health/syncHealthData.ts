import { DatabaseError } from '../../db/database';
import { listSyncStates, pruneSyncTables, upsertSyncStates } from '../../db/queries/syncStates';
import { addDays } from '../../domain/dates/localDate';
import { getLocalDate } from '../../domain/dates/zonedTime';
import { listEnabledTypes, type HealthType } from '../../domain/health/healthTypes';
import { markMissedDatesUnread, RECENT_DAY_COUNT } from '../../domain/health/syncState';
import { hasHubErrorReason } from '../../services/healthHub/healthHub';
import { JobSuspendedError } from '../jobRunner';
import type { Services } from '../services';
import { storeAccessDenial } from './healthAccess';
import { callHub, type SyncContext } from './syncContext';
import type { SyncFailure, SyncResult } from './syncRunner';
import { syncOlderRecords, syncRecentRecords } from './syncType';

export type SyncServices = Pick<
  Services,
  'database' | 'settingsStore' | 'healthHub' | 'clock' | 'jobRunner' | 'syncRunner'
>;

export function classifyFailure(error: unknown): SyncFailure {
  if (error instanceof DatabaseError) return error.isStorageFull ? 'storageFull' : 'storage';
  if (hasHubErrorReason(error, 'quota')) return 'quota';
  return hasHubErrorReason(error, 'permission') ? 'permission' : 'read';
}

/** Prunes old bookkeeping, and makes each inactive type catch up once it is active again. */
function prepareSyncTables(services: SyncServices, activeTypes: HealthType[]): Promise<void> {
  const today = getLocalDate(services.clock.getNow());
  return services.database.runTransaction(async (transaction) => {
    await pruneSyncTables(transaction, addDays(today, -RECENT_DAY_COUNT));
    const inactiveStates = (await listSyncStates(transaction))
      .filter(({ type }) => !activeTypes.includes(type))
      .map((state) => markMissedDatesUnread(state, today));
    await upsertSyncStates(transaction, inactiveStates);
  });
}

/** Syncs every type's recent records, then their older ones. Returns the failure of each type. */
async function syncTypes(
  { database, healthHub, clock, syncRunner }: SyncServices,
  types: HealthType[],
  signal: AbortSignal,
): Promise<Map<HealthType, SyncFailure>> {
  const failuresByType = new Map<HealthType, SyncFailure>();
  for (const isHistory of [false, true]) {
    for (const [index, type] of types.entries()) {
      if (signal.aborted || failuresByType.has(type)) continue;
      let hasLogChanged = false;
      const markLogChanged = (): void => void (hasLogChanged = true);
      const context: SyncContext = { database, healthHub, clock, type, signal, markLogChanged };
      const reportFraction = (typeFraction: number): void => {
        const fraction = (index + typeFraction) / types.length;
        syncRunner.progress.setValue({ type, isHistory, fraction });
      };
      try {
        if (!isHistory) reportFraction(0);
        await (isHistory ? syncOlderRecords(context, reportFraction) : syncRecentRecords(context));
      } catch (error) {
        failuresByType.set(type, classifyFailure(error));
      }
      if (hasLogChanged) syncRunner.logRevision.setValue(syncRunner.logRevision.getValue() + 1);
    }
  }
  return failuresByType;
}

async function runSync(services: SyncServices, signal: AbortSignal): Promise<SyncResult> {
  const { settingsStore, healthHub, clock, syncRunner } = services;
  const enabledTypes = listEnabledTypes(settingsStore.getValue());
  if (enabledTypes.length === 0) return { status: 'notConnected' };
  syncRunner.progress.setValue({ type: null, isHistory: false, fraction: 0 });
  const hubStatus = await callHub(signal, () => healthHub.getStatus());
  if (hubStatus !== 'available') return { status: 'unavailable' };

  const grantedTypes = await callHub(signal, () => healthHub.listGrantedTypes());
  const activeTypes = enabledTypes.filter((type) => grantedTypes.includes(type));
  await storeAccessDenial(services, activeTypes.length === 0);
  await prepareSyncTables(services, activeTypes);
  if (activeTypes.length === 0) return { status: 'denied' };

  const failuresByType = await syncTypes(services, activeTypes, signal);
  if (signal.aborted) return { status: 'cancelled' };
  const [failure] = failuresByType.values();
  if (failure) return { status: 'failed', failure, failedTypes: [...failuresByType.keys()] };
  await settingsStore.update({ lastSyncAt: clock.getNow().instant });
  return { status: 'synced' };
}

/** Imports what changed in Health Connect. It waits for a running sync, and never rejects. */
export function syncHealthData(services: SyncServices): Promise<SyncResult> {
  const runJob = (signal: AbortSignal): Promise<SyncResult> =>
    runSync(services, signal).catch((error: unknown) =>
      signal.aborted
        ? { status: 'cancelled' }
        : { status: 'failed', failure: classifyFailure(error), failedTypes: [] },
    );
  return services.syncRunner.enqueueSync(() =>
    services.jobRunner.runJob('sync', runJob).catch((error: unknown) => {
      if (error instanceof JobSuspendedError) return { status: 'cancelled' };
      throw error;
    }),
  );
}
