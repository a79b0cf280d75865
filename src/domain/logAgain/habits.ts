import { getMinuteOfDay } from '../dates/zonedTime';
import { getStartTime, type Entry, type EntryOf } from '../entries/entry';
import { getMealName } from '../entries/summarizeEntry';
import { normalizeLabel } from '../text/labels';

export const REPEATABLE_TYPES = ['meal', 'substance', 'activity'] as const;
export type RepeatableEntry = EntryOf<(typeof REPEATABLE_TYPES)[number]>;

/** A second or later time of day is usual if it occurs on this share of the habit's days. */
const MIN_USUAL_SHARE = 1 / 3;

/** The entries that record the same meal, dose or activity. */
export interface Habit {
  key: string;
  latestEntry: RepeatableEntry;
  entries: RepeatableEntry[];
}

function isRepeatable(entry: Entry): entry is RepeatableEntry {
  return entry.source !== 'import' && REPEATABLE_TYPES.some((type) => type === entry.type);
}

/** Habits of one category are alternatives, such as two breakfasts. */
export function getCategory(entry: RepeatableEntry): string {
  if (entry.type === 'meal') return entry.mealType;
  return entry.type === 'substance' ? entry.kind : entry.type;
}

function getHabitName(entry: RepeatableEntry): string {
  if (entry.type === 'meal') return getMealName(entry);
  return entry.type === 'activity' ? entry.kind : `${entry.name}:${entry.amount}:${entry.unit}`;
}

/** Groups the user's own meals, doses and activities; other entries are ignored. */
export function listHabits(entries: readonly Entry[]): Habit[] {
  const habitsByKey = new Map<string, Habit>();
  for (const entry of entries.filter(isRepeatable)) {
    const key = `${getCategory(entry)}:${normalizeLabel(getHabitName(entry))}`;
    const habit = habitsByKey.get(key) ?? { key, latestEntry: entry, entries: [] };
    habit.entries.push(entry);
    if (entry.startAt > habit.latestEntry.startAt) habit.latestEntry = entry;
    habitsByKey.set(key, habit);
  }
  return [...habitsByKey.values()];
}

export function getStartMinute(entry: Entry): number {
  return getMinuteOfDay(getStartTime(entry));
}

function sortAscending(values: readonly number[]): number[] {
  return [...values].sort((first, second) => first - second);
}

/**
 * Returns the usual minute of day of the first, second and later entry of a day. Each is the upper
 * median, a time that occurred: the mean of 23:30 and 00:30 would be noon.
 */
export function listUsualMinutes(entries: readonly Entry[]): number[] {
  const minutesByDate = new Map<string, number[]>();
  for (const entry of entries) {
    const minutes = minutesByDate.get(entry.localDate) ?? [];
    minutesByDate.set(entry.localDate, [...minutes, getStartMinute(entry)]);
  }
  const days = [...minutesByDate.values()].map(sortAscending);

  const usualMinutes: number[] = [];
  for (let ordinal = 0; ; ordinal += 1) {
    const minutes = sortAscending(days.flatMap((dayMinutes) => dayMinutes[ordinal] ?? []));
    const medianMinute = minutes[Math.floor(minutes.length / 2)];
    if (medianMinute === undefined || minutes.length < days.length * MIN_USUAL_SHARE) {
      return sortAscending(usualMinutes);
    }
    usualMinutes.push(medianMinute);
  }
}
