import { upsertSyncStates } from '../../db/queries/syncStates';
import { countDaysBetween } from '../../domain/dates/localDate';
import { getLocalDate } from '../../domain/dates/zonedTime';
import {
  createSyncState,
  getUnreadRange,
  takeUnreadChunk,
  type SyncState,
} from '../../domain/health/syncState';
import { importChanges } from './importChanges';
import { importDates } from './importDates';
import { callHub, loadSyncState, type SyncContext } from './syncContext';

function storeSyncState({ database }: SyncContext, state: SyncState): Promise<void> {
  return database.runTransaction((transaction) => upsertSyncStates(transaction, [state]));
}

/** The token precedes the first read, so that no change made during that read is lost. */
async function startFirstSync(context: SyncContext): Promise<SyncState> {
  const { healthHub, clock, type, signal } = context;
  const changesToken = await callHub(signal, () => healthHub.createChangesToken(type));
  const state = createSyncState(type, changesToken, clock.getNow());
  await storeSyncState(context, state);
  return state;
}

async function importNextChunk(context: SyncContext, state: SyncState): Promise<SyncState> {
  const step = takeUnreadChunk(state, getLocalDate(context.clock.getNow()));
  if (!step) return state;
  await importDates(context, step.chunk);
  await storeSyncState(context, step.nextState);
  return step.nextState;
}

/** Imports the type's changes and the newest chunk of its unread dates. */
export async function syncRecentRecords(context: SyncContext): Promise<void> {
  const storedState = await loadSyncState(context);
  const state = await (storedState ? importChanges(context, storedState) : startFirstSync(context));
  await importNextChunk(context, state);
}

/** Imports the remaining unread dates, newest first, reporting a fraction before each chunk. */
export async function syncOlderRecords(
  context: SyncContext,
  reportFraction: (fraction: number) => void,
): Promise<void> {
  const today = getLocalDate(context.clock.getNow());
  const countUnreadDays = (state: SyncState): number => {
    const range = getUnreadRange(state, today);
    return range ? countDaysBetween(range.startDate, range.endDate) + 1 : 0;
  };
  let state = await loadSyncState(context);
  if (!state) return;
  const totalDayCount = countUnreadDays(state);
  while (state.unreadStartDate !== null) {
    reportFraction(1 - countUnreadDays(state) / totalDayCount);
    state = await importNextChunk(context, state);
  }
}
