import { listEntries } from '../db/queries/entries';
import { getDefaultTime } from '../domain/dates/defaultTime';
import type { LocalDate } from '../domain/dates/localDate';
import { getStartTime } from '../domain/entries/entry';
import { findMoodToCorrect } from '../domain/today/quickMood';
import { saveEntry, type UndoWrite } from './saveEntry';
import type { Services } from './services';

export interface QuickMood {
  date: LocalDate;
  score: number;
}

/** Logs a mood on `date`, or changes the score of one that was logged a moment ago. */
export async function saveQuickMood(
  services: Pick<Services, 'database' | 'clock' | 'generateId' | 'fileStore'>,
  { date, score }: QuickMood,
): Promise<UndoWrite> {
  const { database, clock } = services;
  const now = clock.getNow();
  const start = getDefaultTime(date, now, clock.getOffsetMinutes);
  const moods = await database.runTransaction((transaction) =>
    listEntries(transaction, { startDate: date, endDate: date }, ['mood']),
  );
  const previous = findMoodToCorrect(moods, start.instant, now.instant);
  return saveEntry(services, {
    id: previous?.id,
    start: previous ? getStartTime(previous) : start,
    note: previous?.note,
    details: {
      type: 'mood',
      mood: score,
      energy: previous?.energy ?? null,
      stress: previous?.stress ?? null,
      factors: previous?.factors ?? [],
    },
  });
}
