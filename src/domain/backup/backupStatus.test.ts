import { getBackupStatus } from './backupStatus';

test.each([
  ['2026-04-08', '2025-01-01', 'last backup today', false],
  ['2026-04-07', '2025-01-01', 'last backup yesterday', false],
  ['2026-03-09', '2025-01-01', 'last backup 30 days ago', false],
  ['2026-03-08', '2025-01-01', 'last backup 31 days ago', true],
  [null, '2026-03-08', 'no backup yet', true],
  [null, '2026-04-01', 'no backup yet', false],
  [null, null, 'no backup yet', false],
])('backup %s of a log begun %s is "%s"', (backupDate, firstEntryDate, description, isOverdue) => {
  expect(getBackupStatus(backupDate, firstEntryDate, '2026-04-08')).toEqual({
    description,
    isOverdue,
  });
});
