import { createCoreServices } from '../src/bootstrap/createCoreServices';
import { createExpoSqlExecutor } from '../src/db/createExpoSqlExecutor';
import { createDatabase } from '../src/db/database';
import type { AiProvider } from '../src/domain/ai/aiProvider';
import { createStore, type Store } from '../src/domain/createStore';
import { createHttpAiClient } from '../src/services/ai/httpAiClient';
import { createExpoCamera } from '../src/services/camera/expoCamera';
import type { Services } from '../src/usecases/services';
import { FakeHealthHub } from '../test/FakeHealthHub';
import { createFakeAiClient, FAKE_AI_PROVIDER, type FakeAiClient } from './FakeAiClient';
import { AdjustableClock } from './fakes/AdjustableClock';
import { FakeBackGesture } from './fakes/FakeBackGesture';
import { createFakeCamera, type FakeCamera } from './fakes/FakeCamera';
import { FakeDateTimePicker } from './fakes/FakeDateTimePicker';
import { FakeDeviceLock } from './fakes/FakeDeviceLock';
import { FakeFileSharer } from './fakes/FakeFileSharer';
import { FakeFileStore } from './fakes/FakeFileStore';
import { FakePdfPrinter } from './fakes/FakePdfPrinter';
import { FakeReminderScheduler } from './fakes/FakeReminderScheduler';
import { FakeSecretStore } from './fakes/FakeSecretStore';
import { FakeSpeechRecognizer } from './fakes/FakeSpeechRecognizer';
import { FakeSystemTheme } from './fakes/FakeSystemTheme';
import { SqlFaultInjector } from './fakes/SqlFaultInjector';

/** The services with the concrete types of their fakes, which the dev panel controls. */
export interface DevServices extends Services {
  clock: AdjustableClock;
  dateTimePicker: FakeDateTimePicker;
  networkStatus: Store<boolean>;
  sqlFaults: SqlFaultInjector;
  fileStore: FakeFileStore;
  fileSharer: FakeFileSharer;
  deviceLock: FakeDeviceLock;
  reminderScheduler: FakeReminderScheduler;
  pdfPrinter: FakePdfPrinter;
  systemTheme: FakeSystemTheme;
  healthHub: FakeHealthHub;
  aiClient: FakeAiClient;
  bundledAiProvider: Store<AiProvider | null>;
  secretStore: FakeSecretStore;
  speechRecognizer: FakeSpeechRecognizer;
  camera: FakeCamera;
  backGesture: FakeBackGesture;
}

export function createDevServices(): DevServices {
  // A separate file, so that demo data never mixes with a real log on the same phone.
  const sqlFaults = new SqlFaultInjector(createExpoSqlExecutor('tessera-dev.db'));
  const clock = new AdjustableClock();
  const fileStore = new FakeFileStore();
  return {
    ...createCoreServices(),
    sqlFaults,
    database: createDatabase(sqlFaults.executeSql),
    clock,
    dateTimePicker: new FakeDateTimePicker(),
    networkStatus: createStore(true),
    fileStore,
    fileSharer: new FakeFileSharer(),
    deviceLock: new FakeDeviceLock(),
    reminderScheduler: new FakeReminderScheduler(),
    pdfPrinter: new FakePdfPrinter(fileStore),
    systemTheme: new FakeSystemTheme(),
    healthHub: new FakeHealthHub(clock),
    aiClient: createFakeAiClient({ delayMs: 900, realClient: createHttpAiClient() }),
    bundledAiProvider: createStore<AiProvider | null>(FAKE_AI_PROVIDER),
    secretStore: new FakeSecretStore(),
    speechRecognizer: new FakeSpeechRecognizer(350),
    // A browser capture is not a file, so there is nothing to delete.
    camera: createFakeCamera(createExpoCamera(() => undefined)),
    backGesture: new FakeBackGesture(),
  };
}
