import { clearAllTables } from '../../db/queries/clearAllTables';
import type { Services } from '../services';

type DeletionServices = Pick<
  Services,
  | 'database'
  | 'settingsStore'
  | 'fileStore'
  | 'jobRunner'
  | 'syncRunner'
  | 'secretStore'
  | 'reminderScheduler'
>;

/**
 * Removes everything that the app stores. Every step can be repeated, and `isDeletionPending`
 * stays set until the last one, so a launch can finish an interrupted deletion.
 */
export function deleteAllData(services: DeletionServices): Promise<void> {
  const { database, settingsStore, fileStore, jobRunner, secretStore, reminderScheduler } =
    services;
  return jobRunner.runWithJobsSuspended(['sync', 'ai'], async () => {
    // This comes first because it frees space on a full phone for the writes below.
    await fileStore.deleteTemporaryFiles();
    await settingsStore.update({
      isDeletionPending: true,
      // After a failure below, no sync, request or reminder may start from these.
      grantedTypes: [],
      aiConsent: false,
      reminderMinuteOfDay: null,
    });
    for (const { fileName } of await fileStore.listFiles('photos')) {
      await fileStore.deleteFile('photos', fileName);
    }
    await database.runTransaction(clearAllTables);
    await database.purgeDeletedBytes();
    await secretStore.deleteAiKey();
    await reminderScheduler.replaceReminders([]);
    services.syncRunner.lastResult.setValue(null);
    await settingsStore.reset();
  });
}
