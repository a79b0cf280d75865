import { buildValueAxis, getIntervalCount, type ValueAxis } from '../charts/valueAxis';
import type { Formatter } from '../format/formatter';
import { getMetric, type MetricId } from '../metrics/metric';
import type { Pattern } from './pattern';

/** Coordinates are fractions of the plot, from its left and from its bottom. */
export interface PatternPlot {
  points: { x: number; y: number; isHigh: boolean }[];
  /** One line per group, at the group's mean. */
  meanLines: { startX: number; endX: number; y: number; isHigh: boolean }[];
  /** Where the two groups meet. */
  dividerX: number;
  /** Evenly spaced from edge to edge. Null for a with/without plot, which has two columns. */
  xLabels: string[] | null;
  yLabels: string[];
}

/** Clock times are wide labels, so fewer of them fit side by side. */
const TIME_INTERVAL_COUNT = 3;
const COLUMN_WIDTH = 0.36;
/** With few distinct values, many days would hide behind one dot unless they are spread out. */
const MAX_SPREAD = 0.1;
/** Multiples of these numbers fill a square evenly, without a random generator (R2 sequence). */
const SPREAD_STRIDES = { x: 0.754877666, y: 0.569840291 };

function getOffset(index: number, axisName: 'x' | 'y'): number {
  return ((0.5 + index * SPREAD_STRIDES[axisName]) % 1) - 0.5;
}

function getFraction(value: number, { min, max }: ValueAxis): number {
  return (value - min) / (max - min);
}

/** Returns a spread that keeps the dots of two different values apart. */
function getSpread(values: number[], axis: ValueAxis): number {
  const steps = [...new Set(values)].sort((a, b) => a - b);
  const gaps = steps.slice(1).map((value, index) => value - (steps[index] ?? value));
  return Math.min(MAX_SPREAD, (0.5 * Math.min(...gaps)) / (axis.max - axis.min));
}

/** Lays out every day of a pattern as a dot: in two columns for a yes or no, else as a scatter. */
export function buildPatternPlot(pattern: Pattern, formatter: Formatter): PatternPlot {
  const { predictor, outcome, days, comparison } = pattern;
  const buildAxis = (id: MetricId, values: number[], intervalCount: number): ValueAxis => {
    const extent = { min: Math.min(...values), max: Math.max(...values) };
    return buildValueAxis(getMetric(id), extent, intervalCount, formatter);
  };
  const xValues = days.map((day) => day.predictorValue);
  const yValues = days.map((day) => day.outcomeValue);
  const { kind } = getMetric(predictor).scale;
  const xIntervalCount =
    kind === 'timeOfDay' ? TIME_INTERVAL_COUNT : getIntervalCount([getMetric(predictor)]);
  const xAxis = buildAxis(predictor, xValues, xIntervalCount);
  const yAxis = buildAxis(outcome, yValues, getIntervalCount([getMetric(outcome)]));
  const hasColumns = kind === 'presence';
  const xSpread = hasColumns ? COLUMN_WIDTH : getSpread(xValues, xAxis);
  const ySpread = getSpread(yValues, yAxis);
  const getX = (value: number): number =>
    hasColumns ? 0.25 + value / 2 : getFraction(value, xAxis);

  const lowestHighValue = Math.min(...xValues.filter((value) => value > comparison.threshold));
  const dividerX = (getX(comparison.threshold) + getX(lowestHighValue)) / 2;
  return {
    points: days.map(({ predictorValue, outcomeValue }, index) => ({
      x: getX(predictorValue) + xSpread * getOffset(index, 'x'),
      y: getFraction(outcomeValue, yAxis) + ySpread * getOffset(index, 'y'),
      isHigh: predictorValue > comparison.threshold,
    })),
    meanLines: [
      {
        startX: 0,
        endX: dividerX,
        y: getFraction(comparison.low.outcomeMean, yAxis),
        isHigh: false,
      },
      {
        startX: dividerX,
        endX: 1,
        y: getFraction(comparison.high.outcomeMean, yAxis),
        isHigh: true,
      },
    ],
    dividerX,
    xLabels: hasColumns ? null : xAxis.labels,
    yLabels: yAxis.labels,
  };
}

/** Returns the lengths of a card's two bars, as fractions of the full width. */
export function getBarFractions({ outcome, comparison }: Pattern): { high: number; low: number } {
  const { scale } = getMetric(outcome);
  const [highMean, lowMean] = [comparison.high.outcomeMean, comparison.low.outcomeMean];
  // Bars start at zero, so that a small difference looks small.
  const fullValue =
    (scale.kind === 'score' && scale.max) ||
    (scale.kind === 'presence' && 1) ||
    1.08 * Math.max(highMean, lowMean);
  return { high: highMean / fullValue, low: lowMean / fullValue };
}
