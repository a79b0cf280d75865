import { getSeries, listMetricIds, type DailyValues } from '../metrics/dailyValues';
import { getMetric, type MetricId } from '../metrics/metric';
import type { AdjustedSeries } from './adjustSeries';
import { computeZScore } from './evidence';
import { getMetricGroup } from './metricGroups';
import type { MetricPair } from './pattern';
import { computeCorrelation } from './statistics';

/** Of the days with either of two foods, the share that has both. */
const MIN_SHARED_DAY_FRACTION = 0.8;
/** The evidence that a link must keep once a stronger one is held constant. */
const MIN_PARTIAL_Z_SCORE = 2.5;
/** Below this, two series are too unlike for one to stand in for the other. */
const MIN_PROXY_CORRELATION = 0.3;
/** Above this, two series are the same information, and a partial correlation is only noise. */
const MAX_PROXY_CORRELATION = 0.97;

function isFoodOrTrigger(id: MetricId): boolean {
  const { family } = getMetric(id);
  return family === 'food' || family === 'trigger';
}

function hasSleepDurationOutcome({ outcome }: MetricPair): boolean {
  const { dimension, scale } = getMetric(outcome);
  return dimension === 'sleep' && scale.kind === 'duration';
}

/** Returns the foods and tags that the log cannot tell apart from predictor. */
export function listCompanions(predictor: MetricId, dailyValues: DailyValues): MetricId[] {
  if (!isFoodOrTrigger(predictor)) return [];
  const values = getSeries(dailyValues, predictor);
  return listMetricIds(dailyValues).filter((id) => {
    if (id === predictor || !isFoodOrTrigger(id)) return false;
    let bothCount = 0;
    let eitherCount = 0;
    getSeries(dailyValues, id).forEach((value, index) => {
      if (value && values[index]) bothCount += 1;
      if (value || values[index]) eitherCount += 1;
    });
    // Two daily staples share most days by chance, so they must also be skipped together.
    const { correlation } = computeCorrelation(values, getSeries(dailyValues, id), 0);
    return Math.min(bothCount / eitherCount, correlation) >= MIN_SHARED_DAY_FRACTION;
  });
}

/**
 * Tests whether pair only repeats strongerPair: pizza with bloating once dairy is known, or
 * caffeine with light sleep once its link with the length of sleep is known.
 */
export function isExplainedBy(
  pair: MetricPair,
  strongerPair: MetricPair,
  getAdjusted: (id: MetricId) => AdjustedSeries,
): boolean {
  const getOutcomeGroup = ({ outcome }: MetricPair): string => getMetricGroup(getMetric(outcome));
  if (getOutcomeGroup(pair) !== getOutcomeGroup(strongerPair)) return false;

  // The control is the side of strongerPair that differs. Its lag is relative to the outcome's day.
  const isSamePredictor = pair.predictor === strongerPair.predictor;
  const control = getAdjusted(isSamePredictor ? strongerPair.outcome : strongerPair.predictor);
  const controlLagDays = isSamePredictor ? 0 : strongerPair.lagDays;
  const [predictor, outcome] = [getAdjusted(pair.predictor), getAdjusted(pair.outcome)];
  const correlateWithControl = (series: AdjustedSeries, lagDays: number): number =>
    computeCorrelation(control.residuals, series.residuals, lagDays).correlation;
  const withPredictor = correlateWithControl(predictor, controlLagDays - pair.lagDays);
  const withOutcome = correlateWithControl(outcome, controlLagDays);

  const similarity = Math.abs(isSamePredictor ? withOutcome : withPredictor);
  if (similarity < MIN_PROXY_CORRELATION) return false;
  if (similarity > MAX_PROXY_CORRELATION) return true;
  // The stages are parts of the night's length, so they follow it by arithmetic alone.
  if (isSamePredictor && [pair, strongerPair].every(hasSleepDurationOutcome)) return true;

  const direct = computeCorrelation(predictor.residuals, outcome.residuals, pair.lagDays);
  const correlation =
    (direct.correlation - withPredictor * withOutcome) /
    Math.sqrt((1 - withPredictor ** 2) * (1 - withOutcome ** 2));
  const isSameSign = correlation * direct.correlation > 0;
  const zScore = computeZScore({ correlation, dayCount: direct.dayCount - 1 }, predictor, outcome);
  return !isSameSign || zScore < MIN_PARTIAL_Z_SCORE;
}
