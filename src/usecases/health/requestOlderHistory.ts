import { listSyncStates, upsertSyncStates } from '../../db/queries/syncStates';
import { addDays, type DateRange, type LocalDate } from '../../domain/dates/localDate';
import { createZonedTime, getLocalDate } from '../../domain/dates/zonedTime';
import { listEnabledTypes } from '../../domain/health/healthTypes';
import { getRangeWindow, markUnreadSince, RECENT_DAY_COUNT } from '../../domain/health/syncState';
import { hasHubErrorReason } from '../../services/healthHub/healthHub';
import type { SyncServices } from './syncHealthData';

async function hasRecords(services: SyncServices, range: DateRange): Promise<boolean> {
  const { healthHub, settingsStore, clock } = services;
  const window = getRangeWindow(range, clock.getOffsetMinutes);
  for (const type of listEnabledTypes(settingsStore.getValue())) {
    try {
      if ((await healthHub.readRecords(type, window, null)).records.length > 0) return true;
    } catch (error) {
      if (hasHubErrorReason(error, 'invalidRecord')) return true;
      if (!hasHubErrorReason(error, 'permission')) throw error;
    }
  }
  return false;
}

/**
 * Asks for access to past data, and makes the next sync read from startDate. Returns false, and
 * changes nothing, if the hub shares no record from before the 30 days that need no such access:
 * the hub does not report a refusal, and would cut off the totals of the first readable day.
 */
export async function requestOlderHistory(
  services: SyncServices,
  startDate: LocalDate,
): Promise<boolean> {
  const { database, healthHub, jobRunner, clock } = services;
  await healthHub.requestHistoryAccess();
  const states = await database.runTransaction(listSyncStates);
  const [firstSyncAt] = states.map((state) => state.firstSyncAt).sort();
  if (firstSyncAt === undefined) return false;
  const firstSyncDate = getLocalDate(
    createZonedTime(Date.parse(firstSyncAt), clock.getOffsetMinutes),
  );
  const endDate = addDays(firstSyncDate, -RECENT_DAY_COUNT - 1);
  if (startDate <= endDate && !(await hasRecords(services, { startDate, endDate }))) return false;

  // A running sync would overwrite the states with its own.
  await jobRunner.runWithJobsSuspended(['sync'], () =>
    database.runTransaction(async (transaction) => {
      const currentStates = await listSyncStates(transaction);
      await upsertSyncStates(
        transaction,
        currentStates.map((state) => markUnreadSince(state, startDate)),
      );
    }),
  );
  return true;
}
