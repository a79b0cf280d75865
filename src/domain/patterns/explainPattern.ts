import type { Formatter } from '../format/formatter';
import { getMetric } from '../metrics/metric';
import { capitalizeLabel } from '../text/labels';
import { isBedtimeSensitive } from './lateIntake';
import { describeLag, getInlineLabel, joinInlineLabels } from './metricPhrases';
import type { Pattern } from './pattern';
import { isOrderSensitive } from './timing';

interface ExplanationStep {
  kind: 'pairing' | 'adjustment' | 'grade' | 'caveat';
  title: string;
  text: string;
}

const GRADE_STEPS: Record<Pattern['evidenceGrade'], ExplanationStep[]> = {
  strong: [
    {
      kind: 'adjustment',
      title: 'Not just weekends or a slow drift',
      text: 'Each day was compared with similar days in the weeks around it, and the link was still there.',
    },
    {
      kind: 'grade',
      title: 'Unlikely to be chance',
      text: 'Tessera checks many pairs, and some always match by luck. This one is clear enough to make that unlikely, though not impossible.',
    },
  ],
  preliminary: [
    {
      kind: 'grade',
      title: 'Too early to be sure',
      text: 'This link is common in other people, but in your log it could still be luck or a passing trend. It will firm up or disappear as you log more days.',
    },
  ],
};

/** Says in plain words how a pattern was found, and what it does not show. */
export function explainPattern(pattern: Pattern, formatter: Formatter): ExplanationStep[] {
  const { predictor, outcome, days, evidenceGrade } = pattern;
  const [predictorName, outcomeName] = [getInlineLabel(predictor), getInlineLabel(outcome)];
  const range = formatter.formatDateRange({
    startDate: days[0]?.date ?? '',
    endDate: days.at(-1)?.date ?? '',
  });
  const sentences = [
    `From ${range}, Tessera paired ${predictorName} with ${outcomeName} ${describeLag(pattern)}.`,
    isOrderSensitive(pattern) && `Only ${outcomeName} that you logged afterward counts.`,
    isBedtimeSensitive(pattern) && 'A day lasts until you go to sleep, even after midnight.',
    getMetric(predictor).family === 'phase' && 'Phases are estimated from your periods.',
  ];
  return [
    {
      kind: 'pairing',
      title: `${days.length} days compared`,
      text: sentences.filter(Boolean).join(' '),
    },
    ...GRADE_STEPS[evidenceGrade],
    {
      kind: 'caveat',
      title: 'A link is not proof of a cause',
      text: 'Something that you do not log could be behind both.',
    },
  ];
}

/** Names the foods and links that the pattern stands for besides its own; null if there is none. */
export function describeOverlaps(pattern: Pattern): string | null {
  const { predictor, outcome, companions, overlappingPairs } = pattern;
  const sentences: string[] = [];
  if (companions.length > 0) {
    sentences.push(
      `You nearly always have ${joinInlineLabels([predictor, ...companions])} together, so your log cannot tell them apart.`,
    );
  }
  const otherPredictors = overlappingPairs
    .map((pair) => pair.predictor)
    .filter((id) => ![predictor, outcome, ...companions].includes(id));
  if (otherPredictors.length > 0) {
    const verb = new Set(otherPredictors).size > 1 ? 'are' : 'is';
    sentences.push(
      `${capitalizeLabel(joinInlineLabels(otherPredictors))} ${verb} also linked, but that fades once ${getInlineLabel(predictor)} is taken into account.`,
    );
  }
  const otherOutcomes = overlappingPairs
    .filter((pair) => pair.predictor === predictor)
    .map((pair) => pair.outcome);
  if (otherOutcomes.length > 0) {
    sentences.push(`The same link shows in ${joinInlineLabels(otherOutcomes)}.`);
  }
  const reversed = overlappingPairs.find((pair) => pair.predictor === outcome);
  if (reversed) {
    sentences.push(
      `${getMetric(outcome).label} is also linked to ${getInlineLabel(reversed.outcome)} ${describeLag(reversed)}.`,
    );
  }
  return sentences.join(' ') || null;
}
