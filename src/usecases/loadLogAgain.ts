import { listEntries } from '../db/queries/entries';
import { listLatestEntries } from '../db/queries/latestEntries';
import type { LocalDate } from '../domain/dates/localDate';
import { getLocalDate } from '../domain/dates/zonedTime';
import { REPEATABLE_TYPES } from '../domain/logAgain/habits';
import { listSuggestions, type Suggestion } from '../domain/logAgain/suggestions';
import type { Services } from './services';

/** About three weeks. The window is a count, so that habits survive a break from logging. */
const RECENT_ENTRY_COUNT_PER_TYPE = 75;

/** Returns what the user is most likely to log again on `date`. */
export async function loadLogAgain(
  { database, clock }: Pick<Services, 'database' | 'clock'>,
  date: LocalDate,
): Promise<Suggestion[]> {
  const now = clock.getNow();
  const entries = await database.runTransaction(async (transaction) => {
    const dayRange = { startDate: date, endDate: date };
    const readEntries = await listEntries(transaction, dayRange, REPEATABLE_TYPES);
    for (const type of REPEATABLE_TYPES) {
      const recentEntries = await listLatestEntries(
        transaction,
        type,
        getLocalDate(now),
        RECENT_ENTRY_COUNT_PER_TYPE,
      );
      readEntries.push(...recentEntries.filter(({ localDate }) => localDate !== date));
    }
    return readEntries;
  });
  return listSuggestions(entries, date, now);
}
