import type { DailySeries } from '../metrics/dailyValues';

export interface Correlation {
  /** Pearson's r, or 0 if either series is constant on the paired days. */
  correlation: number;
  dayCount: number;
}

/** A sum of squared deviations below this is the rounding error of a constant series. */
const MIN_VARIATION = 1e-6;

/** Correlates each day of outcome with the predictor lagDays earlier, skipping missing days. */
export function computeCorrelation(
  predictor: DailySeries,
  outcome: DailySeries,
  lagDays: number,
): Correlation {
  // This loop runs for every pair of metrics, so it makes one pass and allocates nothing.
  let dayCount = 0;
  let sumX = 0;
  let sumY = 0;
  let sumXX = 0;
  let sumYY = 0;
  let sumXY = 0;
  const endIndex = outcome.length + Math.min(0, lagDays);
  for (let index = Math.max(0, lagDays); index < endIndex; index += 1) {
    const x = predictor[index - lagDays];
    const y = outcome[index];
    if (typeof x !== 'number' || typeof y !== 'number') continue;
    dayCount += 1;
    sumX += x;
    sumY += y;
    sumXX += x * x;
    sumYY += y * y;
    sumXY += x * y;
  }
  const variationX = sumXX - (sumX * sumX) / dayCount;
  const variationY = sumYY - (sumY * sumY) / dayCount;
  const isVarying = variationX > MIN_VARIATION && variationY > MIN_VARIATION;
  const covariation = sumXY - (sumX * sumY) / dayCount;
  const correlation = isVarying ? covariation / Math.sqrt(variationX * variationY) : 0;
  return { correlation, dayCount };
}

/** Returns how often each value occurs, ignoring missing days. */
export function countValues(values: DailySeries): Map<number, number> {
  const countsByValue = new Map<number, number>();
  for (const value of values) {
    if (value !== null) countsByValue.set(value, (countsByValue.get(value) ?? 0) + 1);
  }
  return countsByValue;
}

export function countDays(countsByValue: ReadonlyMap<number, number>): number {
  return [...countsByValue.values()].reduce((sum, count) => sum + count, 0);
}

/** Returns the number of days whose value differs from the most frequent one. */
export function countAtypicalDays(countsByValue: ReadonlyMap<number, number>): number {
  return countDays(countsByValue) - Math.max(0, ...countsByValue.values());
}
