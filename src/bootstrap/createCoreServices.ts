import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { getCalendars } from 'expo-localization';
import { readDeviceLocale } from '../services/deviceLocale';
import { deviceExternalApps } from '../services/externalApps';
import { deviceFilePicker } from '../services/filePicker';
import { createSettingsStore } from '../services/settingsStore';
import { createZoneTrackingClock } from '../services/zoneTrackingClock';
import { createSyncRunner } from '../usecases/health/syncRunner';
import { createJobRunner } from '../usecases/jobRunner';
import type { Services } from '../usecases/services';

type CoreServices = Pick<
  Services,
  | 'settingsStore'
  | 'jobRunner'
  | 'clock'
  | 'generateId'
  | 'locale'
  | 'externalApps'
  | 'filePicker'
  | 'syncRunner'
>;

/** The device services whose libraries are not specific to Android. */
export function createCoreServices(): CoreServices {
  return {
    settingsStore: createSettingsStore(AsyncStorage),
    jobRunner: createJobRunner(),
    clock: createZoneTrackingClock(() => getCalendars()[0].timeZone),
    generateId: randomUUID,
    locale: readDeviceLocale(),
    externalApps: deviceExternalApps,
    filePicker: deviceFilePicker,
    syncRunner: createSyncRunner(),
  };
}
