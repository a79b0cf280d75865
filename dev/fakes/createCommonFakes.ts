import type { AiProvider } from '../../src/domain/ai/aiProvider';
import { createStore, type Store } from '../../src/domain/createStore';
import type { Clock } from '../../src/services/clock';
import { FakeHealthHub } from '../../test/FakeHealthHub';
import { FAKE_AI_PROVIDER } from '../FakeAiClient';
import { FakeBackGesture } from './FakeBackGesture';
import { FakeDateTimePicker } from './FakeDateTimePicker';
import { FakeDeviceLock } from './FakeDeviceLock';
import { FakeFileSharer } from './FakeFileSharer';
import { FakeFileStore } from './FakeFileStore';
import { FakePdfPrinter } from './FakePdfPrinter';
import { FakeReminderScheduler } from './FakeReminderScheduler';
import { FakeSecretStore } from './FakeSecretStore';
import { FakeSystemTheme } from './FakeSystemTheme';

export interface CommonFakes {
  backGesture: FakeBackGesture;
  bundledAiProvider: Store<AiProvider | null>;
  dateTimePicker: FakeDateTimePicker;
  deviceLock: FakeDeviceLock;
  fileSharer: FakeFileSharer;
  fileStore: FakeFileStore;
  healthHub: FakeHealthHub;
  networkStatus: Store<boolean>;
  pdfPrinter: FakePdfPrinter;
  reminderScheduler: FakeReminderScheduler;
  secretStore: FakeSecretStore;
  systemTheme: FakeSystemTheme;
}

/** Returns the fakes that the preview and the tests set up alike. */
export function createCommonFakes(clock: Clock): CommonFakes {
  const fileStore = new FakeFileStore();
  return {
    backGesture: new FakeBackGesture(),
    bundledAiProvider: createStore<AiProvider | null>(FAKE_AI_PROVIDER),
    dateTimePicker: new FakeDateTimePicker(),
    deviceLock: new FakeDeviceLock(),
    fileSharer: new FakeFileSharer(),
    fileStore,
    healthHub: new FakeHealthHub(clock),
    networkStatus: createStore(true),
    pdfPrinter: new FakePdfPrinter(fileStore),
    reminderScheduler: new FakeReminderScheduler(),
    secretStore: new FakeSecretStore(),
    systemTheme: new FakeSystemTheme(),
  };
}
