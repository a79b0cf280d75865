import { minutesInDay } from 'date-fns/constants';
import { median } from 'simple-statistics';
import { addDays, type LocalDate } from '../dates/localDate';
import {
  addMinutes,
  createZonedTime,
  getLocalDate,
  getMinuteOfDay,
  resolveWallClockTime,
  type GetOffsetMinutes,
  type ZonedTime,
} from '../dates/zonedTime';
import { getDisplayTime, type EntryOf } from '../entries/entry';
import type { EntryFormContext } from './entryForm';
import { changeWallClockTime } from './timeInput';

export interface SleepTimes {
  start: ZonedTime;
  end: ZonedTime;
}

/** A sleep session as the user enters it: two clock times and the date of waking. */
export interface SleepSchedule {
  wakeDate: LocalDate;
  bedMinuteOfDay: number;
  wakeMinuteOfDay: number;
}

const MIN_NIGHT_MINUTES = 180;
const ROUNDING_MINUTES = 5;
const DEFAULT_NIGHT = { wakeMinuteOfDay: 7 * 60, durationMin: 8 * 60 };

function getBedDate({ wakeDate, bedMinuteOfDay, wakeMinuteOfDay }: SleepSchedule): LocalDate {
  return bedMinuteOfDay > wakeMinuteOfDay ? addDays(wakeDate, -1) : wakeDate;
}

export function getSleepSchedule({ start, end }: SleepTimes): SleepSchedule {
  return {
    wakeDate: getLocalDate(end),
    bedMinuteOfDay: getMinuteOfDay(start),
    wakeMinuteOfDay: getMinuteOfDay(end),
  };
}

/** Applies changes. The bedtime falls on whichever date puts it in the day before waking. */
export function changeSleepTimes(
  times: SleepTimes,
  changes: Partial<SleepSchedule>,
  getOffsetMinutes: GetOffsetMinutes,
): SleepTimes {
  const schedule = { ...getSleepSchedule(times), ...changes };
  const { wakeDate, bedMinuteOfDay, wakeMinuteOfDay } = schedule;
  return {
    start: changeWallClockTime(times.start, getBedDate(schedule), bedMinuteOfDay, getOffsetMinutes),
    end: changeWallClockTime(times.end, wakeDate, wakeMinuteOfDay, getOffsetMinutes),
  };
}

function getUsualNight(sessions: readonly EntryOf<'sleep'>[]): typeof DEFAULT_NIGHT {
  const nights = sessions.filter((session) => session.durationMin >= MIN_NIGHT_MINUTES);
  if (nights.length === 0) return DEFAULT_NIGHT;
  const getRoundedMedian = (minutes: number[]): number =>
    Math.floor(median(minutes) / ROUNDING_MINUTES) * ROUNDING_MINUTES;
  return {
    wakeMinuteOfDay: getRoundedMedian(nights.map(getDisplayTime).map(getMinuteOfDay)),
    durationMin: getRoundedMedian(nights.map((night) => night.durationMin)),
  };
}

/** Returns the user's usual night that ends on the form's day, but no later than now. */
export function getDefaultSleepTimes(context: EntryFormContext<'sleep'>): SleepTimes {
  const { recentEntries, defaultTime, now, getOffsetMinutes } = context;
  const { wakeMinuteOfDay, durationMin } = getUsualNight(recentEntries);
  const wakeDate = getLocalDate(defaultTime);
  const bedMinuteOfDay = (wakeMinuteOfDay - durationMin + minutesInDay) % minutesInDay;
  const bedDate = getBedDate({ wakeDate, bedMinuteOfDay, wakeMinuteOfDay });
  const start = resolveWallClockTime(bedDate, bedMinuteOfDay, getOffsetMinutes);
  const end = resolveWallClockTime(wakeDate, wakeMinuteOfDay, getOffsetMinutes);
  if (end.instant <= now) return { start, end };

  const currentMinute = resolveWallClockTime(
    wakeDate,
    getMinuteOfDay(defaultTime),
    getOffsetMinutes,
  );
  if (start.instant < currentMinute.instant) return { start, end: currentMinute };
  const startAt = addMinutes(currentMinute.instant, -durationMin);
  return { start: createZonedTime(Date.parse(startAt), getOffsetMinutes), end: currentMinute };
}
