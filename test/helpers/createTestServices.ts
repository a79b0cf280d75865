import { randomUUID } from 'node:crypto';
import type { Database as SqlJsConnection } from 'sql.js';
import { createFakeAiClient, FAKE_AI_PROVIDER, type FakeAiClient } from '../../dev/FakeAiClient';
import { FakeBackGesture } from '../../dev/fakes/FakeBackGesture';
import { createFakeCamera, type FakeCamera } from '../../dev/fakes/FakeCamera';
import { FakeDateTimePicker } from '../../dev/fakes/FakeDateTimePicker';
import { FakeDeviceLock } from '../../dev/fakes/FakeDeviceLock';
import { FakeFileSharer } from '../../dev/fakes/FakeFileSharer';
import { FakeFileStore } from '../../dev/fakes/FakeFileStore';
import { FakePdfPrinter } from '../../dev/fakes/FakePdfPrinter';
import { FakeReminderScheduler } from '../../dev/fakes/FakeReminderScheduler';
import { FakeSecretStore } from '../../dev/fakes/FakeSecretStore';
import { FakeSpeechRecognizer } from '../../dev/fakes/FakeSpeechRecognizer';
import { FakeSystemTheme } from '../../dev/fakes/FakeSystemTheme';
import { SqlFaultInjector } from '../../dev/fakes/SqlFaultInjector';
import { createDatabase } from '../../src/db/database';
import type { AiProvider } from '../../src/domain/ai/aiProvider';
import { createStore, type Store } from '../../src/domain/createStore';
import type { Settings } from '../../src/domain/settings';
import { createSettingsStore } from '../../src/services/settingsStore';
import { createSyncRunner } from '../../src/usecases/health/syncRunner';
import { createJobRunner } from '../../src/usecases/jobRunner';
import type { Services } from '../../src/usecases/services';
import { FakeHealthHub } from '../FakeHealthHub';
import { createSqlJsExecutor } from './createSqlJsExecutor';
import { FakeClock } from './FakeClock';
import { FakeExternalApps } from './FakeExternalApps';
import { FakeFilePicker } from './FakeFilePicker';
import { FakeKeyValueStorage } from './FakeKeyValueStorage';
import { TEST_LOCALE } from './testLocale';

export interface TestServices extends Services {
  clock: FakeClock;
  dateTimePicker: FakeDateTimePicker;
  networkStatus: Store<boolean>;
  externalApps: FakeExternalApps;
  keyValueStorage: FakeKeyValueStorage;
  sqlFaults: SqlFaultInjector;
  sqlConnection: SqlJsConnection;
  fileStore: FakeFileStore;
  fileSharer: FakeFileSharer;
  deviceLock: FakeDeviceLock;
  reminderScheduler: FakeReminderScheduler;
  pdfPrinter: FakePdfPrinter;
  systemTheme: FakeSystemTheme;
  filePicker: FakeFilePicker;
  healthHub: FakeHealthHub;
  aiClient: FakeAiClient;
  bundledAiProvider: Store<AiProvider | null>;
  secretStore: FakeSecretStore;
  speechRecognizer: FakeSpeechRecognizer;
  camera: FakeCamera;
  backGesture: FakeBackGesture;
}

export interface TestServicesOptions {
  /** Wall-clock `YYYY-MM-DD HH:mm`; defaults to 2026-04-08 18:48. */
  now?: string;
  /** Defaults to Europe/Berlin. */
  timeZone?: string;
  settings?: Partial<Settings>;
  databaseBytes?: Uint8Array;
}

/** Returns the services of an onboarded user: real, migrated SQLite and fakes for the rest. */
export async function createTestServices(options: TestServicesOptions = {}): Promise<TestServices> {
  const { executeSql, connection } = await createSqlJsExecutor(options.databaseBytes);
  const sqlFaults = new SqlFaultInjector(executeSql);
  // The call is indirect so that a test can spy on `sqlFaults.executeSql`.
  const database = createDatabase((sql, params) => sqlFaults.executeSql(sql, params));
  await database.open();
  const keyValueStorage = new FakeKeyValueStorage();
  const settingsStore = createSettingsStore(keyValueStorage);
  await settingsStore.update({ onboarded: true, ...options.settings });
  const fileStore = new FakeFileStore();
  const clock = new FakeClock(options.now, options.timeZone);

  return {
    database,
    sqlFaults,
    sqlConnection: connection,
    keyValueStorage,
    settingsStore,
    clock,
    jobRunner: createJobRunner(),
    generateId: randomUUID,
    locale: TEST_LOCALE,
    dateTimePicker: new FakeDateTimePicker(),
    networkStatus: createStore(true),
    externalApps: new FakeExternalApps(),
    fileStore,
    filePicker: new FakeFilePicker(fileStore),
    fileSharer: new FakeFileSharer(),
    deviceLock: new FakeDeviceLock(),
    reminderScheduler: new FakeReminderScheduler(),
    pdfPrinter: new FakePdfPrinter(fileStore),
    systemTheme: new FakeSystemTheme(),
    healthHub: new FakeHealthHub(clock),
    syncRunner: createSyncRunner(),
    aiClient: createFakeAiClient(),
    bundledAiProvider: createStore<AiProvider | null>(FAKE_AI_PROVIDER),
    secretStore: new FakeSecretStore(),
    speechRecognizer: new FakeSpeechRecognizer(),
    camera: createFakeCamera(),
    backGesture: new FakeBackGesture(),
  };
}
