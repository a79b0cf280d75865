import type { Entry } from '../entries/entry';
import {
  getSeries,
  listMetricIds,
  type DailySeries,
  type DailyValues,
} from '../metrics/dailyValues';
import { getMetric, type MetricId } from '../metrics/metric';
import { adjustSeries, listWeekendFlags, type AdjustedSeries } from './adjustSeries';
import {
  computeThresholds,
  isWorthWeighing,
  MIN_ATYPICAL_DAY_COUNT,
  MIN_CYCLE_SPAN_DAYS,
  MIN_PAIRED_DAY_COUNT,
  weighEvidence,
  type Evidence,
  type Thresholds,
} from './evidence';
import { listHypothesesByPredictor, type Hypothesis } from './hypotheses';
import { isBedtimeSensitive, moveLateIntake } from './lateIntake';
import { isExplainedBy, listCompanions } from './overlaps';
import {
  compareGroups,
  countAtypicalPairedDays,
  countSpannedDays,
  listPairedDays,
} from './pairedDays';
import {
  isPairOf,
  listCoveredPairs,
  type MetricPair,
  type PairedDay,
  type Pattern,
} from './pattern';
import { computeCorrelation, countAtypicalDays, countDays, countValues } from './statistics';
import { excludeEarlierOutcomes, isOrderSensitive } from './timing';

export interface ScanInput {
  dailyValues: DailyValues;
  /** The entries behind dailyValues. They supply the order of events within a day. */
  entries: readonly Entry[];
}

interface ScanContext extends ScanInput {
  /** The result of `moveLateIntake`. */
  bedtimeSeries: ReadonlyMap<MetricId, DailySeries>;
  getAdjusted: (values: DailySeries) => AdjustedSeries;
  thresholds: Thresholds;
}

/** A hypothesis that passed its test. */
type Link = MetricPair & Evidence & Pick<Pattern, 'days' | 'comparison'>;

function isTestable(values: DailySeries): boolean {
  const countsByValue = countValues(values);
  return (
    countDays(countsByValue) >= MIN_PAIRED_DAY_COUNT &&
    countAtypicalDays(countsByValue) >= MIN_ATYPICAL_DAY_COUNT
  );
}

function hasEnoughDays({ predictor }: MetricPair, days: readonly PairedDay[]): boolean {
  return (
    countAtypicalPairedDays(days, 'predictorValue') >= MIN_ATYPICAL_DAY_COUNT &&
    countAtypicalPairedDays(days, 'outcomeValue') >= MIN_ATYPICAL_DAY_COUNT &&
    (getMetric(predictor).family !== 'phase' || countSpannedDays(days) >= MIN_CYCLE_SPAN_DAYS)
  );
}

function getPredictorValues(pair: MetricPair, context: ScanContext): DailySeries {
  const bedtimeValues = context.bedtimeSeries.get(pair.predictor);
  if (bedtimeValues && isBedtimeSensitive(pair)) return bedtimeValues;
  return getSeries(context.dailyValues, pair.predictor);
}

