import { minutesInHour } from 'date-fns/constants';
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
import { getStagePercent, sumStageMinutes } from '../sleep/sleepStages';
import type { SleepPeriod } from '../sleep/sleepPeriods';
import { deduplicateLabels, joinSummaryParts } from '../text/labels';
import { getDayValue, listSubstanceMetricIds, type DaySummary } from './daySummary';

export interface TileText extends MetricText {
  detail: string;
  /** A second line below `detail`. */
  extraDetail?: string | null;
  /** The metric that `amount` shows, for a sparkline or a trend. */
  metricId?: MetricId;
}

/** Returns null if the day has nothing for the tile. */
type DescribeTile = (day: DaySummary, formatter: Formatter) => TileText | null;

function describeStageShares({ stages }: SleepPeriod): string | null {
  const stageMinutes = sumStageMinutes(stages);
  if (stageMinutes.deep + stageMinutes.rem === 0) return null;
  return joinSummaryParts([
    `Deep ${getStagePercent(stageMinutes, 'deep')}%`,
    `REM ${getStagePercent(stageMinutes, 'rem')}%`,
  ]);
}

const describeSleep: DescribeTile = ({ sleep }, formatter) => {
  if (!sleep) return null;
  const { formatTime } = formatter;
  const { sleepMinutes, asleepMinutes, periods } = sleep;
  const nights = periods.filter(({ isNap }) => !isNap);
  const napCount = periods.length - nights.length;
  // One night's times and stages would not describe a total that includes another.
  const night = nights.length === 1 ? nights[0] : undefined;
  return {
    ...getValueText('sleepMinutes', sleepMinutes, formatter),
    detail: joinSummaryParts([
      asleepMinutes === null
        ? night && `${formatTime(night.start)} to ${formatTime(night.end)}`
        : `${formatDuration(asleepMinutes)} asleep`,
      nights.length > 1 && `In ${nights.length} parts`,
      napCount > 0 && pluralize('nap', napCount, true),
    ]),
    extraDetail: night && describeStageShares(night),
    metricId: 'sleepMinutes',
  };
};

function describeAverage(entryCount: number): string | null {
  return entryCount > 1 ? `Average of ${entryCount}` : null;
}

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
    detail: joinSummaryParts(ratings) || describeAverage(checkInCount) || '1 check-in',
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
  const minutes = getDayValue(day, 'activityMinutes') ?? 0;
  return {
    ...(minutes < minutesInHour
      ? { amount: formatter.formatNumber(minutes), unit: 'min' }
      : getValueText('activityMinutes', minutes, formatter)),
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
  if (!bristol) {
    const unit = pluralize('check-in', checks.length);
    return { amount: String(checks.length), unit, detail: symptoms };
  }
  return {
    amount: `Type ${bristol}`,
    unit: '',
    detail: symptoms || (BRISTOL_LABELS[bristol] ?? ''),
  };
};

/** Shows caffeine if there is any, else the day's first substance, and names the others. */
const describeSubstances: DescribeTile = (day, formatter) => {
  const doses = filterEntriesByType(day.entries, 'substance');
  const mainDose = doses.find(({ kind }) => kind === 'caffeine') ?? doses[0];
  if (!mainDose) return null;
  const metricId = getSubstanceMetricId(mainDose);
  const lastDose = doses.findLast((dose) => getSubstanceMetricId(dose) === metricId) ?? mainDose;
  const otherLabels = listSubstanceMetricIds(day)
    .filter((id) => id !== metricId)
    .map((id) => getMetric(id).label);
  const { amount, unit } = getValueText(metricId, getDayValue(day, metricId) ?? 0, formatter);
  const isEstimate = doses.some((dose) => dose.unit === 'cup');
  const lastTime = formatter.formatTime(getStartTime(lastDose));
  return {
    amount: isEstimate ? `≈${amount}` : amount,
    unit,
    detail: `${getMetric(metricId).label}, last at ${lastTime}`,
    extraDetail: otherLabels.length > 0 ? `Also: ${otherLabels.join(', ')}` : null,
    metricId,
  };
};

const describeCycle: DescribeTile = ({ cycleHistory, date }) => {
  const status = cycleHistory && getCycleStatus(cycleHistory, date);
  if (!status) return null;
  return {
    amount: `Day ${status.cycleDay}`,
    unit: '',
    detail: describePhase(status),
    extraDetail: describeLateness(status),
  };
};

const describeWeight: DescribeTile = (day, formatter) => {
  const weightKg = getDayValue(day, 'weightKg');
  const weighIns = filterEntriesByType(day.entries, 'weight');
  if (weightKg === null || !weighIns[0]) return null;
  return {
    ...getValueText('weightKg', weightKg, formatter),
    detail:
      describeWeightChange(day, weightKg, formatter) ??
      describeAverage(weighIns.length) ??
      `At ${formatter.formatTime(getStartTime(weighIns[0]))}`,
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
