import { mean } from 'simple-statistics';
import type { ChatInput, MetricDescription, MetricTable } from '../../src/domain/ai/aiRequest';
import type { AiResults } from '../../src/domain/ai/aiResults';
import { formatDuration } from '../../src/domain/format/formatter';
import { describePattern } from './composeInsights';

const DEFAULT_METRIC_IDS = ['sleepMinutes', 'mood'];

const TOPICS: [questionPattern: RegExp, metricIds: string[]][] = [
  [/tired|energy/i, ['sleepMinutes', 'energy']],
  [/sleep/i, ['sleepMinutes', 'sleepQuality']],
  [/gut|bloat|food/i, ['bloating', 'gutPain']],
  [/exercise|activ|walk/i, ['activityMinutes', 'steps']],
  [/mood|stress|feel/i, ['mood', 'stress']],
  [/weight/i, ['weightKg']],
];

function computeColumnMean(tables: MetricTable[], { id }: MetricDescription): number | null {
  const { columns = [], rows = [] } = tables.find((table) => table.columns.includes(id)) ?? {};
  const cells = rows.map((row) => row.split(',')[columns.indexOf(id) + 1]).filter(Boolean);
  return cells.length > 0 ? mean(cells.map(Number)) : null;
}

function formatMean(value: number, metric: MetricDescription): string {
  if (metric.unit === 'minutes') return formatDuration(value);
  const unit = metric.unit.replace(/^\d to/, 'of');
  return `${Number(value.toFixed(value < 100 ? 1 : 0))} ${unit}`;
}

function describeMetrics(input: ChatInput, metricIds: string[]): string[] {
  const hasNamedMonth = input.namedMonthTables.length > 0;
  return input.metrics.flatMap((metric) => {
    const periodMean = hasNamedMonth
      ? computeColumnMean(input.namedMonthTables, metric)
      : metric.last7DayMean;
    if (!metricIds.includes(metric.id) || periodMean === null) return [];
    const periodText = formatMean(periodMean, metric);
    const usualText = formatMean(metric.last90DayMean ?? periodMean, metric);
    const period = hasNamedMonth ? 'then' : 'this past week';
    const comparison = usualText !== periodText ? `; your usual is ${usualText}` : ', as usual';
    return [`**${metric.label}** averaged ${periodText} ${period}${comparison}.`];
  });
}

/** Answers with means of the metrics that the question is about, and the patterns on them. */
export function composeAnswer(input: ChatInput): AiResults['sendChatMessage'] {
  const metricIds =
    TOPICS.find(([pattern]) => pattern.test(input.question))?.[1] ?? DEFAULT_METRIC_IDS;
  const patternLines = input.candidatePatterns
    .filter(({ evidenceGrade, outcome }) => evidenceGrade !== 'weak' && metricIds.includes(outcome))
    .slice(0, 2)
    .map((pattern) => `${describePattern(input, pattern)}.`);
  const [latestNote] = input.notes;
  const paragraphs = [
    ...describeMetrics(input, metricIds),
    patternLines.length > 0 && `**Over the longer run:** ${patternLines.join(' ')}`,
    latestNote && `Your latest note says: "${latestNote.text}"`,
  ].filter(Boolean);
  return {
    answer:
      paragraphs.length > 0
        ? ['Here is what stands out in your log:', ...paragraphs].join('\n\n')
        : "Your log doesn't cover that yet. Record it for a week, then ask me again.",
  };
}
