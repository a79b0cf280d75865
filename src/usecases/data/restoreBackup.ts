import { countSectionRows } from '../../db/queries/backup';
import { failInterruptedChatMessages } from '../../db/queries/chatMessages';
import { mergePage, readMergeBaseline } from '../../db/queries/mergeRecords';
import type { BackupHeader } from '../../domain/backup/backupFormat';
import type { Services } from '../services';
import { attemptStep } from './attemptStep';
import type { ImportResult } from './importResult';
import type { BackupPreview } from './previewImport';
import type { TaskControl } from './progress';
import { readBackupPages } from './readBackup';

type RestoreServices = Pick<
  Services,
  'database' | 'settingsStore' | 'fileStore' | 'jobRunner' | 'reminderScheduler'
>;

/** Writes the new photos and commits every row, or leaves neither behind. */
async function mergeBackup(
  { database, fileStore }: RestoreServices,
  { file, envelope }: BackupPreview,
  control: TaskControl,
): Promise<Omit<ImportResult, 'areSettingsApplied'>> {
  const storedPhotoNames = new Set((await fileStore.listFiles('photos')).map((f) => f.fileName));
  const newPhotoNames: string[] = [];
  try {
    return await database.runTransaction(async (transaction) => {
      const earlierCounts = await countSectionRows(transaction);
      const baseline = await readMergeBaseline(transaction);
      for await (const page of readBackupPages(fileStore, file, envelope, control)) {
        if (page.section !== 'photos') {
          await mergePage(transaction, page, baseline);
          continue;
        }
        for (const { fileName, base64 } of page.records) {
          if (storedPhotoNames.has(fileName)) continue;
          newPhotoNames.push(fileName);
          await fileStore.writeBase64('photos', fileName, base64);
        }
      }
      await failInterruptedChatMessages(transaction);
      const counts = await countSectionRows(transaction);
      return {
        addedEntryCount: counts.entries - earlierCounts.entries,
        addedSampleCount: counts.vitalSamples - earlierCounts.vitalSamples,
      };
    });
  } catch (error) {
    await Promise.allSettled(newPhotoNames.map((name) => fileStore.deleteFile('photos', name)));
    throw error;
  }
}

async function applySettings(
  { settingsStore, reminderScheduler }: RestoreServices,
  { settings, exportedAt }: BackupHeader,
): Promise<void> {
  const { reminderMinuteOfDay, ...preferences } = settings;
  // Without the permission, the reminder would look turned on and never appear.
  const canRemind = await reminderScheduler.hasPermission();
  await settingsStore.update({
    ...preferences,
    ...(canRemind && { reminderMinuteOfDay }),
    lastExportAt: settingsStore.getValue().lastExportAt ?? exportedAt,
  });
}

/** Merges a previewed backup into the log, all or nothing, then applies its settings. */
export function restoreBackup(
  services: RestoreServices,
  preview: BackupPreview,
  control: TaskControl,
): Promise<ImportResult> {
  return services.jobRunner.runWithJobsSuspended(['sync', 'ai'], async () => {
    const addedCounts = await mergeBackup(services, preview, control);
    await attemptStep(services.fileStore.deleteFile('imports', preview.file.fileName));
    const areSettingsApplied = await attemptStep(applySettings(services, preview.envelope));
    return { ...addedCounts, areSettingsApplied };
  });
}
