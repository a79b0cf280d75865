import * as healthConnect from 'react-native-health-connect';
import { createTestServices } from '../../../test/helpers/createTestServices';
import { listStoredCopies } from '../../../test/helpers/hubRecords';
import {
  EXERCISE,
  GLUCOSE,
  INSTANT,
  INTERVAL,
  METADATA,
  SLEEP,
} from '../../../test/helpers/nativeHubRecords';
import { syncHealthData } from '../../usecases/health/syncHealthData';
import { createDeviceHealthHub } from './createDeviceHealthHub';

jest.mock('react-native-health-connect', () => ({
  ...jest.requireActual('react-native-health-connect/lib/commonjs/constants'),
  aggregateRecord: jest.fn(),
  getChanges: jest.fn(),
  getGrantedPermissions: jest.fn(),
  getSdkStatus: jest.fn(),
  initialize: jest.fn(),
  openHealthConnectSettings: jest.fn(),
  readRecords: jest.fn(),
  requestPermission: jest.fn(),
}));
const library = jest.mocked(healthConnect);

const WINDOW = { startAt: '2026-04-07T22:00:00.000Z', endAt: '2026-04-08T22:00:00.000Z' };
const TIME_RANGE_FILTER = { operator: 'between', startTime: WINDOW.startAt, endTime: WINDOW.endAt };
const NO_CHANGES = {
  upsertionChanges: [],
  deletionChanges: [],
  nextChangesToken: 'next-token',
  hasMore: false,
  changesTokenExpired: false,
};

beforeEach(() => {
  Object.values(library)
    .filter(jest.isMockFunction)
    .forEach((mock) => mock.mockReset());
  library.initialize.mockResolvedValue(true);
  library.getSdkStatus.mockResolvedValue(3);
  library.getGrantedPermissions.mockResolvedValue([]);
  library.requestPermission.mockResolvedValue([]);
  library.getChanges.mockResolvedValue(NO_CHANGES);
});

async function readRecord(type, nativeRecord) {
  library.readRecords.mockResolvedValue({ records: [nativeRecord], pageToken: null });
  return (await createDeviceHealthHub().readRecords(type, WINDOW, null)).records[0];
}

describe('records', () => {
  test.each([
    ['hrv', 'HeartRateVariabilityRmssd', { ...INSTANT, heartRateVariabilityMillis: 52.5 }, 52.5],
    ['rhr', 'RestingHeartRate', { ...INSTANT, beatsPerMinute: 58 }, 58],
    ['spo2', 'OxygenSaturation', { ...INSTANT, percentage: 97 }, 97],
    ['glucose', 'BloodGlucose', GLUCOSE, 90],
    ['steps', 'Steps', { ...INTERVAL, count: 812 }, 812],
    [
      'bodyTemp',
      'BodyTemperature',
      { ...INSTANT, measurementLocation: 0, temperature: { inFahrenheit: 98.6, inCelsius: 37 } },
      37,
    ],
    [
      'hydration',
      'Hydration',
      { ...INTERVAL, volume: { inLiters: 0.25, inFluidOuncesUs: 8.45, inMilliliters: 250 } },
      250,
    ],
    [
      'weight',
      'Weight',
      {
        ...INSTANT,
        weight: {
          inGrams: 64_200,
          inKilograms: 64.2,
          inMilligrams: 64.2e6,
          inMicrograms: 64.2e9,
          inOunces: 2264.6,
          inPounds: 141.5,
        },
      },
      64.2,
    ],
  ])('%s is read from %s in the stored unit', async (type, recordType, nativeRecord, value) => {
    expect(await readRecord(type, nativeRecord)).toMatchObject({
      id: 'record-1',
      dataOrigin: 'com.fitbit.FitbitMobile',
      start: { instant: '2026-04-08T04:10:00.000Z', offsetMinutes: 120 },
      type,
      value,
    });
    expect(library.readRecords).toHaveBeenCalledWith(recordType, {
      timeRangeFilter: TIME_RANGE_FILTER,
      pageSize: 1000,
    });
  });

  test('a period is an interval, and its nanoseconds and missing offset are handled', async () => {
    expect((await readRecord('period', INTERVAL)).end).toEqual({
      instant: '2026-04-08T05:10:00.123Z',
      offsetMinutes: null,
    });
  });

  test('sleep stages 1, 3 and 7 are awake', async () => {
    const { startTime, endTime } = INTERVAL;
    const stages = [0, 1, 2, 3, 4, 5, 6, 7].map((stage) => ({ startTime, endTime, stage }));

    const record = await readRecord('sleep', { ...SLEEP, stages });

    expect(record.stages.map(({ stage }) => stage).join(' ')).toBe(
      'asleep awake asleep awake light deep rem awake',
    );
  });

  test.each([
    [56, 'run'],
    [75, 'table tennis'],
    [0, 'workout'],
    [999, 'workout'],
  ])('exercise type %i is "%s"', async (exerciseType, kind) => {
    expect(await readRecord('exercise', { ...EXERCISE, exerciseType })).toMatchObject({ kind });
  });

  test('only pause segments count as paused', async () => {
    const times = { startTime: '2026-04-08T04:20:00Z', endTime: '2026-04-08T04:25:00Z' };
    const segments = [39, 46].map((segmentType) => ({ ...times, repetitions: 0, segmentType }));

    expect((await readRecord('exercise', { ...EXERCISE, segments })).pausedMinutes).toBe(5);
  });

  test.each([[''], [null]])(
    '2,500 records take three calls if the last token is %j',
    async (last) => {
      const records = Array.from({ length: 2500 }, (_, index) => ({
        ...GLUCOSE,
        time: new Date(Date.parse('2026-03-20') + index * 300_000).toISOString(),
        metadata: { ...METADATA, id: `record-${index}` },
      }));
      library.readRecords.mockImplementation(async (_, { pageToken }) => {
        const endIndex = Number(pageToken ?? 0) + 1000;
        return {
          records: records.slice(endIndex - 1000, endIndex),
          pageToken: endIndex < records.length ? String(endIndex) : last,
        };
      });
      library.getGrantedPermissions.mockResolvedValue([
        { accessType: 'read', recordType: 'BloodGlucose' },
      ]);
      const services = await createTestServices({ settings: { grantedTypes: ['glucose'] } });

      await syncHealthData({ ...services, healthHub: createDeviceHealthHub() });

      expect(library.readRecords).toHaveBeenCalledTimes(3);
      expect(await listStoredCopies(services)).toHaveLength(2500);
    },
  );

  test('steps are aggregated over the window', async () => {
    library.aggregateRecord.mockResolvedValue({ COUNT_TOTAL: 9214, dataOrigins: ['android'] });

    const total = await createDeviceHealthHub().aggregateSteps(WINDOW);

    expect(total).toEqual({ count: 9214, dataOrigins: ['android'] });
    expect(library.aggregateRecord).toHaveBeenCalledWith({
      recordType: 'Steps',
      timeRangeFilter: TIME_RANGE_FILTER,
    });
  });
});

