import type { LocalDate } from './localDate';
import {
  getLocalDate,
  getMinuteOfDay,
  resolveWallClockTime,
  type GetOffsetMinutes,
  type ZonedTime,
} from './zonedTime';

/** Returns the time for a new record: the current time of day on a past localDate, else now. */
export function getDefaultTime(
  localDate: LocalDate | undefined,
  now: ZonedTime,
  getOffsetMinutes: GetOffsetMinutes,
): ZonedTime {
  return localDate && localDate < getLocalDate(now)
    ? resolveWallClockTime(localDate, getMinuteOfDay(now), getOffsetMinutes)
    : now;
}
