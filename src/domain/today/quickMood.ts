import { getElapsedMinutes, type Instant } from '../dates/zonedTime';
import { filterEntriesByType, type Entry, type EntryOf } from '../entries/entry';

/** A second choice within this time of the first corrects it. */
const CORRECTION_WINDOW_MINUTES = 2;

/** Returns the mood that was added last. On a past day it need not have the latest time. */
export function findLastAddedMood(entries: readonly Entry[]): EntryOf<'mood'> | null {
  return filterEntriesByType(entries, 'mood').reduce<EntryOf<'mood'> | null>(
    (latest, mood) => (latest && latest.createdAt > mood.createdAt ? latest : mood),
    null,
  );
}

/**
 * Returns the entry that a one-tap mood at time `startAt` replaces: one added just now for the same
 * time. An entry that was added just now for an earlier time is a separate check-in.
 */
export function findMoodToCorrect(
  entries: readonly Entry[],
  startAt: Instant,
  now: Instant,
): EntryOf<'mood'> | null {
  const mood = findLastAddedMood(entries);
  if (mood?.source !== 'manual') return null;
  const isWithinWindow = (first: Instant, second: Instant): boolean =>
    Math.abs(getElapsedMinutes(first, second)) <= CORRECTION_WINDOW_MINUTES;
  return isWithinWindow(mood.createdAt, now) && isWithinWindow(mood.startAt, startAt) ? mood : null;
}
