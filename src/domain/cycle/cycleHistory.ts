import { mean } from 'simple-statistics';
import { addDays, countDaysBetween, type DateRange, type LocalDate } from '../dates/localDate';
import type { CycleDecision, CycleReview } from './cycleReview';
import { listPeriods, type CycleEvent, type Period } from './periods';

/** The usual length is the mean of this many preceding cycles. */
export const AVERAGED_CYCLE_COUNT = 3;
/** A longer gap between two periods is not a cycle length. */
export const MAX_CYCLE_DAYS = 90;

const DEFAULT_USUAL_DAYS = 28;
const MIN_USUAL_DAYS = 21;
const MAX_USUAL_DAYS = 45;
const PREDICTION_MARGIN_DAYS = { withHistory: 4, withoutHistory: 5 };

export interface Cycle {
  period: Period;
  /** The days until the next period's start; null if none is logged. */
  lengthDays: number | null;
  /** The length that the preceding cycles predict for this one. */
  usualLengthDays: number;
  /** The number of cycles in `usualLengthDays`; 0 if it is the default. */
  averagedCycleCount: number;
  decision: CycleDecision | null;
}

/** Cycles in ascending date order. */
export type CycleHistory = readonly Cycle[];

/** Returns the length of a completed cycle; null if it is open, a gap or hides a missed period. */
export function getActualLength({ lengthDays, decision }: Cycle): number | null {
  if (lengthDays === null || lengthDays > MAX_CYCLE_DAYS) return null;
  return decision === 'missedPeriod' ? null : lengthDays;
}

/** Returns the length that the cycle adds to the usual length of later ones, if any. */
export function getCountedLength(cycle: Cycle): number | null {
  return cycle.decision === 'excluded' ? null : getActualLength(cycle);
}

function getUsualLength(lengths: number[]): number {
  if (lengths.length === 0) return DEFAULT_USUAL_DAYS;
  return Math.min(MAX_USUAL_DAYS, Math.max(MIN_USUAL_DAYS, Math.round(mean(lengths))));
}

/** `events` must be in ascending date order. */
export function buildCycleHistory(
  events: readonly CycleEvent[],
  reviews: readonly CycleReview[] = [],
): CycleHistory {
  const countedLengths: number[] = [];
  return listPeriods(events).map((period, index, periods) => {
    const nextPeriod = periods[index + 1];
    const lengthDays = nextPeriod ? countDaysBetween(period.startDate, nextPeriod.startDate) : null;
    const review = reviews.find(({ startDate }) => startDate === period.startDate);
    const recentLengths = countedLengths.slice(-AVERAGED_CYCLE_COUNT);
    const cycle: Cycle = {
      period,
      lengthDays,
      usualLengthDays: getUsualLength(recentLengths),
      averagedCycleCount: recentLengths.length,
      decision: review?.lengthDays === lengthDays ? review.decision : null,
    };
    const countedLength = getCountedLength(cycle);
    if (countedLength !== null) countedLengths.push(countedLength);
    return cycle;
  });
}

/** Returns the cycle that contains localDate, or null if no period starts on or before it. */
export function findCycle(history: CycleHistory, localDate: LocalDate): Cycle | null {
  return history.findLast(({ period }) => period.startDate <= localDate) ?? null;
}

/** Returns the days on which the period that ends `cycle` is likely to start. */
export function predictNextPeriod(cycle: Cycle): DateRange {
  const marginDays =
    PREDICTION_MARGIN_DAYS[cycle.averagedCycleCount > 0 ? 'withHistory' : 'withoutHistory'];
  return {
    startDate: addDays(cycle.period.startDate, cycle.usualLengthDays - marginDays),
    endDate: addDays(cycle.period.startDate, cycle.usualLengthDays + marginDays),
  };
}

/**
 * Returns the latest cycle that is long enough to hide a missed period, is part of the current
 * usual length, and has no decision yet.
 */
export function findCycleToReview(history: CycleHistory): Cycle | null {
  const averagedCycles = history
    .filter((cycle) => getCountedLength(cycle) !== null)
    .slice(-AVERAGED_CYCLE_COUNT);
  return (
    averagedCycles.findLast(
      ({ lengthDays, decision }) => decision === null && (lengthDays ?? 0) > MAX_USUAL_DAYS,
    ) ?? null
  );
}
