import { minutesInDay } from 'date-fns/constants';
import { createStore, type Store } from '../src/domain/createStore';
import { addMinutes, getElapsedMinutes, type Instant } from '../src/domain/dates/zonedTime';
import type { HealthType } from '../src/domain/health/healthTypes';
import type { HubRecord, TimeWindow } from '../src/domain/health/hubRecord';
import type { Clock } from '../src/services/clock';
import {
  HealthHubError,
  type ChangesPage,
  type HealthHub,
  type HubStatus,
  type RecordPage,
  type StepTotal,
} from '../src/services/healthHub/healthHub';
import { aggregateStepRecords } from './helpers/aggregateStepRecords';

export const DIALOG_ANSWERS = ['allowAll', 'allowFirstHalf', 'deny'] as const;
export const HUB_FAULTS = ['none', 'quota', 'unknown', 'stall'] as const;

const THIRTY_DAYS_IN_MINUTES = 30 * minutesInDay;
const MAX_REFUSAL_COUNT = 2;

interface Change {
  type: HealthType;
  recordId: string;
  isDeletion: boolean;
}

type HubFault = (typeof HUB_FAULTS)[number];

/** `stall` delays the call until the fault changes. */
async function applyFault(store: Store<HubFault>): Promise<void> {
  if (store.getValue() === 'stall') await new Promise<void>((resolve) => store.subscribe(resolve));
  const fault = store.getValue();
  if (fault === 'quota' || fault === 'unknown') throw new HealthHubError(fault);
}

/** An in-memory Health Connect with its paging, change log, permissions and failures. */
export class FakeHealthHub implements HealthHub {
  readonly status = createStore<HubStatus>('available');
  readonly dialogAnswer = createStore<(typeof DIALOG_ANSWERS)[number]>('allowAll');
  /** Applies to every read. */
  readonly fault = createStore<HubFault>('none');
  readonly statusFault = createStore<HubFault>('none');
  readonly grantedTypes = createStore<HealthType[]>([]);
  /** Runs before each read. A test can throw from it, or change the hub in the middle of a sync. */
  onRead: (type: HealthType) => void | Promise<void> = () => undefined;
  /** A page that contains one of these records rejects. */
  readonly invalidRecordIds = new Set<string>();
  doInvalidRecordsFailAggregates = false;
  pageSize = 1000;
  hasHistoryAccess = false;
  settingsOpenCount = 0;

  private readonly records = new Map<string, HubRecord>();
  private readonly changes: Change[] = [];
  private readonly tokens = new Map<string, { changeIndex: number; createdAt: Instant }>();
  private refusalCount = 0;
  private firstGrantAt: Instant | null = null;

  constructor(private readonly clock: Clock) {}

  /** Inserts records, or updates those whose id exists, as a source app does. */
  upsertRecords(records: readonly HubRecord[]): void {
    for (const record of records) {
      this.records.set(record.id, record);
      this.changes.push({ type: record.type, recordId: record.id, isDeletion: false });
    }
  }

  deleteRecord(recordId: string): void {
    const record = this.records.get(recordId);
    if (record) this.changes.push({ type: record.type, recordId, isDeletion: true });
    this.records.delete(recordId);
  }

  listRecords(): HubRecord[] {
    return [...this.records.values()];
  }

  grantTypes(types: readonly HealthType[]): void {
    this.firstGrantAt ??= this.clock.getNow().instant;
    this.grantedTypes.setValue([...new Set([...this.grantedTypes.getValue(), ...types])]);
  }

  resetRefusalCount(): void {
    this.refusalCount = 0;
  }

  expireTokens(): void {
    this.tokens.clear();
  }

  async getStatus(): Promise<HubStatus> {
    await applyFault(this.statusFault);
    return this.status.getValue();
  }

  async listGrantedTypes(): Promise<HealthType[]> {
    if (this.status.getValue() !== 'available') throw new HealthHubError('unknown');
    return this.grantedTypes.getValue();
  }

