import type { CycleHistory } from '../cycle/cycleHistory';
import {
  addDays,
  countDaysBetween,
  getRangeEndingOn,
  type DateRange,
  type LocalDate,
} from '../dates/localDate';
import { DAYS_PER_WEEK } from '../dates/months';
import { filterEntriesByType, type Entry, type EntryOf } from '../entries/entry';
import { getDailyValue, type DailyValues } from '../metrics/dailyValues';
import { getSubstanceMetricId, type MetricId } from '../metrics/metric';
import type { DailySleep } from '../sleep/dailySleep';
import type { VitalMetric, VitalSample } from '../vitals/vitalSample';

/** Everything that Today and the day details show for one date. */
export interface DaySummary {
  date: LocalDate;
  /** In chronological order. Sleep follows its night, so a fragment may be dated a day earlier. */
  entries: Entry[];
  sleep: DailySleep | null;
  /** The seven days that end on `date`. For Today, the earlier six have sparkline metrics only. */
  recentValues: DailyValues;
  latestVitals: Partial<Record<VitalMetric, number>>;
  /** The water and temperatures that the user typed. */
  typedSamples: VitalSample[];
  /** The latest weigh-in at least a week before `date`. */
  earlierWeight: EntryOf<'weight'> | null;
  /** Null with cycle tracking off. */
  cycleHistory: CycleHistory | null;
  /** The dates with data in the week strip that shows `date`. */
  loggedDates: LocalDate[];
}

export function getDayValue({ recentValues, date }: DaySummary, id: MetricId): number | null {
  return getDailyValue(recentValues, id, date);
}

export function listSubstanceMetricIds({ entries }: DaySummary): MetricId[] {
  return [...new Set(filterEntriesByType(entries, 'substance').map(getSubstanceMetricId))];
}

export function isDayEmpty({ entries, latestVitals }: DaySummary): boolean {
  return entries.length === 0 && Object.keys(latestVitals).length === 0;
}

/** Returns the week that contains `date`, where weeks are counted back from today. */
export function getStripWeek(date: LocalDate, today: LocalDate): DateRange {
  const weekCount = Math.floor(countDaysBetween(date, today) / DAYS_PER_WEEK);
  return getRangeEndingOn(addDays(today, -weekCount * DAYS_PER_WEEK), DAYS_PER_WEEK);
}
