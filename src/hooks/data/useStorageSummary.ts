import { useServices } from '../../context/ServicesContext';
import { findFirstEntryDate } from '../../db/queries/backup';
import { countEntries } from '../../db/queries/entries';
import { getBackupStatus, type BackupStatus } from '../../domain/backup/backupStatus';
import { createZonedTime, getLocalDate } from '../../domain/dates/zonedTime';
import { useLogQuery } from '../useLogQuery';
import { useSetting } from '../useSettings';
import { useToday } from '../useToday';

export interface StorageSummary extends BackupStatus {
  /** Null while the log is being read, or if it cannot be read. */
  entryCount: number | null;
}

export function useStorageSummary(): StorageSummary {
  const { clock } = useServices();
  const today = useToday();
  const isCycleIncluded = useSetting('cycleEnabled');
  const lastExportAt = useSetting('lastExportAt');
  const { data } = useLogQuery(['storageSummary', isCycleIncluded], ({ database }) =>
    database.runTransaction(async (transaction) => ({
      entryCount: await countEntries(transaction, { isCycleIncluded }),
      firstEntryDate: await findFirstEntryDate(transaction),
    })),
  );
  const lastBackupDate =
    lastExportAt && getLocalDate(createZonedTime(Date.parse(lastExportAt), clock.getOffsetMinutes));
  return {
    entryCount: data?.entryCount ?? null,
    ...getBackupStatus(lastBackupDate, data?.firstEntryDate ?? null, today),
  };
}
