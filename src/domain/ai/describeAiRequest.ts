import pluralize from 'pluralize';
import { DIMENSION_LABELS, DIMENSIONS } from '../dimensions';
import { getMetric } from '../metrics/metric';
import { joinSummaryParts } from '../text/labels';
import type { AiRequest, LogSummary } from './aiRequest';

interface RequestPart {
  title: string;
  detail: string;
}

/** "34 measures from Sleep, Mood, Meals". */
function describeMetrics(metrics: LogSummary['metrics']): string {
  if (metrics.length === 0) return '';
  const sentDimensions = metrics.map(({ id }) => getMetric(id).dimension);
  const labels = DIMENSIONS.filter((dimension) => sentDimensions.includes(dimension)).map(
    (dimension) => DIMENSION_LABELS[dimension].plural,
  );
  return `${pluralize('measure', metrics.length, true)} from ${labels.join(', ')}`;
}

function describeLogSummary(summary: LogSummary): RequestPart[] {
  const { dailyRows, metrics, candidatePatterns } = summary;
  return [
    {
      title: `Daily values for ${pluralize('day', dailyRows.length, true)}`,
      detail: describeMetrics(metrics),
    },
    {
      title: pluralize('possible pattern', candidatePatterns.length, true),
      detail: candidatePatterns.length > 0 ? 'Found on your phone, with their evidence' : '',
    },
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
        {
          title: `${pluralize('topic', input.mutedTopics.length, true)} that you rated down`,
          detail: input.mutedTopics.length > 0 ? 'So that they are not repeated' : '',
        },
      ];
    case 'sendChatMessage':
      return [
        { title: 'Your question', detail: input.question || 'Whatever you type' },
        {
          title: `${input.notes.length} of your notes`,
          detail: input.notes.length > 0 ? 'Because your question mentions them' : '',
        },
        ...describeLogSummary(input),
        {
          title: `Monthly averages for ${pluralize('month', input.monthlyRows.length, true)}`,
          detail: input.monthlyRows.length > 0 ? 'For everything before those days' : '',
        },
        {
          title: `Daily values for ${pluralize('older day', input.namedMonthRows.length, true)}`,
          detail: input.namedMonthRows.length > 0 ? 'From the months that you named' : '',
        },
        {
          title: pluralize('earlier message', input.earlierMessages.length, true),
          detail: input.earlierMessages.length > 0 ? 'From this conversation' : '',
        },
      ];
    case 'testConnection':
      return [{ title: 'A fixed test message', detail: 'Nothing from your log' }];
  }
}

/** Summarizes a request in the user's words. Parts without content are left out. */
export function describeAiRequest(request: AiRequest): RequestPart[] {
  return listRequestParts(request).filter((part) => part.detail !== '');
}
