import { addDays, getRangeEndingOn, type DateRange, type LocalDate } from '../dates/localDate';
import type { MetricId } from '../metrics/metric';

export const ANALYSIS_DAY_COUNT = 180;

/** Today is left out: its totals are still growing, and would read as unusually low. */
export function getAnalysisRange(today: LocalDate): DateRange {
  return getRangeEndingOn(addDays(today, -1), ANALYSIS_DAY_COUNT);
}

/** The app shows `strong` and `preliminary` patterns only. */
export type EvidenceGrade = 'strong' | 'preliminary' | 'weak';

export interface MetricPair {
  predictor: MetricId;
  outcome: MetricId;
  /** The outcome's date minus the predictor's. Sleep is dated by its end, so 1 is "that night". */
  lagDays: 0 | 1;
}

export interface GradedPair extends MetricPair {
  evidenceGrade: EvidenceGrade;
  /** Pearson's r of the unadjusted values. */
  correlation: number;
  /** The number of days that have both values. */
  dayCount: number;
}

export interface PairedDay {
  /** The date of the predictor's value. */
  date: LocalDate;
  predictorValue: number;
  outcomeValue: number;
}

export interface DayGroup {
  outcomeMean: number;
  dayCount: number;
}

/** The paired days, divided by whether the predictor exceeds `threshold`. */
export interface GroupComparison {
  threshold: number;
  high: DayGroup;
  low: DayGroup;
}

export interface Pattern extends GradedPair {
  evidenceGrade: Exclude<EvidenceGrade, 'weak'>;
  comparison: GroupComparison;
  /** In ascending date order. */
  days: PairedDay[];
  /** Foods and tags that are nearly always eaten on the same days as the predictor. */
  companions: MetricId[];
  /** Other links that passed the test, but add nothing once this pattern is known. */
  overlappingPairs: MetricPair[];
}

export function selectGradedPair(pair: GradedPair): GradedPair {
  const { predictor, outcome, lagDays, evidenceGrade, correlation, dayCount } = pair;
  return { predictor, outcome, lagDays, evidenceGrade, correlation, dayCount };
}

/** Tests whether pair consists of the two metrics, in either order. */
export function isPairOf(pair: MetricPair, firstId: MetricId, secondId: MetricId): boolean {
  return (
    (pair.predictor === firstId && pair.outcome === secondId) ||
    (pair.predictor === secondId && pair.outcome === firstId)
  );
}

/** Returns the links that a pattern stands for: its own, its companions' and the overlapping ones. */
export function listCoveredPairs(pattern: Pattern): MetricPair[] {
  const { predictor, outcome, lagDays, companions, overlappingPairs } = pattern;
  const ownPairs = [predictor, ...companions].map((id) => ({ predictor: id, outcome, lagDays }));
  return [...ownPairs, ...overlappingPairs];
}
