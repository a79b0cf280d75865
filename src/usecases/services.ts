import type { Database } from '../db/database';
import type { DeviceLocale } from '../domain/locale';
import type { Clock } from '../services/clock';
import type { DateTimePicker } from '../services/dateTimePicker';
import type { ExternalApps } from '../services/externalApps';
import type { NetworkStatus } from '../services/networkStatus';
import type { SettingsStore } from '../services/settingsStore';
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
}
