import { randomUUID } from 'node:crypto';
import { selectEntries } from '../../src/db/queries/entries';
import { listVitalSamples } from '../../src/db/queries/vitalSamples';
import { addMinutes, createZonedTime } from '../../src/domain/dates/zonedTime';
import { HEALTH_TYPES, type HealthType } from '../../src/domain/health/healthTypes';
import type { HubRecord } from '../../src/domain/health/hubRecord';
import { syncHealthData } from '../../src/usecases/health/syncHealthData';
import {
  createTestServices,
  type TestServices,
  type TestServicesOptions,
} from './createTestServices';
import { FakeClock } from './FakeClock';

export const FITBIT = 'com.fitbit.FitbitMobile';
export const OURA = 'com.ouraring.oura';

const DEFAULT_FIELDS = {
  sleep: { minutes: 430, stages: [] },
  exercise: { minutes: 30, kind: 'run', pausedMinutes: 0 },
  period: { minutes: 5 * 1440 },
  steps: { minutes: 60, value: 1000 },
  weight: { minutes: 0, value: 64.2 },
  hrv: { minutes: 0, value: 52 },
  rhr: { minutes: 0, value: 58 },
  spo2: { minutes: 0, value: 97 },
  bodyTemp: { minutes: 0, value: 36.6 },
  hydration: { minutes: 1, value: 250 },
  glucose: { minutes: 0, value: 95 },
};

const BERLIN_CLOCK = new FakeClock();

/** Builds a Fitbit record that starts at a wall-clock time and lasts `fields.minutes`. */
export function buildHubRecord(
  type: HealthType,
  startTime: string,
  fields: Partial<HubRecord> & { minutes?: number } = {},
  clock = BERLIN_CLOCK,
): HubRecord {
  const { minutes, ...details } = { ...DEFAULT_FIELDS[type], ...fields };
  const start = clock.parseTime(startTime);
  const endMs = Date.parse(addMinutes(start.instant, minutes));
  const end = createZonedTime(endMs, clock.getOffsetMinutes);
  return { id: randomUUID(), dataOrigin: FITBIT, type, start, end, ...details } as HubRecord;
}

/** Returns the services of a user who has turned on and allowed the types. */
export async function createConnectedServices(
  options: TestServicesOptions & { types?: readonly HealthType[] } = {},
): Promise<TestServices> {
  const { types = HEALTH_TYPES } = options;
  const settings = { grantedTypes: [...types], cycleEnabled: true, ...options.settings };
  const services = await createTestServices({ ...options, settings });
  services.healthHub.grantTypes(types);
  return services;
}

/** Returns the services of a connected user after a first sync of records. */
export async function createSyncedServices(
  records: readonly HubRecord[],
  options?: Parameters<typeof createConnectedServices>[0],
): Promise<TestServices> {
  const services = await createConnectedServices(options);
  services.healthHub.upsertRecords(records);
  await syncHealthData(services);
  return services;
}

/** Returns every entry, hidden ones included, and then every sample. */
export function listStoredCopies({ database }: TestServices) {
  return database.runTransaction(async (transaction) => [
    ...(await selectEntries(transaction, { where: undefined })),
    ...(await listVitalSamples(transaction, { startDate: '0000-01-01', endDate: '9999-12-31' })),
  ]);
}

export async function listStoredDates(services: TestServices) {
  return (await listStoredCopies(services)).map(({ localDate }) => localDate);
}
