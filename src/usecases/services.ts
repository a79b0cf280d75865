import type { Database } from '../db/database';
import type { AiProvider } from '../domain/ai/aiProvider';
import type { ReadonlyStore } from '../domain/createStore';
import type { DeviceLocale } from '../domain/locale';
import type { AiClient } from '../services/ai/aiClient';
import type { Clock } from '../services/clock';
import type { DateTimePicker } from '../services/dateTimePicker';
import type { DeviceLock } from '../services/deviceLock';
import type { ExternalApps } from '../services/externalApps';
import type { FilePicker } from '../services/filePicker';
import type { FileSharer } from '../services/fileSharer';
import type { FileStore } from '../services/fileStore';
import type { HealthHub } from '../services/healthHub/healthHub';
import type { NetworkStatus } from '../services/networkStatus';
import type { PdfPrinter } from '../services/pdfPrinter';
import type { ReminderScheduler } from '../services/reminderScheduler';
import type { SecretStore } from '../services/secretStore';
import type { SettingsStore } from '../services/settingsStore';
import type { SystemTheme } from '../services/systemTheme';
import type { SyncRunner } from './health/syncRunner';
import type { JobRunner } from './jobRunner';

/** Everything outside the app's own code. An entry point supplies it; a use case `Pick`s from it. */
export interface Services {
  database: Database;
  settingsStore: SettingsStore;
  jobRunner: JobRunner;
  clock: Clock;
  generateId: () => string;
  locale: DeviceLocale;
  dateTimePicker: DateTimePicker;
  networkStatus: NetworkStatus;
  externalApps: ExternalApps;
  fileStore: FileStore;
  fileSharer: FileSharer;
  filePicker: FilePicker;
  deviceLock: DeviceLock;
  reminderScheduler: ReminderScheduler;
  pdfPrinter: PdfPrinter;
  systemTheme: SystemTheme;
  healthHub: HealthHub;
  syncRunner: SyncRunner;
  aiClient: AiClient;
  bundledAiProvider: ReadonlyStore<AiProvider | null>;
  secretStore: SecretStore;
}
