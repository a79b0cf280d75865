import { replaceSkippedRecords } from '../../db/queries/syncStates';
import {
  addDays,
  countDaysBetween,
  listDates,
  type DateRange,
  type LocalDate,
} from '../../domain/dates/localDate';
import type { HealthType } from '../../domain/health/healthTypes';
import { listStepDays } from '../../domain/health/stepDays';
import { getRangeWindow } from '../../domain/health/syncState';
import { hasHubErrorReason } from '../../services/healthHub/healthHub';
import { readStepTotals } from './readStepTotals';
import { forEachPage, type SyncContext, type WritePage } from './syncContext';
import { writeRecordPage } from './writeRecordPage';

function getUnreadableDayId(type: HealthType, localDate: LocalDate): string {
  return `day:${type}:${localDate}`;
}

async function importPages(context: SyncContext, range: DateRange): Promise<void> {
  const { database, clock, type } = context;
  await forEachPage(context, getRangeWindow(range, clock.getOffsetMinutes), async (records) => {
    const writePage: WritePage =
      type === 'steps'
        ? await readStepTotals(context, listStepDays(records, clock.getOffsetMinutes))
        : (transaction) => writeRecordPage(transaction, context, { records, deletedRecordIds: [] });
    await database.runTransaction(writePage);
  });
  const dayIds = listDates(range).map((localDate) => getUnreadableDayId(type, localDate));
  await database.runTransaction((transaction) => replaceSkippedRecords(transaction, dayIds, []));
}

/** The step total of such a day may still be available; any other type loses the day. */
async function importUnreadableDay(context: SyncContext, localDate: LocalDate): Promise<void> {
  const { database, type } = context;
  const day = { id: getUnreadableDayId(type, localDate), type, reason: 'unreadable' as const };
  await database.runTransaction(
    type === 'steps'
      ? await readStepTotals(context, [{ localDate, offsetMinutes: null }])
      : (transaction) => replaceSkippedRecords(transaction, [], [day]),
  );
}

/** Imports the records that start in the range, bisecting it around any malformed record. */
export async function importDates(context: SyncContext, range: DateRange): Promise<void> {
  try {
    await importPages(context, range);
  } catch (error) {
    if (!hasHubErrorReason(error, 'invalidRecord')) throw error;
    const { startDate, endDate } = range;
    if (startDate >= endDate) return importUnreadableDay(context, startDate);
    const middleDate = addDays(startDate, Math.floor(countDaysBetween(startDate, endDate) / 2));
    await importDates(context, { startDate, endDate: middleDate });
    await importDates(context, { startDate: addDays(middleDate, 1), endDate });
  }
}
