import type { InsightsInput, LogSummary } from '../../src/domain/ai/aiRequest';
import type { AiResults } from '../../src/domain/ai/aiResults';
import type { GradedPair } from '../../src/domain/patterns/pattern';
import { capitalizeLabel } from '../../src/domain/text/labels';

const MAX_CARD_COUNT = 3;

const SUGGESTIONS: [predictorPattern: RegExp, suggestion: string][] = [
  [/caffeine/i, 'You could try a week with no coffee after lunch and see what changes.'],
  [/alcohol/, 'A few alcohol-free evenings in a row would show how much it matters for you.'],
  [/^(trigger|food)\./, 'You could leave it out for a week, then bring it back and compare.'],
  [/sleep/i, 'A steady bedtime for a week is an easy way to test this.'],
  [/activity|steps/, 'A short walk on quieter days is an easy way to test this.'],
];

function getLabel(summary: LogSummary, metricId: string): string {
  const label = summary.metrics.find((metric) => metric.id === metricId)?.label ?? metricId;
  return /^[A-Z][a-z]/.test(label) ? label.toLowerCase() : label;
}

/** "Caffeine is linked to less sleep that night". */
export function describePattern(summary: LogSummary, pattern: GradedPair): string {
  const [lowerWord, higherWord] = /Minutes|bloating|Pain|Mg|Drinks|energy/.test(pattern.outcome)
    ? ['less', 'more']
    : ['lower', 'higher'];
  const predictor = capitalizeLabel(getLabel(summary, pattern.predictor));
  const direction = pattern.correlation < 0 ? lowerWord : higherWord;
  const laterTiming = /sleep/i.test(pattern.outcome) ? ' that night' : ' the next day';
  const timing = pattern.lagDays === 0 ? '' : laterTiming;
  return `${predictor} is linked to ${direction} ${getLabel(summary, pattern.outcome)}${timing}`;
}

/** Writes a card for each leading candidate pattern, and none without one. */
export function composeInsights(input: InsightsInput): AiResults['generateInsights'] {
  const isMuted = ({ predictor, outcome }: GradedPair): boolean =>
    input.mutedTopics.some((topic) => topic.includes(predictor) && topic.includes(outcome));
  const patterns = input.candidatePatterns.filter((pattern) => !isMuted(pattern));
  return {
    insights: patterns.slice(0, MAX_CARD_COUNT).map((pattern) => ({
      title: describePattern(input, pattern),
      body:
        SUGGESTIONS.find(([predictorPattern]) => predictorPattern.test(pattern.predictor))?.[1] ??
        'Keep logging both for a few more weeks to see whether this holds.',
      metrics: [pattern.predictor, pattern.outcome],
    })),
  };
}
