import type { Transaction } from '../db/database';
import {
  listDailyVitals,
  listEntriesToAggregate,
  listMetricsLoggedBefore,
  listTypedVitalDates,
} from '../db/queries/dailyValues';
import type { CycleHistory } from '../domain/cycle/cycleHistory';
import type { DateRange } from '../domain/dates/localDate';
import type { Entry } from '../domain/entries/entry';
import { buildDailyValues } from '../domain/metrics/buildDailyValues';
import type { DailyValues } from '../domain/metrics/dailyValues';
import { loadCycleHistory } from './loadCycleHistory';
import type { Services } from './services';

/** The daily values of a range, with the records that they were built from. */
export interface DailyLog {
  dailyValues: DailyValues;
  /**
   * Visible entries in chronological order. Sleep and activity reach one day past each end of the
   * range, as `buildDailySleep` needs.
   */
  entries: Entry[];
  /** Empty with cycle tracking off. */
  cycleHistory: CycleHistory;
}

export async function loadDailyLog(
  transaction: Transaction,
  range: DateRange,
  { isCycleIncluded }: { isCycleIncluded: boolean },
): Promise<DailyLog> {
  const entries = await listEntriesToAggregate(transaction, range, { isCycleIncluded });
  const cycleHistory = isCycleIncluded ? await loadCycleHistory(transaction, range) : [];
  const dailyValues = buildDailyValues({
    range,
    entries,
    cycleHistory,
    dailyVitals: await listDailyVitals(transaction, range),
    typedVitalDates: await listTypedVitalDates(transaction, range),
    previouslyLoggedIds: await listMetricsLoggedBefore(transaction, range.startDate),
  });
  return { dailyValues, entries, cycleHistory };
}

/** Returns every metric for each date of range; cycle metrics only with cycle tracking on. */
export async function loadDailyValues(
  { database, settingsStore }: Pick<Services, 'database' | 'settingsStore'>,
  range: DateRange,
): Promise<DailyValues> {
  const isCycleIncluded = settingsStore.getValue().cycleEnabled;
  const { dailyValues } = await database.runTransaction((transaction) =>
    loadDailyLog(transaction, range, { isCycleIncluded }),
  );
  return dailyValues;
}
