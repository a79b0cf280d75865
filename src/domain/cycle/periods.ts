import { addDays, countDaysBetween, type LocalDate } from '../dates/localDate';
import type { EntryOf } from '../entries/entry';

export type CycleEvent = Pick<EntryOf<'cycle'>, 'localDate' | 'kind' | 'flow' | 'source'>;

/** Starts at most this many days apart are one period. */
export const PERIOD_MERGE_DAYS = 10;
/** The lowest flow that is bleeding; 1 is spotting. */
export const MIN_BLEEDING_FLOW = 2;

const DEFAULT_PERIOD_DAYS = 5;
/** A later end belongs to a period whose start was not logged. */
const MAX_PERIOD_DAYS = 21;

export interface Period {
  startDate: LocalDate;
  /** The last day of the period. */
  endDate: LocalDate;
  /** False if `endDate` is an estimate. */
  isEndLogged: boolean;
  /** The days with logged bleeding from `startDate` until the next period. */
  bleedingDates: LocalDate[];
}

/** An imported start does not count on its own, because a user-entered one can replace it. */
function isBleedingEvent({ kind, flow, source }: CycleEvent): boolean {
  if (kind === 'periodStart') return source !== 'import';
  return kind !== 'spotting' && (flow ?? 0) >= MIN_BLEEDING_FLOW;
}

/** Returns one date per period: its first user-entered start, or else its first imported one. */
function listStartDates(events: readonly CycleEvent[]): LocalDate[] {
  const starts: CycleEvent[] = [];
  for (const event of events.filter(({ kind }) => kind === 'periodStart')) {
    const lastStart = starts.at(-1);
    if (!lastStart || countDaysBetween(lastStart.localDate, event.localDate) > PERIOD_MERGE_DAYS) {
      starts.push(event);
    } else if (lastStart.source === 'import' && event.source !== 'import') {
      starts[starts.length - 1] = event;
    }
  }
  return starts.map(({ localDate }) => localDate);
}

function findLoggedEndDate(startDate: LocalDate, events: CycleEvent[]): LocalDate | undefined {
  const latestDate = addDays(startDate, MAX_PERIOD_DAYS - 1);
  const ends = events.filter(
    (event) => event.kind === 'periodEnd' && event.localDate <= latestDate,
  );
  return (ends.findLast(({ source }) => source !== 'import') ?? ends.at(-1))?.localDate;
}

/** Returns day 5, or the last day of bleeding that continues the period beyond it. */
function estimateEndDate(startDate: LocalDate, bleedingDates: LocalDate[]): LocalDate {
  const defaultDate = addDays(startDate, DEFAULT_PERIOD_DAYS - 1);
  const latestDate = addDays(startDate, PERIOD_MERGE_DAYS);
  return bleedingDates.findLast((date) => date > defaultDate && date <= latestDate) ?? defaultDate;
}

/** Groups events, which must be in ascending date order, into periods in the same order. */
export function listPeriods(events: readonly CycleEvent[]): Period[] {
  return listStartDates(events).map((startDate, index, startDates) => {
    const nextStartDate = startDates[index + 1];
    const cycleEvents = events.filter(
      ({ localDate }) => localDate >= startDate && (!nextStartDate || localDate < nextStartDate),
    );
    const bleedingDates = cycleEvents.filter(isBleedingEvent).map(({ localDate }) => localDate);
    const loggedEndDate = findLoggedEndDate(startDate, cycleEvents);
    return {
      startDate,
      endDate: loggedEndDate ?? estimateEndDate(startDate, bleedingDates),
      isEndLogged: loggedEndDate !== undefined,
      bleedingDates,
    };
  });
}
