import { useFormatter } from '../../context/FormatterContext';
import { useServices } from '../../context/ServicesContext';
import { createZonedTime } from '../../domain/dates/zonedTime';
import { formatDayAndTime } from '../../domain/health/describeImports';
import { listEnabledTypes, type HealthType } from '../../domain/health/healthTypes';
import type { SyncProgress, SyncResult } from '../../usecases/health/syncRunner';
import { useSetting } from '../useSettings';
import { useStoreValue } from '../useStoreValue';
import { useToday } from '../useToday';

export function useEnabledTypes(): HealthType[] {
  return listEnabledTypes({
    grantedTypes: useSetting('grantedTypes'),
    cycleEnabled: useSetting('cycleEnabled'),
  });
}

export interface SyncStatus {
  progress: SyncProgress | null;
  lastResult: SyncResult | null;
  /** "Last sync: Today, 18:44". */
  lastSyncText: string;
}

export function useSyncStatus(): SyncStatus {
  const { syncRunner, clock } = useServices();
  const formatter = useFormatter();
  const today = useToday();
  const lastSyncAt = useSetting('lastSyncAt');
  const lastSyncTime =
    lastSyncAt && createZonedTime(Date.parse(lastSyncAt), clock.getOffsetMinutes);
  return {
    progress: useStoreValue(syncRunner.progress),
    lastResult: useStoreValue(syncRunner.lastResult),
    lastSyncText: lastSyncTime
      ? `Last sync: ${formatDayAndTime(lastSyncTime, today, formatter)}`
      : 'Not synced yet',
  };
}
