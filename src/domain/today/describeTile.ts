import pluralize from 'pluralize';
import { getCycleStatus } from '../cycle/cycleStatus';
import { describeLateness, describePhase } from '../cycle/describeCycle';
import { countDaysBetween } from '../dates/localDate';
import type { EntryType } from '../dimensions';
import { filterEntriesByType, getStartTime } from '../entries/entry';
import { BRISTOL_LABELS, formatTag, MOOD_LABELS } from '../entries/entryLabels';
import { describeGutSymptoms, getMealName } from '../entries/summarizeEntry';
import { formatDuration, type Formatter } from '../format/formatter';
import {
  formatMetricDifference,
  formatMetricValue,
  getValueText,
  type MetricText,
} from '../metrics/formatMetric';
import { getMetric, getSubstanceMetricId, type MetricId } from '../metrics/metric';
import { deduplicateLabels, joinSummaryParts } from '../text/labels';
import { getDayValue, type DaySummary } from './daySummary';

export interface TileText extends MetricText {
  detail: string;
  /** The metric that `amount` shows, for a sparkline or a trend. */
  metricId?: MetricId;
}

/** Returns null if the day has nothing for the tile. */
type DescribeTile = (day: DaySummary, formatter: Formatter) => TileText | null;

const describeSleep: DescribeTile = ({ sleep }, { formatTime }) => {
  if (!sleep) return null;
  const { sleepMinutes, asleepMinutes, periods } = sleep;
  const night = periods.find(({ isNap }) => !isNap);
  const napCount = periods.filter(({ isNap }) => isNap).length;
  return {
    amount: formatDuration(sleepMinutes),
    unit: '',
    detail: joinSummaryParts([
      asleepMinutes === null
        ? night && `${formatTime(night.start)} to ${formatTime(night.end)}`
        : `${formatDuration(asleepMinutes)} asleep`,
      napCount > 0 && pluralize('nap', napCount, true),
    ]),
    metricId: 'sleepMinutes',
  };
};

const describeMood: DescribeTile = (day, { formatNumber }) => {
  const mood = getDayValue(day, 'mood');
  if (mood === null) return null;
  const ratings = (['energy', 'stress'] as const).map((id) => {
    const value = getDayValue(day, id);
    return value !== null && `${getMetric(id).label} ${formatNumber(value, 1)}`;
  });
  const checkInCount = filterEntriesByType(day.entries, 'mood').length;
  return {
    amount: formatNumber(mood, 1),
    unit: MOOD_LABELS[Math.round(mood)] ?? '',
    detail: joinSummaryParts(ratings) || pluralize('check-in', checkInCount, true),
    metricId: 'mood',
  };
};

const describeMeals: DescribeTile = ({ entries }, formatter) => {
  const meals = filterEntriesByType(entries, 'meal');
  const lastMeal = meals.at(-1);
  if (!lastMeal) return null;
  return {
    ...getValueText('mealCount', meals.length, formatter),
    detail: `${getMealName(lastMeal)} at ${formatter.formatTime(getStartTime(lastMeal))}`,
  };
};

const describeActivity: DescribeTile = (day, formatter) => {
  const kinds = filterEntriesByType(day.entries, 'activity').map(({ kind }) => formatTag(kind));
  const steps = getDayValue(day, 'steps');
  if (kinds.length === 0) {
    if (steps === null) return null;
    return { ...getValueText('steps', steps, formatter), detail: 'No workout', metricId: 'steps' };
  }
  return {
    amount: formatter.formatNumber(getDayValue(day, 'activityMinutes') ?? 0),
    unit: 'min',
    detail: joinSummaryParts([
      deduplicateLabels(kinds).join(', '),
      steps !== null && formatMetricValue('steps', steps, formatter),
    ]),
    metricId: 'activityMinutes',
  };
};

const describeGut: DescribeTile = (day) => {
  const checks = filterEntriesByType(day.entries, 'gut');
  if (checks.length === 0) return null;
  const bristol = checks.findLast((check) => check.bristol !== null)?.bristol;
  const symptoms = describeGutSymptoms({
    bloating: getDayValue(day, 'bloating'),
    pain: getDayValue(day, 'gutPain'),
  });
  if (!bristol) return { ...countCheckIns(checks.length), detail: symptoms };
  return {
    amount: `Type ${bristol}`,
    unit: '',
    detail: symptoms || (BRISTOL_LABELS[bristol] ?? ''),
  };
};

function countCheckIns(count: number): MetricText {
  return { amount: String(count), unit: pluralize('check-in', count) };
}

/** Shows caffeine if there is any, else the day's first substance, and names the others. */
const describeSubstances: DescribeTile = (day, formatter) => {
  const doses = filterEntriesByType(day.entries, 'substance');
  const mainDose = doses.find(({ kind }) => kind === 'caffeine') ?? doses[0];
  if (!mainDose) return null;
  const metricId = getSubstanceMetricId(mainDose);
  const labels = deduplicateLabels(
    [mainDose, ...doses].map((dose) => getMetric(getSubstanceMetricId(dose)).label),
  );
  const { amount, unit } = getValueText(metricId, getDayValue(day, metricId) ?? 0, formatter);
  const isEstimate = doses.some((dose) => dose.unit === 'cup');
  const lastTime = formatter.formatTime(getStartTime(doses.at(-1) ?? mainDose));
  return {
    amount: isEstimate ? `≈${amount}` : amount,
    unit,
    detail: labels.length > 1 ? joinSummaryParts(labels) : `${labels[0]}, last at ${lastTime}`,
    metricId,
  };
};

const describeCycle: DescribeTile = ({ cycleHistory, date }) => {
  const status = cycleHistory && getCycleStatus(cycleHistory, date);
  if (!status) return null;
  return {
    amount: `Day ${status.cycleDay}`,
    unit: '',
    detail: joinSummaryParts([describePhase(status), describeLateness(status)]),
  };
};

const describeWeight: DescribeTile = (day, formatter) => {
  const weightKg = getDayValue(day, 'weightKg');
  const lastWeighIn = filterEntriesByType(day.entries, 'weight').at(-1);
  if (weightKg === null || !lastWeighIn) return null;
  return {
    ...getValueText('weightKg', weightKg, formatter),
    detail:
      describeWeightChange(day, weightKg, formatter) ??
      `At ${formatter.formatTime(getStartTime(lastWeighIn))}`,
    metricId: 'weightKg',
  };
};

function describeWeightChange(
  { earlierWeight, date }: DaySummary,
  weightKg: number,
  formatter: Formatter,
): string | null {
  if (!earlierWeight) return null;
  const period = `in ${formatter.formatNumber(countDaysBetween(earlierWeight.localDate, date))} days`;
  const changeKg = weightKg - earlierWeight.valueKg;
  const size = formatMetricDifference('weightKg', changeKg, formatter);
  if (size === formatMetricDifference('weightKg', 0, formatter)) return `No change ${period}`;
  return `${size} ${changeKg > 0 ? 'up' : 'down'} ${period}`;
}

const TILE_DESCRIBERS: Record<EntryType, DescribeTile> = {
  sleep: describeSleep,
  mood: describeMood,
  meal: describeMeals,
  activity: describeActivity,
  gut: describeGut,
  substance: describeSubstances,
  cycle: describeCycle,
  weight: describeWeight,
};

/** Returns the headline of one entry type's day, or null if the day has nothing of that type. */
export function describeTile(
  type: EntryType,
  day: DaySummary,
  formatter: Formatter,
): TileText | null {
  return TILE_DESCRIBERS[type](day, formatter);
}
