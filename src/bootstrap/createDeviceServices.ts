import { createExpoSqlExecutor } from '../db/createExpoSqlExecutor';
import { createDatabase } from '../db/database';
import { createStore } from '../domain/createStore';
import { readBundledAiProvider } from '../services/ai/bundledAiProvider';
import { createHttpAiClient } from '../services/ai/httpAiClient';
import { deviceBackGesture } from '../services/backGesture';
import { deviceCamera } from '../services/camera/deviceCamera';
import { createDeviceDateTimePicker } from '../services/dateTimePicker';
import { androidDeviceLock } from '../services/deviceLock';
import { deviceFileSharer } from '../services/fileSharer';
import { deviceFileStore } from '../services/fileStore';
import { createDeviceHealthHub } from '../services/healthHub/createDeviceHealthHub';
import { createDeviceNetworkStatus } from '../services/networkStatus';
import { devicePdfPrinter } from '../services/pdfPrinter';
import { createDeviceReminderScheduler } from '../services/reminderScheduler';
import { deviceSecretStore } from '../services/secretStore';
import { createDeviceSpeechRecognizer } from '../services/speech/deviceSpeechRecognizer';
import { deviceSystemTheme } from '../services/systemTheme';
import type { Services } from '../usecases/services';
import { createCoreServices } from './createCoreServices';

export function createDeviceServices(): Services {
  const coreServices = createCoreServices();
  return {
    ...coreServices,
    database: createDatabase(createExpoSqlExecutor('tessera.db')),
    dateTimePicker: createDeviceDateTimePicker(coreServices.locale, coreServices.clock),
    networkStatus: createDeviceNetworkStatus(),
    fileStore: deviceFileStore,
    fileSharer: deviceFileSharer,
    deviceLock: androidDeviceLock,
    reminderScheduler: createDeviceReminderScheduler(),
    pdfPrinter: devicePdfPrinter,
    systemTheme: deviceSystemTheme,
    healthHub: createDeviceHealthHub(),
    aiClient: createHttpAiClient(),
    bundledAiProvider: createStore(readBundledAiProvider()),
    secretStore: deviceSecretStore,
    speechRecognizer: createDeviceSpeechRecognizer(coreServices.locale.languageTag),
    camera: deviceCamera,
    backGesture: deviceBackGesture,
  };
}
