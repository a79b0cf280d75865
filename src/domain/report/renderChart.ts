import type { TrendModel } from '../charts/trendModel';
import type { Formatter } from '../format/formatter';
import type { DailySeries } from '../metrics/dailyValues';
import { formatMetricAverage } from '../metrics/formatMetric';
import { html, type Html } from './html';

const VIEW_BOX_WIDTHS = { half: 320, full: 660 };
const VIEW_BOX_HEIGHT = 118;
const PLOT = { left: 34, top: 8, bottom: VIEW_BOX_HEIGHT - 20 };
const MAX_BAR_WIDTH = 12;
/** Up to this many days, each point of a line has a dot. */
const MAX_DOTTED_DAY_COUNT = 45;

interface Chart extends TrendModel {
  width: number;
}

function getDayWidth({ width, dates }: Chart): number {
  return (width - PLOT.left) / dates.length;
}

function getX(chart: Chart, dayIndex: number): string {
  return (PLOT.left + getDayWidth(chart) * (dayIndex + 0.5)).toFixed(1);
}

function getY(height: number): string {
  return (PLOT.bottom - height * (PLOT.bottom - PLOT.top)).toFixed(1);
}

/** Returns `x y` for each day that has a value, and null for a gap. */
function listPoints(chart: Chart, heights: DailySeries): (string | null)[] {
  return heights.map((height, index) =>
    height === null ? null : `${getX(chart, index)} ${getY(height)}`,
  );
}

function renderBars(chart: Chart): Html {
  const barWidth = Math.min(MAX_BAR_WIDTH, 0.7 * getDayWidth(chart)).toFixed(2);
  const bars = listPoints(chart, chart.series[0].dayHeights).map(
    (point) => point && `M${point}V${PLOT.bottom}`,
  );
  return html`<path class="bars" stroke-width="${barWidth}" d="${bars}" />`;
}

function renderLine(chart: Chart): Html {
  const [{ lineHeights, dayHeights, dotHeights }] = chart.series;
  const segments = listPoints(chart, lineHeights).map(
    (point, index, points) => point && `${points[index - 1] ? 'L' : 'M'}${point}`,
  );
  const dottedHeights = chart.dates.length <= MAX_DOTTED_DAY_COUNT ? dayHeights : dotHeights;
  const dots = listPoints(chart, dottedHeights).map((point) => point && `M${point}h0`);
  return html`<path class="line" d="${segments}" />
    <path class="dots ${chart.isSmoothed && 'faint'}" d="${dots}" />`;
}

function renderValueAxis({ width, series: [{ axis }] }: Chart): Html[] {
  return axis.labels.map((label, index) => {
    const y = getY(index / (axis.labels.length - 1));
    return html`<path class="grid" d="M${PLOT.left} ${y}H${width}" />
      <text x="${PLOT.left - 5}" y="${y}" dy="3" text-anchor="end">${label}</text>`;
  });
}

function renderDateAxis(chart: Chart, { formatDate }: Formatter): Html[] {
  const { dates, width, isSmoothed } = chart;
  const middleIndex = Math.floor(dates.length / 2);
  const ticks = [
    { date: dates[0], x: PLOT.left, anchor: 'start' },
    { date: dates[middleIndex], x: getX(chart, middleIndex), anchor: 'middle' },
    { date: dates.at(-1), x: width, anchor: 'end' },
  ];
  return ticks.map(({ date, x, anchor }) => {
    const label = date && formatDate(date, isSmoothed ? 'shortWithYear' : 'short');
    return html`<text x="${x}" y="${VIEW_BOX_HEIGHT - 5}" text-anchor="${anchor}">${label}</text>`;
  });
}

/** Draws the model's first series: daily amounts from zero as bars, all else as a line. */
export function renderChart(
  model: TrendModel,
  pageShare: keyof typeof VIEW_BOX_WIDTHS,
  formatter: Formatter,
): Html {
  const chart = { ...model, width: VIEW_BOX_WIDTHS[pageShare] };
  const [{ metric, axis, statistics }] = model.series;
  const hasBars = metric.aggregation === 'sum' && axis.min === 0 && !model.isSmoothed;
  const average = formatMetricAverage(metric.id, statistics.mean, formatter);
  const smoothingNote = model.isSmoothed && ' · line smoothed';
  return html`<figure class="${pageShare}">
    <figcaption>
      <h3>${metric.label}</h3>
      <small>Average ${average}${smoothingNote}</small>
    </figcaption>
    <svg viewBox="0 0 ${chart.width} ${VIEW_BOX_HEIGHT}">
      ${renderValueAxis(chart)} ${renderDateAxis(chart, formatter)}
      ${hasBars ? renderBars(chart) : renderLine(chart)}
    </svg>
  </figure>`;
}
