import { getMetric, type Metric, type MetricId } from '../metrics/metric';
import {
  areGroupsOverlapping,
  getMetricGroup,
  METRIC_GROUPS,
  type MetricGroup,
} from './metricGroups';
import type { MetricPair } from './pattern';
import { listPriorLinks, type Sign } from './priorLinks';

/** Each family of tests has its own limit on false patterns, so one cannot drown another. */
export type TestFamily = 'prior' | 'gutTrigger' | 'moodFactor' | 'cycle' | 'food' | 'other';

/** A pair of metrics that is worth testing. */
export interface Hypothesis extends MetricPair {
  /** The family of the test for a positive correlation. */
  positiveFamily: TestFamily;
  negativeFamily: TestFamily;
}

/** The user does not ask what predicts these. */
const PREDICTOR_ONLY_GROUPS: readonly MetricGroup[] = ['phase', 'factor'];
/** The outcomes of foods and mood factors: how the body responds, rather than other habits. */
const RESPONSE_GROUPS: readonly MetricGroup[] = [
  'sleep',
  'heart',
  'weight',
  'glucose',
  'stress',
  'gut',
  'symptom',
  'mood',
];
const CYCLE_OUTCOMES: readonly MetricId[] = [
  'mood',
  'energy',
  'stress',
  'sleepMinutes',
  'sleepQuality',
  'bloating',
  'gutPain',
  'weightKg',
  'hrv',
  'rhr',
  'bodyTemp',
];

interface GroupedMetric extends Metric {
  group: MetricGroup;
}

function listLags(predictor: MetricGroup, outcome: MetricGroup): MetricPair['lagDays'][] {
  if (areGroupsOverlapping(predictor, outcome)) return [];
  // A phase lasts for days, so a second lag would repeat the same test.
  if (predictor === 'phase') return [0];
  return METRIC_GROUPS.indexOf(predictor) < METRIC_GROUPS.indexOf(outcome) ? [0, 1] : [1];
}

function getFamily(
  predictor: GroupedMetric,
  outcome: GroupedMetric,
  lagDays: number,
  sign: Sign,
): TestFamily {
  if (predictor.group === 'phase') return CYCLE_OUTCOMES.includes(outcome.id) ? 'cycle' : 'other';
  if (predictor.group === 'factor' && outcome.dimension === 'mood' && lagDays === 0) {
    return 'moodFactor';
  }
  const isNamedIntake = predictor.group === 'intake' && predictor.family !== null;
  if (isNamedIntake && outcome.group === 'gut' && sign > 0) return 'gutTrigger';
  return predictor.family === 'food' ? 'food' : 'other';
}

function listPredictorHypotheses(
  predictor: GroupedMetric,
  outcomes: readonly GroupedMetric[],
): Hypothesis[] {
  const priorLinks = listPriorLinks(predictor.id);
  const hypotheses: Hypothesis[] = [];
  for (const outcome of outcomes) {
    for (const lagDays of listLags(predictor.group, outcome.group)) {
      const priorSign = priorLinks.find(
        (link) => link.lagDays === lagDays && link.outcomes.includes(outcome.id),
      )?.sign;
      hypotheses.push({
        predictor: predictor.id,
        outcome: outcome.id,
        lagDays,
        positiveFamily: priorSign === 1 ? 'prior' : getFamily(predictor, outcome, lagDays, 1),
        negativeFamily: priorSign === -1 ? 'prior' : getFamily(predictor, outcome, lagDays, -1),
      });
    }
  }
  return hypotheses;
}

/** Returns the pairs of metricIds to test, as one list per predictor. */
export function listHypothesesByPredictor(metricIds: readonly MetricId[]): Hypothesis[][] {
  const metrics = metricIds
    .map(getMetric)
    .map((metric) => ({ ...metric, group: getMetricGroup(metric) }));
  const outcomes = metrics.filter(
    ({ family, group }) => family !== 'food' && !PREDICTOR_ONLY_GROUPS.includes(group),
  );
  const responses = outcomes.filter(({ group }) => RESPONSE_GROUPS.includes(group));
  return metrics.map((predictor) => {
    const isFoodOrFactor = predictor.family === 'food' || predictor.family === 'factor';
    return listPredictorHypotheses(predictor, isFoodOrFactor ? responses : outcomes);
  });
}
