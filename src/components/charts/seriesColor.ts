import type { Metric } from '../../domain/metrics/metric';
import type { ForegroundColor } from '../../theme';

/** Returns the metric's own color, or a neutral one if firstMetric already has that color. */
export function getSeriesColor(metric: Metric, firstMetric: Metric): ForegroundColor {
  const isColorTaken = metric.id !== firstMetric.id && metric.dimension === firstMetric.dimension;
  return isColorTaken ? 'text' : metric.dimension;
}
