import {
  aggregateRecord,
  getChanges,
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  openHealthConnectSettings,
  readRecords,
  requestPermission,
  SdkAvailabilityStatus,
  type ReadRecordsOptions,
} from 'react-native-health-connect';
import { createSerialQueue } from '../../domain/createSerialQueue';
import { HEALTH_TYPES, type HealthType } from '../../domain/health/healthTypes';
import type { TimeWindow } from '../../domain/health/hubRecord';
import { convertNativeRecord, NATIVE_RECORD_TYPES, type NativeRecord } from './convertNativeRecord';
import { HealthHubError, type HealthHub, type HubErrorReason, type HubStatus } from './healthHub';

const PAGE_SIZE = 1000;

const STATUSES_BY_CODE: Readonly<Record<number, HubStatus>> = {
  [SdkAvailabilityStatus.SDK_AVAILABLE]: 'available',
  [SdkAvailabilityStatus.SDK_UNAVAILABLE_PROVIDER_UPDATE_REQUIRED]: 'updateRequired',
};

function getErrorReason(error: unknown): HubErrorReason {
  const { code, message = '' } = error as { code?: string; message?: string };
  // An exhausted quota has no code of its own, and its code differs between Android versions.
  if (/quota/i.test(message)) return 'quota';
  if (code === 'PERMISSION_ERROR') return 'permission';
  return code === 'ARGUMENT_VALIDATION_ERROR' ? 'invalidRecord' : 'unknown';
}

/** The library can also throw synchronously. Its messages can quote a record, so none is kept. */
async function callLibrary<Result>(runCall: () => Promise<Result> | Result): Promise<Result> {
  try {
    return await runCall();
  } catch (error) {
    throw new HealthHubError(getErrorReason(error));
  }
}

function createTimeRangeFilter(window: TimeWindow): ReadRecordsOptions['timeRangeFilter'] {
  return { operator: 'between', startTime: window.startAt, endTime: window.endAt };
}

export function createDeviceHealthHub(): HealthHub {
  // The native side has one result channel for all permission dialogs.
  const enqueueDialog = createSerialQueue();
  let isInitialized = false;

  const callClient = <Result>(runCall: () => Promise<Result> | Result): Promise<Result> =>
    callLibrary(async () => {
      isInitialized ||= await initialize();
      return runCall();
    });

  const listGrantedTypes = async (): Promise<HealthType[]> => {
    const permissions = await callClient(getGrantedPermissions);
    return HEALTH_TYPES.filter((type) =>
      permissions.some(
        ({ accessType, recordType }) =>
          accessType === 'read' && recordType === NATIVE_RECORD_TYPES[type],
      ),
    );
  };

  const showPermissionDialog: typeof requestPermission = (permissions) =>
    enqueueDialog(() => callClient(() => requestPermission(permissions)));

  return {
    getStatus: async () => STATUSES_BY_CODE[await callLibrary(getSdkStatus)] ?? 'unavailable',
    listGrantedTypes,
    requestTypes: async (types) => {
      // The native call has no exception handler, so an empty request would crash the app.
      if (types.length > 0) {
        await showPermissionDialog(
          types.map((type) => ({ accessType: 'read', recordType: NATIVE_RECORD_TYPES[type] })),
        );
      }
      // A suppressed dialog resolves with an empty list even if earlier grants exist.
      return listGrantedTypes();
    },
    requestHistoryAccess: async () => {
      await showPermissionDialog([{ accessType: 'read', recordType: 'ReadHealthDataHistory' }]);
    },
    // The native call crashes without Health Connect, in which case `initialize` rejects first.
    openSettings: () => callClient(openHealthConnectSettings),
    readRecords: async (type, window, pageToken) => {
      const page = await callClient(() =>
        readRecords(NATIVE_RECORD_TYPES[type], {
          timeRangeFilter: createTimeRangeFilter(window),
          pageSize: PAGE_SIZE,
          ...(pageToken && { pageToken }),
        }),
      );
      return {
        records: page.records.map((record) => convertNativeRecord(type, record)),
        // The last page's token is null or, up to Android 13, an empty string.
        nextPageToken: page.pageToken || null,
      };
    },
    createChangesToken: async (type) => {
      const page = await callClient(() => getChanges({ recordTypes: [NATIVE_RECORD_TYPES[type]] }));
      return page.nextChangesToken;
    },
    getChanges: async (type, changesToken) => {
      const page = await callClient(() => getChanges({ changesToken }));
      if (page.changesTokenExpired) throw new HealthHubError('tokenExpired');
      return {
        upsertedRecords: page.upsertionChanges.map(({ record }) =>
          convertNativeRecord(type, record as NativeRecord<typeof type>),
        ),
        deletedRecordIds: page.deletionChanges.map(({ recordId }) => recordId),
        nextChangesToken: page.nextChangesToken,
        hasMore: page.hasMore,
      };
    },
    aggregateSteps: async (window) => {
      const result = await callClient(() =>
        aggregateRecord({ recordType: 'Steps', timeRangeFilter: createTimeRangeFilter(window) }),
      );
      return { count: result.COUNT_TOTAL, dataOrigins: result.dataOrigins };
    },
  };
}
