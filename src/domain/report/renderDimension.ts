import { buildTrendModel } from '../charts/trendModel';
import { DIMENSION_LABELS, type Dimension } from '../dimensions';
import type { Formatter } from '../format/formatter';
import { getSeries, listMetricIds, summarizeSeries } from '../metrics/dailyValues';
import { formatMetricAverage, formatMetricValue } from '../metrics/formatMetric';
import { getMetric, type MetricId } from '../metrics/metric';
import { html, type Html } from './html';
import { renderChart } from './renderChart';
import { renderCycles } from './renderCycles';
import { renderBristolCounts, renderDayCounts } from './renderFrequencies';
import { renderTable } from './renderTables';
import type { Report } from './report';

const CHARTED_METRIC_IDS: Record<Dimension, MetricId[]> = {
  sleep: ['sleepMinutes', 'sleepQuality'],
  mood: ['mood', 'energy', 'stress'],
  meal: [],
  activity: ['activityMinutes', 'steps'],
  gut: ['bloating', 'gutPain'],
  substance: ['caffeineMg', 'alcoholDrinks'],
  cycle: [],
  weight: ['weightKg'],
  vitals: ['hrv', 'rhr', 'spo2', 'glucose', 'bodyTemp', 'hydration'],
};

/** What a reader without the app needs to interpret a section. */
const EXPLANATIONS: Partial<Record<Dimension, string>> = {
  sleep: 'A night counts for the day on which it ends. Naps are included.',
  mood: 'Self-rated from 1 (lowest) to 5 (highest).',
  meal: 'Possible triggers are tags on meals, not test results.',
  gut: "Self-rated from 0 (none) to 3 (severe); each day's highest.",
  substance: 'Daily totals. A cup counts as about 95 mg of caffeine.',
  vitals: 'Daily means, except water, which is a daily total.',
};

function renderFrequencyLists(
  { dailyValues, entries }: Report,
  dimension: Dimension,
): (Html | null)[] {
  switch (dimension) {
    case 'mood':
      return [renderDayCounts(dailyValues, 'factor', 'Factors')];
    case 'meal':
      return [
        renderDayCounts(dailyValues, 'food', 'Most frequent foods'),
        renderDayCounts(dailyValues, 'trigger', 'Possible triggers'),
      ];
    case 'gut':
      return [renderBristolCounts(entries)];
    case 'cycle':
      return [renderDayCounts(dailyValues, 'symptom', 'Symptoms')];
    default:
      return [];
  }
}

function renderStatistics(
  { dailyValues }: Report,
  dimension: Dimension,
  formatter: Formatter,
): Html | null {
  const rows = listMetricIds(dailyValues).flatMap((id) => {
    const metric = getMetric(id);
    const statistics = summarizeSeries(getSeries(dailyValues, id));
    // Tags and Bristol types have frequency lists instead.
    const isListed = metric.scale.kind === 'presence' || id === 'bristolDeviation';
    if (metric.dimension !== dimension || isListed || !statistics) return [];
    const { mean, min, max, dayCount } = statistics;
    const extremes = [min, max].map((value) => formatMetricValue(id, value, formatter));
    return [[metric.label, formatMetricAverage(id, mean, formatter), ...extremes, dayCount]];
  });
  return renderTable(['Per day', 'Average', 'Lowest', 'Highest', 'Days'], rows);
}

/** Renders nothing for a dimension without data. */
export function renderDimension(
  report: Report,
  dimension: Dimension,
  formatter: Formatter,
): Html | null {
  const models = CHARTED_METRIC_IDS[dimension].flatMap(
    (id) => buildTrendModel(report.dailyValues, id, null, formatter) ?? [],
  );
  const lists = renderFrequencyLists(report, dimension).filter(Boolean);
  const pageShare = models.length + lists.length === 1 ? 'full' : 'half';
  const figures = [...models.map((model) => renderChart(model, pageShare, formatter)), ...lists];
  const table =
    dimension === 'cycle'
      ? renderCycles(report.cycleHistory, formatter)
      : renderStatistics(report, dimension, formatter);
  if (figures.length === 0 && !table) return null;
  return html`<section class="unbroken ${dimension}">
    <header>
      <h2>${DIMENSION_LABELS[dimension].plural}</h2>
      <small>${EXPLANATIONS[dimension]}</small>
    </header>
    <div class="columns">${figures}</div>
    ${table}
  </section>`;
}
