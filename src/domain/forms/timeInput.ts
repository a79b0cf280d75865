import { z } from 'zod';
import type { LocalDate } from '../dates/localDate';
import {
  getLocalDate,
  getMinuteOfDay,
  isInFuture,
  resolveWallClockTime,
  type GetOffsetMinutes,
  type Instant,
  type ZonedTime,
} from '../dates/zonedTime';

export function createPastTimeSchema(now: Instant): z.ZodType<ZonedTime, ZonedTime> {
  return z
    .object({ instant: z.string(), offsetMinutes: z.number() })
    .refine(
      (time) => !isInFuture(time.instant, now),
      'This time is in the future. Choose an earlier one.',
    );
}

/**
 * Returns the time that the user picked in place of `time`, or `time` itself if it already shows
 * those values. A time recorded in another zone keeps its offset, so that a correction made after
 * travel does not also shift it by the difference between the zones.
 */
export function changeWallClockTime(
  time: ZonedTime,
  localDate: LocalDate,
  minuteOfDay: number,
  getOffsetMinutes: GetOffsetMinutes,
): ZonedTime {
  if (localDate === getLocalDate(time) && minuteOfDay === getMinuteOfDay(time)) return time;
  const isInDeviceZone = getOffsetMinutes(Date.parse(time.instant)) === time.offsetMinutes;
  return resolveWallClockTime(
    localDate,
    minuteOfDay,
    isInDeviceZone ? getOffsetMinutes : () => time.offsetMinutes,
  );
}
