import { countDaysBetween, type LocalDate } from '../dates/localDate';
import { findCycle, getActualLength, type Cycle, type CycleHistory } from './cycleHistory';

export const CYCLE_PHASES = ['menstrual', 'follicular', 'ovulatory', 'luteal'] as const;
export type CyclePhase = (typeof CYCLE_PHASES)[number];

/** The ovulatory phase runs from day L − 14 to day L − 12 of a cycle of length L. */
const OVULATORY_DAYS_BEFORE_END = { first: 14, last: 12 };

export interface CycleStatus {
  /** 1 on the first day of the period. */
  cycleDay: number;
  phase: CyclePhase;
  /**
   * The days past the usual length of a cycle with no actual length, otherwise 0. The phase of a
   * late day is too uncertain for patterns.
   */
  excessDayCount: number;
}

/** Returns the length from which the cycle's phases are estimated. */
function getPhaseBasisLength(cycle: Cycle): number {
  return getActualLength(cycle) ?? cycle.usualLengthDays;
}

/** Returns null if no period starts on or before localDate. */
export function getCycleStatus(history: CycleHistory, localDate: LocalDate): CycleStatus | null {
  const cycle = findCycle(history, localDate);
  if (!cycle) return null;
  const { startDate, endDate, bleedingDates } = cycle.period;
  const cycleDay = countDaysBetween(startDate, localDate) + 1;
  const remainingDayCount = getPhaseBasisLength(cycle) - cycleDay;
  const isBleeding = localDate <= endDate || bleedingDates.includes(localDate);
  return {
    cycleDay,
    phase: isBleeding ? 'menstrual' : estimatePhase(remainingDayCount),
    excessDayCount: Math.max(0, -remainingDayCount),
  };
}

function estimatePhase(remainingDayCount: number): CyclePhase {
  if (remainingDayCount > OVULATORY_DAYS_BEFORE_END.first) return 'follicular';
  return remainingDayCount >= OVULATORY_DAYS_BEFORE_END.last ? 'ovulatory' : 'luteal';
}
