import { randomUUID } from 'node:crypto';
import type { Database as SqlJsConnection } from 'sql.js';
import { createFakeAiClient, type FakeAiClient } from '../../dev/FakeAiClient';
import { createCommonFakes, type CommonFakes } from '../../dev/fakes/createCommonFakes';
import { createFakeCamera, type FakeCamera } from '../../dev/fakes/FakeCamera';
import { FakeSpeechRecognizer } from '../../dev/fakes/FakeSpeechRecognizer';
import { SqlFaultInjector } from '../../dev/fakes/SqlFaultInjector';
import { createDatabase } from '../../src/db/database';
import type { Settings } from '../../src/domain/settings';
import { createSettingsStore } from '../../src/services/settingsStore';
import { createSyncRunner } from '../../src/usecases/health/syncRunner';
import { createJobRunner } from '../../src/usecases/jobRunner';
import type { Services } from '../../src/usecases/services';
import { createSqlJsExecutor } from './createSqlJsExecutor';
import { FakeClock } from './FakeClock';
import { FakeExternalApps } from './FakeExternalApps';
import { FakeFilePicker } from './FakeFilePicker';
import { FakeKeyValueStorage } from './FakeKeyValueStorage';
import { TEST_LOCALE } from './testLocale';

export interface TestServices extends Omit<Services, keyof CommonFakes>, CommonFakes {
  clock: FakeClock;
  externalApps: FakeExternalApps;
  keyValueStorage: FakeKeyValueStorage;
  sqlFaults: SqlFaultInjector;
  sqlConnection: SqlJsConnection;
  filePicker: FakeFilePicker;
  aiClient: FakeAiClient;
  speechRecognizer: FakeSpeechRecognizer;
  camera: FakeCamera;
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
  const clock = new FakeClock(options.now, options.timeZone);
  const fakes = createCommonFakes(clock);

  return {
    ...fakes,
    database,
    sqlFaults,
    sqlConnection: connection,
    keyValueStorage,
    settingsStore,
    clock,
    jobRunner: createJobRunner(),
    generateId: randomUUID,
    locale: TEST_LOCALE,
    externalApps: new FakeExternalApps(),
    filePicker: new FakeFilePicker(fakes.fileStore),
    syncRunner: createSyncRunner(),
    aiClient: createFakeAiClient(),
    speechRecognizer: new FakeSpeechRecognizer(),
    camera: createFakeCamera(),
  };
}
