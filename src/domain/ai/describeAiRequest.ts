import pluralize from 'pluralize';
import { DIMENSION_LABELS, DIMENSIONS } from '../dimensions';
import { getMetric } from '../metrics/metric';
import { deduplicateLabels, joinSummaryParts } from '../text/labels';
import type { AiRequest, ChatInput, LogSummary } from './aiRequest';
import { countTableDates } from './metricTables';

interface RequestPart {
  title: string;
  detail: string;
}

/** Returns no part if count is 0. */
function describeCount(count: number, noun: string, detail: string, prefix = ''): RequestPart[] {
  return count > 0 ? [{ title: prefix + pluralize(noun, count, true), detail }] : [];
}

/** "34 measures from Sleep, Mood, Meals". */
function describeMetrics(metrics: LogSummary['metrics']): string {
  const sentDimensions = metrics.map(({ id }) => getMetric(id).dimension);
  const labels = DIMENSIONS.filter((dimension) => sentDimensions.includes(dimension)).map(
    (dimension) => DIMENSION_LABELS[dimension].plural,
  );
  return `${pluralize('measure', metrics.length, true)} from ${labels.join(', ')}`;
}

/** These can be the user's own words, such as the name of a medication. */
function describeNames({ metrics, candidatePatterns }: LogSummary): RequestPart {
  const ids = new Set([
    ...metrics.map(({ id }) => id),
    ...candidatePatterns.flatMap(({ predictor, outcome }) => [predictor, outcome]),
  ]);
  const labels = [...ids]
    .map(getMetric)
    .filter(({ family }) => family !== null && family !== 'phase')
    .map(({ label }) => label);
  return {
    title: 'Names of foods, tags and substances',
    detail: deduplicateLabels(labels).join(', '),
  };
}

function describeLogSummary({
  dailyTables,
  metrics,
  candidatePatterns,
}: LogSummary): RequestPart[] {
  const dayCount = countTableDates(dailyTables);
  return [
    ...describeCount(dayCount, 'day', describeMetrics(metrics), 'Daily values for '),
    ...describeCount(
      candidatePatterns.length,
      'possible pattern',
      'Found on your phone, with their evidence',
    ),
  ];
}

function describeChatInput(input: ChatInput): RequestPart[] {
  const { question, notes, earlierMessages } = input;
  const monthCount = countTableDates(input.monthlyTables);
  const olderDayCount = countTableDates(input.namedMonthTables);
  return [
    { title: 'Your question', detail: question || 'Whatever you type' },
    ...describeLogSummary(input),
    ...describeCount(monthCount, 'month', 'From before the last 90 days', 'Averages for '),
    ...describeCount(
      olderDayCount,
      'older day',
      'From the months that you named',
      'Daily values for ',
    ),
    ...describeCount(earlierMessages.length, 'earlier message', 'From this conversation'),
    describeNames(input),
    ...describeCount(notes.length, 'note', notes.map(({ text }) => `“${text}”`).join('\n')),
  ];
}

function listRequestParts({ call, input }: AiRequest): RequestPart[] {
  switch (call) {
    case 'parseMeal':
      return [{ title: 'Your words, as text', detail: input.transcript }];
    case 'analysePhoto':
      return [{ title: 'This photo', detail: 'Resized, without location or camera details' }];
    case 'getGutGuidance':
      return [
        { title: 'The meal', detail: joinSummaryParts([input.name, input.mealType]) },
        { title: 'Its items', detail: input.items.map((item) => item.name).join(', ') },
        { title: 'Its trigger tags', detail: input.triggerTags.join(', ') },
      ];
    case 'generateInsights':
      return [
        ...describeLogSummary(input),
        ...describeCount(input.mutedTopics.length, 'topic', 'Rated down, so not to be repeated'),
        describeNames(input),
      ];
    case 'sendChatMessage':
      return describeChatInput(input);
    case 'testConnection':
      return [{ title: 'A fixed test message', detail: 'Nothing from your log' }];
  }
}

/** Summarizes a request in the user's words. Parts without content are left out. */
export function describeAiRequest(request: AiRequest): RequestPart[] {
  return listRequestParts(request).filter((part) => part.detail !== '');
}
