import type { Dimension } from '../../domain/dimensions';
import type { Metric } from '../../domain/metrics/metric';
import type { ForegroundColor } from '../../theme';

/** Two lines of one hue are hard to tell apart where they cross. */
const HUES: Record<Dimension, 'blue' | 'green' | 'orange' | 'red'> = {
  sleep: 'blue',
  substance: 'blue',
  weight: 'blue',
  activity: 'green',
  gut: 'green',
  mood: 'orange',
  meal: 'orange',
  cycle: 'red',
  vitals: 'red',
};

/** Returns the metric's own color, or a neutral one if firstMetric has a similar color. */
export function getSeriesColor(metric: Metric, firstMetric: Metric): ForegroundColor {
  const isHueTaken =
    metric.id !== firstMetric.id && HUES[metric.dimension] === HUES[firstMetric.dimension];
  return isHueTaken ? 'text' : metric.dimension;
}
