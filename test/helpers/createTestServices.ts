import { randomUUID } from 'node:crypto';
import type { Database as SqlJsConnection } from 'sql.js';
import { FakeDateTimePicker } from '../../dev/fakes/FakeDateTimePicker';
import { SqlFaultInjector } from '../../dev/fakes/SqlFaultInjector';
import { createDatabase } from '../../src/db/database';
import { createStore, type Store } from '../../src/domain/createStore';
import type { Settings } from '../../src/domain/settings';
import { createSettingsStore } from '../../src/services/settingsStore';
import { createJobRunner } from '../../src/usecases/jobRunner';
import type { Services } from '../../src/usecases/services';
import { createSqlJsExecutor } from './createSqlJsExecutor';
import { FakeClock } from './FakeClock';
import { FakeExternalApps } from './FakeExternalApps';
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
  };
}
