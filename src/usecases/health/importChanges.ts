import { upsertSyncStates } from '../../db/queries/syncStates';
import { getRangeEndingOn } from '../../domain/dates/localDate';
import { addMinutes, getLocalDate } from '../../domain/dates/zonedTime';
import type { HubRecord } from '../../domain/health/hubRecord';
import { listStepDays } from '../../domain/health/stepDays';
import {
  markMissedDatesUnread,
  RECENT_DAY_COUNT,
  type SyncState,
} from '../../domain/health/syncState';
import { hasHubErrorReason, type ChangesPage } from '../../services/healthHub/healthHub';
import { listStoredSteps, readStepTotals } from './readStepTotals';
import {
  callHub,
  forEachPage,
  type HubPage,
  type SyncContext,
  type WritePage,
} from './syncContext';
import { writeRecordPage } from './writeRecordPage';

async function isStillInHub(context: SyncContext, { id, start }: HubRecord): Promise<boolean> {
  const window = { startAt: start.instant, endAt: addMinutes(start.instant, 1) };
  const recordIds: string[] = [];
  await forEachPage(context, window, (records) => {
    recordIds.push(...records.map((record) => record.id));
  });
  return recordIds.includes(id);
}

/** Keeps each record's last version, and asks the hub about ids that were upserted and deleted. */
async function resolveChanges(context: SyncContext, changes: ChangesPage): Promise<HubPage> {
  const recordsById = new Map(changes.upsertedRecords.map((record) => [record.id, record]));
  const deletedRecordIds: string[] = [];
  for (const recordId of new Set(changes.deletedRecordIds)) {
    const record = recordsById.get(recordId);
    if (record && (await isStillInHub(context, record))) continue;
    recordsById.delete(recordId);
    deletedRecordIds.push(recordId);
  }
  return { records: [...recordsById.values()], deletedRecordIds };
}

/** A deletion names no date and an update no former date, so all recent totals are read again. */
async function readStepChanges(context: SyncContext, changes: ChangesPage): Promise<WritePage> {
  const { clock } = context;
  const recentRange = getRangeEndingOn(getLocalDate(clock.getNow()), RECENT_DAY_COUNT);
  return readStepTotals(context, [
    ...listStepDays(changes.upsertedRecords, clock.getOffsetMinutes),
    ...(await listStoredSteps(context, recentRange)),
  ]);
}

async function prepareWrite(context: SyncContext, changes: ChangesPage): Promise<WritePage | null> {
  if (changes.upsertedRecords.length + changes.deletedRecordIds.length === 0) return null;
  if (context.type === 'steps') return readStepChanges(context, changes);
  const page = await resolveChanges(context, changes);
  return (transaction) => writeRecordPage(transaction, context, page);
}

/** Applies the hub's change log, committing each page with its token. Returns the new state. */
export async function importChanges(
  context: SyncContext,
  storedState: SyncState,
): Promise<SyncState> {
  const { database, healthHub, clock, type, signal } = context;
  const today = getLocalDate(clock.getNow());
  let state = storedState;
  const commitState = async (nextState: SyncState, writePage?: WritePage | null): Promise<void> => {
    await database.runTransaction(async (transaction) => {
      await writePage?.(transaction);
      await upsertSyncStates(transaction, [nextState]);
    });
    state = nextState;
  };

  try {
    for (let hasMore = true; hasMore;) {
      const changes = await callHub(signal, () => healthHub.getChanges(type, state.changesToken));
      hasMore = changes.hasMore;
      const syncedDate = hasMore ? state.syncedDate : today;
      const nextState = { ...state, changesToken: changes.nextChangesToken, syncedDate };
      await commitState(nextState, await prepareWrite(context, changes));
    }
  } catch (error) {
    // A page with a malformed record fails forever, so its token is as useless as an expired one.
    if (!hasHubErrorReason(error, 'tokenExpired', 'invalidRecord')) throw error;
    const changesToken = await callHub(signal, () => healthHub.createChangesToken(type));
    await commitState({ ...markMissedDatesUnread(state, today), changesToken, syncedDate: today });
  }
  return state;
}
