import pluralize from 'pluralize';
import { capitalizeLabel } from '../text/labels';
import type { CycleStatus } from './cycleStatus';

/** "Follicular (estimated)". */
export function describePhase({ phase }: CycleStatus): string {
  return `${capitalizeLabel(phase)} (estimated)`;
}

/** "3 days later than usual"; null until day L has passed. A period on day L + 1 is on time. */
export function describeLateness({ excessDayCount }: CycleStatus): string | null {
  if (excessDayCount === 0) return null;
  const lateDayCount = excessDayCount - 1;
  return lateDayCount === 0
    ? 'Period is due'
    : `${pluralize('day', lateDayCount, true)} later than usual`;
}
