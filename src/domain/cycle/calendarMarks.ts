import type { LocalDate } from '../dates/localDate';
import { findCycle, predictNextPeriod, type CycleHistory } from './cycleHistory';
import { getCycleStatus } from './cycleStatus';

export type CalendarMark = 'period' | 'predictedPeriod' | 'ovulatory';

/** Returns how a calendar shows localDate. Days after today are never shown as a logged period. */
export function getCalendarMark(
  history: CycleHistory,
  localDate: LocalDate,
  today: LocalDate,
): CalendarMark | null {
  const cycle = findCycle(history, localDate);
  const phase = getCycleStatus(history, localDate)?.phase;
  if (phase === 'menstrual') return localDate <= today ? 'period' : 'predictedPeriod';
  if (phase === 'ovulatory') return 'ovulatory';
  if (cycle?.lengthDays !== null || localDate < today) return null;
  const { startDate, endDate } = predictNextPeriod(cycle);
  return localDate >= startDate && localDate <= endDate ? 'predictedPeriod' : null;
}
