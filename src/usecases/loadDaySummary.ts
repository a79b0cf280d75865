import {
  findLatestVitals,
  listLoggedDates,
  listTileEntries,
  listVitalTotals,
} from '../db/queries/daySummary';
import { listLatestEntries } from '../db/queries/latestEntries';
import { listUserEnteredSamples } from '../db/queries/userEnteredSamples';
import { addDays, getRangeEndingOn, type LocalDate } from '../domain/dates/localDate';
import { DAYS_PER_WEEK } from '../domain/dates/months';
import { getLocalDate } from '../domain/dates/zonedTime';
import { filterEntriesByType } from '../domain/entries/entry';
import { buildDailyValues } from '../domain/metrics/buildDailyValues';
import { buildDailySleep } from '../domain/sleep/dailySleep';
import { getStripWeek, type DaySummary } from '../domain/today/daySummary';
import { loadCycleHistory } from './loadCycleHistory';
import { loadDailyValues } from './loadDailyValues';
import type { Services } from './services';

type DayServices = Pick<Services, 'database' | 'clock' | 'settingsStore'>;

/** Reads what Today shows for `date`. The cost does not depend on the size of the log. */
export function loadDaySummary(
  { database, clock, settingsStore }: DayServices,
  date: LocalDate,
): Promise<DaySummary> {
  const options = { isCycleIncluded: settingsStore.getValue().cycleEnabled };
  const stripWeek = getStripWeek(date, getLocalDate(clock.getNow()));
  const week = getRangeEndingOn(date, DAYS_PER_WEEK);
  const dayRange = { startDate: date, endDate: date };
  const previousDate = addDays(date, -1);

  return database.runTransaction(async (transaction) => {
    const weekEntries = await listTileEntries(transaction, week, options);
    const dailyVitals = await listVitalTotals(transaction, week);
    const adjacentEntries = weekEntries.filter(({ localDate }) => localDate >= previousDate);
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
      recentValues: buildDailyValues({ range: week, entries: weekEntries, dailyVitals }),
      latestVitals: await findLatestVitals(transaction, date),
      typedSamples: await listUserEnteredSamples(transaction, dayRange),
      earlierWeight,
      cycleHistory: options.isCycleIncluded ? await loadCycleHistory(transaction, dayRange) : null,
      loggedDates: await listLoggedDates(transaction, stripWeek, options),
    };
  });
}

/** Like `loadDaySummary`, but `recentValues` has every metric, with the zeros that means need. */
export async function loadDayDetail(services: DayServices, date: LocalDate): Promise<DaySummary> {
  const summary = await loadDaySummary(services, date);
  const recentValues = await loadDailyValues(services, getRangeEndingOn(date, DAYS_PER_WEEK));
  return { ...summary, recentValues };
}
