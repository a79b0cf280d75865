import { getElapsedMinutes } from '../dates/zonedTime';
import { ENTRY_TYPES, type EntryType } from '../dimensions';
import { filterEntriesByType, getStartTime } from '../entries/entry';
import { formatTag } from '../entries/entryLabels';
import { formatDuration, type Formatter } from '../format/formatter';
import { getSeries, summarizeSeries } from '../metrics/dailyValues';
import { getValueText, type MetricText } from '../metrics/formatMetric';
import { getMetric, type MetricId } from '../metrics/metric';
import { deduplicateLabels } from '../text/labels';
import { getDayValue, listSubstanceMetricIds, type DaySummary } from './daySummary';

/** Cycle has a screen of its own. */
export type DetailType = Exclude<EntryType, 'cycle'>;

export interface Stat {
  label: string;
  /** Null if the day has no value. */
  text: MetricText | null;
}

const MIN_AVERAGED_DAY_COUNT = 3;

/** The metrics that a day detail can chart; the first is the default. */
const TREND_METRIC_IDS: Record<DetailType, [MetricId, ...MetricId[]]> = {
  sleep: ['sleepMinutes', 'sleepQuality', 'deepSleepMinutes', 'remSleepMinutes'],
  mood: ['mood', 'energy', 'stress'],
  meal: ['mealCount', 'lastMealTime'],
  activity: ['activityMinutes', 'steps'],
  gut: ['bloating', 'gutPain', 'bristolDeviation'],
  substance: ['caffeineMg', 'lastCaffeineTime', 'alcoholDrinks'],
  weight: ['weightKg'],
};

export function isDetailType(value: unknown): value is DetailType {
  return value !== 'cycle' && ENTRY_TYPES.some((type) => type === value);
}

/** Returns the type's default metric, and its others that have data in the last week. */
export function listTrendMetricIds(type: DetailType, day: DaySummary): [MetricId, ...MetricId[]] {
  const extraIds = type === 'substance' ? listSubstanceMetricIds(day) : [];
  const [firstId, ...otherIds] = [...new Set([...TREND_METRIC_IDS[type], ...extraIds])].filter(
    (id) => summarizeSeries(getSeries(day.recentValues, id)),
  );
  return [firstId ?? TREND_METRIC_IDS[type][0], ...otherIds];
}

function listEatingStats({ entries }: DaySummary, { formatTime }: Formatter): Stat[] {
  const meals = filterEntriesByType(entries, 'meal');
  const [firstMeal, lastMeal] = [meals[0], meals.at(-1)];
  if (!firstMeal || !lastMeal || firstMeal === lastMeal) return [];
  const windowMinutes = getElapsedMinutes(firstMeal.startAt, lastMeal.startAt);
  return [
    { label: 'First meal', text: { amount: formatTime(getStartTime(firstMeal)), unit: '' } },
    { label: 'Last meal', text: { amount: formatTime(getStartTime(lastMeal)), unit: '' } },
    { label: 'Time span', text: { amount: formatDuration(windowMinutes), unit: '' } },
  ];
}

function listMetricStats(ids: MetricId[], day: DaySummary, formatter: Formatter): Stat[] {
  return ids.flatMap((id) => {
    const value = getDayValue(day, id);
    if (value === null) return [];
    return { label: getMetric(id).label, text: getValueText(id, value, formatter) };
  });
}

/** Counts the days with each symptom among those of the last seven on which it was rated. */
function listSymptomStats({ recentValues }: DaySummary): Stat[] {
  return (['bloating', 'gutPain'] as const).flatMap((id) => {
    const ratings = getSeries(recentValues, id).filter((rating) => rating !== null);
    if (ratings.length < MIN_AVERAGED_DAY_COUNT) return [];
    const amount = String(ratings.filter((rating) => rating > 0).length);
    return { label: getMetric(id).label, text: { amount, unit: `of ${ratings.length} days` } };
  });
}

function listWeekStats(id: MetricId, day: DaySummary, formatter: Formatter): Stat[] {
  const statistics = summarizeSeries(getSeries(day.recentValues, id));
  if (!statistics || statistics.dayCount < MIN_AVERAGED_DAY_COUNT) return [];
  return [
    { label: '7-day avg', text: getValueText(id, statistics.mean, formatter) },
    { label: '7-day low', text: getValueText(id, statistics.min, formatter) },
    { label: '7-day high', text: getValueText(id, statistics.max, formatter) },
  ];
}

/** Returns the figures that add to a tile's text, whose amount is the metric headlineId. */
export function listDayStats(
  type: DetailType,
  headlineId: MetricId | undefined,
  day: DaySummary,
  formatter: Formatter,
): Stat[] {
  if (type === 'meal') return listEatingStats(day, formatter);
  if (type === 'gut') return listSymptomStats(day);
  const substanceIds = type === 'substance' ? listSubstanceMetricIds(day) : [];
  if (substanceIds.length > 1) return listMetricStats(substanceIds, day, formatter);
  return headlineId ? listWeekStats(headlineId, day, formatter) : [];
}

/** Returns the day's mood factors or meal triggers. */
export function listDayTags(type: DetailType, { entries }: DaySummary): string[] {
  const tags = filterEntriesByType(entries, type).flatMap((entry) => {
    if (entry.type === 'mood') return entry.factors;
    return entry.type === 'meal' ? entry.triggerTags : [];
  });
  return deduplicateLabels(tags).map(formatTag);
}
