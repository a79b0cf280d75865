import type { Cycle, CycleHistory } from '../cycle/cycleHistory';
import { addDays, countDaysBetween, type DateRange, type LocalDate } from '../dates/localDate';
import type { Dimension } from '../dimensions';
import type { Entry } from '../entries/entry';
import { listMetricIds, type DailyValues } from '../metrics/dailyValues';
import { getMetric, type MetricId } from '../metrics/metric';
import type { Pattern } from '../patterns/pattern';

export const MAX_REPORT_DAY_COUNT = 366;

export interface ReportOptions {
  range: DateRange;
  dimensions: readonly Dimension[];
  hasPatterns: boolean;
  hasDiary: boolean;
  hasNotes: boolean;
}

export interface ReportSource {
  dailyValues: DailyValues;
  entries: readonly Entry[];
  cycleHistory: CycleHistory;
  patterns: readonly Pattern[];
  /** The days that were searched for patterns; null if they were not chosen. */
  patternRange: DateRange | null;
}

/** Exactly the data that the user chose to show. */
export interface Report extends ReportSource {
  range: DateRange;
  createdOn: LocalDate;
  hasDiary: boolean;
}

/** Returns the user's message for a range that a report cannot have, or null. */
export function findRangeProblem({ startDate, endDate }: DateRange): string | null {
  if (endDate < startDate) return 'The first day must not be after the last day.';
  const dayCount = countDaysBetween(startDate, endDate) + 1;
  return dayCount > MAX_REPORT_DAY_COUNT ? 'A report covers one year at most.' : null;
}

function isCycleInRange({ period, lengthDays }: Cycle, range: DateRange): boolean {
  const hasEndedBefore =
    lengthDays !== null && addDays(period.startDate, lengthDays) <= range.startDate;
  return period.startDate <= range.endDate && !hasEndedBefore;
}

/** Removes everything that options leave out, so that no part of the document can show it. */
export function selectReport(
  source: ReportSource,
  { range, dimensions, hasDiary, hasNotes }: ReportOptions,
  createdOn: LocalDate,
): Report {
  const isMetricChosen = (id: MetricId): boolean => dimensions.includes(getMetric(id).dimension);
  const { dates, series } = source.dailyValues;
  const metricIds = listMetricIds(source.dailyValues).filter(isMetricChosen);
  return {
    range,
    createdOn,
    hasDiary,
    dailyValues: { dates, series: Object.fromEntries(metricIds.map((id) => [id, series[id]])) },
    entries: source.entries
      .filter(({ localDate }) => localDate >= range.startDate && localDate <= range.endDate)
      .filter(({ type }) => dimensions.includes(type))
      .map((entry) => (hasNotes ? entry : { ...entry, note: null })),
    cycleHistory: dimensions.includes('cycle')
      ? source.cycleHistory.filter((cycle) => isCycleInRange(cycle, range))
      : [],
    patterns: source.patterns.filter(({ predictor, outcome, companions }) =>
      [predictor, outcome, ...companions].every(isMetricChosen),
    ),
    patternRange: source.patternRange,
  };
}

/** Counts the days with a record. An estimated cycle phase is not one. */
export function countRecordedDays({ dailyValues, entries }: Report): number {
  const vitalSeries = listMetricIds(dailyValues)
    .filter((id) => id === 'steps' || getMetric(id).dimension === 'vitals')
    .map((id) => dailyValues.series[id] ?? []);
  const entryDates = new Set(entries.map(({ localDate }) => localDate));
  return dailyValues.dates.filter(
    (date, index) => entryDates.has(date) || vitalSeries.some((values) => values[index] !== null),
  ).length;
}
