import { findLatestVitals, listLoggedDates } from '../db/queries/daySummary';
import { listLatestEntries } from '../db/queries/latestEntries';
import { addDays, getRangeEndingOn, type LocalDate } from '../domain/dates/localDate';
import { DAYS_PER_WEEK } from '../domain/dates/months';
import { getLocalDate } from '../domain/dates/zonedTime';
import { filterEntriesByType } from '../domain/entries/entry';
import { buildDailySleep } from '../domain/sleep/dailySleep';
import { getStripWeek, type DaySummary } from '../domain/today/daySummary';
import { loadDailyLog } from './loadDailyValues';
import type { Services } from './services';

/** Reads one day with the week before it. Its cost does not depend on the size of the log. */
export function loadDaySummary(
  { database, clock, settingsStore }: Pick<Services, 'database' | 'clock' | 'settingsStore'>,
  date: LocalDate,
): Promise<DaySummary> {
  const options = { isCycleIncluded: settingsStore.getValue().cycleEnabled };
  const stripWeek = getStripWeek(date, getLocalDate(clock.getNow()));
  const previousDate = addDays(date, -1);

  return database.runTransaction(async (transaction) => {
    const log = await loadDailyLog(transaction, getRangeEndingOn(date, DAYS_PER_WEEK), options);
    const adjacentEntries = log.entries.filter(({ localDate }) => localDate >= previousDate);
    const sleep = buildDailySleep(filterEntriesByType(adjacentEntries, 'sleep')).get(date) ?? null;
    const sleepSessions = sleep?.periods.flatMap(({ sessions }) => sessions) ?? [];
    const entries = adjacentEntries.filter((entry) =>
      entry.type === 'sleep' ? sleepSessions.includes(entry) : entry.localDate === date,
    );
    const [earlierWeight = null] = entries.some(({ type }) => type === 'weight')
      ? await listLatestEntries(transaction, 'weight', addDays(date, -DAYS_PER_WEEK), 1)
      : [];
    return {
      date,
      entries,
      sleep,
      recentValues: log.dailyValues,
      latestVitals: await findLatestVitals(transaction, date),
      earlierWeight,
      cycleHistory: options.isCycleIncluded ? log.cycleHistory : null,
      loggedDates: await listLoggedDates(transaction, stripWeek, options),
    };
  });
}
