import { minutesInDay, minutesInHour } from 'date-fns/constants';
import type { Formatter } from '../format/formatter';
import type { SeriesStatistics } from '../metrics/dailyValues';
import type { Metric } from '../metrics/metric';
import { convertToDisplayUnit, convertToStoredUnit, UNIT_DEFINITIONS } from '../units/units';

/** A vertical axis. `min` and `max` are in stored units; the labels are in the user's. */
export interface ValueAxis {
  min: number;
  max: number;
  /** Evenly spaced, from `min` to `max`. */
  labels: string[];
}

type Extent = Pick<SeriesStatistics, 'min' | 'max'>;

const DEFAULT_INTERVAL_COUNT = 4;
const MINUTE_STEPS = [5, 10, 15, 20, 30, 60];
const HOUR_STEPS = [0.5, 1, 2, 3, 4, 6, 8, 12, 24].map((hours) => hours * minutesInHour);
const DECIMAL_STEPS = [0.1, 0.2, 0.5, 1, 2, 5].concat(
  [10, 100, 1000, 10_000, 100_000].flatMap((power) => [1, 2, 2.5, 5].map((step) => step * power)),
);
/** Longer durations are labeled in hours. */
const MAX_MINUTE_LABEL = 120;

/** Returns the number of grid intervals that suits both axes: a score has one per point. */
export function getIntervalCount(metrics: readonly Metric[]): number {
  const [scoreSpan] = metrics.flatMap(({ scale }) =>
    scale.kind === 'score' ? scale.max - scale.min : [],
  );
  return scoreSpan ?? DEFAULT_INTERVAL_COUNT;
}

/** Returns ticks on multiples of the smallest step that covers extent, none above ceiling. */
function listTicks(
  { min, max }: Extent,
  steps: readonly number[],
  intervalCount: number,
  ceiling = Infinity,
): number[] {
  const step =
    steps.find((size) => (Math.floor(min / size) + intervalCount) * size >= max) ??
    Math.ceil(max / (intervalCount - 1));
  const lowestMultiple = Math.floor(min / step);
  const spareCount = intervalCount - (Math.ceil(max / step) - lowestMultiple);
  const centeredMultiple = lowestMultiple - Math.floor(spareCount / 2);
  const firstMultiple = Math.max(
    0,
    Math.min(centeredMultiple, Math.ceil(Math.max(ceiling, max) / step) - intervalCount),
  );
  return Array.from({ length: intervalCount + 1 }, (_, index) => (firstMultiple + index) * step);
}

function createAxis(ticks: number[], formatTick: (tick: number) => string): ValueAxis {
  return { min: Math.min(...ticks), max: Math.max(...ticks), labels: ticks.map(formatTick) };
}

function createNumberAxis(ticks: number[], { formatNumber }: Formatter): ValueAxis {
  const isInThousands = Math.max(...ticks) >= 4000;
  return createAxis(ticks, (tick) =>
    isInThousands && tick > 0 ? `${formatNumber(tick / 1000, 2)}k` : formatNumber(tick, 1),
  );
}

/** Returns an axis with round labels that covers extent. Amounts that add up start at zero. */
export function buildValueAxis(
  metric: Metric,
  extent: Extent,
  intervalCount: number,
  formatter: Formatter,
): ValueAxis {
  const { scale } = metric;
  const startsAtZero = metric.aggregation === 'sum' && metric.dimension !== 'sleep';
  const { min, max } = startsAtZero ? { ...extent, min: 0 } : extent;
  switch (scale.kind) {
    case 'presence':
      return { min: 0, max: 1, labels: ['No', 'Yes'] };
    case 'score':
      return createNumberAxis(listTicks(scale, [1], scale.max - scale.min), formatter);
    case 'timeOfDay': {
      const ticks = listTicks({ min, max }, HOUR_STEPS, intervalCount, minutesInDay);
      return createAxis(ticks, formatter.formatMinuteOfDay);
    }
    case 'duration': {
      const isInHours = max > MAX_MINUTE_LABEL;
      const ticks = listTicks({ min, max }, isInHours ? HOUR_STEPS : MINUTE_STEPS, intervalCount);
      return createAxis(ticks, (tick) =>
        isInHours ? `${formatter.formatNumber(tick / minutesInHour, 1)} h` : `${tick} min`,
      );
    }
    case 'quantity': {
      const unit = formatter.units[scale.quantity];
      const minStep = UNIT_DEFINITIONS[unit].fractionDigits > 0 ? 0 : 1;
      const ticks = listTicks(
        { min: convertToDisplayUnit(min, unit), max: convertToDisplayUnit(max, unit) },
        DECIMAL_STEPS.filter((step) => step >= minStep),
        intervalCount,
      );
      const axis = createNumberAxis(ticks, formatter);
      return {
        ...axis,
        min: convertToStoredUnit(axis.min, unit),
        max: convertToStoredUnit(axis.max, unit),
      };
    }
    case 'number': {
      const steps = DECIMAL_STEPS.filter(Number.isInteger);
      const ceiling = scale.unit === '%' ? 100 : Infinity;
      return createNumberAxis(listTicks({ min, max }, steps, intervalCount, ceiling), formatter);
    }
  }
}
