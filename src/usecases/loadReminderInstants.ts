import { hasUserEnteredRecord } from '../db/queries/hasUserEnteredRecord';
import { getLocalDate, type Instant } from '../domain/dates/zonedTime';
import { listReminderInstants } from '../domain/reminders/reminders';
import type { Services } from './services';

/** Returns the instants at which the reminder is due; none if minuteOfDay is null. */
export async function loadReminderInstants(
  { database, clock }: Pick<Services, 'database' | 'clock'>,
  minuteOfDay: number | null,
): Promise<Instant[]> {
  if (minuteOfDay === null) return [];
  const now = clock.getNow();
  const isTodayLogged = await database.runTransaction((transaction) =>
    hasUserEnteredRecord(transaction, getLocalDate(now)),
  );
  const { getOffsetMinutes } = clock;
  return listReminderInstants({ now, minuteOfDay, isTodayLogged, getOffsetMinutes });
}
