import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { groupIntervals, measureUnionMinutes } from '../dates/intervals';
import type { LocalDate } from '../dates/localDate';
import { getMinuteOfDay, type ZonedTime } from '../dates/zonedTime';
import { getDisplayTime, getStartTime, type EntryOf } from '../entries/entry';
import { resolveStages, type SessionInterval, type StageInterval } from './sleepStages';

const SEPARATING_GAP_MS = 2 * millisecondsInHour;
const MAX_NAP_MINUTES = 180;
const EARLIEST_NAP_MINUTE_OF_DAY = 8 * 60;
const LATEST_NAP_MINUTE_OF_DAY = 20 * 60;

/** One night or nap: the sessions, from any source, that are less than two hours apart. */
export interface SleepPeriod {
  /** The date on which the last session ends. An earlier fragment may be stored a day earlier. */
  localDate: LocalDate;
  start: ZonedTime;
  end: ZonedTime;
  /** In order of start. */
  sessions: EntryOf<'sleep'>[];
  /** The union of the sessions; gaps between fragments are left out. */
  sleepMinutes: number;
  /** Empty if no source recorded stages. */
  stages: StageInterval[];
  /** At most three hours long, and begun in the daytime. */
  isNap: boolean;
}

function convertToInterval(session: EntryOf<'sleep'>): SessionInterval {
  const startMs = Date.parse(session.startAt);
  const endMs = session.endAt
    ? Date.parse(session.endAt)
    : startMs + session.durationMin * millisecondsInMinute;
  return { session, startMs, endMs };
}

function createSleepPeriod(intervals: readonly SessionInterval[]): SleepPeriod {
  const first = intervals.reduce((a, b) => (b.startMs < a.startMs ? b : a)).session;
  const last = intervals.reduce((a, b) => (b.endMs > a.endMs ? b : a)).session;
  const start = getStartTime(first);
  const startMinuteOfDay = getMinuteOfDay(start);
  const sleepMinutes = Math.round(measureUnionMinutes(intervals));
  return {
    localDate: last.localDate,
    start,
    end: getDisplayTime(last),
    sessions: intervals.map(({ session }) => session),
    sleepMinutes,
    stages: resolveStages(intervals),
    isNap:
      sleepMinutes <= MAX_NAP_MINUTES &&
      startMinuteOfDay >= EARLIEST_NAP_MINUTE_OF_DAY &&
      startMinuteOfDay < LATEST_NAP_MINUTE_OF_DAY,
  };
}

/** Returns the nights and naps in chronological order. */
export function listSleepPeriods(sessions: readonly EntryOf<'sleep'>[]): SleepPeriod[] {
  return groupIntervals(sessions.map(convertToInterval), SEPARATING_GAP_MS).map(createSleepPeriod);
}
