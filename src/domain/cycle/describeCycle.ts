import pluralize from 'pluralize';
import { capitalizeLabel } from '../text/labels';
import type { CycleStatus } from './cycleStatus';

/** "Follicular (estimated)". */
export function describePhase({ phase }: CycleStatus): string {
  return `${capitalizeLabel(phase)} (estimated)`;
}

/** "3 days later than usual"; null if the period is not late. */
export function describeLateness({ lateDayCount }: CycleStatus): string | null {
  return lateDayCount > 0 ? `${pluralize('day', lateDayCount, true)} later than usual` : null;
}
