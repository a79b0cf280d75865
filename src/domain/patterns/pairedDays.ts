import { mean } from 'simple-statistics';
import { countDaysBetween, type LocalDate } from '../dates/localDate';
import type { DailySeries } from '../metrics/dailyValues';
import type { DayGroup, GroupComparison, PairedDay } from './pattern';
import { countAtypicalDays, countValues } from './statistics';

/** Returns the days on which the predictor, and the outcome lagDays later, both have a value. */
export function listPairedDays(
  dates: readonly LocalDate[],
  predictor: DailySeries,
  outcome: DailySeries,
  lagDays: number,
): PairedDay[] {
  const days: PairedDay[] = [];
  dates.forEach((date, index) => {
    const predictorValue = predictor[index];
    const outcomeValue = outcome[index + lagDays];
    if (typeof predictorValue === 'number' && typeof outcomeValue === 'number') {
      days.push({ date, predictorValue, outcomeValue });
    }
  });
  return days;
}

/** Returns the number of days on which one side differs from its most frequent value. */
export function countAtypicalPairedDays(
  days: readonly PairedDay[],
  side: 'predictorValue' | 'outcomeValue',
): number {
  return countAtypicalDays(countValues(days.map((day) => day[side])));
}

/** Returns the number of calendar days from the first paired day to the last, inclusive. */
export function countSpannedDays(days: readonly PairedDay[]): number {
  const [firstDay, lastDay] = [days[0], days.at(-1)];
  return firstDay && lastDay ? countDaysBetween(firstDay.date, lastDay.date) + 1 : 0;
}

/** Returns the predictor value that divides the days most evenly. The outcome has no say in it. */
function findThreshold(days: readonly PairedDay[]): number {
  const values = days.map((day) => day.predictorValue).sort((a, b) => a - b);
  const getImbalance = (value: number): number =>
    Math.abs(values.lastIndexOf(value) + 1 - values.length / 2);
  return [...new Set(values)]
    .slice(0, -1)
    .reduce((best, value) => (getImbalance(value) < getImbalance(best) ? value : best));
}

function summarizeGroup(days: readonly PairedDay[]): DayGroup {
  return { outcomeMean: mean(days.map((day) => day.outcomeValue)), dayCount: days.length };
}

/** The predictor must have at least two different values. */
export function compareGroups(days: readonly PairedDay[]): GroupComparison {
  const threshold = findThreshold(days);
  return {
    threshold,
    high: summarizeGroup(days.filter((day) => day.predictorValue > threshold)),
    low: summarizeGroup(days.filter((day) => day.predictorValue <= threshold)),
  };
}
