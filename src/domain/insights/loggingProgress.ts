import type { Dimension, EntryType } from '../dimensions';
import { getSeries, listMetricIds, type DailyValues } from '../metrics/dailyValues';
import { getMetric, type MetricId } from '../metrics/metric';

/** Tips follow current habits, not those of months ago. */
const RECENT_DAY_COUNT = 14;
/** Something that is logged on a smaller share of the logged days is worth a tip. */
const MIN_LOGGED_FRACTION = 0.7;
/** Gut entries look like a record of bad days only, if this share of them has a symptom. */
const MIN_BAD_DAY_FRACTION = 0.8;
const MAX_TIP_COUNT = 3;

export interface LoggingTip {
  /** The form that the tip opens. */
  entryType: EntryType;
  title: string;
  reason: string;
}

const BAD_DAYS_TIP: LoggingTip = {
  entryType: 'gut',
  title: 'Log your gut on good days too',
  reason: 'A trigger only shows when bad days can be compared with good ones.',
};

/** In order of importance. A tip applies if its metric is rarely logged. */
const TIPS: readonly (LoggingTip & { metricId: MetricId })[] = [
  {
    metricId: 'mood',
    entryType: 'mood',
    title: 'Log your mood once a day',
    reason: 'One tap shows what your better days have in common.',
  },
  {
    metricId: 'sleepMinutes',
    entryType: 'sleep',
    title: 'Log your sleep each morning',
    reason: 'It can be linked to caffeine, alcohol, mood and energy.',
  },
  {
    metricId: 'mealCount',
    entryType: 'meal',
    title: 'Log what you eat',
    reason: 'Every food and trigger tag is checked against how you feel.',
  },
  {
    metricId: 'bloating',
    entryType: 'gut',
    title: 'Rate your bloating once a day',
    reason: 'Choose “None” on good days. Food triggers need both kinds.',
  },
  {
    metricId: 'energy',
    entryType: 'mood',
    title: 'Add your energy to your mood',
    reason: 'It often follows sleep and activity more closely than mood does.',
  },
];

/** Returns the indexes of the days with a record. A cycle phase is calculated, so it is none. */
export function listLoggedIndexes(dailyValues: DailyValues): number[] {
  const series = listMetricIds(dailyValues)
    .filter((id) => getMetric(id).family === null)
    .map((id) => getSeries(dailyValues, id));
  return dailyValues.dates.flatMap((_, index) =>
    series.some((values) => values[index] !== null) ? index : [],
  );
}

/** Returns what would help detection most: one tip per form, and none for a hidden tile. */
export function listLoggingTips(
  dailyValues: DailyValues,
  hiddenDimensions: readonly Dimension[],
): LoggingTip[] {
  const recentIndexes = listLoggedIndexes(dailyValues).slice(-RECENT_DAY_COUNT);
  const listRecentValues = (id: MetricId): (number | null)[] =>
    recentIndexes.map((index) => getSeries(dailyValues, id)[index] ?? null);
  const isRare = (dayCount: number): boolean =>
    dayCount < MIN_LOGGED_FRACTION * Math.max(1, recentIndexes.length);

  const painValues = listRecentValues('gutPain');
  const severities = listRecentValues('bloating').flatMap((bloating, index) => {
    const pain = painValues[index] ?? null;
    return bloating === null && pain === null ? [] : Math.max(bloating ?? 0, pain ?? 0);
  });
  const logsBadDaysOnly =
    severities.length > 0 &&
    isRare(severities.length) &&
    severities.filter(Boolean).length >= MIN_BAD_DAY_FRACTION * severities.length;

  const tips: LoggingTip[] = TIPS.filter(({ metricId }) =>
    isRare(listRecentValues(metricId).filter((value) => value !== null).length),
  );
  if (logsBadDaysOnly) tips.unshift(BAD_DAYS_TIP);
  return tips
    .filter((tip) => tip === tips.find(({ entryType }) => entryType === tip.entryType))
    .filter(({ entryType }) => !hiddenDimensions.includes(entryType))
    .slice(0, MAX_TIP_COUNT);
}
