import { findCycle, type CycleHistory } from '../cycle/cycleHistory';
import { getCycleStatus } from '../cycle/cycleStatus';
import { listDates, type DateRange, type LocalDate } from '../dates/localDate';
import { filterEntriesByType, type Entry } from '../entries/entry';
import { isUserEntered } from '../recordSource';
import { buildDailySleep } from '../sleep/dailySleep';
import type { VitalMetric } from '../vitals/vitalSample';
import { DailyAggregator } from './DailyAggregator';
import type { DailyValues } from './dailyValues';
import type { MetricId } from './metric';
import type { MetricDefinition } from './metricDefinitions';
import { observeEntry, observeSleep, observeWorkouts } from './observations';

/** One day of one vital, already aggregated by SQL. */
export interface DailyVital {
  metric: VitalMetric;
  localDate: LocalDate;
  value: number;
}

export interface DailyValuesInput {
  range: DateRange;
  /** Visible entries of the range, and the sleep and activity of one more day on each side. */
  entries: readonly Entry[];
  dailyVitals?: readonly DailyVital[];
  /** The dates that have a typed vital sample. */
  typedVitalDates?: readonly LocalDate[];
  /** The substance and activity totals that have a record before the range. */
  previouslyLoggedIds?: readonly MetricId[];
  cycleHistory?: CycleHistory;
}

type ZeroRule = NonNullable<MetricDefinition['zeroOn']>;

/** Returns, for each rule, the indexes of the dates on which a missing record means 0. */
function listZeroIndexes(
  dates: readonly LocalDate[],
  { entries, typedVitalDates, cycleHistory = [] }: DailyValuesInput,
  phaseDates: ReadonlySet<LocalDate>,
): Record<ZeroRule, number[]> {
  const userEnteredDates = new Set(typedVitalDates);
  const mealDates = new Set<LocalDate>();
  const moodDates = new Set<LocalDate>();
  for (const entry of entries) {
    if (isUserEntered(entry)) userEnteredDates.add(entry.localDate);
    if (entry.type === 'meal') mealDates.add(entry.localDate);
    if (entry.type === 'mood') moodDates.add(entry.localDate);
  }
  const listIndexes = (matchingDates: ReadonlySet<LocalDate>): number[] =>
    dates.flatMap((date, index) => (matchingDates.has(date) ? index : []));
  const cycleTrackedDates = [...userEnteredDates].filter((date) => findCycle(cycleHistory, date));
  return {
    trackedDay: listIndexes(userEnteredDates),
    cycleTrackedDay: listIndexes(new Set(cycleTrackedDates)),
    mealDay: listIndexes(mealDates),
    moodDay: listIndexes(moodDates),
    phaseDay: listIndexes(phaseDates),
  };
}

/** Aggregates a log into one value per metric and day, for every screen, export and AI request. */
export function buildDailyValues(input: DailyValuesInput): DailyValues {
  const { entries, dailyVitals = [], previouslyLoggedIds = [], cycleHistory = [] } = input;
  const dates = listDates(input.range);
  const aggregator = new DailyAggregator(dates);

  for (const id of previouslyLoggedIds) aggregator.addMetric(id);
  for (const entry of entries) observeEntry(entry, aggregator);
  observeWorkouts(filterEntriesByType(entries, 'activity'), aggregator);
  buildDailySleep(filterEntriesByType(entries, 'sleep')).forEach((sleep, date) =>
    observeSleep(date, sleep, aggregator),
  );
  for (const vital of dailyVitals) aggregator.addValue(vital.metric, vital.localDate, vital.value);
  const phaseDates = new Set<LocalDate>();
  for (const date of dates) {
    const status = getCycleStatus(cycleHistory, date);
    // The phase of a late day is unknown until the cycle completes.
    if (!status || status.excessDayCount > 0) continue;
    aggregator.addValue(`phase.${status.phase}`, date, 1);
    phaseDates.add(date);
  }

  const zeroIndexes = listZeroIndexes(dates, input, phaseDates);
  const series: DailyValues['series'] = {};
  for (const { metric, values } of aggregator.listSeries()) {
    const startsInRange =
      metric.zeroOn === 'trackedDay' && !previouslyLoggedIds.includes(metric.id);
    const firstIndex = startsInRange ? values.findIndex((value) => value !== null) : 0;
    for (const index of metric.zeroOn ? zeroIndexes[metric.zeroOn] : []) {
      if (index >= firstIndex) values[index] ??= 0;
    }
    series[metric.id] = values;
  }
  return { dates, series };
}
