import { mean } from 'simple-statistics';
import type { ChatInput, MetricDescription, MetricRows } from '../../src/domain/ai/aiRequest';
import type { AiResults } from '../../src/domain/ai/aiResults';
import { formatDuration } from '../../src/domain/format/formatter';
import { describePattern } from './composeInsights';

const RECENT_DAY_COUNT = 7;
const DEFAULT_METRIC_IDS = ['sleepMinutes', 'mood'];

const TOPICS: [questionPattern: RegExp, metricIds: string[]][] = [
  [/tired|energy/i, ['sleepMinutes', 'energy']],
  [/sleep/i, ['sleepMinutes', 'sleepQuality']],
  [/gut|bloat|food/i, ['bloating', 'gutPain']],
  [/exercise|activ|walk/i, ['activityMinutes', 'steps']],
  [/mood|stress|feel/i, ['mood', 'stress']],
  [/weight/i, ['weightKg']],
];

function formatMean(rows: MetricRows, metric: MetricDescription, index: number): string | null {
  const cells = rows.map((row) => row.split(',')[index + 1]).filter(Boolean);
  if (cells.length === 0) return null;
  const value = mean(cells.map(Number));
  if (metric.unit === 'minutes') return formatDuration(value);
  const unit = metric.unit.replace(/^\d to/, 'of');
  return `${Number(value.toFixed(value < 100 ? 1 : 0))} ${unit}`;
}

function describeMetrics(input: ChatInput, metricIds: string[]): string[] {
  const hasNamedMonth = input.namedMonthRows.length > 0;
  const rows = hasNamedMonth ? input.namedMonthRows : input.dailyRows.slice(-RECENT_DAY_COUNT);
  return input.metrics.flatMap((metric, index) => {
    const periodMean = metricIds.includes(metric.id) && formatMean(rows, metric, index);
    if (!periodMean) return [];
    const usualMean = formatMean(input.dailyRows, metric, index) ?? periodMean;
    const period = hasNamedMonth ? 'then' : 'this past week';
    const comparison = usualMean !== periodMean ? `; your usual is ${usualMean}` : ', as usual';
    return [`**${metric.label}** averaged ${periodMean} ${period}${comparison}.`];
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
