import pluralize from 'pluralize';
import type { Formatter } from '../format/formatter';
import { formatMetricValue } from '../metrics/formatMetric';
import { getMetric } from '../metrics/metric';
import { formatMeans } from './formatMeans';
import { describeCondition, describeEffect, getInlineLabel, isNoneAtZero } from './metricPhrases';
import type { EvidenceGrade, Pattern } from './pattern';

export const EVIDENCE_LABELS: Record<EvidenceGrade, string> = {
  strong: 'Strong evidence',
  preliminary: 'Preliminary',
  weak: 'Weak evidence',
};

export interface GroupText {
  /** "Over 190 mg" */
  label: string;
  /** "31 days" */
  dayCountText: string;
  /** "6 h 34 m" */
  meanText: string;
}

export interface PatternText {
  /** "You sleep 52 min less after high-caffeine days" */
  headline: string;
  evidenceLabel: string;
  high: GroupText;
  low: GroupText;
  /** The headline, both groups and the grade as sentences. */
  summary: string;
}

/** A longer name is in the headline only: the labels also title narrow columns and buttons. */
const MAX_NAME_LENGTH = 16;

function getGroupLabels(pattern: Pattern, formatter: Formatter): [high: string, low: string] {
  const { predictor, companions, comparison } = pattern;
  const { family, label, scale } = getMetric(predictor);
  if (family === 'phase') return [label, 'Other phases'];
  if (comparison.threshold === 0 && isNoneAtZero(predictor)) {
    const name = getInlineLabel(predictor);
    const subject =
      (companions.length > 0 && 'them') || (name.length > MAX_NAME_LENGTH ? 'it' : name);
    return [`With ${subject}`, `Without ${subject}`];
  }
  const threshold = formatMetricValue(predictor, comparison.threshold, formatter);
  if (scale.kind === 'timeOfDay') return [`After ${threshold}`, `By ${threshold}`];
  // A rating names its metric, since "3 of 5" could be the outcome's scale too.
  if (scale.kind !== 'score') return [`Over ${threshold}`, `${threshold} or less`];
  const rating = formatter.formatNumber(comparison.threshold, 1);
  return [`${label} over ${rating}`, `${label} ${rating} or less`];
}

/** Words a pattern in the user's units. A preliminary one is worded as tentative. */
export function describePattern(pattern: Pattern, formatter: Formatter): PatternText {
  const { outcome, evidenceGrade, companions, comparison } = pattern;
  const means = formatMeans(
    outcome,
    [comparison.high.outcomeMean, comparison.low.outcomeMean],
    formatter,
    { isPrecise: true },
  );
  const effect = describeEffect(outcome, {
    sizeText: means.differenceText,
    isIncrease: pattern.correlation > 0,
    isTentative: evidenceGrade === 'preliminary',
  });
  const headline = `${effect} ${describeCondition(pattern, companions, comparison.threshold)}`;
  const evidenceLabel = EVIDENCE_LABELS[evidenceGrade];

  const [highLabel, lowLabel] = getGroupLabels(pattern, formatter);
  const high = {
    label: highLabel,
    dayCountText: pluralize('day', comparison.high.dayCount, true),
    meanText: means.firstText,
  };
  const low = {
    label: lowLabel,
    dayCountText: pluralize('day', comparison.low.dayCount, true),
    meanText: means.secondText,
  };
  const groups = [high, low].map(
    (group) => `${group.label}, ${group.dayCountText}: ${group.meanText}`,
  );
  const summary = `${[headline, ...groups, evidenceLabel].join('. ')}.`;
  return { headline, evidenceLabel, high, low, summary };
}
