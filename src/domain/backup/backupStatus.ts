import { countDaysBetween, type LocalDate } from '../dates/localDate';

const BACKUP_INTERVAL_DAYS = 30;

export interface BackupStatus {
  /** "last backup 12 days ago". */
  description: string;
  isOverdue: boolean;
}

/** A log that was never backed up is overdue once its first entry is over 30 days old. */
export function getBackupStatus(
  lastBackupDate: LocalDate | null,
  firstEntryDate: LocalDate | null,
  today: LocalDate,
): BackupStatus {
  const dayCount = countDaysBetween(lastBackupDate ?? firstEntryDate ?? today, today);
  const isOverdue = dayCount > BACKUP_INTERVAL_DAYS;
  if (!lastBackupDate) return { description: 'no backup yet', isOverdue };
  const age = dayCount > 1 ? `${dayCount} days ago` : dayCount === 1 ? 'yesterday' : 'today';
  return { description: `last backup ${age}`, isOverdue };
}