describe('changes', () => {
  test('a token covers one record type', async () => {
    expect(await createDeviceHealthHub().createChangesToken('sleep')).toBe('next-token');
    expect(library.getChanges).toHaveBeenCalledWith({ recordTypes: ['SleepSession'] });
  });

  test('a page has its upsertions and deletions', async () => {
    library.getChanges.mockResolvedValue({
      ...NO_CHANGES,
      upsertionChanges: [{ record: { ...GLUCOSE, recordType: 'BloodGlucose' } }],
      deletionChanges: [{ recordId: 'record-2' }],
      hasMore: true,
    });

    expect(await createDeviceHealthHub().getChanges('glucose', 'token')).toMatchObject({
      upsertedRecords: [{ id: 'record-1', value: 90 }],
      deletedRecordIds: ['record-2'],
      nextChangesToken: 'next-token',
      hasMore: true,
    });
  });

  test('an expired token rejects', async () => {
    library.getChanges.mockResolvedValue({ ...NO_CHANGES, changesTokenExpired: true });

    await expect(createDeviceHealthHub().getChanges('glucose', 'token')).rejects.toMatchObject({
      reason: 'tokenExpired',
    });
  });
});

describe('access', () => {
  test.each([
    [1, 'unavailable'],
    [2, 'updateRequired'],
    [3, 'available'],
  ])('SDK status %i is %s', async (code, status) => {
    library.getSdkStatus.mockResolvedValue(code);

    expect(await createDeviceHealthHub().getStatus()).toBe(status);
  });

  test('a suppressed dialog keeps the earlier read grants', async () => {
    library.getGrantedPermissions.mockResolvedValue([
      { accessType: 'read', recordType: 'Steps' },
      { accessType: 'read', recordType: 'StepsCadence' },
      { accessType: 'write', recordType: 'Weight' },
    ]);

    expect(await createDeviceHealthHub().requestTypes(['sleep'])).toEqual(['steps']);
    expect(library.requestPermission).toHaveBeenCalledWith([
      { accessType: 'read', recordType: 'SleepSession' },
    ]);
  });

  test('an empty request never reaches the library', async () => {
    await createDeviceHealthHub().requestTypes([]);

    expect(library.requestPermission).not.toHaveBeenCalled();
  });

  test('a failed initialization opens no settings, and is tried again', async () => {
    const hub = createDeviceHealthHub();
    library.initialize.mockRejectedValueOnce(new Error('Service not available'));

    await expect(hub.openSettings()).rejects.toThrow();
    await hub.openSettings();

    expect(library.openHealthConnectSettings).toHaveBeenCalledTimes(1);
  });
});

describe('errors', () => {
  test.each([
    ['SERVICE_UNAVAILABLE', 'API call quota exceeded, availableQuota: 0', 'quota'],
    ['UNDERLYING_ERROR', 'Rate limited request quota has been exceeded.', 'quota'],
    ['PERMISSION_ERROR', 'Caller does not have permission', 'permission'],
    ['ARGUMENT_VALIDATION_ERROR', 'startTime must be before endTime.', 'invalidRecord'],
    ['IO_EXCEPTION', 'disk error', 'unknown'],
  ])('%s with "%s" has the reason %s', async (code, message, reason) => {
    library.readRecords.mockRejectedValue(Object.assign(new Error(message), { code }));

    const page = createDeviceHealthHub().readRecords('hrv', WINDOW, null);

    await expect(page).rejects.toMatchObject({ reason });
  });

  test('a synchronous throw becomes a rejection', async () => {
    library.getSdkStatus.mockImplementation(() => {
      throw new Error('not linked');
    });

    await expect(createDeviceHealthHub().getStatus()).rejects.toMatchObject({ reason: 'unknown' });
  });
});
