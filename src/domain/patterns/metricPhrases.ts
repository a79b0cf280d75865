import { getMetric, type FixedMetricId, type MetricId } from '../metrics/metric';
import { getMetricGroup } from './metricGroups';
import type { MetricPair } from './pattern';

/** For the labels that do not work as a noun in a sentence. */
const INLINE_LABELS: Partial<Record<MetricId, string>> = {
  mealCount: 'number of meals',
  lastMealTime: 'last meal time',
  lastCaffeineTime: 'last caffeine time',
  'trigger.fried': 'fried food',
  'trigger.spicy': 'spicy food',
  'trigger.high-fodmap': 'high-FODMAP food',
  'trigger.other': 'other triggers',
};

/** Returns a metric's label for the middle of a sentence. "HRV" and "REM sleep" keep their case. */
export function getInlineLabel(id: MetricId): string {
  const { label } = getMetric(id);
  const isAcronym = /^[A-Z]{2}/.test(label);
  return INLINE_LABELS[id] ?? (isAcronym ? label : label.charAt(0).toLowerCase() + label.slice(1));
}

/** "toast", "egg, toast and jam" or, past maxPartCount, "egg, toast and 5 more". */
export function joinInlineLabels(ids: readonly MetricId[], maxPartCount = Infinity): string {
  // A food and a trigger tag can have the same name.
  const labels = [...new Set(ids.map(getInlineLabel))];
  const lastLabel =
    labels.length > maxPartCount
      ? `${labels.splice(maxPartCount - 1).length} more`
      : (labels.pop() ?? '');
  return labels.length > 0 ? `${labels.join(', ')} and ${lastLabel}` : lastLabel;
}

/** The days, or nights, on which a metric is above the user's own middle value. */
const HIGH_DAY_PHRASES: Partial<Record<FixedMetricId, string>> = {
  sleepMinutes: 'longer nights',
  asleepMinutes: 'nights with more time asleep',
  sleepQuality: 'better nights',
  deepSleepMinutes: 'nights with more deep sleep',
  remSleepMinutes: 'nights with more REM sleep',
  lightSleepMinutes: 'nights with more light sleep',
  awakeMinutes: 'nights with more time awake',
  mood: 'days with a better mood',
  energy: 'high-energy days',
  stress: 'stressful days',
  mealCount: 'days with more meals',
  lastMealTime: 'days with a later last meal',
  activityMinutes: 'more active days',
  steps: 'days with more steps',
  bloating: 'days with more bloating',
  gutPain: 'days with more gut pain',
  bristolDeviation: 'days with more irregular stool',
  caffeineMg: 'high-caffeine days',
  lastCaffeineTime: 'days with later caffeine',
  hydration: 'days with more water',
};

/** Tests whether a day with 0 reads as a day "without" the metric. */
export function isNoneAtZero(id: MetricId): boolean {
  const { zeroOn, dimension } = getMetric(id);
  return zeroOn !== undefined || dimension === 'gut';
}

const MAX_HEADLINE_NAME_COUNT = 3;

/** Says when the outcome differs: "after high-caffeine days" or "the day after dairy". */
export function describeCondition(
  { predictor, outcome, lagDays }: MetricPair,
  companions: readonly MetricId[],
  threshold: number,
): string {
  const metric = getMetric(predictor);
  const names = joinInlineLabels([predictor, ...companions], MAX_HEADLINE_NAME_COUNT);
  if (metric.family === 'phase') return `in your ${names}`;

  const isWithOrWithout = threshold === 0 && isNoneAtZero(predictor);
  const isNextDay = lagDays === 1 && getMetric(outcome).dimension !== 'sleep';
  const isFactor = metric.family === 'factor';
  if (isWithOrWithout && isNextDay && !isFactor) return `the day after ${names}`;

  const comparative = metric.dimension === 'substance' ? 'more' : 'higher';
  const days =
    (isFactor && `days tagged “${names}”`) ||
    (isWithOrWithout && `days with ${names}`) ||
    HIGH_DAY_PHRASES[predictor as FixedMetricId] ||
    `days with ${comparative} ${names}`;
  if (getMetricGroup(metric) !== 'sleep') return `${lagDays === 0 ? 'on' : 'after'} ${days}`;
  // A night is dated by its end, so it already precedes the day of its date.
  return `${lagDays === 0 ? 'after' : 'on the second day after'} ${days}`;
}

/** Says when the outcome is measured, relative to the predictor: "the next day". */
export function describeLag({ predictor, outcome, lagDays }: MetricPair): string {
  if (getMetric(predictor).dimension === 'sleep') {
    return lagDays === 0 ? 'the day after' : 'two days after';
  }
  if (getMetric(outcome).dimension === 'sleep') {
    return lagDays === 0 ? 'the night before' : 'that night';
  }
  return lagDays === 0 ? 'the same day' : 'the next day';
}

/** Says how the outcome differs: "You sleep 52 min less" or "Mood may be 0.6 points higher". */
export function describeEffect(
  outcome: MetricId,
  effect: { sizeText: string; isIncrease: boolean; isTentative: boolean },
): string {
  const { sizeText, isIncrease, isTentative } = effect;
  const { label, scale, dimension } = getMetric(outcome);
  const name = getInlineLabel(outcome);
  const you = isTentative ? 'You may' : 'You';
  const is = isTentative ? 'may be' : 'is';
  const more = isIncrease ? 'more' : 'less';
  const higher = isIncrease ? 'higher' : 'lower';

  if (outcome === 'sleepMinutes') return `${you} sleep ${sizeText} ${more}`;
  if (outcome === 'steps') return `${you} walk ${sizeText} ${more}`;
  if (outcome === 'mealCount') return `${you} eat ${sizeText} ${more}`;
  if (outcome === 'hydration') return `${you} drink ${sizeText} ${more} water`;
  switch (scale.kind) {
    case 'presence':
      return `${you} log ${name} ${more} often`;
    case 'duration':
      return `${you} get ${sizeText} ${more} ${name}`;
    case 'timeOfDay':
      return `Your ${name} ${is} ${sizeText} ${isIncrease ? 'later' : 'earlier'}`;
    case 'score':
      return `${label} ${is} ${sizeText} ${sizeText === '1' ? 'point' : 'points'} ${higher}`;
    default:
      return `${dimension === 'substance' ? `Your ${name} intake` : label} ${is} ${sizeText} ${higher}`;
  }
}
