import type { HealthType } from '../../domain/health/healthTypes';
import type { HubRecord, TimeWindow } from '../../domain/health/hubRecord';

export const HUB_STATUSES = ['available', 'unavailable', 'updateRequired'] as const;
export type HubStatus = (typeof HUB_STATUSES)[number];

export const HUB_STORE_URL =
  'https://play.google.com/store/apps/details?id=com.google.android.apps.healthdata';

export interface RecordPage {
  /** In ascending order of start time. */
  records: HubRecord[];
  nextPageToken: string | null;
}

/** The order between the two lists is unknown, and an id can be in both. */
export interface ChangesPage {
  upsertedRecords: HubRecord[];
  deletedRecordIds: string[];
  nextChangesToken: string;
  hasMore: boolean;
}

export interface StepTotal {
  /** 0 if the window has no steps. */
  count: number;
  dataOrigins: string[];
}

/** Read-only access to Health Connect. Every method rejects with `HealthHubError`. */
export interface HealthHub {
  getStatus: () => Promise<HubStatus>;
  listGrantedTypes: () => Promise<HealthType[]>;
  /** Shows the permission dialog, unless Android suppresses it after two refusals. */
  requestTypes: (types: readonly HealthType[]) => Promise<HealthType[]>;
  /** Asks for records from over 30 days before the first grant. The answer is not reported. */
  requestHistoryAccess: () => Promise<void>;
  openSettings: () => Promise<void>;
  /** Returns one page of the records that start in the window. */
  readRecords: (
    type: HealthType,
    window: TimeWindow,
    pageToken: string | null,
  ) => Promise<RecordPage>;
  /** Returns a token for the changes that follow this call. */
  createChangesToken: (type: HealthType) => Promise<string>;
  getChanges: (type: HealthType, changesToken: string) => Promise<ChangesPage>;
  /** Counts overlapping sources once, and prorates a record that crosses a bound of the window. */
  aggregateSteps: (window: TimeWindow) => Promise<StepTotal>;
}

/**
 * `permission` also occurs while the app is in the background. `invalidRecord` means that one
 * malformed record fails the whole page, on every attempt.
 */
export type HubErrorReason = 'permission' | 'quota' | 'tokenExpired' | 'invalidRecord' | 'unknown';

export class HealthHubError extends Error {
  constructor(readonly reason: HubErrorReason) {
    super(`Health Connect call failed with reason ${reason}`);
    this.name = 'HealthHubError';
  }
}

export function hasHubErrorReason(error: unknown, ...reasons: HubErrorReason[]): boolean {
  return error instanceof HealthHubError && reasons.includes(error.reason);
}
