import { minutesInDay } from 'date-fns/constants';
import { sum } from 'simple-statistics';
import type { LocalDate } from '../dates/localDate';
import {
  getElapsedMinutes,
  getLocalDate,
  getMinuteOfDay,
  type ZonedTime,
} from '../dates/zonedTime';
import type { Entry } from '../entries/entry';
import {
  getCategory,
  getStartMinute,
  listHabits,
  listUsualMinutes,
  type Habit,
  type RepeatableEntry,
} from './habits';

const MAX_SUGGESTION_COUNT = 12;
/** Within this distance of a usual time, the user is logging as it happens. */
const ON_TIME_MINUTES = 90;
/** An entry's weight halves at this distance from the current time of day. */
const HALF_WEIGHT_MINUTES = 120;
/** A habit that is due keeps this much weight, however long ago its usual time was. */
const MIN_DUE_TIME_WEIGHT = 0.5;
const HALF_LIFE_DAYS = 14;
/** The weight of a habit with no usual time left, or of a meal type that is logged already. */
const COMPLETED_WEIGHT = 0.25;

export interface Suggestion {
  key: string;
  /** The habit's latest entry, whose details a new entry copies. */
  template: RepeatableEntry;
  /** The usual minute of day at which to log a catch-up; null logs it at the current time. */
  catchUpMinute: number | null;
}

interface RankedSuggestion extends Suggestion {
  score: number;
  /** True if a usual time has come and nothing is logged for it. */
  isDue: boolean;
}

function getMinuteDistance(firstMinute: number, secondMinute: number): number {
  const distance = Math.abs(firstMinute - secondMinute);
  return Math.min(distance, minutesInDay - distance);
}

/** Removes, for each logged minute, the usual minute that is nearest to it. */
function listOpenMinutes(usualMinutes: number[], loggedMinutes: number[]): number[] {
  const openMinutes = [...usualMinutes];
  for (const loggedMinute of loggedMinutes) {
    const distances = openMinutes.map((minute) => getMinuteDistance(minute, loggedMinute));
    openMinutes.splice(distances.indexOf(Math.min(...distances)), 1);
  }
  return openMinutes;
}

function chooseCatchUpMinuteToday(openMinutes: number[], currentMinute: number): number | null {
  const isOnTime = openMinutes.some(
    (minute) => Math.abs(minute - currentMinute) <= ON_TIME_MINUTES,
  );
  return isOnTime ? null : (openMinutes.find((minute) => minute < currentMinute) ?? null);
}

/** Counts entries, each weighted by its age and by its distance from the current time of day. */
function getWeightedFrequency(entries: Entry[], now: ZonedTime, minTimeWeight: number): number {
  const currentMinute = getMinuteOfDay(now);
  return sum(
    entries.map((entry) => {
      const distance = getMinuteDistance(getStartMinute(entry), currentMinute);
      const timeWeight = 1 / (1 + (distance / HALF_WEIGHT_MINUTES) ** 2);
      const ageDays = getElapsedMinutes(entry.startAt, now.instant) / minutesInDay;
      return Math.max(minTimeWeight, timeWeight) * 0.5 ** (ageDays / HALF_LIFE_DAYS);
    }),
  );
}

function rankHabit(
  { key, latestEntry, entries }: Habit,
  loggedMealTypes: string[],
  date: LocalDate,
  now: ZonedTime,
): RankedSuggestion {
  const isToday = date === getLocalDate(now);
  const currentMinute = getMinuteOfDay(now);
  const usualMinutes = listUsualMinutes(entries.filter(({ localDate }) => localDate !== date));
  const loggedMinutes = entries.filter(({ localDate }) => localDate === date).map(getStartMinute);
  const openMinutes = listOpenMinutes(usualMinutes, loggedMinutes);
  const isCompleted =
    openMinutes.length === 0 || loggedMealTypes.includes(getCategory(latestEntry));
  const isDue =
    !isCompleted &&
    (!isToday || openMinutes.some((minute) => minute <= currentMinute + ON_TIME_MINUTES));
  const frequency = getWeightedFrequency(entries, now, isDue ? MIN_DUE_TIME_WEIGHT : 0);
  return {
    key,
    template: latestEntry,
    catchUpMinute: isToday
      ? chooseCatchUpMinuteToday(openMinutes, currentMinute)
      : (openMinutes[0] ?? getStartMinute(latestEntry)),
    score: frequency * (isCompleted ? COMPLETED_WEIGHT : 1),
    isDue,
  };
}

/**
 * Ranks the habits in entries for logging on `date`, by frequency weighted by the time of day. The
 * best due habit of each category comes first, so that breakfast is still offered in the evening.
 */
export function listSuggestions(
  entries: readonly Entry[],
  date: LocalDate,
  now: ZonedTime,
): Suggestion[] {
  const loggedMealTypes = entries.flatMap((entry) =>
    entry.type === 'meal' && entry.localDate === date && entry.mealType !== 'snack'
      ? entry.mealType
      : [],
  );
  const suggestions = listHabits(entries)
    .map((habit) => rankHabit(habit, loggedMealTypes, date, now))
    .sort((first, second) => second.score - first.score);
  const dueSuggestions = suggestions.filter(({ isDue }) => isDue);
  const categories = dueSuggestions.map(({ template }) => getCategory(template));
  const bestPerCategory = dueSuggestions.filter(
    ({ template }, index) => categories.indexOf(getCategory(template)) === index,
  );
  return [...new Set([...bestPerCategory, ...suggestions])].slice(0, MAX_SUGGESTION_COUNT);
}
