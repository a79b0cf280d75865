import { minutesInDay } from 'date-fns/constants';
import { addDays, type LocalDate } from '../dates/localDate';
import { getMinuteOfDay, type Instant } from '../dates/zonedTime';
import { filterEntriesByType, type Entry } from '../entries/entry';
import { DailyAggregator } from '../metrics/DailyAggregator';
import { getSeries, type DailySeries, type DailyValues } from '../metrics/dailyValues';
import { getMetric, type MetricId } from '../metrics/metric';
import { observeEntry, type ObservationSink } from '../metrics/observations';
import { listSleepPeriods } from '../sleep/sleepPeriods';
import { getMetricGroup, type MetricGroup } from './metricGroups';
import type { MetricPair } from './pattern';

/** The outcomes that are measured during the night. */
const NIGHT_GROUPS: readonly MetricGroup[] = ['sleep', 'heart'];
/** Sleep that starts later is not the end of the previous day. */
const LATEST_BEDTIME_MINUTE_OF_DAY = minutesInDay / 2;

/** Tests whether pair links something consumed to the night that follows. */
export function isBedtimeSensitive({ predictor, outcome, lagDays }: MetricPair): boolean {
  return (
    lagDays === 1 &&
    getMetricGroup(getMetric(predictor)) === 'intake' &&
    NIGHT_GROUPS.includes(getMetricGroup(getMetric(outcome)))
  );
}

/** Returns the start of each night that began in the morning hours, by its date. */
function findLateBedtimes(entries: readonly Entry[]): Map<LocalDate, Instant> {
  const nights = listSleepPeriods(filterEntriesByType(entries, 'sleep')).filter(
    ({ isNap }) => !isNap,
  );
  return new Map(
    nights
      .filter(({ localDate }, index) => localDate !== nights[index - 1]?.localDate)
      .filter(({ start }) => getMinuteOfDay(start) < LATEST_BEDTIME_MINUTE_OF_DAY)
      .map(({ localDate, start }) => [localDate, start.instant]),
  );
}

/** Records each observation on the date before its own. A time of 00:30 becomes 24:30. */
function createPreviousDaySink(sink: ObservationSink): ObservationSink {
  return {
    addNames: (family, date, names) => sink.addNames(family, addDays(date, -1), names),
    addValue: (id, date, value) => {
      const addedMinutes = getMetric(id).scale.kind === 'timeOfDay' ? minutesInDay : 0;
      sink.addValue(id, addDays(date, -1), value === null ? null : value + addedMinutes);
    },
  };
}

/**
 * Counts the meals and substances between midnight and bedtime toward the previous date. Returns
 * the series of the metrics that this can change.
 */
export function moveLateIntake(
  dailyValues: DailyValues,
  entries: readonly Entry[],
): Map<MetricId, DailySeries> {
  const bedtimes = findLateBedtimes(entries);
  const intakeEntries = entries.filter(({ type }) => type === 'meal' || type === 'substance');
  const isLate = (entry: Entry): boolean => entry.startAt <= (bedtimes.get(entry.localDate) ?? '');
  const changedDates = new Set(
    intakeEntries.filter(isLate).flatMap(({ localDate }) => [addDays(localDate, -1), localDate]),
  );

  const aggregator = new DailyAggregator(dailyValues.dates);
  const previousDaySink = createPreviousDaySink(aggregator);
  for (const entry of intakeEntries) {
    if (!changedDates.has(entry.localDate)) continue;
    observeEntry(entry, isLate(entry) ? previousDaySink : aggregator);
  }

  return new Map(
    aggregator.listSeries().map(({ metric, values }) => {
      const series = getSeries(dailyValues, metric.id).map((value, index) => {
        if (!changedDates.has(dailyValues.dates[index] ?? '')) return value;
        return values[index] ?? (value !== null && metric.zeroOn ? 0 : null);
      });
      return [metric.id, series];
    }),
  );
}
