import { getSeries, type DailyValues } from '../metrics/dailyValues';
import { getMetric, type MetricId } from '../metrics/metric';
import { MIN_CYCLE_SPAN_DAYS } from './evidence';
import { getInlineLabel, isNoneAtZero } from './metricPhrases';
import { countSpannedDays, listPairedDays } from './pairedDays';
import type { MetricPair, PairedDay } from './pattern';
import { countAtypicalDays, countValues } from './statistics';

// A test runs from 10 days on, but would miss nearly every real link then. "No link found" is
// said only from these higher counts on.
export const CONCLUSIVE_DAY_COUNT = 30;
const CONCLUSIVE_ATYPICAL_DAY_COUNT = 5;

/** What a pair lacks before the absence of a pattern means anything. */
export interface Shortfall {
  /** Completes "2 of 5 days", for example with "with onion". */
  dayDescription: string;
  dayCount: number;
  requiredDayCount: number;
}

export function getProgress({ dayCount, requiredDayCount }: Shortfall): number {
  return dayCount / requiredDayCount;
}

function describeAtypicalDays(id: MetricId, values: number[]): string {
  const name = getInlineLabel(id);
  const isMostlyZero = values.filter((value) => value === 0).length >= values.length / 2;
  if (isNoneAtZero(id) && isMostlyZero) return `with ${name}`;
  return getMetric(id).scale.kind === 'presence' ? `without ${name}` : `with unusual ${name}`;
}

function measureVariation(id: MetricId, values: number[]): Shortfall {
  return {
    dayDescription: describeAtypicalDays(id, values),
    dayCount: countAtypicalDays(countValues(values)),
    requiredDayCount: CONCLUSIVE_ATYPICAL_DAY_COUNT,
  };
}

export function listComparableDays(pair: MetricPair, dailyValues: DailyValues): PairedDay[] {
  return listPairedDays(
    dailyValues.dates,
    getSeries(dailyValues, pair.predictor),
    getSeries(dailyValues, pair.outcome),
    pair.lagDays,
  );
}

/** Returns the first requirement that pair does not meet, or null. */
function findPairShortfall(pair: MetricPair, dailyValues: DailyValues): Shortfall | null {
  const { predictor, outcome } = pair;
  const days = listComparableDays(pair, dailyValues);
  const requirements: Shortfall[] = [
    {
      dayDescription: 'with both logged',
      dayCount: days.length,
      requiredDayCount: CONCLUSIVE_DAY_COUNT,
    },
    measureVariation(
      predictor,
      days.map((day) => day.predictorValue),
    ),
    measureVariation(
      outcome,
      days.map((day) => day.outcomeValue),
    ),
  ];
  if (getMetric(predictor).family === 'phase') {
    requirements.push({
      dayDescription: 'of cycle tracking',
      dayCount: countSpannedDays(days),
      requiredDayCount: MIN_CYCLE_SPAN_DAYS,
    });
  }
  return requirements.find((requirement) => getProgress(requirement) < 1) ?? null;
}

/** Returns the shortfall of a metric that is too rare in the whole log for any pair, or null. */
function findRarity(id: MetricId, dailyValues: DailyValues): Shortfall | null {
  const values = getSeries(dailyValues, id).filter((value) => value !== null);
  const variation = measureVariation(id, values);
  return values.length >= CONCLUSIVE_DAY_COUNT && getProgress(variation) < 1 ? variation : null;
}

/**
 * Returns null if any of pairs has enough days, otherwise the shortfall of the closest one. Each
 * pair must contain the first one's predictor.
 */
export function findShortfall(
  pairs: readonly MetricPair[],
  dailyValues: DailyValues,
): Shortfall | null {
  // A log has hundreds of foods that were eaten once or twice, and this spares pairing each.
  const rarity = pairs[0] && findRarity(pairs[0].predictor, dailyValues);
  if (rarity) return rarity;
  let closest: Shortfall | null = null;
  for (const pair of pairs) {
    const shortfall = findPairShortfall(pair, dailyValues);
    if (!shortfall) return null;
    if (!closest || getProgress(shortfall) > getProgress(closest)) closest = shortfall;
  }
  return closest;
}

export function describeShortfall(shortfall: Shortfall): string {
  return `${shortfall.dayCount} of ${shortfall.requiredDayCount} days ${shortfall.dayDescription}`;
}
