import { addDays, listDates } from '../dates/localDate';
import {
  getLocalDate,
  resolveWallClockTime,
  type GetOffsetMinutes,
  type Instant,
  type ZonedTime,
} from '../dates/zonedTime';

export const REMINDER_CONTENT = {
  title: 'A moment for today?',
  body: 'Add a piece to your picture.',
};

export const DEFAULT_REMINDER_MINUTE_OF_DAY = 20 * 60;

/**
 * A repeating notification cannot skip a day, so each day has its own. They cover this many days
 * after the app was last opened; Android allows an app 500 alarms.
 */
export const REMINDER_DAY_COUNT = 60;

interface ReminderPlan {
  now: ZonedTime;
  minuteOfDay: number;
  /** True if today has a user-entered record. */
  isTodayLogged: boolean;
  getOffsetMinutes: GetOffsetMinutes;
}

/** Returns the future instants at which the reminder is due, in ascending order. */
export function listReminderInstants(plan: ReminderPlan): Instant[] {
  const { now, minuteOfDay, isTodayLogged, getOffsetMinutes } = plan;
  const today = getLocalDate(now);
  const startDate = isTodayLogged ? addDays(today, 1) : today;
  return listDates({ startDate, endDate: addDays(today, REMINDER_DAY_COUNT) })
    .map((localDate) => resolveWallClockTime(localDate, minuteOfDay, getOffsetMinutes).instant)
    .filter((instant) => instant > now.instant);
}