  async requestTypes(types: readonly HealthType[]): Promise<HealthType[]> {
    const answer = this.dialogAnswer.getValue();
    if (answer === 'deny' || this.refusalCount >= MAX_REFUSAL_COUNT) this.refusalCount += 1;
    else this.grantTypes(answer === 'allowAll' ? types : types.slice(0, types.length / 2));
    return this.listGrantedTypes();
  }

  async requestHistoryAccess(): Promise<void> {
    this.hasHistoryAccess ||= this.dialogAnswer.getValue() !== 'deny';
  }

  async openSettings(): Promise<void> {
    this.settingsOpenCount += 1;
  }

  async readRecords(
    type: HealthType,
    window: TimeWindow,
    pageToken: string | null,
  ): Promise<RecordPage> {
    await this.beginRead(type);
    const { startAt, endAt } = this.limitToReadableTime(window);
    const getSortKey = (record: HubRecord): string => record.start.instant + record.id;
    const remainingRecords = this.listRecords()
      .filter((record) => record.type === type && getSortKey(record) > (pageToken ?? ''))
      .filter(({ start }) => start.instant >= startAt && start.instant < endAt)
      .sort((first, second) => (getSortKey(first) < getSortKey(second) ? -1 : 1));
    const records = this.rejectInvalidRecords(remainingRecords.slice(0, this.pageSize));
    const lastRecord = remainingRecords.length > records.length ? records.at(-1) : undefined;
    return { records, nextPageToken: lastRecord ? getSortKey(lastRecord) : null };
  }

  async createChangesToken(type: HealthType): Promise<string> {
    await this.beginRead(type);
    return this.createToken(this.changes.length);
  }

  async getChanges(type: HealthType, changesToken: string): Promise<ChangesPage> {
    await this.beginRead(type);
    const token = this.tokens.get(changesToken);
    const now = this.clock.getNow().instant;
    if (!token || getElapsedMinutes(token.createdAt, now) > THIRTY_DAYS_IN_MINUTES) {
      throw new HealthHubError('tokenExpired');
    }
    const endIndex = Math.min(token.changeIndex + this.pageSize, this.changes.length);
    const changes = this.changes
      .slice(token.changeIndex, endIndex)
      .filter((change) => change.type === type);
    const listIds = (isDeletion: boolean): string[] =>
      changes.filter((change) => change.isDeletion === isDeletion).map(({ recordId }) => recordId);
    return {
      // The change log holds ids, so an upsertion delivers the record's current version.
      upsertedRecords: this.rejectInvalidRecords(
        listIds(false).flatMap((recordId) => this.records.get(recordId) ?? []),
      ),
      deletedRecordIds: listIds(true),
      nextChangesToken: this.createToken(endIndex),
      hasMore: endIndex < this.changes.length,
    };
  }

  async aggregateSteps(window: TimeWindow): Promise<StepTotal> {
    await this.beginRead('steps');
    if (this.doInvalidRecordsFailAggregates) await this.readRecords('steps', window, null);
    return aggregateStepRecords(this.listRecords(), this.limitToReadableTime(window));
  }

  private async beginRead(type: HealthType): Promise<void> {
    await this.onRead(type);
    await applyFault(this.fault);
    if (!this.grantedTypes.getValue().includes(type)) throw new HealthHubError('permission');
  }

  private limitToReadableTime(window: TimeWindow): TimeWindow {
    if (this.hasHistoryAccess || !this.firstGrantAt) return window;
    const earliestAt = addMinutes(this.firstGrantAt, -THIRTY_DAYS_IN_MINUTES);
    return window.startAt < earliestAt ? { ...window, startAt: earliestAt } : window;
  }

  private rejectInvalidRecords(records: HubRecord[]): HubRecord[] {
    if (records.some(({ id }) => this.invalidRecordIds.has(id))) {
      throw new HealthHubError('invalidRecord');
    }
    return records;
  }

  /** Tokens are random, so that one stored by an earlier instance counts as expired. */
  private createToken(changeIndex: number): string {
    const token = Math.random().toString(36);
    this.tokens.set(token, { changeIndex, createdAt: this.clock.getNow().instant });
    return token;
  }
}