function testHypothesis(hypothesis: Hypothesis, context: ScanContext): Link | null {
  const { dailyValues, entries, getAdjusted, thresholds } = context;
  const { lagDays } = hypothesis;
  const predictorValues = getPredictorValues(hypothesis, context);
  const outcomeValues = getSeries(dailyValues, hypothesis.outcome);
  // Most pairs end here, and a series that is in no other pair never needs adjusting.
  if (!isWorthWeighing(computeCorrelation(predictorValues, outcomeValues, lagDays))) return null;

  const predictor = getAdjusted(predictorValues);
  let outcome = getAdjusted(outcomeValues);
  let evidence = weighEvidence(hypothesis, predictor, outcome, thresholds);
  if (!evidence) return null;
  const sign = Math.sign(evidence.correlation);

  // The link must hold a second time, on what was logged after the meal. That test alone would not
  // do: people log again in the evening mostly when they feel bad, which would blame every dinner.
  if (isOrderSensitive(hypothesis)) {
    outcome = getAdjusted(excludeEarlierOutcomes(hypothesis, dailyValues, entries));
    evidence = weighEvidence(hypothesis, predictor, outcome, thresholds);
    if (!evidence || Math.sign(evidence.correlation) !== sign) return null;
  }

  const days = listPairedDays(dailyValues.dates, predictor.values, outcome.values, lagDays);
  if (!hasEnoughDays(hypothesis, days)) return null;
  // A card shows the two group means, so they must agree with the correlation.
  const comparison = compareGroups(days);
  if (Math.sign(comparison.high.outcomeMean - comparison.low.outcomeMean) !== sign) return null;
  const pair = { predictor: hypothesis.predictor, outcome: hypothesis.outcome, lagDays };
  return { ...pair, ...evidence, days, comparison };
}

/** Adds link to patterns, unless a stronger pattern already stands for it. */
function mergeLink(link: Link, patterns: Pattern[], context: ScanContext): void {
  const { predictor, outcome, lagDays, evidenceGrade, correlation, days, comparison } = link;
  const pair = { predictor, outcome, lagDays };
  const isRepeated = (other: MetricPair): boolean =>
    other.predictor === predictor && other.outcome === outcome;
  if (patterns.flatMap(listCoveredPairs).some(isRepeated)) return;

  const getAdjusted = (id: MetricId): AdjustedSeries =>
    context.getAdjusted(getSeries(context.dailyValues, id));
  const explanation = patterns.find(
    (pattern) => isPairOf(pattern, predictor, outcome) || isExplainedBy(pair, pattern, getAdjusted),
  );
  if (explanation) {
    explanation.overlappingPairs.push(pair);
    return;
  }
  patterns.push({
    ...pair,
    evidenceGrade,
    correlation,
    dayCount: days.length,
    comparison,
    days,
    companions: listCompanions(predictor, context.dailyValues),
    overlappingPairs: [],
  });
}

/**
 * Finds the patterns of a log, strongest first. It yields after each series, predictor and link, so
 * that the caller can let the UI run or stop the scan.
 */
export function* scanPatterns(input: ScanInput): Generator<void, Pattern[]> {
  const { dailyValues } = input;
  const weekendFlags = listWeekendFlags(dailyValues.dates);
  const adjustedByValues = new Map<DailySeries, AdjustedSeries>();
  const getAdjusted = (values: DailySeries): AdjustedSeries => {
    const series = adjustedByValues.get(values) ?? adjustSeries(values, weekendFlags);
    adjustedByValues.set(values, series);
    return series;
  };
  const bedtimeSeries = moveLateIntake(dailyValues, input.entries);

  // A series that could never pass must not raise the thresholds of the others.
  const testableIds: MetricId[] = [];
  for (const id of listMetricIds(dailyValues)) {
    if (isTestable(getSeries(dailyValues, id))) testableIds.push(id);
    yield;
  }

  const hypothesesByPredictor = listHypothesesByPredictor(testableIds);
  const thresholds = computeThresholds(hypothesesByPredictor.flat());
  const context = { ...input, bedtimeSeries, getAdjusted, thresholds };
  const links: Link[] = [];
  for (const hypotheses of hypothesesByPredictor) {
    for (const hypothesis of hypotheses) {
      const link = testHypothesis(hypothesis, context);
      if (link) links.push(link);
    }
    yield;
  }

  const patterns: Pattern[] = [];
  for (const link of links.sort((a, b) => b.margin - a.margin)) {
    mergeLink(link, patterns, context);
    yield;
  }
  return patterns;
}

/** Runs a whole scan without a pause, for scripts. */
export function findPatterns(input: ScanInput): Pattern[] {
  const scan = scanPatterns(input);
  let step = scan.next();
  while (!step.done) step = scan.next();
  return step.value;
}
