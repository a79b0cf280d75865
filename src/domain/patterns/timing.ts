import type { LocalDate } from '../dates/localDate';
import type { Instant } from '../dates/zonedTime';
import type { Entry } from '../entries/entry';
import { DailyAggregator } from '../metrics/DailyAggregator';
import { getSeries, type DailySeries, type DailyValues } from '../metrics/dailyValues';
import { createMetricId, getMetric, type MetricId } from '../metrics/metric';
import { observeEntry } from '../metrics/observations';
import { getMetricGroup, type MetricGroup } from './metricGroups';
import type { MetricPair } from './pattern';

/** The outcomes that the user logs at the moment they are felt. */
const TIMED_OUTCOME_GROUPS: readonly MetricGroup[] = ['gut', 'symptom', 'mood', 'stress'];

/** Tests whether the order of a day's entries matters: something consumed, then something felt. */
export function isOrderSensitive({ predictor, outcome, lagDays }: MetricPair): boolean {
  return (
    lagDays === 0 &&
    getMetricGroup(getMetric(predictor)) === 'intake' &&
    TIMED_OUTCOME_GROUPS.includes(getMetricGroup(getMetric(outcome)))
  );
}

function isObservationOf(entry: Entry, id: MetricId): boolean {
  let isObserved = false;
  observeEntry(entry, {
    addValue: (observedId, _date, value) => {
      isObserved ||= observedId === id && value !== null;
    },
    addNames: (family, _date, names) => {
      isObserved ||=
        id.startsWith(family) && names.some((name) => createMetricId(family, name) === id);
    },
  });
  return isObserved;
}

/** Returns when each day's predictor took effect: its first record, or the last for a "last time". */
function findExposureTimes(
  predictor: MetricId,
  dailyValues: DailyValues,
  entries: readonly Entry[],
): Map<LocalDate, Instant> {
  const { dimension, scale } = getMetric(predictor);
  const values = getSeries(dailyValues, predictor);
  const exposedDates = new Set(dailyValues.dates.filter((_, index) => values[index]));
  const exposures = entries
    .filter(({ type, localDate }) => type === dimension && exposedDates.has(localDate))
    .filter((entry) => isObservationOf(entry, predictor))
    .sort((a, b) => Date.parse(a.startAt) - Date.parse(b.startAt));
  // In a Map, the last entry of a date wins.
  if (scale.kind !== 'timeOfDay') exposures.reverse();
  return new Map(exposures.map((entry) => [entry.localDate, entry.startAt]));
}

/**
 * Returns the outcome's series without the entries that precede the predictor on their day. A day
 * with no later entry becomes null.
 */
export function excludeEarlierOutcomes(
  { predictor, outcome }: MetricPair,
  dailyValues: DailyValues,
  entries: readonly Entry[],
): DailySeries {
  const exposureTimes = findExposureTimes(predictor, dailyValues, entries);
  const { dimension } = getMetric(outcome);
  const aggregator = new DailyAggregator(dailyValues.dates);
  const changedDates = new Set<LocalDate>();
  for (const entry of entries) {
    const exposureTime = entry.type === dimension && exposureTimes.get(entry.localDate);
    if (!exposureTime) continue;
    if (entry.startAt < exposureTime) changedDates.add(entry.localDate);
    else observeEntry(entry, aggregator);
  }
  const laterValues = aggregator.addMetric(outcome).values;
  const allValues = getSeries(dailyValues, outcome);
  return dailyValues.dates.map(
    (date, index) => (changedDates.has(date) ? laterValues : allValues)[index] ?? null,
  );
}
