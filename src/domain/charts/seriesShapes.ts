import { summarizeSeries, type DailySeries } from '../metrics/dailyValues';

const SMOOTHING_RADIUS_DAYS = 10;
/** The smoothed line breaks where no day this close has a value. */
const MAX_BRIDGED_DISTANCE_DAYS = 3;

/** Returns a centered moving average whose weights fall with the distance, so it has no steps. */
export function smoothSeries(values: DailySeries): DailySeries {
  const firstIndex = values.findIndex((value) => value !== null);
  const lastIndex = values.findLastIndex((value) => value !== null);
  return values.map((_, index) => {
    if (index < firstIndex || index > lastIndex) return null;
    let weightedSum = 0;
    let totalWeight = 0;
    let nearestDistance = Infinity;
    for (let offset = -SMOOTHING_RADIUS_DAYS; offset <= SMOOTHING_RADIUS_DAYS; offset++) {
      const value = values[index + offset] ?? null;
      if (value === null) continue;
      const weight = SMOOTHING_RADIUS_DAYS + 1 - Math.abs(offset);
      weightedSum += value * weight;
      totalWeight += weight;
      nearestDistance = Math.min(nearestDistance, Math.abs(offset));
    }
    return nearestDistance <= MAX_BRIDGED_DISTANCE_DAYS ? weightedSum / totalWeight : null;
  });
}

/** Keeps only the values between two gaps, which a line cannot show. */
export function keepIsolatedValues(values: DailySeries): DailySeries {
  const isGap = (index: number): boolean => (values[index] ?? null) === null;
  return values.map((value, index) => (isGap(index - 1) && isGap(index + 1) ? value : null));
}

/** Returns the number of unbroken runs of values. */
export function countRuns(values: DailySeries): number {
  return values.filter((value, index) => value !== null && (values[index - 1] ?? null) === null)
    .length;
}

/** Returns the means of bucketCount consecutive parts of nearly equal length. */
export function averageBuckets(values: DailySeries, bucketCount: number): DailySeries {
  const getStartIndex = (bucket: number): number =>
    Math.round((bucket * values.length) / bucketCount);
  return Array.from({ length: bucketCount }, (_, bucket) => {
    const bucketValues = values.slice(getStartIndex(bucket), getStartIndex(bucket + 1));
    return summarizeSeries(bucketValues)?.mean ?? null;
  });
}
